import type { Transfer } from '@siegelpost/contract';

import { fetchChallenge, type TestMailbox } from '../../dev/client/testMailbox';
import { setUpTestBackend } from './support/setUpTestBackend';

const logLines: string[] = [];
const backend = setUpTestBackend({
  logStream: { write: line => logLines.push(line) },
});

/** Every confidential text below contains it. It is valid base64 too. */
const MARKER = 'Vertraulich0';
let mailbox: TestMailbox;
let secrets: string[];

beforeAll(async () => {
  mailbox = await backend.createMailbox({ name: 'Öffentlicher Name' });
  const file = await mailbox.uploadFile(Buffer.from(MARKER), `${MARKER}.pdf`);
  const { id } = await mailbox.receiveMessage(mailbox, {
    subject: MARKER,
    body: MARKER,
    ownReference: MARKER,
    otherReference: MARKER,
    requestAck: true,
    attachments: [file],
  });
  await mailbox.fetchJson('POST', `/messages/${id}/ack/reject`, {
    reason: MARKER,
  });
  await mailbox.createFolder(MARKER);
  await mailbox.fetchJson('GET', `/directory?q=${MARKER}`);
  await mailbox.request('GET', `/${MARKER}?q=${MARKER}`);
  await mailbox.request('GET', `/messages/${MARKER}%zz`);
  await mailbox.request('POST', '/messages', { body: { subject: MARKER } });
  const transfer = await mailbox.fetchJson<Transfer>('POST', '/transfers', {
    safeId: mailbox.safeId,
    ciphertext: MARKER,
  });
  const challenge = await fetchChallenge(backend.url, mailbox.safeId);
  secrets = [MARKER, mailbox.token, transfer.id, challenge];
});

/** Every row of every table as text, with bytea values in hex. */
async function dumpDatabase() {
  const { db, pool } = backend.context;
  const dumps = (await db.introspection.getTables()).map(async ({ name }) => {
    const { rows } = await pool.query(`select ${name}::text from ${name}`);
    return JSON.stringify(rows);
  });
  return (await Promise.all(dumps)).join();
}

function findSecrets(text: string) {
  return secrets
    .flatMap(secret => [
      secret,
      Buffer.from(secret).toString('hex'),
      Buffer.from(secret, 'base64').toString('hex'),
    ])
    .filter(encoding => text.toLowerCase().includes(encoding.toLowerCase()));
}

test('the database holds no mail content, search text or token', async () => {
  const dump = await dumpDatabase();

  expect(dump).toContain('Öffentlicher Name');
  expect(findSecrets(dump)).toEqual([]);
});

test('the log holds no mail content, search text or token', () => {
  const log = logLines.join('');

  expect(log).toContain('"route":"/directory"');
  expect(findSecrets(log)).toEqual([]);
});

test('a logged error has its code and stack, but not the value that it quotes', async () => {
  const error: unknown = await backend.context.pool
    .query('select $1::integer', [`\n    at ${MARKER}`])
    .catch((queryError: unknown) => queryError);

  backend.app.log.error({ err: error }, 'Request failed');

  const line = logLines.at(-1)!;
  expect(JSON.parse(line).err).toMatchObject({
    code: '22P02',
    stack: expect.stringContaining('at '),
  });
  expect(findSecrets(line)).toEqual([]);
});

test('a value does not decrypt in another row', () => {
  const { cipher } = backend.context;
  const encrypted = cipher.encryptJson('message-header/1', MARKER);

  expect(() => cipher.decryptJson('message-header/2', encrypted)).toThrow(
    'authenticate',
  );
});
