import { getAspectRatio, type Frame, type Size } from './geometry';

/** Aspect ratios of the area. Above the second, two photos side by side need little cropping. */
const MAX_STACKED_AREA_RATIO = 1.3;
const MAX_STAGGERED_AREA_RATIO = 1.7;
const STACKED_PHOTO_ASPECT_RATIO = 1.75;

interface StaggeredPair {
  photoFrames: Frame[];
  ornamentFrames: Frame[];
}

/** Returns `frame` and its copy in the opposite corner of `area`. */
function listOppositeFrames(frame: Frame, area: Size): Frame[] {
  const left = area.width - frame.left - frame.width;
  const top = area.height - frame.top - frame.height;
  return [frame, { ...frame, left, top }];
}

/**
 * Two landscape photos that filled the area would each lose half of their content, so they take
 * opposite corners, and ornaments take the other two. Returns null for any other photos.
 */
export function layoutStaggeredPair(photos: Size[], area: Size, gap: number): StaggeredPair | null {
  const isLandscapePair =
    photos.length === 2 && photos.every((photo) => photo.width > photo.height);
  if (!isLandscapePair || getAspectRatio(area) > MAX_STAGGERED_AREA_RATIO) return null;

  const isStacked = getAspectRatio(area) <= MAX_STACKED_AREA_RATIO;
  const height = ((isStacked ? area.height : area.width) - gap) / 2;
  const width = isStacked ? height * STACKED_PHOTO_ASPECT_RATIO : height;
  const ornamentFrame = isStacked
    ? { left: width + gap, top: 0, width: area.width - width - gap, height }
    : { left: 0, top: height + gap, width, height: area.height - height - gap };
  return {
    photoFrames: listOppositeFrames({ left: 0, top: 0, width, height }, area),
    ornamentFrames: listOppositeFrames(ornamentFrame, area),
  };
}
