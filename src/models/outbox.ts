import type { Recipient } from '@siegelpost/contract';

import type { DraftAttachment, UploadProgress } from './attachments';

export type DraftRecipient = Pick<
  Recipient,
  'safeId' | 'displayName' | 'kind' | 'city'
>;

export interface Draft {
  recipients: readonly DraftRecipient[];
  subject: string;
  body: string;
  ownReference: string;
  otherReference: string;
  requestAck: boolean;
}

/** The message that a draft replies to or forwards. */
export interface DraftOrigin {
  type: 'reply' | 'forward';
  messageId: string;
  senderSafeId: string;
}

/** The initial content of a new item. */
export interface DraftTemplate {
  draft?: Partial<Draft>;
  attachments?: readonly DraftAttachment[];
  origin?: DraftOrigin;
}

export type StorageFailure = 'disk_full' | 'storage';

/** Why a send ended. Each one means that the message was certainly not sent. */
export type SendError =
  | {
      type:
        | StorageFailure
        | 'offline'
        | 'cancelled'
        /** The app was terminated before it posted the message. */
        | 'interrupted'
        /** The message was posted, but its id was voided before it arrived. */
        | 'voided'
        | 'server_unavailable'
        | 'reauthentication_failed'
        | 'certificate_expired'
        | 'certificate_revoked'
        | 'mailbox_closed'
        | 'too_large'
        | 'upload_quota_exceeded'
        | 'refused';
    }
  | { type: 'recipient_unreachable'; safeId: string; name: string }
  | {
      type:
        | 'upload_offline'
        | 'upload_failed'
        | 'file_corrupt'
        | 'forwarded_file_missing';
      /** The name of the file. */
      name: string;
    };

/** What the app is doing with an item. It cannot be edited meanwhile. */
export type SendActivity = 'connecting' | 'uploading' | 'posting' | 'settling';

/** `invalid` changes nothing; `unknown` lasts until the item is settled. */
export type SendOutcome = 'sent' | 'not_sent' | 'unknown' | 'invalid';

/** The part of an item that is written on every edit. */
export interface OutboxRecord {
  /** Becomes the message's id. Replaced only after the backend voided it. */
  id: string;
  /**
   * `queued`: editable; a draft, or an attempt that ended offline or early.
   * `sending`: the backend may have the message.
   * `failed`: editable, after an attempt that certainly delivered nothing.
   */
  state: 'queued' | 'sending' | 'sent' | 'failed';
  /** Null until the user tries to send. */
  error: SendError | null;
  draft: Draft;
  origin: DraftOrigin | null;
  updatedAt: string;
}

export interface OutboxItem extends OutboxRecord {
  /** Unlike `id`, never changes. */
  draftId: string;
  attachments: readonly DraftAttachment[];
  /** Unchanged since its creation, and so not on disk. */
  isPristine: boolean;
  activity: SendActivity | null;
  /** Of the latest upload; current while `activity` is `uploading`. */
  uploadProgress: UploadProgress | null;
  /** Files that are being sealed and are not in `attachments` yet. */
  pendingFileCount: number;
  /** Why the latest change is not on disk. */
  saveFailure: StorageFailure | null;
}

export interface OutboxState {
  /** By `draftId`. A sent item stays until the app restarts. */
  items: ReadonlyMap<string, OutboxItem>;
  /** Drafts with an unreadable record. One that is in `items` lost its files. */
  corruptDraftIds: readonly string[];
}

/** How the backend's hashes compare with the files that this device attached. */
export type FileCheck = 'match' | 'mismatch' | 'unchecked';

export type FileSource = 'files' | 'photos';

export interface RejectedFile {
  fileName: string;
  reason: StorageFailure | 'too_many' | 'too_large';
}

/** A file that was attached under a numbered name, as its own was in use. */
export interface NameConflict {
  fileName: string;
  existingId: string;
  addedId: string;
}

export interface AttachResult {
  rejectedFiles: RejectedFile[];
  conflicts: NameConflict[];
}

/** What the screens say about an item. `unsent` and `sent` are certain. */
export type OutboxStatus = 'draft' | 'sending' | 'unsent' | 'unknown' | 'sent';

type SendProgress = Pick<OutboxItem, 'state' | 'error' | 'activity'>;

export function getOutboxStatus(item: SendProgress): OutboxStatus {
  if (item.state === 'sent') {
    return 'sent';
  }
  if (item.activity) {
    return item.activity === 'settling' ? 'unknown' : 'sending';
  }
  if (item.state === 'sending') {
    return 'unknown';
  }
  return item.error ? 'unsent' : 'draft';
}

export function isEditable({ state, activity }: SendProgress): boolean {
  return (state === 'queued' || state === 'failed') && activity === null;
}

export function isCancellable({ activity }: SendProgress): boolean {
  return activity === 'connecting' || activity === 'uploading';
}

export function hasCourtRecipient({ recipients }: Draft): boolean {
  return recipients.some(recipient => recipient.kind === 'court');
}

/** The recipient, if it is the court whose message the item replies to. */
export function findRepliedCourt({
  draft,
  origin,
}: OutboxItem): DraftRecipient | undefined {
  return draft.recipients.find(
    ({ kind, safeId }) =>
      kind === 'court' &&
      origin?.type === 'reply' &&
      origin.senderSafeId === safeId,
  );
}
