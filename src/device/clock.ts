export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the epoch. The user can change this clock. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary start. Pauses while the device sleeps. */
  getMonotonicTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
