import { getAdapter } from 'axios';
import { Asset } from 'expo-asset';

import { DEMO_CLIENTS } from './demoClients';
import { createSeedScope } from './demoPhotos';
import { seedClient } from '../data/seedClient';

import type { AuthSession } from '@/api/generated';
import { clients } from '@/database/schema/clients';
import { saveBusinessProfile } from '@/services/account/profileService';
import type { AccountScope } from '@/services/accountScope';
import type { AppDependencies } from '@/services/dependencies';
import { prepareAccount } from '@/services/sessionService';
import { readSitter } from '@/services/sitterService';

const DEMO_EMAIL = 'demo@example.com';

async function saveDemoLogo(scope: AccountScope): Promise<void> {
  const asset = await Asset.fromModule(require('./photos/logo.png')).downloadAsync();
  const { businessName, defaultLang, accentColor } = readSitter(scope);
  const logoChange = { temporaryUri: asset.localUri ?? asset.uri };
  await saveBusinessProfile(scope, { businessName, defaultLang, accentColor, logoChange });
}

async function seedDemoAccount(dependencies: AppDependencies, session: AuthSession): Promise<void> {
  const scope = createSeedScope(await prepareAccount(dependencies, session));
  if (scope.database.select().from(clients).get()) return;
  const { businessName, logoVersion } = session.account;
  if (businessName !== null && logoVersion === null) await saveDemoLogo(scope);
  for (const seed of DEMO_CLIENTS) await seedClient(scope, seed);
}

/** Fills the demo account's empty database before the app receives its sign-in response. */
export function installDemoLogin(dependencies: AppDependencies): void {
  const { defaults } = dependencies.httpClient;
  const sendRequest = getAdapter(defaults.adapter);

  defaults.adapter = async (config) => {
    const response = await sendRequest(config);
    if (config.url?.endsWith('/auth/verify') && JSON.parse(config.data).email === DEMO_EMAIL) {
      await seedDemoAccount(dependencies, JSON.parse(response.data));
    }
    return response;
  };
}
