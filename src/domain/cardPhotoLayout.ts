import { getAspectRatio, type Frame, type Size } from './geometry';
import { layoutStaggeredPair } from './staggeredPair';
import { sumValues } from './sumValues';

/** A track is a row or a column: its number of photos, and its share of the area. */
type Track = [photoCount: number, weight: number];

interface Mosaic {
  direction: 'rows' | 'columns';
  tracks: Track[];
}

const createRows = (...tracks: Track[]): Mosaic => ({ direction: 'rows', tracks });
const createColumns = (...tracks: Track[]): Mosaic => ({ direction: 'columns', tracks });

/** The alternatives to a single row, by photo count. */
const MOSAICS: Record<number, Mosaic[]> = {
  3: [createColumns([1, 1.35], [2, 1]), createRows([1, 1.5], [2, 1])],
  4: [
    createRows([2, 1], [2, 1]),
    createColumns([1, 1.9], [3, 1]),
    createRows([1, 1.6], [3, 1]),
    createColumns([1, 1.1], [2, 1], [1, 1.1]),
  ],
  5: [createRows([2, 1.35], [3, 1]), createColumns([1, 1.5], [2, 1], [2, 1])],
  6: [createRows([3, 1], [3, 1]), createRows([2, 1.4], [4, 1])],
};

/** The share of a vertical crop that is taken from the top. A pet's head is usually above center. */
const TOP_CROP_RATIO = 0.22;
/** A vertical crop removes heads, whereas a horizontal one mostly removes background. */
const VERTICAL_CROP_PENALTY = 1.4;
/** A single row is narrowed and centered instead of showing less of its photos' height. */
const MIN_VISIBLE_HEIGHT_RATIO = 0.42;
const NARROW_ROW_VISIBLE_HEIGHT_RATIO = 0.65;
/** A single row is lowered and centered instead of showing less of its photos' width. */
const MIN_VISIBLE_WIDTH_RATIO = 0.5;

interface MosaicOptions {
  gap: number;
  minHeight: number;
}

/** Photos of one orientation get equal frames, whatever their exact proportions. */
function getNominalAspectRatio(photo: Size): number {
  return photo.width > photo.height ? 4 / 3 : 4 / 5;
}

function splitFrame(
  frame: Frame,
  direction: Mosaic['direction'],
  weights: number[],
  gap: number
): Frame[] {
  const totalLength = direction === 'rows' ? frame.height : frame.width;
  const lengthPerWeight = (totalLength - gap * (weights.length - 1)) / sumValues(weights);
  return weights.map((weight, index) => {
    const offset = sumValues(weights.slice(0, index)) * lengthPerWeight + index * gap;
    const length = weight * lengthPerWeight;
    return direction === 'rows'
      ? { ...frame, top: frame.top + offset, height: length }
      : { ...frame, left: frame.left + offset, width: length };
  });
}

function layoutRow(photos: Size[], row: Frame, gap: number): Frame[] {
  // The square root keeps a portrait photo from becoming a narrow strip beside landscape ones.
  const weights = photos.map((photo) => Math.sqrt(getNominalAspectRatio(photo)));
  return splitFrame(row, 'columns', weights, gap);
}

function layoutColumn(photos: Size[], column: Frame, gap: number): Frame[] {
  const weights = photos.map((photo) => 1 / getNominalAspectRatio(photo));
  return splitFrame(column, 'rows', weights, gap);
}

function layoutSingleRow(photos: Size[], area: Size, { gap, minHeight }: MosaicOptions): Frame[] {
  const rowAspectRatio = sumValues(photos.map(getNominalAspectRatio));
  const uncroppedWidth = rowAspectRatio * area.height;
  const fillsWidth = uncroppedWidth / area.width >= MIN_VISIBLE_HEIGHT_RATIO;
  const width = fillsWidth ? area.width : uncroppedWidth / NARROW_ROW_VISIBLE_HEIGHT_RATIO;
  const maxHeight = Math.max(minHeight, width / rowAspectRatio / MIN_VISIBLE_WIDTH_RATIO);
  const height = Math.min(area.height, maxHeight);
  const row = { left: (area.width - width) / 2, top: (area.height - height) / 2, width, height };
  return layoutRow(photos, row, gap);
}

function layoutMosaic(
  { direction, tracks }: Mosaic,
  photos: Size[],
  area: Size,
  gap: number
): Frame[] {
  const remainingPhotos = [...photos];
  const photosByTrack = tracks.map(([photoCount]) => remainingPhotos.splice(0, photoCount));
  const weights = tracks.map(([, weight]) => weight);
  const layoutTrack = direction === 'rows' ? layoutRow : layoutColumn;
  return splitFrame({ ...area, left: 0, top: 0 }, direction, weights, gap).flatMap((track, index) =>
    layoutTrack(photosByTrack[index] ?? [], track, gap)
  );
}

function getCropPenalty(photo: Size, frame: Size): number {
  const ratio = getAspectRatio(photo) / getAspectRatio(frame);
  const croppedRatio = ratio < 1 ? (1 - ratio) * VERTICAL_CROP_PENALTY : 1 - 1 / ratio;
  return croppedRatio ** 2;
}

/** Returns a frame for each photo, in order, from the arrangement that crops the photos least. */
export function layoutCardPhotos(photos: Size[], area: Size, options: MosaicOptions): Frame[] {
  const { gap, minHeight } = options;
  const staggeredPair = layoutStaggeredPair(photos, area, gap);
  if (staggeredPair) return staggeredPair.photoFrames;

  const getTotalPenalty = (frames: Frame[]): number =>
    sumValues(frames.map((frame, index) => getCropPenalty(photos[index] ?? frame, frame)));

  return (MOSAICS[photos.length] ?? [])
    .map((mosaic) => layoutMosaic(mosaic, photos, area, gap))
    .filter((frames) => frames.every((frame) => frame.height >= minHeight))
    .reduce(
      (best, frames) => (getTotalPenalty(frames) < getTotalPenalty(best) ? frames : best),
      layoutSingleRow(photos, area, options)
    );
}

/** Returns the position, relative to `frame`, at which `photo` covers it. */
export function getCoverCrop(photo: Size, frame: Size): Frame {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    left: (frame.width - width) / 2,
    top: (frame.height - height) * TOP_CROP_RATIO,
    width,
    height,
  };
}
