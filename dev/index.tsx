import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

// Each module imports packages that fail to load on the other platform.
const PlatformRoot = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./PhoneRoot')
);

function DevelopmentRoot(): ReactElement {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}

registerRootComponent(DevelopmentRoot);
