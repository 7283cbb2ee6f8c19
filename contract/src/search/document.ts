import type { DirectoryEntry } from '../directory';
import { getImpliedPlaceTerms } from './courtSeats';
import { expandPlace } from './shortForms';
import { getWordForm, type WordForm } from './wordForm';
import { COMPANY_FORM_TERMS, DIGIT_BY_ROMAN_NUMERAL } from './wordLists';
import { splitWords, type Word } from './words';

const APOSTROPHE = /['’‘`´]/;

export const SEARCH_FIELDS = ['name', 'firm', 'city', 'postcode'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];
export type SearchableEntry = Pick<DirectoryEntry, SearchField | 'kind'>;

/** One term under which an entry is found. */
export interface Token {
  form: WordForm;
  field: SearchField;
  /** The words of the field that the token stands for. */
  words: readonly Word[];
}

export interface SearchDocument<
  Entry extends SearchableEntry = DirectoryEntry,
> {
  entry: Entry;
  /** A court or an authority: its name consists of a type and a place. */
  isInstitution: boolean;
  words: Record<SearchField, readonly Word[]>;
  tokens: readonly Token[];
}

export function isStopToken({ words }: Token): boolean {
  return words.length === 1 && words[0]?.role === 'stopWord';
}

function splitCompanyName(name: string): Word[] {
  return splitWords(name).map(word =>
    COMPANY_FORM_TERMS.has(word.form.term)
      ? { ...word, role: 'stopWord' }
      : word,
  );
}

function getSynonyms({ form, start, end }: Word, text: string): string[] {
  if (form.term === 'kammergericht') {
    return ['oberlandesgericht'];
  }
  const rawWord = text.slice(start, end);
  return APOSTROPHE.test(rawWord)
    ? rawWord.split(APOSTROPHE)
    : expandPlace(form.term).flat();
}

function createTokens(
  field: SearchField,
  text: string,
  words: readonly Word[],
): Token[] {
  const tokens: Token[] = [];
  words.forEach((word, index) => {
    // Indexed as a digit only, so that "I" is no prefix of "II".
    const digit =
      word.role === 'numeral' && DIGIT_BY_ROMAN_NUMERAL.get(word.form.term);
    const form = digit ? getWordForm(digit) : word.form;
    tokens.push({ form, field, words: [word] });

    for (const synonym of getSynonyms(word, text)) {
      tokens.push({ form: getWordForm(synonym), field, words: [word] });
    }
    // Found when typed as one word too: "Hansjürgen", "Badhomburg".
    const next = words[index + 1];
    const isTownName = field === 'city' && next?.role === 'plain';
    if (next && (isTownName || text.slice(word.end, next.start) === '-')) {
      const compound = getWordForm(text.slice(word.start, next.end));
      tokens.push({ form: compound, field, words: [word, next] });
    }
  });
  return tokens;
}

export function createDocument<Entry extends SearchableEntry>(
  entry: Entry,
): SearchDocument<Entry> {
  const isInstitution = entry.kind === 'court' || entry.kind === 'authority';
  const words = {
    name: isInstitution ? splitWords(entry.name) : splitCompanyName(entry.name),
    firm: splitCompanyName(entry.firm ?? ''),
    city: splitWords(entry.city ?? ''),
    postcode: splitWords(entry.postcode ?? ''),
  };
  const tokens: Token[] = [];
  for (const field of SEARCH_FIELDS) {
    tokens.push(...createTokens(field, entry[field] ?? '', words[field]));
  }
  if (entry.kind === 'court') {
    const nameTerms = tokens
      .filter(({ field }) => field === 'name')
      .map(({ form }) => form.term);
    for (const term of getImpliedPlaceTerms(nameTerms)) {
      tokens.push({ form: getWordForm(term), field: 'city', words: [] });
    }
  }
  return { entry, isInstitution, words, tokens };
}
