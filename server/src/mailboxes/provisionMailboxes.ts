import { createChangeFeeds } from '../changes/changeLog';
import type { ServerContext } from '../context';
import { createSystemFolders } from '../folders/editFolders';

/**
 * Creates what a mailbox needs to hold mail, unless it exists. This waits for
 * the first certificate, because until then nobody can open or write to it.
 */
export async function provisionMailboxes(
  transaction: ServerContext,
  mailboxIds: readonly number[],
): Promise<void> {
  const newMailboxIds = await createChangeFeeds(transaction, mailboxIds);
  await createSystemFolders(transaction, newMailboxIds);
}
