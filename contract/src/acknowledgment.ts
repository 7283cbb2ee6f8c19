import { z } from 'zod';

import { MAX_REJECT_REASON_LENGTH } from './limits';
import { createTextSchema } from './text';
import { daySchema, getLegalDay } from './time';

export const ackStateSchema = z.enum([
  'none',
  'pending',
  'confirmed',
  'rejected',
]);
export type AckState = z.infer<typeof ackStateSchema>;

export const confirmRequestSchema = z.object({
  receivedOn: daySchema.optional(),
});

export const rejectReasonSchema = createTextSchema(
  1,
  MAX_REJECT_REASON_LENGTH,
).trim();

export const rejectRequestSchema = z.object({ reason: rejectReasonSchema });

/** A date of receipt lies between the day of arrival and today, inclusive. */
export function isValidReceiptDay(
  day: string,
  receivedAt: Date | string,
  now: Date | number,
): boolean {
  return day >= getLegalDay(receivedAt) && day <= getLegalDay(now);
}
