import * as Location from 'expo-location';

import { expoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 45.5, longitude: -73.6, accuracy: 3000 },
    timestamp: 1_800_000_000_000.4,
  })),
  reverseGeocodeAsync: jest.fn(),
}));

const COORDINATES = { lat: 45.5, lng: -73.6 };
const EMPTY_ADDRESS = { street: null, city: null, district: null, subregion: null };

it.each([true, false])('reports foreground permission granted=%s', async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await expoLocationProvider.requestPermission()).toBe(granted);
});

it('requests high accuracy without a settings dialog', async () => {
  await expoLocationProvider.readFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it('returns the fix with its accuracy and an integer timestamp', async () => {
  expect(await expoLocationProvider.readFix()).toEqual({
    ...COORDINATES,
    accuracyM: 3000,
    capturedAt: 1_800_000_000_000,
  });
});

it('omits the house number from an address', async () => {
  Location.reverseGeocodeAsync.mockResolvedValue([
    { name: '12 Rue Rachel', streetNumber: '12', street: 'Rue Rachel', city: 'Montréal' },
  ]);

  expect(await expoLocationProvider.findAddress(COORDINATES)).toEqual({
    street: 'Rue Rachel',
    town: 'Montréal',
  });
});

it.each(['district', 'subregion'])('uses the %s when the address has no city', async (field) => {
  Location.reverseGeocodeAsync.mockResolvedValue([{ ...EMPTY_ADDRESS, [field]: 'Brooklyn' }]);

  expect(await expoLocationProvider.findAddress(COORDINATES)).toMatchObject({ town: 'Brooklyn' });
});

it('returns null when the geocoder has no result', async () => {
  Location.reverseGeocodeAsync.mockResolvedValue([]);

  expect(await expoLocationProvider.findAddress(COORDINATES)).toBeNull();
});
