import type { ErrorBody, ErrorCode } from '@siegelpost/contract';

/**
 * No response of our backend arrived, so the request may or may not have been
 * processed. `invalid_response` covers proxies and captive portals.
 */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(readonly kind: 'unreachable' | 'timeout' | 'invalid_response') {
    super(`Request failed without a backend response: kind=${kind}`);
  }
}

/** The backend responded with an error body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly retryAfterMs: number = 0,
  ) {
    super(`Request refused: status=${status}, code=${body.code}`);
  }
}

export type AuthenticationFailure =
  'reauthentication_failed' | 'certificate_expired' | 'certificate_revoked';

/** No session could be established, so the request was not processed. */
export class AuthenticationError extends Error {
  override readonly name = 'AuthenticationError';

  constructor(readonly reason: AuthenticationFailure) {
    super(`Authentication failed: reason=${reason}`);
  }
}

export function isOfflineError(error: unknown): error is NetworkError {
  return error instanceof NetworkError;
}

/** The same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    isOfflineError(error) ||
    (error instanceof ApiError && (error.status === 429 || error.status >= 500))
  );
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.body.code === code;
}
