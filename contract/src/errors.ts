import { z } from 'zod';

export const ERROR_STATUS_BY_CODE = {
  malformed_request: 400,
  /** No valid session. */
  unauthorized: 401,
  /** Bad challenge or signature, or a certificate of another mailbox. */
  invalid_proof: 401,
  certificate_expired: 403,
  certificate_revoked: 403,
  not_found: 404,
  /** An action on a message that is not in this mailbox. */
  message_missing: 409,
  /** An action on, or into, a folder that is not in this mailbox. */
  folder_missing: 409,
  folder_not_empty: 409,
  folder_name_taken: 409,
  not_in_trash: 409,
  ack_not_pending: 409,
  already_sent: 409,
  send_void: 409,
  wrong_offset: 409,
  cursor_unknown: 410,
  too_large: 413,
  upload_quota_exceeded: 413,
  range_not_satisfiable: 416,
  /** A well-formed value breaks a rule; `field` names it. */
  invalid_value: 422,
  recipient_unreachable: 422,
  /** Missing, expired, unfinished or different; `attachmentId` names it. */
  attachment_invalid: 422,
  mailbox_closed: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorBodySchema = z.object({
  // Not an enum: a released app must understand errors of a newer server.
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  safeId: z.string().optional(),
  attachmentId: z.string().optional(),
  receivedBytes: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
