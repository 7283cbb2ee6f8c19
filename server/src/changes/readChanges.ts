import { type Changes, MAX_MESSAGE_PAGE_SIZE } from '@siegelpost/contract';

import { runInTransaction, type ServerContext } from '../context';
import { listFolders } from '../folders/readFolders';
import { ApiError } from '../http/apiError';
import { findSummaries } from '../messages/readMessages';
import { type FeedPosition, formatCursor, parseCursor } from './cursor';

export function createEmptyChanges(cursor: string): Changes {
  return {
    cursor,
    more: false,
    messages: [],
    removedMessageIds: [],
    folders: null,
  };
}

function createUnknownCursorError(): ApiError {
  return new ApiError(
    'cursor_unknown',
    'since is not a cursor of this mailbox; reload folders and messages',
  );
}

async function readPage(
  snapshot: ServerContext,
  mailboxId: number,
  since: FeedPosition,
): Promise<Changes> {
  // The cursor's own change, one page, and one more row to detect a next page.
  const [start, ...laterChanges] = await snapshot.db
    .selectFrom('changes')
    .select(['change_number', 'nonce', 'copy_id'])
    .where('mailbox_id', '=', mailboxId)
    .where('change_number', '>=', since.change_number)
    .orderBy('change_number')
    .limit(MAX_MESSAGE_PAGE_SIZE + 2)
    .execute();
  if (!start || formatCursor(start) !== formatCursor(since)) {
    throw createUnknownCursorError();
  }
  const page = laterChanges.slice(0, MAX_MESSAGE_PAGE_SIZE);
  const end = page.at(-1);
  if (!end) {
    return createEmptyChanges(formatCursor(start));
  }

  const copyIds = [...new Set(page.flatMap(change => change.copy_id ?? []))];
  const messages = await findSummaries(snapshot, mailboxId, copyIds);
  const existingIds = new Set(messages.map(message => message.id));
  return {
    cursor: formatCursor(end),
    more: laterChanges.length > page.length,
    messages,
    removedMessageIds: copyIds.filter(id => !existingIds.has(id)),
    folders: await listFolders(snapshot, mailboxId),
  };
}

/** Reads the current state of whatever changed after `cursor`. */
export async function readChanges(
  context: ServerContext,
  mailboxId: number,
  cursor: string,
): Promise<Changes> {
  const since = parseCursor(cursor);
  if (!since) {
    throw createUnknownCursorError();
  }
  return runInTransaction(
    context,
    snapshot => readPage(snapshot, mailboxId, since),
    'repeatable read',
  );
}
