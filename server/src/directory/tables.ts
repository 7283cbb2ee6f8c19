export interface DirectoryTables {
  /** One row per open mailbox. `lexemes` is a tsvector; see lexemes.ts. */
  directory_entries: { mailbox_id: number; lexemes: string };
  /** Only guides guesses, so a key that no entry has any more is harmless. */
  directory_vocabulary: { key: string };
}
