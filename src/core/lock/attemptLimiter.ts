import { noop } from 'es-toolkit';

import {
  FIRST_LOCKOUT_ATTEMPT_COUNT,
  FIRST_LOCKOUT_MS,
} from '../../constants/lock';
import { SECOND_MS } from '../../constants/time';
import type { CancelTimer, Clock } from '../../device/clock';
import type { SecureStore } from '../../device/secureStore';
import { isKeyLostError } from '../accounts/accountSecrets';
import { SerialQueue } from '../state/serialQueue';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import { AtomicSecureValue } from './atomicSecureValue';

/** A restart lengthens a lockout by at most this interval. */
const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;

export interface AttemptState {
  failedAttemptCount: number;
  /** Rounded up; 0 when entry is allowed. */
  remainingLockoutSeconds: number;
}

export type AttemptResult = 'accepted' | 'rejected' | 'locked_out';

interface StoredAttempts {
  failedAttemptCount: number;
  remainingLockoutMs: number;
}

const NO_ATTEMPTS: StoredAttempts = {
  failedAttemptCount: 0,
  remainingLockoutMs: 0,
};

function getLockoutMs(failedAttemptCount: number): number {
  const doublingCount = failedAttemptCount - FIRST_LOCKOUT_ATTEMPT_COUNT;
  return doublingCount < 0 ? 0 : FIRST_LOCKOUT_MS * 2 ** doublingCount;
}

/**
 * Counts wrong PINs and enforces the lockout. It stores the remaining time and
 * counts it down on the monotonic clock, so that neither a restart nor a
 * changed wall clock shortens it.
 */
export class AttemptLimiter extends SnapshotPublisher<AttemptState> {
  private readonly queue = new SerialQueue();
  private readonly record: AtomicSecureValue<StoredAttempts>;
  /** Monotonic times. */
  private lockoutEndTime = 0;
  private checkpointTime = 0;
  private cancelTick: CancelTimer | null = null;

  constructor(
    secureStore: SecureStore,
    private readonly clock: Clock,
  ) {
    super({ failedAttemptCount: 0, remainingLockoutSeconds: 0 });
    this.record = new AtomicSecureValue(secureStore, 'pinAttempts/v1');
  }

  load(): Promise<void> {
    return this.queue.run(async () => {
      this.applyAttempts(await this.readAttempts());
    });
  }

  /** Stores the attempt as failed before `isCorrect` runs: a kill gains no guess. */
  runAttempt(isCorrect: () => boolean): Promise<AttemptResult> {
    return this.queue.run(async () => {
      if (this.isLockedOut()) {
        return 'locked_out';
      }
      const failedAttemptCount = this.getSnapshot().failedAttemptCount + 1;
      const remainingLockoutMs = getLockoutMs(failedAttemptCount);
      await this.record.write({ failedAttemptCount, remainingLockoutMs });
      if (!isCorrect()) {
        this.applyAttempts({ failedAttemptCount, remainingLockoutMs });
        return 'rejected';
      }
      await this.resetAttempts();
      return 'accepted';
    });
  }

  isLockedOut(): boolean {
    return this.getRemainingLockoutMs() > 0;
  }

  /** For an unlock without the PIN. Never rejects. */
  recordSuccess(): Promise<void> {
    return this.queue.run(() => this.resetAttempts());
  }

  /** Also deletes the stored record. */
  clear(): Promise<void> {
    return this.queue.run(() => {
      this.applyAttempts(NO_ATTEMPTS);
      return this.record.remove();
    });
  }

  private async readAttempts(): Promise<StoredAttempts> {
    try {
      return (await this.record.read()) ?? NO_ATTEMPTS;
    } catch (error) {
      if (!isKeyLostError(error)) {
        throw error;
      }
      // A lost counter must not force a reset that deletes intact data keys.
      await this.record.remove();
      return NO_ATTEMPTS;
    }
  }

  private async resetAttempts(): Promise<void> {
    this.applyAttempts(NO_ATTEMPTS);
    // A count that stays stored only makes the limit stricter after a restart.
    await this.record.write(NO_ATTEMPTS).catch(noop);
  }

  private getRemainingLockoutMs(): number {
    const remainingMs = this.lockoutEndTime - this.clock.getMonotonicTime();
    return Math.max(0, Math.round(remainingMs));
  }

  private applyAttempts({
    failedAttemptCount,
    remainingLockoutMs,
  }: StoredAttempts): void {
    this.checkpointTime = this.clock.getMonotonicTime();
    this.lockoutEndTime = this.checkpointTime + remainingLockoutMs;
    this.publishCountdown(failedAttemptCount);
  }

  private publishCountdown(failedAttemptCount: number): void {
    this.cancelTick?.();
    const remainingMs = this.getRemainingLockoutMs();
    if (remainingMs > 0) {
      this.cancelTick = this.clock.startTimer(
        () => {
          this.publishCountdown(failedAttemptCount);
          this.saveCheckpointIfDue();
        },
        remainingMs % SECOND_MS || SECOND_MS,
      );
    }
    const remainingLockoutSeconds = Math.ceil(remainingMs / SECOND_MS);
    this.publish({ failedAttemptCount, remainingLockoutSeconds });
  }

  /** Best effort: without a checkpoint, a restart repeats more of the lockout. */
  private saveCheckpointIfDue(): void {
    const time = this.clock.getMonotonicTime();
    if (
      this.isLockedOut() &&
      time - this.checkpointTime < CHECKPOINT_INTERVAL_MS
    ) {
      return;
    }
    this.checkpointTime = time;
    this.queue
      .run(() =>
        this.record.write({
          failedAttemptCount: this.getSnapshot().failedAttemptCount,
          remainingLockoutMs: this.getRemainingLockoutMs(),
        }),
      )
      .catch(noop);
  }
}
