import type { DirectoryEntry } from '@siegelpost/contract';
import {
  createDocument,
  type Fuzziness,
  getWordFuzziness,
  matchTerm,
  type QueryWord,
  type SearchDocument,
  type WordForm,
} from '@siegelpost/contract/search';

interface Posting {
  form: WordForm;
  documents: SearchDocument[];
}

/** An inverted index in memory. It narrows entries down; it does not rank. */
export class TermIndex {
  private readonly postings: Posting[];

  constructor(entries: readonly DirectoryEntry[]) {
    const postingsBySpelling = new Map<string, Posting>();
    for (const document of entries.map(entry => createDocument(entry))) {
      for (const { form } of document.tokens) {
        const posting = postingsBySpelling.get(form.spelling) ?? {
          form,
          documents: [],
        };
        posting.documents.push(document);
        postingsBySpelling.set(form.spelling, posting);
      }
    }
    this.postings = [...postingsBySpelling.values()];
  }

  /** The documents that have a term for each of `words`. */
  findDocuments(
    words: readonly QueryWord[],
    fuzziness: Fuzziness,
  ): SearchDocument[] {
    const [smallestSet = [], ...otherSets] = words
      .map(word => this.findWordDocuments(word, fuzziness))
      .sort((a, b) => a.size - b.size);
    return [...smallestSet].filter(document =>
      otherSets.every(documents => documents.has(document)),
    );
  }

  listForms(termPrefix: string): WordForm[] {
    return this.postings
      .filter(({ form }) => form.term.startsWith(termPrefix))
      .map(({ form }) => form);
  }

  private findWordDocuments(
    word: QueryWord,
    fuzziness: Fuzziness,
  ): Set<SearchDocument> {
    const wordFuzziness = getWordFuzziness(word, fuzziness);
    const expandedTerms = word.expansions.flat();
    return new Set(
      this.postings
        .filter(
          ({ form }) =>
            expandedTerms.includes(form.term) ||
            matchTerm(word, form, wordFuzziness) !== null,
        )
        .flatMap(({ documents }) => documents),
    );
  }
}
