import {
  AuthenticationError,
  NetworkError,
} from '../../../src/core/api/errors';
import { CancelledError } from '../../../src/core/state/cancellation';
import { createFakes, createTestContext } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';

async function createSignedInContext() {
  const { device, server } = createFakes();
  const context = createTestContext(device, server.lawyer);
  await context.mailApi.listFolders();
  server.requests.length = 0;
  return { ...context, server };
}

test('concurrent calls share one silent login after a 401', async () => {
  const { mailApi, server } = await createSignedInContext();
  server.expireSessions();

  await Promise.all([
    mailApi.listFolders(),
    mailApi.getChanges(),
    mailApi.listFolders(),
  ]);

  expect(server.getRequests('POST /session')).toHaveLength(1);
});

test('a second 401 gives the re-authentication error', async () => {
  const { mailApi, server, session } = await createSignedInContext();
  server.failRequests('GET /folders', 'unauthorized');

  await expect(mailApi.listFolders()).rejects.toThrow(AuthenticationError);

  expect(server.getRequests('POST /session')).toHaveLength(1);
  expect(session.getSnapshot().failure).toBe('reauthentication_failed');
});

test('a later login clears the re-authentication error', async () => {
  const { mailApi, server, session } = await createSignedInContext();
  server.isUnauthorized = true;
  await expect(mailApi.listFolders()).rejects.toThrow(AuthenticationError);

  server.isUnauthorized = false;
  await mailApi.listFolders();

  expect(session.getSnapshot().failure).toBeNull();
});

test('a login without a connection is not an authentication failure', async () => {
  const { mailApi, server, session } = await createSignedInContext();
  server.expireSessions();
  server.dropRequests('POST /session');

  await expect(mailApi.listFolders()).rejects.toThrow(NetworkError);

  expect(session.getSnapshot().failure).toBeNull();
});

test('a revoked certificate blocks further requests', async () => {
  const { mailApi, server } = await createSignedInContext();
  server.lawyer.certificates.revokeAll();
  server.expireSessions();
  await expect(mailApi.listFolders()).rejects.toThrow(AuthenticationError);
  server.requests.length = 0;

  await expect(mailApi.listFolders()).rejects.toMatchObject({
    reason: 'certificate_revoked',
  });

  expect(server.requests).toEqual([]);
});

test('the stricter of the two limits applies', async () => {
  const { mailApi, server, session } = await createSignedInContext();
  server.limits = { maxAttachments: 5, maxTotalBytes: 900_000_000 };
  server.expireSessions();

  await mailApi.listFolders();

  expect(session.getSnapshot().limits).toEqual({
    maxAttachments: 5,
    maxTotalBytes: 200_000_000,
  });
});

test('a closed session logs out and does not log in again', async () => {
  const { mailApi, server, session } = await createSignedInContext();

  session.close();
  await expect(mailApi.listFolders()).rejects.toThrow(CancelledError);
  await flushPromises();

  expect(server.requests.map(request => request.route)).toEqual([
    'DELETE /session',
  ]);
});
