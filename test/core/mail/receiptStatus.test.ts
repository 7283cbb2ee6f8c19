import type { AckState } from '@siegelpost/contract';

import { getReceiptStatus } from '../../../src/core/mail/receiptStatus';
import { createMessage, createOutgoingMessage } from './mailFixtures';

test.each<[AckState, string | null]>([
  ['none', null],
  ['pending', 'requested'],
  ['confirmed', 'confirmed'],
  ['rejected', 'rejected'],
])('maps the backend state %s to %s, also offline', (ackState, expected) => {
  expect(getReceiptStatus(createMessage({ ackState }), true)).toBe(expected);
});

test.each([
  [false, 'confirmedSending'],
  [true, 'confirmedNotSent'],
])(
  'maps a waiting answer with isQueueBlocked=%s to %s',
  (isBlocked, expected) => {
    const message = createMessage({
      ackState: 'confirmed',
      isAnswerPending: true,
    });
    expect(getReceiptStatus(message, isBlocked)).toBe(expected);
  },
);

test.each<[AckState[], string | null]>([
  [['none', 'none'], null],
  [['confirmed', 'pending'], 'awaited'],
  [['confirmed', 'confirmed'], 'confirmed'],
  [['confirmed', 'pending', 'rejected'], 'rejected'],
])('maps the recipients’ states %j to %s', (states, expected) => {
  const message = createOutgoingMessage(states.map(ackState => ({ ackState })));
  expect(getReceiptStatus(message, false)).toBe(expected);
});
