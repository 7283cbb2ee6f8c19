import type { ImportedFiles } from './pickers';
import type { Unsubscribe } from './subscription';

/** Files that other apps share with, or open in, this app. */
export interface ShareTarget {
  /** The first listener also receives the files that launched the app. */
  subscribe(listener: (imported: ImportedFiles) => void): Unsubscribe;
}
