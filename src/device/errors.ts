/** A read or write of `KeyValueStore` or `Files` failed. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly kind: 'disk_full' | 'io',
    options?: ErrorOptions,
  ) {
    super(`Storage operation failed: kind=${kind}`, options);
  }
}

export function isDiskFullError(error: unknown): boolean {
  return error instanceof StorageError && error.kind === 'disk_full';
}

export function getStorageFailure(error: unknown): 'disk_full' | 'storage' {
  return isDiskFullError(error) ? 'disk_full' : 'storage';
}

/**
 * `key_lost` is permanent: the system discarded the key of the item.
 * `unavailable` is temporary, for example while the device is locked.
 */
export class SecureStoreError extends Error {
  override readonly name = 'SecureStoreError';

  constructor(
    readonly kind: 'key_lost' | 'unavailable',
    options?: ErrorOptions,
  ) {
    super(`Secure store operation failed: kind=${kind}`, options);
  }
}
