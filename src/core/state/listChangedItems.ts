/** The items of both lists between their common prefix and their common suffix. */
export function listChangedItems<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): Item[] {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  const hasItemsLeft = (): boolean => start < previousEnd && start < nextEnd;
  while (hasItemsLeft() && previous[start] === next[start]) {
    start++;
  }
  while (hasItemsLeft() && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd--;
    nextEnd--;
  }
  return previous.slice(start, previousEnd).concat(next.slice(start, nextEnd));
}
