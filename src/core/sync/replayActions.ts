import {
  type MessageSummary,
  messageSummarySchema,
} from '@siegelpost/contract';

import { SECOND_MS } from '../../constants/time';
import type { Clock } from '../../device/clock';
import {
  isAnswer,
  type PendingAction,
  type RefusalNotice,
} from '../../models/pendingAction';
import { ApiError, hasErrorCode } from '../api/errors';
import { throwIfCancelled } from '../state/cancellation';
import { getActionRequest } from './actionCommands';
import type { StepContext } from './syncSteps';
import { adjustUnreadCounts } from './unreadCounts';

/**
 * Each commit applies the whole remaining queue to the mailbox. Spacing them by
 * time keeps that a small share of the replay, however long the queue is.
 */
const COMMIT_INTERVAL_MS = 2 * SECOND_MS;

interface ReplayResult {
  message: MessageSummary | null;
  notice: RefusalNotice | null;
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && [409, 422].includes(error.status);
}

async function fetchSummary(
  { api, signal }: StepContext,
  messageId: string,
): Promise<MessageSummary | null> {
  try {
    return messageSummarySchema.parse(await api.getMessage(messageId, signal));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

async function postAction(
  context: StepContext,
  action: PendingAction,
): Promise<ReplayResult> {
  try {
    const request = getActionRequest(action);
    const message = await context.api.postAction(request, context.signal);
    return { message, notice: null };
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    // Read before the action is dropped, so that no stale row shows in between.
    const message = await fetchSummary(context, action.messageId);
    const errorCode = error.body.code;
    return {
      message,
      notice: { type: 'refused', id: action.id, action, errorCode, message },
    };
  }
}

/**
 * Posts the next actions in order, and commits their results together. Rejects
 * at the first one that is neither applied nor refused, and leaves it queued.
 */
export async function replayActions(
  context: StepContext,
  clock: Clock,
): Promise<void> {
  const { store } = context;
  const commitTime = clock.getMonotonicTime() + COMMIT_INTERVAL_MS;
  const changes = new Map<string, MessageSummary | null>();
  const queue = new Map<string, RefusalNotice | null>();
  try {
    for (const action of store.getSnapshot().actions) {
      throwIfCancelled(context.signal);
      if (isAnswer(action) && !action.mayHaveArrived) {
        await store.saveActions(() => [{ ...action, mayHaveArrived: true }]);
      }
      const { message, notice } = await postAction(context, action);
      changes.set(action.messageId, message);
      queue.set(action.id, notice);
      // Until the commit, an answer reads as not sent.
      if (isAnswer(action) || clock.getMonotonicTime() >= commitTime) {
        break;
      }
    }
  } finally {
    if (queue.size > 0) {
      await store.commit(({ checkpoint, messages }) => ({
        checkpoint: {
          folders: adjustUnreadCounts(checkpoint.folders, messages, changes),
        },
        messages: changes,
        queue,
      }));
    }
  }
}
