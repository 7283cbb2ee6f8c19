import { once } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import {
  UPLOAD_PART_UNIT_BYTES,
  type UploadStatus,
} from '@siegelpost/contract';

import type { TestMailbox } from '../../dev/client/testMailbox';
import { setUpTestBackend } from './support/setUpTestBackend';

const PART = Buffer.alloc(2 * UPLOAD_PART_UNIT_BYTES, 7);

// With one connection, a stalled client that held it would block all others.
const backend = setUpTestBackend({ poolSize: 1 });
let mailbox: TestMailbox;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
});

/** Sends the first half of `PART` and leaves the request open. */
async function startStalledUpload() {
  const { id } = await mailbox.fetchJson<UploadStatus>(
    'POST',
    `/attachments?size=${PART.length}`,
  );
  const path = `/attachments?id=${id}&offset=0`;
  const upload = request(backend.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${mailbox.token}`,
      'content-type': 'application/octet-stream',
      'content-length': PART.length,
    },
  });
  upload.write(PART.subarray(0, UPLOAD_PART_UNIT_BYTES));
  await once(backend.app.server, 'request');
  return { upload, path };
}

async function waitForResponse(clientRequest: ClientRequest) {
  const [response] = await once(clientRequest, 'response');
  return response as IncomingMessage;
}

test('a stalled upload blocks no send of the same mailbox', async () => {
  const { upload } = await startStalledUpload();

  await mailbox.sendMessage([mailbox]);

  upload.end(PART.subarray(UPLOAD_PART_UNIT_BYTES));
  expect((await waitForResponse(upload)).statusCode).toBe(200);
});

test('an aborted part counts not at all', async () => {
  const { upload, path } = await startStalledUpload();
  await once(upload.destroy(), 'error');

  expect(await mailbox.fetchJson('POST', path, PART)).toMatchObject({
    receivedBytes: PART.length,
  });
});

test('a stalled download blocks no send of the same mailbox', async () => {
  // Larger than the socket buffers, so that the server has to wait.
  const file = Buffer.alloc(40_000_000, 7);
  const { id } = await mailbox.uploadFile(file);
  const unreadResponse = await waitForResponse(
    request(`${backend.url}/attachments/${id}`, {
      headers: { authorization: `Bearer ${mailbox.token}` },
    }).end(),
  );

  await mailbox.sendMessage([mailbox]);

  expect((await buffer(unreadResponse)).equals(file)).toBe(true);
});
