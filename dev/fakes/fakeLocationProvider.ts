import type { DeviceState } from './deviceState';

import type { Clock } from '@/platform/device';
import type { LocationProvider } from '@/platform/locationProvider';

export function createFakeLocationProvider(device: DeviceState, clock: Clock): LocationProvider {
  return {
    requestPermission: async () => device.getOutcomes().location !== 'denied',

    async readFix() {
      device.recordEvent({ type: 'location_read' });
      const { location } = device.getOutcomes();
      if (location === 'no_fix') return new Promise(() => {});
      return {
        lat: 45.534712,
        lng: -73.584963,
        accuracyM: location === 'approximate' ? 3000 : 12,
        capturedAt: clock.getCurrentTime(),
      };
    },

    async findAddress() {
      if (device.getOutcomes().network === 'offline')
        throw new Error('Scripted outcome: network=offline');
      return { street: 'Rue Fabre', town: 'Montréal' };
    },
  };
}
