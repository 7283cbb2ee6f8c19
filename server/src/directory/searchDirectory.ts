import { setImmediate } from 'node:timers/promises';

import type {
  DirectoryEntry,
  DirectoryKind,
  DirectoryQuery,
} from '@siegelpost/contract';
import {
  createDocument,
  type Fuzziness,
  parseQuery,
  type QueryWord,
  rankLiteralMatches,
  rankSimilarMatches,
  type SearchDocument,
  type SearchQuery,
} from '@siegelpost/contract/search';

import type { ServerContext } from '../context';
import {
  buildLiteralQuery,
  buildNarrowQueries,
  buildOtherPlaceQueries,
  buildTypoQueries,
} from './candidateQueries';
import {
  findCandidates,
  findEntriesBySafeId,
  listRemainingMatches,
} from './readEntries';
import { matchAll, matchKinds, type TsQuery } from './tsquery';
import { type Corrections, findCorrections } from './vocabulary';

/** Independent of the page, so that all pages are cut from the same order. */
const CANDIDATES_PER_QUERY = 80;
const MAX_RESULT_COUNT = 5_000;
/** The work of guessing grows with the square of the number of words. */
const MAX_CORRECTED_WORD_COUNT = 6;

interface Search {
  context: ServerContext;
  query: SearchQuery;
  kind: DirectoryKind | undefined;
  requiredWords: readonly QueryWord[];
  /** `requiredWords` and the qualifiers. */
  keywords: readonly QueryWord[];
}

function applyKindFilter({ kind }: Search, tsQuery: TsQuery): TsQuery {
  return kind ? matchAll([tsQuery, matchKinds([kind])]) : tsQuery;
}

async function findDocuments(
  search: Search,
  tsQueries: readonly TsQuery[],
): Promise<SearchDocument[]> {
  const entries = await findCandidates(
    search.context,
    tsQueries.map(tsQuery => applyKindFilter(search, tsQuery)),
    CANDIDATES_PER_QUERY,
  );
  return entries.map(entry => createDocument(entry));
}

/** Finds at least `minCount` entries if there are that many. */
async function findLiteralMatches(
  search: Search,
  minCount: number,
): Promise<ReturnType<typeof rankLiteralMatches>> {
  const { context, query, requiredWords, keywords } = search;
  const documents = await findDocuments(search, [
    buildLiteralQuery(requiredWords),
  ]);
  if (documents.length < CANDIDATES_PER_QUERY) {
    return rankLiteralMatches(query, documents);
  }

  const narrowDocuments = await findDocuments(
    search,
    buildNarrowQueries(query.words),
  );
  const { entries, fuzziness } = rankLiteralMatches(query, [
    ...documents,
    ...narrowDocuments,
  ]);
  if (entries.length >= minCount) {
    return { entries, fuzziness };
  }
  const remainingEntries = await listRemainingMatches(
    context,
    applyKindFilter(search, buildLiteralQuery(keywords)),
    entries.map(({ safeId }) => safeId),
    minCount - entries.length,
  );
  return { entries: [...entries, ...remainingEntries], fuzziness };
}

/** Resolves with null if the query has too many words to correct. */
async function findQueryCorrections({
  context,
  keywords,
}: Search): Promise<Corrections | null> {
  if (keywords.length > MAX_CORRECTED_WORD_COUNT) {
    return null;
  }
  // Lets the literal query leave first, so that it runs while edits are listed.
  await setImmediate();
  return findCorrections(context.db, keywords);
}

async function findSimilarMatches(
  search: Search,
  corrections: Corrections,
  fuzziness: Fuzziness,
): Promise<DirectoryEntry[]> {
  const { query, requiredWords, keywords } = search;
  const documents = await findDocuments(search, [
    ...buildTypoQueries(requiredWords, corrections, fuzziness),
    ...buildOtherPlaceQueries(keywords, corrections),
  ]);
  return rankSimilarMatches(
    query,
    documents,
    fuzziness,
    corrections.placeWords,
  );
}

/** The entries with a given SAFE-ID; else literal matches, then similar ones. */
async function findResults(
  search: Search,
  minCount: number,
): Promise<DirectoryEntry[]> {
  const { context, query, kind } = search;
  if (query.safeIds.length > 0) {
    const entries = await findEntriesBySafeId(context, query.safeIds);
    if (entries.length > 0) {
      return entries.filter(entry => !kind || entry.kind === kind);
    }
  }
  if (query.words.length === 0) {
    return [];
  }
  const [{ entries, fuzziness }, corrections] = await Promise.all([
    findLiteralMatches(search, minCount),
    findQueryCorrections(search),
  ]);
  return !corrections || entries.length >= minCount
    ? entries
    : [
        ...entries,
        ...(await findSimilarMatches(search, corrections, fuzziness)),
      ];
}

export async function searchDirectory(
  context: ServerContext,
  { q, kind, limit, offset }: DirectoryQuery,
): Promise<DirectoryEntry[]> {
  const query = parseQuery(q);
  const search = {
    context,
    query,
    kind,
    requiredWords: query.words.filter(word => word.necessity === 'required'),
    keywords: query.words.filter(word => word.necessity !== 'optional'),
  };
  const end = Math.min(offset + limit, MAX_RESULT_COUNT);
  return offset < end
    ? (await findResults(search, end)).slice(offset, end)
    : [];
}
