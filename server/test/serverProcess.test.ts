import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { createSendRequest } from '../../dev/client/testMailbox';
import { createTemporaryDatabase } from '../../dev/database/databases';
import { closeContext, openContext } from '../src/context';
import { readSettings } from '../src/settings';
import { ProcessRunner, SERVER_SCRIPT } from './support/processes';
import { setUpTestBackend } from './support/setUpTestBackend';
import { waitUntil } from './support/waitUntil';

const backend = setUpTestBackend();
let runner: ProcessRunner;

beforeAll(() => {
  runner = new ProcessRunner(backend);
});
afterAll(() => runner.dispose());

describe('readSettings', () => {
  function readWith(environment: Record<string, string>) {
    return readSettings({
      DATABASE_URL: backend.databaseUrl,
      DATA_KEY: backend.dataKey.toString('base64'),
      TRUSTED_CA_FILE: runner.writeFile(
        'authority.pem',
        backend.authority.certificatePem,
      ),
      ...environment,
    });
  }

  test('defaults to 127.0.0.1:4000 without a proxy', () => {
    expect(readWith({})).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      trustProxy: undefined,
    });
  });

  test('names every missing variable', () => {
    expect(() => readSettings({})).toThrow(
      /DATABASE_URL must be set.*\nDATA_KEY must be set.*\nTRUSTED_CA_FILE must be set/,
    );
  });

  test.each([
    [{ DATA_KEY: 'c2hvcnQ=' }, 'DATA_KEY must be set to 32 bytes in base64'],
    [{ PORT: 'http' }, 'PORT must be an integer'],
    [
      { TRUST_PROXY: 'true' },
      'TRUST_PROXY must be IP addresses or CIDR ranges',
    ],
    [{ TRUSTED_CA_FILE: 'missing.pem' }, 'Cannot read TRUSTED_CA_FILE'],
    [
      { TRUSTED_CA_FILE: SERVER_SCRIPT },
      'TRUSTED_CA_FILE holds no PEM certificate',
    ],
  ])('refuses an invalid value (case %#)', (environment, message) => {
    expect(() => readWith(environment)).toThrow(message);
  });
});

describe('the start', () => {
  async function expectStartFailure(
    environment: Record<string, string>,
    message: string,
  ) {
    const { exitCode, stderr } = await runner.runScript(
      [SERVER_SCRIPT],
      environment,
    );

    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([
      expect.stringContaining(message),
    ]);
  }

  test('fails with a wrong DATA_KEY', () =>
    expectStartFailure(
      { DATA_KEY: randomBytes(32).toString('base64') },
      'DATA_KEY is not the key that this database is encrypted with',
    ));

  test('fails with an unknown database', () => {
    const url = new URL(backend.databaseUrl);
    url.pathname += '_missing';

    return expectStartFailure(
      { DATABASE_URL: url.href },
      'PostgreSQL at DATABASE_URL refused',
    );
  });

  test('fails with a port that is in use', () =>
    expectStartFailure(
      { PORT: new URL(backend.url).port },
      'Cannot listen on HOST and PORT',
    ));

  test('migrates an empty database when several servers start at once', async () => {
    const database = await createTemporaryDatabase();
    const options = {
      databaseUrl: database.url,
      dataKey: backend.dataKey,
      trustedCaPem: '',
    };

    const results = await Promise.allSettled(
      Array.from({ length: 6 }, () => openContext(options).then(closeContext)),
    );
    await database.drop();

    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });
});

test('SIGTERM lets a send in progress finish, and exits with 0', async () => {
  const server = await runner.startServer();
  const mailbox = await backend.createMailbox();
  const send = request(`${server.url}/messages`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${mailbox.token}`,
      'content-type': 'application/json',
      connection: 'close',
      expect: '100-continue',
    },
  });
  await once(send, 'continue');

  const exitCode = server.stop('SIGTERM');
  await waitUntil(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  send.end(JSON.stringify(createSendRequest([mailbox])));

  const [response] = await once(send, 'response');
  expect(response.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
