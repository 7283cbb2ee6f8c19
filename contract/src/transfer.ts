import { z } from 'zod';

import { safeIdSchema } from './identifiers';
import { timestampSchema } from './time';

export const transferRequestSchema = z.object({
  safeId: safeIdSchema,
  ciphertext: z.base64().min(1),
});

export const transferSchema = z.object({
  id: z.string(),
  /** In the directory's letter case. */
  safeId: z.string(),
  expiresAt: timestampSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

export const transferContentSchema = z.object({ ciphertext: z.base64() });

/** The JSON inside the QR code. */
export const transferCodeSchema = z.object({
  type: z.literal('siegelpost-transfer'),
  version: z.literal(1),
  safeId: safeIdSchema,
  transferId: z.string().regex(/^[A-Za-z0-9_-]{1,128}$/),
  /** An AES-256 key in base64. */
  key: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
  expiresAt: timestampSchema,
});
export type TransferCode = z.infer<typeof transferCodeSchema>;
