import {
  ERROR_STATUS_BY_CODE,
  type ErrorBody,
  type ErrorCode,
} from '@siegelpost/contract';

import type { TestResponse } from '../../../dev/client/sendRequest';

export function expectError(
  { status, body }: TestResponse,
  code: ErrorCode,
  details: Partial<ErrorBody> = {},
): void {
  expect({ status, body }).toMatchObject({
    status: ERROR_STATUS_BY_CODE[code],
    body: { code, message: expect.any(String), ...details },
  });
}
