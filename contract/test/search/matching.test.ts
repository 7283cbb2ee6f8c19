import { foldText, parseQuery } from '@siegelpost/contract/search';
import fc from 'fast-check';

import { createCourt, createEntry, rankNames } from './entries';

test('L5: "eric" finds Éric', () => {
  expect(rankNames('eric', [createEntry('Éric Lefèvre')])).toEqual([
    'Éric Lefèvre',
  ]);
});

test.each([
  ['MÜLLER', 'Anna Müller'],
  ['mueller', 'Anna Müller'],
  ['muller', 'Anna Müller'],
  ['Müller', 'Anna Mueller'],
  ['Mu\u0308ller', 'Anna Müller'],
  ['Mül\u00adler', 'Anna Müller'],
  ['baeuerle', 'Ute Bäuerle'],
  ['weiss', 'Jan Weiß'],
  ['weisz', 'Jan Weiß'],
  ['WEIẞ', 'Jan Weiss'],
  ['ibrahim yilmaz', 'İbrahim Yılmaz'],
  ['lukasz dabrowski', 'Łukasz Dąbrowski'],
  ['sorensen', 'Nils Sørensen'],
  ['oconnor', "Kate O'Connor"],
  ['o connor', "Kate O'Connor"],
  ['O’Connor', "Kate O'Connor"],
  ['hans jürgen roth', 'Hans-Jürgen Roth'],
  ['hansjürgen', 'Hans-Jürgen Roth'],
  ['  Roth ,Anna ', 'Anna Roth'],
  ['Frau RAin Prof. Dr. jur. Dr. h.c. Roth, LL.M.', 'Anna Roth'],
  ['A. Roth', 'Anna Roth'],
  ['ann ro', 'Anna Roth'],
  ['王伟', '王伟'],
])('%j finds %s without a guess', (text, name) => {
  expect(
    rankNames(text, [createEntry(name), createEntry('Udo Zeller')]),
  ).toEqual([name]);
});

test.each(['Roth Köln', 'köln nordlicht', '506 roth', 'Nordlicht 50667 Anna'])(
  '%j finds an entry across its fields',
  text => {
    const entry = createEntry('Anna Roth', {
      firm: 'Nordlicht Legal',
      postcode: '50667',
      city: 'Köln',
    });

    expect(rankNames(text, [entry, createEntry('Udo Roth')])).toEqual([
      'Anna Roth',
    ]);
  },
);

test.each([
  ['ArbG Köln', 'Arbeitsgericht Köln'],
  ['LAG Hamm', 'Landesarbeitsgericht Hamm'],
  ['VG Ffm', 'Verwaltungsgericht Frankfurt a.M.'],
  ['SG HH', 'Sozialgericht Hamburg'],
  ['FG Hessen', 'Hessisches Finanzgericht'],
  ['OVG Nordrhein-Westfalen', 'Oberverwaltungsgericht NRW'],
  ['OVG Münster', 'Oberverwaltungsgericht NRW'],
  ['OVG Bayern', 'Bayerischer Verwaltungsgerichtshof'],
  ['OLG Berlin', 'Kammergericht Berlin'],
  ['BGH', 'Bundesgerichtshof'],
  ['BAG Erfurt', 'Bundesarbeitsgericht'],
  ['AG Sankt Wendel', 'Amtsgericht St. Wendel'],
  ['AG St. Goar', 'Amtsgericht Sankt Goar'],
  ['LG Frankfurt a. M.', 'Landgericht Frankfurt am Main'],
  ['LG Halle (Saale)', 'Landgericht Halle'],
  ['Bayerisches VG München', 'Verwaltungsgericht München'],
  ['Ober-Landes Gericht Celle', 'Oberlandesgericht Celle'],
  ['Gericht Celle', 'Oberlandesgericht Celle'],
])('%j finds only %s', (text, name) => {
  expect(
    rankNames(text, [createCourt(name), createCourt('Landgericht Ulm')]),
  ).toEqual([name]);
});

test.each([
  ['Schnieder', 'Anna Schneider'],
  ['chneider', 'Anna Schneider'],
  ['Mieller', 'Anna Müller'],
  ['Flakenb', 'Anna Falkenberg'],
  ['Meier', 'Anna Mayr'],
  ['Stefan Schmitt', 'Stephan Schmid'],
])('%j finds %s as similar', (text, name) => {
  expect(rankNames(text, [createEntry(name)])).toEqual([`~${name}`]);
});

test('a city of two words is found without its space', () => {
  const court = createCourt('Amtsgericht Bad Iburg', 'Bad Iburg');

  expect(rankNames('AG Badiburg', [court])).toEqual([court.name]);
});

test('a name with other vowels is not similar', () => {
  expect(rankNames('Meier', [createEntry('Anna Mohr')])).toEqual([]);
});

test('a postcode is never corrected', () => {
  expect(
    rankNames('50668', [createEntry('Anna Roth', { postcode: '50667' })]),
  ).toEqual([]);
});

test('a short form is never corrected to another court', () => {
  expect(
    rankNames('OLG Ulm', [createCourt('Landgericht Ulm (LG Ulm)')]),
  ).toEqual([]);
});

test.each(['', ' ', 'ü', 'a.', '%&:*', '\u0000\u0001'])(
  '%j is too short to search for',
  text => {
    expect(parseQuery(text).words).toEqual([]);
  },
);

test.each([
  ' DE.BRAK.1a-2b.3C ',
  'SAFE-ID: DE.BRAK.1a-2b.3c.',
  'DE.BRAK.1a-\n2b.3c',
  'Roth (de.brak.1a-2b.3c)',
])('the SAFE-ID in %j is recognized', text => {
  expect(parseQuery(text).safeIds).toContain('de.brak.1a-2b.3c');
});

test('the terms of any text hold only letters and digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const terms = parseQuery(`ab${text}`).words.map(
        ({ form }) => form.term + form.phoneticKey,
      );

      expect(terms.join('')).toMatch(/^[\p{L}\p{N}]+$/u);
    }),
  );
});

test('foldText keeps punctuation', () => {
  expect(foldText('Größe 12 O 4711/26')).toBe('grosse 12 o 4711/26');
});
