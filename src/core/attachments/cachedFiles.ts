import type { Attachment } from '@siegelpost/contract';
import { difference } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { MailboxContext } from '../mailbox/mailboxContext';
import { downloadMissingChunks, type DownloadOptions } from './download';
import { ChecksumError, CorruptFileError } from './errors';
import {
  type CacheRecord,
  getCacheKey,
  listCacheKeys,
  listOutgoingFileIds,
} from './fileRecords';
import { detectMimeType } from './fileTypes';
import type { SealedFile, SealedFileInfo } from './sealedFile';
import { SealedFileStore } from './sealedFileStore';

export interface CachedFile extends SealedFileInfo {
  mimeType: string;
}

/** The cache's storage. The caller runs one operation per attachment at a time. */
export class CachedFiles {
  private readonly store: SealedFileStore;

  constructor(private readonly context: MailboxContext) {
    this.store = new SealedFileStore(context);
  }

  /** Resolves with null unless the file was verified and is still on disk. */
  async findFile(
    messageId: string,
    { id, sizeBytes }: Attachment,
  ): Promise<CachedFile | null> {
    const record = await this.readRecord(getCacheKey(messageId, id));
    if (!record?.mimeType) {
      return null;
    }
    const { fileId, mimeType } = record;
    const cachedFile = { fileId, sizeBytes, mimeType };
    return (await this.store.hasAllEntries(cachedFile)) ? cachedFile : null;
  }

  openFile(cachedFile: CachedFile): Promise<SealedFile> {
    return this.store.openFile(cachedFile);
  }

  /** Resumes an earlier download, and repairs a corrupt file the same way. */
  async downloadFile(
    messageId: string,
    attachment: Attachment,
    options: DownloadOptions,
  ): Promise<CachedFile> {
    const key = getCacheKey(messageId, attachment.id);
    const fileId = (await this.readRecord(key))?.fileId ?? createUuid();
    const info = { fileId, sizeBytes: attachment.sizeBytes };
    await this.writeRecord(key, { fileId, mimeType: null });
    const file = await this.openOrCreateFile(info);

    const sha256 = await downloadMissingChunks(
      this.context,
      attachment.id,
      file,
      options,
    );
    if (sha256 !== attachment.sha256) {
      await this.store.removeFile(fileId);
      throw new ChecksumError('sha256');
    }
    const firstChunk = await file.readChunkIfAuthentic(0);
    const mimeType = detectMimeType(attachment, firstChunk ?? undefined);
    await this.writeRecord(key, { fileId, mimeType });
    return { ...info, mimeType };
  }

  async retainMessages(
    hasMessage: (messageId: string) => boolean,
  ): Promise<void> {
    const { vault } = this.context;
    for (const { key, messageId } of await listCacheKeys(vault)) {
      if (hasMessage(messageId)) {
        continue;
      }
      const record = await this.readRecord(key);
      if (record) {
        await this.store.removeFile(record.fileId);
      }
      await vault.write({ [key]: null });
    }
  }

  async getSizeBytes(): Promise<number> {
    let sizeBytes = 0;
    for (const fileId of await this.listCachedFileIds()) {
      sizeBytes += await this.store.getStoredBytes(fileId);
    }
    return sizeBytes;
  }

  async removeAll(): Promise<void> {
    const { vault } = this.context;
    // Files go first: on a full disk they free the space that the write needs.
    for (const fileId of await this.listCachedFileIds()) {
      await this.store.removeFile(fileId);
    }
    const keys = await listCacheKeys(vault);
    await vault.write(Object.fromEntries(keys.map(({ key }) => [key, null])));
  }

  /** All files that no draft owns, including those whose record is corrupt. */
  private async listCachedFileIds(): Promise<string[]> {
    // In this order, a draft's file that is created in between is not listed.
    const fileIds = await this.store.listFileIds();
    return difference(fileIds, await listOutgoingFileIds(this.context.vault));
  }

  private openOrCreateFile(info: SealedFileInfo): Promise<SealedFile> {
    return this.store.openFile(info).catch((error: unknown) => {
      if (error instanceof CorruptFileError) {
        return this.store.createFile(info);
      }
      throw error;
    });
  }

  private readRecord(key: string): Promise<CacheRecord | null> {
    return this.context.vault.read<CacheRecord>(key).catch(() => null);
  }

  private writeRecord(key: string, record: CacheRecord): Promise<void> {
    return this.context.vault.write({ [key]: record });
  }
}
