import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { expoMediaLibrary } from './expoMediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const CARD_URI = 'file:///cache/card.jpg';
const getSystemVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.clearAllMocks();
  getSystemVersion.mockReturnValue(29);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it('creates an asset without an album', async () => {
  expect(await expoMediaLibrary.saveImage(CARD_URI)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(CARD_URI);
});

it('requests write-only access', async () => {
  await expoMediaLibrary.saveImage(CARD_URI);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

it('saves nothing when access is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoMediaLibrary.saveImage(CARD_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

it('skips the prompt from system version 30 on Android only', async () => {
  getSystemVersion.mockReturnValue(30);

  await expoMediaLibrary.saveImage(CARD_URI);

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
