import { filterMessages } from '../../../src/core/mail/messageFilters';
import { createMessage, createOutgoingMessage } from './mailFixtures';

test('keeps the open message under the unread filter after it is read', () => {
  const open = createMessage({ read: true });
  const unread = createMessage();
  const messages = [open, unread, createMessage({ read: true })];

  expect(filterMessages(messages, 'unread', open.id)).toEqual([open, unread]);
});

test('keeps incoming and outgoing messages with an unanswered receipt', () => {
  const unanswered = [
    createMessage({ ackState: 'pending' }),
    createOutgoingMessage([{ ackState: 'pending' }]),
  ];
  const messages = [...unanswered, createMessage({ ackState: 'confirmed' })];

  expect(filterMessages(messages, 'receiptRequested', null)).toEqual(
    unanswered,
  );
});
