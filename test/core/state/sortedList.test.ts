import { difference, range } from 'es-toolkit';
import fc from 'fast-check';

import { replaceSortedItems } from '../../../src/core/state/sortedList';

const compareNumbers = (a: number, b: number) => a - b;
const sortedNumbers = fc.subarray(range(30));
const shuffledNumbers = fc.shuffledSubarray(range(30));

test('a replacement equals filtering, appending and sorting', () => {
  fc.assert(
    fc.property(
      sortedNumbers.chain(list =>
        fc.tuple(fc.constant(list), fc.shuffledSubarray(list)),
      ),
      shuffledNumbers,
      ([list, removedItems], candidates) => {
        const keptItems = difference(list, removedItems);
        const addedItems = difference(candidates, keptItems);

        expect(
          replaceSortedItems(
            list,
            { removedItems, addedItems },
            compareNumbers,
          ),
        ).toEqual([...keptItems, ...addedItems].sort(compareNumbers));
      },
    ),
  );
});

test('a list without changes keeps its identity', () => {
  const list = range(3);
  const replacement = { removedItems: [], addedItems: [] };

  expect(replaceSortedItems(list, replacement, compareNumbers)).toBe(list);
});

test('replacing one of 20,000 items takes few comparisons', () => {
  const compare = jest.fn(compareNumbers);
  const replacement = { removedItems: [9_000], addedItems: [9_000] };

  replaceSortedItems(range(20_000), replacement, compare);

  expect(compare.mock.calls.length).toBeLessThan(50);
});
