import { MAX_ATTACHMENTS } from '@siegelpost/contract';
import { deburr, trim } from 'es-toolkit';

import type { DraftAttachment } from '../../models/attachments';
import { FileNameSet, splitFileName } from '../attachments/fileNames';
import { addMissingExtension } from '../attachments/fileTypes';
import { isSignatureFileName, pairSignatures } from '../attachments/signatures';
import { getSignatureName, renameAttachments } from './attachmentList';

export const MAX_COURT_NAME_LENGTH = 84;
const MAX_COURT_SIGNATURE_NAME_LENGTH = 90;
const MAX_COUNTER_LENGTH = `_${MAX_ATTACHMENTS}`.length;
/** Courts work in German, whatever the language of the app. */
const FALLBACK_STEM = 'Anlage';

const VALID_STEM = /^[\wÄÖÜäöüß-]+$/;
const TEXT_WITHOUT_UMLAUTS = /[^ÄÖÜäöüß]+/g;
const SEPARATORS = /[^A-Za-z0-9ÄÖÜäöüß-]+/g;

type NameIssue = 'characters' | 'length' | 'duplicate';

export interface NameFinding {
  /** The number of files whose name a court would refuse. */
  fileCount: number;
  /** Of the first of those files. */
  issue: NameIssue;
  repairedName: string;
}

interface NameCheck {
  issuesById: Map<string, NameIssue>;
  /** The valid names, which a repair leaves as they are. */
  takenNames: FileNameSet;
}

function getMaxLength(fileName: string): number {
  return isSignatureFileName(fileName)
    ? MAX_COURT_SIGNATURE_NAME_LENGTH
    : MAX_COURT_NAME_LENGTH;
}

function checkNames(attachments: readonly DraftAttachment[]): NameCheck {
  const issuesById = new Map<string, NameIssue>();
  const takenNames = new FileNameSet();
  for (const { id, fileName } of attachments) {
    if (!VALID_STEM.test(splitFileName(fileName).stem)) {
      issuesById.set(id, 'characters');
    } else if (fileName.length > getMaxLength(fileName)) {
      issuesById.set(id, 'length');
    } else if (takenNames.has(fileName)) {
      issuesById.set(id, 'duplicate');
    } else {
      takenNames.add(fileName);
    }
  }
  return { issuesById, takenNames };
}

function repairName(file: DraftAttachment, takenNames: FileNameSet): string {
  const fileName = addMissingExtension(file).trim().normalize('NFC');
  const { stem, extension } = splitFileName(fileName);
  const latinStem = stem.replace(TEXT_WITHOUT_UMLAUTS, deburr);
  const validStem =
    trim(latinStem.replace(SEPARATORS, '_'), '_') || FALLBACK_STEM;
  const truncateName = (maxLength: number): string =>
    trim(validStem.slice(0, maxLength - extension.length), '_') + extension;

  const maxLength = getMaxLength(fileName);
  const repairedName = truncateName(maxLength);
  return takenNames.has(repairedName)
    ? takenNames.getUniqueName(truncateName(maxLength - MAX_COUNTER_LENGTH))
    : repairedName;
}

/** Returns null if a court takes every name. */
export function findInvalidNames(
  attachments: readonly DraftAttachment[],
): NameFinding | null {
  const { issuesById, takenNames } = checkNames(attachments);
  const documentsFirst = pairSignatures(attachments).flatMap(
    ({ file, signatures }) => [file, ...signatures],
  );
  for (const file of documentsFirst) {
    const issue = issuesById.get(file.id);
    if (issue) {
      const repairedName = repairName(file, takenNames);
      return { fileCount: issuesById.size, issue, repairedName };
    }
  }
  return null;
}

/** Changes only names, and keeps each signature paired with its document. */
export function repairCourtFileNames(
  attachments: readonly DraftAttachment[],
): DraftAttachment[] {
  const { issuesById, takenNames } = checkNames(attachments);
  const namesById = new Map<string, string>();
  const repairFile = (file: DraftAttachment): string => {
    const repairedName = repairName(file, takenNames);
    takenNames.add(repairedName);
    namesById.set(file.id, repairedName);
    return repairedName;
  };

  for (const { file, signatures } of pairSignatures(attachments)) {
    const isRenamed = issuesById.has(file.id);
    const documentName = isRenamed ? repairFile(file) : file.fileName;
    for (const signature of signatures) {
      if (isRenamed || issuesById.has(signature.id)) {
        const fileName = getSignatureName(signature, documentName);
        repairFile({ ...signature, fileName });
      }
    }
  }
  return renameAttachments(attachments, namesById);
}
