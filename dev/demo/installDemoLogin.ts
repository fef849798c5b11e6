import { getAdapter } from 'axios';

import { DEMO_CLIENTS } from './demoClients';
import { createSeedScope } from './demoPhotos';
import { seedClient } from '../data/seedClient';

import type { AuthSession } from '@/api/generated';
import { clients } from '@/database/schema/clients';
import type { AppDependencies } from '@/services/dependencies';
import { prepareAccount } from '@/services/sessionService';

const DEMO_EMAIL = 'demo@example.com';

async function seedDemoAccount(dependencies: AppDependencies, session: AuthSession): Promise<void> {
  const scope = createSeedScope(await prepareAccount(dependencies, session));
  if (scope.database.select().from(clients).get()) return;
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
