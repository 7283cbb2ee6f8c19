import type { Folder } from '@siegelpost/contract';

import type { MailMessage, MessageIndex } from '../../models/mail';
import type { MessageChanges } from './messageIndex';

/** The change of the unread count by folder id. */
export type UnreadDeltas = ReadonlyMap<string, number>;

export function getUnreadDeltas(
  index: MessageIndex,
  changes: MessageChanges,
  initialDeltas?: UnreadDeltas,
): UnreadDeltas {
  const deltas = new Map(initialDeltas);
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
  return deltas;
}

export function applyUnreadDeltas(
  folders: readonly Folder[],
  deltas: UnreadDeltas,
): readonly Folder[] {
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

/** The folders with the unread counts that they have after `changes`. */
export function adjustUnreadCounts(
  folders: readonly Folder[],
  index: MessageIndex,
  changes: MessageChanges,
): readonly Folder[] {
  return applyUnreadDeltas(folders, getUnreadDeltas(index, changes));
}
