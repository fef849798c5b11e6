import { deleteOrphanFiles } from './orphanFileService';
import { encodePickedImage } from './photoPickerService';
import { listPhotoPaths } from './photoService';

import { MAX_PHOTO_SIDE_PX, MAX_PHOTOS_PER_VISIT } from '@/config/limits';
import { deleteOrphanFileRows, insertOrphanFiles } from '@/database/queries/orphanFileQueries';
import { insertPhoto, listPhotos } from '@/database/queries/photoQueries';
import { findStay } from '@/database/queries/stayQueries';
import { findVisit } from '@/database/queries/visitQueries';
import type { Photo } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';
import type { ImageEncoding } from '@/platform/imageProcessor';
import { getClientDirectory, type AccountScope } from '@/services/accountScope';

const PHOTO_ENCODING: ImageEncoding = {
  maxSidePx: MAX_PHOTO_SIDE_PX,
  format: 'jpeg',
  quality: 0.8,
};
const THUMBNAIL_ENCODING: ImageEncoding = { maxSidePx: 400, format: 'jpeg', quality: 0.75 };

interface ImportResult {
  status: 'imported' | 'unreadable' | 'photo_limit_reached' | 'visit_deleted';
}

/** Stores a resized copy without metadata and a thumbnail. The row is inserted after both files. */
export async function importPhoto(
  scope: AccountScope,
  { visitId, temporaryUri }: { visitId: string; temporaryUri: string }
): Promise<ImportResult> {
  const { database, fileStorage } = scope;
  const image = await encodePickedImage(scope, { temporaryUri, encoding: PHOTO_ENCODING });
  if (!image) return { status: 'unreadable' };
  const thumbnail = await scope.imageProcessor.encodeImage(image.uri, THUMBNAIL_ENCODING);

  const visit = findVisit(database, visitId);
  const stay = visit && findStay(database, visit.stayId);
  if (!stay) return { status: 'visit_deleted' };

  const id = scope.cryptography.createUuid();
  const directory = getClientDirectory(scope.sitterId, stay.clientId);
  const photo = {
    id,
    visitId,
    localUri: `${directory}/${id}.jpg`,
    thumbnailUri: `${directory}/${id}-thumbnail.jpg`,
    remoteKey: null,
    width: image.width,
    height: image.height,
    takenAt: scope.clock.getCurrentTime(),
  };

  let result: ImportResult | undefined;
  insertOrphanFiles(database, listPhotoPaths(photo));
  try {
    await fileStorage.storeFile(image.uri, photo.localUri);
    await fileStorage.storeFile(thumbnail.uri, photo.thumbnailUri);
    result = database.transaction((transaction) => appendPhoto(transaction, photo));
    return result;
  } finally {
    if (result?.status !== 'imported') await deleteOrphanFiles(scope, listPhotoPaths(photo));
  }
}

/** The visit can change while files are written, so its checks share the insert's transaction. */
function appendPhoto(transaction: Database, photo: Omit<Photo, 'sortIndex'>): ImportResult {
  if (!findVisit(transaction, photo.visitId)) return { status: 'visit_deleted' };
  const photos = listPhotos(transaction, photo.visitId);
  if (photos.length >= MAX_PHOTOS_PER_VISIT) return { status: 'photo_limit_reached' };

  insertPhoto(transaction, { ...photo, sortIndex: (photos.at(-1)?.sortIndex ?? -1) + 1 });
  deleteOrphanFileRows(transaction, listPhotoPaths(photo));
  return { status: 'imported' };
}
