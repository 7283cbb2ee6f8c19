import { BACKGROUND_TIMEOUT_MS } from '../../constants/lock';
import { SECOND_MS } from '../../constants/time';
import type { Clock } from '../../device/clock';

/** Allows for the small corrections of network time. */
const CLOCK_DRIFT_TOLERANCE_MS = SECOND_MS / 2;

/**
 * Measures the time in the background on both clocks: the monotonic one pauses
 * while the device sleeps, and the user can set the wall clock.
 */
export class BackgroundTimer {
  private startTimes: { wall: number; monotonic: number } | null = null;

  constructor(private readonly clock: Clock) {}

  /** Does nothing while the timer is running. */
  start(): void {
    this.startTimes ??= {
      wall: this.clock.getWallTime(),
      monotonic: this.clock.getMonotonicTime(),
    };
  }

  stop(): void {
    this.startTimes = null;
  }

  isRunning(): boolean {
    return this.startTimes !== null;
  }

  hasTimedOut(): boolean {
    if (!this.startTimes) {
      return false;
    }
    const wallMs = this.clock.getWallTime() - this.startTimes.wall;
    const monotonicMs =
      this.clock.getMonotonicTime() - this.startTimes.monotonic;
    const wasClockSetBack = wallMs < monotonicMs - CLOCK_DRIFT_TOLERANCE_MS;
    return (
      wasClockSetBack || Math.max(wallMs, monotonicMs) >= BACKGROUND_TIMEOUT_MS
    );
  }
}
