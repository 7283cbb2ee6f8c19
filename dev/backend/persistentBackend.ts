import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../../server/src/operatorError';
import {
  clearDatabase,
  prepareDevelopmentDatabase,
  runQuery,
} from '../database/databases';
import { DatabaseSetupError } from '../database/setupError';
import { generateDirectory } from '../directory/generateDirectory';
import { PROJECT_DIRECTORY } from '../paths';
import { seedMailboxes } from '../samples/seedMailboxes';
import { DevBackend } from './devBackend';
import { loadTestKeys } from './testKeys';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/.data');
const DIRECTORY_OPTIONS = { seed: 1, entryCount: 4_000 };

/** Created last, so that an interrupted seeding is repeated. */
const SEED_MARKER_TABLE = 'dev_seed_v1';

/** Every checkout has keys of its own, and so needs a database of its own. */
function prepareDatabase(): Promise<string> {
  const pathHash = createHash('sha256').update(PROJECT_DIRECTORY).digest('hex');
  return prepareDevelopmentDatabase(`siegelpost_dev_${pathHash.slice(0, 8)}`);
}

async function isSeeded(databaseUrl: string): Promise<boolean> {
  const rows = await runQuery(
    databaseUrl,
    'select where to_regclass($1) is not null',
    [SEED_MARKER_TABLE],
  );
  return rows.length > 0;
}

/** Certificates for the transfer page, and settings for `npm run admin`. */
async function exportLogins(
  { keys, mailboxes }: DevBackend,
  databaseUrl: string,
): Promise<void> {
  const authorityPath = path.join(DATA_DIRECTORY, 'authority.pem');
  const settings = [
    `export DATABASE_URL='${databaseUrl}'`,
    `export DATA_KEY='${keys.dataKeyBase64}'`,
    `export TRUSTED_CA_FILE='${authorityPath}'`,
  ];
  await writeFile(authorityPath, keys.authority.certificatePem);
  await writeFile(
    path.join(DATA_DIRECTORY, 'server.env'),
    `${settings.join('\n')}\n`,
    { mode: 0o600 },
  );
  for (const [role, mailbox] of Object.entries(mailboxes)) {
    await writeFile(
      path.join(DATA_DIRECTORY, `${role}.p12`),
      mailbox.getCertificateFile(),
    );
  }
}

/** Discards all data, then starts with new keys and fresh sample mail. */
export async function recreatePersistentBackend(
  port: number,
): Promise<DevBackend> {
  const databaseUrl = await prepareDatabase();
  console.log('Creating test certificates, the directory and sample mail…');
  await clearDatabase(databaseUrl);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });

  const backend = await DevBackend.start(
    databaseUrl,
    loadTestKeys(DATA_DIRECTORY),
    port,
  );
  await seedMailboxes(backend, generateDirectory(DIRECTORY_OPTIONS));
  await backend.seedSampleMail();
  await exportLogins(backend, databaseUrl);
  await runQuery(databaseUrl, `create table ${SEED_MARKER_TABLE} ()`);
  return backend;
}

function explainStartError(error: unknown): never {
  if (!(error instanceof OperatorError)) {
    throw error;
  }
  throw new DatabaseSetupError(
    [
      `The database does not fit the keys in dev/.data: ${error.message}`,
      'Name an empty database in DATABASE_URL, or delete all data in this one:',
      '  npm run dev -- --reset',
    ].join('\n'),
  );
}

/** The backend of `npm run dev`, which keeps its data across restarts. */
export async function startPersistentBackend(
  port: number,
): Promise<DevBackend> {
  if (!existsSync(DATA_DIRECTORY) && !process.env.DATABASE_URL) {
    return recreatePersistentBackend(port);
  }
  const databaseUrl = await prepareDatabase();
  // Starting first proves that the database holds no data under another key.
  const backend = await DevBackend.start(
    databaseUrl,
    loadTestKeys(DATA_DIRECTORY),
    port,
  ).catch(explainStartError);
  if (await isSeeded(databaseUrl)) {
    return backend;
  }
  await backend.stop();
  return recreatePersistentBackend(port);
}
