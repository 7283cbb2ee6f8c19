/**
 * The hardware-backed keychain or keystore; never part of a backup.
 * Every method rejects with `SecureStoreError`.
 */
export interface SecureStore {
  /** Resolves with null only when the item is certainly absent. */
  get(key: string): Promise<string | null>;
  /** Not atomic on iOS: an interrupted write can delete the item. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}
