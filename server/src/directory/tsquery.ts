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

/** Equal sets of operands give equal text, so that a repeated query runs once. */
function joinOperands(operands: readonly TsQuery[], operator: string): TsQuery {
  const distinctOperands = [...new Set(operands)];
  const text = distinctOperands.join(operator);
  return distinctOperands.length > 1 ? `(${text})` : text;
}

export function matchAll(operands: readonly TsQuery[]): TsQuery {
  return joinOperands(operands, ' & ');
}

export function matchAny(operands: readonly TsQuery[]): TsQuery {
  return joinOperands(operands, ' | ');
}

export function matchKinds(kinds: readonly DirectoryKind[]): TsQuery {
  return matchAny(kinds.map(kind => matchLexeme(getKindLexeme(kind))));
}
