import type { Proof } from '@siegelpost/contract';

import { generatePrivateKeyPem } from '../../dev/certificates/certificates';
import { createProof } from '../../dev/certificates/proof';
import { sendRequest } from '../../dev/client/sendRequest';
import { fetchChallenge, TestMailbox } from '../../dev/client/testMailbox';
import {
  addCertificate,
  revokeCertificate,
} from '../src/certificates/certificates';
import { MINUTE_MS } from '../src/durations';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();

async function signChallenge({ safeId, credentials }: TestMailbox) {
  return createProof(
    credentials,
    safeId,
    await fetchChallenge(backend.url, safeId),
  );
}

function postProof(safeId: string, proof: Proof) {
  return sendRequest('POST', `${backend.url}/session`, {
    body: { safeId, proof },
  });
}

function createExpiringMailbox() {
  return backend.createMailbox(
    {},
    { notAfter: new Date(Date.now() + 10 * MINUTE_MS) },
  );
}

/** A client that knows the mailbox's certificate but not its private key. */
function createClientWithWrongKey({ safeId, credentials }: TestMailbox) {
  const privateKeyPem = generatePrivateKeyPem();
  return new TestMailbox(backend.url, safeId, {
    ...credentials,
    privateKeyPem,
  });
}

describe('login', () => {
  test('returns the mailbox and the limits', async () => {
    const notAfter = new Date('2099-01-02T03:04:05Z');
    const mailbox = await backend.createMailbox(
      { name: 'Kanzlei Weiß', ownerName: 'Anna Weiß' },
      { notAfter },
    );

    expect(await mailbox.signIn()).toMatchObject({
      mailbox: {
        safeId: mailbox.safeId,
        displayName: 'Kanzlei Weiß',
        ownerName: 'Anna Weiß',
        certificateExpiry: notAfter.toISOString(),
      },
      limits: { maxAttachments: 1_000, maxTotalBytes: 200_000_000 },
    });
  });

  test('accepts a SAFE-ID in any letter case', async () => {
    const { safeId, credentials } = await backend.createMailbox();
    const client = new TestMailbox(
      backend.url,
      safeId.toUpperCase(),
      credentials,
    );

    expect((await client.signIn()).mailbox.safeId).toBe(safeId);
  });

  test('accepts a proof once, even when it is posted concurrently', async () => {
    const mailbox = await backend.createMailbox();
    const proof = await signChallenge(mailbox);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postProof(mailbox.safeId, proof)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  test('keeps a challenge valid when another is requested', async () => {
    const mailbox = await backend.createMailbox();
    const proof = await signChallenge(mailbox);
    await fetchChallenge(backend.url, mailbox.safeId);

    expect((await postProof(mailbox.safeId, proof)).status).toBe(200);
  });

  test('refuses a challenge after 2 minutes', async () => {
    const mailbox = await backend.createMailbox();
    const proof = await signChallenge(mailbox);
    backend.clock.advance(2 * MINUTE_MS);

    expectError(await postProof(mailbox.safeId, proof), 'invalid_proof');
  });

  test("refuses another mailbox's challenge", async () => {
    const { safeId, credentials } = await backend.createMailbox();
    const challenge = await fetchChallenge(backend.url, 'DE.BRAK.other');

    const response = await postProof(
      safeId,
      createProof(credentials, safeId, challenge),
    );

    expectError(response, 'invalid_proof');
  });

  test("refuses another mailbox's certificate", async () => {
    const { safeId } = await backend.createMailbox();
    const { credentials } = await backend.createMailbox();
    const client = new TestMailbox(backend.url, safeId, credentials);

    expectError(await client.requestSession(), 'invalid_proof');
  });

  test('refuses an unknown mailbox', async () => {
    const client = new TestMailbox(
      backend.url,
      'DE.unknown',
      backend.issueCredentials(),
    );

    expectError(await client.requestSession(), 'invalid_proof');
  });

  test('refuses a signature of another key', async () => {
    const client = createClientWithWrongKey(await backend.createMailbox());

    expectError(await client.requestSession(), 'invalid_proof');
  });

  test('reports an expired certificate', async () => {
    const mailbox = await createExpiringMailbox();
    backend.clock.advance(10 * MINUTE_MS);

    expectError(await mailbox.requestSession(), 'certificate_expired');
  });

  test('reports a revocation only to the holder of the key', async () => {
    const holder = await backend.createMailbox();
    await revokeCertificate(backend.context, holder.credentials.fingerprint);

    expectError(await holder.requestSession(), 'certificate_revoked');
    expectError(
      await createClientWithWrongKey(holder).requestSession(),
      'invalid_proof',
    );
  });
});

describe('a session', () => {
  test('is not confused with others that are loaded in the same batch', async () => {
    const first = await backend.createMailbox();
    const second = await backend.createMailbox();

    const responses = await Promise.all(
      [second.token, 'unknown', first.token].map(token =>
        backend.app.inject({
          url: '/folders',
          headers: { authorization: `Bearer ${token}` },
        }),
      ),
    );

    expect(responses.map(response => response.json())).toMatchObject([
      await second.listFolders(),
      { code: 'unauthorized' },
      await first.listFolders(),
    ]);
  });

  test('is valid after 29 minutes', async () => {
    const mailbox = await backend.createMailbox();
    backend.clock.advance(29 * MINUTE_MS);

    expect((await mailbox.request('GET', '/folders')).status).toBe(200);
  });

  test('expires no later than its certificate', async () => {
    const mailbox = await createExpiringMailbox();
    const session = await mailbox.signIn();
    backend.clock.advance(10 * MINUTE_MS);

    expect(session.expiresAt).toBe(session.mailbox.certificateExpiry);
    expectError(await mailbox.request('GET', '/folders'), 'unauthorized');
  });

  test('ends at logout, while other sessions continue', async () => {
    const phone = await backend.createMailbox();
    const tablet = phone.connectTo(backend.url);
    await tablet.signIn();

    await phone.fetchJson('DELETE', '/session');

    expectError(await phone.request('GET', '/folders'), 'unauthorized');
    expect((await tablet.request('GET', '/folders')).status).toBe(200);
  });

  test("survives the revocation of the mailbox's other certificate", async () => {
    const mailbox = await backend.createMailbox();
    const { certificatePem, fingerprint } = backend.issueCredentials();
    await addCertificate(backend.context, mailbox.safeId, certificatePem);

    await revokeCertificate(backend.context, fingerprint);

    expect((await mailbox.request('GET', '/folders')).status).toBe(200);
  });
});
