import type { Folder } from '@siegelpost/contract';

import type { MailMessage, MessageIndex } from '../../models/mail';

/** New rows by message id; null removes the message. */
export type MessageChanges = ReadonlyMap<string, MailMessage | null>;

type Comparator = (a: MailMessage, b: MailMessage) => number;

export const EMPTY_MESSAGE_INDEX: MessageIndex = {
  byId: new Map(),
  byFolderId: new Map(),
  openReceipts: [],
};

export function createMessageChanges(
  messages: readonly MailMessage[],
  removedMessageIds: readonly string[] = [],
): MessageChanges {
  return new Map<string, MailMessage | null>([
    ...removedMessageIds.map(id => [id, null] as const),
    ...messages.map(message => [message.id, message] as const),
  ]);
}

export function isOpenReceipt(message: MailMessage): boolean {
  return message.ackState === 'pending';
}

function compareOldestFirst(a: MailMessage, b: MailMessage): number {
  if (a.id === b.id) {
    return 0;
  }
  const isOlder = a.sentAt === b.sentAt ? a.id < b.id : a.sentAt < b.sentAt;
  return isOlder ? -1 : 1;
}

export function compareNewestFirst(a: MailMessage, b: MailMessage): number {
  return compareOldestFirst(b, a);
}

/** Binary search for the index that `row` has, or would have, in `rows`. */
function findSortedIndex(
  rows: readonly MailMessage[],
  row: MailMessage,
  compare: Comparator,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(rows[middle] as MailMessage, row) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

interface Replacement {
  oldRows: readonly MailMessage[];
  newRows: readonly MailMessage[];
}

/** Returns `list` itself if no replaced row is a member. */
function replaceRows(
  list: readonly MailMessage[],
  { oldRows, newRows }: Replacement,
  isMember: (row: MailMessage) => boolean,
  compare: Comparator,
): readonly MailMessage[] {
  if (!oldRows.some(isMember) && !newRows.some(isMember)) {
    return list;
  }
  const rows = list.slice();
  for (const row of oldRows.filter(isMember)) {
    rows.splice(findSortedIndex(rows, row, compare), 1);
  }
  for (const row of newRows.filter(isMember)) {
    rows.splice(findSortedIndex(rows, row, compare), 0, row);
  }
  return rows;
}

/** Rebuilds only the lists that `changes` touch. */
export function updateMessageIndex(
  index: MessageIndex,
  changes: MessageChanges,
): MessageIndex {
  if (changes.size === 0) {
    return index;
  }
  const oldRows = [...changes.keys()].flatMap(id => index.byId.get(id) ?? []);
  const newRows = [...changes.values()].filter(row => row !== null);
  const replacement = { oldRows, newRows };

  const byId = new Map(index.byId);
  oldRows.forEach(row => byId.delete(row.id));
  newRows.forEach(row => byId.set(row.id, row));

  const byFolderId = new Map(index.byFolderId);
  const folderIds = new Set([...oldRows, ...newRows].map(row => row.folderId));
  for (const folderId of folderIds) {
    const isInFolder = (row: MailMessage): boolean => row.folderId === folderId;
    const list = byFolderId.get(folderId) ?? [];
    byFolderId.set(
      folderId,
      replaceRows(list, replacement, isInFolder, compareNewestFirst),
    );
  }

  const openReceipts = replaceRows(
    index.openReceipts,
    replacement,
    isOpenReceipt,
    compareOldestFirst,
  );
  return { byId, byFolderId, openReceipts };
}

/** The folders with the unread counts that they have after `changes`. */
export function adjustUnreadCounts(
  folders: readonly Folder[],
  index: MessageIndex,
  changes: MessageChanges,
): readonly Folder[] {
  const deltas = new Map<string, number>();
  const addDelta = (row: MailMessage | null, delta: number): void => {
    if (row && !row.read) {
      deltas.set(row.folderId, (deltas.get(row.folderId) ?? 0) + delta);
    }
  };
  for (const [id, newRow] of changes) {
    // Without the old row the delta is unknown; the next changes correct it.
    const oldRow = index.byId.get(id);
    if (oldRow) {
      addDelta(oldRow, -1);
      addDelta(newRow, 1);
    }
  }
  if (deltas.size === 0) {
    return folders;
  }
  return folders.map(folder => {
    const delta = deltas.get(folder.id);
    return delta
      ? { ...folder, unreadCount: Math.max(0, folder.unreadCount + delta) }
      : folder;
  });
}
