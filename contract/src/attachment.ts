import { z } from 'zod';

import { uuidSchema } from './identifiers';

export const attachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const byteCountSchema = z
  .string()
  .regex(/^\d+$/, 'Expected a number of bytes')
  .transform(Number);

/** The first part has `size`; every later part has `id` and `offset`. */
export const uploadQuerySchema = z.object({
  size: byteCountSchema.optional(),
  id: uuidSchema.optional(),
  offset: byteCountSchema.optional(),
});

export const uploadStatusSchema = z.object({
  id: z.string(),
  receivedBytes: z.int(),
  /** Null until the upload is complete. */
  sha256: z.string().nullable(),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;
