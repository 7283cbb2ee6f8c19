import {
  type Message,
  type MessagePage,
  type MessageQuery,
  type MessageSummary,
  uuidSchema,
} from '@siegelpost/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { ServerContext } from '../context';
import type { CopyRow, Database, Tables } from '../database/tables';
import { getFolderType } from '../folders/readFolders';
import { ApiError } from '../http/apiError';
import { buildSummary, type SummaryRow } from './buildSummary';
import { decryptContent } from './messageEncryption';

/** The sender sees every recipient's answer; a recipient only its own. */
const visibleAnswers = sql<SummaryRow['answers']>`
  case when messages.ack_requested then (
    select json_object_agg(answer.mailbox_id, json_build_object(
      'receivedOn', answer.received_on,
      'encryptedReasonHex', encode(answer.encrypted_reason, 'hex')
    ))
    from acknowledgments as answer
    where answer.message_id = messages.id and (
      message_copies.is_sender or answer.mailbox_id = message_copies.mailbox_id
    )
  ) end`;

function selectSummaryRows(
  db: Database,
): SelectQueryBuilder<Tables, 'message_copies' | 'messages', SummaryRow> {
  return db
    .selectFrom('message_copies')
    .innerJoin('messages', 'messages.id', 'message_copies.message_id')
    .selectAll('message_copies')
    .select([
      'ack_requested',
      'encrypted_header',
      visibleAnswers.as('answers'),
    ]);
}

type PagePosition = Pick<CopyRow, 'sent_at' | 'id'>;

function formatPageCursor(position: PagePosition): string {
  return `${position.sent_at.getTime()}_${position.id}`;
}

function parsePageCursor(cursor: string): PagePosition {
  const [, timestamp, id] = /^(\d{1,13})_(.*)$/.exec(cursor) ?? [];
  if (!id || !uuidSchema.safeParse(id).success) {
    throw new ApiError('malformed_request', 'cursor must be a nextCursor', {
      field: 'cursor',
    });
  }
  return { sent_at: new Date(Number(timestamp)), id };
}

export async function listMessages(
  context: ServerContext,
  mailboxId: number,
  { folder, limit, cursor }: MessageQuery,
): Promise<MessagePage> {
  // This is the access check: a foreign key ties a copy's mailbox to its folder.
  await getFolderType(context, mailboxId, folder, 'not_found');
  let query = selectSummaryRows(context.db)
    .where('folder_id', '=', folder)
    .orderBy('sent_at', 'desc')
    .orderBy('message_copies.id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const position = parsePageCursor(cursor);
    query = query.where(eb =>
      eb(
        eb.refTuple('sent_at', 'message_copies.id'),
        '<',
        eb.tuple(position.sent_at, position.id),
      ),
    );
  }
  const rows = await query.execute();
  const page = rows.slice(0, limit);
  const lastRow = page.at(-1);
  return {
    messages: page.map(row => buildSummary(context.cipher, row)),
    nextCursor:
      lastRow && rows.length > limit ? formatPageCursor(lastRow) : null,
  };
}

/** Omits the ids that are not in the mailbox. */
export async function findSummaries(
  { db, cipher }: ServerContext,
  mailboxId: number,
  copyIds: readonly string[],
): Promise<MessageSummary[]> {
  const rows = await selectSummaryRows(db)
    .where('mailbox_id', '=', mailboxId)
    .where('message_copies.id', '=', sql<string>`any(${copyIds})`)
    .execute();
  return rows.map(row => buildSummary(cipher, row));
}

export async function findMessage(
  { db, cipher }: ServerContext,
  mailboxId: number,
  copyId: string,
): Promise<Message | undefined> {
  const row = await selectSummaryRows(db)
    .select('encrypted_content')
    .where('mailbox_id', '=', mailboxId)
    .where('message_copies.id', '=', copyId)
    .executeTakeFirst();
  return (
    row && {
      ...buildSummary(cipher, row),
      ...decryptContent(cipher, row.message_id, row.encrypted_content),
    }
  );
}

export async function getMessage(
  context: ServerContext,
  mailboxId: number,
  copyId: string,
): Promise<Message> {
  const message = await findMessage(context, mailboxId, copyId);
  if (!message) {
    throw new ApiError('not_found', `Message ${copyId} is not in this mailbox`);
  }
  return message;
}
