import { createHash, randomBytes, randomUUID } from 'node:crypto';

import {
  type SendRequest,
  UPLOAD_PART_UNIT_BYTES as UNIT_BYTES,
  type UploadStatus,
} from '@siegelpost/contract';

import {
  createSendRequest,
  type TestMailbox,
} from '../../dev/client/testMailbox';
import { HOUR_MS } from '../src/durations';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const FILE = randomBytes(20 * UNIT_BYTES + 17);
const FILE_SHA256 = hashBytes(FILE);

const backend = setUpTestBackend();
let mailbox: TestMailbox;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
});

function hashBytes(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex');
}

function postPart(query: string, body: unknown) {
  return mailbox.request<UploadStatus>('POST', `/attachments?${query}`, {
    body,
  });
}

async function uploadFirstPart() {
  return (await postPart(`size=${FILE.length}`, FILE.subarray(0, UNIT_BYTES)))
    .body;
}

function uploadRemainder(id: string) {
  return postPart(`id=${id}&offset=${UNIT_BYTES}`, FILE.subarray(UNIT_BYTES));
}

describe('uploading', () => {
  test('reports the hash only after the last part', async () => {
    const first = await uploadFirstPart();
    const { body: last } = await uploadRemainder(first.id);

    expect(first).toMatchObject({ receivedBytes: UNIT_BYTES, sha256: null });
    expect(last).toEqual({
      id: first.id,
      receivedBytes: FILE.length,
      sha256: FILE_SHA256,
    });
  });

  test('reports receivedBytes for a wrong offset', async () => {
    const { id } = await uploadFirstPart();

    const response = await postPart(`id=${id}&offset=0`, FILE);

    expectError(response, 'wrong_offset', { receivedBytes: UNIT_BYTES });
  });

  test('stores a part once when it is posted concurrently', async () => {
    const { id } = await uploadFirstPart();

    const responses = await Promise.all([
      uploadRemainder(id),
      uploadRemainder(id),
    ]);

    const { bytes } = await mailbox.request('GET', `/attachments/${id}`);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(hashBytes(bytes)).toBe(FILE_SHA256);
  });

  test('F5: accepts an empty file', async () => {
    const { id, sha256 } = await mailbox.uploadFile(Buffer.alloc(0));

    const { status, bytes } = await mailbox.request(
      'GET',
      `/attachments/${id}`,
    );

    expect([status, bytes.length, sha256]).toEqual([200, 0, hashBytes(bytes)]);
  });

  test.each([
    [
      'an early part that is no multiple of 256 KiB',
      'size=1000000',
      'invalid_value',
    ],
    ['a part that exceeds size', 'size=999', 'invalid_value'],
    ['a size above 200 MB', 'size=200000001', 'too_large'],
    ['a request without size or id', '', 'malformed_request'],
  ] as const)('refuses %s', async (_description, query, code) => {
    expectError(await postPart(query, Buffer.alloc(1_000)), code);
  });

  test('reports an expired session although a large part is in transit', async () => {
    backend.clock.advance(HOUR_MS);

    expectError(await postPart(`size=${FILE.length}`, FILE), 'unauthorized');
  });

  test('refuses a JSON body', async () => {
    expectError(await postPart('size=2', {}), 'malformed_request');
  });
});

describe('downloading', () => {
  let path: string;

  beforeEach(async () => {
    path = `/attachments/${(await mailbox.uploadFile(FILE)).id}`;
  });

  test('streams the bytes uncompressed, with their length', async () => {
    const { headers, bytes } = await mailbox.request('GET', path);

    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-length': String(FILE.length),
    });
    expect(hashBytes(bytes)).toBe(FILE_SHA256);
  });

  test.each([
    ['0-0', 0, 1],
    [`${UNIT_BYTES - 1}-${UNIT_BYTES}`, UNIT_BYTES - 1, UNIT_BYTES + 1],
    [`${UNIT_BYTES}-${2 * UNIT_BYTES - 1}`, UNIT_BYTES, 2 * UNIT_BYTES],
    ['300000-', 300_000, FILE.length],
    ['-20', FILE.length - 20, FILE.length],
    ['5000000-999999999', 5_000_000, FILE.length],
  ])('serves the range %s', async (range, start, end) => {
    const response = await mailbox.request('GET', path, {
      headers: { range: `bytes=${range}` },
    });

    expect(response.status).toBe(206);
    expect(response.headers['content-range']).toBe(
      `bytes ${start}-${end - 1}/${FILE.length}`,
    );
    expect(hashBytes(response.bytes)).toBe(
      hashBytes(FILE.subarray(start, end)),
    );
  });

  test('refuses a range past the end', async () => {
    const headers = { range: `bytes=${FILE.length}-` };

    expectError(
      await mailbox.request('GET', path, { headers }),
      'range_not_satisfiable',
    );
  });

  test('refuses an incomplete upload', async () => {
    const { id } = await uploadFirstPart();

    expectError(
      await mailbox.request('GET', `/attachments/${id}`),
      'not_found',
    );
  });

  test('serves no bytes from a chunk that was altered in the database', async () => {
    const { id } = await mailbox.uploadFile(Buffer.from('Urteil'));
    await backend.context.pool.query(
      `update attachment_chunks
       set encrypted_bytes = set_byte(encrypted_bytes, 14, get_byte(encrypted_bytes, 14) # 1)
       where attachment_id = $1`,
      [id],
    );

    expectError(
      await mailbox.request('GET', `/attachments/${id}`),
      'internal_error',
    );
  });
});

describe('attaching', () => {
  async function expectInvalid({
    id,
    sha256,
  }: Pick<SendRequest['attachments'][number], 'id' | 'sha256'>) {
    const valid = await mailbox.uploadFile(Buffer.of(1));
    const body = createSendRequest([mailbox], {
      attachments: [valid, { ...valid, id, sha256 }],
    });

    const response = await mailbox.request('POST', '/messages', { body });

    expectError(response, 'attachment_invalid', { attachmentId: id });
    expect(await mailbox.listMessages('inbox')).toEqual([]);
  }

  test('S6: refuses an unknown file', () =>
    expectInvalid({ id: randomUUID(), sha256: FILE_SHA256 }));

  test('S6: refuses an incomplete file', async () => {
    const { id } = await uploadFirstPart();

    await expectInvalid({ id, sha256: FILE_SHA256 });
  });

  test('refuses a file with another hash', async () => {
    const { id } = await mailbox.uploadFile(Buffer.of(2));

    await expectInvalid({ id, sha256: FILE_SHA256 });
  });

  test('refuses an upload after 24 hours', async () => {
    const file = await mailbox.uploadFile(Buffer.of(2));
    backend.clock.advance(24 * HOUR_MS);
    await mailbox.signIn();

    await expectInvalid(file);
  });

  test('forwards a received file under a new name, without an upload', async () => {
    const court = await backend.createMailbox();
    const colleague = await backend.createMailbox();
    const file = await court.uploadFile(FILE, 'Urteil.pdf');
    await court.sendMessage([mailbox], { attachments: [file] });

    const { id } = await colleague.receiveMessage(mailbox, {
      attachments: [{ ...file, fileName: 'Anlage K1.pdf' }],
    });

    const { attachments } = await colleague.getMessage(id);
    const { bytes } = await colleague.request('GET', `/attachments/${file.id}`);
    expect(attachments).toMatchObject([{ fileName: 'Anlage K1.pdf' }]);
    expect(hashBytes(bytes)).toBe(FILE_SHA256);
  });

  test('access ends when the message is deleted', async () => {
    const court = await backend.createMailbox();
    const file = await court.uploadFile(Buffer.of(1));
    const { id } = await mailbox.receiveMessage(court, { attachments: [file] });

    await mailbox.deleteMessage(id);

    expectError(
      await mailbox.request('GET', `/attachments/${file.id}`),
      'not_found',
    );
  });
});
