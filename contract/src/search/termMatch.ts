import type { QueryWord } from './query';
import { isWithinEditDistance } from './typos';
import type { WordForm } from './wordForm';

const MIN_TYPO_LENGTH = 3;
const MIN_PREFIX_TYPO_LENGTH = 4;
const MIN_DOUBLE_TYPO_LENGTH = 10;

/** Lower is better. Every guess costs more than any literal match can. */
const COSTS = {
  otherUmlautSpelling: 0.5,
  prefix: 3,
  missingLetter: 0.01,
  phoneticTypo: 19,
  phonetic: 20,
  typo: 21,
  prefixTypo: 23,
  doubleTypo: 25,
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
  const isShort = form.term.length < MIN_PREFIX_TYPO_LENGTH;
  return fuzziness === 'prefix' && isShort ? 'word' : fuzziness;
}

function isTypo(
  typed: WordForm,
  target: WordForm,
  maxEdits: number,
  isPrefix: boolean,
): boolean {
  const hasDigraph =
    typed.spelling !== typed.term || target.spelling !== target.term;
  return (
    isWithinEditDistance(typed.term, target.term, maxEdits, isPrefix) ||
    (hasDigraph &&
      isWithinEditDistance(typed.spelling, target.spelling, maxEdits, isPrefix))
  );
}

function getFuzzyCost(
  typed: WordForm,
  target: WordForm,
  fuzziness: Fuzziness,
): number | null {
  if (fuzziness === 'none') {
    return null;
  }
  const soundsAlike = typed.phoneticKey === target.phoneticKey;
  if (isTypo(typed, target, 1, false)) {
    return soundsAlike ? COSTS.phoneticTypo : COSTS.typo;
  }
  if (soundsAlike) {
    return COSTS.phonetic;
  }
  if (fuzziness === 'prefix' && isTypo(typed, target, 1, true)) {
    return COSTS.prefixTypo;
  }
  const isLong = typed.term.length >= MIN_DOUBLE_TYPO_LENGTH;
  return isLong && isTypo(typed, target, 2, false) ? COSTS.doubleTypo : null;
}

/** Compares the typed word itself with `target`; its expansions are not tried. */
export function matchTerm(
  word: QueryWord,
  target: WordForm,
  fuzziness: Fuzziness,
): TermMatch | null {
  const { term, spelling } = word.form;
  const isExact = target.term === term;
  if (isExact || (word.allowsPrefix && target.term.startsWith(term))) {
    const missingCount = target.term.length - term.length;
    const prefixCost = COSTS.prefix + missingCount * COSTS.missingLetter;
    const spellingCost = target.spelling.startsWith(spelling)
      ? 0
      : COSTS.otherUmlautSpelling;
    return isExact
      ? { type: 'exact', cost: spellingCost }
      : { type: 'prefix', cost: spellingCost + prefixCost };
  }
  if (fuzziness === 'none') {
    return null;
  }
  const cost = getFuzzyCost(
    word.form,
    target,
    getWordFuzziness(word, fuzziness),
  );
  return cost === null ? null : { type: 'fuzzy', cost };
}
