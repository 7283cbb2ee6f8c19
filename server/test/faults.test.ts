import { randomUUID } from 'node:crypto';

import { sendRequest } from '../../dev/client/sendRequest';
import {
  createSendRequest,
  type TestMailbox,
} from '../../dev/client/testMailbox';
import { runQuery } from '../../dev/database/databases';
import {
  type DatabaseProxy,
  startDatabaseProxy,
} from './support/databaseProxy';
import { expectError } from './support/expectError';
import { ProcessRunner, type ServerProcess } from './support/processes';
import { setUpTestBackend } from './support/setUpTestBackend';
import { waitUntil } from './support/waitUntil';

const CLIENTS_PER_SERVER = 4;

const backend = setUpTestBackend();
let runner: ProcessRunner;
let proxy: DatabaseProxy;
let servers: [ServerProcess, ServerProcess];
let sender: TestMailbox;
let recipients: TestMailbox[];

/** By message id, which is also the subject; null if no response arrived. */
let statusById: Map<string, number | null>;

function startServer() {
  return runner.startServer({ DATABASE_URL: proxy.url });
}

beforeAll(async () => {
  runner = new ProcessRunner(backend);
  proxy = await startDatabaseProxy(backend.databaseUrl);
  servers = await Promise.all([startServer(), startServer()]);
});

afterAll(async () => {
  await runner.dispose();
  await proxy.stop();
});

beforeEach(async () => {
  sender = await backend.createMailbox();
  recipients = [await backend.createMailbox(), await backend.createMailbox()];
  statusById = new Map();
});

function countStatus(status: number | null) {
  return [...statusById.values()].filter(value => value === status).length;
}

function waitForResponses(status: number | null, count: number) {
  const targetCount = countStatus(status) + count;
  return waitUntil(() => countStatus(status) >= targetCount);
}

async function sendUntilAborted(client: TestMailbox, signal: AbortSignal) {
  while (!signal.aborted) {
    const id = randomUUID();
    const body = createSendRequest(recipients, { id, subject: id });
    const response = await client
      .request('POST', '/messages', { body })
      .catch(() => null);
    statusById.set(id, response?.status ?? null);
  }
}

/** Sends through both servers before, during and after `injectFault`. */
async function runUnderLoad(injectFault: () => Promise<void>) {
  const controller = new AbortController();
  const clients = servers.flatMap(({ url }) =>
    Array.from({ length: CLIENTS_PER_SERVER }, () =>
      sendUntilAborted(sender.connectTo(url), controller.signal),
    ),
  );
  try {
    await waitForResponses(200, 20);
    await injectFault();
    await waitForResponses(200, 20);
  } finally {
    controller.abort();
    await Promise.all(clients);
  }
}

/** Settles unknown outcomes like the app, then compares every mailbox. */
async function expectDeliveredOnceOrNotAtAll() {
  const sentIds = [];
  for (const [id, status] of statusById) {
    const isSent =
      status === 200 ||
      (
        await sender.fetchJson<{ sent: boolean }>(
          'POST',
          `/messages/${id}/settle`,
          {},
        )
      ).sent;
    if (isSent) {
      sentIds.push(id);
    }
  }
  const folders = await Promise.all([
    sender.listMessages('sent'),
    ...recipients.map(recipient => recipient.listMessages('inbox')),
  ]);
  for (const messages of folders) {
    expect(messages.map(({ subject }) => subject).sort()).toEqual(
      sentIds.sort(),
    );
  }
}

async function expectServersHealthy() {
  for (const { url } of servers) {
    expect((await sendRequest('GET', `${url}/health`)).status).toBe(200);
  }
}

test('killing one of two processes during sends loses and duplicates nothing', async () => {
  await runUnderLoad(async () => {
    await servers[0].stop('SIGKILL');
  });
  servers[0] = await startServer();

  expect(new Set(statusById.values())).toEqual(new Set([200, null]));
  await expectDeliveredOnceOrNotAtAll();
});

test('both processes recover from a database outage during sends', async () => {
  await runUnderLoad(async () => {
    await proxy.stop();
    await waitForResponses(503, 20);
    await proxy.restart();
  });

  expect(new Set(statusById.values())).toEqual(new Set([200, 503]));
  await expectServersHealthy();
  await expectDeliveredOnceOrNotAtAll();
});

test('both processes recover when PostgreSQL terminates their connections', async () => {
  await runUnderLoad(async () => {
    for (let round = 0; round < 5; round += 1) {
      await runQuery(
        backend.databaseUrl,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = 'siegelpost'`,
      );
      await waitForResponses(200, 5);
    }
  });

  expect(new Set(statusById.values())).toEqual(new Set([200, 503]));
  await expectServersHealthy();
  await expectDeliveredOnceOrNotAtAll();
});

test('/health reports a database outage', async () => {
  await proxy.stop();
  const response = await sendRequest('GET', `${servers[0].url}/health`);
  await proxy.restart();

  expectError(response, 'unavailable');
});

test('an outage during a download aborts it, and the process survives', async () => {
  const { id } = await sender.uploadFile(Buffer.alloc(60_000_000));
  const response = await fetch(`${servers[0].url}/attachments/${id}`, {
    headers: { authorization: `Bearer ${sender.token}` },
  });

  await proxy.stop();
  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  await proxy.restart();

  await expectServersHealthy();
});
