import type { Attachment } from '@siegelpost/contract';
import { chunk } from 'es-toolkit';

import type { FileState } from '../../models/attachments';
import type { MailboxContext } from '../mailbox/mailboxContext';
import {
  CancelledError,
  throwIfCancelled,
  waitUnlessCancelled,
} from '../state/cancellation';
import { AttachmentHistory } from './attachmentHistory';
import { AttachmentsPublisher, REMOTE } from './attachmentsPublisher';
import { type CachedFile, CachedFiles } from './cachedFiles';
import { CorruptFileError, getFileFailure, isErrorOfOneFile } from './errors';
import type { SealedFile } from './sealedFile';
import { TaskGroup } from './taskGroup';

const STATE_BATCH_SIZE = 50;

type FileReader<Result> = (
  file: SealedFile,
  mimeType: string,
  signal: AbortSignal,
) => Promise<Result>;

interface FileTask {
  type: 'request' | 'prefetch';
  messageId: string;
  attachment: Attachment;
}

type Task = FileTask | { type: 'loadStates' | 'saveAll'; messageId: string };

function isTaskOfFile(task: Task, messageId: string, id: string): boolean {
  return (
    'attachment' in task &&
    task.messageId === messageId &&
    task.attachment.id === id
  );
}

/** The attachments of one mailbox's messages: their downloads and their state. */
export class AttachmentCache extends AttachmentsPublisher {
  private readonly files: CachedFiles;
  private readonly history: AttachmentHistory;
  private readonly tasks = new TaskGroup<Task>();
  private clearing: Promise<void> | undefined;

  constructor(private readonly context: MailboxContext) {
    super();
    this.files = new CachedFiles(context);
    this.history = new AttachmentHistory(context.vault);
  }

  async load(): Promise<void> {
    this.publish({ lastExport: await this.history.readLastExport() });
  }

  /** Publishes the stored state of a message's files. Reads from disk only. */
  loadFileStates(
    messageId: string,
    attachments: readonly Attachment[],
  ): Promise<void> {
    const task: Task = { type: 'loadStates', messageId };
    return this.tasks.runTask(task, undefined, async signal => {
      const openedIds = await this.history.readOpenedIds(messageId);
      this.publishMessage(messageId, { openedIds });
      const { fileStates } = this.getMessageFiles(messageId);
      const unknownFiles = attachments.filter(({ id }) => !fileStates[id]);
      for (const batch of chunk(unknownFiles, STATE_BATCH_SIZE)) {
        throwIfCancelled(signal);
        await this.loadStateBatch(messageId, batch);
      }
    });
  }

  /** Downloads the file if it is not cached, or if `read` finds it corrupt. */
  readFile<Result>(
    messageId: string,
    attachment: Attachment,
    signal: AbortSignal,
    read: FileReader<Result>,
  ): Promise<Result> {
    const task: FileTask = { type: 'request', messageId, attachment };
    return this.runFileTask(task, signal, async taskSignal => {
      const readCachedFile = async (file: CachedFile): Promise<Result> =>
        read(await this.files.openFile(file), file.mimeType, taskSignal);
      try {
        return await readCachedFile(await this.ensureCached(task, taskSignal));
      } catch (error) {
        if (!(error instanceof CorruptFileError)) {
          throw error;
        }
        return readCachedFile(await this.download(task, taskSignal));
      }
    });
  }

  async downloadFile(
    messageId: string,
    attachment: Attachment,
    signal?: AbortSignal,
  ): Promise<void> {
    const task: FileTask = { type: 'request', messageId, attachment };
    await this.runFileTask(task, signal, taskSignal =>
      this.ensureCached(task, taskSignal),
    );
  }

  async saveForOffline(
    messageId: string,
    attachments: readonly Attachment[],
  ): Promise<void> {
    const task: Task = { type: 'saveAll', messageId };
    this.publishMessage(messageId, { isSavingForOffline: true });
    try {
      await this.tasks.runTask(task, undefined, signal =>
        this.downloadFiles(messageId, attachments, signal),
      );
    } finally {
      this.publishMessage(messageId, { isSavingForOffline: false });
    }
  }

  /** Resolves early if the user takes the download over or cancels it. */
  async prefetch(
    messageId: string,
    attachment: Attachment,
    signal: AbortSignal,
  ): Promise<void> {
    const task: FileTask = { type: 'prefetch', messageId, attachment };
    await this.runFileTask(task, signal, taskSignal =>
      this.ensureCached(task, taskSignal),
    ).catch((error: unknown) => {
      if (signal.aborted || !(error instanceof CancelledError)) {
        throw error;
      }
    });
  }

  /** The stored chunks remain, so that a later download resumes. */
  cancelDownload(messageId: string, attachmentId: string): Promise<void> {
    return this.tasks.cancelTasks(task =>
      isTaskOfFile(task, messageId, attachmentId),
    );
  }

  cancelSaveForOffline(messageId: string): Promise<void> {
    return this.tasks.cancelTasks(
      task => task.type === 'saveAll' && task.messageId === messageId,
    );
  }

  async markOpened(messageId: string, attachmentIds: string[]): Promise<void> {
    const openedIds = await this.history.addOpenedIds(messageId, attachmentIds);
    this.publishMessage(messageId, { openedIds });
  }

  recordExport(messageId: string): Promise<void> {
    const exportedAt = this.context.serverClock.getTime();
    const lastExport = { messageId, exportedAt };
    this.publish({ lastExport });
    return this.history.saveLastExport(lastExport);
  }

  /** Deletes the files of every message for which `hasMessage` is false. */
  async retainMessages(
    hasMessage: (messageId: string) => boolean,
  ): Promise<void> {
    await this.tasks.cancelTasks(task => !hasMessage(task.messageId));
    await this.files.retainMessages(hasMessage);
    await this.history.retainMessages(hasMessage);
  }

  getSizeBytes(): Promise<number> {
    return this.files.getSizeBytes();
  }

  clearCache(): Promise<void> {
    this.clearing = this.removeAllFiles();
    return this.clearing;
  }

  close(): Promise<void> {
    return this.tasks.close();
  }

  /** A failure of one file is thrown last, so that it keeps no other from loading. */
  private async downloadFiles(
    messageId: string,
    attachments: readonly Attachment[],
    signal: AbortSignal,
  ): Promise<void> {
    let fileError: Error | undefined;
    for (const attachment of attachments) {
      try {
        await this.downloadFile(messageId, attachment, signal);
      } catch (error) {
        if (!isErrorOfOneFile(error)) {
          throw error;
        }
        fileError ??= error;
      }
    }
    if (fileError) {
      throw fileError;
    }
  }

  private async removeAllFiles(): Promise<void> {
    await this.tasks.cancelTasks(() => true);
    this.publishAllAsRemote();
    await this.files.removeAll();
  }

  /** Runs one task per file at a time. A new task preempts a prefetch. */
  private runFileTask<Result>(
    task: FileTask,
    signal: AbortSignal | undefined,
    run: (taskSignal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const isSameFile = (other: Task): boolean =>
      isTaskOfFile(other, task.messageId, task.attachment.id);
    void this.tasks.cancelTasks(
      other => isSameFile(other) && other.type === 'prefetch',
    );
    const earlierWork = Promise.allSettled([
      this.clearing,
      this.tasks.waitForTasks(isSameFile),
    ]);
    return this.tasks.runTask(task, signal, async taskSignal => {
      await waitUnlessCancelled(earlierWork, taskSignal);
      return run(taskSignal);
    });
  }

  private async ensureCached(
    task: FileTask,
    signal: AbortSignal,
  ): Promise<CachedFile> {
    const file = await this.files.findFile(task.messageId, task.attachment);
    if (!file) {
      return this.download(task, signal);
    }
    this.publishFile(task, { status: 'cached', mimeType: file.mimeType });
    return file;
  }

  private async download(
    task: FileTask,
    signal: AbortSignal,
  ): Promise<CachedFile> {
    const { type, messageId, attachment } = task;
    try {
      const file = await this.files.downloadFile(messageId, attachment, {
        signal,
        isPrefetch: type === 'prefetch',
        onProgress: receivedBytes =>
          this.publishFile(task, { status: 'loading', receivedBytes }),
      });
      this.publishFile(task, { status: 'cached', mimeType: file.mimeType });
      return file;
    } catch (error) {
      const isSilent = type === 'prefetch' || error instanceof CancelledError;
      const failure = getFileFailure(error);
      this.publishFile(task, isSilent ? REMOTE : { status: 'failed', failure });
      throw error;
    }
  }

  private async loadStateBatch(
    messageId: string,
    attachments: readonly Attachment[],
  ): Promise<void> {
    const storedStates: Record<string, FileState> = {};
    for (const attachment of attachments) {
      const file = await this.files.findFile(messageId, attachment);
      storedStates[attachment.id] = file
        ? { status: 'cached', mimeType: file.mimeType }
        : REMOTE;
    }
    // A state that a download has published in the meantime is newer.
    const { fileStates } = this.getMessageFiles(messageId);
    this.publishMessage(messageId, {
      fileStates: { ...storedStates, ...fileStates },
    });
  }
}
