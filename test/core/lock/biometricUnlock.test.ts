import {
  disableBiometrics,
  enableBiometrics,
  selectLock,
  unlockWithBiometrics,
  unlockWithPin,
} from '../../../src/reducers/lock';
import type { AppStore } from '../../../src/reducers/store';
import type { FakeDevice } from '../../fakes/device/fakeDevice';
import {
  failPinAttempts,
  spendTimeInBackground,
} from '../../support/lockSteps';
import { createFakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  startStore,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

let device: FakeDevice;
let store: AppStore;

function getLock() {
  return selectLock(store.getState());
}

beforeEach(async () => {
  const fakes = createFakes();
  device = fakes.device;
  device.biometrics.enrolledKind = 'face';
  store = await createUnlockedStore(fakes);
});

test('enabling needs a successful prompt', async () => {
  device.biometrics.isRecognized = false;

  expect(await store.dispatch(enableBiometrics(PROMPT))).toBe(false);
  expect(getLock().biometricsSetting).toBe('off');
});

test('the enrolled kind is read again on return to the app', async () => {
  device.biometrics.enrolledKind = null;

  spendTimeInBackground(device, 0);
  await flushPromises();

  expect(getLock().biometricsKind).toBeNull();
});

test('disabled biometrics do not unlock', async () => {
  await store.dispatch(enableBiometrics(PROMPT));
  await store.dispatch(disableBiometrics());
  store = await startStore(device);

  await store.dispatch(unlockWithBiometrics(PROMPT));

  expect(getLock()).toMatchObject({ isLocked: true, biometricsSetting: 'off' });
});

describe('locked with biometrics enabled', () => {
  beforeEach(async () => {
    await store.dispatch(enableBiometrics(PROMPT));
    store = await startStore(device);
  });

  test('a recognized user unlocks, which resets the failed attempts', async () => {
    await failPinAttempts(store, device, 2);

    await store.dispatch(unlockWithBiometrics(PROMPT));

    expect(getLock()).toMatchObject({ isLocked: false, failedAttemptCount: 0 });
  });

  test('a failed prompt leaves the lock and the setting as they were', async () => {
    device.biometrics.isRecognized = false;

    await store.dispatch(unlockWithBiometrics(PROMPT));

    expect(getLock()).toMatchObject({
      isLocked: true,
      biometricsSetting: 'on',
    });
  });

  test('a sensor error counts as a failed prompt', async () => {
    jest
      .spyOn(device.biometrics, 'authenticate')
      .mockRejectedValue(new Error('Sensor error'));

    await store.dispatch(unlockWithBiometrics(PROMPT));

    expect(getLock().isLocked).toBe(true);
  });

  test('a lockout also blocks biometrics', async () => {
    await failPinAttempts(store, device, 5);

    await store.dispatch(unlockWithBiometrics(PROMPT));

    expect(getLock().isLocked).toBe(true);
  });

  test('a changed enrolment is reported until the PIN was entered', async () => {
    device.biometrics.changeEnrolment();
    await store.dispatch(unlockWithBiometrics(PROMPT));

    store = await startStore(device);
    expect(getLock()).toMatchObject({
      isLocked: true,
      biometricsSetting: 'enrolment_changed',
    });

    await store.dispatch(unlockWithPin(APP_PIN));
    expect(getLock().biometricsSetting).toBe('off');
  });
});
