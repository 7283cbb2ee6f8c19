import { expandStateAdjective, expandTermPair } from './shortForms';
import { getWordForm, type WordForm } from './wordForm';
import {
  DIGIT_BY_ROMAN_NUMERAL,
  INSTITUTION_PATTERN,
  LOCATIVE_TERMS,
  QUALIFIER_TERMS,
  STOP_TERMS,
} from './wordLists';

/**
 * A dotted degree, a number, or letters. Apostrophes and the invisible
 * characters of pasted text do not end a word.
 */
const WORD_PATTERN =
  /[Ll]{2}\. ?[MmBb]\b\.?(?!\p{L})|h\. ?c\.|\p{N}+|\p{L}(?:['’‘`´\u00ad\u200b]?[\p{L}\p{M}])*/gu;
const QUALIFIER_SEPARATOR = /[(/]/;

/**
 * In "Hessisches Landgericht Frankfurt am Main II", the roles are, in order:
 * stateAdjective, institution, plain, stopWord, qualifier and numeral.
 */
export type WordRole =
  | 'stateAdjective'
  | 'institution'
  | 'plain'
  | 'stopWord'
  | 'qualifier'
  | 'numeral';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Word extends TextRange {
  form: WordForm;
  role: WordRole;
}

/** The role that a word has regardless of the words before it. */
function getBaseRole(term: string, isAbbreviated: boolean): WordRole {
  if (DIGIT_BY_ROMAN_NUMERAL.has(term) && !(term === 'i' && isAbbreviated)) {
    return 'numeral';
  }
  if (STOP_TERMS.has(term)) {
    return 'stopWord';
  }
  if (INSTITUTION_PATTERN.test(term)) {
    return 'institution';
  }
  return expandStateAdjective(term).length > 0 ? 'stateAdjective' : 'plain';
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let followsPlainWord = false;
  let followsLocative = false;

  for (const { 0: rawWord, index: start } of text.matchAll(WORD_PATTERN)) {
    const end = start + rawWord.length;
    const previous = words.at(-1);
    let form = getWordForm(rawWord);
    if (form.term === '') {
      continue;
    }
    let role = getBaseRole(form.term, text[end] === '.');
    if (role === 'plain' && previous && followsPlainWord) {
      const longForm = expandTermPair(previous.form.term, form.spelling);
      form = longForm ? getWordForm(longForm) : form;
      const isQualifier: boolean =
        followsLocative ||
        QUALIFIER_TERMS.has(form.term) ||
        QUALIFIER_SEPARATOR.test(text.slice(previous.end, start));
      role = isQualifier ? 'qualifier' : role;
    }
    words.push({ form, role, start, end });

    if (role === 'stopWord') {
      followsLocative ||= LOCATIVE_TERMS.has(form.term);
    } else {
      followsPlainWord = role === 'plain';
      followsLocative = false;
    }
  }
  return words;
}
