import { z } from 'zod';

import { safeIdSchema, sha256Schema, uuidSchema } from './identifiers';
import {
  MAX_ATTACHMENTS,
  MAX_BODY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RECIPIENTS,
  MAX_SUBJECT_LENGTH,
} from './limits';
import { createTextSchema } from './text';

const referenceSchema = createTextSchema(0, MAX_NAME_LENGTH).trim().nullish();

export const fileNameSchema = createTextSchema(1, MAX_NAME_LENGTH).trim();

export const sendRequestSchema = z.object({
  id: uuidSchema,
  recipients: z
    .array(z.object({ safeId: safeIdSchema }))
    .min(1)
    .max(MAX_RECIPIENTS),
  subject: createTextSchema(1, MAX_SUBJECT_LENGTH).trim(),
  body: createTextSchema(0, MAX_BODY_LENGTH),
  ownReference: referenceSchema,
  otherReference: referenceSchema,
  requestAck: z.boolean().optional(),
  attachments: z
    .array(
      z.object({
        id: uuidSchema,
        fileName: fileNameSchema,
        mimeType: createTextSchema(0, MAX_NAME_LENGTH).trim(),
        sha256: sha256Schema,
      }),
    )
    .max(MAX_ATTACHMENTS),
});
export type SendRequest = z.infer<typeof sendRequestSchema>;

export const settlementSchema = z.object({ sent: z.boolean() });
