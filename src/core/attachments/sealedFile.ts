import { UPLOAD_PART_UNIT_BYTES } from '@siegelpost/contract';

import type { Files } from '../../device/files';
import type { Services } from '../../device/services';
import {
  type CryptoServices,
  sealBytes,
  unsealBytes,
} from '../vault/sealedBytes';
import { CorruptFileError } from './errors';

/** Equal to the upload unit, so that every transfer resumes at a chunk. */
export const CHUNK_BYTES = UPLOAD_PART_UNIT_BYTES;

export type FileServices = CryptoServices & Pick<Services, 'files'>;

export interface SealedFileInfo {
  fileId: string;
  /** The size of the plaintext. */
  sizeBytes: number;
}

export function getChunkCount(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_BYTES);
}

/** Resolves with null if the file is absent; other read errors can be transient. */
export async function readFileIfPresent(
  files: Files,
  path: string,
): Promise<Uint8Array | null> {
  try {
    return await files.readFile(path);
  } catch (error) {
    if ((await files.getSize(path)) === null) {
      return null;
    }
    throw error;
  }
}

/**
 * The chunks of one sealed file, each stored under its index. Every chunk
 * authenticates its index and the file's size, so none can be moved or cut off.
 */
export class SealedFile {
  readonly sizeBytes: number;
  readonly chunkCount: number;

  constructor(
    private readonly services: FileServices,
    private readonly directory: string,
    private readonly info: SealedFileInfo,
    private readonly key: Uint8Array,
  ) {
    this.sizeBytes = info.sizeBytes;
    this.chunkCount = getChunkCount(info.sizeBytes);
  }

  /** Replaces the chunk, which also repairs an interrupted write. */
  async writeChunk(index: number, bytes: Uint8Array): Promise<void> {
    const sealed = await sealBytes(this.services, {
      key: this.key,
      context: this.getChunkContext(index),
      data: bytes,
    });
    await this.services.files.writeFile(this.getChunkPath(index), sealed);
  }

  /** Rejects with `CorruptFileError` if the chunk is absent or not authentic. */
  async readChunk(index: number): Promise<Uint8Array> {
    const bytes = await this.readChunkIfAuthentic(index);
    if (!bytes) {
      throw new CorruptFileError(this.info.fileId, String(index));
    }
    return bytes;
  }

  async readChunkIfAuthentic(index: number): Promise<Uint8Array | null> {
    const path = this.getChunkPath(index);
    const sealed = await readFileIfPresent(this.services.files, path);
    if (!sealed) {
      return null;
    }
    return unsealBytes(this.services, {
      key: this.key,
      context: this.getChunkContext(index),
      data: sealed,
    }).catch(() => null);
  }

  private getChunkPath(index: number): string {
    return `${this.directory}/${index}`;
  }

  private getChunkContext(index: number): string {
    return `siegelpost-file-v1/${this.sizeBytes}/${index}`;
  }
}
