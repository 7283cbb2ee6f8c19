import { countConfusableCourts } from '@siegelpost/contract/search';

import { createCourt, createEntry, rankNames } from './entries';

const MUNICH_COURTS = [
  createCourt('Landgericht München II'),
  createCourt('Landgericht München I'),
];
const FRANKFURT_COURTS = [
  createCourt('Landgericht Frankfurt', 'Frankfurt am Main'),
  createCourt('Landgericht Frankfurt/Oder', 'Frankfurt (Oder)'),
];

test.each([
  ['Landgericht Verden Außenstelle Achim', 'court'],
  ['Landgericht Verden, Handelsregister', 'court'],
  ['Führungsaufsichtsstelle beim Landgericht Verden', 'court'],
  ['Staatsanwaltschaft beim Landgericht Verden', 'authority'],
] as const)('a court ranks above %s', (name, kind) => {
  const entries = [
    createEntry(name, { kind }),
    createCourt('Landgericht Verden (Aller)'),
  ];

  expect(rankNames('LG Verden', entries)).toEqual([
    'Landgericht Verden (Aller)',
    name,
  ]);
});

test('"StA" ranks the prosecutor above the prosecutor general', () => {
  const names = [
    'Staatsanwaltschaft beim Landgericht Celle',
    'Staatsanwaltschaft bei dem Oberlandesgericht Celle',
  ];
  const entries = names.map(name => createEntry(name, { kind: 'authority' }));

  expect(rankNames('StA Celle', entries)).toEqual(names);
});

test('towns of the typed name rank above towns that only contain it', () => {
  const names = [
    'Amtsgericht Neustadt (an der Aisch)',
    'Amtsgericht Neustadt a. Rbge.',
    'Amtsgericht Bad Neustadt',
  ];

  expect(
    rankNames(
      'AG Neustadt',
      names.map(name => createCourt(name)),
    ),
  ).toEqual(names);
});

test.each([
  ['LG München I', 'Landgericht München I'],
  ['LG München 1', 'Landgericht München I'],
  ['LG München II', 'Landgericht München II'],
  ['lg muenchen2', 'Landgericht München II'],
  ['LG Frankfurt am Main', 'Landgericht Frankfurt'],
  ['LG Frankfurt/M.', 'Landgericht Frankfurt'],
  ['LG Frankfurt Oder', 'Landgericht Frankfurt/Oder'],
])('%j rules out the court of nearly the same name', (text, name) => {
  expect(rankNames(text, [...MUNICH_COURTS, ...FRANKFURT_COURTS])).toEqual([
    name,
  ]);
});

test('"AG" with a town ranks courts above companies', () => {
  const entries = [
    createEntry('Adler AG', { kind: 'firm', city: 'Ulm' }),
    createCourt('Amtsgericht Ulm -Registergericht-'),
  ];

  expect(rankNames('AG Ulm', entries)).toEqual([
    'Amtsgericht Ulm -Registergericht-',
    'Adler AG',
  ]);
});

test.each(['AG', 'KG'])('%s with a name finds the company', form => {
  const entries = [
    createEntry('Agnes Adler'),
    createEntry(`Adler ${form}`, { kind: 'firm' }),
  ];

  expect(rankNames(`Adler ${form}`, entries)[0]).toBe(`Adler ${form}`);
});

test('whole words rank above prefixes, and those above guesses', () => {
  const entries = ['Al Mayr', 'Bo Meierhof', 'Cem Meier'].map(name =>
    createEntry(name),
  );

  expect(rankNames('Meier', entries)).toEqual([
    'Cem Meier',
    'Bo Meierhof',
    '~Al Mayr',
  ]);
});

test.each(['Köhler', 'Koehler', 'Kohler'])(
  'the spelling %s ranks first when typed',
  surname => {
    const entries = ['Köhler', 'Koehler', 'Kohler'].map(name =>
      createEntry(`Eva ${name}`),
    );

    expect(rankNames(surname, entries)[0]).toBe(`Eva ${surname}`);
  },
);

test('a match in the name ranks above one in the firm', () => {
  const entries = [
    createEntry('Al Zeller', { firm: 'Roth & Partner' }),
    createEntry('Udo Roth'),
  ];

  expect(rankNames('Roth', entries)).toEqual(['Udo Roth', 'Al Zeller']);
});

test('a second word prefers a part of the entry that the first did not match', () => {
  const entries = [
    createEntry('Al Müller', { city: 'Ulm' }),
    createEntry('Udo Müller', { city: 'München' }),
  ];

  expect(rankNames('Müller Mü', entries)).toEqual(['Udo Müller', 'Al Müller']);
});

test('a title at the end may be an unfinished name', () => {
  const entries = [createEntry('Anna Adler'), createEntry('Anna Herrmann')];

  expect(rankNames('Anna Herr', entries)).toEqual([
    'Anna Herrmann',
    'Anna Adler',
  ]);
});

test('a profession ranks its members first and rules out courts', () => {
  const entries = [
    createCourt('Amtsgericht Ulm'),
    createEntry('Al Adler', { city: 'Ulm' }),
    createEntry('Udo Roth', { city: 'Ulm', kind: 'notary' }),
  ];

  expect(rankNames('Notar Ulm', entries)).toEqual(['Udo Roth', 'Al Adler']);
});

test('a word that matches in full is not taken for a mistyped beginning', () => {
  const entries = [
    createCourt('Amtsgericht Halle'),
    createCourt('Amtsgericht Haldensleben'),
  ];

  expect(rankNames('AG Halle', entries)).toEqual(['Amtsgericht Halle']);
});

test('the full name in another city ranks above a like name in the typed city', () => {
  const entries = [
    createEntry('Anna Rath', { city: 'Bonn' }),
    createEntry('Anna Roth', { city: 'Ulm' }),
  ];

  expect(rankNames('Anna Roth Bonn', entries, ['bonn'])).toEqual([
    '~Anna Roth',
    '~Anna Rath',
  ]);
});

test('a court in another city is never offered', () => {
  expect(
    rankNames(
      'Oberlandesgericht Bonn',
      [createCourt('Oberlandesgericht Köln')],
      ['bonn'],
    ),
  ).toEqual([]);
});

test('"Oder" is not taken for a mistyped start of Oberlandesgericht', () => {
  const court = createCourt('Oberlandesgericht Frankfurt am Main');

  expect(rankNames('OLG Frankfurt Oder', [court])).toEqual([]);
});

test('a particle at the end may be an unfinished town', () => {
  const names = ['Amtsgericht Amberg', 'Amtsgericht Linz am Rhein'];

  expect(
    rankNames(
      'AG Am',
      names.map(name => createCourt(name)),
    ),
  ).toEqual(names);
});

describe('countConfusableCourts', () => {
  test('counts courts that differ by a numeral', () => {
    expect(countConfusableCourts(MUNICH_COURTS)).toBe(2);
  });

  test('counts courts in towns of the same name', () => {
    expect(countConfusableCourts(FRANKFURT_COURTS)).toBe(2);
  });

  test('ignores courts of another type', () => {
    expect(
      countConfusableCourts([
        createCourt('Amtsgericht Ulm'),
        createCourt('Landgericht Ulm'),
      ]),
    ).toBe(0);
  });

  test('ignores courts that do not lead the list', () => {
    expect(
      countConfusableCourts([createEntry('Eva München'), ...MUNICH_COURTS]),
    ).toBe(0);
  });
});
