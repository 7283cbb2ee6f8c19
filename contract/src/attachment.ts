import { z } from 'zod';

export const attachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const uploadStatusSchema = z.object({
  id: z.string(),
  receivedBytes: z.int(),
  /** Null until the upload is complete. */
  sha256: z.string().nullable(),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;
