import { MAX_PHOTOS_PER_VISIT } from '@/config/limits';
import {
  findPhotoPickerTarget,
  listPhotos,
  replacePhotoPickerTarget,
} from '@/database/queries/photoQueries';
import type { ImageEncoding, TemporaryImage } from '@/platform/imageProcessor';
import type { PhotoPickerResult } from '@/platform/photoPicker';
import type { AccountScope } from '@/services/accountScope';

export type PhotoSource = 'camera' | 'library';

export interface PickerRequest {
  source: PhotoSource;
  /** Null for a single image that belongs to no visit, such as a logo. */
  visitId: string | null;
}

export async function openPhotoPicker(
  { database, photoPicker }: AccountScope,
  { source, visitId }: PickerRequest
): Promise<PhotoPickerResult | { status: 'photo_limit_reached' | 'unavailable' }> {
  const selectionLimit =
    visitId === null ? 1 : MAX_PHOTOS_PER_VISIT - listPhotos(database, visitId).length;
  if (selectionLimit < 1) return { status: 'photo_limit_reached' };

  replacePhotoPickerTarget(database, visitId);
  try {
    return await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(selectionLimit));
  } catch (error) {
    console.warn(`The photo picker failed for source=${source}`, error);
    return { status: 'unavailable' };
  }
}

/** Returns the photos of a picker during which Android destroyed the activity, with their visit. */
export async function findPendingPhotos({
  database,
  photoPicker,
}: AccountScope): Promise<{ visitId: string; temporaryUris: string[] } | null> {
  const temporaryUris = await photoPicker.recoverPendingPhotos();
  if (temporaryUris.length === 0) return null;
  const visitId = findPhotoPickerTarget(database);
  return visitId === null ? null : { visitId, temporaryUris };
}

/** Deletes the original, which has location metadata. Returns null when it cannot be decoded. */
export async function encodePickedImage(
  { imageProcessor, fileStorage }: AccountScope,
  { temporaryUri, encoding }: { temporaryUri: string; encoding: ImageEncoding }
): Promise<TemporaryImage | null> {
  const image = await imageProcessor.encodeImage(temporaryUri, encoding).catch(() => null);
  await fileStorage.deleteTemporaryFile(temporaryUri);
  return image;
}
