import type { DirectoryEntry } from '@siegelpost/contract';
import {
  createDocument,
  parseQuery,
  rankLiteralMatches,
  rankSimilarMatches,
} from '@siegelpost/contract/search';

export function createEntry(
  name: string,
  fields: Partial<DirectoryEntry> = {},
): DirectoryEntry {
  return {
    safeId: `${name} ${fields.city ?? ''}`,
    name,
    kind: 'lawyer',
    firm: null,
    street: null,
    postcode: null,
    city: null,
    reachable: true,
    similar: false,
    ...fields,
  };
}

export function createCourt(
  name: string,
  city: string | null = null,
): DirectoryEntry {
  return createEntry(name, { kind: 'court', city });
}

/** The names in rank order. "~" precedes a similar one. */
export function rankNames(
  text: string,
  entries: DirectoryEntry[],
  placeTerms: string[] = [],
): string[] {
  const query = parseQuery(text);
  const documents = entries.map(entry => createDocument(entry));
  const placeWords = query.words.filter(({ form }) =>
    placeTerms.includes(form.term),
  );
  const literal = rankLiteralMatches(query, documents);
  return [
    ...literal.entries,
    ...rankSimilarMatches(query, documents, literal.fuzziness, placeWords),
  ].map(({ name, similar }) => (similar ? `~${name}` : name));
}
