import type { EmbeddedImage } from './stayDocument';

import type { RelativePath } from '@/domain/types';
import type { ImageEncoding } from '@/platform/imageProcessor';
import type { AppDependencies } from '@/services/dependencies';

const LOGO_ENCODING: ImageEncoding = { maxSidePx: 384, format: 'png', quality: 1 };
const PHOTO_SIDE_PX = 640;
const PHOTO_QUALITIES = [0.72, 0.55, 0.4, 0.25, 0.12];

/** Data URI characters. 9.6 million are 7.2 MB of JPEG; 260 photos at the floor take 13 million. */
const TOTAL_PHOTO_LENGTH = 9_600_000;
const MIN_PHOTO_LENGTH = 50_000;

/** Returns null when the file is missing or cannot be decoded. */
async function embedImage(
  { fileStorage, imageProcessor }: AppDependencies,
  path: RelativePath,
  encoding: ImageEncoding
): Promise<EmbeddedImage | null> {
  if (!fileStorage.hasFile(path)) return null;
  const copy = await imageProcessor
    .encodeImage(fileStorage.getFileUri(path), encoding)
    .catch((error: unknown) => {
      console.warn(`encodeImage failed: path=${path}`, error);
      return null;
    });
  if (!copy) return null;

  try {
    const base64 = await fileStorage.readBase64(copy.uri);
    return {
      dataUri: `data:image/${encoding.format};base64,${base64}`,
      width: copy.width,
      height: copy.height,
    };
  } finally {
    await fileStorage.deleteTemporaryFile(copy.uri);
  }
}

export function embedLogo(
  dependencies: AppDependencies,
  path: RelativePath
): Promise<EmbeddedImage | null> {
  return embedImage(dependencies, path, LOGO_ENCODING);
}

/**
 * Lowers the quality until the photo is within its share of a document of `photoCount` photos.
 * No fixed quality bounds the size: it varies with the photo and with the platform's encoder.
 */
export async function embedPhoto(
  dependencies: AppDependencies,
  path: RelativePath,
  photoCount: number
): Promise<EmbeddedImage | null> {
  const maxLength = Math.max(MIN_PHOTO_LENGTH, TOTAL_PHOTO_LENGTH / photoCount);
  let photo: EmbeddedImage | null = null;
  for (const quality of PHOTO_QUALITIES) {
    photo = await embedImage(dependencies, path, {
      maxSidePx: PHOTO_SIDE_PX,
      format: 'jpeg',
      quality,
    });
    if (!photo || photo.dataUri.length <= maxLength) break;
  }
  return photo;
}
