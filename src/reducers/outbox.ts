import { createSelector } from '@reduxjs/toolkit';
import type { Attachment, DirectoryEntry } from '@siegelpost/contract';
import { orderBy } from 'es-toolkit';

import type { Mailbox } from '../core/mailbox/mailbox';
import { EMPTY_DRAFT } from '../core/outbox/drafts';
import { INITIAL_OUTBOX_STATE } from '../core/outbox/outboxStore';
import type { IncomingBatch } from '../models/attachments';
import type {
  AttachResult,
  Draft,
  DraftTemplate,
  FileSource,
  NameConflict,
  OutboxItem,
  OutboxState,
  RejectedFile,
} from '../models/outbox';
import type { RootState } from './rootReducer';
import { createMailboxSlice } from './snapshotSlice';
import { createCoreThunk, createMailboxThunk } from './thunks';

export const outboxSlice = createMailboxSlice<OutboxState>('outbox');

export function selectOutbox(state: RootState, accountId: string): OutboxState {
  return state.outbox[accountId] ?? INITIAL_OUTBOX_STATE;
}

export function selectOutboxItem(
  state: RootState,
  accountId: string,
  draftId: string,
): OutboxItem | undefined {
  return selectOutbox(state, accountId).items.get(draftId);
}

export function selectDraft(
  state: RootState,
  accountId: string,
  draftId: string,
): Draft {
  return selectOutboxItem(state, accountId, draftId)?.draft ?? EMPTY_DRAFT;
}

function wasSendRequested({ state, error }: OutboxItem): boolean {
  return state === 'sending' || error !== null;
}

/** The Drafts folder: items that the user tried to send, then newest first. */
export const selectDrafts: (
  state: RootState,
  accountId: string,
) => readonly OutboxItem[] = createSelector(
  (state: RootState, accountId: string) => selectOutbox(state, accountId).items,
  items =>
    orderBy(
      [...items.values()].filter(
        item => !item.isPristine && item.state !== 'sent',
      ),
      [wasSendRequested, 'updatedAt'],
      ['desc', 'desc'],
    ),
);

export function selectDraftCount(state: RootState, accountId: string): number {
  return selectDrafts(state, accountId).length;
}

/** Items that the user tried to send and that are not known to be delivered. */
export function selectUnsentCount(state: RootState, accountId: string): number {
  return selectDrafts(state, accountId).filter(wasSendRequested).length;
}

export const createDraft = createMailboxThunk(
  ({ outbox }, template: DraftTemplate) => outbox.drafts.createDraft(template),
);

/** Resolves with null if unavailable, and never waits for a dead connection. */
export const loadContentToQuote = createMailboxThunk(
  ({ context, sync }, messageId: string) =>
    context.connectivity.getSnapshot().isOffline
      ? sync.contents.readContent(messageId)
      : sync.contents.loadContent(messageId).catch(() => null),
);

export const updateDraft = createMailboxThunk(
  ({ outbox }, draftId: string, changes: Partial<Draft>) =>
    outbox.drafts.updateDraft(draftId, changes),
);

export const addRecipients = createMailboxThunk(
  ({ outbox }, draftId: string, entries: readonly DirectoryEntry[]) =>
    outbox.drafts.addRecipients(draftId, entries),
);

export const removeRecipient = createMailboxThunk(
  ({ outbox }, draftId: string, safeId: string) =>
    outbox.drafts.removeRecipient(draftId, safeId),
);

export const saveDraft = createMailboxThunk(({ outbox }, draftId: string) =>
  outbox.drafts.saveDraft(draftId),
);

export const discardDraft = createMailboxThunk(({ outbox }, draftId: string) =>
  outbox.drafts.discardDraft(draftId),
);

export const dismissCorruptDraft = createMailboxThunk(
  ({ outbox }, draftId: string) => outbox.dismissCorruptDraft(draftId),
);

async function attachBatch(
  { outbox }: Mailbox,
  draftId: string,
  { files, failedFileNames }: IncomingBatch,
): Promise<AttachResult> {
  const result = await outbox.files.attachFiles(draftId, files);
  const failedFiles = failedFileNames.map((fileName): RejectedFile => ({
    fileName,
    reason: 'storage',
  }));
  return {
    ...result,
    rejectedFiles: [...failedFiles, ...result.rejectedFiles],
  };
}

/** One command, so that the files reach the draft even if the app locks. */
export const attachPickedFiles = createCoreThunk(
  async (core, accountId: string, draftId: string, source: FileSource) => {
    const { plainCopies } = core;
    const batch = await (source === 'files'
      ? plainCopies.pickFiles()
      : plainCopies.pickPhotos());
    try {
      return await attachBatch(core.getMailbox(accountId), draftId, batch);
    } finally {
      await plainCopies.releaseFiles(batch.files);
    }
  },
);

/** Attaches the files that other apps have shared with this one. */
export const attachIncomingFiles = createCoreThunk(
  async (core, accountId: string, draftId: string) => {
    const batch = core.incomingFiles.getSnapshot();
    const mailbox = core.getMailbox(accountId);
    const result = await attachBatch(mailbox, draftId, batch);
    await core.incomingFiles.removeFiles(batch.files);
    return result;
  },
);

export const renameDraftFile = createMailboxThunk(
  ({ outbox }, draftId: string, attachmentId: string, fileName: string) =>
    outbox.files.renameFile(draftId, attachmentId, fileName),
);

export const repairDraftFileNames = createMailboxThunk(
  ({ outbox }, draftId: string) => outbox.files.repairFileNames(draftId),
);

export const replaceDraftFiles = createMailboxThunk(
  ({ outbox }, draftId: string, conflicts: readonly NameConflict[]) =>
    outbox.files.replaceFiles(draftId, conflicts),
);

export const removeDraftFile = createMailboxThunk(
  ({ outbox }, draftId: string, attachmentId: string) =>
    outbox.files.removeFile(draftId, attachmentId),
);

export const validateDraft = createMailboxThunk(({ outbox }, draftId: string) =>
  outbox.sender.validateDraft(draftId),
);

export const sendDraft = createMailboxThunk(({ outbox }, draftId: string) =>
  outbox.sender.sendDraft(draftId),
);

export const cancelSend = createMailboxThunk(({ outbox }, draftId: string) =>
  outbox.sender.cancelSend(draftId),
);

export const settleOutboxItem = createMailboxThunk(
  ({ outbox }, draftId: string) => outbox.sender.settleItem(draftId),
);

export const checkSentFiles = createMailboxThunk(
  ({ outbox }, messageId: string, deliveredFiles: readonly Attachment[]) =>
    outbox.checkSentFiles(messageId, deliveredFiles),
);
