import { groupBy } from 'es-toolkit';

import type { MailMessage, MessageIndex } from '../../models/mail';
import { ShardedMap } from '../../models/shardedMap';
import { replaceSortedItems } from '../state/sortedList';

/** New rows by message id; null removes the message. */
export type MessageChanges = ReadonlyMap<string, MailMessage | null>;

export const EMPTY_MESSAGE_INDEX: MessageIndex = {
  byId: new ShardedMap(),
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

export function listIndexedMessages(index: MessageIndex): MailMessage[] {
  return [...index.byFolderId.values()].flat();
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
  const oldByFolderId = groupBy(oldRows, row => row.folderId);
  const newByFolderId = groupBy(newRows, row => row.folderId);

  const byFolderId = new Map(index.byFolderId);
  for (const folderId of Object.keys({ ...oldByFolderId, ...newByFolderId })) {
    const rows = replaceSortedItems(
      byFolderId.get(folderId) ?? [],
      {
        removedItems: oldByFolderId[folderId] ?? [],
        addedItems: newByFolderId[folderId] ?? [],
      },
      compareNewestFirst,
    );
    byFolderId.set(folderId, rows);
  }

  const openReceipts = replaceSortedItems(
    index.openReceipts,
    {
      removedItems: oldRows.filter(isOpenReceipt),
      addedItems: newRows.filter(isOpenReceipt),
    },
    compareOldestFirst,
  );
  return { byId: index.byId.applyChanges(changes), byFolderId, openReceipts };
}
