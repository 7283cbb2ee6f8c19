import type { Attachment } from '@siegelpost/contract';

import { INITIAL_MESSAGE_FILES } from '../core/attachments/attachmentsPublisher';
import { FileAccess } from '../core/attachments/fileAccess';
import { claimShareBackHint } from '../core/attachments/shareBackHint';
import type { Core } from '../core/createCore';
import type {
  AttachmentsState,
  FileExport,
  FileState,
  MessageAttachments,
  MessageFile,
  MessageFiles,
} from '../models/attachments';
import type { RootState } from './rootReducer';
import { createMailboxSlice } from './snapshotSlice';
import { createCoreThunk, createMailboxThunk } from './thunks';

export const attachmentsSlice =
  createMailboxSlice<AttachmentsState>('attachments');

export function selectMessageFiles(
  state: RootState,
  accountId: string,
  messageId: string,
): MessageFiles {
  const files = state.attachments[accountId]?.byMessageId[messageId];
  return files ?? INITIAL_MESSAGE_FILES;
}

export function selectFileState(
  state: RootState,
  accountId: string,
  { messageId, attachment }: MessageFile,
): FileState | undefined {
  const { fileStates } = selectMessageFiles(state, accountId, messageId);
  return fileStates[attachment.id];
}

export function selectReceivedBytes(
  state: RootState,
  accountId: string,
  file: MessageFile,
): number {
  const fileState = selectFileState(state, accountId, file);
  if (fileState?.status === 'loading') {
    return fileState.receivedBytes;
  }
  return fileState?.status === 'cached' ? file.attachment.sizeBytes : 0;
}

/** The attachments that need a connection to open. */
export function selectMissingFiles(
  state: RootState,
  { accountId, messageId, attachments }: MessageAttachments,
): Attachment[] {
  const { fileStates } = selectMessageFiles(state, accountId, messageId);
  return attachments.filter(
    ({ id, sizeBytes }) => sizeBytes > 0 && fileStates[id]?.status !== 'cached',
  );
}

export function selectOfflineStatus(
  state: RootState,
  message: MessageAttachments,
): 'unknown' | 'incomplete' | 'saving' | 'complete' {
  const files = selectMessageFiles(state, message.accountId, message.messageId);
  if (files.isSavingForOffline) {
    return 'saving';
  }
  if (message.attachments.some(({ id }) => !files.fileStates[id])) {
    return 'unknown';
  }
  return selectMissingFiles(state, message).length > 0
    ? 'incomplete'
    : 'complete';
}

/** The message from which a file last went to another app. */
export function selectLastExport(
  state: RootState,
  accountId: string,
): FileExport | null {
  return state.attachments[accountId]?.lastExport ?? null;
}

export const loadFileStates = createMailboxThunk(
  ({ attachments }, messageId: string, files: readonly Attachment[]) =>
    attachments.loadFileStates(messageId, files),
);

export const downloadFile = createMailboxThunk(
  ({ attachments }, messageId: string, file: Attachment) =>
    attachments.downloadFile(messageId, file),
);

export const cancelDownload = createMailboxThunk(
  ({ attachments }, messageId: string, attachmentId: string) =>
    attachments.cancelDownload(messageId, attachmentId),
);

export const saveForOffline = createMailboxThunk(
  ({ attachments }, messageId: string, files: readonly Attachment[]) =>
    attachments.saveForOffline(messageId, files),
);

export const cancelSaveForOffline = createMailboxThunk(
  ({ attachments }, messageId: string) =>
    attachments.cancelSaveForOffline(messageId),
);

export const markOpened = createMailboxThunk(
  ({ attachments }, messageId: string, attachmentId: string) =>
    attachments.markOpened(messageId, [attachmentId]),
);

function createFileAccess(core: Core, accountId: string): FileAccess {
  return new FileAccess(core.getMailbox(accountId), core.plainCopies);
}

export const openPreview = createCoreThunk(
  (core, accountId: string, ...args: Parameters<FileAccess['openPreview']>) =>
    createFileAccess(core, accountId).openPreview(...args),
);

export const exportFiles = createCoreThunk(
  (core, accountId: string, ...args: Parameters<FileAccess['exportFiles']>) =>
    createFileAccess(core, accountId).exportFiles(...args),
);

export const claimHint = createCoreThunk(core =>
  claimShareBackHint(core.context.services.keyValueStore),
);
