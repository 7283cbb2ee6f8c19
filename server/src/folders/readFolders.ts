import {
  compareFolders,
  type Folder,
  type FolderType,
} from '@siegelpost/contract';
import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';

const unreadCount = sql<number>`(
  select count(*)::integer from message_copies
  where folder_id = folders.id and not is_read
)`;

export function getFolderNameLabel(folderId: string): string {
  return `folder-name/${folderId}`;
}

/** Lists system folders first, then custom folders by name. */
export async function listFolders(
  { db, cipher }: ServerContext,
  mailboxId: number,
  filter: { id?: string; parent_id?: string | null } = {},
): Promise<Folder[]> {
  const rows = await db
    .selectFrom('folders')
    .selectAll()
    .select(unreadCount.as('unread_count'))
    .where(eb => eb.and({ ...filter, mailbox_id: mailboxId }))
    .orderBy('id')
    .execute();
  return rows
    .map(row => ({
      id: row.id,
      parentId: row.parent_id,
      name: cipher.decryptJson(
        getFolderNameLabel(row.id),
        row.encrypted_name,
      ) as string,
      type: row.type,
      unreadCount: row.unread_count,
    }))
    .sort(compareFolders);
}

/** Omits the folders that have no unread message. */
export async function countUnreadByFolderId(
  { db }: ServerContext,
  mailboxId: number,
): Promise<Record<string, number>> {
  const rows = await db
    .selectFrom('folders')
    .select(['id', unreadCount.as('count')])
    .where('mailbox_id', '=', mailboxId)
    .execute();
  return Object.fromEntries(
    rows.filter(row => row.count > 0).map(row => [row.id, row.count]),
  );
}

/** `missingCode` is `not_found` for a read and `folder_missing` for a write. */
export async function getFolderType(
  { db }: ServerContext,
  mailboxId: number,
  id: string,
  missingCode: 'not_found' | 'folder_missing',
): Promise<FolderType> {
  const folder = await db
    .selectFrom('folders')
    .select('type')
    .where('mailbox_id', '=', mailboxId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!folder) {
    throw new ApiError(missingCode, `Folder ${id} is not in this mailbox`);
  }
  return folder.type;
}

/** A subquery for the id of one of a mailbox's system folders. */
export function selectSystemFolderId(
  mailboxId: number,
  type: 'inbox' | 'sent' | 'trash',
): RawBuilder<string> {
  return sql`(
    select id from folders where mailbox_id = ${mailboxId} and type = ${type}
  )`;
}
