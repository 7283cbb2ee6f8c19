import { randomUUID } from 'node:crypto';

import {
  MAX_FOLDERS,
  MAX_UNSENT_UPLOADS,
  type SendRequest,
} from '@siegelpost/contract';
import { sql } from 'kysely';

import {
  createSendRequest,
  type TestMailbox,
} from '../../dev/client/testMailbox';
import { HOUR_MS } from '../src/durations';
import { requireMailbox } from '../src/mailboxes/findMailbox';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let mailbox: TestMailbox;
let mailboxId: number;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
  mailboxId = (await requireMailbox(backend.context, mailbox.safeId)).id;
});

describe('a message', () => {
  const file = {
    id: randomUUID(),
    fileName: 'a.pdf',
    mimeType: '',
    sha256: '0'.repeat(64),
  };

  function postMessage(fields: Partial<SendRequest>) {
    return mailbox.request('POST', '/messages', {
      body: createSendRequest([mailbox], fields),
    });
  }

  test('may reach each text limit, counted in code points after trimming', async () => {
    const name = ` ${'😀'.repeat(255)} `;

    const response = await postMessage({
      subject: name,
      ownReference: name,
      body: '😀'.repeat(100_000),
      attachments: [await mailbox.uploadFile(Buffer.of(1), name)],
    });

    expect(response.status).toBe(200);
  });

  test.each<[string, Partial<SendRequest>]>([
    ['recipients', { recipients: [] }],
    ['recipients', { recipients: Array(101).fill({ safeId: 'DE.a' }) }],
    ['subject', { subject: ' ' }],
    ['subject', { subject: 'x'.repeat(256) }],
    ['body', { body: 'x'.repeat(100_001) }],
    ['otherReference', { otherReference: 'x'.repeat(256) }],
    ['attachments', { attachments: Array(1_001).fill(file) }],
    ['attachments', { attachments: Array(1_000_000).fill(0) }],
    ['attachments.0.fileName', { attachments: [{ ...file, fileName: ' ' }] }],
  ])('is refused outside the limits of %s (case %#)', async (field, fields) => {
    expectError(await postMessage(fields), 'invalid_value', { field });
  });

  test('may have 200,000,000 bytes of attachments, but not one more', async () => {
    const attachments = Array(200).fill(
      await mailbox.uploadFile(Buffer.alloc(1_000_000)),
    );
    const extraByte = await mailbox.uploadFile(Buffer.of(1));

    expect((await postMessage({ attachments })).status).toBe(200);
    expectError(
      await postMessage({ attachments: [...attachments, extraByte] }),
      'too_large',
    );
  });
});

describe('the quota of unsent uploads', () => {
  function startUpload(size: number) {
    return mailbox.request('POST', `/attachments?size=${size}`);
  }

  async function startLargestUploads(count: number) {
    const responses = await Promise.all(
      Array.from({ length: count }, () => startUpload(200_000_000)),
    );
    return responses.map(({ status }) => status).sort();
  }

  test('is 1 GB, also for concurrent uploads', async () => {
    expect(await startLargestUploads(7)).toEqual([
      200, 200, 200, 200, 200, 413, 413,
    ]);
  });

  test('is freed by deleting the unsent uploads', async () => {
    await startLargestUploads(5);

    await mailbox.request('DELETE', '/attachments');

    expect(await startLargestUploads(1)).toEqual([200]);
  });

  test("is freed without touching sent files or another mailbox's uploads", async () => {
    const other = await backend.createMailbox();
    const otherUpload = await other.uploadFile(Buffer.of(1));
    const sentFile = await mailbox.uploadFile(Buffer.of(2));
    await mailbox.sendMessage([other], { attachments: [sentFile] });

    await mailbox.request('DELETE', '/attachments');

    const downloads = await Promise.all(
      [otherUpload, sentFile].map(({ id }) =>
        other.request('GET', `/attachments/${id}`),
      ),
    );
    expect(downloads.map(({ status }) => status)).toEqual([200, 200]);
  });

  test('does not count sent files', async () => {
    await mailbox.sendMessage([mailbox], {
      attachments: [await mailbox.uploadFile(Buffer.of(1))],
    });

    expect(await startLargestUploads(5)).not.toContain(413);
  });

  test('does not count expired uploads', async () => {
    await startLargestUploads(5);
    backend.clock.advance(24 * HOUR_MS);
    await mailbox.signIn();

    expect((await startUpload(1)).status).toBe(200);
  });

  test('limits the number of files', async () => {
    await sql`
      insert into attachments
        (id, uploader_mailbox_id, size_bytes, received_bytes, expires_at)
      select gen_random_uuid(), ${mailboxId}, 0, 0, now() + interval '1 day'
      from generate_series(1, ${MAX_UNSENT_UPLOADS})
    `.execute(backend.context.db);

    expectError(await startUpload(0), 'upload_quota_exceeded');
  });
});

test('an upload part above 32 MiB is refused by its Content-Length', async () => {
  const response = await backend.app.inject({
    method: 'POST',
    url: '/attachments?size=100000000',
    headers: {
      authorization: `Bearer ${mailbox.token}`,
      'content-type': 'application/octet-stream',
      'content-length': 32 * 1024 * 1024 + 1,
    },
    payload: Buffer.of(1),
  });

  expect([response.statusCode, response.json().code]).toEqual([
    413,
    'too_large',
  ]);
});

test('the number of folders is limited', async () => {
  await sql`
    insert into folders (mailbox_id, id, type, encrypted_name)
    select ${mailboxId}, gen_random_uuid(), 'custom', ''
    from generate_series(5, ${MAX_FOLDERS})
  `.execute(backend.context.db);

  const response = await mailbox.request('POST', '/folders', {
    body: { name: 'Akten' },
  });

  expectError(response, 'invalid_value', {
    message: 'A mailbox has at most 5000 folders',
  });
});
