import type { DirectoryKind } from '../directory';
import { parseTerms } from './wordForm';

function mapTermsToKind(
  kind: DirectoryKind,
  wordList: string,
): [string, DirectoryKind][] {
  return parseTerms(wordList).map(term => [term, kind]);
}

export const KIND_BY_PROFESSION: ReadonlyMap<string, DirectoryKind> = new Map([
  ...mapTermsToKind(
    'lawyer',
    `RA RAin Rechtsanwalt Rechtsanwältin Anwalt Anwältin FA FAin Fachanwalt
     Fachanwältin Syndikus Syndikusrechtsanwalt Syndikusrechtsanwältin`,
  ),
  ...mapTermsToKind('notary', 'Notar Notarin Notare Notariat'),
  ...mapTermsToKind(
    'firm',
    `RAe Rechtsanwälte Rechtsanwältinnen Anwälte Kanzlei Anwaltskanzlei
     Rechtsanwaltskanzlei Sozietät`,
  ),
]);

/** What follows one of these after a town says where the town lies. */
export const LOCATIVE_TERMS: ReadonlySet<string> = new Set(
  parseTerms('a am an auf b bei i im in ob unter v vor'),
);

/** Titles, forms of address and legal forms, which no court has. */
export const PERSONAL_TERMS: ReadonlySet<string> = new Set([
  ...KIND_BY_PROFESSION.keys(),
  ...parseTerms(`
    Herr Herrn Hr Frau Fr Kollege Kollegin Dr Dres Doktor Prof Professor
    Professorin jur iur rer pol med habil hc Dipl Mag LLM LLB MBA
    Partner Partnerschaft Kollegen PartG PartGmbB PartmbB mbB GmbH mbH GbR LLP
    Rechtsanwaltsgesellschaft
  `),
]);

/** Words that an entry need not have in order to match. */
export const STOP_TERMS: ReadonlySet<string> = new Set([
  ...PERSONAL_TERMS,
  ...LOCATIVE_TERMS,
  ...parseTerms(`
    beim d das dem den der des die für u und vom von zu zum zur
    Landes Freien Freistaates Hansestadt Bezirk
  `),
]);

/** Stop words in a firm's name only; in a query, AG and KG may be courts. */
export const COMPANY_FORM_TERMS: ReadonlySet<string> = new Set(
  parseTerms('AG KG Co'),
);

/** Rivers, regions and divisions that tell apart places of the same name. */
export const QUALIFIER_TERMS: ReadonlySet<string> = new Set(
  parseTerms(`
    Aisch Aller Brenz Donau Eder Elbe Ems Enz Havel Ilm Inn Isar Jagst Lahn Lech
    Lippe Luhe Main Mosel Neckar Oder Rhein Riß Ruhr Saale Saar Spree Tauber
    Weser Wümme Allgäu Baden Bayern Bodensee Breisgau Eifel Harz Hessen Holstein
    Oberbayern Oberpfalz Odenwald Ostfriesland Pfalz Sauerland Schwarzwald
    Taunus Vogtland Weinstraße Westerwald Westfalen
    Strafgerichtsbarkeit Zivilgerichtsbarkeit
  `),
);

/** A court, an authority, or a part of one. */
export const INSTITUTION_PATTERN =
  /(gerichts?|gerichtshof|finanzhof|anwaltschaft|bundesanwalt|amt|anstalt|stelle|kammern?|senate?|abteilung|register|^zwst)$/;

export const DIGIT_BY_ROMAN_NUMERAL: ReadonlyMap<string, string> = new Map([
  ['i', '1'],
  ['ii', '2'],
  ['iii', '3'],
  ['iv', '4'],
]);
