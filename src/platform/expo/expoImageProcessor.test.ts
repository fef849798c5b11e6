import { mockImageManipulator } from '@dev/testing/mockImageManipulator';

import { expoImageProcessor } from './expoImageProcessor';

const SOURCE_URI = 'file:///cache/photo.heic';
const ENCODING = { maxSidePx: 1600, format: 'jpeg', quality: 0.8 };

it.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [3000, 2000, 1600, 1067],
  [8000, 2, 1600, 1],
  [800, 600, 800, 600],
])('encodes %i×%i as %i×%i', async (width, height, expectedWidth, expectedHeight) => {
  mockImageManipulator({ width, height });

  const image = await expoImageProcessor.encodeImage(SOURCE_URI, ENCODING);

  expect(image).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

it.each(['jpeg', 'png'])('re-encodes a small image as %s to drop its metadata', async (format) => {
  const manipulator = mockImageManipulator({ width: 80, height: 60 });

  await expoImageProcessor.encodeImage(SOURCE_URI, { ...ENCODING, format });

  expect(manipulator.savedImages).toMatchObject([{ format, compress: 0.8 }]);
});

it('releases every native object after saving', async () => {
  const manipulator = mockImageManipulator({ width: 8064, height: 6048 });

  await expoImageProcessor.encodeImage(SOURCE_URI, ENCODING);

  expect(manipulator.unreleasedObjectCount).toBe(0);
});

it('releases every native object when decoding fails', async () => {
  const manipulator = mockImageManipulator(null);

  await expect(expoImageProcessor.encodeImage(SOURCE_URI, ENCODING)).rejects.toThrow('decode');

  expect(manipulator.unreleasedObjectCount).toBe(0);
});
