import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

function createResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
});

describe('takePhoto', () => {
  it('returns the captured file', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(createResult('a'));

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: 'picked', temporaryUris: ['a'] });
  });

  it('does not launch the camera without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports the refused storage prompt of Android 9 as denied', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await expoPhotoPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  it('rejects on any other failure', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera'));

    await expect(expoPhotoPicker.takePhoto()).rejects.toThrow('No camera');
  });
});

describe('pickPhotos', () => {
  it('opens an uncropped multiple selection with the limit', async () => {
    await expoPhotoPicker.pickPhotos(4);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 4,
    });
  });

  it('truncates a result that exceeds the limit', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('a', 'b', 'c'));

    expect(await expoPhotoPicker.pickPhotos(2)).toMatchObject({ temporaryUris: ['a', 'b'] });
  });

  it('rejects a limit of 0, which the library treats as unlimited', async () => {
    await expect(expoPhotoPicker.pickPhotos(0)).rejects.toThrow('selectionLimit');
  });

  it('reports a cancellation', async () => {
    expect(await expoPhotoPicker.pickPhotos(1)).toEqual({ status: 'cancelled' });
  });
});

describe('recoverPendingPhotos', () => {
  it.each([
    [null, []],
    [CANCELLED_RESULT, []],
    [createResult('a', 'b'), ['a', 'b']],
  ])('converts the pending result %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await expoPhotoPicker.recoverPendingPhotos()).toEqual(expectedUris);
  });

  it('rejects for a pending error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });

    await expect(expoPhotoPicker.recoverPendingPhotos()).rejects.toThrow('ERR_READ');
  });
});
