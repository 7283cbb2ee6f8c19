import { StorageError } from '../../../src/device/errors';
import { systemSettings } from '../systemSettings';

export function throwIfDiskFull(): void {
  if (systemSettings.get().isDiskFull) {
    throw new StorageError('disk_full');
  }
}
