import {
  type MessageSummary,
  messageSummarySchema,
} from '@siegelpost/contract';

import {
  isAnswer,
  type PendingAction,
  type RefusalNotice,
} from '../../models/pendingAction';
import { ApiError, hasErrorCode } from '../api/errors';
import { getActionRequest } from './actionCommands';
import { adjustUnreadCounts } from './messageIndex';
import type { StepContext } from './syncSteps';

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

/** Rejects, and leaves `action` queued, unless it is applied or refused. */
export async function replayAction(
  context: StepContext,
  action: PendingAction,
): Promise<void> {
  const { store } = context;
  if (isAnswer(action) && !action.mayHaveArrived) {
    await store.saveActions(() => [{ ...action, mayHaveArrived: true }]);
  }
  const { message, notice } = await postAction(context, action);
  const changes = new Map([[action.messageId, message]]);
  await store.commit(({ checkpoint, messages }) => ({
    checkpoint: {
      folders: adjustUnreadCounts(checkpoint.folders, messages, changes),
    },
    messages: changes,
    queue: new Map([[action.id, notice]]),
  }));
}
