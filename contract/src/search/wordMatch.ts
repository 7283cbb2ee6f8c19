import { isStopToken, type SearchField, type Token } from './document';
import type { QueryWord } from './query';
import {
  type Fuzziness,
  getWordFuzziness,
  matchTerm,
  type TermMatch,
} from './termMatch';

const FIELD_COSTS: Record<SearchField, number> = {
  name: 0,
  postcode: 0,
  city: 1,
  firm: 3,
};
/** In "Müller Mü", the second word more likely means München than Müller. */
const REUSED_TOKEN_COST = 8;
/** "Pa" more likely means Paula than "& Partner". */
const STOP_WORD_PREFIX_COST = 4;

export interface WordMatch extends TermMatch {
  tokens: readonly Token[];
}

function matchExpansion(
  terms: readonly string[],
  tokens: readonly Token[],
): WordMatch | null {
  const matchedTokens: Token[] = [];
  let cost = Infinity;
  for (const term of terms) {
    const token = tokens.find(({ form }) => form.term === term);
    if (!token) {
      return null;
    }
    matchedTokens.push(token);
    cost = Math.min(cost, FIELD_COSTS[token.field]);
  }
  return { type: 'exact', cost, tokens: matchedTokens };
}

/** Infinite for a guess at a stop word or at a word that is already matched. */
function getTokenCost(
  token: Token,
  matchType: TermMatch['type'],
  usedTokens: readonly Token[],
): number {
  const isReused = usedTokens.includes(token);
  const isInexactStopWord = matchType !== 'exact' && isStopToken(token);
  if (matchType === 'fuzzy' && (isReused || isInexactStopWord)) {
    return Infinity;
  }
  return (
    FIELD_COSTS[token.field] +
    (isReused ? REUSED_TOKEN_COST : 0) +
    (isInexactStopWord ? STOP_WORD_PREFIX_COST : 0)
  );
}

function findBestMatch(
  word: QueryWord,
  tokens: readonly Token[],
  usedTokens: readonly Token[],
  wordFuzziness: Fuzziness,
): WordMatch | null {
  let best: WordMatch | null = null;
  for (const terms of word.expansions) {
    best ??= matchExpansion(terms, tokens);
  }
  for (const token of tokens) {
    if (best?.cost === 0) {
      break;
    }
    const match = matchTerm(word, token.form, wordFuzziness);
    if (match) {
      const cost = match.cost + getTokenCost(token, match.type, usedTokens);
      if (cost < (best?.cost ?? Infinity)) {
        best = { type: match.type, cost, tokens: [token] };
      }
    }
  }
  return best;
}

/** The best match of each query word that has one. */
export type WordMatches = ReadonlyMap<QueryWord, WordMatch>;

export function createWordMatcher(
  words: readonly QueryWord[],
  fuzziness: Fuzziness,
): (tokens: readonly Token[]) => WordMatches {
  // Short forms and long words have the fewest tokens to choose from.
  const orderedWords = [...words].sort(
    (a, b) =>
      b.expansions.length - a.expansions.length ||
      b.form.term.length - a.form.term.length,
  );
  return tokens => {
    const matches = new Map<QueryWord, WordMatch>();
    const usedTokens: Token[] = [];
    for (const word of orderedWords) {
      const match =
        findBestMatch(word, tokens, usedTokens, 'none') ??
        findBestMatch(
          word,
          tokens,
          usedTokens,
          getWordFuzziness(word, fuzziness),
        );
      if (match) {
        matches.set(word, match);
        usedTokens.push(...match.tokens);
      }
    }
    return matches;
  };
}
