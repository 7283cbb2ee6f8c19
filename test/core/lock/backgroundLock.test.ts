import { MINUTE_MS } from '../../../src/constants/time';
import {
  selectIsConcealed,
  selectIsLocked,
  unlockWithPin,
} from '../../../src/reducers/lock';
import type { AppStore } from '../../../src/reducers/store';
import { spendTimeInBackground } from '../../support/lockSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
  startStore,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';

let server: Fakes['server'];
let device: Fakes['device'];
let store: AppStore;

function isLocked() {
  return selectIsLocked(store.getState());
}

beforeEach(async () => {
  ({ server, device } = createFakes());
  store = await createUnlockedStore({ server, device });
});

test('just under 5 minutes in the background do not lock', () => {
  spendTimeInBackground(device, 5 * MINUTE_MS - 1);

  expect(isLocked()).toBe(false);
});

test('5 minutes in the background lock, although the device slept', () => {
  spendTimeInBackground(device, 5 * MINUTE_MS);

  expect(isLocked()).toBe(true);
});

test('short absences do not add up', () => {
  spendTimeInBackground(device, 4 * MINUTE_MS);
  spendTimeInBackground(device, 4 * MINUTE_MS);

  expect(isLocked()).toBe(false);
});

test('a glance at the app switcher does not restart the timer', () => {
  device.appLifecycle.setState('background');
  device.clock.suspend(4 * MINUTE_MS);
  device.appLifecycle.setState('inactive');

  spendTimeInBackground(device, 2 * MINUTE_MS);

  expect(isLocked()).toBe(true);
});

test('a system prompt conceals the app but does not lock it', () => {
  device.appLifecycle.setState('inactive');
  expect(selectIsConcealed(store.getState())).toBe(true);

  device.clock.suspend(6 * MINUTE_MS);
  device.appLifecycle.setState('active');
  expect(isLocked()).toBe(false);
});

test('L3: setting the clock back in the background locks', () => {
  device.appLifecycle.setState('background');
  device.clock.setWallTime(device.clock.getWallTime() - MINUTE_MS);
  device.appLifecycle.setState('active');

  expect(isLocked()).toBe(true);
});

test('L3: setting the clock back to within the 5 minutes locks', async () => {
  const departureTime = device.clock.getWallTime();
  device.appLifecycle.setState('background');
  await device.clock.advance(3 * MINUTE_MS);

  device.clock.setWallTime(departureTime + MINUTE_MS);
  device.appLifecycle.setState('active');

  expect(isLocked()).toBe(true);
});

test('no state between leaving and locking shows mail', () => {
  const coverStates = new Set<boolean>();
  device.appLifecycle.setState('inactive');
  store.subscribe(() =>
    coverStates.add(isLocked() || selectIsConcealed(store.getState())),
  );

  spendTimeInBackground(device, 6 * MINUTE_MS);

  expect([...coverStates]).toEqual([true]);
});

test('locking deletes the decrypted copies of previews', async () => {
  const accountId = getAccountId(store, server.lawyer);
  device.files.putFile(
    `/cache/plain/preview/${accountId}/1_a/a.pdf`,
    new Uint8Array(1),
  );

  spendTimeInBackground(device, 6 * MINUTE_MS);
  await flushPromises();

  expect(device.files.getContents('/cache').size).toBe(0);
});

describe.each([
  ['a cold start', async () => (store = await startStore(device))],
  ['a timeout', () => spendTimeInBackground(device, 6 * MINUTE_MS)],
])('locked by %s', (_cause, lockApp) => {
  let requestCount: number;

  beforeEach(async () => {
    requestCount = server.requests.length;
    await lockApp();
  });

  test('the app does not call the backend', async () => {
    await device.clock.advance(2 * MINUTE_MS);

    expect(server.requests).toHaveLength(requestCount);
  });

  test('unlocking syncs at once', async () => {
    await store.dispatch(unlockWithPin(APP_PIN));
    await flushPromises();

    const routes = server.requests
      .slice(requestCount)
      .map(request => request.route);
    expect(routes).toContain('GET /changes');
  });
});
