import { range } from 'es-toolkit';

import { DAY_MS, SECOND_MS } from '../../../src/constants/time';
import { listReceiptDays } from '../../../src/core/sync/receiptDays';
import { createFakes } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';
import {
  getMail,
  getRow,
  setConnected,
  startMailbox,
  TODAY,
} from './syncFixture';

const CONFIRM_ROUTE = 'POST /messages/:id/ack/confirm';
const ARRIVAL = '2026-03-08T10:00:00.000Z';

async function createOpenReceipt() {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({
    subject: 'Endurteil',
    ackState: 'pending',
    read: false,
    sentAt: ARRIVAL,
    receivedAt: ARRIVAL,
  });
  const mailbox = await startMailbox(fakes);
  return { ...fakes, fakes, mailbox, actions: mailbox.sync.actions, id };
}

describe('the date of receipt', () => {
  test('A1: ranges from today back to the day of arrival', () => {
    const days = listReceiptDays(ARRIVAL, Date.parse('2026-03-10T09:00Z'));
    expect(days).toEqual(['2026-03-10', '2026-03-09', '2026-03-08']);
  });

  test('counts days in Berlin, not in UTC', () => {
    const days = listReceiptDays(
      '2026-07-01T22:30:00.000Z',
      Date.parse('2026-07-02T22:30Z'),
    );
    expect(days).toEqual(['2026-07-03', '2026-07-02']);
  });

  test.each(['2026-03-07', '2026-03-11'])('A1: %s is refused', async day => {
    const { actions, id, mailbox } = await createOpenReceipt();
    await expect(actions.confirmReceipt(id, day)).rejects.toMatchObject({
      reason: 'invalid_day',
    });
    expect(getRow(mailbox, id)?.ackState).toBe('pending');
  });

  test('A1: a device clock that runs ahead is corrected, also after an offline restart', async () => {
    const { device, fakes, id, mailbox } = await createOpenReceipt();
    device.clock.setWallTime(device.clock.getWallTime() + 2 * DAY_MS);
    await mailbox.sync.refresh();
    await setConnected(fakes, false);

    const restarted = await startMailbox(fakes);

    await expect(
      restarted.sync.actions.confirmReceipt(id, '2026-03-12'),
    ).rejects.toMatchObject({ reason: 'invalid_day' });
  });

  test('stays the same when the answer leaves days later', async () => {
    const { actions, device, fakes, id, server } = await createOpenReceipt();
    await setConnected(fakes, false);
    await actions.confirmReceipt(id, TODAY);
    device.clock.suspend(3 * DAY_MS);

    await startMailbox(fakes);
    await setConnected(fakes, true);

    expect(server.lawyer.getMessage(id)).toMatchObject({
      ackState: 'confirmed',
      ackReceivedOn: TODAY,
    });
  });
});

test('A2: an unopened message counts as an open receipt', async () => {
  const { id, mailbox } = await createOpenReceipt();
  expect(getMail(mailbox).messages.openReceipts).toMatchObject([
    { id, read: false },
  ]);
});

test('A3: an answered receipt never shows as requested again', async () => {
  const { actions, id, mailbox, server } = await createOpenReceipt();
  server.lawyer.updateMessage(id, { read: true });
  const releaseStaleChanges = server.holdResponses('GET /changes', {
    times: 1,
  });
  void mailbox.sync.refresh();
  await flushPromises();
  await actions.confirmReceipt(id, TODAY);
  const shownStates = new Set();
  mailbox.sync.subscribe(() => shownStates.add(getRow(mailbox, id)?.ackState));

  releaseStaleChanges();
  await flushPromises();

  expect([...shownStates]).toEqual(['confirmed']);
});

test('A4: an answer whose response was lost is replayed without a notice', async () => {
  const { actions, device, id, mailbox, server } = await createOpenReceipt();
  server.dropResponses(CONFIRM_ROUTE, { times: 1 });

  await actions.confirmReceipt(id, TODAY);
  await device.clock.advance(5 * SECOND_MS);

  expect(server.getRequests(CONFIRM_ROUTE)).toHaveLength(2);
  expect(getMail(mailbox)).toMatchObject({ pendingActions: [], notices: [] });
});

test('an answer is marked as pending until the backend has it', async () => {
  const { actions, fakes, id, mailbox } = await createOpenReceipt();
  await setConnected(fakes, false);

  await actions.rejectReceipt(id, 'Nicht beteiligt');
  expect(getRow(mailbox, id)).toMatchObject({
    ackState: 'rejected',
    isAnswerPending: true,
  });

  await setConnected(fakes, true);
  expect(getRow(mailbox, id)).not.toHaveProperty('isAnswerPending');
});

test('a double tap queues one answer', async () => {
  const { actions, fakes, id, mailbox } = await createOpenReceipt();
  await setConnected(fakes, false);

  await Promise.allSettled([
    actions.confirmReceipt(id, TODAY),
    actions.confirmReceipt(id, TODAY),
  ]);

  expect(getMail(mailbox).pendingActions).toHaveLength(1);
});

test.each([
  ['blank', ' \n'],
  ['too long', 'x'.repeat(501)],
])('a %s reason is refused', async (_name, reason) => {
  const { actions, id } = await createOpenReceipt();
  await expect(actions.rejectReceipt(id, reason)).rejects.toMatchObject({
    reason: 'invalid_reason',
  });
});

test('a conflicting answer leaves a lasting notice with the answer that holds', async () => {
  const { actions, fakes, id, server } = await createOpenReceipt();
  await setConnected(fakes, false);
  await actions.confirmReceipt(id, TODAY);
  server.lawyer.updateMessage(id, {
    ackState: 'confirmed',
    ackReceivedOn: '2026-03-09',
  });
  await setConnected(fakes, true);

  const restarted = await startMailbox(fakes);

  expect(getMail(restarted).notices).toMatchObject([
    {
      errorCode: 'ack_not_pending',
      action: { subject: 'Endurteil' },
      message: { ackReceivedOn: '2026-03-09' },
    },
  ]);
});

test('an answer queued in airplane mode is known not to have arrived', async () => {
  const { actions, fakes, id, mailbox } = await createOpenReceipt();
  await setConnected(fakes, false);
  await actions.confirmReceipt(id, TODAY);
  await flushPromises();

  expect(getMail(mailbox).pendingActions).toMatchObject([
    { mayHaveArrived: false },
  ]);
});

test('a tried answer is marked as possibly arrived, also after a restart', async () => {
  const { actions, fakes, id, server } = await createOpenReceipt();
  server.holdRequests(CONFIRM_ROUTE);
  await actions.confirmReceipt(id, TODAY);
  await flushPromises();
  await setConnected(fakes, false);

  const restarted = await startMailbox(fakes);

  expect(getMail(restarted).pendingActions).toMatchObject([
    { mayHaveArrived: true },
  ]);
});

test('on a full disk an answer fails, and is neither shown nor sent', async () => {
  const { actions, device, id, mailbox, server } = await createOpenReceipt();
  device.disk.isFull = true;

  await expect(actions.confirmReceipt(id, TODAY)).rejects.toMatchObject({
    kind: 'disk_full',
  });
  await flushPromises();

  expect(getRow(mailbox, id)?.ackState).toBe('pending');
  expect(server.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('an answer discarded while a folder edit delays it is not sent', async () => {
  const { actions, id, mailbox, server } = await createOpenReceipt();
  const releaseEdit = server.holdRequests('POST /folders');
  void mailbox.sync.onlineEdits.createFolder('Akte', null);
  await actions.confirmReceipt(id, TODAY);

  void actions.discardAction(getMail(mailbox).pendingActions[0]!.id);
  releaseEdit();
  await flushPromises();

  expect(server.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('an answer does not wait for the end of a bulk deletion', async () => {
  const { actions, device, id, mailbox, server } = await createOpenReceipt();
  const { lawyer } = server;
  const trashedIds = range(10).map(
    () => lawyer.addMessage({ folderId: lawyer.folderIds.trash }).id,
  );
  server.delayMs = SECOND_MS;
  void mailbox.sync.onlineEdits.deleteMessages(trashedIds);

  await actions.confirmReceipt(id, TODAY);
  await device.clock.advance(2 * SECOND_MS);

  expect(lawyer.getMessage(id)?.ackState).toBe('confirmed');
});
