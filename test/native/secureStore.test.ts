import './support/mockKeychain';

import * as Keychain from 'react-native-keychain';

import { secureStore } from '../../src/native/secureStore';

const keychain = jest.mocked(Keychain);

test('writes to secure hardware, for this device only', async () => {
  await secureStore.set('certificate', 'PEM');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'siegelpost',
    'PEM',
    {
      service: 'certificate',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
      securityLevel: 'SECURE_HARDWARE',
    },
  );
});

test('a write that resolves with false is an error', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStore.set('pin', 'hash')).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

test("reads an item's password", async () => {
  keychain.getGenericPassword.mockResolvedValue({
    service: 'pin',
    username: 'siegelpost',
    password: 'hash',
    storage: 'keychain',
  });

  expect(await secureStore.get('pin')).toBe('hash');
});

test('a missing item reads as null', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStore.get('pin')).toBeNull();
});

test.each([
  [
    'unavailable',
    'E_AUTH_INTERACTION_NOT_ALLOWED',
    'User interaction is not allowed.',
  ],
  ['unavailable', 'E_INTERNAL_ERROR', 'Keystore operation failed'],
  [
    'key_lost',
    'E_INTERNAL_ERROR',
    'Decryption failed: Authentication tag verification failed.',
  ],
  ['key_lost', 'E_AUTH_INVALIDATED', 'Key permanently invalidated'],
])('a read fails as %s on %s: %s', async (kind, code, message) => {
  keychain.getGenericPassword.mockRejectedValue({ code, message });

  await expect(secureStore.get('pin')).rejects.toMatchObject({ kind });
});

test('clear removes every item without a biometric prompt', async () => {
  keychain.getAllGenericPasswordServices.mockResolvedValue(['a', 'b']);

  await secureStore.clear();

  expect(keychain.getAllGenericPasswordServices).toHaveBeenCalledWith({
    skipUIAuth: true,
  });
  expect(keychain.resetGenericPassword.mock.calls).toEqual([
    [{ service: 'a' }],
    [{ service: 'b' }],
  ]);
});
