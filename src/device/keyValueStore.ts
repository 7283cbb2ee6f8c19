/**
 * Unencrypted rows of less than 1 MB each.
 * Every method rejects with `StorageError`.
 */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Atomic for up to 900 keys. */
  removeMany(keys: string[]): Promise<void>;
}
