import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { MediaLibrary } from '@/platform/sharing';

const ANDROID_11_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  // From Android 11, an app adds its own images without a permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly);
  return granted;
}

export const expoMediaLibrary: MediaLibrary = {
  async saveImage(uri) {
    if (!(await requestWriteAccess())) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
