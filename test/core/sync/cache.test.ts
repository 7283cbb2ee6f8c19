import { range } from 'es-toolkit';

import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { MailStore } from '../../../src/core/sync/mailStore';
import { listIndexedMessages } from '../../../src/core/sync/messageIndex';
import { createFakes, createTestContext } from '../../support/testContext';
import { openMailbox } from '../../support/testMailbox';
import { flushPromises } from '../../support/waiting';
import {
  corruptRow,
  getMail,
  getRow,
  getUnreadCount,
  setConnected,
  startMailbox,
} from './syncFixture';

/** The messages are read and old, so that none is prefetched. Oldest first. */
function createArchive(messageCount: number) {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  const ids = range(messageCount).map(index => {
    const sentAt = new Date(
      Date.UTC(2024, 0, 1) + index * HOUR_MS,
    ).toISOString();
    return lawyer.addMessage({ sentAt, receivedAt: sentAt, read: true }).id;
  });
  return { ...fakes, fakes, lawyer, ids };
}

test('a first sync lists a folder completely, newest first', async () => {
  const { fakes, ids, lawyer } = createArchive(620);
  const mailbox = await startMailbox(fakes);

  const rows = getMail(mailbox).messages.byFolderId.get(lawyer.folderIds.inbox);
  expect(rows?.map(row => row.id)).toEqual(ids.reverse());
  expect(getMail(mailbox).incompleteFolderIds).toEqual([]);
});

test('a first sync shows the newest inbox rows before any other page', async () => {
  const { fakes, ids, server } = createArchive(120);
  server.holdRequests(
    request =>
      request.route === 'GET /messages' &&
      server.getRequests('GET /messages').length > 1,
  );

  const mailbox = await startMailbox(fakes);

  expect(
    new Set(listIndexedMessages(getMail(mailbox).messages).map(({ id }) => id)),
  ).toEqual(new Set(ids.slice(-50)));
});

test('a refresh with changes in several folders is one request', async () => {
  const { fakes, ids, lawyer, server } = createArchive(6);
  const mailbox = await startMailbox(fakes);
  ids.forEach(id =>
    lawyer.updateMessage(id, { folderId: lawyer.addFolder(id).id }),
  );
  server.requests.length = 0;

  await mailbox.sync.refresh();
  await flushPromises();

  expect(server.requests.map(request => request.route)).toEqual([
    'GET /changes',
  ]);
  expect(getMail(mailbox).folders).toHaveLength(10);
});

test('a refresh without changes writes nothing and keeps the rows', async () => {
  const { device, fakes } = createArchive(3);
  const mailbox = await startMailbox(fakes);
  const { writeCount } = device.disk;
  const { messages } = getMail(mailbox);

  await device.clock.advance(30 * SECOND_MS);

  expect(device.disk.writeCount).toBe(writeCount);
  expect(getMail(mailbox).messages).toBe(messages);
});

test('the time of the last sync survives a restart', async () => {
  const { device, fakes } = createArchive(1);
  const mailbox = await startMailbox(fakes);
  await device.clock.advance(30 * SECOND_MS);
  mailbox.stop();
  await setConnected(fakes, false);

  const restarted = await startMailbox(fakes);

  expect(getMail(restarted).lastSyncAt).toBe('2026-03-10T09:00:30.000Z');
});

test('the time of the first sync survives a crash', async () => {
  const { fakes } = createArchive(1);
  await startMailbox(fakes);
  await setConnected(fakes, false);

  const restarted = await startMailbox(fakes);

  expect(getMail(restarted).lastSyncAt).toBe('2026-03-10T09:00:00.000Z');
});

test('the first screen has the old open receipts and counts with pending actions', async () => {
  const { device, fakes, ids, lawyer } = createArchive(1_000);
  lawyer.updateMessage(ids[0]!, { ackState: 'pending' });
  const mailbox = await startMailbox(fakes);
  await setConnected(fakes, false);
  await mailbox.sync.actions.markMessagesRead([ids[300]!], false);

  device.restartApp();
  const restarted = await openMailbox(device, lawyer);

  expect(listIndexedMessages(getMail(restarted).messages).length).toBeLessThan(
    1_000,
  );
  expect(getMail(restarted).messages.openReceipts).toHaveLength(1);
  expect(getUnreadCount(restarted, lawyer.folderIds.inbox)).toBe(1);
});

test('an unknown cursor reloads the mailbox', async () => {
  const { fakes, ids, lawyer, server } = createArchive(2);
  const mailbox = await startMailbox(fakes);
  lawyer.removeMessage(ids[0]!);
  server.failRequests('GET /changes', 'cursor_unknown', { times: 1 });

  await mailbox.sync.refresh();
  await flushPromises();

  expect(
    listIndexedMessages(getMail(mailbox).messages).map(({ id }) => id),
  ).toEqual([ids[1]]);
});

test.each(['bucket', 'manifest', 'checkpoint'])(
  'a corrupt %s row is fetched again, and the queue survives',
  async rowName => {
    const { fakes, ids, lawyer } = createArchive(120);
    const mailbox = await startMailbox(fakes);
    await setConnected(fakes, false);
    await mailbox.sync.actions.trashMessages([ids[0]!]);
    corruptRow(fakes, `cache/mail/${rowName}`);

    const restarted = await startMailbox(fakes);
    await setConnected(fakes, true);

    expect(listIndexedMessages(getMail(restarted).messages).length).toBe(120);
    expect(getRow(restarted, ids[0]!)?.folderId).toBe(lawyer.folderIds.trash);
  },
);

test('a corrupt bucket leaves the other rows readable offline', async () => {
  const { fakes } = createArchive(120);
  await startMailbox(fakes);
  await setConnected(fakes, false);
  corruptRow(fakes, 'cache/mail/bucket/0');

  const restarted = await startMailbox(fakes);

  expect(listIndexedMessages(getMail(restarted).messages).length).toBe(70);
});

test('changes that meet a full disk are reported and fetched again', async () => {
  const { device, fakes, lawyer } = createArchive(0);
  const mailbox = await startMailbox(fakes);
  const { id } = lawyer.addMessage({ subject: 'Ladung' });
  device.disk.isFull = true;
  await mailbox.sync.refresh();
  expect(getMail(mailbox).syncFailure).toBe('disk_full');

  device.disk.isFull = false;
  await mailbox.sync.refresh();
  expect(getRow(mailbox, id)?.subject).toBe('Ladung');
});

test('a cleared cache has no time of the last sync', async () => {
  const { fakes } = createArchive(1);
  const mailbox = await startMailbox(fakes);
  await setConnected(fakes, false);

  await mailbox.clearCache();

  expect(getMail(mailbox).lastSyncAt).toBeNull();
});

test('clearing the cache cancels a request in flight', async () => {
  const { fakes, lawyer, server } = createArchive(2);
  const mailbox = await startMailbox(fakes);
  lawyer.addMessage({});
  const releaseChanges = server.holdResponses('GET /changes', { times: 1 });
  void mailbox.sync.refresh();
  await flushPromises();
  server.isOffline = true;

  await mailbox.clearCache();
  releaseChanges();
  await flushPromises();

  expect(listIndexedMessages(getMail(mailbox).messages).length).toBe(0);
});

test('folders saved before every row is loaded keep all stored rows', async () => {
  const { fakes } = createArchive(300);
  await startMailbox(fakes);
  const openStore = async () => {
    fakes.device.restartApp();
    const { vault } = createTestContext(fakes.device, fakes.server.lawyer);
    const store = new MailStore(vault);
    await store.loadInitial();
    return store;
  };

  await (await openStore()).saveFolders(folders => folders.slice(0, 1));

  const store = await openStore();
  await store.loadRemaining();
  const { checkpoint, messages } = store.getSnapshot();
  expect(checkpoint.folders).toHaveLength(1);
  expect(listIndexedMessages(messages)).toHaveLength(300);
});
