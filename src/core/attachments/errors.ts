import { isDiskFullError } from '../../device/errors';
import type { DraftAttachment, FileFailure } from '../../models/attachments';
import {
  ApiError,
  AuthenticationError,
  hasErrorCode,
  isOfflineError,
} from '../api/errors';

/** A file on this device is missing, altered or truncated. */
export class CorruptFileError extends Error {
  override readonly name = 'CorruptFileError';

  constructor(fileId: string, entryName: string) {
    super(`Sealed file is corrupt: fileId=${fileId}, entry=${entryName}`);
  }
}

/** Transferred bytes do not have the expected size or SHA-256 digest. */
export class ChecksumError extends Error {
  override readonly name = 'ChecksumError';

  constructor(field: 'sizeBytes' | 'sha256') {
    super(`Transferred bytes differ from the expected ${field}`);
  }
}

export class UploadError extends Error {
  override readonly name = 'UploadError';

  constructor(
    readonly attachment: DraftAttachment,
    cause: unknown,
  ) {
    super(`Upload failed: attachmentId=${attachment.id}`, { cause });
  }
}

/** Other downloads can succeed after such an error. */
export function isErrorOfOneFile(error: unknown): error is Error {
  return (
    error instanceof ChecksumError || hasErrorCode(error, 'internal_error')
  );
}

export function getFileFailure(error: unknown): FileFailure {
  if (isOfflineError(error)) {
    return 'offline';
  }
  if (error instanceof AuthenticationError) {
    return 'authentication';
  }
  if (error instanceof ApiError) {
    return hasErrorCode(error, 'not_found') ? 'not_found' : 'server';
  }
  if (error instanceof ChecksumError) {
    return 'checksum';
  }
  if (error instanceof CorruptFileError) {
    return 'corrupt';
  }
  return isDiskFullError(error) ? 'disk_full' : 'unknown';
}
