import { MAX_ATTACHMENTS, MAX_TOTAL_BYTES } from '@siegelpost/contract';

import { HOUR_MS } from '../../src/constants/time';
import {
  createSession,
  deleteSession,
  fetchTransfer,
  getAuthorizationHeaders,
} from '../../src/core/api/publicApi';
import { LAWYER } from '../fakes/server/fixtures';
import { describeContract, expectApiError } from './describeContract';

describeContract(createParties => {
  test('a login returns the mailbox and the send limits', async () => {
    const { http, safeId, createProof } = (await createParties()).lawyer
      .context;

    expect(await createSession(http, safeId, createProof)).toMatchObject({
      mailbox: { safeId, displayName: LAWYER.name, ownerName: LAWYER.name },
      limits: {
        maxAttachments: MAX_ATTACHMENTS,
        maxTotalBytes: MAX_TOTAL_BYTES,
      },
    });
  });

  test("another mailbox's proof is refused", async () => {
    const { lawyer, court } = await createParties();

    await expectApiError(
      createSession(
        lawyer.context.http,
        lawyer.safeId,
        court.context.createProof,
      ),
      'invalid_proof',
    );
  });

  test('a token is refused after its logout', async () => {
    const { http, safeId, createProof } = (await createParties()).lawyer
      .context;
    const { token } = await createSession(http, safeId, createProof);
    const headers = getAuthorizationHeaders(token);

    await deleteSession(http, token);

    await expectApiError(
      http.sendRequest({ method: 'GET', path: '/folders', headers }),
      'unauthorized',
    );
  });

  test('an expired session leads to one silent login', async () => {
    const { backend, lawyer } = await createParties();
    await lawyer.api.listFolders();
    backend.advanceClock(HOUR_MS);
    backend.server.requests.length = 0;

    await lawyer.api.listFolders();

    expect(backend.server.requests.map(request => request.route)).toEqual([
      'GET /folders',
      'POST /session/challenge',
      'POST /session',
      'GET /folders',
    ]);
  });

  test('revoking a certificate ends its open session', async () => {
    const { lawyer } = await createParties();
    await lawyer.api.listFolders();

    await lawyer.mailbox.revokeCertificate();

    await expect(lawyer.api.listFolders()).rejects.toMatchObject({
      reason: 'certificate_revoked',
    });
  });

  test('an unknown transfer is not found', async () => {
    const { lawyer } = await createParties();

    await expectApiError(
      fetchTransfer(lawyer.context.http, 'unknown'),
      'not_found',
    );
  });
});
