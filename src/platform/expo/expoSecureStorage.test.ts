import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a value that is readable while the phone is locked', async () => {
  await expoSecureStorage.setItem('token', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('does not report a failed read as a missing value', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

  await expect(expoSecureStorage.getItem('token')).rejects.toThrow('Could not decrypt');
});
