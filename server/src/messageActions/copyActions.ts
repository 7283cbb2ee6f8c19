import { isMoveTarget } from '@siegelpost/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Change } from '../changes/changeLog';
import type { ServerContext } from '../context';
import { getFolderType, selectSystemFolderId } from '../folders/readFolders';
import { ApiError } from '../http/apiError';
import type { Copy } from './copies';
import type { MessageAction } from './runAction';

/** Resolves with no change if `column` already has `value`. */
function updateCopy(
  { db }: ServerContext,
  copy: Copy,
  column: 'folder_id' | 'is_read',
  value: RawBuilder<string | boolean>,
): Promise<Change[]> {
  return db
    .updateTable('message_copies')
    .set(column, value)
    .where('mailbox_id', '=', copy.mailbox_id)
    .where('id', '=', copy.id)
    .where(column, '<>', value)
    .returning(['mailbox_id as mailboxId', 'id as copyId'])
    .execute();
}

export function createMoveAction(folderId: string): MessageAction {
  return {
    name: 'move',
    affectsSender: false,
    apply: async (transaction, copy) => {
      const type = await getFolderType(
        transaction,
        copy.mailbox_id,
        folderId,
        'folder_missing',
      );
      if (!isMoveTarget({ type })) {
        throw new ApiError(
          'invalid_value',
          `A folder of type ${type} cannot hold messages`,
          { field: 'folderId' },
        );
      }
      return updateCopy(transaction, copy, 'folder_id', sql.val(folderId));
    },
  };
}

export function createTrashAction(): MessageAction {
  return {
    name: 'trash',
    affectsSender: false,
    apply: (transaction, copy) => {
      const trashId = selectSystemFolderId(copy.mailbox_id, 'trash');
      return updateCopy(transaction, copy, 'folder_id', trashId);
    },
  };
}

export function createReadAction(isRead: boolean): MessageAction {
  return {
    name: 'read',
    affectsSender: false,
    apply: (transaction, copy) =>
      updateCopy(transaction, copy, 'is_read', sql.val(isRead)),
  };
}
