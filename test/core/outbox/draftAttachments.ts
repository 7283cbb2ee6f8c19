import { randomUUID } from 'node:crypto';

import { detectMimeType } from '../../../src/core/attachments/fileTypes';
import type { DraftAttachment } from '../../../src/models/attachments';

export function createAttachment(
  fileName: string,
  fields: Partial<DraftAttachment> = {},
): DraftAttachment {
  return {
    id: randomUUID(),
    fileName,
    mimeType: detectMimeType({ fileName, mimeType: '' }),
    sizeBytes: 100,
    sha256: randomUUID(),
    forwardedFrom: null,
    ...fields,
  };
}

export function createAttachments(fileNames: string[]): DraftAttachment[] {
  return fileNames.map(fileName => createAttachment(fileName));
}
