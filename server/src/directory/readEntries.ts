import type { DirectoryEntry } from '@siegelpost/contract';
import { groupBy, uniq } from 'es-toolkit';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { ServerContext } from '../context';
import type { Tables } from '../database/tables';
import { isReachable } from '../mailboxes/reachability';
import type { TsQuery } from './tsquery';

/** PostgreSQL runs the index scans of one statement one after the other. */
const CONCURRENT_STATEMENT_COUNT = 2;

function selectEntries(
  context: ServerContext,
): SelectQueryBuilder<Tables, 'mailboxes', DirectoryEntry> {
  return context.db
    .selectFrom('mailboxes')
    .select([
      'safe_id as safeId',
      'name',
      'kind',
      'firm',
      'street',
      'postcode',
      'city',
      isReachable(context).as('reachable'),
      sql<boolean>`false`.as('similar'),
    ])
    .where('closed_at', 'is', null)
    .orderBy('id');
}

/**
 * The planner guesses the selectivity of a tsquery badly, and a limit tempts it
 * to scan the table. The subquery hides the first and `materialized` the second.
 */
function selectMatchingIds(query: TsQuery, limit: number): RawBuilder<unknown> {
  return sql`(
    with matches as materialized (
      select mailbox_id from directory_entries
      where lexemes @@ (select ${query}::tsquery)
    )
    select mailbox_id from matches limit ${limit}
  )`;
}

/** The first `limit` matches, in storage order, of each query. Entries can repeat. */
export async function findCandidates(
  context: ServerContext,
  queries: readonly TsQuery[],
  limit: number,
): Promise<DirectoryEntry[]> {
  const groups = groupBy(
    uniq(queries).map(query => selectMatchingIds(query, limit)),
    (_subquery, index) => index % CONCURRENT_STATEMENT_COUNT,
  );
  const results = await Promise.all(
    Object.values(groups).map(subqueries => {
      const matchingIds = sql.join(subqueries, sql` union all `);
      return selectEntries(context)
        .where(sql<boolean>`id = any(array(${matchingIds}))`)
        .execute();
    }),
  );
  return results.flat();
}

/** A page of all matches but `excludedSafeIds`, in the order of their import. */
export function listRemainingMatches(
  context: ServerContext,
  query: TsQuery,
  excludedSafeIds: readonly string[],
  limit: number,
): Promise<DirectoryEntry[]> {
  return selectEntries(context)
    .where(
      sql<boolean>`id = any(array(
        select mailbox_id from directory_entries
        where lexemes @@ (select ${query}::tsquery)
      ))`,
    )
    .where(sql<boolean>`safe_id <> all(${excludedSafeIds})`)
    .limit(limit)
    .execute();
}

export function findEntriesBySafeId(
  context: ServerContext,
  safeIds: readonly string[],
): Promise<DirectoryEntry[]> {
  const lowerCaseIds = safeIds.map(safeId => safeId.toLowerCase());
  return selectEntries(context)
    .where(sql<boolean>`lower(safe_id) = any(${lowerCaseIds})`)
    .execute();
}

export function listCourts(context: ServerContext): Promise<DirectoryEntry[]> {
  return selectEntries(context).where('kind', '=', 'court').execute();
}
