import type { Clock } from '../../../src/device/clock';
import { systemSettings, updateSystemSettings } from '../systemSettings';

interface Timer {
  dueTime: number;
  callback: () => void;
  timeoutId?: number;
}

const timers = new Set<Timer>();
let monotonicOffsetMs = 0;

function scheduleTimer(timer: Timer): void {
  window.clearTimeout(timer.timeoutId);
  timer.timeoutId = window.setTimeout(
    () => {
      timers.delete(timer);
      timer.callback();
    },
    Math.ceil(timer.dueTime - clock.getMonotonicTime()),
  );
}

export const clock: Clock = {
  getWallTime: () => Date.now() + systemSettings.get().wallClockOffsetMs,
  getMonotonicTime: () => performance.now() + monotonicOffsetMs,
  startTimer(callback, delayMs) {
    const dueTime = clock.getMonotonicTime() + delayMs;
    const timer: Timer = { dueTime, callback };
    timers.add(timer);
    scheduleTimer(timer);
    return () => {
      timers.delete(timer);
      window.clearTimeout(timer.timeoutId);
    };
  },
};

/** As if `durationMs` had elapsed: timers that became due fire. */
export function advanceClock(durationMs: number): void {
  updateSystemSettings({
    wallClockOffsetMs: systemSettings.get().wallClockOffsetMs + durationMs,
  });
  monotonicOffsetMs += durationMs;
  timers.forEach(scheduleTimer);
}
