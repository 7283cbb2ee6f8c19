import type { DirectoryKind } from '../directory';
import { safeIdSchema } from '../identifiers';
import { expandInstitution, expandPlace, type Expansions } from './shortForms';
import type { WordForm } from './wordForm';
import {
  DIGIT_BY_ROMAN_NUMERAL,
  KIND_BY_PROFESSION,
  PERSONAL_TERMS,
} from './wordLists';
import { splitWords, type Word } from './words';

const MIN_QUERY_LENGTH = 2;
/** Bounds the work of one search. Later words are ignored. */
const MAX_WORD_COUNT = 16;
const SINGLE_DIGIT = /^\d$/;
/** The gap in "Amts gericht" and "Ober-Landesgericht". */
const COURT_TYPE_GAP =
  /(?<=amts|land|landes|bundes|ober|kammer|arbeits|sozial|finanz|verwaltungs)[\s-]+(?=(?:landes|arbeits|sozial|verwaltungs)?[ -]?gericht)/gi;
const DOTTED_IDENTIFIER = /[a-z0-9][\w-]+(?:\.[\w-]+){2,}/g;

/**
 * `qualifier`: an entry may lack it if its place is otherwise fully matched.
 * `optional`: affects only the order.
 */
type Necessity = 'required' | 'qualifier' | 'optional';

export interface QueryWord {
  form: WordForm;
  expansions: Expansions;
  necessity: Necessity;
  allowsPrefix: boolean;
  /** A title or the like, which rules out courts and authorities. */
  isPersonal: boolean;
  /** The kind of entry that a word such as "Notarin" asks for. */
  impliedKind: DirectoryKind | undefined;
}

export interface SearchQuery {
  /** Empty if the text is too short to search for. */
  words: readonly QueryWord[];
  /** Parts of the text that could be a SAFE-ID, in lower case. */
  safeIds: readonly string[];
}

function getNecessity(word: Word, words: readonly Word[]): Necessity {
  const firstKeyword = words.find(({ role }) => role !== 'stopWord');
  switch (word.role) {
    case 'qualifier':
      return 'qualifier';
    case 'stateAdjective':
      return words.some(({ role }) => role === 'plain')
        ? 'qualifier'
        : 'required';
    case 'stopWord': {
      if (!firstKeyword) {
        return 'required';
      }
      const isInitial =
        word.form.term.length === 1 && word.start < firstKeyword.start;
      return isInitial ? 'required' : 'optional';
    }
    default:
      return 'required';
  }
}

function createQueryWord(
  word: Word,
  words: readonly Word[],
  text: string,
): QueryWord {
  const { term } = word.form;
  const necessity = getNecessity(word, words);
  const digit = DIGIT_BY_ROMAN_NUMERAL.get(term);
  // At the very end, "Herr" may be the start of Herrmann.
  const isBeingTyped = word.end === text.length;
  return {
    form: word.form,
    expansions: digit
      ? [[digit]]
      : [...expandInstitution(term), ...expandPlace(term)],
    necessity,
    allowsPrefix:
      necessity === 'optional' ? isBeingTyped : !SINGLE_DIGIT.test(term),
    isPersonal: PERSONAL_TERMS.has(term),
    impliedKind: KIND_BY_PROFESSION.get(term),
  };
}

function findSafeIds(rawText: string): string[] {
  const text = rawText.trim().toLowerCase();
  // A SAFE-ID copied from a letterhead may be broken across lines.
  const joinedText = text.replace(/[\s\u00ad\u200b]/g, '');
  const candidates = new Set([
    text,
    ...(text.match(DOTTED_IDENTIFIER) ?? []),
    ...(joinedText.match(DOTTED_IDENTIFIER) ?? []),
  ]);
  return [...candidates].filter(id => safeIdSchema.safeParse(id).success);
}

export function parseQuery(rawText: string): SearchQuery {
  const text = rawText.trim().replace(COURT_TYPE_GAP, '');
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  const length = words.reduce((sum, { start, end }) => sum + end - start, 0);
  if (length < MIN_QUERY_LENGTH) {
    return { words: [], safeIds: [] };
  }
  return {
    words: words.map(word => createQueryWord(word, words, text)),
    safeIds: findSafeIds(rawText),
  };
}
