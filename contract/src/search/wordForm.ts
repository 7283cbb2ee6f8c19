import { collapseDigraphs, transliterateText } from './folding';
import { getPhoneticKey } from './phonetics';

const MAX_WORD_LENGTH = 64;
const MAX_CACHE_SIZE = 50_000;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]|\p{Lm}/gu;

/** The comparable forms of one word. */
export interface WordForm {
  /** As written, in lower case. The other forms hold only letters and digits. */
  text: string;
  /** "muller" for Müller, Mueller and Muller. Decides what matches. */
  term: string;
  /** "mueller" for Müller and Mueller. Ranks Münster apart from Munster. */
  spelling: string;
  phoneticKey: string;
}

const formsByWord = new Map<string, WordForm>();

function createWordForm(word: string): WordForm {
  const spelling = transliterateText(word)
    .replace(NON_ALPHANUMERIC, '')
    .slice(0, MAX_WORD_LENGTH);
  return {
    text: word.toLowerCase(),
    term: collapseDigraphs(spelling),
    spelling,
    phoneticKey: getPhoneticKey(spelling),
  };
}

/** Memoized: a directory repeats the same names and towns many times. */
export function getWordForm(word: string): WordForm {
  let form = formsByWord.get(word);
  if (!form) {
    if (formsByWord.size >= MAX_CACHE_SIZE) {
      formsByWord.clear();
    }
    form = createWordForm(word);
    formsByWord.set(word, form);
  }
  return form;
}

/** The terms of a whitespace-separated word list. */
export function parseTerms(wordList: string): string[] {
  return wordList
    .trim()
    .split(/\s+/)
    .map(word => getWordForm(word).term);
}
