import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { saveResizedCopy, withDecodedImage } from './decodedImage';
import { prepareTemporaryFile } from './temporaryFiles';

import type { CaptureOptions, CardCapture } from '@/platform/cardCapture';

/**
 * Requests base64 because view-shot's own file is outside the app's cache directory, and Android
 * can attach only a file inside it to a message.
 */
async function captureBase64(view: View, options: CaptureOptions): Promise<string> {
  // view-shot takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const viewShotOptions = {
    width: options.widthPx / pixelsPerUnit,
    height: options.heightPx / pixelsPerUnit,
    quality: options.quality,
    format: 'jpg',
    result: 'base64',
  } as const;
  try {
    return await captureRef(view, viewShotOptions);
  } catch (error) {
    if (Platform.OS !== 'ios') throw error;
    // Rendering the layer tree also works when iOS cannot snapshot the view hierarchy.
    return await captureRef(view, { ...viewShotOptions, useRenderInContext: true });
  }
}

export const expoCardCapture: CardCapture = {
  async captureView(view, options) {
    const { widthPx: width, heightPx: height, quality } = options;
    const base64 = await captureBase64(view, options);
    const file = prepareTemporaryFile('card.jpg');
    file.write(base64, { encoding: 'base64' });

    return await withDecodedImage(file.uri, async (image) => {
      if (image.width === width && image.height === height) return { uri: file.uri, width, height };
      return await saveResizedCopy(image, { width, height, format: 'jpeg', quality });
    });
  },
};
