import type { MessageMove } from '../core/sync/mailActions';
import { INITIAL_MAIL_STATE } from '../core/sync/mailSync';
import type { MailMessage, MailState, SyncFailure } from '../models/mail';
import { selectIsOffline } from './connection';
import type { RootState } from './rootReducer';
import { createMailboxSlice } from './snapshotSlice';
import { createMailboxThunk } from './thunks';

export const mailSlice = createMailboxSlice<MailState>('mail');

export function selectMail(state: RootState, accountId: string): MailState {
  return state.mail[accountId] ?? INITIAL_MAIL_STATE;
}

export function selectMessage(
  state: RootState,
  accountId: string,
  messageId: string,
): MailMessage | undefined {
  return selectMail(state, accountId).messages.byId.get(messageId);
}

/** Null while pending actions are merely on their way to the backend. */
export function selectQueueFailure(
  state: RootState,
  accountId: string,
): SyncFailure | null {
  if (selectIsOffline(state)) {
    return 'offline';
  }
  const { actionFailure, syncFailure } = selectMail(state, accountId);
  const failure = syncFailure ?? actionFailure;
  // Other calls succeed, so a request without a response is not "offline".
  return failure === 'offline' ? 'server' : failure;
}

export const refreshMailbox = createMailboxThunk(({ sync }) => sync.refresh());

export const loadMessageContent = createMailboxThunk(
  ({ sync }, messageId: string) => sync.contents.loadContent(messageId),
);

export const readCachedContent = createMailboxThunk(
  ({ sync }, messageId: string) => sync.contents.readContent(messageId),
);

export const moveMessages = createMailboxThunk(
  ({ sync }, moves: readonly MessageMove[]) => sync.actions.moveMessages(moves),
);

export const trashMessages = createMailboxThunk(
  ({ sync }, messageIds: readonly string[]) =>
    sync.actions.trashMessages(messageIds),
);

export const markMessagesRead = createMailboxThunk(
  ({ sync }, messageIds: readonly string[], read: boolean) =>
    sync.actions.markMessagesRead(messageIds, read),
);

export const confirmReceipt = createMailboxThunk(
  ({ sync }, messageId: string, receivedOn: string) =>
    sync.actions.confirmReceipt(messageId, receivedOn),
);

export const rejectReceipt = createMailboxThunk(
  ({ sync }, messageId: string, reason: string) =>
    sync.actions.rejectReceipt(messageId, reason),
);

export const discardAction = createMailboxThunk(({ sync }, actionId: string) =>
  sync.actions.discardAction(actionId),
);

export const dismissNotices = createMailboxThunk(
  ({ sync }, noticeIds: readonly string[]) =>
    sync.actions.dismissNotices(noticeIds),
);

export const deleteMessages = createMailboxThunk(
  ({ sync }, messageIds: readonly string[]) =>
    sync.onlineEdits.deleteMessages(messageIds),
);

export const createFolder = createMailboxThunk(
  ({ sync }, name: string, parentId: string | null) =>
    sync.onlineEdits.createFolder(name, parentId),
);

export const renameFolder = createMailboxThunk(
  ({ sync }, folderId: string, name: string) =>
    sync.onlineEdits.renameFolder(folderId, name),
);

export const deleteFolder = createMailboxThunk(({ sync }, folderId: string) =>
  sync.onlineEdits.deleteFolder(folderId),
);
