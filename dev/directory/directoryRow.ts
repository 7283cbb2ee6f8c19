import type { DirectoryEntry } from '@siegelpost/contract';

import { parseList } from './parseList';
import type { Random } from './random';
import { getPostcode } from './towns';

const DISTRICT_COUNT = 12;
const MAX_HOUSE_NUMBER = 90;

const STREETS = parseList(`
  Beispielstraße, Musterweg, Probeallee, Am Aktenberg, Siegelgasse, Fristenring,
  Paragrafenweg, Robenplatz, Am Urkundenhof, Federstraße, Tintenufer, Archivweg
`);

/** One row of a directory import. */
export type DirectoryRow = Omit<DirectoryEntry, 'reachable' | 'similar'>;
export type Address = Pick<DirectoryRow, 'street' | 'postcode' | 'city'>;

export function generateSafeId(random: Random, domain: string): string {
  const id = 'xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx.xxxx'.replace(/x/g, () =>
    random.nextInteger(16).toString(16),
  );
  return `DE.${domain}.${id}`;
}

export function generateAddress(random: Random, city: string): Address {
  const houseNumber = 1 + random.nextInteger(MAX_HOUSE_NUMBER);
  return {
    street: `${random.pickItem(STREETS)} ${houseNumber}`,
    postcode: getPostcode(city, random.nextInteger(DISTRICT_COUNT)),
    city,
  };
}
