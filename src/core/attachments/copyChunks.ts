/**
 * Reads each chunk while the previous one is written. Writes run in order, and
 * none outlives a failure, so that the caller can remove what was written.
 */
export async function copyChunks(
  chunkCount: number,
  readChunk: (index: number) => Promise<Uint8Array>,
  writeChunk: (index: number, chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  let write = Promise.resolve();
  for (let index = 0; index < chunkCount; index++) {
    const read = readChunk(index);
    await Promise.allSettled([read, write]);
    await write;
    write = writeChunk(index, await read);
  }
  await write;
}
