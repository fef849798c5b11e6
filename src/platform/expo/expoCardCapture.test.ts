import { mockImageManipulator } from '@dev/testing/mockImageManipulator';
import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { expoCardCapture } from './expoCardCapture';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const CARD_SIZE = { width: 1080, height: 1350 };
const OPTIONS = { widthPx: 1080, heightPx: 1350, quality: 0.8 };

let manipulator;

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockReset().mockResolvedValue('AQID');
  manipulator = mockImageManipulator(CARD_SIZE);
});

it('requests points on iOS and pixels on Android', async () => {
  await expoCardCapture.captureView(VIEW, OPTIONS);

  const expectedSize = Platform.select({ ios: { width: 360, height: 450 }, android: CARD_SIZE });
  expect(captureRef).toHaveBeenCalledWith(VIEW, expect.objectContaining(expectedSize));
});

it('writes the capture to a JPEG file inside the cache directory', async () => {
  const { uri } = await expoCardCapture.captureView(VIEW, OPTIONS);

  expect(uri).toMatch(new RegExp(`^${Paths.cache.uri}.+\\.jpg$`));
  expect(await new File(uri).base64()).toBe('AQID');
});

it('does not re-encode a capture of the requested size', async () => {
  await expoCardCapture.captureView(VIEW, OPTIONS);

  expect(manipulator.savedImages).toEqual([]);
});

it('resizes a capture of any other size', async () => {
  manipulator = mockImageManipulator({ width: 1081, height: 1350 });

  await expoCardCapture.captureView(VIEW, OPTIONS);

  expect(manipulator.savedImages).toEqual([{ ...CARD_SIZE, format: 'jpeg', compress: 0.8 }]);
});

it('retries a failed capture with useRenderInContext on iOS only', async () => {
  captureRef.mockRejectedValue(new Error('Capture failed'));

  await expect(expoCardCapture.captureView(VIEW, OPTIONS)).rejects.toThrow('Capture failed');

  expect(captureRef.mock.calls.map(([, options]) => options.useRenderInContext)).toEqual(
    Platform.select({ ios: [undefined, true], android: [undefined] })
  );
});
