import { sendRequest } from '../../dev/client/sendRequest';
import { fetchChallenge, type TestMailbox } from '../../dev/client/testMailbox';
import { runInTransaction } from '../src/context';
import type { Tables } from '../src/database/tables';
import { HOUR_MS } from '../src/durations';
import { requireMailbox } from '../src/mailboxes/findMailbox';
import { resolveAttachments } from '../src/sending/sendAttachments';
import { sweepDatabase } from '../src/sweeper/sweeper';
import { startTestBackend, type TestBackend } from './support/testBackend';

const FILE = Buffer.from('Urteil');
const EXPIRING_TABLES = [
  'challenges',
  'sessions',
  'transfers',
  'attachment_chunks',
] as const;

let backend: TestBackend;
let mailbox: TestMailbox;

// The tests count rows, so each needs an empty database.
beforeEach(async () => {
  backend = await startTestBackend();
  mailbox = await backend.createMailbox();
});
afterEach(() => backend.stop());

function countRows(...tables: (keyof Tables)[]) {
  return Promise.all(
    tables.map(async table => {
      const { rowCount } = await backend.context.pool.query(`table ${table}`);
      return rowCount;
    }),
  );
}

async function createExpiringRows() {
  await fetchChallenge(backend.url, mailbox.safeId);
  await sendRequest('POST', `${backend.url}/transfers`, {
    body: { safeId: mailbox.safeId, ciphertext: 'AAAA' },
  });
  await mailbox.uploadFile(FILE);
}

/** Sends to the own mailbox and deletes both copies. */
async function sendAndDelete(
  fields: Parameters<TestMailbox['sendMessage']>[1],
) {
  const { cursor } = await mailbox.getChanges();
  await mailbox.sendMessage([mailbox], fields);
  for (const { id } of (await mailbox.getChanges(cursor)).messages) {
    await mailbox.deleteMessage(id);
  }
}

test('rows that have not expired are kept', async () => {
  await createExpiringRows();

  await sweepDatabase(backend.context);

  expect(await countRows(...EXPIRING_TABLES)).toEqual([1, 1, 1, 1]);
});

test('expired challenges, sessions, transfers and uploads are deleted', async () => {
  await createExpiringRows();
  backend.clock.advance(24 * HOUR_MS);

  await sweepDatabase(backend.context);

  expect(await countRows(...EXPIRING_TABLES)).toEqual([0, 0, 0, 0]);
});

test('a message and its file are kept while one copy exists', async () => {
  const file = await mailbox.uploadFile(FILE);
  const { id } = await mailbox.sendMessage([mailbox], { attachments: [file] });
  await mailbox.deleteMessage(id);
  backend.clock.advance(48 * HOUR_MS);

  await sweepDatabase(backend.context);

  expect(await countRows('messages', 'attachment_chunks')).toEqual([1, 1]);
});

test('a message and its file are deleted after the last copy', async () => {
  await sendAndDelete({ attachments: [await mailbox.uploadFile(FILE)] });

  await sweepDatabase(backend.context);

  expect(
    await countRows('messages', 'attachment_chunks', 'deleted_copies'),
  ).toEqual([0, 0, 0]);
});

test('a file is kept while another message refers to it', async () => {
  const file = await mailbox.uploadFile(FILE);
  await mailbox.sendMessage([mailbox], { attachments: [file] });
  await sendAndDelete({ attachments: [file] });

  await sweepDatabase(backend.context);

  expect(
    (await mailbox.request('GET', `/attachments/${file.id}`)).bytes,
  ).toEqual(FILE);
});

test('an upload that expires during its send is kept', async () => {
  const file = await mailbox.uploadFile(FILE);
  const { id } = await requireMailbox(backend.context, mailbox.safeId);

  await runInTransaction(backend.context, async transaction => {
    await resolveAttachments(transaction, id, [file]);
    backend.clock.advance(24 * HOUR_MS);
    await sweepDatabase(backend.context);
  });

  expect(await countRows('attachment_chunks')).toEqual([1]);
});

test('concurrent sweeps delete more than one batch', async () => {
  await Promise.all(
    Array.from({ length: 120 }, () => mailbox.uploadFile(FILE)),
  );
  backend.clock.advance(24 * HOUR_MS);

  await Promise.all([1, 2, 3].map(() => sweepDatabase(backend.context)));

  expect(await countRows('attachments')).toEqual([0]);
});
