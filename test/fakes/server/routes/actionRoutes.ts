import { randomUUID } from 'node:crypto';

import {
  confirmRequestSchema,
  getLegalDay,
  isMoveTarget,
  isValidReceiptDay,
  type Message,
  messageSummarySchema,
  moveRequestSchema,
  readRequestSchema,
  rejectRequestSchema,
} from '@siegelpost/contract';
import { attempt } from 'es-toolkit';

import {
  createEmptyResponse,
  createJsonResponse,
  parseInput,
  RouteError,
} from '../httpMessages';
import type { MailboxCall, Routes } from './route';

type Answer = Partial<
  Pick<Message, 'ackState' | 'ackReceivedOn' | 'ackRejectReason'>
>;

type GetChanges = (call: MailboxCall, message: Message) => Partial<Message>;

/** Runs `getChanges` once per idempotency key, and repeats its outcome. */
function createActionHandler(getChanges: GetChanges): Routes[string] {
  return call => {
    const { mailbox, request } = call;
    const messageId = request.resourceId;
    const key = request.headers['idempotency-key'] ?? randomUUID();
    if (!mailbox.actionOutcomes.has(key)) {
      const [outcome] = attempt<Message, Error>(() =>
        mailbox.updateMessage(
          messageId,
          getChanges(call, mailbox.getMessage(messageId)),
        ),
      );
      mailbox.actionOutcomes.set(key, outcome);
    }
    const error = mailbox.actionOutcomes.get(key);
    if (error) {
      throw error;
    }
    const message = mailbox.messages.get(messageId);
    return message
      ? createJsonResponse(messageSummarySchema.parse(message))
      : createEmptyResponse();
  };
}

function assertPending({ ackState }: Message): void {
  if (ackState !== 'pending') {
    throw new RouteError('ack_not_pending');
  }
}

function notifySender(call: MailboxCall, answer: Answer): void {
  const origin = call.server.originsByMessageId.get(call.request.resourceId);
  const senderCopy = origin?.sender.messages.get(origin.messageId);
  if (origin && senderCopy) {
    origin.sender.updateMessage(senderCopy.id, {
      recipients: senderCopy.recipients.map(recipient =>
        recipient.safeId === call.mailbox.safeId
          ? { ...recipient, ...answer }
          : recipient,
      ),
    });
  }
}

export const actionRoutes: Routes = {
  'POST /messages/:id/move': createActionHandler(({ mailbox, request }) => {
    const { folderId } = parseInput(moveRequestSchema, request.json);
    if (!isMoveTarget(mailbox.getFolder(folderId))) {
      throw new RouteError('invalid_value', { field: 'folderId' });
    }
    return { folderId };
  }),

  'POST /messages/:id/trash': createActionHandler(({ mailbox }) => ({
    folderId: mailbox.folderIds.trash,
  })),

  'POST /messages/:id/read': createActionHandler(({ request }) =>
    parseInput(readRequestSchema, request.json),
  ),

  'POST /messages/:id/ack/confirm': createActionHandler((call, message) => {
    const now = call.server.clock.getTrueTime();
    const { receivedOn = getLegalDay(now) } = parseInput(
      confirmRequestSchema,
      call.request.json,
    );
    assertPending(message);
    if (
      !isValidReceiptDay(receivedOn, message.receivedAt ?? message.sentAt, now)
    ) {
      throw new RouteError('invalid_value', { field: 'receivedOn' });
    }
    const answer: Answer = { ackState: 'confirmed', ackReceivedOn: receivedOn };
    notifySender(call, answer);
    return answer;
  }),

  'POST /messages/:id/ack/reject': createActionHandler((call, message) => {
    const { reason } = parseInput(rejectRequestSchema, call.request.json);
    assertPending(message);
    const answer: Answer = { ackState: 'rejected', ackRejectReason: reason };
    notifySender(call, answer);
    return answer;
  }),
};
