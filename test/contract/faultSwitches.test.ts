import { SECOND_MS } from '../../src/constants/time';
import { createFakes, createTestContext } from '../support/testContext';

function createClient() {
  const { server, device } = createFakes();
  return { server, api: createTestContext(device, server.lawyer).mailApi };
}

test.each([
  [19, { status: 'fulfilled' }],
  [21, { reason: { kind: 'timeout' } }],
])('a delay of %i s gives %j', async (delaySeconds, expectedResult) => {
  const { server, api } = createClient();
  await api.listFolders();
  server.delayMs = delaySeconds * SECOND_MS;

  const results = Promise.allSettled([api.listFolders()]);
  await server.clock.advance(server.delayMs);

  expect(await results).toMatchObject([expectedResult]);
});

test('the offline switch makes the server unreachable', async () => {
  const { server, api } = createClient();
  server.isOffline = true;

  await expect(api.listFolders()).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test('the 401 switch also refuses the silent login', async () => {
  const { server, api } = createClient();
  await api.listFolders();
  server.isUnauthorized = true;

  await expect(api.listFolders()).rejects.toMatchObject({
    reason: 'reauthentication_failed',
  });
});

test('the 409 switch refuses an action', async () => {
  const { server, api } = createClient();
  const messageId = server.lawyer.addMessage().id;
  server.isConflicting = true;

  await expect(
    api.postAction({
      messageId,
      route: 'trash',
      body: {},
      idempotencyKey: 'key',
    }),
  ).rejects.toMatchObject({ status: 409 });
});
