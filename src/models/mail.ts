import type { Folder, Message, MessageSummary } from '@siegelpost/contract';

import type { ActionNotice, PendingAction } from './pendingAction';
import type { ShardedMap } from './shardedMap';

/** A message as screens show it: the backend's row with pending actions applied. */
export interface MailMessage extends MessageSummary {
  /** `ackState` comes from an answer that the backend has not confirmed. */
  isAnswerPending?: true;
}

export type MessageContent = Pick<Message, 'body' | 'attachments'>;

/** An unchanged row or list keeps its identity between snapshots. */
export interface MessageIndex {
  byId: ShardedMap<MailMessage>;
  /** Newest first. */
  byFolderId: ReadonlyMap<string, readonly MailMessage[]>;
  /** Messages of all folders that await an answer, oldest first. */
  openReceipts: readonly MailMessage[];
}

export type SyncFailure =
  'offline' | 'server' | 'authentication' | 'disk_full' | 'storage';

export interface MailState {
  /** Folders, counts, the queue, open receipts and the newest rows are read. */
  isLoaded: boolean;
  /** Empty until the first sync. */
  folders: readonly Folder[];
  messages: MessageIndex;
  /** Folders that may have rows which are not in `messages` yet. */
  incompleteFolderIds: readonly string[];
  pendingActions: readonly PendingAction[];
  /** The receipt answers among `pendingActions`. */
  pendingAnswers: readonly PendingAction[];
  notices: readonly ActionNotice[];
  /** Why the last replay of `pendingActions[0]` failed. */
  actionFailure: SyncFailure | null;
  /** Why the last sync stopped early. */
  syncFailure: SyncFailure | null;
  lastSyncAt: string | null;
}
