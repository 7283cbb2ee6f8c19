import { z } from 'zod';

import { safeIdSchema, sha256Schema } from './identifiers';
import { timestampSchema } from './time';

export const challengeRequestSchema = z.object({ safeId: safeIdSchema });
export const challengeSchema = z.object({ challenge: z.string() });

const proofSchema = z.object({
  challenge: z.string().min(1).max(256),
  fingerprint: sha256Schema,
  signature: z.base64().max(2048),
});
export type Proof = z.infer<typeof proofSchema>;

export const sessionRequestSchema = z.object({
  safeId: safeIdSchema,
  proof: proofSchema,
});

const sendLimitsSchema = z.object({
  maxAttachments: z.int(),
  maxTotalBytes: z.int(),
});
export type SendLimits = z.infer<typeof sendLimitsSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
  mailbox: z.object({
    safeId: z.string(),
    displayName: z.string(),
    ownerName: z.string(),
    certificateExpiry: timestampSchema,
  }),
  limits: sendLimitsSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** The text whose UTF-8 bytes the certificate's key signs. */
export function getProofText(safeId: string, challenge: string): string {
  return `siegelpost-session-v1\n${safeId}\n${challenge}`;
}
