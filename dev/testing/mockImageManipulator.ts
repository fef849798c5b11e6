import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';

import type { Size } from '@/domain/geometry';

interface ManipulatorState {
  savedImages: (Size & SaveOptions)[];
  unreleasedObjectCount: number;
}

/** Makes every URI decode to `sourceSize`, or fail to decode when it is null. */
export function mockImageManipulator(sourceSize: Size | null): ManipulatorState {
  const state: ManipulatorState = { savedImages: [], unreleasedObjectCount: 0 };

  function createSharedObject(members: object): object {
    state.unreleasedObjectCount += 1;
    return { ...members, release: () => (state.unreleasedObjectCount -= 1) };
  }

  function createImage(size: Size): object {
    return createSharedObject({
      ...size,
      async saveAsync(options: SaveOptions) {
        state.savedImages.push({ ...size, ...options });
        return { uri: 'file:///cache/ImageManipulator/output', ...size };
      },
    });
  }

  function createContext(): object {
    let size = sourceSize;
    return createSharedObject({
      resize(targetSize: Size) {
        size = targetSize;
        return this;
      },
      async renderAsync() {
        if (!size) throw new Error('Could not decode the image');
        return createImage(size);
      },
    });
  }

  Object.assign(ImageManipulator, { manipulate: createContext });
  return state;
}
