import { range } from 'es-toolkit';

import {
  RenderQueue,
  ROWS_PER_BATCH,
} from '../../../src/containers/Messages/list/renderQueue';
import { flushPromises } from '../../support/waiting';

/** Adds the rows from the bottom up, and returns their callbacks by row index. */
async function createQueue(rowCount: number) {
  const queue = new RenderQueue();
  const renderedIndexes: number[] = [];
  const removeCallbacks = range(rowCount)
    .reverse()
    .map(rowIndex =>
      queue.addRequest({
        rowIndex,
        renderRow: () => void renderedIndexes.push(rowIndex),
      }),
    )
    .reverse();
  await flushPromises();
  return { renderedIndexes, removeCallbacks };
}

test('the first batch holds the topmost rows', async () => {
  const { renderedIndexes } = await createQueue(3 * ROWS_PER_BATCH);

  expect(renderedIndexes).toEqual(range(ROWS_PER_BATCH));
});

test('no batch starts while a row of the previous one is pending', async () => {
  const { renderedIndexes, removeCallbacks } = await createQueue(
    3 * ROWS_PER_BATCH,
  );

  removeCallbacks.slice(1, ROWS_PER_BATCH).forEach(remove => remove());
  await flushPromises();

  expect(renderedIndexes).toEqual(range(ROWS_PER_BATCH));
});

test('the next batch skips a row that is no longer needed', async () => {
  const { renderedIndexes, removeCallbacks } = await createQueue(
    ROWS_PER_BATCH + 2,
  );

  removeCallbacks.slice(0, -1).forEach(remove => remove());
  await flushPromises();

  expect(renderedIndexes.slice(ROWS_PER_BATCH)).toEqual([ROWS_PER_BATCH + 1]);
});
