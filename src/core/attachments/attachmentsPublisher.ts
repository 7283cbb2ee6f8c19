import { isEqual, mapValues } from 'es-toolkit';

import type {
  AttachmentsState,
  FileState,
  MessageFile,
  MessageFiles,
} from '../../models/attachments';
import { SnapshotPublisher } from '../state/snapshotPublisher';

export const REMOTE: FileState = { status: 'remote' };

export const INITIAL_MESSAGE_FILES: MessageFiles = {
  fileStates: {},
  openedIds: [],
  isSavingForOffline: false,
};

/** The immutable updates of `AttachmentsState`. */
export abstract class AttachmentsPublisher extends SnapshotPublisher<AttachmentsState> {
  protected constructor() {
    super({ byMessageId: {}, lastExport: null });
  }

  protected getMessageFiles(messageId: string): MessageFiles {
    return this.getSnapshot().byMessageId[messageId] ?? INITIAL_MESSAGE_FILES;
  }

  protected publishMessage(
    messageId: string,
    changes: Partial<MessageFiles>,
  ): void {
    const files = { ...this.getMessageFiles(messageId), ...changes };
    this.publish({
      byMessageId: { ...this.getSnapshot().byMessageId, [messageId]: files },
    });
  }

  protected publishFile(
    { messageId, attachment }: Omit<MessageFile, 'type'>,
    state: FileState,
  ): void {
    const { fileStates } = this.getMessageFiles(messageId);
    if (!isEqual(fileStates[attachment.id], state)) {
      this.publishMessage(messageId, {
        fileStates: { ...fileStates, [attachment.id]: state },
      });
    }
  }

  protected publishAllAsRemote(): void {
    this.publish({
      byMessageId: mapValues(this.getSnapshot().byMessageId, files => ({
        ...files,
        fileStates: mapValues(files.fileStates, () => REMOTE),
      })),
    });
  }
}
