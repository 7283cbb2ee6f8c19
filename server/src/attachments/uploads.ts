import { createHash, randomUUID } from 'node:crypto';

import {
  MAX_TOTAL_BYTES,
  MAX_UNSENT_UPLOAD_BYTES,
  MAX_UNSENT_UPLOADS,
  UPLOAD_PART_UNIT_BYTES,
  type UploadStatus,
} from '@siegelpost/contract';
import type { Selectable } from 'kysely';

import { lockMailboxes } from '../changes/changeLog';
import { runInTransaction, type ServerContext } from '../context';
import type { Tables } from '../database/tables';
import { addDuration, HOUR_MS } from '../durations';
import { ApiError } from '../http/apiError';
import { isUnsentUploadOf } from './access';
import { insertChunks, readRange } from './chunks';

const UPLOAD_LIFETIME_MS = 24 * HOUR_MS;

type Upload = Selectable<Tables['attachments']>;

function createWrongOffsetError(upload: Upload): ApiError {
  return new ApiError(
    'wrong_offset',
    `offset must be ${upload.received_bytes}`,
    {
      receivedBytes: upload.received_bytes,
    },
  );
}

function assertValidPartLength(length: number, remainingBytes: number): void {
  if (length > remainingBytes) {
    throw new ApiError(
      'invalid_value',
      `The part has ${length} bytes, but only ${remainingBytes} remain of size`,
    );
  }
  if (length < remainingBytes && length % UPLOAD_PART_UNIT_BYTES !== 0) {
    throw new ApiError(
      'invalid_value',
      `Every part but the last must be a multiple of ${UPLOAD_PART_UNIT_BYTES} bytes`,
    );
  }
}

async function assertWithinQuota(
  { db, getCurrentTime }: ServerContext,
  mailboxId: number,
  sizeBytes: number,
): Promise<void> {
  const usage = await db
    .selectFrom('attachments')
    .select(eb => [
      eb.fn.countAll().as('count'),
      eb.fn.sum('size_bytes').as('bytes'),
    ])
    .where(isUnsentUploadOf(mailboxId, getCurrentTime()))
    .executeTakeFirstOrThrow();
  if (
    Number(usage.count) >= MAX_UNSENT_UPLOADS ||
    Number(usage.bytes) + sizeBytes > MAX_UNSENT_UPLOAD_BYTES
  ) {
    throw new ApiError(
      'upload_quota_exceeded',
      `A mailbox has at most ${MAX_UNSENT_UPLOADS} unsent uploads of ${MAX_UNSENT_UPLOAD_BYTES} bytes in total`,
    );
  }
}

function getUpload(
  { db, getCurrentTime }: ServerContext,
  mailboxId: number,
  id: string,
): Promise<Upload> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', id)
    .where(isUnsentUploadOf(mailboxId, getCurrentTime()))
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('not_found', `Upload ${id} is unknown, expired or sent`),
    );
}

/** Reads the earlier parts back, since other processes may have received them. */
async function hashFile(
  context: ServerContext,
  upload: Upload,
  lastPart: Buffer,
): Promise<string> {
  const hash = createHash('sha256');
  const storedRange = { start: 0, end: upload.received_bytes };
  for await (const chunk of readRange(context, upload.id, storedRange)) {
    hash.update(chunk);
  }
  return hash.update(lastPart).digest('hex');
}

async function storePart(
  context: ServerContext,
  upload: Upload,
  part: Buffer,
): Promise<UploadStatus> {
  const { id, received_bytes: offset } = upload;
  const receivedBytes = offset + part.length;
  const sha256 =
    receivedBytes === upload.size_bytes
      ? (upload.sha256 ?? (await hashFile(context, upload, part)))
      : null;

  await runInTransaction(context, async transaction => {
    // Of concurrent requests with the same offset, only one updates the row.
    const { numUpdatedRows } = await transaction.db
      .updateTable('attachments')
      .set({ received_bytes: receivedBytes, sha256 })
      .where('id', '=', id)
      .where('received_bytes', '=', offset)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw createWrongOffsetError(
        await getUpload(transaction, upload.uploader_mailbox_id, id),
      );
    }
    await insertChunks(transaction, id, offset, part);
  });
  return { id, receivedBytes, sha256 };
}

/** Reserves `sizeBytes` of the quota, so that a started upload can finish. */
export async function startUpload(
  context: ServerContext,
  mailboxId: number,
  sizeBytes: number,
  firstPart: Buffer,
): Promise<UploadStatus> {
  if (sizeBytes > MAX_TOTAL_BYTES) {
    throw new ApiError('too_large', `size must be at most ${MAX_TOTAL_BYTES}`, {
      field: 'size',
    });
  }
  assertValidPartLength(firstPart.length, sizeBytes);
  const upload: Upload = {
    id: randomUUID(),
    uploader_mailbox_id: mailboxId,
    size_bytes: sizeBytes,
    received_bytes: 0,
    sha256: null,
    expires_at: addDuration(context.getCurrentTime(), UPLOAD_LIFETIME_MS),
  };
  await runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, [mailboxId]);
    await assertWithinQuota(transaction, mailboxId, sizeBytes);
    await transaction.db.insertInto('attachments').values(upload).execute();
  });
  return storePart(context, upload, firstPart);
}

export async function continueUpload(
  context: ServerContext,
  mailboxId: number,
  { id, offset }: { id: string; offset: number },
  part: Buffer,
): Promise<UploadStatus> {
  const upload = await getUpload(context, mailboxId, id);
  if (offset !== upload.received_bytes) {
    throw createWrongOffsetError(upload);
  }
  assertValidPartLength(part.length, upload.size_bytes - offset);
  return storePart(context, upload, part);
}

/** Frees the mailbox's quota at once; the sweeper deletes the bytes. */
export function expireUnsentUploads(
  context: ServerContext,
  mailboxId: number,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockMailboxes(transaction, [mailboxId]);
    await transaction.db
      .updateTable('attachments')
      // The epoch, so that a process with a slower clock agrees.
      .set({ expires_at: new Date(0) })
      .where(isUnsentUploadOf(mailboxId, transaction.getCurrentTime()))
      .execute();
  });
}
