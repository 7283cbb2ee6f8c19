import type { PlainFile } from '../../../src/device/files';
import type { Sharing } from '../../../src/device/sharing';
import { downloadFile } from '../downloadFile';
import { createObservableValue } from '../observableValue';
import { showSystemDialog } from '../system/systemDialog';
import { files, readBlob } from './files';

/** The files that the simulated other app has received, oldest first. */
export const otherAppFiles = createObservableValue<File[]>([]);

/** Other apps see the last path segment, never `PlainFile.fileName`. */
function getGrantedName({ path }: PlainFile): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

async function readGrantedFile(file: PlainFile): Promise<File> {
  if (!file.path.startsWith(`${files.cacheDirectory}/`)) {
    throw new Error(`path=${file.path} is outside of cacheDirectory`);
  }
  const bytes = await (await readBlob(file.path)).arrayBuffer();
  return new File([bytes], getGrantedName(file), { type: file.mimeType });
}

async function showAppChooser(
  title: string,
  plainFiles: PlainFile[],
): Promise<void> {
  const choice = await showSystemDialog({
    title,
    icon: 'export-variant',
    lines: plainFiles.map(getGrantedName),
    choices: ['Other app', 'Download'],
  });
  if (choice === null) {
    return;
  }
  const grantedFiles = await Promise.all(plainFiles.map(readGrantedFile));
  if (choice === 'Download') {
    grantedFiles.forEach(downloadFile);
  } else {
    otherAppFiles.set([...otherAppFiles.get(), ...grantedFiles]);
  }
}

export const sharing: Sharing = {
  dialogsCoverLock: false,
  shareFiles: plainFiles => showAppChooser('Share sheet', plainFiles),

  async saveFile(file) {
    downloadFile(await readGrantedFile(file));
    return 'saved';
  },

  async viewFile(file) {
    await showAppChooser('Open with', [file]);
    return 'opened';
  },
};
