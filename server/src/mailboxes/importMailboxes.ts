import type { DirectoryKind } from '@siegelpost/contract';
import { sql } from 'kysely';

import { runInTransaction, type ServerContext } from '../context';
import { acquireAdvisoryLock } from '../database/advisoryLocks';
import type { Database, MailboxRow } from '../database/tables';
import { indexMailboxes } from '../directory/indexing';

const BATCH_SIZE = 5_000;

/** An undefined field keeps its stored value; null clears it. */
export interface MailboxRecord {
  safeId: string;
  name: string;
  kind: DirectoryKind;
  firm?: string | null;
  street?: string | null;
  postcode?: string | null;
  city?: string | null;
  ownerName?: string | null;
}

interface ImportResult {
  createdCount: number;
  updatedCount: number;
  /** Records that equal their mailbox, or whose mailbox is closed. */
  unchangedCount: number;
}

/** Resolves with the rows that were created or changed. */
async function upsertBatch(
  db: Database,
  records: readonly MailboxRecord[],
): Promise<MailboxRow[]> {
  const patches = records.map(({ safeId, ownerName, ...fields }) => ({
    ...fields,
    safe_id: safeId,
    owner_name: ownerName,
  }));
  // jsonb_populate_record takes the fields that `patch` lacks from `stored`.
  // The subquery forces an index lookup per record: the planner's statistics
  // do not include the rows of earlier batches.
  const { rows } = await sql<MailboxRow>`
    with lookup as materialized (
      select patch, (
        select mailboxes from mailboxes
        where lower(safe_id) = lower(patch ->> 'safe_id')
      ) as stored
      from jsonb_array_elements(${JSON.stringify(patches)}) as patch
    )
    insert into mailboxes
      (safe_id, name, kind, firm, street, postcode, city, owner_name)
    select safe_id, name, kind, firm, street, postcode, city, owner_name
    from lookup, jsonb_populate_record(
      stored,
      case when (stored).id is null then patch else patch - 'safe_id' end
    ) as merged
    where merged.closed_at is null and merged is distinct from stored
    on conflict (lower(safe_id)) do update set
      name = excluded.name,
      kind = excluded.kind,
      firm = excluded.firm,
      street = excluded.street,
      postcode = excluded.postcode,
      city = excluded.city,
      owner_name = excluded.owner_name
    returning *
  `.execute(db);
  return rows;
}

async function getHighestMailboxId(db: Database): Promise<number> {
  const { id } = await db
    .selectFrom('mailboxes')
    .select(eb => eb.fn.max<number | null>('id').as('id'))
    .executeTakeFirstOrThrow();
  return id ?? 0;
}

/** Creates or updates all mailboxes or none. SAFE-IDs must be distinct. */
export function importMailboxes(
  context: ServerContext,
  records: readonly MailboxRecord[],
  onProgress?: (processedCount: number) => void,
): Promise<ImportResult> {
  return runInTransaction(context, async ({ db }) => {
    await acquireAdvisoryLock(db, 'directory');
    const highestExistingId = await getHighestMailboxId(db);
    let createdCount = 0;
    let writtenCount = 0;
    for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
      const batch = records.slice(offset, offset + BATCH_SIZE);
      const rows = await upsertBatch(db, batch);
      await indexMailboxes(db, rows);
      createdCount += rows.filter(row => row.id > highestExistingId).length;
      writtenCount += rows.length;
      onProgress?.(offset + batch.length);
    }
    await sql`analyze mailboxes`.execute(db);
    return {
      createdCount,
      updatedCount: writtenCount - createdCount,
      unchangedCount: records.length - writtenCount,
    };
  });
}
