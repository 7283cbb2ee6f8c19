import type { DirectoryEntry } from '@siegelpost/contract';
import type { Highlights, TextRange } from '@siegelpost/contract/search';
import { compact } from 'es-toolkit';

const NO_BREAK_SPACE = '\u00a0';

/** "Street, postcode city", less the parts that are missing. */
export function formatAddress({
  street,
  postcode,
  city,
}: DirectoryEntry): string {
  return compact([street, compact([postcode, city]).join(NO_BREAK_SPACE)]).join(
    ', ',
  );
}

/** The highlights of postcode and city, as offsets into `formatAddress`. */
export function getAddressRanges(
  entry: DirectoryEntry,
  highlights: Highlights,
): TextRange[] {
  const address = formatAddress(entry);
  return (['postcode', 'city'] as const).flatMap(field => {
    const offset = address.lastIndexOf(entry[field] ?? '');
    return highlights[field].map(({ start, end }) => ({
      start: offset + start,
      end: offset + end,
    }));
  });
}
