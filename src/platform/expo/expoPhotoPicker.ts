import * as ImagePicker from 'expo-image-picker';

import { getErrorCode } from './getErrorCode';

import type { PhotoPicker, PhotoPickerResult } from '@/platform/photoPicker';

function convertResult(result: ImagePicker.ImagePickerResult, maxCount: number): PhotoPickerResult {
  if (result.canceled) return { status: 'cancelled' };
  return {
    status: 'picked',
    temporaryUris: result.assets.slice(0, maxCount).map((asset) => asset.uri),
  };
}

export const expoPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      return convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
    } catch (error) {
      // On Android 9 and older, launching the camera also prompts for storage access.
      if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw error;
    }
  },

  async pickPhotos(selectionLimit) {
    // expo-image-picker treats 0 as unlimited.
    if (selectionLimit < 1) {
      throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`);
    }
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: selectionLimit > 1,
      selectionLimit,
    });
    return convertResult(result, selectionLimit);
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`Pending picker result failed with code=${result.code}: ${result.message}`);
    }
    return result?.assets?.map((asset) => asset.uri) ?? [];
  },
};
