import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../context';
import type { MailboxRow } from '../database/tables';
import { OperatorError } from '../operatorError';

/** A condition on `mailboxes`. SAFE-IDs are ASCII and case-insensitive. */
export function hasSafeId(safeIds: readonly string[]): RawBuilder<boolean> {
  const keys = safeIds.map(safeId => safeId.toLowerCase());
  return sql`lower(mailboxes.safe_id) = any(${keys})`;
}

export function findMailbox(
  { db }: ServerContext,
  safeId: string,
): Promise<MailboxRow | undefined> {
  return db
    .selectFrom('mailboxes')
    .selectAll()
    .where(hasSafeId([safeId]))
    .executeTakeFirst();
}

function createUnknownMailboxError(safeId: string): OperatorError {
  return new OperatorError(
    `No mailbox has the SAFE-ID ${safeId}. "directory import" creates mailboxes.`,
  );
}

/** For admin commands: rejects with `OperatorError` if a SAFE-ID is unknown. */
export async function requireMailboxes(
  { db }: ServerContext,
  safeIds: readonly string[],
): Promise<MailboxRow[]> {
  const mailboxes = await db
    .selectFrom('mailboxes')
    .selectAll()
    .where(hasSafeId(safeIds))
    .execute();
  const knownIds = new Set(mailboxes.map(row => row.safe_id.toLowerCase()));
  const unknownId = safeIds.find(safeId => !knownIds.has(safeId.toLowerCase()));
  if (unknownId !== undefined) {
    throw createUnknownMailboxError(unknownId);
  }
  return mailboxes;
}

export async function requireMailbox(
  context: ServerContext,
  safeId: string,
): Promise<MailboxRow> {
  const mailbox = await findMailbox(context, safeId);
  if (!mailbox) {
    throw createUnknownMailboxError(safeId);
  }
  return mailbox;
}

export function getMailbox(
  { db }: ServerContext,
  mailboxId: number,
): Promise<MailboxRow> {
  return db
    .selectFrom('mailboxes')
    .selectAll()
    .where('id', '=', mailboxId)
    .executeTakeFirstOrThrow();
}
