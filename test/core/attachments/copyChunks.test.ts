import { delay } from 'es-toolkit';

import { copyChunks } from '../../../src/core/attachments/copyChunks';

async function readChunk(index: number) {
  return Uint8Array.of(index);
}

/** Earlier chunks take longer, so overlapping writes would change the order. */
function createSlowWriter() {
  const writtenBytes: number[] = [];
  const writeChunk = async (index: number, chunk: Uint8Array) => {
    await delay(15 - 5 * index);
    writtenBytes.push(...chunk);
  };
  return { writtenBytes, writeChunk };
}

test('writes every chunk in order', async () => {
  const { writtenBytes, writeChunk } = createSlowWriter();

  await copyChunks(3, readChunk, writeChunk);

  expect(writtenBytes).toEqual([0, 1, 2]);
});

test('a failed read rejects only after the running write has ended', async () => {
  const { writtenBytes, writeChunk } = createSlowWriter();
  const readFirstChunk = (index: number) =>
    index === 0 ? readChunk(index) : Promise.reject(new Error('read'));

  await expect(copyChunks(3, readFirstChunk, writeChunk)).rejects.toThrow(
    'read',
  );

  expect(writtenBytes).toEqual([0]);
});

test('no chunk is written after a failed write', async () => {
  const writeChunk = jest.fn(() => Promise.reject(new Error('write')));

  await expect(copyChunks(3, readChunk, writeChunk)).rejects.toThrow('write');

  expect(writeChunk).toHaveBeenCalledTimes(1);
});
