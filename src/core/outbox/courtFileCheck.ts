import type { DraftAttachment } from '../../models/attachments';
import { PDF_MIME_TYPE } from '../attachments/fileTypes';
import { isSignatureFileName } from '../attachments/signatures';
import { findInvalidNames, type NameFinding } from './courtFileNames';

const TIFF_MIME_TYPE = 'image/tiff';

/** Warnings only: none of them blocks a send. */
export interface CourtFindings {
  invalidNames: NameFinding | null;
  wrongFormatFiles: DraftAttachment[];
  emptyFiles: DraftAttachment[];
}

/** Courts take PDF, detached signatures, and TIFF only beside a PDF. */
function findWrongFormats(
  attachments: readonly DraftAttachment[],
): DraftAttachment[] {
  const hasPdf = attachments.some(file => file.mimeType === PDF_MIME_TYPE);
  const isAccepted = ({ fileName, mimeType }: DraftAttachment): boolean =>
    mimeType === PDF_MIME_TYPE ||
    (mimeType === TIFF_MIME_TYPE && hasPdf) ||
    isSignatureFileName(fileName);
  return attachments.filter(file => !isAccepted(file));
}

/** Returns null if a court takes every file. */
export function checkCourtFiles(
  attachments: readonly DraftAttachment[],
): CourtFindings | null {
  const invalidNames = findInvalidNames(attachments);
  const wrongFormatFiles = findWrongFormats(attachments);
  const emptyFiles = attachments.filter(file => file.sizeBytes === 0);
  return invalidNames || wrongFormatFiles.length > 0 || emptyFiles.length > 0
    ? { invalidNames, wrongFormatFiles, emptyFiles }
    : null;
}
