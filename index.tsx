import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from './App';

import { parseApiUrl } from '@/config/parseApiUrl';
import { createExpoDependencies } from '@/expoDependencies';
import { createExpoBilling } from '@/platform/expo/expoBilling';

const dependencies = createExpoDependencies({
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: createExpoBilling(),
});

function Root(): ReactNode {
  return <App dependencies={dependencies} />;
}

registerRootComponent(Root);
