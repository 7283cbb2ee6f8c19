import { randomUUID } from 'node:crypto';

import {
  addDays,
  getLegalDay,
  type MessageSummary,
} from '@siegelpost/contract';

import type { TestMailbox } from '../../dev/client/testMailbox';
import { HOUR_MS } from '../src/durations';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let court: TestMailbox;
let lawyer: TestMailbox;
let message: MessageSummary;
let arrivalDay: string;

beforeEach(async () => {
  // Noon, so that no test runs across midnight in Berlin.
  arrivalDay = getLegalDay(Date.now());
  backend.clock.set(new Date(`${arrivalDay}T11:00:00Z`));
  court = await backend.createMailbox({ kind: 'court' });
  lawyer = await backend.createMailbox();
  message = await lawyer.receiveMessage(court, { requestAck: true });
});

function postAction(
  route: string,
  body: object = {},
  key: string = randomUUID(),
) {
  return lawyer.request<MessageSummary>(
    'POST',
    `/messages/${message.id}/${route}`,
    {
      body,
      headers: { 'idempotency-key': key },
    },
  );
}

describe('sorting', () => {
  test('move changes only the folder', async () => {
    const { id: folderId } = await lawyer.createFolder('Akten');

    expect((await postAction('move', { folderId })).body).toEqual({
      ...message,
      folderId,
    });
  });

  test('move refuses Drafts', async () => {
    const folderId = await lawyer.getFolderId('drafts');

    expectError(await postAction('move', { folderId }), 'invalid_value', {
      field: 'folderId',
    });
  });

  test('trash keeps a message that is already in Trash', async () => {
    await postAction('trash');
    await postAction('trash');

    expect(await lawyer.listMessages('trash')).toMatchObject([
      { id: message.id },
    ]);
  });

  test('delete refuses a message outside Trash', async () => {
    expectError(
      await lawyer.request('DELETE', `/messages/${message.id}`),
      'not_in_trash',
    );
  });

  test("delete leaves the sender's copy", async () => {
    await lawyer.deleteMessage(message.id);

    expectError(
      await lawyer.request('GET', `/messages/${message.id}`),
      'not_found',
    );
    expect(await court.listMessages('sent')).toHaveLength(1);
  });
});

describe('acknowledging', () => {
  test('confirm defaults to the current day in Berlin', async () => {
    backend.clock.set(new Date(`${arrivalDay}T23:30:00Z`));
    await lawyer.signIn();

    expect((await postAction('ack/confirm')).body).toEqual({
      ...message,
      ackState: 'confirmed',
      ackReceivedOn: addDays(arrivalDay, 1),
    });
  });

  test('confirm accepts the day of arrival on a later day', async () => {
    backend.clock.advance(72 * HOUR_MS);
    await lawyer.signIn();

    const { body } = await postAction('ack/confirm', {
      receivedOn: arrivalDay,
    });

    expect(body.ackReceivedOn).toBe(arrivalDay);
  });

  test.each([
    ['before the arrival', -1],
    ['in the future', 1],
  ])('A1: confirm refuses a day %s', async (_description, dayOffset) => {
    const receivedOn = addDays(arrivalDay, dayOffset);

    expectError(
      await postAction('ack/confirm', { receivedOn }),
      'invalid_value',
      {
        field: 'receivedOn',
      },
    );
  });

  test.each([0, 501])(
    'reject refuses a reason of %d characters',
    async length => {
      const reason = ` ${'x'.repeat(length)} `;

      expectError(await postAction('ack/reject', { reason }), 'invalid_value', {
        field: 'reason',
      });
    },
  );

  test('only one of two concurrent answers is accepted', async () => {
    const responses = await Promise.all([
      postAction('ack/confirm'),
      postAction('ack/reject', { reason: 'Kein Mandat' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a message without a request cannot be answered', async () => {
    message = await lawyer.receiveMessage(court);

    expectError(await postAction('ack/confirm'), 'ack_not_pending');
  });

  test('the sender cannot answer its own copy', async () => {
    message = await lawyer.sendMessage([lawyer], { requestAck: true });

    expectError(await postAction('ack/confirm'), 'ack_not_pending');
  });

  test('an answer is visible to the sender, but not to other recipients', async () => {
    const opponent = await backend.createMailbox();
    const sent = await court.sendMessage([lawyer, opponent], {
      requestAck: true,
    });
    message = (await lawyer.listMessages('inbox'))[0]!;
    const opponentInbox = await opponent.listMessages('inbox');

    await postAction('ack/reject', { reason: 'Kein Mandat' });

    expect((await court.getMessage(sent.id)).recipients).toMatchObject([
      { ackState: 'rejected', ackRejectReason: 'Kein Mandat' },
      { ackState: 'pending', ackRejectReason: null },
    ]);
    expect(await opponent.listMessages('inbox')).toEqual(opponentInbox);
  });

  test("an answer enters the sender's changes and outlives the recipient's copy", async () => {
    const { cursor } = await court.getChanges();

    await postAction('ack/confirm');
    await lawyer.deleteMessage(message.id);

    expect((await court.getChanges(cursor)).messages).toMatchObject([
      { recipients: [{ ackState: 'confirmed', ackReceivedOn: arrivalDay }] },
    ]);
  });

  test('an answer is accepted after the sender deleted its copy', async () => {
    const [sent] = await court.listMessages('sent');
    await court.deleteMessage(sent!.id);

    expect((await postAction('ack/confirm')).body.ackState).toBe('confirmed');
  });
});

describe('a repeated Idempotency-Key', () => {
  // Keys are scoped to the mailbox, and each test has a new one.
  const key = randomUUID();

  test('A4: succeeds for an answer that was already accepted', async () => {
    const responses = await Promise.all([
      postAction('ack/confirm', {}, key),
      postAction('ack/confirm', {}, key),
    ]);

    expect(responses.map(({ body }) => body.ackState)).toEqual([
      'confirmed',
      'confirmed',
    ]);
  });

  test('O6: changes nothing and returns the current message', async () => {
    await postAction('read', { read: true }, key);
    await postAction('read', { read: false });

    expect((await postAction('read', { read: true }, key)).body.read).toBe(
      false,
    );
  });

  test('returns 204 once the message is deleted', async () => {
    await postAction('trash', {}, key);
    await lawyer.deleteMessage(message.id);

    expect((await postAction('trash', {}, key)).status).toBe(204);
  });

  test('is refused again although the action would now succeed', async () => {
    const body = { receivedOn: addDays(arrivalDay, 1) };
    await postAction('ack/confirm', body, key);
    backend.clock.advance(48 * HOUR_MS);
    await lawyer.signIn();

    expectError(await postAction('ack/confirm', body, key), 'invalid_value', {
      field: 'receivedOn',
    });
  });

  test('is refused for another action', async () => {
    await postAction('trash', {}, key);

    expectError(await postAction('ack/confirm', {}, key), 'invalid_value', {
      field: 'idempotency-key',
    });
  });
});
