import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';

import type { Biometrics, BiometricsKind } from '../device/biometrics';
import { getErrorMessage } from './nativeErrors';
import { KEYCHAIN_USER_NAME } from './secureStore';

const KEY_NAME = 'biometric-unlock';

/** The Keystore's messages; the library passes on no exception type. */
const KEY_INVALIDATED_PATTERN = /permanently invalidated|auth credentials/i;

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

async function getEnrolledKind(): Promise<BiometricsKind | null> {
  const { available, biometryType } = await sensor.isSensorAvailable();
  if (!available) {
    return null;
  }
  return biometryType === 'FaceID' ? 'face' : 'fingerprint';
}

/** Signs with a Keystore key, which a changed enrolment invalidates. */
export const androidBiometrics: Biometrics = {
  getEnrolledKind,

  async createKey() {
    await sensor.createKeys();
  },

  async deleteKey() {
    await sensor.deleteKeys();
  },

  async authenticate({ title, cancelLabel }) {
    const { keysExist } = await sensor.biometricKeysExist();
    if (!keysExist) {
      return 'enrolment_changed';
    }
    try {
      const { success } = await sensor.createSignature({
        promptMessage: title,
        cancelButtonText: cancelLabel,
        payload: KEY_NAME,
      });
      return success ? 'success' : 'failure';
    } catch (error) {
      return KEY_INVALIDATED_PATTERN.test(getErrorMessage(error))
        ? 'enrolment_changed'
        : 'failure';
    }
  },
};

/**
 * Reads a keychain item that is bound to the current enrolment: on iOS the key
 * of react-native-biometrics survives a change.
 */
export const iosBiometrics: Biometrics = {
  getEnrolledKind,

  async createKey() {
    await Keychain.setGenericPassword(KEYCHAIN_USER_NAME, KEY_NAME, {
      service: KEY_NAME,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    });
  },

  async deleteKey() {
    await Keychain.resetGenericPassword({ service: KEY_NAME });
  },

  async authenticate({ title, cancelLabel }) {
    try {
      const item = await Keychain.getGenericPassword({
        service: KEY_NAME,
        authenticationPrompt: { title, cancel: cancelLabel },
      });
      return item ? 'success' : 'enrolment_changed';
    } catch {
      return 'failure';
    }
  },
};
