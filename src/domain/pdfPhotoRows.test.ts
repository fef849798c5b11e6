import { layoutPhotoRows, PHOTO_GAP_PT } from './pdfPhotoRows';

const PORTRAIT = { width: 480, height: 640 };
const LANDSCAPE = { width: 640, height: 480 };
const AREA = { width: 532, height: 452 };

it.each([
  ['no photo', [], []],
  ['two portraits', [PORTRAIT, PORTRAIT], [2]],
  ['three landscapes', Array(3).fill(LANDSCAPE), [1, 2]],
  ['six portraits', Array(6).fill(PORTRAIT), [3, 3]],
])('arranges %s', (_name, photos, expectedCounts) => {
  expect(layoutPhotoRows(photos, AREA).map((row) => row.photos.length)).toEqual(expectedCounts);
});

it('sets the height at which uncropped photos span the width', () => {
  const [{ height }] = layoutPhotoRows([PORTRAIT, LANDSCAPE], AREA);

  expect(height * (3 / 4 + 4 / 3) + PHOTO_GAP_PT).toBeCloseTo(AREA.width);
});

it('limits the height of a lone portrait', () => {
  expect(layoutPhotoRows([PORTRAIT], AREA)[0].height).toBe(400);
});
