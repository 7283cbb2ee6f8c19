import type { Clock } from '../device/clock';

/** React Native provides this global, but its types do not declare it. */
declare const performance: { now(): number };

export const clock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
