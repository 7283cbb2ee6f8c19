import { randomUUID } from 'node:crypto';
import { basename, dirname } from 'node:path/posix';

import { StorageError } from '../../../src/device/errors';
import type { FileEntry, Files, PlainFile } from '../../../src/device/files';
import { type FileFixture, getFixtureBytes } from '../fileFixture';
import type { FakeDisk } from './fakeDisk';
import { viewAsBytes } from './nodeCryptography';

const MAX_NAME_BYTES = 255;
const SYSTEM_COPY_DIRECTORY = '/tmp';

function createIoError(reason: string, path: string): StorageError {
  return new StorageError('io', { cause: new Error(`${reason}: ${path}`) });
}

export class MemoryFiles implements Files {
  readonly persistentDirectory = '/persistent';
  readonly cacheDirectory = '/cache';
  readonly systemCopyLocations = [
    { directory: SYSTEM_COPY_DIRECTORY, namePattern: /^import-/ },
  ];
  /** A file's bytes, or null for a directory, by path. */
  private readonly inodes = new Map<string, Uint8Array | null>();

  constructor(private readonly disk: FakeDisk) {
    this.addDirectory(this.persistentDirectory);
    this.addDirectory(this.cacheDirectory);
  }

  /** The bytes of every file below `directory`, by path. */
  getContents(directory = ''): Map<string, Uint8Array> {
    const contents = new Map<string, Uint8Array>();
    for (const [path, bytes] of this.inodes) {
      if (bytes && path.startsWith(`${directory}/`)) {
        contents.set(path, bytes);
      }
    }
    return contents;
  }

  /** Creates or replaces a file and its parents, regardless of disk faults. */
  putFile(path: string, bytes: Uint8Array): void {
    this.addDirectory(dirname(path));
    this.setInode(path, bytes);
  }

  /** Creates the copy that a picker or another app would leave. */
  addSystemCopy(fixture: FileFixture): PlainFile {
    const path = `${SYSTEM_COPY_DIRECTORY}/import-${randomUUID()}`;
    const { fileName, mimeType = 'application/pdf' } = fixture;
    this.putFile(path, getFixtureBytes(fixture));
    return { path, fileName, mimeType };
  }

  async createDirectory(path: string): Promise<void> {
    if (!this.inodes.has(path)) {
      this.disk.runWrite(() => this.addDirectory(path));
    }
  }

  async listDirectory(path: string): Promise<FileEntry[]> {
    return [...this.inodes]
      .filter(([entryPath]) => dirname(entryPath) === path)
      .map(([entryPath, bytes]) => ({
        name: basename(entryPath),
        sizeBytes: bytes?.length ?? 0,
      }));
  }

  async getSize(path: string): Promise<number | null> {
    return this.inodes.get(path)?.length ?? null;
  }

  async readFile(path: string): Promise<Uint8Array> {
    return new Uint8Array(this.getBytes(path));
  }

  async readRange(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    return new Uint8Array(
      this.getBytes(path).subarray(offset, offset + length),
    );
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.disk.runWrite(() => this.setInode(path, new Uint8Array(bytes)));
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    const existingBytes = this.inodes.get(path) ?? new Uint8Array();
    this.disk.runWrite(() =>
      this.setInode(path, viewAsBytes(Buffer.concat([existingBytes, bytes]))),
    );
  }

  async remove(path: string): Promise<void> {
    const removedPaths = [...this.inodes.keys()].filter(
      entryPath => entryPath === path || entryPath.startsWith(`${path}/`),
    );
    if (removedPaths.length > 0) {
      this.disk.runRemoval(() =>
        removedPaths.forEach(entryPath => this.inodes.delete(entryPath)),
      );
    }
  }

  async getUri(path: string): Promise<string> {
    return `file://${path}`;
  }

  private getBytes(path: string): Uint8Array {
    const bytes = this.inodes.get(path);
    if (!bytes) {
      throw createIoError('No such file', path);
    }
    return bytes;
  }

  private addDirectory(path: string): void {
    if (path !== '/' && !this.inodes.has(path)) {
      this.addDirectory(dirname(path));
      this.setInode(path, null);
    }
  }

  private setInode(path: string, bytes: Uint8Array | null): void {
    const parentPath = dirname(path);
    if (parentPath !== '/' && this.inodes.get(parentPath) !== null) {
      throw createIoError('No such directory', parentPath);
    }
    if (Buffer.byteLength(basename(path)) > MAX_NAME_BYTES) {
      throw createIoError('File name too long', path);
    }
    this.inodes.set(path, bytes);
  }
}
