import {
  type Changes,
  type ChangesQuery,
  MAX_MESSAGE_PAGE_SIZE,
} from '@siegelpost/contract';

import { runInTransaction, type ServerContext } from '../context';
import { countUnreadByFolderId, listFolders } from '../folders/readFolders';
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
  folderMode: ChangesQuery['folders'],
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
  const more = laterChanges.length > page.length;
  // A message can already be in a folder that a later page creates.
  const needsFolderList =
    folderMode === 'all' || more || page.some(change => !change.copy_id);
  return {
    cursor: formatCursor(end),
    more,
    messages,
    removedMessageIds: copyIds.filter(id => !existingIds.has(id)),
    ...(needsFolderList
      ? { folders: await listFolders(snapshot, mailboxId) }
      : {
          folders: null,
          unreadCounts: await countUnreadByFolderId(snapshot, mailboxId),
        }),
  };
}

/** Reads the current state of whatever changed after the cursor `since`. */
export async function readChanges(
  context: ServerContext,
  mailboxId: number,
  query: Required<ChangesQuery>,
): Promise<Changes> {
  const since = parseCursor(query.since);
  if (!since) {
    throw createUnknownCursorError();
  }
  return runInTransaction(
    context,
    snapshot => readPage(snapshot, mailboxId, since, query.folders),
    'repeatable read',
  );
}
