import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { PlainFile } from '../../device/files';
import {
  type ExportRequest,
  type ExportResult,
  type FileSource,
  getSourceFileName,
} from '../../models/attachments';
import { throwIfCancelled } from '../state/cancellation';
import type { CopyPurpose, PlainCopies } from './plainCopies';
import {
  type MailboxFiles,
  type PlainCopy,
  PlainFileWriter,
} from './plainFileWriter';

export interface PreviewCopy extends PlainCopy {
  /** For `Image`; the PDF view takes the path. */
  uri: string;
}

interface ExportOptions {
  signal: AbortSignal;
  /** Called before the system's dialog opens. */
  onPrepared: () => void;
}

/** Makes one mailbox's sealed files readable, for the preview and for other apps. */
export class FileAccess {
  constructor(
    private readonly mailbox: MailboxFiles,
    private readonly plainCopies: PlainCopies,
  ) {}

  /** The copy exists until `signal` aborts. */
  openPreview(source: FileSource, signal: AbortSignal): Promise<PreviewCopy> {
    const { files } = this.mailbox.context.services;
    return this.writeCopies('preview', signal, async (writer, directory) => {
      // The PDF view parses its path as a URI, so the real name stays out of it.
      const file = await writer.writeFile(source, createUuid());
      const uri = await files.getUri(file.path);
      signal.addEventListener('abort', () => {
        void this.plainCopies.removeDirectory(directory);
      });
      return { ...file, fileName: getSourceFileName(source), uri };
    });
  }

  /** Hands over all files or none. */
  async exportFiles(
    { target, sources }: ExportRequest,
    { signal, onPrepared }: ExportOptions,
  ): Promise<ExportResult> {
    const { attachments } = this.mailbox;
    const messageFiles = sources.filter(source => source.type === 'message');
    const messageId = messageFiles[0]?.messageId;
    const prepared = await this.writeCopies(
      'share',
      signal,
      async (writer, directory) => {
        const copies: PlainFile[] = [];
        for (const source of sources) {
          copies.push(
            await writer.writeFile(source, getSourceFileName(source)),
          );
        }
        if (messageId) {
          // Recorded now: the system can end this app while the other one is open.
          await attachments.recordExport(messageId).catch(noop);
        }
        return { copies, directory };
      },
    );
    onPrepared();
    const result = await this.plainCopies.runDialog(prepared.directory, () =>
      this.openDialog(target, prepared.copies),
    );
    if (messageId && (result === 'opened' || result === 'saved')) {
      const attachmentIds = messageFiles.map(file => file.attachment.id);
      await attachments.markOpened(messageId, attachmentIds).catch(noop);
    }
    return result;
  }

  private async openDialog(
    target: ExportRequest['target'],
    files: PlainFile[],
  ): Promise<ExportResult> {
    const { sharing } = this.mailbox.context.services;
    const [file] = files;
    if (file && target === 'save') {
      return sharing.saveFile(file);
    }
    if (file && target === 'view' && sharing.viewFile) {
      return sharing.viewFile(file);
    }
    await sharing.shareFiles(files);
    return 'opened';
  }

  /** Leaves no copy behind if `write` fails or is cancelled. */
  private async writeCopies<Result>(
    purpose: CopyPurpose,
    signal: AbortSignal,
    write: (writer: PlainFileWriter, directory: string) => Promise<Result>,
  ): Promise<Result> {
    const { mailbox, plainCopies } = this;
    const { accountId } = mailbox.context;
    const directory = await plainCopies.createDirectory(purpose, accountId);
    try {
      const writer = new PlainFileWriter(mailbox, directory, signal);
      const result = await write(writer, directory);
      throwIfCancelled(signal);
      return result;
    } catch (error) {
      await plainCopies.removeDirectory(directory);
      throw error;
    }
  }
}
