import { difference } from 'es-toolkit';

type Comparator<Item> = (a: Item, b: Item) => number;

interface Replacement<Item> {
  /** Members of the list, by identity. */
  removedItems: readonly Item[];
  addedItems: readonly Item[];
}

/** Binary search for the index that `item` has, or would have, in `list`. */
function findSortedIndex<Item>(
  list: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(list[middle] as Item, item) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function mergeSortedLists<Item>(
  first: readonly Item[],
  second: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const merged: Item[] = [];
  let index = 0;
  for (const item of second) {
    while (index < first.length && compare(first[index] as Item, item) < 0) {
      merged.push(first[index++] as Item);
    }
    merged.push(item);
  }
  return merged.concat(first.slice(index));
}

/**
 * Rebuilds only the range between the first and the last changed item, in one
 * pass. Returns `list` itself if nothing changes.
 */
export function replaceSortedItems<Item>(
  list: readonly Item[],
  { removedItems, addedItems }: Replacement<Item>,
  compare: Comparator<Item>,
): readonly Item[] {
  const changedItems = removedItems.concat(addedItems);
  if (changedItems.length === 0) {
    return list;
  }
  const firstItem = changedItems.reduce((a, b) => (compare(a, b) < 0 ? a : b));
  const lastItem = changedItems.reduce((a, b) => (compare(a, b) < 0 ? b : a));
  const start = findSortedIndex(list, firstItem, compare);
  const end = findSortedIndex(list, lastItem, compare) + 1;
  const rebuiltRange = mergeSortedLists(
    difference(list.slice(start, end), removedItems),
    [...addedItems].sort(compare),
    compare,
  );
  return list.slice(0, start).concat(rebuiltRange, list.slice(end));
}
