import { getWordForm, parseTerms } from './wordForm';

/**
 * Courts that exist once in a state, by type, as "state: seat". Lawyers cite
 * them by either ("OVG NRW", "OVG Münster"), and their names hold only one.
 */
const STATE_COURT_SEATS: Record<string, string> = {
  Oberlandesgericht: `Mecklenburg Vorpommern: Rostock, Saarland: Saarbrücken,
    Sachsen Anhalt: Naumburg, Sachsen: Dresden, Schleswig Holstein: Schleswig,
    Thüringen: Jena, Hessen: Frankfurt`,
  Oberverwaltungsgericht: `Mecklenburg Vorpommern: Greifswald,
    Niedersachsen: Lüneburg, Nordrhein Westfalen: Münster,
    Rheinland Pfalz: Koblenz, Saarland: Saarlouis, Sachsen Anhalt: Magdeburg,
    Sachsen: Bautzen, Thüringen: Weimar`,
  Verwaltungsgerichtshof: `Baden Württemberg: Mannheim, Bayern: München,
    Hessen: Kassel`,
  Landesarbeitsgericht: `Baden Württemberg: Stuttgart,
    Berlin Brandenburg: Berlin, Hessen: Frankfurt,
    Mecklenburg Vorpommern: Rostock, Niedersachsen: Hannover,
    Rheinland Pfalz: Mainz, Saarland: Saarbrücken, Sachsen Anhalt: Halle,
    Sachsen: Chemnitz, Schleswig Holstein: Kiel, Thüringen: Erfurt`,
  Sozialgericht: 'Saarland: Saarbrücken',
  Landessozialgericht: `Baden Württemberg: Stuttgart, Bayern: München,
    Berlin Brandenburg: Potsdam, Hessen: Darmstadt,
    Mecklenburg Vorpommern: Neustrelitz, Niedersachsen: Celle,
    Nordrhein Westfalen: Essen, Rheinland Pfalz: Mainz, Saarland: Saarbrücken,
    Sachsen Anhalt: Halle, Sachsen: Chemnitz, Thüringen: Erfurt`,
  Finanzgericht: `Baden Württemberg: Stuttgart, Berlin Brandenburg: Cottbus,
    Hessen: Kassel, Mecklenburg Vorpommern: Greifswald, Niedersachsen: Hannover,
    Rheinland Pfalz: Neustadt, Saarland: Saarbrücken, Sachsen Anhalt: Dessau,
    Sachsen: Leipzig, Schleswig Holstein: Kiel, Thüringen: Gotha`,
};

const FEDERAL_COURT_SEATS: Record<string, string> = {
  Bundesarbeitsgericht: 'Erfurt',
  Bundesfinanzhof: 'München',
  Bundesgerichtshof: 'Karlsruhe',
  Bundespatentgericht: 'München',
  Bundessozialgericht: 'Kassel',
  Bundesverfassungsgericht: 'Karlsruhe',
  Bundesverwaltungsgericht: 'Leipzig',
};

/** For each court type, its courts as pairs of state terms and seat terms. */
const STATE_COURTS_BY_TYPE = new Map(
  Object.entries(STATE_COURT_SEATS).map(([courtType, courts]) => [
    getWordForm(courtType).term,
    courts.split(',').map(court => court.split(':').map(parseTerms)),
  ]),
);

const FEDERAL_SEAT_BY_TYPE = new Map(
  Object.entries(FEDERAL_COURT_SEATS).map(([courtType, seat]) => [
    getWordForm(courtType).term,
    parseTerms(seat),
  ]),
);

/** The terms of a court's state and seat that `nameTerms` lacks. */
export function getImpliedPlaceTerms(nameTerms: readonly string[]): string[] {
  const isInName = (term: string): boolean => nameTerms.includes(term);
  return nameTerms
    .flatMap(
      courtType =>
        FEDERAL_SEAT_BY_TYPE.get(courtType) ??
        STATE_COURTS_BY_TYPE.get(courtType)
          ?.find(places => places.some(terms => terms.every(isInName)))
          ?.flat() ??
        [],
    )
    .filter(term => !isInName(term));
}
