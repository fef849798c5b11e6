import { Asset } from 'expo-asset';

import type { SeedScope } from '../data/seedClient';
import type { DemoPhotoName } from '../data/seedTypes';

import { MAX_PHOTO_SIDE_PX } from '@/config/limits';
import type { AccountScope } from '@/services/accountScope';

const DEMO_PHOTO_ASSETS: Record<DemoPhotoName, number> = {
  'miso-1': require('./photos/miso-1.jpg'),
  'miso-2': require('./photos/miso-2.jpg'),
  'pixel-1': require('./photos/pixel-1.jpg'),
  'pixel-2': require('./photos/pixel-2.jpg'),
  'olive-1': require('./photos/olive-1.jpg'),
  'olive-2': require('./photos/olive-2.jpg'),
  'bruno-1': require('./photos/bruno-1.jpg'),
  'bruno-2': require('./photos/bruno-2.jpg'),
  'nougat-1': require('./photos/nougat-1.jpg'),
  'nougat-2': require('./photos/nougat-2.jpg'),
  'biscuit-1': require('./photos/biscuit-1.jpg'),
  'biscuit-2': require('./photos/biscuit-2.jpg'),
};

/** Returns a scope whose seeded photos are copies of the bundled demo photos. */
export function createSeedScope(scope: AccountScope): SeedScope {
  return {
    ...scope,
    async copyDemoPhoto(name) {
      const asset = await Asset.fromModule(DEMO_PHOTO_ASSETS[name]).downloadAsync();
      return scope.imageProcessor.encodeImage(asset.localUri ?? asset.uri, {
        maxSidePx: MAX_PHOTO_SIDE_PX,
        format: 'jpeg',
        quality: 0.85,
      });
    },
  };
}
