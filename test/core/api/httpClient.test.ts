import { DAY_MS, SECOND_MS } from '../../../src/constants/time';
import { NetworkError } from '../../../src/core/api/errors';
import { createFakes, createTestContext } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';

function createContext() {
  const fakes = createFakes();
  return { ...fakes, ...createTestContext(fakes.device, fakes.server.lawyer) };
}

test('a read is repeated after a broken connection', async () => {
  const { mailApi, server } = createContext();
  server.dropRequests('GET /folders', { times: 1 });

  expect(await mailApi.listFolders()).toHaveLength(4);
});

test('a write is not repeated after a broken connection', async () => {
  const { mailApi, server } = createContext();
  server.dropResponses('POST /folders', { times: 1 });

  await expect(mailApi.createFolder('Akte', null)).rejects.toThrow(
    NetworkError,
  );

  expect(server.getRequests('POST /folders')).toHaveLength(1);
});

test.each(['sendRequest', 'sendBinaryRequest'] as const)(
  '%s times out after 20 seconds',
  async method => {
    const { device, http, server } = createContext();
    server.holdRequests(() => true);
    const errors: unknown[] = [];
    http[method]({ method: 'GET', path: '/health' }).catch(error =>
      errors.push(error),
    );

    await device.clock.advance(19 * SECOND_MS);
    expect(errors).toEqual([]);

    await device.clock.advance(SECOND_MS);
    expect(errors).toMatchObject([{ kind: 'timeout' }]);
  },
);

test.each([200, 409])(
  'an HTML page with status %d is not taken for a backend response',
  async status => {
    const { mailApi, server } = createContext();
    server.interceptRequests('DELETE /folders/:id', async () => ({
      status,
      headers: { 'content-type': 'text/html; charset=utf-8' },
      body: Buffer.from('<h1>WIFIonICE</h1>'),
    }));

    await expect(
      mailApi.deleteFolder(server.lawyer.addFolder('Akte').id),
    ).rejects.toMatchObject({ kind: 'invalid_response' });
  },
);

test('the offline state follows the network', () => {
  const { connectivity, device } = createContext();
  device.network.setConnected(false);
  expect(connectivity.getSnapshot().isOffline).toBe(true);
});

test('the offline state follows failing and succeeding calls', async () => {
  const { connectivity, mailApi, server } = createContext();
  server.isOffline = true;
  await expect(mailApi.listFolders()).rejects.toThrow(NetworkError);
  expect(connectivity.getSnapshot().isOffline).toBe(true);

  server.isOffline = false;
  await mailApi.listFolders();
  expect(connectivity.getSnapshot().isOffline).toBe(false);
});

test('a response that waited while the app was suspended does not set the server time back', async () => {
  const { device, mailApi, server, serverClock } = createContext();
  const releaseResponse = server.holdResponses('GET /folders');
  const request = mailApi.listFolders();
  await flushPromises();

  device.clock.suspend(DAY_MS);
  releaseResponse();
  await request;

  expect(serverClock.getTime()).toBe(device.clock.getTrueTime());
});
