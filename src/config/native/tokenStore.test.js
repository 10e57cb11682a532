import * as Keychain from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };

beforeEach(() => {
  const credentialsByService = new Map();
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) => credentialsByService.get(service) ?? false,
  );
  Keychain.setGenericPassword.mockImplementation(async (username, password, { service }) => {
    credentialsByService.set(service, { username, password });
    return { service };
  });
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    credentialsByService.delete(service),
  );
});

test('loads the tokens that were saved', async () => {
  await tokenStore.saveTokens(tokens);

  expect(await tokenStore.loadTokens()).toEqual(tokens);
});

test('loads null if no tokens were saved', async () => {
  expect(await tokenStore.loadTokens()).toBeNull();
});

test('loads null after the tokens are cleared', async () => {
  await tokenStore.saveTokens(tokens);

  await tokenStore.clearTokens();

  expect(await tokenStore.loadTokens()).toBeNull();
});

test('loads null if the item cannot be decrypted', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await tokenStore.loadTokens()).toBeNull();
});

test('loads null if the item is not JSON', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ username: 'tokens', password: '{"access' });

  expect(await tokenStore.loadTokens()).toBeNull();
});

test('saves the tokens for this device only, with no biometric prompt', async () => {
  await tokenStore.saveTokens(tokens);

  const [, , options] = Keychain.setGenericPassword.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects if the write fails', async () => {
  Keychain.setGenericPassword.mockRejectedValue(new Error('Keystore unavailable'));

  await expect(tokenStore.saveTokens(tokens)).rejects.toThrow('Keystore unavailable');
});
