import type { Changes, Folder, MessagePage } from '@siegelpost/contract';

import { hasErrorCode } from '../api/errors';
import type { MailApi } from '../api/mailApi';
import { type Checkpoint, getFirstPageCursors } from './mailCache';
import type { MailStore } from './mailStore';
import { createMessageChanges } from './messageIndex';

const FIRST_INBOX_PAGE_SIZE = 50;
const PAGE_SIZE = 500;
const CONCURRENT_PAGE_COUNT = 4;

export interface StepContext {
  api: MailApi;
  store: MailStore;
  signal: AbortSignal;
}

/** The cursor comes first, so that the feed covers everything read after it. */
export async function initializeCache(
  { api, store, signal }: StepContext,
  lastSyncAt: string,
): Promise<void> {
  const { cursor } = await api.getChanges(undefined, signal);
  const folders = await api.listFolders(signal);
  await store.resetCache({
    cursor,
    folders,
    pageCursors: getFirstPageCursors(folders),
    lastSyncAt,
  });
}

function updateFolders(
  knownFolders: readonly Folder[],
  { folders, unreadCounts }: Changes,
): readonly Folder[] {
  if (!unreadCounts) {
    return folders ?? knownFolders;
  }
  return knownFolders.map(folder => ({
    ...folder,
    unreadCount: unreadCounts[folder.id] ?? 0,
  }));
}

/** Resolves with whether the backend has more changes. */
export async function fetchChanges(
  { api, store, signal }: StepContext,
  cursor: string,
  lastSyncAt: string,
): Promise<boolean> {
  try {
    const changes = await api.getChanges(cursor, signal);
    if (changes.cursor !== cursor) {
      await store.commit(({ checkpoint }) => ({
        checkpoint: {
          cursor: changes.cursor,
          folders: updateFolders(checkpoint.folders, changes),
          lastSyncAt,
        },
        messages: createMessageChanges(
          changes.messages,
          changes.removedMessageIds,
        ),
      }));
    }
    return changes.more;
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_unknown')) {
      throw error;
    }
    await store.resetCache();
    return true;
  }
}

async function loadPage(
  { api, store, signal }: StepContext,
  folderId: string,
  limit: number,
): Promise<void> {
  const cursor = store.getSnapshot().checkpoint.pageCursors[folderId];
  const page = await api
    .listMessages(
      { folder: folderId, limit, cursor: cursor ?? undefined },
      signal,
    )
    .catch((error: unknown): MessagePage => {
      if (hasErrorCode(error, 'not_found')) {
        return { messages: [], nextCursor: null };
      }
      throw error;
    });
  await store.commit(({ checkpoint }) => {
    const { [folderId]: _loaded, ...pageCursors } = checkpoint.pageCursors;
    if (page.nextCursor !== null) {
      pageCursors[folderId] = page.nextCursor;
    }
    return {
      checkpoint: { pageCursors },
      messages: createMessageChanges(page.messages),
    };
  });
}

function findUnstartedInbox({
  folders,
  pageCursors,
}: Checkpoint): Folder | undefined {
  return folders.find(
    folder => folder.type === 'inbox' && pageCursors[folder.id] === null,
  );
}

/** Loads the newest inbox rows alone, then several folders at a time. */
export async function loadNextPages(context: StepContext): Promise<void> {
  const { checkpoint } = context.store.getSnapshot();
  const inbox = findUnstartedInbox(checkpoint);
  if (inbox) {
    return loadPage(context, inbox.id, FIRST_INBOX_PAGE_SIZE);
  }
  const { pageCursors } = checkpoint;
  const folderIds = Object.keys(pageCursors);
  // Started folders are the long ones, and determine the total duration.
  const nextFolderIds = [
    ...folderIds.filter(id => pageCursors[id] !== null),
    ...folderIds.filter(id => pageCursors[id] === null),
  ].slice(0, CONCURRENT_PAGE_COUNT);
  const loads = nextFolderIds.map(id => loadPage(context, id, PAGE_SIZE));
  // A page that outlived its step could overwrite newer rows.
  await Promise.allSettled(loads);
  await Promise.all(loads);
}
