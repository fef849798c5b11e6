import { seedClient, type SeededClient } from '../data/seedClient';
import type { ClientSeed } from '../data/seedTypes';
import { createSeedScope } from '../demo/demoPhotos';
import type { DeviceState } from '../fakes/deviceState';

import type { AuthSession } from '@/api/generated';
import type { AppDependencies } from '@/services/dependencies';
import { completeSignIn, prepareAccount } from '@/services/sessionService';

/** What the end-to-end tests reach through `window.automation`. */
export interface Automation {
  device: DeviceState;
  startSession(session: AuthSession, seeds: ClientSeed[]): Promise<SeededClient[]>;
}

declare global {
  interface Window {
    automation: Automation;
  }
}

export function createAutomation(dependencies: AppDependencies, device: DeviceState): Automation {
  return {
    device,
    async startSession(session, seeds) {
      const scope = createSeedScope(await prepareAccount(dependencies, session));
      const seededClients = [];
      for (const seed of seeds) seededClients.push(await seedClient(scope, seed));
      device.store.setState({ events: [] });
      await completeSignIn(dependencies, session);
      return seededClients;
    },
  };
}
