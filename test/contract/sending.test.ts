import { randomUUID } from 'node:crypto';

import { COURT, LAWYER } from '../fakes/server/fixtures';
import { describeContract, expectApiError } from './describeContract';

describeContract(createParties => {
  test("the sender's copy is read and has each delivery time", async () => {
    const { lawyer, court } = await createParties();

    const message = await lawyer.sendMessage([court], { requestAck: true });

    expect(message).toMatchObject({
      folderId: await lawyer.getFolderId('sent'),
      read: true,
      receivedAt: null,
      ackState: 'none',
      recipients: [
        {
          displayName: COURT.name,
          kind: 'court',
          deliveredAt: message.sentAt,
          ackState: 'pending',
        },
      ],
    });
  });

  test("the recipient's copy is unread and has the references swapped", async () => {
    const { lawyer, court } = await createParties();

    const message = await court.receiveMessage(lawyer, {
      ownReference: '12/26',
      otherReference: '4 O 77/26',
    });

    expect(message).toMatchObject({
      senderName: LAWYER.name,
      read: false,
      ownReference: '4 O 77/26',
      otherReference: '12/26',
    });
  });

  test('S1: a repeated send delivers one copy', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.sendMessage([court]);

    await lawyer.sendMessage([court], { id });

    expect(await court.listMessages('inbox')).toHaveLength(1);
  });

  test('a repeated send of a deleted message is a conflict', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.sendMessage([court]);
    await lawyer.deleteMessage(id);

    await expectApiError(lawyer.sendMessage([court], { id }), 'already_sent');
  });

  test('settling finds a sent message, even a deleted one', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.sendMessage([court]);
    await lawyer.deleteMessage(id);

    expect(await lawyer.api.settleMessage(id)).toBe(true);
  });

  test('settling an unsent id voids it', async () => {
    const { lawyer, court } = await createParties();
    const id = randomUUID();

    expect(await lawyer.api.settleMessage(id)).toBe(false);
    await expectApiError(lawyer.sendMessage([court], { id }), 'send_void');
  });

  test('S3: one closed recipient stops the delivery to all', async () => {
    const { lawyer, court } = await createParties();
    await court.mailbox.close();

    await expectApiError(
      lawyer.sendMessage([lawyer, court]),
      'recipient_unreachable',
      { safeId: court.safeId },
    );
    expect(await lawyer.listMessages('inbox')).toEqual([]);
  });

  test('a closed mailbox cannot send', async () => {
    const { lawyer, court } = await createParties();
    await lawyer.mailbox.close();

    await expectApiError(lawyer.sendMessage([court]), 'mailbox_closed');
  });

  test('a blank subject is refused with its field', async () => {
    const { lawyer, court } = await createParties();

    await expectApiError(
      lawyer.sendMessage([court], { subject: ' ' }),
      'invalid_value',
      { field: 'subject' },
    );
  });
});
