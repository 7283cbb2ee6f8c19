/** Follows the system clock at an adjustable offset. */
export class TestClock {
  private offsetMs = 0;

  readonly getCurrentTime = (): Date => new Date(Date.now() + this.offsetMs);

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  set(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
