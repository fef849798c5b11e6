import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { App } from '../App';
import { installDemoLogin } from './demo/installDemoLogin';
import { createDeviceState } from './fakes/deviceState';
import { createFakeBilling } from './fakes/fakeBilling';
import { getApiUrl } from './getApiUrl';

import { createExpoDependencies } from '@/expoDependencies';

const bundlerHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const dependencies = createExpoDependencies({
  apiUrl: getApiUrl(bundlerHostname),
  billing: createFakeBilling(createDeviceState(), {
    getCurrentTime: Date.now,
    createUuid: randomUUID,
    storage: AsyncStorage,
  }),
});
installDemoLogin(dependencies);

/** On a phone, only billing is a fake. */
export default function PhoneRoot(): ReactElement {
  return <App dependencies={dependencies} />;
}
