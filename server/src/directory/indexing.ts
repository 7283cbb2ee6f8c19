import { createDocument } from '@siegelpost/contract/search';
import { sql } from 'kysely';

import type { Database, MailboxRow } from '../database/tables';
import { listLexemes } from './lexemes';
import { extendVocabulary } from './vocabulary';

/** Call with each batch of new or changed open mailboxes, in its transaction. */
export async function indexMailboxes(
  db: Database,
  mailboxes: readonly MailboxRow[],
): Promise<void> {
  const documents = mailboxes.map(mailbox => createDocument(mailbox));
  const mailboxIds = mailboxes.map(({ id }) => id);
  const lexemeLists = documents.map(document =>
    listLexemes(document).join(' '),
  );
  await sql`
    insert into directory_entries (mailbox_id, lexemes)
    select mailbox_id, array_to_tsvector(string_to_array(lexeme_list, ' '))
    from unnest(${mailboxIds}::integer[], ${lexemeLists}::text[])
      as batch (mailbox_id, lexeme_list)
    on conflict (mailbox_id) do update set lexemes = excluded.lexemes
  `.execute(db);
  await sql`select gin_clean_pending_list('directory_entries_lexemes')`.execute(
    db,
  );
  await extendVocabulary(db, documents);
}

export async function removeFromDirectory(
  db: Database,
  mailboxId: number,
): Promise<void> {
  await db
    .deleteFrom('directory_entries')
    .where('mailbox_id', '=', mailboxId)
    .execute();
}
