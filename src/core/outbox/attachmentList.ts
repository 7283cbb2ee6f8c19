import type { SendLimits } from '@siegelpost/contract';

import type { DraftAttachment, IncomingFile } from '../../models/attachments';
import type { NameConflict, RejectedFile } from '../../models/outbox';
import { FileNameSet, getFileNameKey } from '../attachments/fileNames';
import {
  getSignatureExtension,
  pairSignatures,
} from '../attachments/signatures';
import { getTotalBytes } from './draftValidation';

type Attachments = readonly DraftAttachment[];

function indexByName(attachments: Attachments): Map<string, DraftAttachment> {
  return new Map(
    attachments.map(file => [getFileNameKey(file.fileName), file]),
  );
}

/** The name that pairs `signature` with the document `documentName`. */
export function getSignatureName(
  signature: DraftAttachment,
  documentName: string,
): string {
  return documentName + (getSignatureExtension(signature.fileName) ?? '');
}

/**
 * A file counts in place of an attachment of the same name, because the user
 * may choose to replace that one. Validation catches the other choice.
 */
export function partitionByLimits(
  attachments: Attachments,
  files: readonly IncomingFile[],
  { maxAttachments, maxTotalBytes }: SendLimits,
): { acceptedFiles: IncomingFile[]; rejectedFiles: RejectedFile[] } {
  const replaceableFiles = indexByName(attachments);
  const acceptedFiles: IncomingFile[] = [];
  const rejectedFiles: RejectedFile[] = [];
  let fileCount = attachments.length;
  let totalBytes = getTotalBytes(attachments);
  for (const file of files) {
    const { fileName, sizeBytes } = file;
    const replaced = replaceableFiles.get(getFileNameKey(fileName));
    const addedCount = replaced ? 0 : 1;
    const addedBytes = sizeBytes - (replaced?.sizeBytes ?? 0);
    if (fileCount + addedCount > maxAttachments) {
      rejectedFiles.push({ fileName, reason: 'too_many' });
    } else if (totalBytes + addedBytes > maxTotalBytes) {
      rejectedFiles.push({ fileName, reason: 'too_large' });
    } else {
      acceptedFiles.push(file);
      replaceableFiles.delete(getFileNameKey(fileName));
      fileCount += addedCount;
      totalBytes += addedBytes;
    }
  }
  return { acceptedFiles, rejectedFiles };
}

/** Numbers each added file whose name is in use, and its signatures alike. */
export function appendAttachments(
  existingFiles: Attachments,
  addedFiles: Attachments,
): { attachments: DraftAttachment[]; conflicts: NameConflict[] } {
  const existingByName = indexByName(existingFiles);
  const takenNames = new FileNameSet(existingFiles.map(file => file.fileName));
  const attachments = [...existingFiles];
  const conflicts: NameConflict[] = [];

  const appendFile = (file: DraftAttachment, preferredName: string): string => {
    const existing = existingByName.get(getFileNameKey(file.fileName));
    if (existing) {
      const { id: addedId, fileName } = file;
      conflicts.push({ fileName, existingId: existing.id, addedId });
    }
    const uniqueName = takenNames.getUniqueName(preferredName);
    takenNames.add(uniqueName);
    attachments.push({ ...file, fileName: uniqueName });
    return uniqueName;
  };

  for (const { file, signatures } of pairSignatures(addedFiles)) {
    const documentName = appendFile(file, file.fileName);
    for (const signature of signatures) {
      appendFile(signature, getSignatureName(signature, documentName));
    }
  }
  return { attachments, conflicts };
}

/** A signature that `namesById` does not list follows its document. */
export function renameAttachments(
  attachments: Attachments,
  namesById: ReadonlyMap<string, string>,
): DraftAttachment[] {
  const signatureNamesById = new Map<string, string>();
  for (const { file, signatures } of pairSignatures(attachments)) {
    const documentName = namesById.get(file.id);
    if (documentName !== undefined) {
      for (const signature of signatures) {
        const signatureName = getSignatureName(signature, documentName);
        signatureNamesById.set(signature.id, signatureName);
      }
    }
  }
  return attachments.map(file => {
    const fileName = namesById.get(file.id) ?? signatureNamesById.get(file.id);
    return fileName === undefined ? file : { ...file, fileName };
  });
}

/** Gives each added file the position and name of the one it conflicts with. */
export function replaceAttachments(
  attachments: Attachments,
  conflicts: readonly NameConflict[],
): DraftAttachment[] {
  const filesById = new Map(attachments.map(file => [file.id, file]));
  const namesById = new Map<string, string>();
  for (const { fileName, existingId, addedId } of conflicts) {
    const addedFile = filesById.get(addedId);
    if (addedFile && filesById.get(existingId)?.id === existingId) {
      filesById.set(existingId, addedFile);
      filesById.delete(addedId);
      namesById.set(addedId, fileName);
    }
  }
  return renameAttachments([...filesById.values()], namesById);
}

/** Whether replacing would leave a signature of a document's earlier version. */
export function leavesStaleSignature(
  attachments: Attachments,
  conflicts: readonly NameConflict[],
): boolean {
  const replacedIds = new Set(conflicts.map(conflict => conflict.existingId));
  return pairSignatures(attachments).some(
    ({ file, signatures }) =>
      replacedIds.has(file.id) &&
      signatures.some(signature => !replacedIds.has(signature.id)),
  );
}

export function isFileNameTaken(
  attachments: Attachments,
  attachmentId: string,
  fileName: string,
): boolean {
  const key = getFileNameKey(fileName);
  return attachments.some(
    file => file.id !== attachmentId && getFileNameKey(file.fileName) === key,
  );
}
