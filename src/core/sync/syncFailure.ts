import { SECOND_MS } from '../../constants/time';
import { getStorageFailure, StorageError } from '../../device/errors';
import type { SyncFailure } from '../../models/mail';
import { ApiError, AuthenticationError, isOfflineError } from '../api/errors';

export const SYNC_INTERVAL_MS = 30 * SECOND_MS;

export function getSyncFailure(error: unknown): SyncFailure {
  if (isOfflineError(error)) {
    return 'offline';
  }
  if (error instanceof AuthenticationError) {
    return 'authentication';
  }
  if (error instanceof StorageError) {
    return getStorageFailure(error);
  }
  return 'server';
}

/** Exponential back-off up to the sync interval, or the backend's Retry-After. */
export function getRetryDelayMs(error: unknown, failureCount: number): number {
  if (error instanceof AuthenticationError) {
    return SYNC_INTERVAL_MS;
  }
  const backOffMs = Math.min(2 ** failureCount * SECOND_MS, SYNC_INTERVAL_MS);
  return error instanceof ApiError
    ? Math.max(backOffMs, error.retryAfterMs)
    : backOffMs;
}
