import { noop } from 'es-toolkit';

import type { LifecycleState } from '../../device/appLifecycle';
import type { BiometricPrompt } from '../../device/biometrics';
import { SecureStoreError } from '../../device/errors';
import type { Services } from '../../device/services';
import { PlainRecord } from '../settings/plainRecord';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import { AtomicSecureValue } from './atomicSecureValue';
import {
  AttemptLimiter,
  type AttemptResult,
  type AttemptState,
} from './attemptLimiter';
import { BackgroundTimer } from './backgroundTimer';
import { BiometricUnlock, type BiometricUnlockState } from './biometricUnlock';
import { hashPin, matchesPinHash, type PinHash } from './pinHash';

export interface LockState extends AttemptState, BiometricUnlockState {
  isPinSet: boolean;
  isLocked: boolean;
  /** The app is not active. Ends in the snapshot that decides `isLocked`. */
  isConcealed: boolean;
  /** Increases with each background timeout, also while already locked. */
  timeoutCount: number;
}

export const INITIAL_LOCK_STATE: LockState = {
  isPinSet: false,
  isLocked: false,
  isConcealed: false,
  timeoutCount: 0,
  failedAttemptCount: 0,
  remainingLockoutSeconds: 0,
  biometricsKind: null,
  biometricsSetting: 'off',
};

/** Decides when the app is locked, and unlocks it by PIN or biometrics. */
export class AppLock extends SnapshotPublisher<LockState> {
  readonly biometrics: BiometricUnlock;
  private readonly attempts: AttemptLimiter;
  private readonly backgroundTimer: BackgroundTimer;
  private readonly pinRecord: AtomicSecureValue<PinHash>;
  /** Tells a PIN that the secure store lost from one that was never chosen. */
  private readonly pinMarker: PlainRecord<true>;
  private pinHash: PinHash | null = null;

  constructor(private readonly services: Services) {
    const { appLifecycle, clock, keyValueStore, secureStore } = services;
    super({
      ...INITIAL_LOCK_STATE,
      isConcealed: appLifecycle.getState() !== 'active',
    });
    this.biometrics = new BiometricUnlock(services.biometrics, keyValueStore);
    this.attempts = new AttemptLimiter(secureStore, clock);
    this.backgroundTimer = new BackgroundTimer(clock);
    this.pinRecord = new AtomicSecureValue(secureStore, 'pinHash/v1');
    this.pinMarker = new PlainRecord(keyValueStore, 'lock/v1/isPinSet');
    this.biometrics.subscribe(state => this.publish(state));
    this.attempts.subscribe(state => this.publish(state));
    appLifecycle.subscribe(state => this.handleLifecycleChange(state));
  }

  /** Locks if there is a PIN. Rejects with `key_lost` if there was one. */
  async load(): Promise<void> {
    this.pinHash = await this.pinRecord.read();
    const hasMarker = await this.pinMarker.read();
    if (!this.pinHash && hasMarker) {
      throw new SecureStoreError('key_lost');
    }
    if (!this.pinHash) {
      await this.clear();
      return;
    }
    if (!hasMarker) {
      // `setUpPin` was interrupted between its two writes.
      await this.pinMarker.write(true);
    }
    await this.attempts.load();
    await this.biometrics.load();
    this.publish({ isPinSet: true, isLocked: true });
  }

  /** Deletes the PIN, its attempts and the biometric key. */
  async clear(): Promise<void> {
    this.pinHash = null;
    this.publish({ isPinSet: false, isLocked: false });
    await this.pinMarker.remove();
    await this.pinRecord.remove();
    await this.attempts.clear();
    await this.biometrics.disable();
    await this.biometrics.refreshKind();
  }

  async setUpPin(pin: string): Promise<void> {
    if (this.getSnapshot().isPinSet) {
      throw new Error('setUpPin requires isPinSet=false; use changePin');
    }
    await this.savePin(pin);
    await this.pinMarker.write(true);
    this.publish({ isPinSet: true });
  }

  /** Counts as an attempt. */
  verifyPin(pin: string): Promise<AttemptResult> {
    return this.attempts.runAttempt(
      () => this.pinHash !== null && matchesPinHash(pin, this.pinHash),
    );
  }

  async changePin(currentPin: string, newPin: string): Promise<AttemptResult> {
    const result = await this.verifyPin(currentPin);
    if (result === 'accepted') {
      await this.savePin(newPin);
    }
    return result;
  }

  async unlockWithPin(pin: string): Promise<AttemptResult> {
    const result = await this.verifyPin(pin);
    if (result === 'accepted') {
      this.publish({ isLocked: false });
      await this.biometrics.acknowledgeEnrolmentChange();
    }
    return result;
  }

  /** Never rejects: after any failure the app stays locked and the PIN applies. */
  async unlockWithBiometrics(prompt: BiometricPrompt): Promise<void> {
    if (this.attempts.isLockedOut()) {
      return;
    }
    if (await this.biometrics.authenticate(prompt)) {
      this.publish({ isLocked: false });
      await this.attempts.recordSuccess();
    }
  }

  /** True from `background` until the app is active and the lock is decided. */
  isInBackground(): boolean {
    return this.backgroundTimer.isRunning();
  }

  private async savePin(pin: string): Promise<void> {
    const pinHash = hashPin(this.services, pin);
    await this.pinRecord.write(pinHash);
    this.pinHash = pinHash;
    // The new PIN is committed; a previous hash that remains is never used.
    await this.pinRecord.removePrevious().catch(noop);
  }

  private handleLifecycleChange(state: LifecycleState): void {
    if (state !== 'active') {
      // Face ID makes the app `inactive`, so only `background` starts the timer.
      if (state === 'background') {
        this.backgroundTimer.start();
      }
      this.publish({ isConcealed: true });
      return;
    }
    const { isLocked, isPinSet, timeoutCount } = this.getSnapshot();
    const hasTimedOut = isPinSet && this.backgroundTimer.hasTimedOut();
    this.backgroundTimer.stop();
    this.publish({
      isLocked: isLocked || hasTimedOut,
      timeoutCount: hasTimedOut ? timeoutCount + 1 : timeoutCount,
      isConcealed: false,
    });
    void this.biometrics.refreshKind();
  }
}
