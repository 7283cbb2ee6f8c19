import type { Attachment, SendRequest } from '@siegelpost/contract';
import { difference, noop, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { StorageError } from '../../device/errors';
import type { Files } from '../../device/files';
import type {
  DraftAttachment,
  IncomingFile,
  UploadProgress,
} from '../../models/attachments';
import { hasErrorCode } from '../api/errors';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { CancelledError, throwIfCancelled } from '../state/cancellation';
import { CorruptRecordError, type VaultRecords } from '../vault/vault';
import { deleteUnsentUploads } from './attachmentApi';
import { copyChunks } from './copyChunks';
import { UploadError } from './errors';
import { getSafeFileName } from './fileNames';
import {
  type CacheRecord,
  getCacheKey,
  getOutgoingKey,
  listOutgoingFileIds,
  type OutgoingRecord,
  readUploadState,
} from './fileRecords';
import { detectMimeType } from './fileTypes';
import { FileUpload } from './fileUpload';
import { CHUNK_BYTES, type SealedFile } from './sealedFile';
import { SealedFileStore } from './sealedFileStore';

const NOT_UPLOADED: OutgoingRecord = { upload: null };

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

/** The backend already has its bytes, so it is neither downloaded nor uploaded. */
export function createForwardedAttachment(
  messageId: string,
  attachment: Attachment,
): DraftAttachment {
  return {
    ...attachment,
    id: createUuid(),
    mimeType: detectMimeType(attachment),
    forwardedFrom: { messageId, attachmentId: attachment.id },
  };
}

function getLocalFiles(
  attachments: readonly DraftAttachment[],
): DraftAttachment[] {
  return attachments.filter(attachment => !attachment.forwardedFrom);
}

function isQuotaError(error: unknown): boolean {
  return (
    error instanceof UploadError &&
    hasErrorCode(error.cause, 'upload_quota_exceeded')
  );
}

async function readPlainChunk(
  files: Files,
  { path, sizeBytes }: IncomingFile,
  index: number,
): Promise<Uint8Array> {
  const offset = index * CHUNK_BYTES;
  const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
  const chunk = await files.readRange(path, offset, length);
  if (chunk.length !== length) {
    throw new StorageError('io');
  }
  return chunk;
}

/** The sealed files of one mailbox's drafts, and their uploads. */
export class OutgoingFiles {
  private readonly store: SealedFileStore;

  constructor(private readonly context: MailboxContext) {
    this.store = new SealedFileStore(context);
  }

  /** Leaves the plain file to its owner, `PlainCopies`. */
  async sealFile(plainFile: IncomingFile): Promise<DraftAttachment> {
    const fileId = createUuid();
    await this.context.vault.write({ [getOutgoingKey(fileId)]: NOT_UPLOADED });
    try {
      return await this.writeSealedFile(fileId, plainFile);
    } catch (error) {
      // If this fails too, `retainFiles` removes the rest at the next start.
      await this.removeFile(fileId).catch(noop);
      throw error;
    }
  }

  openFile({ id, sizeBytes }: Attachment): Promise<SealedFile> {
    return this.store.openFile({ fileId: id, sizeBytes });
  }

  /**
   * Resolves with the attachments of the send request. The failure of one
   * file rejects with an `UploadError` that names it.
   */
  async uploadFiles(
    attachments: readonly DraftAttachment[],
    options: UploadOptions,
  ): Promise<SendRequest['attachments']> {
    try {
      return await this.uploadInOrder(attachments, options);
    } catch (error) {
      if (!isQuotaError(error)) {
        throw error;
      }
      // Abandoned uploads must not block a filing until they expire.
      await deleteUnsentUploads(this.context, options.signal);
      const keys = getLocalFiles(attachments).map(({ id }) =>
        getOutgoingKey(id),
      );
      await this.context.vault.write(
        Object.fromEntries(keys.map(key => [key, NOT_UPLOADED])),
      );
      return this.uploadInOrder(attachments, options);
    }
  }

  /**
   * Makes the next `uploadFiles` repeat the upload that the backend refused.
   * Resolves with the file that `uploadId` belongs to.
   */
  async discardUpload(
    attachments: readonly DraftAttachment[],
    uploadId: string,
  ): Promise<DraftAttachment | null> {
    const { vault } = this.context;
    for (const file of attachments) {
      if (file.forwardedFrom?.attachmentId === uploadId) {
        return file;
      }
      if ((await readUploadState(vault, file.id))?.uploadId === uploadId) {
        await vault.write({ [getOutgoingKey(file.id)]: NOT_UPLOADED });
        return file;
      }
    }
    return null;
  }

  /** Transfers the files of a sent message to the cache, without copying them. */
  async moveToCache(
    messageId: string,
    attachments: readonly DraftAttachment[],
  ): Promise<void> {
    const { vault } = this.context;
    const records: VaultRecords = {};
    for (const { id: fileId, mimeType } of getLocalFiles(attachments)) {
      const upload = await readUploadState(vault, fileId);
      if (upload) {
        const cacheRecord: CacheRecord = { fileId, mimeType };
        records[getCacheKey(messageId, upload.uploadId)] = cacheRecord;
        records[getOutgoingKey(fileId)] = null;
      }
    }
    await vault.write(records);
  }

  async removeFiles(attachments: readonly DraftAttachment[]): Promise<void> {
    for (const { id } of getLocalFiles(attachments)) {
      await this.removeFile(id);
    }
  }

  /** Removes every file that is not among `attachments`, as a crash can leave one. */
  async retainFiles(attachments: readonly DraftAttachment[]): Promise<void> {
    const fileIds = await listOutgoingFileIds(this.context.vault);
    const retainedIds = attachments.map(attachment => attachment.id);
    for (const fileId of difference(fileIds, retainedIds)) {
      await this.removeFile(fileId);
    }
  }

  private uploadInOrder(
    attachments: readonly DraftAttachment[],
    { signal, onProgress }: UploadOptions,
  ): Promise<SendRequest['attachments']> {
    const totalBytes = sumBy(
      getLocalFiles(attachments),
      file => file.sizeBytes,
    );
    let completedBytes = 0;

    const uploadFile = async (file: DraftAttachment): Promise<string> => {
      const uploadId = await new FileUpload(this.context, this.store, file, {
        signal,
        onProgress: fileBytes => {
          const sentBytes = completedBytes + fileBytes;
          onProgress({ sentBytes, totalBytes });
        },
      })
        .run()
        .catch((error: unknown) => {
          const isCancelled = error instanceof CancelledError;
          throw isCancelled ? error : new UploadError(file, error);
        });
      completedBytes += file.sizeBytes;
      return uploadId;
    };

    return this.context.transferPriority.runForegroundTransfer(async () => {
      const uploaded: SendRequest['attachments'] = [];
      for (const file of attachments) {
        throwIfCancelled(signal);
        const { fileName, mimeType, sha256, forwardedFrom } = file;
        const id = forwardedFrom?.attachmentId ?? (await uploadFile(file));
        uploaded.push({ id, fileName, mimeType, sha256 });
      }
      return uploaded;
    });
  }

  private async writeSealedFile(
    fileId: string,
    plainFile: IncomingFile,
  ): Promise<DraftAttachment> {
    const { cryptography, files } = this.context.services;
    const { sizeBytes } = plainFile;
    const file = await this.store.createFile({ fileId, sizeBytes });
    const hash = cryptography.createSha256();
    let firstChunk: Uint8Array | undefined;
    await copyChunks(
      file.chunkCount,
      index => readPlainChunk(files, plainFile, index),
      (index, chunk) => {
        firstChunk ??= chunk;
        hash.update(chunk);
        return file.writeChunk(index, chunk);
      },
    );
    return {
      id: fileId,
      fileName: getSafeFileName(plainFile.fileName),
      mimeType: detectMimeType(plainFile, firstChunk),
      sizeBytes,
      sha256: hash.digestHex(),
      forwardedFrom: null,
    };
  }

  /** Does nothing once the file belongs to the cache. */
  private async removeFile(fileId: string): Promise<void> {
    const { vault } = this.context;
    const key = getOutgoingKey(fileId);
    const isOwned = await vault.read(key).then(
      record => record !== null,
      (error: unknown) => error instanceof CorruptRecordError,
    );
    if (isOwned) {
      await this.store.removeFile(fileId);
      await vault.write({ [key]: null });
    }
  }
}
