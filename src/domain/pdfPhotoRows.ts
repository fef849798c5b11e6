import { getAspectRatio, type Size } from './geometry';
import { sumValues } from './sumValues';

export const PHOTO_GAP_PT = 6;
/** A larger print of a 640 px copy looks blurred. */
const MAX_SINGLE_ROW_HEIGHT_PT = 400;

export interface PhotoRow<Photo> {
  photos: Photo[];
  height: number;
}

/** Returns the row in which `photos`, uncropped and equally high, span `width`. */
function justifyRow<Photo extends Size>(photos: Photo[], width: number): PhotoRow<Photo> {
  const photosWidth = width - PHOTO_GAP_PT * (photos.length - 1);
  return { photos, height: photosWidth / sumValues(photos.map(getAspectRatio)) };
}

/** Taller rows show larger photos, until they must shrink and no longer span the page. */
function scoreRows(rows: PhotoRow<Size>[], maxHeight: number): number {
  const heightRatio = sumValues(rows.map((row) => row.height)) / maxHeight;
  return heightRatio <= 1 ? heightRatio : 1 / heightRatio ** 2;
}

/** Returns `photos`, in order, in the one or two rows that best fill `area`. */
export function layoutPhotoRows<Photo extends Size>(
  photos: Photo[],
  area: Size
): PhotoRow<Photo>[] {
  if (photos.length === 0) return [];

  const singleRowHeight = justifyRow(photos, area.width).height;
  let bestRows = [{ photos, height: Math.min(singleRowHeight, MAX_SINGLE_ROW_HEIGHT_PT) }];
  if (photos.length === 1) return bestRows;

  for (const splitIndex of [Math.floor(photos.length / 2), Math.ceil(photos.length / 2)]) {
    const rows = [
      justifyRow(photos.slice(0, splitIndex), area.width),
      justifyRow(photos.slice(splitIndex), area.width),
    ];
    if (scoreRows(rows, area.height) > scoreRows(bestRows, area.height)) bestRows = rows;
  }
  return bestRows;
}
