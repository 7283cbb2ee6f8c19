import { noop } from 'es-toolkit';

import { HOUR_MS } from '../../constants/time';
import type { DraftAttachment } from '../../models/attachments';
import { ApiError, hasErrorCode } from '../api/errors';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { postPart } from './attachmentApi';
import { ChecksumError } from './errors';
import {
  getOutgoingKey,
  type OutgoingRecord,
  readUploadState,
  type UploadState,
} from './fileRecords';
import { PartSizer } from './partSizer';
import { CHUNK_BYTES, type SealedFile } from './sealedFile';
import type { SealedFileStore } from './sealedFileStore';

/** The backend keeps an unsent upload for 24 hours; the rest is a margin. */
const MAX_UPLOAD_AGE_MS = 23 * HOUR_MS;

interface FileUploadOptions {
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

async function readPart(
  file: SealedFile,
  offset: number,
  maxPartBytes: number,
): Promise<Uint8Array> {
  const part = new Uint8Array(Math.min(maxPartBytes, file.sizeBytes - offset));
  for (let start = 0; start < part.length; start += CHUNK_BYTES) {
    part.set(await file.readChunk((offset + start) / CHUNK_BYTES), start);
  }
  return part;
}

/** One attempt to upload a sealed file, from the last part that the backend stored. */
export class FileUpload {
  private upload: UploadState | null = null;
  private canRestart = true;

  constructor(
    private readonly context: MailboxContext,
    private readonly store: SealedFileStore,
    private readonly attachment: DraftAttachment,
    private readonly options: FileUploadOptions,
  ) {}

  /** Resolves with the backend's id of the complete upload. */
  async run(): Promise<string> {
    const { serverClock, services, vault } = this.context;
    const { id: fileId, sizeBytes } = this.attachment;
    const stored = await readUploadState(vault, fileId);
    if (
      stored &&
      serverClock.getTime() - stored.startedAt < MAX_UPLOAD_AGE_MS
    ) {
      this.upload = stored;
    }

    const file = await this.store.openFile({ fileId, sizeBytes });
    const partSizer = new PartSizer(services.clock);
    while (this.upload?.receivedBytes !== sizeBytes) {
      this.options.onProgress(this.upload?.receivedBytes ?? 0);
      const upload = await partSizer
        .transferPart(maxPartBytes => this.sendPart(file, maxPartBytes))
        .catch((error: unknown) => this.recoverUpload(error));
      await this.saveUpload(upload);
    }
    this.options.onProgress(sizeBytes);
    return this.upload.uploadId;
  }

  private async sendPart(
    file: SealedFile,
    maxPartBytes: number,
  ): Promise<UploadState> {
    const { upload } = this;
    const offset = upload?.receivedBytes ?? 0;
    const { id, receivedBytes, sha256 } = await postPart(
      this.context,
      upload ? { id: upload.uploadId, offset } : { size: file.sizeBytes },
      await readPart(file, offset, maxPartBytes),
      this.options.signal,
    );
    if (sha256 !== null && sha256 !== this.attachment.sha256) {
      await this.saveUpload(null);
      throw new ChecksumError('sha256');
    }
    const startedAt = upload?.startedAt ?? this.context.serverClock.getTime();
    return { uploadId: id, receivedBytes, startedAt };
  }

  /** Returns the state from which to continue, or rethrows `error`. */
  private recoverUpload(error: unknown): UploadState | null {
    if (!this.upload || !(error instanceof ApiError)) {
      throw error;
    }
    // The backend stored a part whose response was lost.
    const { receivedBytes = this.upload.receivedBytes } = error.body;
    if (receivedBytes !== this.upload.receivedBytes) {
      return { ...this.upload, receivedBytes };
    }
    const isExpired =
      hasErrorCode(error, 'not_found') ||
      hasErrorCode(error, 'attachment_invalid');
    if (isExpired && this.canRestart) {
      this.canRestart = false;
      return null;
    }
    throw error;
  }

  private async saveUpload(upload: UploadState | null): Promise<void> {
    this.upload = upload;
    const record: OutgoingRecord = { upload };
    // A full disk must not stop a send; it only loses the point to resume from.
    await this.context.vault
      .write({ [getOutgoingKey(this.attachment.id)]: record })
      .catch(noop);
  }
}
