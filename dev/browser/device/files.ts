import * as idb from 'idb-keyval';

import { StorageError } from '../../../src/device/errors';
import type { Files } from '../../../src/device/files';
import { throwIfDiskFull } from './diskSpace';

export const IMPORT_DIRECTORY = '/tmp';
const PERSISTENT_DIRECTORY = '/persistent';
const CACHE_DIRECTORY = '/cache';
const ROOT_DIRECTORIES = [
  IMPORT_DIRECTORY,
  PERSISTENT_DIRECTORY,
  CACHE_DIRECTORY,
];

interface Inode {
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
}

// Key `path` holds an Inode, and key `[path, offset]` a Blob with the bytes of
// one write, so that an append does not rewrite the file.
const fileStore = idb.createStore('preview-v1-files', 'files');

function getChunkRange(firstPath: string, lastPath = firstPath): IDBKeyRange {
  return IDBKeyRange.bound([firstPath, 0], [lastPath, Infinity]);
}

function getDescendantBounds(directory: string): [string, string] {
  return [`${directory}/`, `${directory}/\uffff`];
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function findInode(path: string): Promise<Inode | undefined> {
  return idb.get<Inode>(path, fileStore);
}

async function throwIfMissing(path: string): Promise<void> {
  if (!ROOT_DIRECTORIES.includes(path) && !(await findInode(path))) {
    throw new StorageError('io', { cause: `No such path: ${path}` });
  }
}

function readValues<Value>(range: IDBKeyRange): Promise<Value[]> {
  return fileStore('readonly', store =>
    idb.promisifyRequest<Value[]>(store.getAll(range)),
  );
}

function runTransaction(write: (store: IDBObjectStore) => void): Promise<void> {
  return fileStore('readwrite', store => {
    write(store);
    return idb.promisifyRequest(store.transaction);
  });
}

export function listDescendants(directory: string): Promise<Inode[]> {
  return readValues(IDBKeyRange.bound(...getDescendantBounds(directory)));
}

export async function readBlob(path: string): Promise<Blob> {
  await throwIfMissing(path);
  return new Blob(await readValues<Blob>(getChunkRange(path)));
}

/** `offset` is 0 to replace the file, or its size to append. */
export async function writeBlob(
  path: string,
  blob: Blob,
  offset = 0,
): Promise<void> {
  throwIfDiskFull();
  await throwIfMissing(getParentPath(path));
  const inode: Inode = {
    path,
    isDirectory: false,
    sizeBytes: offset + blob.size,
  };
  await runTransaction(store => {
    if (offset === 0) {
      store.delete(getChunkRange(path));
    }
    store.put(blob, [path, offset]);
    store.put(inode, path);
  });
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export const files: Files = {
  persistentDirectory: PERSISTENT_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  systemCopyLocations: [{ directory: IMPORT_DIRECTORY, namePattern: /./ }],

  async createDirectory(path) {
    if (path === '' || (await findInode(path))) {
      return;
    }
    await files.createDirectory(getParentPath(path));
    const inode: Inode = { path, isDirectory: true, sizeBytes: 0 };
    await idb.set(path, inode, fileStore);
  },

  async listDirectory(directory) {
    return (await listDescendants(directory))
      .filter(({ path }) => getParentPath(path) === directory)
      .map(({ path, sizeBytes }) => ({
        sizeBytes,
        name: path.slice(directory.length + 1),
      }));
  },

  getSize: async path => (await findInode(path))?.sizeBytes ?? null,
  readFile: async path => readBytes(await readBlob(path)),
  readRange: async (path, offset, length) =>
    readBytes((await readBlob(path)).slice(offset, offset + length)),
  writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),

  async appendFile(path, bytes) {
    const blob = new Blob([bytes.slice()]);
    await writeBlob(path, blob, (await files.getSize(path)) ?? 0);
  },

  remove: path =>
    runTransaction(store => {
      store.delete(path);
      store.delete(getChunkRange(path));
      store.delete(IDBKeyRange.bound(...getDescendantBounds(path)));
      store.delete(getChunkRange(...getDescendantBounds(path)));
    }),

  getUri: async path => URL.createObjectURL(await readBlob(path)),
};
