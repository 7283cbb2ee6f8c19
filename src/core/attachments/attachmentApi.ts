import { type UploadStatus, uploadStatusSchema } from '@siegelpost/contract';

import type { MailboxContext } from '../mailbox/mailboxContext';
import { ChecksumError } from './errors';

type ApiContext = Pick<MailboxContext, 'client' | 'services'>;

interface ByteRange {
  offset: number;
  length: number;
}

/** `size` starts an upload; `id` and `offset` continue one. */
type UploadPosition = { size: number } | { id: string; offset: number };

export async function fetchRange(
  { client }: ApiContext,
  attachmentId: string,
  { offset, length }: ByteRange,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { body } = await client.sendBinaryRequest({
    method: 'GET',
    path: `/attachments/${encodeURIComponent(attachmentId)}`,
    headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    signal,
  });
  if (body.length !== length) {
    throw new ChecksumError('sizeBytes');
  }
  return body;
}

export async function postPart(
  { client, services }: ApiContext,
  position: UploadPosition,
  part: Uint8Array,
  signal: AbortSignal,
): Promise<UploadStatus> {
  const { body } = await client.sendBinaryRequest({
    method: 'POST',
    path: '/attachments',
    query: position,
    headers: { 'Content-Type': 'application/octet-stream' },
    body: part,
    signal,
  });
  return client.parseJson(
    services.encoding.decodeUtf8(body),
    uploadStatusSchema,
  );
}

export async function deleteUnsentUploads(
  { client }: ApiContext,
  signal: AbortSignal,
): Promise<void> {
  await client.sendRequest({ method: 'DELETE', path: '/attachments', signal });
}

/** Resolves with the delivery report, a PDF. */
export async function fetchReport(
  { client }: ApiContext,
  messageId: string,
  language: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { body } = await client.sendBinaryRequest({
    method: 'GET',
    path: `/messages/${encodeURIComponent(messageId)}/report`,
    headers: { 'Accept-Language': language },
    signal,
  });
  return body;
}
