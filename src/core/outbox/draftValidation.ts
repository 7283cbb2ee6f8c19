import {
  fileNameSchema,
  type SendLimits,
  sendRequestSchema,
} from '@siegelpost/contract';
import { sumBy } from 'es-toolkit';

import type { DraftAttachment } from '../../models/attachments';
import type { Draft, OutboxItem } from '../../models/outbox';

const TEXT_FIELDS = [
  'subject',
  'otherReference',
  'ownReference',
  'body',
] as const;

export type DraftTextField = (typeof TEXT_FIELDS)[number];

export type FieldErrors = Partial<
  Record<DraftTextField | 'recipients', 'required' | 'over_limit'>
>;

export type AttachmentsError = 'too_many' | 'too_large' | 'invalid_name';

export function getTotalBytes(files: readonly { sizeBytes: number }[]): number {
  return sumBy(files, file => file.sizeBytes);
}

export function getFieldErrors(draft: Draft): FieldErrors {
  const errors: FieldErrors = {};
  if (!sendRequestSchema.shape.recipients.safeParse(draft.recipients).success) {
    errors.recipients = draft.recipients.length > 0 ? 'over_limit' : 'required';
  }
  for (const field of TEXT_FIELDS) {
    if (!sendRequestSchema.shape[field].safeParse(draft[field]).success) {
      errors[field] = draft[field].trim() ? 'over_limit' : 'required';
    }
  }
  return errors;
}

export function isValidFileName(fileName: string): boolean {
  return fileNameSchema.safeParse(fileName).success;
}

export function getAttachmentsError(
  attachments: readonly DraftAttachment[],
  limits: SendLimits,
): AttachmentsError | null {
  if (attachments.length > limits.maxAttachments) {
    return 'too_many';
  }
  if (getTotalBytes(attachments) > limits.maxTotalBytes) {
    return 'too_large';
  }
  return attachments.every(({ fileName }) => isValidFileName(fileName))
    ? null
    : 'invalid_name';
}

export function isReadyToSend(item: OutboxItem, limits: SendLimits): boolean {
  return (
    item.pendingFileCount === 0 &&
    Object.keys(getFieldErrors(item.draft)).length === 0 &&
    getAttachmentsError(item.attachments, limits) === null
  );
}
