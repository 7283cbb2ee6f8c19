import type { PlainFile } from '../../../src/device/files';
import type { ImportedFiles } from '../../../src/device/pickers';
import { IMPORT_DIRECTORY, writeBlob } from './files';

async function importFile(file: File): Promise<PlainFile> {
  const path = `${IMPORT_DIRECTORY}/${crypto.randomUUID()}`;
  await writeBlob(path, file);
  return {
    path,
    fileName: file.name,
    mimeType: file.type || 'application/octet-stream',
  };
}

/** Leaves unencrypted copies in the app's storage, as a phone's picker does. */
export async function importFiles(
  sourceFiles: File[],
  convertFile = (file: File): Promise<File> => Promise.resolve(file),
): Promise<ImportedFiles> {
  const imported: ImportedFiles = { files: [], failedFileNames: [] };
  for (const file of sourceFiles) {
    try {
      imported.files.push(await importFile(await convertFile(file)));
    } catch {
      imported.failedFileNames.push(file.name);
    }
  }
  return imported;
}
