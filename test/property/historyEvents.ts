import fc from 'fast-check';

export const FAULT_TARGETS = {
  mailWrite: /^POST \/messages/,
  send: /^POST \/messages$/,
  upload: /^POST \/attachments/,
  changes: /^GET \/changes/,
  any: /./,
};

/** Selects a list element modulo the list's length. */
const index = fc.nat(5);

const { constant, constantFrom, record } = fc;

const userEvent = fc.oneof(
  record({ type: constant('move' as const), index, folderIndex: index }),
  record({ type: constant('trash' as const), index }),
  record({ type: constant('toggleRead' as const), index }),
  record({ type: constant('confirm' as const), index, dayIndex: index }),
  record({ type: constant('reject' as const), index }),
  record({ type: constant('send' as const), hasFile: fc.boolean() }),
  record({ type: constant('sendAgain' as const), index }),
);

const networkFault = record({
  type: constantFrom(
    'lostRequest',
    'lostResponse',
    'lateRequest',
    'lateResponse',
    'serverError',
    'refusedRepeat',
  ),
  target: constantFrom(
    'mailWrite',
    'mailWrite',
    'mailWrite',
    'send',
    'upload',
    'changes',
    'any',
  ),
  times: fc.integer({ min: 1, max: 3 }),
});

const diskFault = record({
  type: constant('diskFault' as const),
  effect: constantFrom('error', 'crash_before', 'crash_after'),
  skippedWriteCount: fc.nat(20),
});

const environmentEvent = fc.oneof(
  record({
    type: constant('incomingMail' as const),
    requestAck: fc.boolean(),
    hasFile: fc.boolean(),
  }),
  record({ type: constant('wait' as const), seconds: constantFrom(3, 21, 31) }),
  record({
    type: constantFrom('toggleNetwork', 'refresh', 'releaseLateCalls'),
  }),
  record({ type: constantFrom('restart', 'clearCache', 'nextDay') }),
);

const step = record({
  deviceIndex: fc.nat(1),
  /** Armed before the event, and active until it is triggered. */
  fault: fc.oneof(constant(null), networkFault, diskFault),
  event: fc.oneof(
    { arbitrary: userEvent, weight: 3 },
    { arbitrary: environmentEvent, weight: 2 },
  ),
  /** The next step starts while this one's requests are in flight. */
  isConcurrent: constantFrom(false, false, true),
});

export const historyArbitrary = fc.array(step, { maxLength: 30, size: 'max' });

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type UserEvent = ValueOf<typeof userEvent>;
export type NetworkFault = ValueOf<typeof networkFault>;
export type HistoryStep = ValueOf<typeof step>;
