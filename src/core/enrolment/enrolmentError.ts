import { SecureStoreError, StorageError } from '../../device/errors';
import { ApiError, isOfflineError } from '../api/errors';

export type EnrolmentFailure =
  | 'invalid_code'
  | 'other_mailbox'
  | 'wrong_pin'
  | 'unsupported_file'
  | 'certificate_not_registered'
  | 'certificate_expired'
  | 'certificate_revoked'
  | 'offline'
  | 'server'
  | 'storage';

export class EnrolmentError extends Error {
  override readonly name = 'EnrolmentError';

  constructor(
    readonly reason: EnrolmentFailure,
    options?: ErrorOptions,
  ) {
    super(`Enrolment failed: reason=${reason}`, options);
  }
}

const FAILURES_BY_ERROR_CODE: Partial<Record<string, EnrolmentFailure>> = {
  not_found: 'invalid_code',
  invalid_proof: 'certificate_not_registered',
  certificate_expired: 'certificate_expired',
  certificate_revoked: 'certificate_revoked',
};

/** Classifies any error with which a step of the enrolment rejects. */
export function getEnrolmentFailure(error: unknown): EnrolmentFailure {
  if (error instanceof EnrolmentError) {
    return error.reason;
  }
  if (error instanceof ApiError) {
    return FAILURES_BY_ERROR_CODE[error.body.code] ?? 'server';
  }
  if (error instanceof StorageError || error instanceof SecureStoreError) {
    return 'storage';
  }
  return isOfflineError(error) ? 'offline' : 'server';
}
