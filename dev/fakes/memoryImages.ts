import { applyRenderingOutcome, type DeviceState } from './deviceState';
import type { MemoryFileStorage } from './memoryFileStorage';

import type { Size } from '@/domain/geometry';
import type { CardCapture } from '@/platform/cardCapture';
import type { ImageProcessor, TemporaryImage } from '@/platform/imageProcessor';
import type { PhotoPicker, PhotoPickerResult } from '@/platform/photoPicker';

export interface MemoryPhotoPicker extends PhotoPicker {
  /** What the user picks next; an empty list cancels. */
  selection: (Size | 'unreadable')[];
  /** What Android returns after it destroyed the activity. */
  pendingSelection: Size[];
}

/** An in-memory image is a JSON file that holds its size. */
export function createMemoryImage(fileStorage: MemoryFileStorage, size: Size): TemporaryImage {
  return { ...size, uri: fileStorage.createTemporaryFile(JSON.stringify(size)) };
}

export function createMemoryPhotoPicker(
  device: DeviceState,
  fileStorage: MemoryFileStorage
): MemoryPhotoPicker {
  function createFile(image: Size | 'unreadable'): string {
    if (image === 'unreadable') return fileStorage.createTemporaryFile('not an image');
    return createMemoryImage(fileStorage, image).uri;
  }

  async function pickPhotos(selectionLimit: number): Promise<PhotoPickerResult> {
    if (device.getOutcomes().photoAccess === 'denied') return { status: 'denied' };
    if (picker.selection.length === 0) return { status: 'cancelled' };
    return {
      status: 'picked',
      temporaryUris: picker.selection.slice(0, selectionLimit).map(createFile),
    };
  }

  const picker: MemoryPhotoPicker = {
    selection: [{ width: 4000, height: 3000 }],
    pendingSelection: [],
    pickPhotos,
    takePhoto: () => pickPhotos(1),
    recoverPendingPhotos: async () => picker.pendingSelection.splice(0).map(createFile),
  };
  return picker;
}

export function createMemoryImageProcessor(
  device: DeviceState,
  fileStorage: MemoryFileStorage
): ImageProcessor {
  return {
    async encodeImage(sourceUri, { maxSidePx }) {
      const { width, height }: Size = JSON.parse(fileStorage.readText(sourceUri));
      const scale = Math.min(1, maxSidePx / Math.max(width, height));
      device.recordEvent({ type: 'image_encoded' });
      return createMemoryImage(fileStorage, {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
    },
  };
}

export function createMemoryCardCapture(
  device: DeviceState,
  fileStorage: MemoryFileStorage
): CardCapture {
  return {
    async captureView(_view, { widthPx, heightPx }) {
      await applyRenderingOutcome(device, 'cardCapture');
      device.recordEvent({ type: 'card_captured' });
      return createMemoryImage(fileStorage, { width: widthPx, height: heightPx });
    },
  };
}
