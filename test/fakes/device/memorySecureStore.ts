import { SecureStoreError } from '../../../src/device/errors';
import type { SecureStore } from '../../../src/device/secureStore';
import type { FakeDisk } from './fakeDisk';

export class MemorySecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  /** Every call fails, as while the device is locked. */
  isUnavailable = false;
  private readonly lostKeys = new Set<string>();

  constructor(private readonly disk: FakeDisk) {}

  /** Each current item fails with `key_lost` until it is written again. */
  loseKeys(): void {
    this.items.forEach((_value, key) => this.lostKeys.add(key));
  }

  async get(key: string): Promise<string | null> {
    this.assertAvailable();
    if (this.items.has(key) && this.lostKeys.has(key)) {
      throw new SecureStoreError('key_lost');
    }
    return this.items.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    this.runChange(() =>
      this.disk.runWrite(() => {
        this.items.set(key, value);
        this.lostKeys.delete(key);
      }),
    );
  }

  async remove(key: string): Promise<void> {
    this.runChange(() => this.disk.runRemoval(() => this.items.delete(key)));
  }

  async clear(): Promise<void> {
    this.runChange(() => this.disk.runRemoval(() => this.items.clear()));
  }

  private runChange(applyChange: () => void): void {
    this.assertAvailable();
    try {
      applyChange();
    } catch (cause) {
      throw new SecureStoreError('unavailable', { cause });
    }
  }

  private assertAvailable(): void {
    if (this.isUnavailable) {
      throw new SecureStoreError('unavailable');
    }
  }
}
