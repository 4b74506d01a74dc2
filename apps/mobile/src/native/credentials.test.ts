import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { setGenericPassword } from 'react-native-keychain';
import { credentials } from './credentials';

const mockKeychain = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockKeychain.set(service, password);
    return { service };
  }),
}));

test('a saved token loads', async () => {
  await credentials.saveToken('token-1');

  expect(await credentials.loadToken()).toBe('token-1');
});

test('a token stays on this device, and is readable behind a locked screen', async () => {
  await credentials.saveToken('token-1');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a cleared token is gone', async () => {
  await credentials.saveToken('token-1');

  await credentials.clearToken();

  expect(await credentials.loadToken()).toBeNull();
});

test('a fresh install removes the token that iOS kept', async () => {
  await credentials.saveToken('token-1');
  await createAsyncStorage('installation').clear();

  expect(await credentials.loadToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('a refused save rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(credentials.saveToken('token-1')).rejects.toThrow('refused');
});
