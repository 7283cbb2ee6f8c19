/** An unencrypted file on its way into or out of the app. */
export interface PlainFile {
  /** A file system path: no scheme, not percent-encoded. */
  path: string;
  fileName: string;
  mimeType: string;
}

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Entries of `directory` that a picker or the system leaves unencrypted. */
export interface SystemCopyLocation {
  directory: string;
  namePattern: RegExp;
}

/** The app's private file system. Every method rejects with `StorageError`. */
export interface Files {
  /** Neither purged nor backed up by the system. */
  readonly persistentDirectory: string;
  /** The only directory from which other apps can be granted a file. */
  readonly cacheDirectory: string;
  readonly systemCopyLocations: readonly SystemCopyLocation[];
  /** Creates missing parents; succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with an empty list if the directory does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Resolves with null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readFile(path: string): Promise<Uint8Array>;
  /** Resolves with fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file; not atomic. Its directory must exist. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Recursive; succeeds if the path does not exist. */
  remove(path: string): Promise<void>;
  /** A URI under which `Image` can load the file. */
  getUri(path: string): Promise<string>;
}
