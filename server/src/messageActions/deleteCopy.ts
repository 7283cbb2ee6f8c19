import { lockMailboxes, recordChanges } from '../changes/changeLog';
import { runInTransaction, type ServerContext } from '../context';
import { selectSystemFolderId } from '../folders/readFolders';
import { ApiError } from '../http/apiError';
import { type CopyKey, getCopy } from './copies';

/** The sweeper deletes the shared message once its last copy is gone. */
export function deleteCopy(
  context: ServerContext,
  key: CopyKey,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, [key.mailboxId]);
    const copy = await getCopy(transaction, key);
    const { numDeletedRows } = await transaction.db
      .deleteFrom('message_copies')
      .where('mailbox_id', '=', key.mailboxId)
      .where('id', '=', key.copyId)
      .where('folder_id', '=', selectSystemFolderId(key.mailboxId, 'trash'))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) {
      throw new ApiError('not_in_trash', `Message ${copy.id} is not in Trash`);
    }
    await transaction.db
      .insertInto('deleted_copies')
      .values({ message_id: copy.message_id })
      .execute();
    await recordChanges(transaction, [key]);
  });
}
