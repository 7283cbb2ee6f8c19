import { getHighlights, parseQuery } from '@siegelpost/contract/search';

import { createCourt, createEntry } from './entries';

test.each([
  [
    'lg muenchen',
    createCourt('Landgericht München II'),
    ['Landgericht München'],
  ],
  ['muel', createEntry('Anna Müller'), ['Mül']],
  ['muel', createEntry('Anna Mu\u0308ller'), ['Mu\u0308l']],
  ['roth eva', createEntry('Eva Maria Roth'), ['Eva', 'Roth']],
  ['meier', createEntry('Anna Mayr'), ['Mayr']],
  ['', createEntry('Anna Mayr'), []],
])(
  '%j marks what it matches in the name (%#)',
  (text, entry, expectedParts) => {
    const ranges = getHighlights(parseQuery(text), entry).name;

    expect(
      ranges.map(({ start, end }) => entry.name.slice(start, end)),
    ).toEqual(expectedParts);
  },
);

test('each word is marked in the field where it matches', () => {
  const entry = createEntry('Anna Roth', {
    firm: 'Nordlicht',
    postcode: '50667',
    city: 'Köln',
  });

  expect(getHighlights(parseQuery('nord 506 koeln'), entry)).toEqual({
    name: [],
    firm: [{ start: 0, end: 4 }],
    postcode: [{ start: 0, end: 3 }],
    city: [{ start: 0, end: 4 }],
  });
});
