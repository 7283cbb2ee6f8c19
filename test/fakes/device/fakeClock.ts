import { minBy } from 'es-toolkit';

import type { CancelTimer, Clock } from '../../../src/device/clock';
import { flushPromises } from '../../support/waiting';

/** A Tuesday, 10:00 in Berlin. */
const DEFAULT_START_TIME = Date.parse('2026-03-10T09:00:00.000Z');

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** Time passes only through `advance` and `suspend`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private monotonicTime = 0;
  private suspendedMs = 0;
  private wallOffsetMs = 0;

  constructor(private readonly startTime = DEFAULT_START_TIME) {}

  /** The server's time, which `setWallTime` does not change. */
  getTrueTime(): number {
    return this.startTime + this.monotonicTime + this.suspendedMs;
  }

  getWallTime(): number {
    return this.getTrueTime() + this.wallOffsetMs;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const dueTime = this.monotonicTime + Math.max(delayMs, 0);
    const timer = { dueTime, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** The user changes the device's clock. */
  setWallTime(wallTime: number): void {
    this.wallOffsetMs = wallTime - this.getTrueTime();
  }

  /** The device sleeps: the monotonic clock and the timers pause. */
  suspend(durationMs: number): void {
    this.suspendedMs += durationMs;
  }

  /** Fires due timers in order and flushes promises after each. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.monotonicTime + durationMs;
    await flushPromises();
    let timer = this.getNextTimer();
    while (timer && timer.dueTime <= endTime) {
      this.timers.delete(timer);
      this.monotonicTime = timer.dueTime;
      timer.callback();
      await flushPromises();
      timer = this.getNextTimer();
    }
    this.monotonicTime = endTime;
  }

  private getNextTimer(): Timer | undefined {
    return minBy([...this.timers], timer => timer.dueTime);
  }
}
