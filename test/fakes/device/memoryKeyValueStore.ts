import type { KeyValueStore } from '../../../src/device/keyValueStore';
import { StorageError } from '../../../src/device/errors';
import type { FakeDisk } from './fakeDisk';

const MAX_ROW_LENGTH = 1_000_000;

export class MemoryKeyValueStore implements KeyValueStore {
  readonly rows = new Map<string, string>();
  isUnreadable = false;

  constructor(private readonly disk: FakeDisk) {}

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.rows.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.assertReadable();
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (Object.values(entries).some(row => row.length >= MAX_ROW_LENGTH)) {
      throw new RangeError(`Row length must be below ${MAX_ROW_LENGTH}`);
    }
    this.disk.runWrite(() =>
      Object.entries(entries).forEach(([key, row]) => this.rows.set(key, row)),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.disk.runRemoval(() => keys.forEach(key => this.rows.delete(key)));
  }

  private assertReadable(): void {
    if (this.isUnreadable) {
      throw new StorageError('io');
    }
  }
}
