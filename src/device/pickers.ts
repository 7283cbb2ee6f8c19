import type { PlainFile } from './files';

/** Unencrypted copies inside `Files.systemCopyLocations`; the caller removes them. */
export interface ImportedFiles {
  files: PlainFile[];
  /** Names of the files that the system could not copy. */
  failedFileNames: string[];
}

/** A cancelled picker resolves with empty lists. */
export interface Pickers {
  pickFiles(): Promise<ImportedFiles>;
  pickPhotos(): Promise<ImportedFiles>;
}
