import {
  type Fuzziness,
  getWordFuzziness,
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
  const wholeNameWords = keywords.map(matchWholeNameWord);
  const nameWordStarts = keywords.map(matchNameWordStart);
  const impliedKinds = words.flatMap(word => word.impliedKind ?? []);
  return [
    literalQuery,
    buildLiteralQuery(words),
    matchAll([
      buildLiteralQuery(requiredWords),
      matchKinds(['court', 'authority']),
    ]),
    matchAll(wholeNameWords),
    matchAll(nameWordStarts),
    matchAll([...requiredWords.map(matchWholeWord), matchAny(wholeNameWords)]),
    matchAll([literalQuery, matchAny(nameWordStarts)]),
    ...impliedKinds.map(kind => matchAll([literalQuery, matchKinds([kind])])),
  ];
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
  const isUnfinished = getWordFuzziness(word, fuzziness) === 'prefix';
  const isRedundant = (prefix: string): boolean =>
    isUnfinished &&
    prefixes.some(other => other !== prefix && prefix.startsWith(other));
  return matchAny([
    matchLexeme(getPhoneticLexeme(word.form)),
    ...prefixes
      .filter(prefix => !isRedundant(prefix))
      .map(prefix =>
        matchLexeme(
          prefix,
          isUnfinished || prefix.length === MAX_PREFIX_LENGTH,
        ),
      ),
  ]);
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
          : matchWordStart(word),
      ),
    ),
  );
  if (correctableWords.length > 1) {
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
    .filter(subset => subset.length > 0 && subset.length < words.length)
    .map(subset =>
      matchAll([
        ...subset.map(matchWholeNameWord),
        matchKinds(['lawyer', 'firm', 'notary']),
      ]),
    );
}
