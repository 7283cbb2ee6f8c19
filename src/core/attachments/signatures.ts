import { getFileNameKey } from './fileNames';

const SIGNATURE_EXTENSION = /\.(?:p7s|pkcs7)$/;

export interface SignedFile<File> {
  file: File;
  /** The index of `file` in the list that was paired. */
  index: number;
  signatures: File[];
}

/** Returns `.p7s` or `.pkcs7`, or null for the name of any other file. */
export function getSignatureExtension(fileName: string): string | null {
  return SIGNATURE_EXTENSION.exec(getFileNameKey(fileName))?.[0] ?? null;
}

export function isSignatureFileName(fileName: string): boolean {
  return getSignatureExtension(fileName) !== null;
}

/**
 * Groups each detached signature (`X.pdf.p7s`) with its document (`X.pdf`), by
 * name only. A signature without its document remains an entry of its own.
 */
export function pairSignatures<File extends { fileName: string }>(
  files: readonly File[],
): SignedFile<File>[] {
  const entries = files.map((file, index): SignedFile<File> => ({
    file,
    index,
    signatures: [],
  }));
  const documentsByKey = new Map<string, SignedFile<File>[]>();
  for (const entry of entries) {
    const key = getFileNameKey(entry.file.fileName);
    if (!SIGNATURE_EXTENSION.test(key)) {
      documentsByKey.set(key, [...(documentsByKey.get(key) ?? []), entry]);
    }
  }

  const pairedEntries = new Set<SignedFile<File>>();
  for (const entry of entries) {
    const key = getFileNameKey(entry.file.fileName);
    const documents = SIGNATURE_EXTENSION.test(key)
      ? documentsByKey.get(key.replace(SIGNATURE_EXTENSION, ''))
      : undefined;
    // Documents of the same name take their signatures in list order.
    const document =
      documents?.find(({ signatures }) => signatures.length === 0) ??
      documents?.at(-1);
    if (document) {
      document.signatures.push(entry.file);
      pairedEntries.add(entry);
    }
  }
  return entries.filter(entry => !pairedEntries.has(entry));
}
