import { getWordForm, parseTerms } from './wordForm';

/** Alternatives, each a list of terms that must all be present. */
export type Expansions = readonly (readonly string[])[];

/** In `table`, a comma separates alternatives. */
function parseExpansions(
  table: Record<string, string>,
): ReadonlyMap<string, Expansions> {
  return new Map(
    Object.entries(table).map(([shortForm, longForms]) => [
      getWordForm(shortForm).term,
      longForms.split(',').map(parseTerms),
    ]),
  );
}

const HIGHER_ADMINISTRATIVE_COURT =
  'Oberverwaltungsgericht, Verwaltungsgerichtshof';
const CONSTITUTIONAL_COURT =
  'Verfassungsgericht, Verfassungsgerichtshof, Landesverfassungsgericht, Staatsgerichtshof';
const PROSECUTOR_GENERAL =
  'Generalstaatsanwaltschaft, Staatsanwaltschaft Oberlandesgericht';

const INSTITUTION_EXPANSIONS = parseExpansions({
  Gericht: `Amtsgericht, Landgericht, Oberlandesgericht, Arbeitsgericht,
    Landesarbeitsgericht, Verwaltungsgericht, ${HIGHER_ADMINISTRATIVE_COURT},
    Sozialgericht, Landessozialgericht, Finanzgericht`,
  AG: 'Amtsgericht, Aktiengesellschaft',
  AmtsG: 'Amtsgericht',
  FamG: 'Familiengericht, Amtsgericht',
  Familiengericht: 'Amtsgericht',
  LG: 'Landgericht',
  OLG: 'Oberlandesgericht',
  HansOLG: 'Hanseatisches Oberlandesgericht',
  KG: 'Kammergericht, Kommanditgesellschaft',
  ObLG: 'Oberstes Landesgericht',
  BayObLG: 'Oberstes Landesgericht',
  ArbG: 'Arbeitsgericht',
  LAG: 'Landesarbeitsgericht',
  LArbG: 'Landesarbeitsgericht',
  VG: 'Verwaltungsgericht',
  VerwG: 'Verwaltungsgericht',
  OVG: HIGHER_ADMINISTRATIVE_COURT,
  VGH: HIGHER_ADMINISTRATIVE_COURT,
  Oberverwaltungsgericht: HIGHER_ADMINISTRATIVE_COURT,
  BayVGH: 'Verwaltungsgerichtshof Bayern',
  HessVGH: 'Verwaltungsgerichtshof Hessen',
  SG: 'Sozialgericht',
  SozG: 'Sozialgericht',
  LSG: 'Landessozialgericht',
  FG: 'Finanzgericht',
  FinG: 'Finanzgericht',
  VerfG: CONSTITUTIONAL_COURT,
  VerfGH: CONSTITUTIONAL_COURT,
  LVerfG: CONSTITUTIONAL_COURT,
  StGH: CONSTITUTIONAL_COURT,
  BayVerfGH: 'Verfassungsgerichtshof Bayern',
  AnwG: 'Anwaltsgericht',
  AGH: 'Anwaltsgerichtshof',
  AnwGH: 'Anwaltsgerichtshof',
  BGH: 'Bundesgerichtshof',
  BAG: 'Bundesarbeitsgericht',
  BVerwG: 'Bundesverwaltungsgericht',
  BSG: 'Bundessozialgericht',
  BFH: 'Bundesfinanzhof',
  BVerfG: 'Bundesverfassungsgericht',
  BPatG: 'Bundespatentgericht',
  StA: 'Staatsanwaltschaft',
  GStA: PROSECUTOR_GENERAL,
  GenStA: PROSECUTOR_GENERAL,
  Generalstaatsanwaltschaft: PROSECUTOR_GENERAL,
  GBA: 'Generalbundesanwalt, Grundbuchamt',
  StVK: 'Strafvollstreckungskammer',
  JVA: 'Justizvollzugsanstalt',
  RAK: 'Rechtsanwaltskammer',
  Zwst: 'Zweigstelle',
  Zweigstelle: 'Zwst',
});

const PLACE_EXPANSIONS = parseExpansions({
  St: 'Sankt',
  Bln: 'Berlin',
  DD: 'Dresden',
  Ddf: 'Düsseldorf',
  Ddorf: 'Düsseldorf',
  Dtmd: 'Dortmund',
  Ffm: 'Frankfurt Main',
  Ffo: 'Frankfurt Oder',
  HB: 'Bremen',
  Hbg: 'Hamburg',
  HH: 'Hamburg',
  HL: 'Lübeck',
  HRO: 'Rostock',
  Lpz: 'Leipzig',
  Mchn: 'München',
  MG: 'Mönchengladbach',
  Muc: 'München',
  Nbg: 'Nürnberg',
  Stgt: 'Stuttgart',
  BaWü: 'Baden Württemberg',
  Bbg: 'Brandenburg',
  BW: 'Baden Württemberg',
  LSA: 'Sachsen Anhalt',
  MV: 'Mecklenburg Vorpommern',
  Nds: 'Niedersachsen',
  NRW: 'Nordrhein Westfalen',
  RLP: 'Rheinland Pfalz',
  SH: 'Schleswig Holstein',
  Bay: 'Bayern',
  Brsg: 'Breisgau',
  Hann: 'Hannoversch',
  Obb: 'Oberbayern',
  Oldb: 'Oldenburg',
  Oldbg: 'Oldenburg',
  OPf: 'Oberpfalz',
  Rbge: 'Rübenberge',
  Ufr: 'Unterfranken',
  Westf: 'Westfalen',
  Wstr: 'Weinstraße',
});

const ADJECTIVE_ENDING = /(?<=isch)e[mnrs]?$/;

const STATE_ADJECTIVE_EXPANSIONS = parseExpansions({
  bayerisch: 'Bayern',
  bayrisch: 'Bayern',
  brandenburgisch: 'Brandenburg',
  bremisch: 'Bremen',
  hamburgisch: 'Hamburg',
  hessisch: 'Hessen',
  holsteinisch: 'Holstein',
  niedersächsisch: 'Niedersachsen',
  pfälzisch: 'Pfalz',
  saarländisch: 'Saarland',
  Saarlandes: 'Saarland',
  sächsisch: 'Sachsen',
  Thüringer: 'Thüringen',
});

/** Letters that are a short form only after a certain word, as in "a. M.". */
const LONG_FORM_BY_TERM_PAIR: ReadonlyMap<string, string> = new Map([
  ['a m', 'Main'],
  ['a rh', 'Rhein'],
  ['i br', 'Breisgau'],
  ['frankfurt m', 'Main'],
  ['frankfurt o', 'Oder'],
]);

/** For queries only: the "AG" in a firm's name is no Amtsgericht. */
export function expandInstitution(term: string): Expansions {
  return INSTITUTION_EXPANSIONS.get(term) ?? [];
}

export function expandStateAdjective(term: string): Expansions {
  return (
    STATE_ADJECTIVE_EXPANSIONS.get(term.replace(ADJECTIVE_ENDING, '')) ?? []
  );
}

/** For queries and entries alike. */
export function expandPlace(term: string): Expansions {
  return PLACE_EXPANSIONS.get(term) ?? expandStateAdjective(term);
}

export function expandTermPair(
  previousTerm: string,
  term: string,
): string | undefined {
  return LONG_FORM_BY_TERM_PAIR.get(`${previousTerm} ${term}`);
}
