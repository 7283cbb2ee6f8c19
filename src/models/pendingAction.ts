import type { MessageSummary } from '@siegelpost/contract';

export interface ActionPayloads {
  move: { folderId: string };
  trash: Record<string, never>;
  markRead: { read: boolean };
  ackConfirm: { receivedOn: string };
  ackReject: { reason: string };
}

export type ActionKind = keyof ActionPayloads;

/** What the user asked for. */
export type ActionIntent<Kind extends ActionKind = ActionKind> = {
  [K in Kind]: { kind: K; messageId: string; payload: ActionPayloads[K] };
}[Kind];

export type PendingAction = ActionIntent & {
  /** Also the idempotency key of the request. */
  id: string;
  accountId: string;
  /** Defines the replay order. */
  sequenceNumber: number;
  createdAt: string;
  /** Copied from the message, which may be gone when a notice names it. */
  subject: string;
  senderName: string;
  /** For answers only: a request was started, so the backend may have it. */
  mayHaveArrived: boolean;
};

/** An action that the backend refused, kept until the user dismisses it. */
export interface RefusalNotice {
  type: 'refused';
  id: string;
  action: PendingAction;
  errorCode: string;
  /** The message at the time of the refusal; null if it was deleted. */
  message: MessageSummary | null;
}

/** A stored action that could not be decrypted, and so was never replayed. */
interface CorruptionNotice {
  type: 'corrupt';
  id: string;
}

export type ActionNotice = RefusalNotice | CorruptionNotice;

export function isAnswer(action: Pick<ActionIntent, 'kind'>): boolean {
  return action.kind === 'ackConfirm' || action.kind === 'ackReject';
}
