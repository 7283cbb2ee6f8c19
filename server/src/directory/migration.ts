import { type Migration, sql } from 'kysely';

export const directoryMigration: Migration = {
  async up(db) {
    // Every search reads GIN's whole pending list, so it is kept short (in kB).
    await sql`
      create table directory_entries (
        mailbox_id integer primary key references mailboxes,
        lexemes tsvector not null
      );
      create index directory_entries_lexemes on directory_entries
        using gin (lexemes) with (gin_pending_list_limit = 1024);

      create table directory_vocabulary (key text collate "C" primary key);

      create index mailboxes_open_courts on mailboxes (id)
        where kind = 'court' and closed_at is null;
    `.execute(db);
  },
};
