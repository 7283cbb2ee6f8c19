import type { Changes } from '@siegelpost/contract';
import { sql } from 'kysely';

import type { TestMailbox } from '../../dev/client/testMailbox';
import { recordChanges } from '../src/changes/changeLog';
import { parseCursor } from '../src/changes/cursor';
import { requireMailbox } from '../src/mailboxes/findMailbox';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let sender: TestMailbox;
let mailbox: TestMailbox;
let mailboxId: number;
let initialCursor: string;

beforeEach(async () => {
  sender = await backend.createMailbox();
  mailbox = await backend.createMailbox();
  mailboxId = (await requireMailbox(backend.context, mailbox.safeId)).id;
  initialCursor = (await mailbox.getChanges()).cursor;
});

/** Has the effect on the feed of restoring a backup taken at `cursor`. */
async function restoreFeed(cursor: string) {
  const { change_number, nonce } = parseCursor(cursor)!;
  await sql`
    with discarded as (
      delete from changes
      where mailbox_id = ${mailboxId} and change_number > ${change_number}
    )
    update change_feeds set change_number = ${change_number}, nonce = ${nonce}
    where mailbox_id = ${mailboxId}
  `.execute(backend.context.db);
}

test('an unchanged mailbox returns the same cursor and nothing else', async () => {
  expect(await mailbox.getChanges(initialCursor)).toEqual({
    cursor: initialCursor,
    more: false,
    messages: [],
    removedMessageIds: [],
    folders: null,
  });
});

test('requests without an effect do not advance the cursor', async () => {
  const { id, folderId } = await mailbox.receiveMessage(sender);
  const folder = await mailbox.createFolder('Akten');
  const { cursor } = await mailbox.getChanges();

  await mailbox.fetchJson('POST', `/messages/${id}/read`, { read: false });
  await mailbox.fetchJson('POST', `/messages/${id}/move`, { folderId });
  await mailbox.fetchJson('PATCH', `/folders/${folder.id}`, { name: 'Akten' });
  await mailbox.uploadFile(Buffer.of(1));

  expect((await mailbox.getChanges(cursor)).cursor).toBe(cursor);
});

test('a message that changed twice is reported once, in its current state', async () => {
  const { id } = await mailbox.receiveMessage(sender);
  await mailbox.fetchJson('POST', `/messages/${id}/read`, { read: true });

  expect(await mailbox.getChanges(initialCursor)).toMatchObject({
    messages: [{ id, read: true }],
    folders: await mailbox.listFolders(),
  });
});

test('a deleted message is reported as removed', async () => {
  const { id } = await mailbox.receiveMessage(sender);
  await mailbox.deleteMessage(id);

  expect(await mailbox.getChanges(initialCursor)).toMatchObject({
    messages: [],
    removedMessageIds: [id],
  });
});

test('a new folder is reported', async () => {
  const folder = await mailbox.createFolder('Akten');

  expect((await mailbox.getChanges(initialCursor)).folders).toContainEqual(
    folder,
  );
});

describe('with folders=edited', () => {
  const getEditedChanges = (cursor: string) =>
    mailbox.fetchJson<Changes>(
      'GET',
      `/changes?since=${cursor}&folders=edited`,
    );

  test('reading the last unread message leaves no count', async () => {
    const { id } = await mailbox.receiveMessage(sender);
    await mailbox.fetchJson('POST', `/messages/${id}/read`, { read: true });

    expect((await getEditedChanges(initialCursor)).unreadCounts).toEqual({});
  });

  test.each([
    ['renamed', 'PATCH', { name: 'Archiv' }],
    ['deleted', 'DELETE', undefined],
  ])('a %s folder brings the whole list', async (_edit, method, body) => {
    const { id } = await mailbox.createFolder('Akten');
    const { cursor } = await mailbox.getChanges();

    await mailbox.fetchJson(method, `/folders/${id}`, body);

    expect((await getEditedChanges(cursor)).folders).toEqual(
      await mailbox.listFolders(),
    );
  });

  test('a page lists a folder that only the next page creates', async () => {
    const { id } = await mailbox.receiveMessage(sender);
    await recordChanges(
      backend.context,
      Array.from({ length: 999 }, () => ({ mailboxId, copyId: id })),
    );
    const folder = await mailbox.createFolder('Akten');

    expect((await getEditedChanges(initialCursor)).folders).toContainEqual(
      folder,
    );
  });
});

test('more than 1,000 changes are split into pages', async () => {
  const folderEdits = Array.from({ length: 999 }, () => ({
    mailboxId,
    copyId: null,
  }));
  await recordChanges(backend.context, folderEdits);
  const lastOfFirstPage = await mailbox.receiveMessage(sender);
  const firstOfSecondPage = await mailbox.receiveMessage(sender);

  const first = await mailbox.getChanges(initialCursor);
  const second = await mailbox.getChanges(first.cursor);

  expect(first).toMatchObject({ more: true, messages: [lastOfFirstPage] });
  expect(second).toMatchObject({ more: false, messages: [firstOfSecondPage] });
});

test('a client that polls during concurrent sends misses none', async () => {
  const senders = [
    sender,
    await backend.createMailbox(),
    await backend.createMailbox(),
  ];
  let isSending = true;
  const sends = Promise.all(
    senders.map(async concurrentSender => {
      for (let index = 0; index < 20; index += 1) {
        await concurrentSender.sendMessage([mailbox]);
      }
    }),
  ).finally(() => (isSending = false));

  const seenIds: string[] = [];
  let cursor = initialCursor;
  async function pollChanges() {
    const changes = await mailbox.getChanges(cursor);
    seenIds.push(...changes.messages.map(message => message.id));
    cursor = changes.cursor;
  }
  while (isSending) {
    await pollChanges();
  }
  await sends;
  await pollChanges();

  expect(new Set(seenIds).size).toBe(60);
});

test('a cursor that was never issued is refused', async () => {
  expectError(
    await mailbox.request('GET', '/changes?since=17'),
    'cursor_unknown',
  );
});

test('a cursor from after a restored backup is refused once its number is reused', async () => {
  await mailbox.receiveMessage(sender);
  const { cursor: lostCursor } = await mailbox.getChanges();
  await restoreFeed(initialCursor);
  await mailbox.receiveMessage(sender);
  await mailbox.receiveMessage(sender);

  expectError(
    await mailbox.request('GET', `/changes?since=${lostCursor}`),
    'cursor_unknown',
  );
});
