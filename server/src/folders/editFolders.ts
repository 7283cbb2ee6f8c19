import { randomUUID } from 'node:crypto';

import {
  canHaveSubfolders,
  type Folder,
  MAX_FOLDERS,
} from '@siegelpost/contract';
import { sql } from 'kysely';

import { lockMailboxes, recordChanges } from '../changes/changeLog';
import { runInTransaction, type ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { getFolderNameLabel, getFolderType, listFolders } from './readFolders';

const SYSTEM_FOLDERS = [
  { type: 'inbox', name: 'Inbox' },
  { type: 'sent', name: 'Sent' },
  { type: 'drafts', name: 'Drafts' },
  { type: 'trash', name: 'Trash' },
] as const;

type NewFolder = Omit<Folder, 'unreadCount'> & { mailboxId: number };

async function insertFolders(
  { db, cipher }: ServerContext,
  folders: readonly NewFolder[],
): Promise<void> {
  const encryptedNames = folders.map(({ id, name }) =>
    cipher.encryptJson(getFolderNameLabel(id), name),
  );
  await sql`
    insert into folders (mailbox_id, id, parent_id, type, encrypted_name)
    select * from unnest(
      ${folders.map(folder => folder.mailboxId)}::integer[],
      ${folders.map(folder => folder.id)}::uuid[],
      ${folders.map(folder => folder.parentId)}::uuid[],
      ${folders.map(folder => folder.type)}::text[],
      ${encryptedNames}::bytea[]
    )
  `.execute(db);
}

function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}

function assertNameAvailable(name: string, siblings: Folder[]): void {
  const normalizedName = normalizeName(name);
  if (siblings.some(folder => normalizeName(folder.name) === normalizedName)) {
    throw new ApiError('folder_name_taken', 'A sibling folder has this name', {
      field: 'name',
    });
  }
}

async function assertBelowFolderLimit(
  { db }: ServerContext,
  mailboxId: number,
): Promise<void> {
  const { count } = await db
    .selectFrom('folders')
    .select(eb => eb.fn.countAll().as('count'))
    .where('mailbox_id', '=', mailboxId)
    .executeTakeFirstOrThrow();
  if (Number(count) >= MAX_FOLDERS) {
    throw new ApiError(
      'invalid_value',
      `A mailbox has at most ${MAX_FOLDERS} folders`,
    );
  }
}

async function assertValidParent(
  context: ServerContext,
  mailboxId: number,
  parentId: string,
): Promise<void> {
  const type = await getFolderType(
    context,
    mailboxId,
    parentId,
    'folder_missing',
  );
  if (!canHaveSubfolders({ type })) {
    throw new ApiError(
      'invalid_value',
      `A folder of type ${type} cannot have subfolders`,
      { field: 'parentId' },
    );
  }
}

async function getCustomFolder(
  context: ServerContext,
  mailboxId: number,
  id: string,
): Promise<Folder> {
  const [folder] = await listFolders(context, mailboxId, { id });
  if (!folder) {
    throw new ApiError('folder_missing', `Folder ${id} is not in this mailbox`);
  }
  if (folder.type !== 'custom') {
    throw new ApiError(
      'invalid_value',
      `A folder of type ${folder.type} cannot be renamed or deleted`,
      { field: 'id' },
    );
  }
  return folder;
}

export function createSystemFolders(
  context: ServerContext,
  mailboxIds: readonly number[],
): Promise<void> {
  const folders = mailboxIds.flatMap(mailboxId =>
    SYSTEM_FOLDERS.map(folder => ({
      ...folder,
      mailboxId,
      id: randomUUID(),
      parentId: null,
    })),
  );
  return insertFolders(context, folders);
}

export function createFolder(
  context: ServerContext,
  mailboxId: number,
  { name, parentId }: Pick<Folder, 'name' | 'parentId'>,
): Promise<Folder> {
  return runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, [mailboxId]);
    if (parentId !== null) {
      await assertValidParent(transaction, mailboxId, parentId);
    }
    await assertBelowFolderLimit(transaction, mailboxId);
    assertNameAvailable(
      name,
      await listFolders(transaction, mailboxId, { parent_id: parentId }),
    );

    const folder: Folder = {
      id: randomUUID(),
      parentId,
      name,
      type: 'custom',
      unreadCount: 0,
    };
    await insertFolders(transaction, [{ ...folder, mailboxId }]);
    await recordChanges(transaction, [{ mailboxId, copyId: null }]);
    return folder;
  });
}

export function renameFolder(
  context: ServerContext,
  mailboxId: number,
  { id, name }: Pick<Folder, 'id' | 'name'>,
): Promise<Folder> {
  return runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, [mailboxId]);
    const folder = await getCustomFolder(transaction, mailboxId, id);
    if (folder.name === name) {
      return folder;
    }
    const siblings = await listFolders(transaction, mailboxId, {
      parent_id: folder.parentId,
    });
    assertNameAvailable(
      name,
      siblings.filter(sibling => sibling.id !== id),
    );

    const encryptedName = context.cipher.encryptJson(
      getFolderNameLabel(id),
      name,
    );
    await transaction.db
      .updateTable('folders')
      .set({ encrypted_name: encryptedName })
      .where('mailbox_id', '=', mailboxId)
      .where('id', '=', id)
      .execute();
    await recordChanges(transaction, [{ mailboxId, copyId: null }]);
    return { ...folder, name };
  });
}

export function deleteFolder(
  context: ServerContext,
  mailboxId: number,
  id: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, [mailboxId]);
    await getCustomFolder(transaction, mailboxId, id);
    const subfolders = await listFolders(transaction, mailboxId, {
      parent_id: id,
    });
    const copy = await transaction.db
      .selectFrom('message_copies')
      .select('id')
      .where('folder_id', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (copy || subfolders.length > 0) {
      throw new ApiError(
        'folder_not_empty',
        `Folder ${id} has messages or subfolders`,
      );
    }

    await transaction.db
      .deleteFrom('folders')
      .where('mailbox_id', '=', mailboxId)
      .where('id', '=', id)
      .execute();
    await recordChanges(transaction, [{ mailboxId, copyId: null }]);
  });
}
