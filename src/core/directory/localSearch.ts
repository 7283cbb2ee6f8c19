import {
  DEFAULT_DIRECTORY_PAGE_SIZE,
  type DirectoryEntry,
  type DirectoryKind,
} from '@siegelpost/contract';
import {
  type Fuzziness,
  getWordFuzziness,
  type QueryWord,
  rankLiteralMatches,
  rankSimilarMatches,
  type SearchDocument,
  type SearchQuery,
} from '@siegelpost/contract/search';
import { uniqBy } from 'es-toolkit';
import Fuse from 'fuse.js';

import { hasKind } from './entryLists';
import { TermIndex } from './termIndex';

const MIN_CORRECTED_WORD_LENGTH = 8;
/** The threshold is the share of a word's letters that may be wrong. */
const FUSE_OPTIONS = { keys: ['term'], threshold: 0.26, ignoreLocation: true };

/** Lists are immutable, so a new favourite does not index the courts again. */
const indexesByList = new WeakMap<readonly DirectoryEntry[], TermIndex>();

function getTermIndex(entries: readonly DirectoryEntry[]): TermIndex {
  const index = indexesByList.get(entries) ?? new TermIndex(entries);
  indexesByList.set(entries, index);
  return index;
}

/** Searches entries on the device by the same rules as the backend. */
export class LocalSearch {
  private readonly indexes: TermIndex[];

  /** An entry that is in several of `entryLists` is taken from the first. */
  constructor(
    private readonly entryLists: readonly (readonly DirectoryEntry[])[],
  ) {
    this.indexes = entryLists.map(getTermIndex);
  }

  findBySafeId(
    { safeIds }: SearchQuery,
    kind?: DirectoryKind,
  ): DirectoryEntry[] {
    const entries = this.entryLists.flatMap(entryList =>
      entryList.filter(
        entry =>
          safeIds.includes(entry.safeId.toLowerCase()) && hasKind(entry, kind),
      ),
    );
    return uniqBy(entries, ({ safeId }) => safeId);
  }

  /**
   * Literal matches that no entry of the backend is likely to beat. So "StA"
   * is taken for a prosecutor here, not for the start of Staatsgerichtshof.
   */
  findCertainMatches(
    query: SearchQuery,
    kind?: DirectoryKind,
  ): DirectoryEntry[] {
    const words = query.words.map(word =>
      word.expansions.length > 0 ? { ...word, allowsPrefix: false } : word,
    );
    return this.findLiteralMatches({ ...query, words }, kind);
  }

  /** Literal matches, followed by similar ones if those fill no page. */
  findAllMatches(query: SearchQuery, kind?: DirectoryKind): DirectoryEntry[] {
    const { entries, fuzziness } = rankLiteralMatches(
      query,
      this.findDocuments(query, kind, 'none'),
    );
    if (entries.length < DEFAULT_DIRECTORY_PAGE_SIZE) {
      const documents = this.findDocuments(query, kind, fuzziness);
      entries.push(...rankSimilarMatches(query, documents, fuzziness, []));
    }
    if (entries.length > 0) {
      return entries;
    }
    const words = query.words.map(word => this.correctWord(word));
    return this.findLiteralMatches({ ...query, words }, kind).map(entry => ({
      ...entry,
      similar: true,
    }));
  }

  private findLiteralMatches(
    query: SearchQuery,
    kind: DirectoryKind | undefined,
  ): DirectoryEntry[] {
    const documents = this.findDocuments(query, kind, 'none');
    return rankLiteralMatches(query, documents).entries;
  }

  private findDocuments(
    query: SearchQuery,
    kind: DirectoryKind | undefined,
    fuzziness: Fuzziness,
  ): SearchDocument[] {
    const words = query.words.filter(word => word.necessity === 'required');
    return this.indexes
      .flatMap(index => index.findDocuments(words, fuzziness))
      .filter(({ entry }) => hasKind(entry, kind));
  }

  /**
   * Replaces a word with several errors by the closest known term. Fuse is too
   * slow for all terms, so it gets only those with the same first letter.
   */
  private correctWord(word: QueryWord): QueryWord {
    const { term } = word.form;
    if (
      term.length < MIN_CORRECTED_WORD_LENGTH ||
      getWordFuzziness(word, 'word') === 'none'
    ) {
      return word;
    }
    const forms = this.indexes.flatMap(index =>
      index.listForms(term.charAt(0)),
    );
    if (forms.some(form => form.term.startsWith(term))) {
      return word;
    }
    const [closest] = new Fuse(forms, FUSE_OPTIONS).search(term);
    return closest ? { ...word, form: closest.item } : word;
  }
}
