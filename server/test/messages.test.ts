import type { MessagePage } from '@siegelpost/contract';

import type { TestMailbox } from '../../dev/client/testMailbox';
import { importMailboxes } from '../src/mailboxes/importMailboxes';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let mailbox: TestMailbox;
let inboxId: string;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
  inboxId = await mailbox.getFolderId('inbox');
});

function fetchPage(query: string) {
  return mailbox.request<MessagePage>(
    'GET',
    `/messages?folder=${inboxId}&${query}`,
  );
}

async function receiveSubjects(subjects: string[]) {
  for (const subject of subjects) {
    await mailbox.sendMessage([mailbox], { subject });
  }
}

test('pages list the newest message first and end with a null cursor', async () => {
  await receiveSubjects(['1', '2', '3', '4']);

  const { body: first } = await fetchPage('limit=2');
  const { body: second } = await fetchPage(
    `limit=2&cursor=${first.nextCursor}`,
  );

  expect(first.messages).toMatchObject([{ subject: '4' }, { subject: '3' }]);
  expect(second).toMatchObject({
    messages: [{ subject: '2' }, { subject: '1' }],
    nextCursor: null,
  });
});

test('a page cursor stays valid when its message is deleted', async () => {
  await receiveSubjects(['1', '2']);
  const { body: first } = await fetchPage('limit=1');
  await mailbox.deleteMessage(first.messages[0]!.id);

  const { body: second } = await fetchPage(`cursor=${first.nextCursor}`);

  expect(second.messages).toMatchObject([{ subject: '1' }]);
});

test('pages omit no message that shares its timestamp with another', async () => {
  await receiveSubjects(['1', '2', '3']);
  await backend.context.db
    .updateTable('message_copies')
    .set({ sent_at: new Date() })
    .where('folder_id', '=', inboxId)
    .execute();

  const { body: first } = await fetchPage('limit=2');
  const { body: second } = await fetchPage(`cursor=${first.nextCursor}`);

  const messages = [...first.messages, ...second.messages];
  expect(messages.map(({ subject }) => subject).sort()).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('a limit above 1,000 is refused', async () => {
  expectError(await fetchPage('limit=1001'), 'invalid_value', {
    field: 'limit',
  });
});

test('a malformed page cursor is refused', async () => {
  expectError(await fetchPage('cursor=1_x'), 'malformed_request', {
    field: 'cursor',
  });
});

test('a summary is the message without body and attachments', async () => {
  const file = await mailbox.uploadFile(Buffer.from('%PDF'));
  const summary = await mailbox.receiveMessage(mailbox, {
    body: 'Text',
    attachments: [file],
  });

  const { body, attachments, ...rest } = await mailbox.getMessage(summary.id);

  expect(rest).toEqual(summary);
  expect(body).toBe('Text');
  expect(attachments).toEqual([{ ...file, sizeBytes: 4 }]);
});

test('opening a message does not mark it as read', async () => {
  const { id } = await mailbox.receiveMessage(mailbox);

  await mailbox.getMessage(id);

  expect(await mailbox.listMessages('inbox')).toMatchObject([{ read: false }]);
});

test("a message keeps its sender's name when the directory changes", async () => {
  const sender = await backend.createMailbox({ name: 'Anna Alt' });
  const { id } = await mailbox.receiveMessage(sender);

  await importMailboxes(backend.context, [
    { safeId: sender.safeId, name: 'Anna Neu', kind: 'lawyer' },
  ]);

  expect((await mailbox.getMessage(id)).senderName).toBe('Anna Alt');
});

test('the delivery report is a PDF', async () => {
  const { id } = await mailbox.sendMessage([mailbox]);

  const { headers, bytes } = await mailbox.request(
    'GET',
    `/messages/${id}/report`,
  );

  expect(headers['content-type']).toBe('application/pdf');
  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});
