import { clamp, compact } from 'es-toolkit';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FileEntry, Files } from '../device/files';
import { getDirectories } from './directories';
import { encoding } from './encoding';
import { getFileUrl } from './fileUrls';
import { runStorageOperation } from './nativeErrors';

const { fs } = ReactNativeBlobUtil;

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
}

async function listDirectory(path: string): Promise<FileEntry[]> {
  const stats = (await fs.isDir(path)) ? await fs.lstat(path) : [];
  // Despite its types, lstat gives the size as a string, and null for an entry
  // that is removed during the call.
  return compact(stats).map(({ filename, size }) => ({
    name: filename,
    sizeBytes: Number(size),
  }));
}

async function getSize(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

async function readFile(path: string): Promise<Uint8Array> {
  return encoding.decodeBase64((await fs.readFile(path, 'base64')) as string);
}

async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  await fs.writeFile(path, encoding.encodeBase64(bytes), 'base64');
}

async function appendFile(path: string, bytes: Uint8Array): Promise<void> {
  await fs.appendFile(path, encoding.encodeBase64(bytes), 'base64');
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** The library reads only whole files, so the range goes through a slice. */
async function readRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const { size } = await fs.stat(path);
  const expectedLength = clamp(size - offset, 0, length);
  if (expectedLength === 0) {
    return new Uint8Array();
  }
  const slicePath = `${fs.dirs.CacheDir}/${createUuid()}`;
  try {
    await fs.slice(path, slicePath, offset, offset + expectedLength);
    const bytes = await readFile(slicePath);
    // On iOS, slice resolves even if it could not write.
    if (bytes.length !== expectedLength) {
      throw new Error(
        `ENOSPC: slice has ${bytes.length} of ${expectedLength} bytes`,
      );
    }
    return bytes;
  } finally {
    await removePath(slicePath);
  }
}

function mapErrors<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return (...args) => runStorageOperation(() => operation(...args));
}

export const files: Files = {
  ...getDirectories(),
  createDirectory: mapErrors(createDirectory),
  listDirectory: mapErrors(listDirectory),
  getSize: mapErrors(getSize),
  readFile: mapErrors(readFile),
  readRange: mapErrors(readRange),
  writeFile: mapErrors(writeFile),
  appendFile: mapErrors(appendFile),
  remove: mapErrors(removePath),
  getUri: async path => getFileUrl(path),
};
