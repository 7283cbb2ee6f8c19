import { type Folder, isMoveTarget } from '@siegelpost/contract';

import type { MailMessage } from '../../models/mail';
import type {
  ActionIntent,
  ActionKind,
  ActionPayloads,
  PendingAction,
} from '../../models/pendingAction';
import type { ActionRequest } from '../api/mailApi';
import { isOpenReceipt } from './messageIndex';

interface ActionCommand<Payload> {
  route: ActionRequest['route'];
  /** Returns `message` itself if the action has no effect on it. */
  apply: (
    message: MailMessage,
    payload: Payload,
    folders: readonly Folder[],
  ) => MailMessage;
}

function moveMessage(
  message: MailMessage,
  target: Folder | undefined,
): MailMessage {
  return target && isMoveTarget(target) && target.id !== message.folderId
    ? { ...message, folderId: target.id }
    : message;
}

/** An answer that the backend already holds is final and is never overlaid. */
function answerMessage(
  message: MailMessage,
  answer: Partial<MailMessage>,
): MailMessage {
  return isOpenReceipt(message)
    ? { ...message, ...answer, isAnswerPending: true }
    : message;
}

const COMMANDS: { [Kind in ActionKind]: ActionCommand<ActionPayloads[Kind]> } =
  {
    move: {
      route: 'move',
      apply: (message, { folderId }, folders) =>
        moveMessage(
          message,
          folders.find(folder => folder.id === folderId),
        ),
    },
    trash: {
      route: 'trash',
      apply: (message, _payload, folders) =>
        moveMessage(
          message,
          folders.find(folder => folder.type === 'trash'),
        ),
    },
    markRead: {
      route: 'read',
      apply: (message, { read }) =>
        message.read === read ? message : { ...message, read },
    },
    ackConfirm: {
      route: 'ack/confirm',
      apply: (message, { receivedOn }) =>
        answerMessage(message, {
          ackState: 'confirmed',
          ackReceivedOn: receivedOn,
        }),
    },
    ackReject: {
      route: 'ack/reject',
      apply: (message, { reason }) =>
        answerMessage(message, {
          ackState: 'rejected',
          ackRejectReason: reason,
        }),
    },
  };

export function applyAction<Kind extends ActionKind>(
  message: MailMessage,
  action: ActionIntent<Kind>,
  folders: readonly Folder[],
): MailMessage {
  return COMMANDS[action.kind].apply(message, action.payload, folders);
}

export function getActionRequest(action: PendingAction): ActionRequest {
  return {
    idempotencyKey: action.id,
    messageId: action.messageId,
    route: COMMANDS[action.kind].route,
    body: action.payload,
  };
}
