import { AxiosError, type AxiosAdapter } from 'axios';

import type { DeviceState } from './deviceState';

import type { NetworkMonitor } from '@/platform/device';

const SLOW_NETWORK_DELAY_MS = 3000;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Wraps `adapter` so that requests follow the scripted `network` outcome. */
export function applyNetworkOutcome(device: DeviceState, adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const { network } = device.getOutcomes();
    if (network === 'offline')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (network === 'timeout') {
      await waitForDelay(config.timeout ?? 0);
      throw new AxiosError('Request timed out', AxiosError.ECONNABORTED, config);
    }
    if (network === 'slow') await waitForDelay(SLOW_NETWORK_DELAY_MS);
    return adapter(config);
  };
}

export function createFakeNetworkMonitor(device: DeviceState): NetworkMonitor {
  return {
    addReconnectListener: (listener) =>
      device.store.subscribe((state, previousState) => {
        const wasOffline = previousState.outcomes.network === 'offline';
        if (wasOffline && state.outcomes.network !== 'offline') listener();
      }),
  };
}
