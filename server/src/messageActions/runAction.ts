import type { MessageSummary } from '@siegelpost/contract';

import {
  type Change,
  lockMailboxes,
  recordChanges,
} from '../changes/changeLog';
import { runInTransaction, type ServerContext } from '../context';
import { ApiError, type ApiErrorBody } from '../http/apiError';
import { findSummaries } from '../messages/readMessages';
import { type Copy, type CopyKey, findCopy, getCopy } from './copies';

export interface MessageAction {
  name: 'move' | 'trash' | 'read' | 'confirm' | 'reject';
  /** Whether it also changes the sender's copy, whose mailbox is then locked. */
  affectsSender: boolean;
  /**
   * Resolves with what it changed. It must throw any `ApiError` before its
   * first write, because the transaction commits to store the refusal.
   */
  apply(transaction: ServerContext, copy: Copy): Promise<Change[]>;
}

interface ActionRequest extends CopyKey {
  idempotencyKey: string | undefined;
  action: MessageAction;
}

/** Null if the action was applied. */
type Refusal = ApiErrorBody | null;

async function getAffectedMailboxIds(
  context: ServerContext,
  request: ActionRequest,
): Promise<number[]> {
  const copy = request.action.affectsSender
    ? await findCopy(context, request)
    : undefined;
  return copy ? [copy.mailbox_id, copy.sender_mailbox_id] : [request.mailboxId];
}

async function applyAction(
  transaction: ServerContext,
  request: ActionRequest,
): Promise<Refusal> {
  try {
    const copy = await getCopy(transaction, request);
    const changes = await request.action.apply(transaction, copy);
    await recordChanges(transaction, changes);
    return null;
  } catch (error) {
    if (error instanceof ApiError) {
      return error.body;
    }
    throw error;
  }
}

async function applyActionOnce(
  transaction: ServerContext,
  request: ActionRequest,
  key: string,
): Promise<Refusal> {
  const { mailboxId, copyId, action } = request;
  const previous = await transaction.db
    .selectFrom('idempotency_keys')
    .selectAll()
    .where('mailbox_id', '=', mailboxId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (previous) {
    if (previous.copy_id !== copyId || previous.action_name !== action.name) {
      throw new ApiError(
        'invalid_value',
        'Idempotency-Key was used for another message or action',
        { field: 'idempotency-key' },
      );
    }
    return previous.refusal;
  }

  const refusal = await applyAction(transaction, request);
  await transaction.db
    .insertInto('idempotency_keys')
    .values({
      mailbox_id: mailboxId,
      key,
      copy_id: copyId,
      action_name: action.name,
      refusal,
    })
    .execute();
  return refusal;
}

/** Resolves with the current message, or undefined if it was deleted since. */
export async function runAction(
  context: ServerContext,
  request: ActionRequest,
): Promise<MessageSummary | undefined> {
  const { mailboxId, copyId, idempotencyKey } = request;
  const mailboxIds = await getAffectedMailboxIds(context, request);
  const outcome = await runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, mailboxIds);
    const refusal = idempotencyKey
      ? await applyActionOnce(transaction, request, idempotencyKey)
      : await applyAction(transaction, request);
    const [summary] = await findSummaries(transaction, mailboxId, [copyId]);
    return { refusal, summary };
  });
  if (outcome.refusal) {
    const { code, message, ...details } = outcome.refusal;
    throw new ApiError(code, message, details);
  }
  return outcome.summary;
}
