import { runInTransaction, type ServerContext } from '../context';
import { acquireAdvisoryLock } from '../database/advisoryLocks';
import { removeFromDirectory } from '../directory/indexing';
import { requireMailbox } from './findMailbox';

/** Permanent and idempotent. The holder can still log in and read. */
export async function closeMailbox(
  context: ServerContext,
  safeId: string,
): Promise<void> {
  const mailbox = await requireMailbox(context, safeId);
  await runInTransaction(context, async ({ db }) => {
    await acquireAdvisoryLock(db, 'directory');
    await db
      .updateTable('mailboxes')
      .set({ closed_at: context.getCurrentTime() })
      .where('id', '=', mailbox.id)
      .where('closed_at', 'is', null)
      .execute();
    await removeFromDirectory(db, mailbox.id);
  });
}
