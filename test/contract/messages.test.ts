import { randomUUID } from 'node:crypto';

import { addDays, getLegalDay } from '@siegelpost/contract';

import { SECOND_MS } from '../../src/constants/time';
import { describeContract, expectApiError } from './describeContract';

describeContract(createParties => {
  test('pages list a folder newest first', async () => {
    const { backend, lawyer, court } = await createParties();
    for (const subject of ['1', '2', '3']) {
      await court.sendMessage([lawyer], { subject });
      backend.advanceClock(SECOND_MS);
    }
    const query = { folder: await lawyer.getFolderId('inbox'), limit: 2 };

    const firstPage = await lawyer.api.listMessages(query);
    const lastPage = await lawyer.api.listMessages({
      ...query,
      cursor: firstPage.nextCursor!,
    });

    expect([firstPage, lastPage]).toMatchObject([
      { messages: [{ subject: '3' }, { subject: '2' }] },
      { messages: [{ subject: '1' }], nextCursor: null },
    ]);
  });

  test("another mailbox's message is not found", async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);

    await expectApiError(court.api.getMessage(id), 'not_found');
  });

  test('the change feed is empty when nothing changed', async () => {
    const { lawyer } = await createParties();
    const { cursor } = await lawyer.api.getChanges();

    expect(await lawyer.api.getChanges(cursor)).toEqual({
      cursor,
      more: false,
      messages: [],
      removedMessageIds: [],
      folders: null,
    });
  });

  test('the change feed carries the unread count of new mail', async () => {
    const { lawyer, court } = await createParties();
    const { cursor } = await lawyer.api.getChanges();

    const { folderId } = await lawyer.receiveMessage(court);

    const { folders, unreadCounts } = await lawyer.api.getChanges(cursor);
    expect([folders, unreadCounts]).toEqual([null, { [folderId]: 1 }]);
  });

  test('the change feed carries all folders after one was edited', async () => {
    const { lawyer, court } = await createParties();
    const { cursor } = await lawyer.api.getChanges();

    await court.sendMessage([lawyer]);
    await lawyer.api.createFolder('Mandate', null);

    expect((await lawyer.api.getChanges(cursor)).folders).toContainEqual(
      expect.objectContaining({ type: 'inbox', unreadCount: 1 }),
    );
  });

  test('the change feed reports a deleted message', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);
    const { cursor } = await lawyer.api.getChanges();

    await lawyer.deleteMessage(id);

    expect(await lawyer.api.getChanges(cursor)).toMatchObject({
      messages: [],
      removedMessageIds: [id],
    });
  });

  test('the change feed refuses a cursor that it never gave', async () => {
    const { lawyer } = await createParties();

    await expectApiError(lawyer.api.getChanges('999999'), 'cursor_unknown');
  });

  test('a message outside Trash cannot be deleted', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);

    await expectApiError(lawyer.api.deleteMessage(id), 'not_in_trash');
  });

  test('a move returns the message in its new folder', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);
    const folderId = (await lawyer.api.createFolder('Mandate', null)).id;

    expect(await lawyer.postAction(id, 'move', { folderId })).toMatchObject({
      id,
      folderId,
      read: false,
    });
  });

  test('a move into Drafts is refused', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);
    const folderId = await lawyer.getFolderId('drafts');

    await expectApiError(
      lawyer.postAction(id, 'move', { folderId }),
      'invalid_value',
    );
  });

  test('an action on an unknown message is a conflict', async () => {
    const { lawyer } = await createParties();

    await expectApiError(
      lawyer.postAction(randomUUID(), 'trash'),
      'message_missing',
    );
  });

  test('a repeated idempotency key does not undo a later action', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);
    const key = randomUUID();
    await lawyer.postAction(id, 'read', { read: true }, key);
    await lawyer.postAction(id, 'read', { read: false });

    const summary = await lawyer.postAction(id, 'read', { read: true }, key);

    expect(summary?.read).toBe(false);
  });

  test('an idempotency key outlives its message', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court);
    const key = randomUUID();
    await lawyer.postAction(id, 'trash', {}, key);
    await lawyer.api.deleteMessage(id);

    expect(await lawyer.postAction(id, 'trash', {}, key)).toBeNull();
  });

  test('a confirmation reaches the sender with its date', async () => {
    const { lawyer, court } = await createParties();
    const message = await lawyer.receiveMessage(court, { requestAck: true });
    const receivedOn = getLegalDay(message.sentAt);

    await lawyer.postAction(message.id, 'ack/confirm', { receivedOn });

    expect(await court.listMessages('sent')).toMatchObject([
      { recipients: [{ ackState: 'confirmed', ackReceivedOn: receivedOn }] },
    ]);
  });

  test('A1: a date of receipt before the arrival is refused', async () => {
    const { lawyer, court } = await createParties();
    const message = await lawyer.receiveMessage(court, { requestAck: true });
    const receivedOn = addDays(getLegalDay(message.sentAt), -1);

    await expectApiError(
      lawyer.postAction(message.id, 'ack/confirm', { receivedOn }),
      'invalid_value',
      { field: 'receivedOn' },
    );
  });

  test('an answer is final', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.receiveMessage(court, { requestAck: true });
    await lawyer.postAction(id, 'ack/reject', { reason: 'Kein Mandat' });

    await expectApiError(
      lawyer.postAction(id, 'ack/confirm'),
      'ack_not_pending',
    );
  });
});
