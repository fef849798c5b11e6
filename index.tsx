import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { App } from './App';

import { parseApiUrl } from '@/config/parseApiUrl';
import { createExpoDependencies } from '@/expoDependencies';
import { createExpoBilling } from '@/platform/expo/expoBilling';

const dependencies = createExpoDependencies({
  apiUrl: parseApiUrl(Constants.expoConfig?.extra?.apiUrl),
  billing: createExpoBilling(),
});

function Root(): ReactNode {
  return <App dependencies={dependencies} />;
}

registerRootComponent(Root);
