import { type Folder, rejectReasonSchema } from '@siegelpost/contract';
import { v4 as createUuid } from 'uuid';

import type { MailMessage } from '../../models/mail';
import {
  type ActionIntent,
  isAnswer,
  type PendingAction,
} from '../../models/pendingAction';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { applyAction } from './actionCommands';
import type { MailStore, StoredMail } from './mailStore';
import { isOpenReceipt } from './messageIndex';
import { listReceiptDays } from './receiptDays';
import type { SyncLoop } from './syncLoop';

export class InvalidAnswerError extends Error {
  override readonly name = 'InvalidAnswerError';

  constructor(
    readonly reason: 'not_pending' | 'invalid_day' | 'invalid_reason',
  ) {
    super(`Receipt answer is not allowed: reason=${reason}`);
  }
}

export interface MessageMove {
  messageId: string;
  folderId: string;
}

function validateAnswer(
  answer: ActionIntent,
  message: MailMessage | undefined,
  now: number,
): void {
  if (!message?.receivedAt || !isOpenReceipt(message)) {
    throw new InvalidAnswerError('not_pending');
  }
  if (
    answer.kind === 'ackConfirm' &&
    !listReceiptDays(message.receivedAt, now).includes(
      answer.payload.receivedOn,
    )
  ) {
    throw new InvalidAnswerError('invalid_day');
  }
  if (
    answer.kind === 'ackReject' &&
    !rejectReasonSchema.safeParse(answer.payload.reason).success
  ) {
    throw new InvalidAnswerError('invalid_reason');
  }
}

/** A move into a deleted folder is not: its refusal must leave a notice. */
function isRedundant(
  intent: ActionIntent,
  message: MailMessage,
  folders: readonly Folder[],
): boolean {
  return intent.kind === 'move'
    ? intent.payload.folderId === message.folderId
    : applyAction(message, intent, folders) === message;
}

/**
 * The actions that work offline. Each resolves once it is stored and shown,
 * and rejects with `StorageError` or `InvalidAnswerError` without any effect.
 */
export class MailActions {
  constructor(
    private readonly context: MailboxContext,
    private readonly store: MailStore,
    private readonly loop: SyncLoop,
  ) {}

  moveMessages(moves: readonly MessageMove[]): Promise<void> {
    return this.enqueueActions(
      moves.map(({ messageId, folderId }) => ({
        kind: 'move',
        messageId,
        payload: { folderId },
      })),
    );
  }

  trashMessages(messageIds: readonly string[]): Promise<void> {
    return this.enqueueActions(
      messageIds.map(messageId => ({ kind: 'trash', messageId, payload: {} })),
    );
  }

  markMessagesRead(
    messageIds: readonly string[],
    read: boolean,
  ): Promise<void> {
    return this.enqueueActions(
      messageIds.map(messageId => ({
        kind: 'markRead',
        messageId,
        payload: { read },
      })),
    );
  }

  confirmReceipt(messageId: string, receivedOn: string): Promise<void> {
    return this.enqueueActions([
      { kind: 'ackConfirm', messageId, payload: { receivedOn } },
    ]);
  }

  rejectReceipt(messageId: string, reason: string): Promise<void> {
    return this.enqueueActions([
      { kind: 'ackReject', messageId, payload: { reason: reason.trim() } },
    ]);
  }

  /** Has no effect if the backend applied or refused the action meanwhile. */
  discardAction(actionId: string): Promise<void> {
    return this.loop.interrupt(async () => {
      if (this.store.getSnapshot().actions.some(({ id }) => id === actionId)) {
        await this.store.deleteQueueRecords([actionId]);
      }
    });
  }

  dismissNotices(noticeIds: readonly string[]): Promise<void> {
    return this.store.deleteQueueRecords(noticeIds);
  }

  private async enqueueActions(intents: ActionIntent[]): Promise<void> {
    await this.store.saveActions(state => this.createActions(intents, state));
    this.loop.requestRun();
  }

  /** Runs inside the transaction, so that a double tap cannot answer twice. */
  private createActions(
    intents: ActionIntent[],
    { view, actions }: StoredMail,
  ): PendingAction[] {
    const now = this.context.serverClock.getTime();
    const firstSequenceNumber = (actions.at(-1)?.sequenceNumber ?? 0) + 1;

    return intents.flatMap((intent, index) => {
      const message = view.messages.byId.get(intent.messageId);
      if (isAnswer(intent)) {
        validateAnswer(intent, message, now);
      }
      if (!message || isRedundant(intent, message, view.folders)) {
        return [];
      }
      return {
        ...intent,
        id: createUuid(),
        accountId: this.context.accountId,
        sequenceNumber: firstSequenceNumber + index,
        createdAt: new Date(now).toISOString(),
        subject: message.subject,
        senderName: message.senderName,
        mayHaveArrived: false,
      };
    });
  }
}
