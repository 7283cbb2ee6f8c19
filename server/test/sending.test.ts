import { randomUUID } from 'node:crypto';

import type { Message, SendRequest } from '@siegelpost/contract';

import {
  createSendRequest,
  type TestMailbox,
} from '../../dev/client/testMailbox';
import { revokeCertificate } from '../src/certificates/certificates';
import { MINUTE_MS } from '../src/durations';
import { closeMailbox } from '../src/mailboxes/closeMailbox';
import { importMailboxes } from '../src/mailboxes/importMailboxes';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let lawyer: TestMailbox;
let court: TestMailbox;

beforeEach(async () => {
  lawyer = await backend.createMailbox({ name: 'Anna Weiß', city: 'Bonn' });
  court = await backend.createMailbox({
    name: 'Landgericht Köln',
    kind: 'court',
  });
});

function postMessage(body: SendRequest) {
  return lawyer.request<Message>('POST', '/messages', { body });
}

async function settleSend(id: string, mailbox = lawyer) {
  const path = `/messages/${id}/settle`;
  return (await mailbox.fetchJson<{ sent: boolean }>('POST', path, {})).sent;
}

describe('delivery', () => {
  test('gives the sender a read copy with the delivery time', async () => {
    const id = randomUUID();

    const sent = await lawyer.sendMessage([court], { id, requestAck: true });

    expect(sent).toMatchObject({
      id,
      folderId: await lawyer.getFolderId('sent'),
      read: true,
      receivedAt: null,
      ackState: 'none',
      recipients: [
        { safeId: court.safeId, deliveredAt: sent.sentAt, ackState: 'pending' },
      ],
    });
  });

  test('gives the recipient an unread copy with swapped references', async () => {
    await lawyer.sendMessage([court], {
      ownReference: '12/27',
      otherReference: '4 O 1/27',
    });

    expect(await court.listMessages('inbox')).toMatchObject([
      {
        senderName: 'Anna Weiß',
        senderSafeId: lawyer.safeId,
        senderKind: 'lawyer',
        senderCity: 'Bonn',
        read: false,
        ownReference: '4 O 1/27',
        otherReference: '12/27',
      },
    ]);
  });

  test('preserves every character of the body', async () => {
    const body = "  § 1\r\n\0 判决 😀 \uD800 '; -- \\u0000 ";

    const { id } = await court.receiveMessage(lawyer, { body });

    expect((await court.getMessage(id)).body).toBe(body);
  });

  test('gives a recipient that is named twice one copy', async () => {
    await lawyer.sendMessage([court, { safeId: court.safeId.toUpperCase() }]);

    expect(await court.listMessages('inbox')).toHaveLength(1);
  });

  test('does not deadlock when mailboxes write to each other', async () => {
    const notary = await backend.createMailbox();

    await Promise.all(
      Array.from({ length: 20 }).flatMap(() => [
        lawyer.sendMessage([notary, court]),
        court.sendMessage([lawyer, notary]),
        notary.sendMessage([court, lawyer]),
      ]),
    );

    expect(await court.listMessages('inbox')).toHaveLength(40);
  });

  test('is refused for a closed sender, who can still read', async () => {
    const { id } = await lawyer.receiveMessage(court);
    await closeMailbox(backend.context, lawyer.safeId);
    await lawyer.signIn();

    expectError(
      await postMessage(createSendRequest([court])),
      'mailbox_closed',
    );
    expect(await lawyer.getMessage(id)).toMatchObject({ id });
  });

  test('is refused for the id of a received message', async () => {
    const { id } = await lawyer.receiveMessage(court);

    const response = await postMessage(createSendRequest([court], { id }));

    expectError(response, 'invalid_value', { field: 'id' });
    expect(await court.listMessages('inbox')).toEqual([]);
  });
});

describe('S3: nobody receives a message if one recipient', () => {
  async function expectUnreachable(safeId: string) {
    const response = await postMessage(createSendRequest([court, { safeId }]));

    expectError(response, 'recipient_unreachable', { safeId });
    expect(await court.listMessages('inbox')).toEqual([]);
    expect(await lawyer.listMessages('sent')).toEqual([]);
  }

  test('is unknown', () => expectUnreachable('DE.unknown'));

  test('is closed', async () => {
    const { safeId } = await backend.createMailbox();
    await closeMailbox(backend.context, safeId);

    await expectUnreachable(safeId);
  });

  test('has no certificate', async () => {
    const safeId = 'DE.without-certificate';
    await importMailboxes(backend.context, [
      { safeId, name: 'Neu', kind: 'lawyer' },
    ]);

    await expectUnreachable(safeId);
  });

  test('has only a revoked certificate', async () => {
    const { safeId, credentials } = await backend.createMailbox();
    await revokeCertificate(backend.context, credentials.fingerprint);

    await expectUnreachable(safeId);
  });

  test('has only an expired certificate', async () => {
    const notAfter = new Date(Date.now() + 10 * MINUTE_MS);
    const { safeId } = await backend.createMailbox({}, { notAfter });
    backend.clock.set(notAfter);

    await expectUnreachable(safeId);
  });
});

describe('a repeated send', () => {
  test('S1: delivers one copy, even when the requests are concurrent', async () => {
    const request = createSendRequest([court]);

    const [first, second] = await Promise.all([
      postMessage(request),
      postMessage(request),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await court.listMessages('inbox')).toHaveLength(1);
  });

  test('succeeds although the recipient was closed since', async () => {
    const request = createSendRequest([court]);
    const first = await postMessage(request);
    await closeMailbox(backend.context, court.safeId);

    expect((await postMessage(request)).body).toEqual(first.body);
  });

  test('delivers nothing after the message was deleted', async () => {
    const request = createSendRequest([court]);
    await postMessage(request);
    await lawyer.deleteMessage(request.id);

    expectError(await postMessage(request), 'already_sent');
    expect(await court.listMessages('inbox')).toHaveLength(1);
  });

  test('S7: is tried again if the first one was refused', async () => {
    const id = randomUUID();
    await postMessage(createSendRequest([{ safeId: 'DE.unknown' }], { id }));

    await lawyer.sendMessage([court], { id });

    expect(await court.listMessages('inbox')).toHaveLength(1);
  });

  test("L1: is not confused with another mailbox's id", async () => {
    const { id } = await lawyer.sendMessage([court], { subject: 'Klage' });

    await court.sendMessage([lawyer], { id, subject: 'Urteil' });

    expect((await lawyer.getMessage(id)).subject).toBe('Klage');
    expect((await court.getMessage(id)).subject).toBe('Urteil');
  });
});

describe('settling', () => {
  test('reports a sent message, even after its deletion', async () => {
    const { id } = await lawyer.sendMessage([court]);
    await lawyer.deleteMessage(id);

    expect(await settleSend(id)).toBe(true);
  });

  test('voids an unsent id', async () => {
    const request = createSendRequest([court]);

    expect(await settleSend(request.id)).toBe(false);

    expectError(await postMessage(request), 'send_void');
    expect(await settleSend(request.id)).toBe(false);
  });

  test("does not reveal another mailbox's send", async () => {
    const { id } = await lawyer.sendMessage([court]);

    expect(await settleSend(id, court)).toBe(false);
  });

  test('agrees with the outcome of a concurrent send', async () => {
    let sentCount = 0;
    for (let round = 0; round < 30; round += 1) {
      const request = createSendRequest([court]);
      const sending = postMessage(request);
      if (round % 2 === 0) {
        // Lets the send claim its id first.
        await lawyer.getChanges();
      }
      const isSent = await settleSend(request.id);

      expect((await sending).status).toBe(isSent ? 200 : 409);
      sentCount += Number(isSent);
    }

    expect(await court.listMessages('inbox')).toHaveLength(sentCount);
  });
});
