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
  const isOlder = a.sentAt === b.sentAt ? a.id < b.id : a.sentAt < b.sentAt;
  return isOlder ? -1 : 1;
}

export function compareNewestFirst(a: MailMessage, b: MailMessage): number {
  return compareOldestFirst(b, a);
}

function replaceRows(
  list: readonly MailMessage[],
  changes: MessageChanges,
  newRows: MailMessage[],
  compare: Comparator,
): MailMessage[] {
  const insertions = newRows.sort(compare).values();
  let insertion = insertions.next();
  const merged: MailMessage[] = [];
  for (const row of list) {
    if (changes.has(row.id)) {
      continue;
    }
    while (!insertion.done && compare(insertion.value, row) < 0) {
      merged.push(insertion.value);
      insertion = insertions.next();
    }
    merged.push(row);
  }
  return insertion.done ? merged : [...merged, insertion.value, ...insertions];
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
  const touchedRows = [...oldRows, ...newRows];

  const byId = new Map(index.byId);
  oldRows.forEach(row => byId.delete(row.id));
  newRows.forEach(row => byId.set(row.id, row));

  const byFolderId = new Map(index.byFolderId);
  for (const folderId of new Set(touchedRows.map(row => row.folderId))) {
    const folderRows = newRows.filter(row => row.folderId === folderId);
    const list = byFolderId.get(folderId) ?? [];
    byFolderId.set(
      folderId,
      replaceRows(list, changes, folderRows, compareNewestFirst),
    );
  }

  const openReceipts = touchedRows.some(isOpenReceipt)
    ? replaceRows(
        index.openReceipts,
        changes,
        newRows.filter(isOpenReceipt),
        compareOldestFirst,
      )
    : index.openReceipts;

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
