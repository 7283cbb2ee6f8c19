import {
  type Address,
  type DirectoryRow,
  generateAddress,
  generateSafeId,
} from './directoryRow';
import { generateCourts } from './generateCourts';
import { generateFirstName, generateSurname } from './names';
import { Random } from './random';
import { TOWN_NAMES } from './towns';

const TOWN_RANK_OFFSET = 2.5;
const MAX_FIRM_SIZE = 8;
const SHARES = {
  firm: 0.3,
  notary: 0.08,
  doctorate: 0.2,
  professorship: 0.05,
  masterOfLaws: 0.04,
  particle: 0.01,
  doubleName: 0.06,
};

/** Each `*` stands for a surname. */
const FIRM_NAME_PATTERNS = [
  '* & Partner mbB',
  '* & Kollegen',
  '* & * Rechtsanwälte',
  '* * * PartG mbB',
  'Kanzlei * & *',
  '* * Rechtsanwaltsgesellschaft mbH',
  '* Rechtsanwälte AG',
  '* & * GmbH & Co. KG',
];

interface DirectoryOptions {
  seed: number;
  /** Includes the courts. */
  entryCount: number;
  courts?: readonly DirectoryRow[];
}

function generatePersonName(random: Random, surname: string): string {
  const particle = random.nextBoolean(SHARES.particle) ? 'von ' : '';
  let name = `${generateFirstName(random)} ${particle}${surname}`;
  if (random.nextBoolean(SHARES.doubleName)) {
    name += `-${generateSurname(random)}`;
  }
  if (random.nextBoolean(SHARES.doctorate)) {
    const title = random.nextBoolean(SHARES.professorship)
      ? 'Prof. Dr.'
      : 'Dr.';
    name = `${title} ${name}`;
  }
  return random.nextBoolean(SHARES.masterOfLaws) ? `${name}, LL.M.` : name;
}

/** A firm, the partners that it is named after, and its other lawyers. */
function generateFirm(random: Random, address: Address): DirectoryRow[] {
  const surnames: string[] = [];
  const firm = random.pickItem(FIRM_NAME_PATTERNS).replaceAll('*', () => {
    const surname = generateSurname(random);
    surnames.push(surname);
    return surname;
  });
  const lawyerCount = 1 + random.nextInteger(MAX_FIRM_SIZE);
  while (surnames.length < lawyerCount) {
    surnames.push(generateSurname(random));
  }
  const lawyers = surnames.map((surname): DirectoryRow => ({
    safeId: generateSafeId(random, 'BRAK'),
    name: generatePersonName(random, surname),
    kind: 'lawyer',
    firm,
    ...address,
  }));
  const safeId = generateSafeId(random, 'BRAK');
  return [
    { safeId, name: firm, kind: 'firm', firm: null, ...address },
    ...lawyers,
  ];
}

function generateSolePractitioner(
  random: Random,
  address: Address,
): DirectoryRow {
  const isNotary = random.nextBoolean(SHARES.notary);
  return {
    safeId: generateSafeId(random, isNotary ? 'BEN' : 'BRAK'),
    name: generatePersonName(random, generateSurname(random)),
    kind: isNotary ? 'notary' : 'lawyer',
    firm: null,
    ...address,
  };
}

/** The courts, then invented lawyers, firms and notaries. */
export function generateDirectory({
  seed,
  entryCount,
  courts = generateCourts(),
}: DirectoryOptions): DirectoryRow[] {
  const random = new Random(seed);
  const rows = [...courts];
  while (rows.length < entryCount) {
    const town = random.pickZipfItem(TOWN_NAMES, TOWN_RANK_OFFSET);
    const address = generateAddress(random, town);
    if (random.nextBoolean(SHARES.firm)) {
      rows.push(...generateFirm(random, address));
    } else {
      rows.push(generateSolePractitioner(random, address));
    }
  }
  return rows.slice(0, entryCount);
}
