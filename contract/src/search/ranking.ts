import type { DirectoryEntry } from '../directory';
import type { SearchDocument } from './document';
import type { QueryWord, SearchQuery } from './query';
import { type Score, scoreDocument } from './scoring';
import type { Fuzziness } from './termMatch';
import { createWordMatcher } from './wordMatch';

interface ScoredEntry extends Score {
  entry: DirectoryEntry;
}

interface LiteralRanking {
  entries: DirectoryEntry[];
  /** How far to guess for the results that follow `entries`. */
  fuzziness: Fuzziness;
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** A total order, so that backend and device, and all pages, agree. */
function compareScoredEntries(a: ScoredEntry, b: ScoredEntry): number {
  return (
    a.cost - b.cost ||
    compareText(a.entry.name, b.entry.name) ||
    compareText(a.entry.safeId, b.entry.safeId)
  );
}

/** Of several documents with one SAFE-ID, the first counts. */
function scoreDocuments(
  { words }: SearchQuery,
  documents: readonly SearchDocument[],
  fuzziness: Fuzziness,
  placeWords: readonly QueryWord[],
): ScoredEntry[] {
  const matchWords = createWordMatcher(words, fuzziness);
  const scoredEntries = new Map<string, ScoredEntry>();
  for (const document of documents) {
    const { entry, tokens } = document;
    const score = scoredEntries.has(entry.safeId)
      ? null
      : scoreDocument(document, words, matchWords(tokens), placeWords);
    if (score) {
      scoredEntries.set(entry.safeId, {
        cost: score.cost,
        type: score.type,
        entry,
      });
    }
  }
  return [...scoredEntries.values()].sort(compareScoredEntries);
}

/** The entries that match without a guess, best first. */
export function rankLiteralMatches(
  query: SearchQuery,
  documents: readonly SearchDocument[],
): LiteralRanking {
  const scoredEntries = scoreDocuments(query, documents, 'none', []);
  // Words that an entry has in full are finished: "Köln" is no start of Konstanz.
  const isFinished = scoredEntries.some(({ type }) => type === 'exact');
  return {
    entries: scoredEntries.map(({ entry }) => entry),
    fuzziness: isFinished ? 'word' : 'prefix',
  };
}

/**
 * The entries that match only by a guess, best first and marked `similar`.
 * `placeWords` are the query's words that name a town or a postcode.
 */
export function rankSimilarMatches(
  query: SearchQuery,
  documents: readonly SearchDocument[],
  fuzziness: Fuzziness,
  placeWords: readonly QueryWord[],
): DirectoryEntry[] {
  return scoreDocuments(query, documents, fuzziness, placeWords)
    .filter(({ type }) => type === 'fuzzy')
    .map(({ entry }) => ({ ...entry, similar: true }));
}
