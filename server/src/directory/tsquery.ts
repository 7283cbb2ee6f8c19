import type { DirectoryKind } from '@siegelpost/contract';

import { getKindLexeme } from './lexemes';

/** The text of a PostgreSQL `tsquery`. It is always sent as a parameter. */
export type TsQuery = string;

/** `lexeme` needs no escaping: it is a tag, letters and digits. */
export function matchLexeme(
  lexeme: string,
  isPrefix: boolean = false,
): TsQuery {
  return isPrefix ? `'${lexeme}':*` : `'${lexeme}'`;
}

export function matchAll(operands: readonly TsQuery[]): TsQuery {
  return `(${[...new Set(operands)].join(' & ')})`;
}

export function matchAny(operands: readonly TsQuery[]): TsQuery {
  return `(${[...new Set(operands)].join(' | ')})`;
}

export function matchKinds(kinds: readonly DirectoryKind[]): TsQuery {
  return matchAny(kinds.map(kind => matchLexeme(getKindLexeme(kind))));
}
