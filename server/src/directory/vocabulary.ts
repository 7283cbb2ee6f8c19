import {
  getWordFuzziness,
  listCorrectedPrefixes,
  type QueryWord,
  type SearchableEntry,
  type SearchDocument,
} from '@siegelpost/contract/search';
import { sql } from 'kysely';

import type { Database } from '../database/tables';

/** The vocabulary holds every prefix of every term, up to this length. */
export const MAX_PREFIX_LENGTH = 12;
const MIN_PREFIX_LENGTH = 2;
const POSTCODE = /^\d{5}$/;

export interface Corrections {
  /** For each word, the prefixes in the directory that are one typo away. */
  prefixesByWord: ReadonlyMap<QueryWord, readonly string[]>;
  /** The words that are a postcode or part of some entry's city. */
  placeWords: readonly QueryWord[];
}

function getCityKey(term: string): string {
  return `@${term}`;
}

export async function extendVocabulary(
  db: Database,
  documents: readonly SearchDocument<SearchableEntry>[],
): Promise<void> {
  const keys = new Set<string>();
  const terms = new Set<string>();
  for (const { form, field } of documents.flatMap(({ tokens }) => tokens)) {
    terms.add(form.term.slice(0, MAX_PREFIX_LENGTH));
    if (field === 'city') {
      keys.add(getCityKey(form.term));
    }
  }
  for (const term of terms) {
    for (let length = MIN_PREFIX_LENGTH; length <= term.length; length++) {
      keys.add(term.slice(0, length));
    }
  }
  await sql`
    insert into directory_vocabulary select unnest(${[...keys]}::text[])
    on conflict do nothing
  `.execute(db);
}

export async function findCorrections(
  db: Database,
  words: readonly QueryWord[],
): Promise<Corrections> {
  const guesses = words
    .filter(word => getWordFuzziness(word, 'word') !== 'none')
    .map(word => ({
      word,
      prefixes: listCorrectedPrefixes(word.form, MAX_PREFIX_LENGTH),
    }));
  const keys = [
    ...guesses.flatMap(({ prefixes }) => prefixes),
    ...words.map(({ form }) => getCityKey(form.term)),
  ];
  // The subquery keeps the planner from estimating each of the many keys.
  const { rows } = await sql<{ key: string }>`
    select key from directory_vocabulary
    where key = any((select string_to_array(${keys.join(' ')}, ' '))::text[])
  `.execute(db);
  const knownKeys = new Set(rows.map(({ key }) => key));
  return {
    prefixesByWord: new Map(
      guesses.map(({ word, prefixes }) => [
        word,
        prefixes.filter(prefix => knownKeys.has(prefix)),
      ]),
    ),
    placeWords: words.filter(
      ({ form: { term } }) =>
        POSTCODE.test(term) || knownKeys.has(getCityKey(term)),
    ),
  };
}
