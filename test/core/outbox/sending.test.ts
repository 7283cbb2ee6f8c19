import { MINUTE_MS } from '../../../src/constants/time';
import { DraftLockedError } from '../../../src/core/outbox/outboxStore';
import { flushPromises } from '../../support/waiting';
import { OutboxFixture, SEND_ROUTE } from './outboxFixture';

let fixture: OutboxFixture;

beforeEach(async () => {
  fixture = await OutboxFixture.create();
});

describe('a successful send', () => {
  test('delivers every field of the draft', async () => {
    fixture.outbox.drafts.updateDraft(fixture.draftId, {
      body: 'Anbei die Berufungsschrift.',
      ownReference: '204/26 JB',
      otherReference: '12 O 4711/26',
      requestAck: true,
    });

    await fixture.sendDraft();

    expect(fixture.listCourtMessages()).toMatchObject([
      {
        subject: 'Berufung',
        body: 'Anbei die Berufungsschrift.',
        ownReference: '12 O 4711/26',
        otherReference: '204/26 JB',
        ackState: 'pending',
      },
    ]);
  });

  test('reaches sent, with a message in Sent under the id of the item', async () => {
    const { id } = fixture.getItem();

    expect(await fixture.sendDraft()).toBe('sent');

    const { byId } = fixture.mailbox.sync.getSnapshot().messages;
    expect(fixture.getItem().state).toBe('sent');
    expect(byId.get(id)?.folderId).toBe(fixture.server.lawyer.folderIds.sent);
  });

  test('deletes the draft from disk', async () => {
    await fixture.sendDraft();

    await fixture.restartApp();

    expect(fixture.findItem()).toBeUndefined();
  });

  test('S2: an expired session costs one silent login and gives one copy', async () => {
    const { server } = fixture;
    server.expireSessions();
    server.requests.length = 0;

    await fixture.sendDraft();

    expect(server.getRequests('POST /session')).toHaveLength(1);
    expect(fixture.listCourtMessages()).toHaveLength(1);
  });

  test('is not blocked by a stale offline flag', async () => {
    fixture.mailbox.context.connectivity.recordFailure();

    expect(await fixture.sendDraft()).toBe('sent');
  });
});

describe('a second tap', () => {
  test('joins the running send', async () => {
    const outcomes = await Promise.all([
      fixture.sendDraft(),
      fixture.sendDraft(),
    ]);

    expect(outcomes).toEqual(['sent', 'sent']);
    expect(fixture.server.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  test('posts nothing once the item is sent', async () => {
    await fixture.sendDraft();

    expect(await fixture.sendDraft()).toBe('sent');
    expect(fixture.server.getRequests(SEND_ROUTE)).toHaveLength(1);
  });
});

describe('locking', () => {
  test('an item cannot be edited from the tap on', () => {
    const { outbox, draftId } = fixture;
    void fixture.sendDraft();

    expect(() => outbox.drafts.updateDraft(draftId, { body: 'x' })).toThrow(
      DraftLockedError,
    );
  });

  test('an item cannot be sent while it is being discarded', async () => {
    void fixture.outbox.drafts.discardDraft(fixture.draftId);

    await expect(fixture.sendDraft()).rejects.toThrow(DraftLockedError);
  });

  test('a sync does not void a message that is being posted', async () => {
    const releaseRequest = fixture.server.holdRequests(SEND_ROUTE);
    const outcome = fixture.sendDraft();
    await flushPromises();

    await fixture.mailbox.sync.refresh();
    await flushPromises();
    releaseRequest();

    expect(await outcome).toBe('sent');
  });

  test('cancelling has no effect once the message is being posted', async () => {
    const releaseRequest = fixture.server.holdRequests(SEND_ROUTE);
    const outcome = fixture.sendDraft();
    await flushPromises();

    fixture.outbox.sender.cancelSend(fixture.draftId);
    releaseRequest();

    expect(await outcome).toBe('sent');
  });
});

describe('validation', () => {
  test.each([
    ['no recipient', { recipients: [] }],
    ['a blank subject', { subject: ' \n ' }],
    ['a subject of 256 characters', { subject: 'x'.repeat(256) }],
    ['a reference of 256 characters', { ownReference: 'x'.repeat(256) }],
    ['a body of 100,001 characters', { body: 'x'.repeat(100_001) }],
  ])('a draft with %s stays a draft', async (_name, changes) => {
    fixture.outbox.drafts.updateDraft(fixture.draftId, changes);

    expect(await fixture.sendDraft()).toBe('invalid');
    expect(fixture.getStatus()).toBe('draft');
  });

  test('the subject limit counts code points', async () => {
    const subject = '📎'.repeat(255);
    fixture.outbox.drafts.updateDraft(fixture.draftId, { subject });

    expect(await fixture.sendDraft()).toBe('sent');
  });
});

describe('without a connection', () => {
  test('the item stays queued', async () => {
    fixture.device.network.setConnected(false);

    expect(await fixture.sendDraft()).toBe('not_sent');
    expect(fixture.getItem()).toMatchObject({
      state: 'queued',
      error: { type: 'offline' },
    });
  });

  test('a connection that only times out gives not sent, not unknown', async () => {
    fixture.server.delayMs = 10 * MINUTE_MS;

    const outcome = fixture.sendDraft();
    await flushPromises();
    await fixture.device.clock.advance(MINUTE_MS);

    expect(await outcome).toBe('not_sent');
    expect(fixture.getItem().error).toEqual({ type: 'offline' });
  });

  test('neither a reconnect nor a restart sends the item', async () => {
    const { device, server } = fixture;
    device.network.setConnected(false);
    await fixture.sendDraft();

    device.network.setConnected(true);
    await device.clock.advance(2 * MINUTE_MS);
    await fixture.restartApp();
    await device.clock.advance(2 * MINUTE_MS);

    expect(server.getRequests(SEND_ROUTE)).toEqual([]);
    expect(fixture.getStatus()).toBe('unsent');
  });
});

describe('a refusal', () => {
  test('S3: with one of two recipients unreachable, neither gets it and the error names that one', async () => {
    const { colleague } = fixture.server;
    fixture.outbox.drafts.addRecipients(fixture.draftId, [
      colleague.getDirectoryEntry(),
    ]);
    colleague.isClosed = true;

    await fixture.sendDraft();

    expect(fixture.listCourtMessages()).toEqual([]);
    expect(fixture.getItem()).toMatchObject({
      state: 'failed',
      error: { type: 'recipient_unreachable', name: 'Jonas Weidner' },
    });
  });

  test('S7: the tenth attempt is really made and shows its own reason', async () => {
    const { server } = fixture;
    server.failRequests(SEND_ROUTE, 'rate_limited', { times: 9 });
    server.failRequests(SEND_ROUTE, 'mailbox_closed');

    for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
      await fixture.sendDraft();
    }

    expect(server.getRequests(SEND_ROUTE)).toHaveLength(10);
    expect(fixture.getItem().error).toEqual({ type: 'mailbox_closed' });
  });

  test('keeps the id, because the backend has not voided it', async () => {
    const { id } = fixture.getItem();
    fixture.server.failRequests(SEND_ROUTE, 'mailbox_closed');

    await fixture.sendDraft();

    expect(fixture.getItem()).toMatchObject({ id, state: 'failed' });
  });

  test('of a certificate that expired before the tap is certain', async () => {
    fixture.server.lawyer.certificates.expireAll();

    expect(await fixture.sendDraft()).toBe('not_sent');
    expect(fixture.getItem().error).toEqual({ type: 'certificate_expired' });
  });

  test('still counts as not sent after an edit', async () => {
    fixture.server.failRequests(SEND_ROUTE, 'rate_limited');
    await fixture.sendDraft();

    fixture.outbox.drafts.updateDraft(fixture.draftId, { body: 'Nachtrag' });

    expect(fixture.getStatus()).toBe('unsent');
  });
});
