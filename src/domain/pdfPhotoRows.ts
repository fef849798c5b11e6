import { getAspectRatio, type Size } from './geometry';
import { sumValues } from './sumValues';

export const PHOTO_GAP_PT = 6;
/** A larger print of a 640 px copy looks blurred. */
const MAX_ROW_HEIGHT_PT = 400;

export interface PhotoRow<Photo> {
  photos: Photo[];
  height: number;
}

/** Returns the row in which `photos`, uncropped and equally high, span `width`. */
function justifyRow<Photo extends Size>(photos: Photo[], width: number): PhotoRow<Photo> {
  const photosWidth = width - PHOTO_GAP_PT * (photos.length - 1);
  return {
    photos,
    height: Math.min(MAX_ROW_HEIGHT_PT, photosWidth / sumValues(photos.map(getAspectRatio))),
  };
}

/** Returns the area that the photos cover once `rows` are shrunk to `maxHeight`. */
function getCoveredArea(rows: PhotoRow<Size>[], maxHeight: number): number {
  const scale = Math.min(1, maxHeight / sumValues(rows.map((row) => row.height)));
  return sumValues(
    rows.map((row) => sumValues(row.photos.map(getAspectRatio)) * (row.height * scale) ** 2)
  );
}

/** Returns `photos` in one row or in two, whichever shows them larger within `area`. */
export function layoutPhotoRows<Photo extends Size>(
  photos: Photo[],
  area: Size
): PhotoRow<Photo>[] {
  if (photos.length === 0) return [];
  const singleRow = [justifyRow(photos, area.width)];
  if (photos.length === 1) return singleRow;

  const splitIndex = Math.floor(photos.length / 2);
  const twoRows = [photos.slice(0, splitIndex), photos.slice(splitIndex)].map((rowPhotos) =>
    justifyRow(rowPhotos, area.width)
  );
  return getCoveredArea(twoRows, area.height) > getCoveredArea(singleRow, area.height)
    ? twoRows
    : singleRow;
}
