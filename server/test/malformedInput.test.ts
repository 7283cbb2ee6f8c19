import { errorBodySchema } from '@siegelpost/contract';
import fc from 'fast-check';

import { createProof } from '../../dev/certificates/proof';
import type { RequestOptions } from '../../dev/client/sendRequest';
import { fetchChallenge, type TestMailbox } from '../../dev/client/testMailbox';
import {
  AUTHENTICATED_ROUTES,
  createResources,
  getMethod,
} from './support/routeTable';
import { setUpTestBackend } from './support/setUpTestBackend';

const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20_270_108),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
};

const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.bigInt().map(String),
  fc.double().map(String),
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      "'",
      '\\',
      '%',
      '..',
      '{}',
      '!&|:*',
      '__proto__',
    ],
    ...['-1', '2147483648', '9007199254740991', '1e400', '99999999999-ab'],
    ...['0000-01-01', '2027-02-30', '9999-12-31', 'ß'.repeat(300)],
  ),
);

const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue(),
  fc.constantFrom(undefined, '\uD800'),
);

const headersArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant({}) },
  fc.dictionary(
    fc.constantFrom(
      ...['authorization', 'idempotency-key', 'range', 'if-none-match'],
      ...[
        'content-type',
        'content-encoding',
        'accept-encoding',
        'accept-language',
      ],
    ),
    fc.oneof(fc.string(), fc.stringMatching(/^bytes=[0-9,-]{0,25}$/)),
    { maxKeys: 2 },
  ),
);

/** Replaces one node of a valid JSON value, so that the rest passes validation. */
function mutateJson(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return valueArbitrary;
  }
  const mutatedChildren = Object.entries(value).map(([key, child]) =>
    mutateJson(child).map(mutated =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: mutated }),
    ),
  );
  return fc.oneof(valueArbitrary, ...mutatedChildren);
}

/** Replaces or repeats one id or query value of a valid path. */
function mutatePath(path: string): fc.Arbitrary<string> {
  const parameters = [...path.matchAll(/(?<==)[^&]*|(?<=\/)[\w-]{36,}/g)];
  const replacementArbitrary = fc.oneof(
    textArbitrary.map(encodeURIComponent),
    fc.string(),
  );
  const replacements = parameters.map(({ 0: value, index }) =>
    replacementArbitrary.map(
      replacement =>
        path.slice(0, index) + replacement + path.slice(index + value.length),
    ),
  );
  return fc.oneof(
    fc.constant(path.replace(/\?(.*)/, '?$1&$1')),
    ...replacements,
  );
}

function mutateRequest(path: string, body: unknown) {
  const mutations: fc.Arbitrary<{ path: string; body: unknown }>[] = [
    mutatePath(path).map(mutatedPath => ({ path: mutatedPath, body })),
  ];
  if (body !== undefined) {
    const bodyArbitrary = fc.oneof(
      { weight: 9, arbitrary: mutateJson(body) },
      fc.uint8Array(),
    );
    mutations.push(
      bodyArbitrary.map(mutatedBody => ({ path, body: mutatedBody })),
    );
  }
  return fc.oneof(...mutations);
}

const backend = setUpTestBackend();
let mailbox: TestMailbox;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
});

async function isHandled(
  method: string,
  path: string,
  options: RequestOptions,
) {
  const { status, body } = await mailbox.request(method, path, options);
  return (
    status < 400 || (status < 500 && errorBodySchema.safeParse(body).success)
  );
}

function expectMutationsHandled(
  method: string,
  validPath: string,
  validBody?: unknown,
) {
  return fc.assert(
    fc.asyncProperty(
      mutateRequest(validPath, validBody),
      headersArbitrary,
      ({ path, body }, headers) => isHandled(method, path, { body, headers }),
    ),
    PARAMETERS,
  );
}

describe('malformed input never causes a 5xx', () => {
  test.each(AUTHENTICATED_ROUTES)('$route', async route => {
    const { path, body } = route.createRequest(await createResources(mailbox));

    await expectMutationsHandled(getMethod(route), path, body);
  });

  test('POST /session/challenge', () =>
    expectMutationsHandled('POST', '/session/challenge', {
      safeId: mailbox.safeId,
    }));

  test('POST /session', () => {
    const { safeId, credentials } = mailbox;
    const proof = createProof(credentials, safeId, 'challenge');

    return expectMutationsHandled('POST', '/session', { safeId, proof });
  });

  test('POST /session with a valid challenge and any signature', () => {
    const { safeId, credentials } = mailbox;
    const signatureArbitrary = fc.base64String({ maxLength: 700, size: 'max' });

    return fc.assert(
      fc.asyncProperty(signatureArbitrary, async signature => {
        const challenge = await fetchChallenge(backend.url, safeId);
        const proof = {
          challenge,
          fingerprint: credentials.fingerprint,
          signature,
        };
        return isHandled('POST', '/session', { body: { safeId, proof } });
      }),
      PARAMETERS,
    );
  });

  test('POST /messages with a new id and any texts', async () => {
    const file = await mailbox.uploadFile(Buffer.of(1));

    await fc.assert(
      fc.asyncProperty(fc.uuid(), textArbitrary, async (id, text) => {
        const body = {
          id,
          recipients: [{ safeId: mailbox.safeId }],
          subject: text,
          body: text,
          ownReference: text,
          attachments: [{ ...file, fileName: text, mimeType: text }],
        };
        return (
          (await isHandled('POST', '/messages', { body })) &&
          isHandled('GET', `/messages/${id}/report`, {})
        );
      }),
      PARAMETERS,
    );
  });

  test('POST /transfers', () =>
    expectMutationsHandled('POST', '/transfers', {
      safeId: mailbox.safeId,
      ciphertext: 'AAAA',
    }));

  test('GET /transfers/:id', () =>
    expectMutationsHandled('GET', `/transfers/${'a'.repeat(43)}`));

  test('GET /transfer', () =>
    expectMutationsHandled('GET', '/transfer?language=de'));
});
