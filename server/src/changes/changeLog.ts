import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import type { ServerContext } from '../context';

export interface Change {
  mailboxId: number;
  /** The copy that was created, changed or deleted; null for a folder edit. */
  copyId: string | null;
}

/**
 * Serializes the writers of these mailboxes until the transaction ends, so
 * change numbers follow commit order. Call it once per transaction, before
 * reading mutable mail state: a single lock order prevents deadlocks.
 */
export async function lockMailboxes(
  { db }: ServerContext,
  mailboxIds: readonly number[],
): Promise<void> {
  await db
    .selectFrom('change_feeds')
    .select('mailbox_id')
    .where('mailbox_id', 'in', mailboxIds)
    .orderBy('mailbox_id')
    .forNoKeyUpdate()
    .execute();
}

/** Appends to the feeds of mailboxes that the transaction has locked. */
export async function recordChanges(
  { db }: ServerContext,
  changes: readonly Change[],
): Promise<void> {
  const nonce = randomBytes(6).toString('hex');
  await sql`
    with input (mailbox_id, copy_id) as (
      select * from unnest(
        ${changes.map(change => change.mailboxId)}::integer[],
        ${changes.map(change => change.copyId)}::uuid[]
      )
    ), feeds as (
      update change_feeds
      set change_number = change_number + added.count, nonce = ${nonce}
      from (select mailbox_id, count(*) from input group by mailbox_id) as added
      where change_feeds.mailbox_id = added.mailbox_id
      returning added.mailbox_id, change_number - added.count as previous_number
    )
    insert into changes (mailbox_id, change_number, nonce, copy_id)
    select mailbox_id,
      previous_number + row_number() over (partition by mailbox_id),
      ${nonce},
      copy_id
    from input join feeds using (mailbox_id)
  `.execute(db);
}

/** Resolves with the ids of the mailboxes that had no feed yet. */
export async function createChangeFeeds(
  transaction: ServerContext,
  mailboxIds: readonly number[],
): Promise<number[]> {
  const { rows } = await sql<{ mailbox_id: number }>`
    insert into change_feeds (mailbox_id, change_number, nonce)
    select unnest(${mailboxIds}::integer[]), 0, ''
    on conflict do nothing
    returning mailbox_id
  `.execute(transaction.db);
  const createdIds = rows.map(row => row.mailbox_id);
  // Every cursor refers to a recorded change, the first one too.
  await recordChanges(
    transaction,
    createdIds.map(mailboxId => ({ mailboxId, copyId: null })),
  );
  return createdIds;
}
