import { OTHER_INSTITUTIONS, SEATS_BY_TYPE } from './courtNames';
import {
  type DirectoryRow,
  generateAddress,
  generateSafeId,
} from './directoryRow';
import { Random } from './random';

const COURT_SEED = 1877;
const AUTHORITY_NAME = /anwalt|Grundbuchamt/;

/** Courts and prosecutors by their real names; addresses and ids are invented. */
export function generateCourts(): DirectoryRow[] {
  const random = new Random(COURT_SEED);
  const namesAndTowns = [
    ...Object.entries(SEATS_BY_TYPE).flatMap(([type, towns]) =>
      towns.map(town => [`${type} ${town}`, town]),
    ),
    ...OTHER_INSTITUTIONS.map(institution => institution.split(': ')),
  ];
  return namesAndTowns.map(([name = '', town = '']) => ({
    safeId: generateSafeId(random, 'Justiz'),
    name,
    kind: AUTHORITY_NAME.test(name) ? 'authority' : 'court',
    firm: null,
    ...generateAddress(random, town),
  }));
}
