import { createStore } from 'zustand';

import { generateHistory, type HistorySeed } from '../data/generateHistory';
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
  startSession(
    session: AuthSession,
    seeds: ClientSeed[],
    history?: HistorySeed[]
  ): Promise<SeededClient[]>;
  /** Mounts the app again without reloading the page or the database. */
  remountApp(): void;
}

declare global {
  interface Window {
    automation: Automation;
  }
}

export const mountCountStore = createStore<number>(() => 0);

export function createAutomation(dependencies: AppDependencies, device: DeviceState): Automation {
  return {
    device,
    remountApp: () => mountCountStore.setState((mountCount) => mountCount + 1),
    async startSession(session, seeds, history = []) {
      const scope = createSeedScope(await prepareAccount(dependencies, session));
      const seededClients = [];
      for (const seed of seeds) seededClients.push(await seedClient(scope, seed));
      for (const seed of history) generateHistory(scope, seed);
      device.store.setState({ events: [] });
      await completeSignIn(dependencies, session);
      return seededClients;
    },
  };
}
