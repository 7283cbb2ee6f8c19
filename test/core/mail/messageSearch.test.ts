import { noop, range } from 'es-toolkit';

import {
  prepareSearchKeys,
  searchMessages,
} from '../../../src/core/mail/messageSearch';
import { CancelledError } from '../../../src/core/state/cancellation';
import {
  createMessageChanges,
  EMPTY_MESSAGE_INDEX,
  updateMessageIndex,
} from '../../../src/core/sync/messageIndex';
import type { Clock } from '../../../src/device/clock';
import type { MailMessage } from '../../../src/models/mail';
import { createMessage, createOutgoingMessage } from './mailFixtures';

/** Each reading advances it by a second, so every batch exceeds its budget. */
function createSlowClock(onTimerStart: () => void = noop): Clock {
  let time = 0;
  return {
    getWallTime: () => time,
    getMonotonicTime: () => (time += 1_000),
    startTimer: callback => {
      onTimerStart();
      setImmediate(callback);
      return noop;
    },
  };
}

function runSearch(
  messages: MailMessage[],
  query: string,
  { clock = createSlowClock(), signal = new AbortController().signal } = {},
) {
  const changes = createMessageChanges(messages);
  const index = updateMessageIndex(EMPTY_MESSAGE_INDEX, changes);
  return searchMessages(index, query, { keys: new Map(), clock, signal });
}

test.each(['12 O 4711/26', '12o4711/26', ' 12  O4711 / 26 '])(
  'finds both spellings of a file reference with "%s"',
  async query => {
    const spaced = createMessage({ otherReference: '12 O 4711/26' });
    const compact = createMessage({ subject: 'Urteil 12O4711/26' });
    const otherChamber = createMessage({
      otherReference: '5 O 4711/26',
      subject: 'Termin am 12. Mai',
    });

    const matches = await runSearch([spaced, compact, otherChamber], query);

    expect(new Set(matches)).toEqual(new Set([spaced, compact]));
  },
);

test.each<[string, Partial<MailMessage>]>([
  ['muenchen', { senderName: 'Landgericht München I' }],
  ['andre', { senderName: 'André Dupont' }],
  ['URTEIL', { subject: 'Endurteil' }],
  ['204/26jb', { ownReference: '204/26 JB' }],
  ['i-9u55/26', { otherReference: 'I-9 U 55/26' }],
  ['viiizr12/25', { otherReference: 'VIII ZR 12/25' }],
  ['5s(owi)12/25', { otherReference: '5 S (OWi) 12/25' }],
  ['§', { subject: 'Hinweis nach § 522 ZPO' }],
  ['判决', { subject: '判决书' }],
  ['urteil köln', { subject: 'Urteil', senderName: 'Amtsgericht Köln' }],
])('finds only the matching message with "%s"', async (query, fields) => {
  const message = createMessage(fields);
  expect(await runSearch([message, createMessage()], query)).toEqual([message]);
});

test('finds an outgoing message by any recipient', async () => {
  const message = createOutgoingMessage([{}, { displayName: 'Notariat Nord' }]);
  expect(await runSearch([message], 'notariat')).toEqual([message]);
});

test('lists every message for an empty query', async () => {
  const message = createMessage();
  expect(await runSearch([message], '')).toEqual([message]);
});

test('does not join the numbers of two fields', async () => {
  const message = createMessage({ ownReference: '47', otherReference: '11' });
  expect(await runSearch([message], '4711')).toEqual([]);
});

test('lists the matches of all folders newest first', async () => {
  const messages = [
    createMessage({ folderId: 'a', sentAt: '2026-03-03T10:00:00.000Z' }),
    createMessage({ folderId: 'b', sentAt: '2026-03-02T10:00:00.000Z' }),
    createMessage({ folderId: 'a', sentAt: '2026-03-01T10:00:00.000Z' }),
  ];
  expect(await runSearch(messages, 'ladung')).toEqual(messages);
});

test('yields to the event loop after each slow batch', async () => {
  const onTimerStart = jest.fn();
  const messages = range(600).map(() => createMessage());

  const matches = await runSearch(messages, 'ladung', {
    clock: createSlowClock(onTimerStart),
  });

  expect(matches).toHaveLength(600);
  expect(onTimerStart).toHaveBeenCalledTimes(3);
});

test('stops when the signal aborts between two batches', async () => {
  const controller = new AbortController();
  const search = runSearch([createMessage()], 'ladung', {
    clock: createSlowClock(() => controller.abort()),
    signal: controller.signal,
  });
  await expect(search).rejects.toThrow(CancelledError);
});

test('prepares a key for every message', async () => {
  const messages = [
    createMessage({ folderId: 'a' }),
    createMessage({ folderId: 'b' }),
  ];
  const index = updateMessageIndex(
    EMPTY_MESSAGE_INDEX,
    createMessageChanges(messages),
  );
  const keys = new Map();
  const { signal } = new AbortController();

  await prepareSearchKeys(index, { keys, clock: createSlowClock(), signal });

  expect([...keys.keys()]).toEqual(messages);
});
