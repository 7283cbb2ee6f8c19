import { NO_INCOMING_FILES } from '../core/attachments/incomingFiles';
import type { IncomingBatch } from '../models/attachments';
import type { RootState } from './rootReducer';
import { createSnapshotSlice } from './snapshotSlice';
import { createCoreThunk } from './thunks';

export const incomingFilesSlice = createSnapshotSlice<IncomingBatch>(
  'incomingFiles',
  NO_INCOMING_FILES,
);

export function selectIncomingFiles(state: RootState): IncomingBatch {
  return state.incomingFiles;
}

export function selectHasIncomingFiles(state: RootState): boolean {
  const { files, failedFileNames } = selectIncomingFiles(state);
  return files.length > 0 || failedFileNames.length > 0;
}

export const discardIncomingFiles = createCoreThunk(core =>
  core.incomingFiles.discardFiles(),
);
