import { range } from 'es-toolkit';

import { SECOND_MS } from '../../../src/constants/time';
import { createFakes } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';
import { getMail, setConnected, startMailbox, TODAY } from './syncFixture';

async function createOfflineInbox(messageCount: number) {
  const fakes = createFakes();
  const ids = range(messageCount).map(
    () => fakes.server.lawyer.addMessage({ ackState: 'pending' }).id,
  );
  const mailbox = await startMailbox(fakes);
  await setConnected(fakes, false);
  return { ...fakes, fakes, ids, mailbox, actions: mailbox.sync.actions };
}

test('a long queue is published every two seconds', async () => {
  const { actions, device, fakes, ids, mailbox, server } =
    await createOfflineInbox(50);
  await actions.trashMessages(ids);
  const queueLengths = new Set([ids.length]);
  mailbox.sync.subscribe(mail => queueLengths.add(mail.pendingActions.length));
  server.delayMs = 100;

  await setConnected(fakes, true);
  await device.clock.advance(6 * SECOND_MS);

  expect([...queueLengths]).toEqual([50, 30, 10, 0]);
});

test('a failure inside a batch is reported for the action that failed', async () => {
  const { actions, fakes, ids, mailbox, server } = await createOfflineInbox(3);
  await actions.trashMessages(ids);
  server.failRequests(request => request.resourceId === ids[1], 'unavailable');

  await setConnected(fakes, true);

  expect(getMail(mailbox)).toMatchObject({
    actionFailure: 'server',
    pendingActions: [{ messageId: ids[1] }, { messageId: ids[2] }],
  });
});

test('a delivered answer leaves the queue without waiting for later actions', async () => {
  const { actions, fakes, ids, mailbox, server } = await createOfflineInbox(1);
  await actions.confirmReceipt(ids[0]!, TODAY);
  await actions.trashMessages(ids);
  server.holdRequests('POST /messages/:id/trash');

  await setConnected(fakes, true);

  expect(getMail(mailbox).pendingActions).toMatchObject([{ kind: 'trash' }]);
});

test('an action discarded during its batch is not sent', async () => {
  const { actions, fakes, ids, mailbox, server } = await createOfflineInbox(1);
  await actions.trashMessages(ids);
  await actions.confirmReceipt(ids[0]!, TODAY);
  const releaseTrash = server.holdRequests('POST /messages/:id/trash');
  await setConnected(fakes, true);

  void actions.discardAction(getMail(mailbox).pendingActions[1]!.id);
  releaseTrash();
  await flushPromises();

  expect(server.lawyer.getMessage(ids[0]!)?.ackState).toBe('pending');
});
