import { StorageError } from '../../../src/device/errors';

/** A crash kills the app just before or just after the write takes effect. */
export type WriteFault = 'error' | 'crash_before' | 'crash_after';

/** The faults of all writes to the key-value store, files and secure store. */
export class FakeDisk {
  /** Writes that need space fail; removals succeed. */
  isFull = false;
  /** Every write fails with an I/O error. */
  isFailing = false;
  writeCount = 0;
  private readonly faultsByWriteIndex = new Map<number, WriteFault>();

  constructor(private readonly killProcess: () => void) {}

  /** Applies `fault` once, after `skippedWriteCount` further writes. */
  scheduleFault(fault: WriteFault, skippedWriteCount = 0): void {
    this.faultsByWriteIndex.set(this.writeCount + skippedWriteCount, fault);
  }

  clearFaults(): void {
    this.isFull = false;
    this.isFailing = false;
    this.faultsByWriteIndex.clear();
  }

  runWrite(applyWrite: () => void): void {
    if (this.isFull) {
      throw new StorageError('disk_full');
    }
    this.runRemoval(applyWrite);
  }

  runRemoval(applyRemoval: () => void): void {
    const fault = this.faultsByWriteIndex.get(this.writeCount++);
    if (this.isFailing || fault === 'error') {
      throw new StorageError('io');
    }
    if (fault !== 'crash_before') {
      applyRemoval();
    }
    if (fault) {
      this.killProcess();
    }
  }
}
