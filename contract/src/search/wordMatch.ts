import type { SearchField, Token } from './document';
import type { QueryWord } from './query';
import { type Fuzziness, matchTerm, type TermMatch } from './termMatch';

const FIELD_COSTS: Record<SearchField, number> = {
  name: 0,
  postcode: 0,
  city: 1,
  firm: 3,
};
/** In "Müller Mü", the second word more likely means München than Müller. */
const REUSED_TOKEN_COST = 8;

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

function findBestMatch(
  word: QueryWord,
  tokens: readonly Token[],
  usedTokens: readonly Token[],
  fuzziness: Fuzziness,
): WordMatch | null {
  let best: WordMatch | null = null;
  for (const terms of word.expansions) {
    best ??= matchExpansion(terms, tokens);
  }
  for (const token of tokens) {
    const match = matchTerm(word, token.form, fuzziness);
    if (match) {
      const reuseCost = usedTokens.includes(token) ? REUSED_TOKEN_COST : 0;
      const cost = match.cost + FIELD_COSTS[token.field] + reuseCost;
      if (!best || cost < best.cost) {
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
  // A longer word has fewer tokens to choose from, so it chooses first.
  const longestFirst = [...words].sort(
    (a, b) => b.form.term.length - a.form.term.length,
  );
  return tokens => {
    const matches = new Map<QueryWord, WordMatch>();
    const usedTokens: Token[] = [];
    for (const word of longestFirst) {
      const match =
        findBestMatch(word, tokens, usedTokens, 'none') ??
        findBestMatch(word, tokens, usedTokens, fuzziness);
      if (match) {
        matches.set(word, match);
        usedTokens.push(...match.tokens);
      }
    }
    return matches;
  };
}
