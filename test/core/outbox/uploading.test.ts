import { randomBytes } from 'node:crypto';

import { sumBy } from 'es-toolkit';

import { createForwardTemplate } from '../../../src/core/outbox/replyTemplates';
import { computeSha256 } from '../../fakes/device/nodeCryptography';
import type { ServerRequest } from '../../fakes/server/httpMessages';
import { flushPromises } from '../../support/waiting';
import { OutboxFixture, SEND_ROUTE, UPLOAD_ROUTE } from './outboxFixture';

const BRIEF = { fileName: 'Berufung.pdf' };
const PLAN = { fileName: 'Größenplan.jpg', content: randomBytes(2_500_000) };

let fixture: OutboxFixture;

beforeEach(async () => {
  fixture = await OutboxFixture.create();
});

function isLaterPart({ route, query }: ServerRequest) {
  return route === UPLOAD_ROUTE && 'offset' in query;
}

async function sendUntilSecondPart() {
  await fixture.attachFiles([PLAN]);
  fixture.server.holdRequests(isLaterPart, { times: 1 });
  const outcome = fixture.sendDraft();
  await flushPromises();
  return { outcome };
}

test('the recipient gets the bytes that were attached', async () => {
  await fixture.attachFiles([PLAN]);

  await fixture.sendDraft();

  expect(fixture.listCourtMessages()[0]?.attachments).toMatchObject([
    { fileName: PLAN.fileName, sha256: computeSha256(PLAN.content) },
  ]);
});

test('S6: if one file of several fails to upload, nothing is sent', async () => {
  await fixture.attachFiles([BRIEF, PLAN]);
  fixture.server.failRequests(isLaterPart, 'internal_error');

  await fixture.sendDraft();

  expect(fixture.server.getRequests(SEND_ROUTE)).toEqual([]);
  expect(fixture.getItem().error).toEqual({
    type: 'upload_failed',
    name: 'Größenplan.jpg',
  });
});

test('the item shows the progress of its upload', async () => {
  await sendUntilSecondPart();

  const [firstPart] = fixture.server.getRequests(UPLOAD_ROUTE);
  const { activity, uploadProgress } = fixture.getItem();
  expect(activity).toBe('uploading');
  expect(uploadProgress).toEqual({
    sentBytes: firstPart?.body?.length,
    totalBytes: PLAN.content.length,
  });
});

test('a cancelled upload leaves the item queued', async () => {
  const { outcome } = await sendUntilSecondPart();

  fixture.outbox.sender.cancelSend(fixture.draftId);

  expect(await outcome).toBe('not_sent');
  expect(fixture.getItem()).toMatchObject({
    state: 'queued',
    error: { type: 'cancelled' },
  });
});

test('the next send uploads only the rest, also after a restart', async () => {
  const { server } = fixture;
  await sendUntilSecondPart();
  const storedBytes = server.getRequests(UPLOAD_ROUTE)[0]?.body?.length ?? 0;
  await fixture.restartApp();
  server.requests.length = 0;

  await fixture.sendDraft();

  const parts = server.getRequests(UPLOAD_ROUTE);
  expect(sumBy(parts, part => part.body?.length ?? 0)).toBe(
    PLAN.content.length - storedBytes,
  );
});

test('uploads that have expired are made again within the same send', async () => {
  await fixture.attachFiles([BRIEF, PLAN]);
  fixture.server.failRequests(SEND_ROUTE, 'rate_limited', { times: 1 });
  await fixture.sendDraft();
  fixture.server.lawyer.files.clear();

  await fixture.sendDraft();

  expect(fixture.listCourtMessages()).toMatchObject([{ attachmentCount: 2 }]);
});

test('an upload that the backend refuses twice ends the send', async () => {
  const { server } = fixture;
  await fixture.attachFiles([BRIEF]);
  server.interceptRequests(SEND_ROUTE, (_request, processRequest) => {
    server.lawyer.files.clear();
    return processRequest();
  });

  expect(await fixture.sendDraft()).toBe('not_sent');
  expect(server.getRequests(SEND_ROUTE)).toHaveLength(2);
});

test('a file that is corrupt on the device is named', async () => {
  await fixture.attachFiles([BRIEF]);
  for (const path of fixture.listSealedPaths()) {
    fixture.device.files.putFile(path, randomBytes(64));
  }

  await fixture.sendDraft();

  expect(fixture.getItem().error).toEqual({
    type: 'file_corrupt',
    name: 'Berufung.pdf',
  });
});

test('a stricter limit that the login reveals stops the send before any upload', async () => {
  const { server } = fixture;
  await fixture.attachFiles([PLAN]);
  server.limits = { maxAttachments: 10, maxTotalBytes: 1_000_000 };
  server.expireSessions();

  await fixture.sendDraft();

  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
  expect(fixture.getItem().error).toEqual({ type: 'too_large' });
});

test('closing the mailbox ends a running upload', async () => {
  const { outcome } = await sendUntilSecondPart();

  await fixture.mailbox.close();

  expect(await outcome).toBe('not_sent');
});

describe('a forward', () => {
  let originalId: string;

  beforeEach(() => {
    const { outbox, server } = fixture;
    const message = server.lawyer.addMessage({ files: [BRIEF] });
    originalId = message.id;
    fixture.draftId = outbox.drafts.createDraft(
      createForwardTemplate({ message, content: message, attribution: '' }),
    );
    outbox.drafts.addRecipients(fixture.draftId, [
      server.court.getDirectoryEntry(),
    ]);
  });

  test('carries its attachments without transferring them', async () => {
    await fixture.sendDraft();

    expect(fixture.listCourtMessages()[0]?.attachments).toMatchObject([BRIEF]);
    expect(fixture.server.getRequests(/attachments/)).toEqual([]);
  });

  test('names a file whose message was deleted', async () => {
    fixture.server.lawyer.removeMessage(originalId);
    fixture.server.lawyer.files.clear();

    await fixture.sendDraft();

    expect(fixture.getItem().error).toEqual({
      type: 'forwarded_file_missing',
      name: 'Berufung.pdf',
    });
  });
});

describe('the file check of a sent message', () => {
  async function sendAndRestart() {
    await fixture.attachFiles([BRIEF, PLAN]);
    await fixture.sendDraft();
    const message = fixture.server.lawyer.getMessage(fixture.getItem().id);
    await fixture.mailbox.clearCache();
    await fixture.restartApp();
    return message;
  }

  test('matches the hashes that were attached', async () => {
    const { id, attachments } = await sendAndRestart();

    expect(await fixture.outbox.checkSentFiles(id, attachments)).toBe('match');
  });

  test('notices a different hash', async () => {
    const { id, attachments } = await sendAndRestart();
    const altered = attachments.map(file => ({ ...file, sha256: '0' }));

    expect(await fixture.outbox.checkSentFiles(id, altered)).toBe('mismatch');
  });

  test('deletes the hashes of a deleted message', async () => {
    const { id } = await sendAndRestart();
    fixture.server.lawyer.removeMessage(id);

    await fixture.mailbox.sync.refresh();
    await flushPromises();

    expect(fixture.device.dumpStorage()).not.toContain(`sentHashes/${id}`);
  });

  test('claims nothing about a message from another device', async () => {
    const { id, attachments } = fixture.server.lawyer.addMessage({
      files: [BRIEF],
    });

    expect(await fixture.outbox.checkSentFiles(id, attachments)).toBe(
      'unchecked',
    );
  });
});
