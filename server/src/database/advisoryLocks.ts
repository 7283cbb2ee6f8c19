import { sql } from 'kysely';

import type { Database } from './tables';

const LOCK_IDS = { directory: 1, sweeper: 2 };

type LockName = keyof typeof LOCK_IDS;

/** Waits for the lock and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  name: LockName,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${LOCK_IDS[name]})`.execute(
    transaction,
  );
}

/** Resolves with false, without waiting, if another transaction holds it. */
export async function tryAcquireAdvisoryLock(
  transaction: Database,
  name: LockName,
): Promise<boolean> {
  const { rows } = await sql`
    select where pg_try_advisory_xact_lock(${LOCK_IDS[name]})
  `.execute(transaction);
  return rows.length > 0;
}
