import { z } from 'zod';

import { ackStateSchema } from './acknowledgment';
import { attachmentSchema } from './attachment';
import { directoryKindSchema } from './directory';
import { folderSchema } from './folder';
import { uuidSchema } from './identifiers';
import { DEFAULT_MESSAGE_PAGE_SIZE, MAX_MESSAGE_PAGE_SIZE } from './limits';
import { daySchema, timestampSchema } from './time';

const recipientSchema = z.object({
  safeId: z.string(),
  displayName: z.string(),
  kind: directoryKindSchema,
  city: z.string().nullable(),
  // Only the sender's copy has the remaining fields.
  deliveredAt: timestampSchema.optional(),
  ackState: ackStateSchema.optional(),
  ackReceivedOn: daySchema.nullable().optional(),
  ackRejectReason: z.string().nullable().optional(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const messageSummarySchema = z.object({
  id: z.string(),
  folderId: z.string(),
  subject: z.string(),
  senderName: z.string(),
  senderSafeId: z.string(),
  senderKind: directoryKindSchema,
  senderCity: z.string().nullable(),
  recipients: z.array(recipientSchema),
  sentAt: timestampSchema,
  /** Null on the sender's copy. */
  receivedAt: timestampSchema.nullable(),
  read: z.boolean(),
  ownReference: z.string().nullable(),
  otherReference: z.string().nullable(),
  hasAttachments: z.boolean(),
  attachmentCount: z.int(),
  ackState: ackStateSchema,
  ackReceivedOn: daySchema.nullable(),
  ackRejectReason: z.string().nullable(),
});
export type MessageSummary = z.infer<typeof messageSummarySchema>;

export const messageSchema = messageSummarySchema.extend({
  body: z.string(),
  attachments: z.array(attachmentSchema),
});
export type Message = z.infer<typeof messageSchema>;

export const messageQuerySchema = z.object({
  folder: uuidSchema,
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_MESSAGE_PAGE_SIZE)
    .default(DEFAULT_MESSAGE_PAGE_SIZE),
  cursor: z.string().optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z.object({
  messages: z.array(messageSummarySchema),
  nextCursor: z.string().nullable(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const changesQuerySchema = z.object({
  since: z.string().optional(),
  /** `edited` asks for `unreadCounts` in place of an unedited folder list. */
  folders: z.enum(['all', 'edited']).default('all'),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changesSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  messages: z.array(messageSummarySchema),
  removedMessageIds: z.array(z.string()),
  folders: z.array(folderSchema).nullable(),
  /** By folder id; a folder without unread messages is omitted. */
  unreadCounts: z.record(z.string(), z.int()).optional(),
});
export type Changes = z.infer<typeof changesSchema>;

export const moveRequestSchema = z.object({ folderId: uuidSchema });
export const readRequestSchema = z.object({ read: z.boolean() });
