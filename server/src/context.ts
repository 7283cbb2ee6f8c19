import { Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

import { TrustedAuthorities } from './certificates/trustedAuthorities';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import type { Database } from './database/tables';
import { DataCipher } from './encryption/dataCipher';
import { verifyDataKey } from './encryption/verifyDataKey';

export interface ContextOptions {
  databaseUrl: string;
  dataKey: Buffer;
  trustedCaPem: string;
  poolSize?: number;
  getCurrentTime?: () => Date;
}

/** The dependencies of every route and admin command. */
export interface ServerContext {
  db: Database;
  /** For what Kysely lacks: COPY and prepared statements. */
  pool: Pool;
  cipher: DataCipher;
  authorities: TrustedAuthorities;
  /** The only source of time; no query calls now(). */
  getCurrentTime: () => Date;
}

/** Does no I/O: the pool connects at the first query. */
export function createContext(options: ContextOptions): ServerContext {
  const pool = createPool(options.databaseUrl, options.poolSize);
  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    pool,
    cipher: new DataCipher(options.dataKey),
    authorities: new TrustedAuthorities(options.trustedCaPem),
    getCurrentTime: options.getCurrentTime ?? (() => new Date()),
  };
}

export function closeContext(context: ServerContext): Promise<void> {
  return context.pool.end();
}

/** Creates a context, migrates the database and verifies the data key. */
export async function openContext(
  options: ContextOptions,
): Promise<ServerContext> {
  const context = createContext(options);
  try {
    await migrateDatabase(context.db);
    await verifyDataKey(context.db, context.cipher);
    return context;
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}

/** Calls `task` with a context whose `db` is one transaction. */
export function runInTransaction<Result>(
  context: ServerContext,
  task: (transaction: ServerContext) => Promise<Result>,
  isolationLevel: 'read committed' | 'repeatable read' = 'read committed',
): Promise<Result> {
  return context.db
    .transaction()
    .setIsolationLevel(isolationLevel)
    .execute(db => task({ ...context, db }));
}
