import { sendRequest } from '../../dev/client/sendRequest';
import {
  createSendRequest,
  type TestMailbox,
} from '../../dev/client/testMailbox';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let mailbox: TestMailbox;

beforeAll(async () => {
  mailbox = await backend.createMailbox();
});

test.each([
  ['an unknown route', 'GET /unknown', {}, 'not_found'],
  ['an unknown method', 'PUT /folders', {}, 'not_found'],
  ['invalid percent-encoding', 'GET /messages/%zz', {}, 'malformed_request'],
  ['an id that is no UUID', 'GET /messages/17', {}, 'malformed_request'],
  [
    'oversized headers',
    'GET /health',
    { headers: { 'x-padding': 'x'.repeat(20_000) } },
    'malformed_request',
  ],
  ['a missing body', 'POST /folders', {}, 'malformed_request'],
  [
    'invalid JSON',
    'POST /folders',
    { body: Buffer.from('{'), headers: { 'content-type': 'application/json' } },
    'malformed_request',
  ],
  [
    'an unsupported media type',
    'POST /folders',
    { body: Buffer.from('{}') },
    'malformed_request',
  ],
  [
    'an oversized body',
    'POST /folders',
    { body: { name: 'x'.repeat(70_000) } },
    'too_large',
  ],
] as const)(
  '%s gets the error body and no-store',
  async (_description, route, options, code) => {
    const [method, path] = route.split(' ') as [string, string];

    const response = await mailbox.request(method, path, options);

    expectError(response, code);
    expect(response.headers['cache-control']).toBe('no-store');
  },
);

test('a wrong type is 400 even if another value breaks a rule', async () => {
  const body = { ...createSendRequest([]), subject: 17 };

  expectError(
    await mailbox.request('POST', '/messages', { body }),
    'malformed_request',
    {
      field: 'subject',
    },
  );
});

test('JSON is compressed if the client accepts it', async () => {
  const { id } = await mailbox.sendMessage([mailbox], {
    body: 'Text '.repeat(500),
  });

  const { headers } = await mailbox.request('GET', `/messages/${id}`, {
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(headers['content-encoding']).toBe('gzip');
});

test("the Date header follows the server's clock", async () => {
  backend.clock.set(new Date('2031-05-06T07:00:00Z'));

  const { status, headers } = await sendRequest('GET', `${backend.url}/health`);

  expect([status, headers.date]).toEqual([
    200,
    expect.stringContaining('06 May 2031 07:'),
  ]);
});
