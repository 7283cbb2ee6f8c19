import { chunk, differenceBy, noop } from 'es-toolkit';

import { getStorageFailure } from '../../device/errors';
import type { DraftAttachment, IncomingFile } from '../../models/attachments';
import type { AttachResult, NameConflict } from '../../models/outbox';
import type { MailboxSession } from '../api/mailboxSession';
import { getSafeFileName } from '../attachments/fileNames';
import { addMissingExtension } from '../attachments/fileTypes';
import type { OutgoingFiles } from '../attachments/outgoingFiles';
import { SerialQueue } from '../state/serialQueue';
import {
  appendAttachments,
  isFileNameTaken,
  partitionByLimits,
  renameAttachments,
  replaceAttachments,
} from './attachmentList';
import { repairCourtFileNames } from './courtFileNames';
import { isValidFileName } from './draftValidation';
import type { OutboxStore } from './outboxStore';

/** Bounds how often the list is rewritten while many files are attached. */
const FILES_PER_WRITE = 50;

/** Edits the attachments of drafts. Commands fail like those of `Drafts`. */
export class DraftFiles {
  private readonly sealing = new SerialQueue();

  constructor(
    private readonly store: OutboxStore,
    private readonly outgoingFiles: OutgoingFiles,
    private readonly session: MailboxSession,
  ) {}

  /**
   * Seals the files into the draft. A file whose name is in use gets a numbered
   * one, so that it is safe before the user is asked about the conflict.
   */
  async attachFiles(
    draftId: string,
    files: readonly IncomingFile[],
  ): Promise<AttachResult> {
    if (files.length === 0) {
      return { rejectedFiles: [], conflicts: [] };
    }
    this.store.getEditableItem(draftId);
    this.addPendingFileCount(draftId, files.length);
    try {
      return await this.sealing.run(() => this.sealFiles(draftId, files));
    } finally {
      this.addPendingFileCount(draftId, -files.length);
    }
  }

  /** Renames a document's signatures with it. Returns the error, if any. */
  renameFile(
    draftId: string,
    attachmentId: string,
    fileName: string,
  ): 'invalid_name' | 'name_taken' | null {
    const { attachments } = this.store.getEditableItem(draftId);
    const file = attachments.find(({ id }) => id === attachmentId);
    if (!file || !isValidFileName(fileName)) {
      return 'invalid_name';
    }
    const newName = getSafeFileName(
      addMissingExtension({ ...file, fileName: fileName.trim() }),
    );
    if (isFileNameTaken(attachments, attachmentId, newName)) {
      return 'name_taken';
    }
    const namesById = new Map([[attachmentId, newName]]);
    const renamed = renameAttachments(attachments, namesById);
    void this.saveAttachments(draftId, renamed);
    return null;
  }

  repairFileNames(draftId: string): void {
    const { attachments } = this.store.getEditableItem(draftId);
    void this.saveAttachments(draftId, repairCourtFileNames(attachments));
  }

  replaceFiles(
    draftId: string,
    conflicts: readonly NameConflict[],
  ): Promise<void> {
    const { attachments } = this.store.getEditableItem(draftId);
    const replaced = replaceAttachments(attachments, conflicts);
    return this.saveAttachments(draftId, replaced);
  }

  removeFile(draftId: string, attachmentId: string): Promise<void> {
    const { attachments } = this.store.getEditableItem(draftId);
    const remaining = attachments.filter(({ id }) => id !== attachmentId);
    return this.saveAttachments(draftId, remaining);
  }

  waitForSealing(): Promise<void> {
    return this.sealing.run(() => Promise.resolve());
  }

  private async sealFiles(
    draftId: string,
    files: readonly IncomingFile[],
  ): Promise<AttachResult> {
    const initialFiles = this.store.findItem(draftId)?.attachments ?? [];
    const initialIds = new Set(initialFiles.map(({ id }) => id));
    const { acceptedFiles, rejectedFiles } = partitionByLimits(
      initialFiles,
      files,
      this.session.getSnapshot().limits,
    );
    const conflicts: NameConflict[] = [];
    for (const batch of chunk(acceptedFiles, FILES_PER_WRITE)) {
      const sealedFiles: DraftAttachment[] = [];
      for (const file of batch) {
        try {
          sealedFiles.push(await this.outgoingFiles.sealFile(file));
        } catch (error) {
          const reason = getStorageFailure(error);
          rejectedFiles.push({ fileName: file.fileName, reason });
        }
      }
      const item = this.store.findItem(draftId);
      if (!item) {
        // The draft was discarded meanwhile.
        await this.outgoingFiles.removeFiles(sealedFiles).catch(noop);
        return { rejectedFiles: [], conflicts: [] };
      }
      const appended = appendAttachments(item.attachments, sealedFiles);
      // A file of an earlier batch must not be offered for replacement.
      conflicts.push(
        ...appended.conflicts.filter(each => initialIds.has(each.existingId)),
      );
      await this.saveAttachments(draftId, appended.attachments);
    }
    return { rejectedFiles, conflicts };
  }

  /** Deletes a dropped file only once the list on disk no longer has it. */
  private saveAttachments(
    draftId: string,
    attachments: readonly DraftAttachment[],
  ): Promise<void> {
    const previous = this.store.findItem(draftId)?.attachments ?? [];
    const dropped = differenceBy(previous, attachments, ({ id }) => id);
    return this.store
      .saveItem(draftId, { attachments })
      .then(() => this.outgoingFiles.removeFiles(dropped))
      .catch(noop);
  }

  private addPendingFileCount(draftId: string, count: number): void {
    const previousCount = this.store.findItem(draftId)?.pendingFileCount ?? 0;
    this.store.updateItem(draftId, {
      pendingFileCount: previousCount + count,
      isPristine: false,
    });
  }
}
