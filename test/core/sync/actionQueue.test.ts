import { range } from 'es-toolkit';

import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { createFakes } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';
import {
  corruptRow,
  getMail,
  getRow,
  getUnreadCount,
  setConnected,
  startMailbox,
} from './syncFixture';

const MOVE_ROUTE = 'POST /messages/:id/move';

async function createInbox(messageCount = 1) {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  const folderId = lawyer.addFolder('Berufung').id;
  const ids = range(messageCount).map(
    () => lawyer.addMessage({ read: false }).id,
  );
  const mailbox = await startMailbox(fakes);
  const { actions } = mailbox.sync;
  const moveAll = () =>
    actions.moveMessages(ids.map(messageId => ({ messageId, folderId })));
  return {
    ...fakes,
    fakes,
    lawyer,
    mailbox,
    actions,
    moveAll,
    folderId,
    ids,
    id: ids[0]!,
  };
}

test('O1: a move and a trash made offline end in Trash', async () => {
  const { actions, fakes, id, lawyer, moveAll } = await createInbox();
  await setConnected(fakes, false);
  await moveAll();
  await actions.trashMessages([id]);

  await setConnected(fakes, true);

  expect(lawyer.getMessage(id)?.folderId).toBe(lawyer.folderIds.trash);
});

test('O2: a refresh does not undo a pending move', async () => {
  const { folderId, id, lawyer, mailbox, moveAll, server } =
    await createInbox();
  server.failRequests(MOVE_ROUTE, 'unavailable');
  await moveAll();
  lawyer.updateMessage(id, { read: true });

  await mailbox.sync.refresh();

  expect(getRow(mailbox, id)).toMatchObject({ folderId, read: true });
});

test('O3: the unread count matches the rows while read is toggled', async () => {
  const { actions, device, id, lawyer, mailbox, server } = await createInbox();
  server.delayMs = 100;
  const shownPairs = new Set();
  mailbox.sync.subscribe(() => {
    const unreadCount = getUnreadCount(mailbox, lawyer.folderIds.inbox);
    shownPairs.add(`read=${getRow(mailbox, id)?.read} count=${unreadCount}`);
  });

  for (const read of [true, false, true, false, true]) {
    await actions.markMessagesRead([id], read);
    await device.clock.advance(70);
  }
  await device.clock.advance(SECOND_MS);

  expect(shownPairs).toEqual(
    new Set(['read=true count=0', 'read=false count=1']),
  );
});

describe('an action that fails every time', () => {
  async function createFailingMove() {
    const inbox = await createInbox();
    const removeFault = inbox.server.failRequests(MOVE_ROUTE, 'internal_error');
    await inbox.moveAll();
    await inbox.actions.markMessagesRead([inbox.id], true);
    await flushPromises();
    return { ...inbox, removeFault };
  }

  test('O4: is reported, and holds back the actions behind it', async () => {
    const { mailbox } = await createFailingMove();
    expect(getMail(mailbox)).toMatchObject({
      actionFailure: 'server',
      pendingActions: [{ kind: 'move' }, { kind: 'markRead' }],
    });
  });

  test('O4: does not keep new mail from arriving', async () => {
    const { device, lawyer, mailbox } = await createFailingMove();
    const { id } = lawyer.addMessage({ subject: 'Ladung' });
    await device.clock.advance(30 * SECOND_MS);
    expect(getRow(mailbox, id)?.subject).toBe('Ladung');
  });

  test('O4: is retried at once on request', async () => {
    const { mailbox, removeFault } = await createFailingMove();
    removeFault();
    await mailbox.sync.refresh();
    expect(getMail(mailbox)).toMatchObject({
      actionFailure: null,
      pendingActions: [],
    });
  });

  test('O4: can be discarded, which releases the next action', async () => {
    const { actions, id, lawyer, mailbox } = await createFailingMove();
    await actions.discardAction(getMail(mailbox).pendingActions[0]!.id);
    await flushPromises();
    expect(lawyer.getMessage(id)).toMatchObject({
      folderId: lawyer.folderIds.inbox,
      read: true,
    });
  });

  test('is retried with exponential back-off', async () => {
    const { device, server } = await createFailingMove();
    await device.clock.advance(MINUTE_MS);
    // At 0, 2, 6, 14, 30 and 60 seconds.
    expect(server.getRequests(MOVE_ROUTE)).toHaveLength(6);
  });
});

test('a rate-limited action waits for Retry-After', async () => {
  const { device, mailbox, moveAll, server } = await createInbox();
  server.failRequests(MOVE_ROUTE, 'rate_limited', {
    times: 1,
    headers: { 'retry-after': '45' },
  });
  await moveAll();

  await device.clock.advance(44 * SECOND_MS);
  expect(getMail(mailbox).pendingActions).toHaveLength(1);

  await device.clock.advance(SECOND_MS);
  expect(getMail(mailbox).pendingActions).toHaveLength(0);
});

test('an action that times out is kept and replayed', async () => {
  const { device, folderId, id, lawyer, moveAll, server } = await createInbox();
  server.holdRequests(MOVE_ROUTE, { times: 1 });
  await moveAll();

  await device.clock.advance(25 * SECOND_MS);

  expect(lawyer.getMessage(id)?.folderId).toBe(folderId);
});

test('O5: an expired token drops nothing of a full queue', async () => {
  const { fakes, folderId, lawyer, moveAll, server } = await createInbox(20);
  await setConnected(fakes, false);
  await moveAll();
  server.expireSessions();

  await setConnected(fakes, true);

  expect(lawyer.listMessages(folderId)).toHaveLength(20);
});

test('O6: an action interrupted by a crash is not applied twice', async () => {
  const { fakes, id, lawyer, moveAll, server } = await createInbox();
  server.holdResponses(MOVE_ROUTE, { times: 1 });
  await moveAll();
  await flushPromises();
  lawyer.updateMessage(id, { folderId: lawyer.folderIds.trash });

  const restarted = await startMailbox(fakes);

  expect(server.getRequests(MOVE_ROUTE)).toHaveLength(2);
  expect(getRow(restarted, id)?.folderId).toBe(lawyer.folderIds.trash);
});

test('O6: an action whose request never arrived survives a crash', async () => {
  const { fakes, folderId, id, lawyer, moveAll, server } = await createInbox();
  server.holdRequests(MOVE_ROUTE, { times: 1 });
  await moveAll();
  await flushPromises();

  await startMailbox(fakes);

  expect(lawyer.getMessage(id)?.folderId).toBe(folderId);
});

test('500 moves made offline replay in order after a restart', async () => {
  const { fakes, ids, moveAll, server } = await createInbox(500);
  await setConnected(fakes, false);
  await moveAll();
  await startMailbox(fakes);

  await setConnected(fakes, true);

  expect(
    server.getRequests(MOVE_ROUTE).map(request => request.resourceId),
  ).toEqual(ids);
});

test('an action on a deleted message is dropped with a notice until dismissed', async () => {
  const { actions, id, lawyer, mailbox, moveAll } = await createInbox();
  lawyer.removeMessage(id);
  await moveAll();
  await flushPromises();
  const { notices } = getMail(mailbox);
  expect(notices).toMatchObject([
    { errorCode: 'message_missing', message: null },
  ]);

  await actions.dismissNotices([notices[0]!.id]);
  expect(getMail(mailbox)).toMatchObject({ notices: [], pendingActions: [] });
});

test('an expired certificate keeps the queue and the cache', async () => {
  const { fakes, folderId, id, lawyer, moveAll, server } = await createInbox();
  lawyer.certificates.expireAll();
  server.expireSessions();
  await moveAll();

  const restarted = await startMailbox(fakes);

  expect(restarted.session.getSnapshot().failure).toBe('certificate_expired');
  expect(getMail(restarted).pendingActions).toHaveLength(1);
  expect(getRow(restarted, id)?.folderId).toBe(folderId);
});

test('a corrupt action is reported and does not affect the others', async () => {
  const { fakes, folderId, lawyer, moveAll } = await createInbox(3);
  await setConnected(fakes, false);
  await moveAll();
  corruptRow(fakes, '/action/');

  const restarted = await startMailbox(fakes);
  await setConnected(fakes, true);

  expect(getMail(restarted).notices).toMatchObject([{ type: 'corrupt' }]);
  expect(lawyer.listMessages(folderId)).toHaveLength(2);
});

test('a permanent deletion first replays the pending move to Trash', async () => {
  const { actions, id, lawyer, mailbox, server } = await createInbox();
  server.dropRequests('POST /messages/:id/trash', { times: 1 });
  await actions.trashMessages([id]);
  await flushPromises();

  await mailbox.sync.onlineEdits.deleteMessages([id]);

  expect(lawyer.listMessages(lawyer.folderIds.trash)).toEqual([]);
  expect(getRow(mailbox, id)).toBeUndefined();
});

test('a permanent deletion that fails halfway removes only the deleted rows', async () => {
  const { actions, ids, mailbox, server } = await createInbox(3);
  await actions.trashMessages(ids).then(flushPromises);
  server.dropRequests(request => request.resourceId !== ids[0]);

  await expect(mailbox.sync.onlineEdits.deleteMessages(ids)).rejects.toThrow();

  expect(ids.filter(id => getRow(mailbox, id))).toEqual(ids.slice(1));
});

test('a move into a folder that is known to be deleted leaves a notice', async () => {
  const { folderId, lawyer, mailbox, moveAll } = await createInbox();
  lawyer.removeFolder(folderId);
  await mailbox.sync.refresh();

  await moveAll();
  await flushPromises();

  expect(getMail(mailbox).notices).toMatchObject([
    { errorCode: 'folder_missing' },
  ]);
});
