import {
  type Fuzziness,
  getWordFuzziness,
  MIN_FUZZY_PREFIX_LENGTH,
  type QueryWord,
} from '@siegelpost/contract/search';

import { getNameLexeme, getPhoneticLexeme } from './lexemes';
import {
  matchAll,
  matchAny,
  matchKinds,
  matchLexeme,
  type TsQuery,
} from './tsquery';
import { type Corrections, MAX_PREFIX_LENGTH } from './vocabulary';

// Each query yields a limited number of candidates in no useful order. So every
// way to rank high has a query of its own, which weaker matches cannot fill.

/** Correcting more words at once takes longer than all other queries together. */
const MAX_MULTI_TYPO_WORD_COUNT = 3;

function matchWord(
  { form, expansions }: QueryWord,
  isPrefix: boolean,
  getLexeme: (term: string) => string = term => term,
): TsQuery {
  return matchAny([
    matchLexeme(getLexeme(form.term), isPrefix),
    ...expansions.map(terms =>
      matchAll(terms.map(term => matchLexeme(getLexeme(term)))),
    ),
  ]);
}

function matchWholeWord(word: QueryWord): TsQuery {
  return matchWord(word, false);
}

function matchWordStart(word: QueryWord): TsQuery {
  return matchWord(word, word.allowsPrefix);
}

function matchWholeNameWord(word: QueryWord): TsQuery {
  return matchWord(word, false, getNameLexeme);
}

function matchNameWordStart(word: QueryWord): TsQuery {
  return matchWord(word, word.allowsPrefix, getNameLexeme);
}

/** Every entry that has all of `words`, finished or not. */
export function buildLiteralQuery(words: readonly QueryWord[]): TsQuery {
  return matchAll(words.map(matchWordStart));
}

/** The best parts of a literal query that has too many matches to rank. */
export function buildNarrowQueries(words: readonly QueryWord[]): TsQuery[] {
  const requiredWords = words.filter(word => word.necessity === 'required');
  const keywords = words.filter(word => word.necessity !== 'optional');
  const literalQuery = buildLiteralQuery(keywords);
  const institutionQuery = matchKinds(['court', 'authority']);
  const wholeNameWords = keywords.map(matchWholeNameWord);
  const nameWordStarts = keywords.map(matchNameWordStart);
  const impliedKinds = words.flatMap(word => word.impliedKind ?? []);
  const queries = [
    matchAll([buildLiteralQuery(requiredWords), institutionQuery]),
    matchAll(wholeNameWords),
    matchAll(nameWordStarts),
    ...impliedKinds.map(kind => matchAll([literalQuery, matchKinds([kind])])),
  ];
  if (keywords.length > 1) {
    queries.push(
      matchAll([
        ...requiredWords.map(matchWholeWord),
        matchAny(wholeNameWords),
      ]),
      matchAll([literalQuery, matchAny(nameWordStarts)]),
    );
  }
  if (words.length > requiredWords.length) {
    const completeQuery = buildLiteralQuery(words);
    queries.push(completeQuery, matchAll([completeQuery, institutionQuery]));
  }
  return queries;
}

/** Omits a prefix that a shorter one covers; a very short one is a whole word. */
function matchUnfinishedCorrections(prefixes: readonly string[]): TsQuery[] {
  const openPrefixes = prefixes.filter(
    prefix => prefix.length >= MIN_FUZZY_PREFIX_LENGTH,
  );
  return prefixes
    .filter(
      prefix =>
        !openPrefixes.some(
          other => other !== prefix && prefix.startsWith(other),
        ),
    )
    .map(prefix => matchLexeme(prefix, openPrefixes.includes(prefix)));
}

/**
 * Equals `matchWordStart`, but is faster for a common word: GIN reads all rows
 * of a prefix such as berlin:*, and skips through those of a whole lexeme.
 */
function matchCompletions(
  word: QueryWord,
  { prefixesByWord }: Corrections,
): TsQuery {
  const { term } = word.form;
  const prefixes = prefixesByWord.get(word);
  if (!prefixes || term.length >= MAX_PREFIX_LENGTH) {
    return matchWordStart(word);
  }
  const completions = prefixes.filter(
    prefix => prefix !== term && prefix.startsWith(term),
  );
  return matchAny([
    matchLexeme(term),
    ...completions.map(prefix => matchLexeme(prefix, true)),
  ]);
}

function matchCorrections(
  word: QueryWord,
  { prefixesByWord }: Corrections,
  fuzziness: Fuzziness,
): TsQuery {
  const prefixes = prefixesByWord.get(word);
  if (!prefixes) {
    return matchWordStart(word);
  }
  const typoQueries =
    getWordFuzziness(word, fuzziness) === 'prefix'
      ? matchUnfinishedCorrections(prefixes)
      : prefixes.map(prefix =>
          matchLexeme(prefix, prefix.length === MAX_PREFIX_LENGTH),
        );
  return matchAny([matchLexeme(getPhoneticLexeme(word.form)), ...typoQueries]);
}

/** One query for a typo in each word, and one for typos in several. */
export function buildTypoQueries(
  words: readonly QueryWord[],
  corrections: Corrections,
  fuzziness: Fuzziness,
): TsQuery[] {
  const correctableWords = words.filter(word =>
    corrections.prefixesByWord.has(word),
  );
  const queries = correctableWords.map(correctedWord =>
    matchAll(
      words.map(word =>
        word === correctedWord
          ? matchCorrections(word, corrections, fuzziness)
          : matchCompletions(word, corrections),
      ),
    ),
  );
  if (
    correctableWords.length > 1 &&
    words.length <= MAX_MULTI_TYPO_WORD_COUNT
  ) {
    queries.push(
      matchAll(words.map(word => matchCorrections(word, corrections, 'word'))),
    );
  }
  return queries;
}

/** The name without the place. One place word may be a surname, as Hagen is. */
export function buildOtherPlaceQueries(
  words: readonly QueryWord[],
  { placeWords }: Corrections,
): TsQuery[] {
  const nameWords = words.filter(word => !placeWords.includes(word));
  return [nameWords, ...placeWords.map(word => [...nameWords, word])]
    .filter(
      subset =>
        subset.length < words.length &&
        subset.some(word => word.expansions.length === 0),
    )
    .map(subset => matchAll(subset.map(matchWholeNameWord)));
}
