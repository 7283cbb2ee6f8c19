import type { PlainFile } from './files';

/**
 * Grants other apps read access to files under `Files.cacheDirectory`. They see
 * the last path segment as the name, and may read after the promise settles.
 */
export interface Sharing {
  /** An open dialog is part of the app's window, and covers the lock screen. */
  dialogsCoverLock: boolean;
  /** Shows the share sheet; a cancel resolves. */
  shareFiles(files: PlainFile[]): Promise<void>;
  saveFile(file: PlainFile): Promise<'saved' | 'cancelled'>;
  /** Android's "Open with"; null where the system has no such chooser. */
  viewFile: ((file: PlainFile) => Promise<'opened' | 'no_app'>) | null;
}
