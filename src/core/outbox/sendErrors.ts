import { getStorageFailure, StorageError } from '../../device/errors';
import type { Draft, SendError } from '../../models/outbox';
import {
  ApiError,
  AuthenticationError,
  hasErrorCode,
  isOfflineError,
  isTransientError,
} from '../api/errors';
import { CorruptFileError, UploadError } from '../attachments/errors';
import { CancelledError } from '../state/cancellation';

const REFUSAL_CODES = [
  'mailbox_closed',
  'too_large',
  'upload_quota_exceeded',
] as const;

/** Ends a send for a reason that is already classified. */
export class NotSentError extends Error {
  override readonly name = 'NotSentError';

  constructor(readonly reason: SendError) {
    super(`The message was not sent: type=${reason.type}`);
  }
}

/**
 * Whether `error` proves that the post delivered nothing and its id is usable.
 * A 401, 403 or 429 does not: the phone's HTTP stack can repeat a delivered
 * post, and the backend refuses that repeat before it looks up the id.
 */
export function isDefiniteRefusal(error: unknown): boolean {
  return error instanceof ApiError && [400, 413, 422].includes(error.status);
}

function getRefusal(error: ApiError, draft: Draft): SendError {
  if (hasErrorCode(error, 'recipient_unreachable')) {
    const refusedId = error.body.safeId?.toLowerCase();
    const recipient = draft.recipients.find(
      candidate => candidate.safeId.toLowerCase() === refusedId,
    );
    if (recipient) {
      const { safeId, displayName: name } = recipient;
      return { type: 'recipient_unreachable', safeId, name };
    }
  }
  if (isTransientError(error)) {
    return { type: 'server_unavailable' };
  }
  const type = REFUSAL_CODES.find(code => hasErrorCode(error, code));
  return { type: type ?? 'refused' };
}

function getUploadFailure(error: UploadError, draft: Draft): SendError {
  const name = error.attachment.fileName;
  if (error.cause instanceof CorruptFileError) {
    return { type: 'file_corrupt', name };
  }
  const cause = getSendError(error.cause, draft);
  switch (cause.type) {
    case 'offline':
      return { type: 'upload_offline', name };
    case 'server_unavailable':
    case 'refused':
      return { type: 'upload_failed', name };
    default:
      return cause;
  }
}

/** Classifies the error of an attempt that certainly delivered nothing. */
export function getSendError(error: unknown, draft: Draft): SendError {
  if (error instanceof NotSentError) {
    return error.reason;
  }
  if (error instanceof UploadError) {
    return getUploadFailure(error, draft);
  }
  if (error instanceof ApiError) {
    return getRefusal(error, draft);
  }
  if (error instanceof AuthenticationError) {
    return { type: error.reason };
  }
  if (error instanceof StorageError) {
    return { type: getStorageFailure(error) };
  }
  if (error instanceof CancelledError) {
    return { type: 'cancelled' };
  }
  return { type: isOfflineError(error) ? 'offline' : 'refused' };
}
