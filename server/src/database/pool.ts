import { Pool } from 'pg';

import { MINUTE_MS, SECOND_MS } from '../durations';

/** SQLSTATE classes 08, 53 and 57 and socket errors. */
const UNAVAILABLE_CODE =
  /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** pg raises these without a code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function ignoreConnectionError(): void {
  // The pool discards the connection, and a query on it rejects by itself.
  // Without a listener, the 'error' event would end the process.
}

export function createPool(databaseUrl: string, size?: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    application_name: 'siegelpost',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    connectionTimeoutMillis: 15 * SECOND_MS,
    // Releases the mailbox locks of a process that is frozen or disconnected.
    idle_in_transaction_session_timeout: MINUTE_MS,
    // Compilation takes longer than any of our queries.
    options: '-c jit=off',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  return (
    UNAVAILABLE_CODE.test(error.code ?? '') ||
    UNAVAILABLE_MESSAGE.test(error.message)
  );
}
