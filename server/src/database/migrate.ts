import { type Migration, Migrator } from 'kysely';

import { directoryMigration } from '../directory/migration';
import { mailMigration } from './migrations/001_mail';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001_mail': mailMigration,
  '002_directory': directoryMigration,
};

/** Kysely runs all pending migrations in one transaction, under a lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error as Error;
  }
}
