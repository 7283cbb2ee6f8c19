import type { DirectoryEntry } from '../directory';
import { splitWords, type WordRole } from './words';

const LEADING_RESULT_COUNT = 5;
const MINOR_ROLES: readonly WordRole[] = ['stopWord', 'qualifier', 'numeral'];

function getBaseName({ name }: DirectoryEntry): string {
  return splitWords(name)
    .filter(({ role }) => !MINOR_ROLES.includes(role))
    .map(({ form }) => form.term)
    .join(' ');
}

/**
 * How many of the leading courts differ from the first result only by a numeral
 * or a qualifier, that one included. 0 if there is no other.
 */
export function countConfusableCourts(
  results: readonly DirectoryEntry[],
): number {
  const [first] = results;
  if (first?.kind !== 'court') {
    return 0;
  }
  const baseName = getBaseName(first);
  const count = results
    .slice(0, LEADING_RESULT_COUNT)
    .filter(
      entry => entry.kind === 'court' && getBaseName(entry) === baseName,
    ).length;
  return count > 1 ? count : 0;
}
