import type { DirectoryKind } from '@siegelpost/contract';
import {
  isStopToken,
  type SearchableEntry,
  type SearchDocument,
  type WordForm,
} from '@siegelpost/contract/search';

// A term holds only letters and digits, so it never collides with a tag.

export function getNameLexeme(term: string): string {
  return `^${term}`;
}

export function getPhoneticLexeme({ phoneticKey }: WordForm): string {
  return `~${phoneticKey}`;
}

export function getKindLexeme(kind: DirectoryKind): string {
  return `#${kind}`;
}

export function listLexemes({
  entry,
  tokens,
}: SearchDocument<SearchableEntry>): string[] {
  const lexemes = [
    getKindLexeme(entry.kind),
    ...tokens.map(({ form }) => form.term),
  ];
  for (const { form, field } of tokens.filter(token => !isStopToken(token))) {
    if (field === 'name') {
      lexemes.push(getNameLexeme(form.term));
    }
    if (field !== 'postcode') {
      lexemes.push(getPhoneticLexeme(form));
    }
  }
  return lexemes;
}
