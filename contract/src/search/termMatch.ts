import type { QueryWord } from './query';
import { isOneEditAway } from './typos';
import type { WordForm } from './wordForm';

const MIN_TYPO_LENGTH = 3;
/** A shorter beginning is one typo away from too many words. */
export const MIN_FUZZY_PREFIX_LENGTH = 4;

/** Lower is better. Every guess costs more than any literal match can. */
const COSTS = {
  otherAccents: 0.1,
  otherUmlautSpelling: 0.5,
  prefix: 3,
  missingLetter: 0.01,
  phoneticTypo: 19,
  phonetic: 20,
  typo: 21,
  prefixTypo: 22,
  foreignLetter: 1.5,
};

/** Which guesses at the spelling are allowed. `prefix` includes `word`. */
export type Fuzziness = 'none' | 'word' | 'prefix';

export interface TermMatch {
  type: 'exact' | 'prefix' | 'fuzzy';
  cost: number;
}

/** Lowers `fuzziness` for short words, numbers, titles and short forms. */
export function getWordFuzziness(
  { form, necessity, expansions }: QueryWord,
  fuzziness: Fuzziness,
): Fuzziness {
  if (
    form.spelling.length < MIN_TYPO_LENGTH ||
    necessity === 'optional' ||
    expansions.length > 0 ||
    Number.isInteger(Number(form.term))
  ) {
    return 'none';
  }
  const isShort = form.term.length < MIN_FUZZY_PREFIX_LENGTH;
  return fuzziness === 'prefix' && isShort ? 'word' : fuzziness;
}

function isOneEditFromPrefix(typed: string, target: string): boolean {
  const minLength = Math.max(typed.length - 1, MIN_FUZZY_PREFIX_LENGTH);
  for (let length = minLength; length <= typed.length + 1; length++) {
    if (isOneEditAway(typed, target.slice(0, length))) {
      return true;
    }
  }
  return false;
}

/** A quick test: one edit leaves one of the first two letters among them. */
function sharesLeadingLetter(typed: string, target: string): boolean {
  return (
    typed[0] === target[0] ||
    typed[1] === target[1] ||
    typed[0] === target[1] ||
    typed[1] === target[0]
  );
}

function getTypoCost(
  typed: string,
  target: string,
  fuzziness: Fuzziness,
): number | null {
  if (!sharesLeadingLetter(typed, target)) {
    return null;
  }
  const isWholeWord = isOneEditAway(typed, target);
  if (
    !isWholeWord &&
    !(fuzziness === 'prefix' && isOneEditFromPrefix(typed, target))
  ) {
    return null;
  }
  // A dropped or swapped letter is likelier than one particular wrong letter.
  const targetStart = target.slice(0, typed.length + 1);
  const hasForeignLetter = [...typed].some(
    letter => !targetStart.includes(letter),
  );
  return (
    (isWholeWord ? COSTS.typo : COSTS.prefixTypo) +
    (hasForeignLetter ? COSTS.foreignLetter : 0)
  );
}

function getFuzzyCost(
  typed: WordForm,
  target: WordForm,
  fuzziness: Fuzziness,
): number | null {
  const typoCost =
    getTypoCost(typed.term, target.term, fuzziness) ??
    getTypoCost(typed.spelling, target.spelling, fuzziness);
  if (typed.phoneticKey !== target.phoneticKey) {
    return typoCost;
  }
  return typoCost === null ? COSTS.phonetic : COSTS.phoneticTypo;
}

function getSpellingCost(typed: WordForm, target: WordForm): number {
  if (target.text.startsWith(typed.text)) {
    return 0;
  }
  return target.spelling.startsWith(typed.spelling)
    ? COSTS.otherAccents
    : COSTS.otherUmlautSpelling;
}

/**
 * Compares the typed word itself with `target`; its expansions are not tried.
 * `wordFuzziness` is a result of `getWordFuzziness`.
 */
export function matchTerm(
  { form, allowsPrefix }: QueryWord,
  target: WordForm,
  wordFuzziness: Fuzziness,
): TermMatch | null {
  if (target.term === form.term) {
    return { type: 'exact', cost: getSpellingCost(form, target) };
  }
  if (allowsPrefix && target.term.startsWith(form.term)) {
    const missingCount = target.term.length - form.term.length;
    const cost = COSTS.prefix + missingCount * COSTS.missingLetter;
    return { type: 'prefix', cost: cost + getSpellingCost(form, target) };
  }
  const cost =
    wordFuzziness === 'none' ? null : getFuzzyCost(form, target, wordFuzziness);
  return cost === null ? null : { type: 'fuzzy', cost };
}
