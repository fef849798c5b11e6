import { eq } from 'drizzle-orm';

import { photoPickerTargets } from '@/database/schema/visitLog';
import { photos } from '@/database/schema/visits';
import type { Photo } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export function listPhotos(database: Database, visitId: string): Photo[] {
  return database
    .select()
    .from(photos)
    .where(eq(photos.visitId, visitId))
    .orderBy(photos.sortIndex)
    .all();
}

export function insertPhoto(database: Database, photo: Photo): void {
  database.insert(photos).values(photo).run();
}

export function updatePhotoSortIndex(database: Database, photoId: string, sortIndex: number): void {
  database.update(photos).set({ sortIndex }).where(eq(photos.id, photoId)).run();
}

export function deletePhotoRow(database: Database, photoId: string): void {
  database.delete(photos).where(eq(photos.id, photoId)).run();
}

export function findPhotoPickerTarget(database: Database): string | null {
  return database.select().from(photoPickerTargets).get()?.visitId ?? null;
}

export function replacePhotoPickerTarget(database: Database, visitId: string | null): void {
  database.delete(photoPickerTargets).run();
  if (visitId !== null) database.insert(photoPickerTargets).values({ visitId }).run();
}
