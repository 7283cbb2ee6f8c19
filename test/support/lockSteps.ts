import { unlockWithPin } from '../../src/reducers/lock';
import type { AppStore } from '../../src/reducers/store';
import type { FakeDevice } from '../fakes/device/fakeDevice';

export const WRONG_PIN = '000000';

/** The device sleeps, so only the wall clock advances. */
export function spendTimeInBackground(
  device: FakeDevice,
  durationMs: number,
): void {
  device.appLifecycle.setState('background');
  device.clock.suspend(durationMs);
  device.appLifecycle.setState('active');
}

/** Waits out each lockout before the next attempt, but not after the last. */
export async function failPinAttempts(
  store: AppStore,
  device: FakeDevice,
  attemptCount: number,
): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await device.clock.advance(
      store.getState().lock.remainingLockoutSeconds * 1_000,
    );
    await store.dispatch(unlockWithPin(WRONG_PIN));
  }
}
