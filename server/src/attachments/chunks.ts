import { UPLOAD_PART_UNIT_BYTES } from '@siegelpost/contract';
import { escapeLiteral } from 'pg';

import type { ServerContext } from '../context';
import { copyByteaColumn } from '../database/copyByteaColumn';

/** Part of the stored format. Parts start at chunk boundaries. */
const CHUNK_BYTES = UPLOAD_PART_UNIT_BYTES;
const CHUNKS_PER_QUERY = 8;

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

function getChunkLabel(attachmentId: string, chunkIndex: number): string {
  return `attachment-chunk/${attachmentId}/${chunkIndex}`;
}

export async function insertChunks(
  { db, cipher }: ServerContext,
  attachmentId: string,
  offset: number,
  part: Buffer,
): Promise<void> {
  const rows = [];
  for (let start = 0; start < part.length; start += CHUNK_BYTES) {
    const chunkIndex = (offset + start) / CHUNK_BYTES;
    rows.push({
      attachment_id: attachmentId,
      chunk_index: chunkIndex,
      encrypted_bytes: cipher.encryptBytes(
        getChunkLabel(attachmentId, chunkIndex),
        part.subarray(start, start + CHUNK_BYTES),
      ),
    });
  }
  if (rows.length > 0) {
    await db.insertInto('attachment_chunks').values(rows).execute();
  }
}

async function fetchChunks(
  { pool }: ServerContext,
  attachmentId: string,
  startIndex: number,
  endIndex: number,
): Promise<Buffer[]> {
  // COPY takes no bind parameters.
  const chunks = await copyByteaColumn(
    pool,
    `select encrypted_bytes from attachment_chunks
     where attachment_id = ${escapeLiteral(attachmentId)}
       and chunk_index >= ${startIndex} and chunk_index < ${endIndex}
     order by chunk_index`,
  );
  if (chunks.length !== endIndex - startIndex) {
    throw new Error(`Attachment was deleted while read: id=${attachmentId}`);
  }
  return chunks;
}

/** Yields the plaintext of `range`. It holds no connection while suspended. */
export async function* readRange(
  context: ServerContext,
  attachmentId: string,
  range: ByteRange,
): AsyncGenerator<Buffer> {
  const endIndex = Math.ceil(range.end / CHUNK_BYTES);
  let index = Math.floor(range.start / CHUNK_BYTES);
  while (index < endIndex) {
    const batchEndIndex = Math.min(index + CHUNKS_PER_QUERY, endIndex);
    const batch = await fetchChunks(
      context,
      attachmentId,
      index,
      batchEndIndex,
    );
    for (const encrypted of batch) {
      const offset = index * CHUNK_BYTES;
      yield context.cipher
        .decryptBytes(getChunkLabel(attachmentId, index), encrypted)
        .subarray(Math.max(0, range.start - offset), range.end - offset);
      index += 1;
    }
  }
}
