import type { Pool } from 'pg';
import { to as copyTo } from 'pg-copy-streams';

// https://www.postgresql.org/docs/current/sql-copy.html, "Binary Format"
const FILE_HEADER_BYTES = 19;
const FIELD_COUNT_BYTES = 2;
const FIELD_LENGTH_BYTES = 4;
const TRAILER_FIELD_COUNT = -1;

function parseColumn(output: Buffer): Buffer[] {
  const values: Buffer[] = [];
  let offset = FILE_HEADER_BYTES;
  while (output.readInt16BE(offset) !== TRAILER_FIELD_COUNT) {
    const length = output.readInt32BE(offset + FIELD_COUNT_BYTES);
    const start = offset + FIELD_COUNT_BYTES + FIELD_LENGTH_BYTES;
    offset = start + length;
    values.push(output.subarray(start, offset));
  }
  return values;
}

/**
 * Runs `query`, which selects one non-null bytea column, through binary COPY.
 * A SELECT would transfer the values in hex, at less than half the speed.
 */
export async function copyByteaColumn(
  pool: Pool,
  query: string,
): Promise<Buffer[]> {
  const client = await pool.connect();
  let hasFailed = true;
  try {
    const stream = client.query(
      copyTo(`copy (${query}) to stdout (format binary)`),
    );
    const output = Buffer.concat((await stream.toArray()) as Buffer[]);
    hasFailed = false;
    return parseColumn(output);
  } finally {
    // After a failure the protocol state is unknown: discard the connection.
    client.release(hasFailed);
  }
}
