import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import {
  createOwnershipError,
  DatabaseSetupError,
  explainDatabaseError,
} from './setupError';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** An existing database, from which others are created and dropped. */
function getMaintenanceUrl(): URL {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url =
    process.env.DATABASE_URL || `postgres://${role}@127.0.0.1:5432/postgres`;
  if (!URL.canParse(url)) {
    throw new DatabaseSetupError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE',
    );
  }
  return new URL(url);
}

export async function runQuery<Row extends QueryResultRow>(
  url: URL | string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url.toString() });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } catch (error) {
    throw explainDatabaseError(error, new URL(url));
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and resolves with its URL. */
async function ensureDatabase(
  name: string,
  templateName: string = 'template0',
): Promise<string> {
  const url = getMaintenanceUrl();
  const existing = await runQuery(
    url,
    'select from pg_database where datname = $1',
    [name],
  );
  if (existing.length === 0) {
    await runQuery(
      url,
      `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  url.pathname = `/${name}`;
  return url.toString();
}

async function dropDatabase(name: string): Promise<void> {
  await runQuery(
    getMaintenanceUrl(),
    `drop database if exists ${escapeIdentifier(name)} with (force)`,
  );
}

export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  const name = `siegelpost_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name, templateName);
  return { name, url, drop: () => dropDatabase(name) };
}

/** Rejects with `DatabaseSetupError` unless tests can create databases. */
export async function checkDatabaseServer(): Promise<void> {
  const database = await createTemporaryDatabase();
  await database.drop();
}

async function listTableNames(url: URL | string): Promise<string[]> {
  const tables = await runQuery<{ tablename: string }>(
    url,
    'select tablename from pg_tables where schemaname = current_schema()',
  );
  return tables.map(table => table.tablename);
}

/** Resolves with DATABASE_URL, or else the URL of the database `localName`. */
export async function prepareDevelopmentDatabase(
  localName: string,
): Promise<string> {
  if (!process.env.DATABASE_URL) {
    return ensureDatabase(localName);
  }
  const url = getMaintenanceUrl();
  const [denied] = await runQuery<{ role: string; database: string }>(
    url,
    `select current_user as role, current_database() as database
     where not has_schema_privilege(current_schema(), 'create')`,
  );
  if (denied) {
    throw createOwnershipError(denied.role, denied.database);
  }
  // `clearDatabase` must never reach the tables of another project.
  const tableNames = await listTableNames(url);
  if (tableNames.length > 0 && !tableNames.includes('send_claims')) {
    throw new DatabaseSetupError(
      "DATABASE_URL names a database with another application's tables. Name an empty database, or run: unset DATABASE_URL",
    );
  }
  return process.env.DATABASE_URL;
}

/** Drops every table of the current schema, with the objects that it owns. */
export async function clearDatabase(url: string): Promise<void> {
  const tableNames = (await listTableNames(url)).map(escapeIdentifier);
  if (tableNames.length > 0) {
    await runQuery(url, `drop table ${tableNames.join(', ')} cascade`);
  }
}
