import { StorageError } from '../device/errors';

/** POSIX, SQLite and Foundation (NSFileWriteOutOfSpaceError is 640). */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left|disk is full|SQLITE_FULL|Code=640/;

interface NativeError {
  code?: string;
  message?: string;
}

/** On iOS a native module can reject with an object that is not an Error. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as NativeError | null)?.code;
}

export function getErrorMessage(error: unknown): string {
  return (error as NativeError | null)?.message ?? '';
}

export async function runStorageOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    const isDiskFull = DISK_FULL_PATTERN.test(getErrorMessage(cause));
    throw new StorageError(isDiskFull ? 'disk_full' : 'io', { cause });
  }
}
