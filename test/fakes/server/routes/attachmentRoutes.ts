import { randomUUID } from 'node:crypto';

import {
  UPLOAD_PART_UNIT_BYTES,
  type UploadStatus,
} from '@siegelpost/contract';

import { computeSha256, viewAsBytes } from '../../device/nodeCryptography';
import type { StoredFile } from '../fakeMailbox';
import { createJsonResponse, RouteError } from '../httpMessages';
import type { MailboxCall, Routes } from './route';

const BINARY_HEADERS = { 'content-type': 'application/octet-stream' };

function getFile({ mailbox }: MailboxCall, fileId: string): StoredFile {
  const file = mailbox.files.get(fileId);
  if (!file) {
    throw new RouteError('not_found');
  }
  return file;
}

function storePart(call: MailboxCall): UploadStatus {
  const { query, body: part = new Uint8Array() } = call.request;
  const { bytes: storedBytes, sizeBytes } = query.id
    ? getFile(call, query.id)
    : { bytes: new Uint8Array(), sizeBytes: Number(query.size) };
  if (Number(query.offset ?? 0) !== storedBytes.length) {
    throw new RouteError('wrong_offset', { receivedBytes: storedBytes.length });
  }
  const bytes = viewAsBytes(Buffer.concat([storedBytes, part]));
  if (sizeBytes > call.server.limits.maxTotalBytes) {
    throw new RouteError('too_large');
  }
  const isComplete = bytes.length === sizeBytes;
  const isAligned = isComplete || part.length % UPLOAD_PART_UNIT_BYTES === 0;
  if (!isAligned || bytes.length > sizeBytes) {
    throw new RouteError('invalid_value');
  }
  const id = query.id ?? randomUUID();
  call.mailbox.files.set(id, { bytes, sizeBytes });
  const sha256 = isComplete ? computeSha256(bytes) : null;
  return { id, receivedBytes: bytes.length, sha256 };
}

export const attachmentRoutes: Routes = {
  'POST /attachments': call => createJsonResponse(storePart(call)),

  'GET /attachments/:id': call => {
    const { bytes } = getFile(call, call.request.resourceId);
    const range = /^bytes=(\d+)-(\d*)$/.exec(call.request.headers.range ?? '');
    if (!range) {
      return {
        status: 200,
        headers: BINARY_HEADERS,
        body: new Uint8Array(bytes),
      };
    }
    const firstIndex = Number(range[1]);
    const lastIndex = Math.min(Number(range[2] || Infinity), bytes.length - 1);
    if (firstIndex > lastIndex) {
      throw new RouteError('range_not_satisfiable');
    }
    return {
      status: 206,
      headers: {
        ...BINARY_HEADERS,
        'content-range': `bytes ${firstIndex}-${lastIndex}/${bytes.length}`,
      },
      body: new Uint8Array(bytes.subarray(firstIndex, lastIndex + 1)),
    };
  },
};
