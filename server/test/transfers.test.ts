import type { Transfer } from '@siegelpost/contract';

import { sendRequest } from '../../dev/client/sendRequest';
import { MINUTE_MS } from '../src/durations';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const SAFE_ID = 'DE.BRAK.Transfer';
const CIPHERTEXT = 'c2VhbGVk';

const backend = setUpTestBackend();

beforeAll(() => backend.createMailbox({ safeId: SAFE_ID }));

function postTransfer(fields = {}) {
  return sendRequest<Transfer>('POST', `${backend.url}/transfers`, {
    body: { safeId: SAFE_ID, ciphertext: CIPHERTEXT, ...fields },
  });
}

async function createTransferUrl() {
  return `${backend.url}/transfers/${(await postTransfer()).body.id}`;
}

test('a transfer is returned once', async () => {
  const url = await createTransferUrl();

  expect((await sendRequest('GET', url)).body).toEqual({
    ciphertext: CIPHERTEXT,
  });
  expectError(await sendRequest('GET', url), 'not_found');
});

test('a HEAD request does not consume a transfer', async () => {
  const url = await createTransferUrl();

  await fetch(url, { method: 'HEAD' });

  expect((await sendRequest('GET', url)).status).toBe(200);
});

test('a transfer expires after 10 minutes', async () => {
  const url = await createTransferUrl();
  backend.clock.advance(10 * MINUTE_MS);

  expectError(await sendRequest('GET', url), 'not_found');
});

test("the response has the directory's spelling of the SAFE-ID", async () => {
  const { body } = await postTransfer({ safeId: SAFE_ID.toLowerCase() });

  expect(body.safeId).toBe(SAFE_ID);
});

test('an unknown mailbox is refused', async () => {
  expectError(await postTransfer({ safeId: 'DE.unknown' }), 'invalid_value', {
    field: 'safeId',
  });
});

test('more than 32 KB is refused', async () => {
  expectError(
    await postTransfer({ ciphertext: 'A'.repeat(33_000) }),
    'too_large',
  );
});
