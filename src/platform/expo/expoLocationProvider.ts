import * as Location from 'expo-location';

import type { LocationProvider } from '@/platform/locationProvider';

export const expoLocationProvider: LocationProvider = {
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted;
  },

  async readFix() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      // iOS reports fractional milliseconds.
      capturedAt: Math.round(timestamp),
    };
  },

  async findAddress({ lat, lng }) {
    const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    if (!address) return null;
    return { street: address.street, town: address.city ?? address.district ?? address.subregion };
  },
};
