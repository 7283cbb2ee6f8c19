import { StorageError } from '../../device/errors';
import type { PlainFile } from '../../device/files';
import {
  type FileSource,
  getMessageFile,
  type MessageFile,
} from '../../models/attachments';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { throwIfCancelled } from '../state/cancellation';
import { fetchReport } from './attachmentApi';
import type { AttachmentCache } from './attachmentCache';
import { copyChunks } from './copyChunks';
import { FileNameSet, getSafeFileName } from './fileNames';
import { addMissingExtension, PDF_MIME_TYPE } from './fileTypes';
import type { OutgoingFiles } from './outgoingFiles';
import type { SealedFile } from './sealedFile';

export interface PlainCopy extends PlainFile {
  sizeBytes: number;
}

/** The parts of a `Mailbox` that hold files. */
export interface MailboxFiles {
  context: MailboxContext;
  attachments: AttachmentCache;
  outgoingFiles: OutgoingFiles;
}

/** Decrypts files into one directory of `PlainCopies`, under safe and distinct names. */
export class PlainFileWriter {
  private readonly takenNames = new FileNameSet();

  constructor(
    private readonly mailbox: MailboxFiles,
    private readonly directory: string,
    private readonly signal: AbortSignal,
  ) {}

  async writeFile(source: FileSource, fileName: string): Promise<PlainCopy> {
    const file = await this.writeSource(source, fileName);
    this.takenNames.add(file.fileName);
    return file;
  }

  private async writeSource(
    source: FileSource,
    fileName: string,
  ): Promise<PlainCopy> {
    if (source.type === 'report') {
      return this.writeReport(source.messageId, source.language, fileName);
    }
    const messageFile = getMessageFile(source);
    if (messageFile) {
      return this.writeCached(messageFile, fileName);
    }
    const { attachment } = source;
    return this.decryptFile(
      await this.mailbox.outgoingFiles.openFile(attachment),
      this.getDestination(fileName, attachment.mimeType),
      this.signal,
    );
  }

  private writeCached(
    { messageId, attachment }: MessageFile,
    fileName: string,
  ): Promise<PlainCopy> {
    return this.mailbox.attachments.readFile(
      messageId,
      attachment,
      this.signal,
      (file, mimeType, signal) =>
        this.decryptFile(file, this.getDestination(fileName, mimeType), signal),
    );
  }

  /** A report changes with every answer, so it is never cached. */
  private async writeReport(
    messageId: string,
    language: string,
    fileName: string,
  ): Promise<PlainCopy> {
    const { context } = this.mailbox;
    const bytes = await fetchReport(context, messageId, language, this.signal);
    const destination = this.getDestination(fileName, PDF_MIME_TYPE);
    await context.services.files.writeFile(destination.path, bytes);
    return { ...destination, sizeBytes: bytes.length };
  }

  private async decryptFile(
    file: SealedFile,
    destination: PlainFile,
    signal: AbortSignal,
  ): Promise<PlainCopy> {
    const { files } = this.mailbox.context.services;
    await files.writeFile(destination.path, new Uint8Array());
    await copyChunks(
      file.chunkCount,
      index => file.readChunk(index),
      (_index, chunk) => {
        throwIfCancelled(signal);
        return files.appendFile(destination.path, chunk);
      },
    );
    // The system can purge the cache directory between two appends.
    if ((await files.getSize(destination.path)) !== file.sizeBytes) {
      throw new StorageError('io');
    }
    return { ...destination, sizeBytes: file.sizeBytes };
  }

  private getDestination(requestedName: string, mimeType: string): PlainFile {
    const safeName = getSafeFileName(
      addMissingExtension({ fileName: requestedName, mimeType }),
    );
    const fileName = this.takenNames.getUniqueName(safeName);
    return { path: `${this.directory}/${fileName}`, fileName, mimeType };
  }
}
