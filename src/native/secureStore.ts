import * as Keychain from 'react-native-keychain';

import { SecureStoreError } from '../device/errors';
import type { SecureStore } from '../device/secureStore';
import { getErrorCode, getErrorMessage } from './nativeErrors';

/** The library requires a user name; items differ by their service. */
export const KEYCHAIN_USER_NAME = 'siegelpost';

function isKeyLostError(error: unknown): boolean {
  return (
    getErrorCode(error) === Keychain.ERROR_CODE.AUTH_INVALIDATED ||
    // On Android the library replaces a lost key, and then fails to decrypt.
    getErrorMessage(error).includes('Authentication tag verification failed')
  );
}

function throwSecureStoreError(cause: unknown): never {
  const kind = isKeyLostError(cause) ? 'key_lost' : 'unavailable';
  throw new SecureStoreError(kind, { cause });
}

export const secureStore: SecureStore = {
  async get(key) {
    const item = await Keychain.getGenericPassword({ service: key }).catch(
      throwSecureStoreError,
    );
    return item ? item.password : null;
  },

  async set(key, value) {
    const result = await Keychain.setGenericPassword(
      KEYCHAIN_USER_NAME,
      value,
      {
        service: key,
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        securityLevel: Keychain.SECURITY_LEVEL.SECURE_HARDWARE,
      },
    ).catch(throwSecureStoreError);
    if (!result) {
      throw new SecureStoreError('unavailable');
    }
  },

  async remove(key) {
    await Keychain.resetGenericPassword({ service: key }).catch(
      throwSecureStoreError,
    );
  },

  async clear() {
    // Listing the biometric item would show a Face ID prompt.
    const keys = await Keychain.getAllGenericPasswordServices({
      skipUIAuth: true,
    }).catch(throwSecureStoreError);
    for (const key of keys) {
      await secureStore.remove(key);
    }
  },
};
