import type { SendRequest } from '@siegelpost/contract';
import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { OutboxItem, SendError, SendOutcome } from '../../models/outbox';
import { ApiError, hasErrorCode, isTransientError } from '../api/errors';
import type { OutgoingFiles } from '../attachments/outgoingFiles';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { throwIfCancelled, waitUnlessCancelled } from '../state/cancellation';
import type { MailSync } from '../sync/mailSync';
import { getAttachmentsError } from './draftValidation';
import type { OutboxStore } from './outboxStore';
import { getSendError, isDefiniteRefusal, NotSentError } from './sendErrors';

/** After these errors the item stays `queued`; after all others it is `failed`. */
const QUEUED_ERROR_TYPES: readonly SendError['type'][] = [
  'offline',
  'upload_offline',
  'cancelled',
];

export interface SendDependencies {
  context: MailboxContext;
  sync: MailSync;
  outgoingFiles: OutgoingFiles;
  store: OutboxStore;
}

function createSendRequest(
  { id, draft }: OutboxItem,
  attachments: SendRequest['attachments'],
): SendRequest {
  return {
    id,
    recipients: draft.recipients.map(({ safeId }) => ({ safeId })),
    subject: draft.subject,
    body: draft.body,
    ownReference: draft.ownReference.trim() || null,
    otherReference: draft.otherReference.trim() || null,
    requestAck: draft.requestAck,
    attachments,
  };
}

/**
 * One attempt to send or to settle an item. Its invariants:
 * - `sending` is on disk before the message is posted.
 * - The item leaves `sending` only on a backend response that proves the outcome.
 * - Its id is replaced only after the backend voided it.
 * So a failed write of an outcome is harmless: the disk still says `sending`,
 * and the next start settles the item to the same outcome.
 */
export class SendAttempt {
  constructor(
    private readonly dependencies: SendDependencies,
    private readonly item: OutboxItem,
    private readonly signal: AbortSignal,
  ) {}

  /** Never rejects. */
  async sendItem(): Promise<SendOutcome> {
    try {
      await this.markStarted();
      await this.checkConnection();
      return await this.uploadAndPost().catch((error: unknown) =>
        this.retryWithFreshUploads(error),
      );
    } catch (cause) {
      const error = getSendError(cause, this.item.draft);
      const isQueued = QUEUED_ERROR_TYPES.includes(error.type);
      await this.saveOutcome({ state: isQueued ? 'queued' : 'failed', error });
      return 'not_sent';
    }
  }

  /** Never rejects. `voidError` is recorded if the message was not sent. */
  async settleItem(
    voidError: SendError = { type: 'voided' },
  ): Promise<SendOutcome> {
    const { context, sync, store } = this.dependencies;
    const { id, draftId } = this.item;
    store.updateItem(draftId, { activity: 'settling' });
    let isSent: boolean;
    try {
      isSent =
        sync.getSnapshot().messages.byId.has(id) ||
        (await this.waitFor(context.mailApi.settleMessage(id)));
    } catch {
      return 'unknown';
    }
    if (isSent) {
      await this.waitFor(sync.onlineEdits.fetchSentMessage(id)).catch(noop);
      return this.markSent();
    }
    await this.saveOutcome({
      id: createUuid(),
      state: 'failed',
      error: voidError,
    });
    return 'not_sent';
  }

  /** If the app is terminated from here on, the item reads as not sent. */
  private markStarted(): Promise<void> {
    return this.dependencies.store.saveItem(this.item.draftId, {
      state: 'queued',
      error: { type: 'interrupted' },
      activity: 'connecting',
    });
  }

  /**
   * Makes a real request, because the offline flag can be stale either way. It
   * also renews the session and with it the backend's limits.
   */
  private async checkConnection(): Promise<void> {
    const { mailApi, session } = this.dependencies.context;
    await mailApi.getChanges(undefined, this.signal);
    const { limits } = session.getSnapshot();
    if (getAttachmentsError(this.item.attachments, limits)) {
      throw new NotSentError({ type: 'too_large' });
    }
  }

  /** Rejects only if the message was certainly not sent. */
  private async uploadAndPost(): Promise<SendOutcome> {
    const { outgoingFiles, store } = this.dependencies;
    const { draftId, attachments } = this.item;
    const uploads = await outgoingFiles.uploadFiles(attachments, {
      signal: this.signal,
      onProgress: uploadProgress =>
        store.updateItem(draftId, { activity: 'uploading', uploadProgress }),
    });
    throwIfCancelled(this.signal);
    await store.saveItem(draftId, {
      state: 'sending',
      error: null,
      activity: 'posting',
    });
    return this.postMessage(createSendRequest(this.item, uploads));
  }

  private async postMessage(request: SendRequest): Promise<SendOutcome> {
    const { onlineEdits } = this.dependencies.sync;
    try {
      await this.waitFor(onlineEdits.sendMessage(request));
    } catch (error) {
      if (isDefiniteRefusal(error)) {
        throw error;
      }
      const isServerError =
        error instanceof ApiError && isTransientError(error);
      return this.settleItem({
        type: isServerError ? 'server_unavailable' : 'voided',
      });
    }
    return this.markSent();
  }

  /** Uploads each file that the backend no longer has once more. */
  private async retryWithFreshUploads(
    error: unknown,
    retriedIds: readonly string[] = [],
  ): Promise<SendOutcome> {
    const uploadId =
      error instanceof ApiError &&
      hasErrorCode(error, 'attachment_invalid') &&
      error.body.attachmentId;
    const { outgoingFiles } = this.dependencies;
    const attachment = uploadId
      ? await outgoingFiles.discardUpload(this.item.attachments, uploadId)
      : null;
    if (!attachment) {
      throw error;
    }
    const name = attachment.fileName;
    if (attachment.forwardedFrom) {
      throw new NotSentError({ type: 'forwarded_file_missing', name });
    }
    if (retriedIds.includes(attachment.id)) {
      throw new NotSentError({ type: 'upload_failed', name });
    }
    await this.markStarted();
    return this.uploadAndPost().catch((nextError: unknown) =>
      this.retryWithFreshUploads(nextError, [...retriedIds, attachment.id]),
    );
  }

  private async markSent(): Promise<SendOutcome> {
    const { outgoingFiles } = this.dependencies;
    const { id, attachments } = this.item;
    // Best effort: the backend has the files, and the next start sweeps.
    await outgoingFiles.moveToCache(id, attachments).catch(noop);
    await this.saveOutcome({ state: 'sent' });
    await outgoingFiles.removeFiles(attachments).catch(noop);
    return 'sent';
  }

  private saveOutcome(changes: Partial<OutboxItem>): Promise<void> {
    const { store } = this.dependencies;
    return store.saveItem(this.item.draftId, changes).catch(noop);
  }

  private waitFor<Result>(promise: Promise<Result>): Promise<Result> {
    return waitUnlessCancelled(promise, this.signal);
  }
}
