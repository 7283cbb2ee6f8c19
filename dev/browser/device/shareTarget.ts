import type { ImportedFiles } from '../../../src/device/pickers';
import type { ShareTarget } from '../../../src/device/shareTarget';
import { createObservableValue } from '../observableValue';
import { importFiles } from './importFiles';

const NO_FILES: ImportedFiles = { files: [], failedFileNames: [] };

const latestShare = createObservableValue(NO_FILES);

export const shareTarget: ShareTarget = {
  getLaunchFiles: () => Promise.resolve(NO_FILES),
  subscribe: latestShare.subscribe,
};

export async function shareFilesWithApp(sourceFiles: File[]): Promise<void> {
  latestShare.set(await importFiles(sourceFiles));
}
