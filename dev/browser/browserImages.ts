import { domToCanvas } from 'modern-screenshot';

import { readBlob } from './readBlob';
import { applyRenderingOutcome, type DeviceState } from '../fakes/deviceState';

import type { CardCapture } from '@/platform/cardCapture';
import type { ImageEncoding, ImageProcessor, TemporaryImage } from '@/platform/imageProcessor';
import type { PhotoPicker, PhotoPickerResult } from '@/platform/photoPicker';

async function drawImageFile(
  source: CanvasImageSource,
  { width, height }: { width: number; height: number },
  { format, quality }: Pick<ImageEncoding, 'format' | 'quality'>
): Promise<TemporaryImage> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2d canvas context is unavailable');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  // toBlob waits for idle time, which can take seconds while a spinner animates.
  const blob = await readBlob(canvas.toDataURL(`image/${format}`, quality));
  return { uri: URL.createObjectURL(blob), width, height };
}

/** The browser's file dialog stands in for both the camera and the library. */
export function createBrowserPhotoPicker(device: DeviceState): PhotoPicker {
  async function pickPhotos(selectionLimit: number): Promise<PhotoPickerResult> {
    if (device.getOutcomes().photoAccess === 'denied') return { status: 'denied' };

    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: selectionLimit > 1,
    });
    return new Promise((resolve) => {
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const files = Array.from(input.files ?? []).slice(0, selectionLimit);
        resolve({
          status: 'picked',
          temporaryUris: files.map((file) => URL.createObjectURL(file)),
        });
      };
      input.click();
    });
  }

  return { pickPhotos, takePhoto: () => pickPhotos(1), recoverPendingPhotos: async () => [] };
}

export function createBrowserImageProcessor(device: DeviceState): ImageProcessor {
  return {
    async encodeImage(sourceUri, encoding) {
      const bitmap = await createImageBitmap(await readBlob(sourceUri));
      const scale = Math.min(1, encoding.maxSidePx / Math.max(bitmap.width, bitmap.height));
      const size = {
        width: Math.round(bitmap.width * scale),
        height: Math.round(bitmap.height * scale),
      };
      device.recordEvent({ type: 'image_encoded' });
      return drawImageFile(bitmap, size, encoding);
    },
  };
}

export function createBrowserCardCapture(device: DeviceState): CardCapture {
  return {
    async captureView(view, { widthPx, heightPx, quality }) {
      await applyRenderingOutcome(device, 'cardCapture');
      if (!(view instanceof HTMLElement)) throw new Error('view is not a mounted DOM element');

      const canvas = await domToCanvas(view, { scale: widthPx / view.offsetWidth });
      device.recordEvent({ type: 'card_captured', text: view.innerText });
      return drawImageFile(
        canvas,
        { width: widthPx, height: heightPx },
        { format: 'jpeg', quality }
      );
    },
  };
}
