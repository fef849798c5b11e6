import { saveResizedCopy, withDecodedImage } from './decodedImage';

import type { ImageProcessor } from '@/platform/imageProcessor';

export const expoImageProcessor: ImageProcessor = {
  encodeImage(sourceUri, { maxSidePx, format, quality }) {
    return withDecodedImage(sourceUri, (image) => {
      const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
      // Given only one side, iOS draws the other at a fractional size, which leaves a translucent
      // edge, and Android truncates it, possibly to zero.
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));
      return saveResizedCopy(image, { width, height, format, quality });
    });
  },
};
