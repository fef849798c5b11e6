import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigator } from '@/navigation/AppNavigator';
import { DependenciesContext } from '@/providers/DependenciesContext';
import { SessionProviders } from '@/providers/SessionProviders';
import { StartupErrorScreen } from '@/screens/account/StartupErrorScreen';
import type { AppDependencies } from '@/services/dependencies';
import { useSessionStore } from '@/store/sessionStore';

interface AppProps {
  dependencies: AppDependencies;
}

void preventAutoHideAsync();

function AppContent() {
  const startup = useStartup();
  const session = useSessionStore((state) => state.session);
  if (startup.status === 'loading') return null;

  const scope = session.status === 'signed_in' ? session.scope : null;
  return (
    // The key discards the cached queries and the screens of the previous account.
    <SessionProviders key={scope?.sitterId} scope={scope}>
      <ErrorBoundary>
        {startup.status === 'failed' ? (
          <StartupErrorScreen onRetry={startup.retryStartup} />
        ) : (
          <AppNavigator isSignedIn={scope !== null} />
        )}
      </ErrorBoundary>
    </SessionProviders>
  );
}

export function App({ dependencies }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <AppContent />
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
