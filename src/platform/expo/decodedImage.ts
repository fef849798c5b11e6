import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { ImageEncoding, TemporaryImage } from '@/platform/imageProcessor';

interface OutputOptions extends Pick<ImageEncoding, 'format' | 'quality'> {
  width: number;
  height: number;
}

type ImageCallback = (image: ImageRef) => Promise<TemporaryImage>;

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Releases the bitmap without waiting for garbage collection: 48 megapixels occupy 192 MB. */
async function withRenderedImage(
  context: ImageManipulatorContext,
  callback: ImageCallback
): Promise<TemporaryImage> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await callback(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Calls `callback` with the upright bitmap of `uri`, which is valid until the callback settles. */
export async function withDecodedImage(
  uri: string,
  callback: ImageCallback
): Promise<TemporaryImage> {
  return await withRenderedImage(ImageManipulator.manipulate(uri), callback);
}

/** Encodes only the pixels of `image`, so the copy has no metadata. */
export function saveResizedCopy(
  image: ImageRef,
  { width, height, format, quality }: OutputOptions
): Promise<TemporaryImage> {
  const context = ImageManipulator.manipulate(image).resize({ width, height });
  return withRenderedImage(context, async (resizedImage) => {
    const output = await resizedImage.saveAsync({
      format: SAVE_FORMATS[format],
      compress: quality,
    });
    return { uri: output.uri, width: output.width, height: output.height };
  });
}
