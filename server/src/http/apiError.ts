import type { ErrorBody, ErrorCode } from '@siegelpost/contract';

export type ApiErrorBody = ErrorBody & { code: ErrorCode };

/** A refusal. `message` must not contain mail content: it may be stored. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly body: ApiErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}
