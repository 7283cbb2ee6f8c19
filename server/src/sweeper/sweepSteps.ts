import { sql } from 'kysely';

import type { ServerContext } from '../context';

const MESSAGE_BATCH_SIZE = 500;
const ATTACHMENT_BATCH_SIZE = 50;

/** Runs in a transaction, and resolves with whether work may remain. */
export type SweepStep = (transaction: ServerContext) => Promise<boolean>;

async function deleteExpiredSecrets({
  db,
  getCurrentTime,
}: ServerContext): Promise<boolean> {
  const now = getCurrentTime();
  for (const table of ['challenges', 'sessions', 'transfers'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  return false;
}

/** A message never gains a copy, so one without copies needs no lock. */
async function deleteOrphanedMessages({
  db,
  getCurrentTime,
}: ServerContext): Promise<boolean> {
  const { rows } = await sql`
    with dequeued as (
      delete from deleted_copies
      where id in (
        select id from deleted_copies order by id limit ${MESSAGE_BATCH_SIZE}
      )
      returning message_id
    ), orphans as (
      delete from messages
      where id in (select message_id from dequeued)
        and not exists (select from message_copies where message_id = messages.id)
      returning id
    ), unlinked as (
      delete from message_attachments
      where message_id in (select id from orphans)
      returning attachment_id
    ), scheduled as (
      update attachments set expires_at = ${getCurrentTime()}
      where id in (select attachment_id from unlinked)
    )
    select from dequeued
  `.execute(db);
  return rows.length === MESSAGE_BATCH_SIZE;
}

async function deleteUnreferencedAttachments({
  db,
  getCurrentTime,
}: ServerContext): Promise<boolean> {
  // Skips the rows that a send has locked. References are checked by a later
  // statement, whose snapshot includes every send that held such a lock.
  const candidates = await db
    .selectFrom('attachments')
    .select('id')
    .where('expires_at', '<=', getCurrentTime())
    .limit(ATTACHMENT_BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const ids = candidates.map(candidate => candidate.id);
  await sql`
    delete from attachments
    where id = any(${ids}) and not exists (
      select from message_attachments where attachment_id = attachments.id
    )
  `.execute(db);
  await sql`
    update attachments set expires_at = null where id = any(${ids})
  `.execute(db);
  return ids.length === ATTACHMENT_BATCH_SIZE;
}

export const SWEEP_STEPS: readonly SweepStep[] = [
  deleteExpiredSecrets,
  deleteOrphanedMessages,
  deleteUnreferencedAttachments,
];
