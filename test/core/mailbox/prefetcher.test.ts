import { NetworkError } from '../../../src/core/api/errors';
import { createFakes } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';
import { corruptRow, setConnected, startMailbox } from '../sync/syncFixture';

const OLD = {
  sentAt: '2026-01-10T09:00:00.000Z',
  receivedAt: '2026-01-10T09:00:00.000Z',
};

test.each([
  ['an old unread message', { ...OLD, read: false }],
  [
    'an old unanswered message',
    { ...OLD, read: true, ackState: 'pending' as const },
  ],
  ['a recent read message', { read: true }],
])('the text of %s is readable offline', async (_name, fields) => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ ...fields, body: 'Tenor' });
  const mailbox = await startMailbox(fakes);
  await setConnected(fakes, false);

  expect(await mailbox.sync.contents.loadContent(id)).toMatchObject({
    body: 'Tenor',
  });
});

test('the text of an old read message is not prefetched', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ ...OLD, read: true });
  const mailbox = await startMailbox(fakes);
  await setConnected(fakes, false);

  await expect(mailbox.sync.contents.loadContent(id)).rejects.toThrow(
    NetworkError,
  );
});

test('prefetching marks nothing read', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ read: false });
  await startMailbox(fakes);

  expect(fakes.server.lawyer.getMessage(id)?.read).toBe(false);
});

test('only files of open receipts are prefetched, up to 20 MB each', async () => {
  const fakes = createFakes();
  const { server } = fakes;
  server.lawyer.addMessage({ files: [{ fileName: 'Other.pdf' }] });
  const { attachments } = server.lawyer.addMessage({
    ackState: 'pending',
    files: [
      { fileName: 'Urteil.pdf' },
      { fileName: 'Akte.pdf', content: new Uint8Array(20_000_001) },
    ],
  });

  await startMailbox(fakes);

  const downloads = server.getRequests('GET /attachments/:id');
  expect(downloads.map(request => request.resourceId)).toEqual([
    attachments[0]!.id,
  ]);
});

test('prefetching waits for a foreground transfer', async () => {
  const fakes = createFakes();
  const mailbox = await startMailbox(fakes);
  const { clock } = fakes.device;
  void mailbox.context.transferPriority.runForegroundTransfer(
    () => new Promise<void>(resolve => clock.startTimer(resolve, 1_000)),
  );
  fakes.server.lawyer.addMessage({});
  await mailbox.sync.refresh();
  await flushPromises();
  expect(fakes.server.getRequests('GET /messages/:id')).toHaveLength(0);

  await clock.advance(1_000);
  expect(fakes.server.getRequests('GET /messages/:id')).toHaveLength(1);
});

test('one failing message does not keep the others from being prefetched', async () => {
  const fakes = createFakes();
  const failing = fakes.server.lawyer.addMessage({ ackState: 'pending' });
  const other = fakes.server.lawyer.addMessage({});
  fakes.server.failRequests(
    request => request.resourceId === failing.id,
    'internal_error',
  );

  const mailbox = await startMailbox(fakes);

  expect(await mailbox.sync.contents.listCachedIds()).toEqual([other.id]);
});

test('a corrupt text is fetched again', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ body: 'Tenor' });
  const mailbox = await startMailbox(fakes);
  corruptRow(fakes, 'cache/content/');

  expect(await mailbox.sync.contents.loadContent(id)).toMatchObject({
    body: 'Tenor',
  });
});

test('the text and files of a deleted message are evicted', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({
    ackState: 'pending',
    files: [{ fileName: 'Urteil.pdf' }],
  });
  const mailbox = await startMailbox(fakes);
  fakes.server.lawyer.removeMessage(id);

  await mailbox.sync.refresh();
  await flushPromises();

  expect(await mailbox.sync.contents.listCachedIds()).toEqual([]);
  expect(await mailbox.attachments.getSizeBytes()).toBe(0);
});
