import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { createExpoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('createExpoSecureStorage', () => {
  const storage = createExpoSecureStorage();

  it('writes an item that is bound to this device', async () => {
    await storage.setItem('credential', 'secret');

    expect(setItemAsync).toHaveBeenCalledWith('credential', 'secret', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('reads the item of a key', async () => {
    jest.mocked(getItemAsync).mockImplementationOnce(async (key) => `value of ${key}`);

    await expect(storage.getItem('credential')).resolves.toBe('value of credential');
  });

  it('rejects on a keychain failure instead of reporting an absent item', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('keychain is locked'));

    await expect(storage.getItem('credential')).rejects.toThrow('keychain is locked');
  });

  it('deletes the item of a key', async () => {
    await storage.removeItem('credential');

    expect(deleteItemAsync).toHaveBeenCalledWith('credential', expect.anything());
  });
});
