import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { isReadableBy } from './access';
import { type ByteRange, readRange } from './chunks';

const UNSATISFIABLE_RANGE = -1;

interface DownloadRequest {
  mailboxId: number;
  attachmentId: string;
  rangeHeader: string | undefined;
}

async function getAttachmentSize(
  { db, getCurrentTime }: ServerContext,
  { mailboxId, attachmentId }: DownloadRequest,
): Promise<number> {
  const attachment = await db
    .selectFrom('attachments')
    .select('size_bytes')
    .where('id', '=', attachmentId)
    .where('sha256', 'is not', null)
    .where(isReadableBy(mailboxId, getCurrentTime()))
    .executeTakeFirst();
  if (!attachment) {
    throw new ApiError(
      'not_found',
      `Attachment ${attachmentId} is not in this mailbox`,
    );
  }
  return attachment.size_bytes;
}

/** Sets the status and Content-Range for a single range; ignores all others. */
function negotiateRange(
  reply: FastifyReply,
  rangeHeader: string | undefined,
  size: number,
): ByteRange {
  const ranges =
    rangeHeader?.startsWith('bytes=') && size > 0
      ? parseRange(size, rangeHeader)
      : [];
  if (ranges === UNSATISFIABLE_RANGE) {
    void reply.header('content-range', `bytes */${size}`);
    throw new ApiError('range_not_satisfiable', `The file has ${size} bytes`);
  }
  const range = Array.isArray(ranges) && ranges.length === 1 && ranges[0];
  if (!range) {
    return { start: 0, end: size };
  }
  void reply
    .status(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return { start: range.start, end: range.end + 1 };
}

export async function sendAttachment(
  context: ServerContext,
  request: DownloadRequest,
  reply: FastifyReply,
): Promise<void> {
  const size = await getAttachmentSize(context, request);
  const range = negotiateRange(reply, request.rangeHeader, size);
  await reply
    .type('application/octet-stream')
    .header('accept-ranges', 'bytes')
    .header('content-length', range.end - range.start)
    .send(Readable.from(readRange(context, request.attachmentId, range)));
}
