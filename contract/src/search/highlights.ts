import {
  createDocument,
  type SearchableEntry,
  type SearchField,
} from './document';
import { foldText } from './folding';
import type { SearchQuery } from './query';
import { createWordMatcher, type WordMatches } from './wordMatch';
import type { TextRange } from './words';

const ONLY_SEPARATORS = /^[\s.-]*$/;

export type Highlights = Record<SearchField, TextRange[]>;

/** The part of `word` that folds to `termLength` letters. */
function getPrefixRange(
  text: string,
  word: TextRange,
  termLength: number,
): TextRange {
  let { end } = word;
  while (foldText(text.slice(word.start, end)).length > termLength) {
    end--;
  }
  return { start: word.start, end };
}

function mergeAdjacentRanges(text: string, ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of ranges.sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && ONLY_SEPARATORS.test(text.slice(last.end, start))) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

function getFieldRanges(
  matches: WordMatches,
  entry: SearchableEntry,
  field: SearchField,
): TextRange[] {
  const text = entry[field] ?? '';
  const ranges = [...matches].flatMap(([{ form }, { type, tokens }]) =>
    tokens
      .filter(token => token.field === field)
      .flatMap(token => token.words)
      .map(word =>
        type === 'prefix' ? getPrefixRange(text, word, form.term.length) : word,
      ),
  );
  return mergeAdjacentRanges(text, ranges);
}

/** The sorted, disjoint ranges of each field that `query` matches. */
export function getHighlights(
  query: SearchQuery,
  entry: SearchableEntry,
): Highlights {
  const matchWords = createWordMatcher(query.words, 'prefix');
  const matches = matchWords(createDocument(entry).tokens);
  return {
    name: getFieldRanges(matches, entry, 'name'),
    firm: getFieldRanges(matches, entry, 'firm'),
    city: getFieldRanges(matches, entry, 'city'),
    postcode: getFieldRanges(matches, entry, 'postcode'),
  };
}
