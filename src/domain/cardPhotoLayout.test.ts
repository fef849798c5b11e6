import { array, assert, integer, property, record } from 'fast-check';

import { getCoverCrop, layoutCardPhotos } from './cardPhotoLayout';

const PORTRAIT = { width: 1200, height: 1600 };
const LANDSCAPE = { width: 1600, height: 1200 };
const OPTIONS = { gap: 4, minHeight: 70 };
const TOLERANCE = 1e-6;

const photoSide = integer({ min: 1, max: 1600 });
const photoLists = array(record({ width: photoSide, height: photoSide }), { maxLength: 6 });
const areas = record({
  width: integer({ min: 320, max: 350 }),
  height: integer({ min: 70, max: 340 }),
});

function checkLayouts(checkLayout) {
  assert(
    property(photoLists, areas, (photos, area) =>
      checkLayout(layoutCardPhotos(photos, area, OPTIONS), area, photos)
    ),
    { seed: 1, numRuns: 300 }
  );
}

const isBefore = (first, second) =>
  first.left + first.width < second.left || first.top + first.height < second.top;

it('gives each photo a frame', () => {
  checkLayouts((frames, _area, photos) => frames.length === photos.length);
});

it('keeps every frame inside the area', () => {
  checkLayouts((frames, area) =>
    frames.every(
      ({ left, top, width, height }) =>
        left >= 0 &&
        top >= 0 &&
        left + width <= area.width + TOLERANCE &&
        top + height <= area.height + TOLERANCE
    )
  );
});

it('never overlaps two frames', () => {
  checkLayouts((frames) =>
    frames.every((first, index) =>
      frames.slice(index + 1).every((second) => isBefore(first, second))
    )
  );
});

it('makes no frame lower than minHeight', () => {
  checkLayouts((frames) => frames.every((frame) => frame.height >= OPTIONS.minHeight));
});

it('gives a portrait cover the full height beside two landscape photos', () => {
  const [cover] = layoutCardPhotos(
    [PORTRAIT, LANDSCAPE, LANDSCAPE],
    { width: 328, height: 230 },
    OPTIONS
  );

  expect(cover).toMatchObject({ left: 0, top: 0, height: 230 });
});

it('staggers two landscape photos as squares', () => {
  expect(layoutCardPhotos([LANDSCAPE, LANDSCAPE], { width: 328, height: 230 }, OPTIONS)).toEqual([
    { left: 0, top: 0, width: 162, height: 162 },
    { left: 166, top: 68, width: 162, height: 162 },
  ]);
});

it('stacks two landscape photos in a tall area', () => {
  expect(layoutCardPhotos([LANDSCAPE, LANDSCAPE], { width: 328, height: 300 }, OPTIONS)).toEqual([
    { left: 0, top: 0, width: 259, height: 148 },
    { left: 69, top: 152, width: 259, height: 148 },
  ]);
});

it('narrows a lone portrait photo in a low area', () => {
  const [frame] = layoutCardPhotos([PORTRAIT], { width: 340, height: 100 }, OPTIONS);

  expect(frame.width).toBeLessThan(150);
});

it('crops less from the top than from the bottom', () => {
  const crop = getCoverCrop(PORTRAIT, { width: 300, height: 200 });

  expect(crop).toEqual({ left: 0, top: -44, width: 300, height: 400 });
});
