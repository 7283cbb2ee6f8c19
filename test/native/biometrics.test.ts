import './support/mockKeychain';

import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';

import { androidBiometrics, iosBiometrics } from '../../src/native/biometrics';

jest.mock('react-native-biometrics');

const sensor = jest.mocked(ReactNativeBiometrics.prototype);
const keychain = jest.mocked(Keychain);
const prompt = { title: 'Unlock', cancelLabel: 'Use PIN' };

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'Biometrics' }, 'fingerprint'],
  [{ available: false }, null],
] as const)('sensor %j is enrolled as %s', async (result, expectedKind) => {
  sensor.isSensorAvailable.mockResolvedValue(result);

  expect(await androidBiometrics.getEnrolledKind()).toBe(expectedKind);
});

describe('Android', () => {
  beforeEach(() => {
    sensor.biometricKeysExist.mockResolvedValue({ keysExist: true });
  });

  test.each([
    [true, 'success'],
    [false, 'failure'],
  ])('a signature with success=%s is a %s', async (success, expected) => {
    sensor.createSignature.mockResolvedValue({ success });

    expect(await androidBiometrics.authenticate(prompt)).toBe(expected);
  });

  test.each([
    [
      'Error generating signature: Key permanently invalidated',
      'enrolment_changed',
    ],
    ['Too many attempts. Try again later.', 'failure'],
  ])('the error "%s" is %s', async (message, expected) => {
    sensor.createSignature.mockRejectedValue(new Error(message));

    expect(await androidBiometrics.authenticate(prompt)).toBe(expected);
  });

  test('a key that the system deleted is a changed enrolment', async () => {
    sensor.biometricKeysExist.mockResolvedValue({ keysExist: false });

    expect(await androidBiometrics.authenticate(prompt)).toBe(
      'enrolment_changed',
    );
  });
});

describe('iOS', () => {
  test('the key is bound to the current enrolment', async () => {
    await iosBiometrics.createKey();

    expect(keychain.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
    });
  });

  test('reading the item is a success', async () => {
    keychain.getGenericPassword.mockResolvedValue({
      service: 'biometric-unlock',
      username: 'siegelpost',
      password: 'biometric-unlock',
      storage: 'keychain',
    });

    expect(await iosBiometrics.authenticate(prompt)).toBe('success');
  });

  test('a missing item is a changed enrolment', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await iosBiometrics.authenticate(prompt)).toBe('enrolment_changed');
  });

  test('a cancelled prompt is a failure', async () => {
    keychain.getGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await iosBiometrics.authenticate(prompt)).toBe('failure');
  });
});
