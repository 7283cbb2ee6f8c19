import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import {
  changePin,
  selectIsLocked,
  selectLock,
  setUpPin,
  unlockWithPin,
} from '../../../src/reducers/lock';
import type { AppStore } from '../../../src/reducers/store';
import type { FakeDevice } from '../../fakes/device/fakeDevice';
import { failPinAttempts, WRONG_PIN } from '../../support/lockSteps';
import { createFakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  startStore,
} from '../../support/testStore';

const NEW_PIN = '975310';

let device: FakeDevice;
let store: AppStore;

function getLock() {
  return selectLock(store.getState());
}

beforeEach(async () => {
  const fakes = createFakes();
  device = fakes.device;
  await createUnlockedStore(fakes);
  store = await startStore(device);
});

describe('unlocking', () => {
  test('a cold start is locked', () => {
    expect(selectIsLocked(store.getState())).toBe(true);
  });

  test('the right PIN unlocks', async () => {
    await store.dispatch(unlockWithPin(APP_PIN));

    expect(selectIsLocked(store.getState())).toBe(false);
  });

  test('a wrong PIN does not unlock', async () => {
    expect(await store.dispatch(unlockWithPin(WRONG_PIN))).toBe('rejected');
    expect(selectIsLocked(store.getState())).toBe(true);
  });

  test('the PIN setup cannot overwrite an existing PIN', async () => {
    await expect(store.dispatch(setUpPin(NEW_PIN))).rejects.toThrow('isPinSet');
  });

  test('the right PIN resets the stored count', async () => {
    await failPinAttempts(store, device, 4);
    await store.dispatch(unlockWithPin(APP_PIN));

    store = await startStore(device);

    expect(getLock()).toMatchObject({
      failedAttemptCount: 0,
      remainingLockoutSeconds: 0,
    });
  });

  test('an attempt counts even if the app is killed before its result', async () => {
    device.disk.scheduleFault('crash_after');
    await Promise.race([
      store.dispatch(unlockWithPin(WRONG_PIN)),
      device.process.exited,
    ]);

    store = await startStore(device);

    expect(getLock().failedAttemptCount).toBe(1);
  });

  test('a PIN is not checked if its attempt cannot be stored', async () => {
    device.disk.isFailing = true;

    await expect(store.dispatch(unlockWithPin(APP_PIN))).rejects.toThrow(
      'kind=unavailable',
    );
    expect(selectIsLocked(store.getState())).toBe(true);
  });
});

describe('the lockout', () => {
  test.each([
    [4, 0],
    [5, 60],
    [6, 120],
    [7, 240],
    [10, 1_920],
  ])(
    '%d wrong attempts block entry for %d s',
    async (attemptCount, expectedSeconds) => {
      await failPinAttempts(store, device, attemptCount);

      expect(getLock().remainingLockoutSeconds).toBe(expectedSeconds);
    },
  );

  test('refuses even the right PIN until its last second', async () => {
    await failPinAttempts(store, device, 5);

    await device.clock.advance(MINUTE_MS - 1);
    expect(await store.dispatch(unlockWithPin(APP_PIN))).toBe('locked_out');

    await device.clock.advance(1);
    expect(await store.dispatch(unlockWithPin(APP_PIN))).toBe('accepted');
  });

  test('limits attempts that arrive at the same time', async () => {
    const pins = [...Array<string>(5).fill(WRONG_PIN), APP_PIN];

    const results = await Promise.all(
      pins.map(pin => store.dispatch(unlockWithPin(pin))),
    );

    expect(results.at(-1)).toBe('locked_out');
  });

  test('continues after a restart where it stopped', async () => {
    await failPinAttempts(store, device, 5);
    await device.clock.advance(20 * SECOND_MS);

    store = await startStore(device);

    expect(getLock()).toMatchObject({
      failedAttemptCount: 5,
      remainingLockoutSeconds: 40,
    });
  });

  test('does not return after it has ended', async () => {
    await failPinAttempts(store, device, 5);
    await device.clock.advance(MINUTE_MS);

    store = await startStore(device);

    expect(getLock().remainingLockoutSeconds).toBe(0);
  });

  test('L3: is not shortened by setting the clock forward', async () => {
    await failPinAttempts(store, device, 5);

    device.clock.setWallTime(device.clock.getWallTime() + DAY_MS);
    await device.clock.advance(SECOND_MS);

    expect(getLock().remainingLockoutSeconds).toBe(59);
  });

  test('L3: is not shortened by setting the clock forward and restarting', async () => {
    await failPinAttempts(store, device, 5);

    device.clock.setWallTime(device.clock.getWallTime() + DAY_MS);
    store = await startStore(device);

    expect(getLock().remainingLockoutSeconds).toBe(60);
  });
});

describe('changing the PIN', () => {
  beforeEach(() => store.dispatch(unlockWithPin(APP_PIN)));

  test('only the new PIN unlocks afterwards', async () => {
    await store.dispatch(changePin(APP_PIN, NEW_PIN));

    store = await startStore(device);

    expect(await store.dispatch(unlockWithPin(APP_PIN))).toBe('rejected');
    expect(await store.dispatch(unlockWithPin(NEW_PIN))).toBe('accepted');
  });

  test('a wrong current PIN changes nothing', async () => {
    await store.dispatch(changePin(WRONG_PIN, NEW_PIN));

    store = await startStore(device);

    expect(await store.dispatch(unlockWithPin(APP_PIN))).toBe('accepted');
  });

  test('a wrong current PIN counts towards the lockout', async () => {
    await failPinAttempts(store, device, 4);

    await store.dispatch(changePin(WRONG_PIN, NEW_PIN));

    expect(getLock().remainingLockoutSeconds).toBe(60);
  });

  test('the previous hash is deleted', async () => {
    await store.dispatch(changePin(APP_PIN, NEW_PIN));

    const itemNames = [...device.secureStore.items.keys()];
    expect(itemNames.filter(name => name.startsWith('pinHash/'))).toHaveLength(
      1,
    );
  });
});
