import { deleteOrphanFiles } from './orphanFileService';

import { insertOrphanFiles } from '@/database/queries/orphanFileQueries';
import { deletePhotoRow, listPhotos, updatePhotoSortIndex } from '@/database/queries/photoQueries';
import type { Photo, RelativePath } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

export function listPhotoPaths(photo: Pick<Photo, 'localUri' | 'thumbnailUri'>): RelativePath[] {
  return [photo.localUri, photo.thumbnailUri];
}

/** Returns the photos of the visit, cover first, or null when it has none. */
export function readPhotos({ database }: AccountScope, visitId: string): Photo[] | null {
  const photos = listPhotos(database, visitId);
  return photos.length > 0 ? photos : null;
}

export function setCoverPhoto({ database }: AccountScope, photo: Photo): void {
  const [cover = photo] = listPhotos(database, photo.visitId);
  updatePhotoSortIndex(database, photo.id, cover.sortIndex - 1);
}

export async function deletePhoto(scope: AccountScope, photo: Photo): Promise<void> {
  const paths = listPhotoPaths(photo);
  scope.database.transaction((transaction) => {
    deletePhotoRow(transaction, photo.id);
    insertOrphanFiles(transaction, paths);
  });
  await deleteOrphanFiles(scope, paths);
}
