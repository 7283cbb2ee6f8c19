import type { ImportedFiles } from './pickers';
import type { Unsubscribe } from './subscription';

/** Files that other apps share with, or open in, this app. */
export interface ShareTarget {
  /** The files that launched the app, or empty lists. Call it once. */
  getLaunchFiles(): Promise<ImportedFiles>;
  /** Files that arrive while the app runs. */
  subscribe(listener: (imported: ImportedFiles) => void): Unsubscribe;
}
