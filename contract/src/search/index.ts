export { countConfusableCourts } from './confusableCourts';
export {
  createDocument,
  isStopToken,
  type SearchableEntry,
  type SearchDocument,
} from './document';
export { foldText } from './folding';
export { getHighlights, type Highlights } from './highlights';
export { parseQuery, type QueryWord, type SearchQuery } from './query';
export { rankLiteralMatches, rankSimilarMatches } from './ranking';
export {
  type Fuzziness,
  getWordFuzziness,
  matchTerm,
  MIN_FUZZY_PREFIX_LENGTH,
} from './termMatch';
export { listCorrectedPrefixes } from './typos';
export type { WordForm } from './wordForm';
export type { TextRange } from './words';
