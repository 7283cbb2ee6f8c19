import fc from 'fast-check';

import { getEnrolmentFailure } from '../../../src/core/enrolment/enrolmentError';
import { parseTransferCode } from '../../../src/core/enrolment/transferCode';
import { scanTransferCode } from '../../../src/reducers/enrolment';
import { createFakes } from '../../support/testContext';
import { startStore } from '../../support/testStore';

const PARAMETERS = { seed: 20260310, numRuns: 500 };

const validCodes = fc.record(
  {
    type: fc.constant('siegelpost-transfer'),
    version: fc.constant(1),
    safeId: fc.stringMatching(/^DE\.[A-Za-z0-9._-]{1,60}$/),
    transferId: fc.stringMatching(/^[A-Za-z0-9_-]{1,64}$/),
    key: fc
      .uint8Array({ minLength: 32, maxLength: 32 })
      .map(bytes => Buffer.from(bytes).toString('base64')),
    expiresAt: fc
      .integer({ min: 0, max: Date.parse('2100-01-01') })
      .map(time => new Date(time).toISOString()),
  },
  { noNullPrototype: true },
);

const codesWithInvalidField = fc
  .tuple(
    validCodes,
    fc.constantFrom(
      'type',
      'version',
      'safeId',
      'transferId',
      'key',
      'expiresAt',
    ),
    fc.constantFrom<unknown>(
      undefined,
      null,
      2,
      '',
      [],
      {},
      '../session',
      'a?b',
      'a'.repeat(3_000),
    ),
  )
  .map(([code, field, value]) => JSON.stringify({ ...code, [field]: value }));

const truncatedCodes = fc
  .tuple(validCodes, fc.integer({ min: 1, max: 150 }))
  .map(([code, removedLength]) =>
    JSON.stringify(code).slice(0, -removedLength),
  );

const invalidTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.webUrl(),
  codesWithInvalidField,
  truncatedCodes,
);

async function createScanner() {
  const { server, device } = createFakes();
  const store = await startStore(device);
  const scanCode = (text: string) =>
    store.dispatch(scanTransferCode(text)).catch(getEnrolmentFailure);
  return { server, scanCode };
}

test('every well-formed code parses to its fields', () => {
  fc.assert(
    fc.property(validCodes, code => {
      expect(parseTransferCode(JSON.stringify(code))).toEqual(code);
    }),
    PARAMETERS,
  );
});

test('every foreign or broken text is an invalid code, without a request', async () => {
  const { server, scanCode } = await createScanner();

  await fc.assert(
    fc.asyncProperty(invalidTexts, async text => {
      expect(await scanCode(text)).toBe('invalid_code');
    }),
    PARAMETERS,
  );

  expect(server.requests).toEqual([]);
});

test('every well-formed code that the backend did not issue is invalid', async () => {
  const { scanCode } = await createScanner();

  await fc.assert(
    fc.asyncProperty(validCodes, async code => {
      expect(await scanCode(JSON.stringify(code))).toBe('invalid_code');
    }),
    PARAMETERS,
  );
});
