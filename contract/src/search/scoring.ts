import type { SearchDocument } from './document';
import type { QueryWord } from './query';
import type { WordMatch, WordMatches } from './wordMatch';
import type { Word, WordRole } from './words';

/** Lower is better; on the scale of the costs in termMatch.ts. */
const COSTS = {
  kind: { court: 0, authority: 1, lawyer: 2, notary: 2, firm: 3.2 },
  missingStopWord: 0.4,
  matchedLastStopWord: 4,
  missingLastStopWord: 6,
  missingQualifier: 2,
  otherProfession: 2,
  partlyMatchedCity: 0.1,
  unmatchedName: 6,
  otherPlaceWithFullName: 18,
  otherPlace: 28,
};

/** What a word of an institution's name costs if the query does not have it. */
const UNMATCHED_WORD_COSTS: Record<WordRole, number> = {
  stopWord: 0,
  numeral: 0.2,
  qualifier: 0.2,
  stateAdjective: 1,
  plain: 1,
  // Puts a court above its branches, its registry and its prosecutor.
  institution: 5,
};

export interface Score {
  cost: number;
  /** `exact`: whole words only. `fuzzy`: a spelling or the place is a guess. */
  type: WordMatch['type'];
}

/** The terms of the entry's words that the query accounts for. */
function getMatchedTerms(matches: WordMatches): string[] {
  const terms: string[] = [];
  matches.forEach(({ tokens }) =>
    tokens.forEach(({ words }) =>
      words.forEach(({ form }) => terms.push(form.term)),
    ),
  );
  return terms;
}

function getUnmatchedNameCost(
  { entry, isInstitution, words }: SearchDocument,
  matchedTerms: readonly string[],
): number {
  let cost = 0;
  let hasMatchedWord = false;
  for (const { form, role } of words.name) {
    // A "Staatsanwaltschaft beim Landgericht" is the ordinary prosecutor.
    const isImplied = entry.kind === 'authority' && form.term === 'landgericht';
    if (role === 'stopWord' || isImplied) {
      continue;
    }
    if (matchedTerms.includes(form.term)) {
      hasMatchedWord = true;
    } else {
      cost += UNMATCHED_WORD_COSTS[isInstitution ? role : 'plain'];
    }
  }
  return hasMatchedWord ? cost : cost + COSTS.unmatchedName;
}

/** Puts Ulm above Neu-Ulm. */
function getUnmatchedCityCost(
  { isInstitution, words }: SearchDocument,
  matchedTerms: readonly string[],
): number {
  const isPartlyMatched =
    !isInstitution &&
    words.city.findIndex(({ form }) => matchedTerms.includes(form.term)) > 0;
  return isPartlyMatched ? COSTS.partlyMatchedCity : 0;
}

function getOptionalWordCost(
  { allowsPrefix, impliedKind }: QueryWord,
  match: WordMatch | undefined,
  { entry, isInstitution }: SearchDocument,
): number {
  // "AG Am" more likely starts Amberg than it means "Emmerich am Rhein".
  if (isInstitution && allowsPrefix && match?.type === 'exact') {
    return COSTS.matchedLastStopWord;
  }
  let cost = allowsPrefix ? COSTS.missingLastStopWord : COSTS.missingStopWord;
  if (impliedKind && impliedKind !== entry.kind) {
    cost += COSTS.otherProfession;
  }
  return Math.min(cost, match?.cost ?? Infinity);
}

/**
 * "Halle (Saale)" may match a plain "Halle", but never "Halle (Westfalen)":
 * the entry must say nothing about its place that the query does not.
 */
function isPlaceFullyMatched(
  { isInstitution, words }: SearchDocument,
  matchedTerms: readonly string[],
): boolean {
  const isMatched = ({ form }: Word): boolean =>
    matchedTerms.includes(form.term);
  const placeWords = isInstitution ? words.name : words.city;
  const townWords = placeWords.filter(({ role }) => role === 'plain');
  return (
    townWords.length > 0 &&
    townWords.every(isMatched) &&
    [...placeWords, ...words.city]
      .filter(({ role }) => role === 'qualifier')
      .every(isMatched)
  );
}

/** Lawyers move; a court in another town is another court. */
function getOtherPlaceCost(
  { isInstitution }: SearchDocument,
  matches: WordMatches,
): number | null {
  const keywordMatches = [...matches].filter(
    ([word]) => word.necessity !== 'optional' && word.expansions.length === 0,
  );
  const nameWordCount = keywordMatches.filter(
    ([, { type, tokens }]) => type === 'exact' && tokens[0]?.field === 'name',
  ).length;
  const hasTypo = keywordMatches.some(([, { type }]) => type === 'fuzzy');
  if (isInstitution || hasTypo || nameWordCount === 0) {
    return null;
  }
  return nameWordCount > 1 ? COSTS.otherPlaceWithFullName : COSTS.otherPlace;
}

/** Null if `document` is no result. It may lack the words in `placeWords`. */
export function scoreDocument(
  document: SearchDocument,
  words: readonly QueryWord[],
  matches: WordMatches,
  placeWords: readonly QueryWord[],
): Score | null {
  const matchedTerms = getMatchedTerms(matches);
  let cost = COSTS.kind[document.entry.kind];
  let type: Score['type'] = 'exact';
  let isInOtherPlace = false;

  for (const word of words) {
    const match = matches.get(word);
    if (!match && word.isPersonal && document.isInstitution) {
      return null;
    }
    if (word.necessity === 'optional') {
      cost += getOptionalWordCost(word, match, document);
    } else if (match) {
      cost += match.cost;
      type = type === 'fuzzy' || match.type === 'exact' ? type : match.type;
    } else if (
      word.necessity === 'qualifier' &&
      isPlaceFullyMatched(document, matchedTerms)
    ) {
      cost += COSTS.missingQualifier;
    } else if (placeWords.includes(word)) {
      isInOtherPlace = true;
    } else {
      return null;
    }
  }

  cost += getUnmatchedNameCost(document, matchedTerms);
  cost += getUnmatchedCityCost(document, matchedTerms);
  if (!isInOtherPlace) {
    return { cost, type };
  }
  const placeCost = getOtherPlaceCost(document, matches);
  return placeCost === null ? null : { cost: cost + placeCost, type: 'fuzzy' };
}
