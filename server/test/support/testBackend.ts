import { randomBytes, randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import {
  type CertificateOptions,
  createAuthority,
  type Credentials,
  generatePrivateKeyPem,
  issueCertificate,
} from '../../../dev/certificates/certificates';
import { createTemporaryDatabase } from '../../../dev/database/databases';
import { buildServer, type ServerOptions } from '../../src/buildServer';
import { addCertificate } from '../../src/certificates/certificates';
import {
  closeContext,
  openContext,
  type ServerContext,
} from '../../src/context';
import type { RateLimits } from '../../src/http/rateLimits';
import {
  importMailboxes,
  type MailboxRecord,
} from '../../src/mailboxes/importMailboxes';
import { TestClock } from '../../../dev/client/testClock';
import { TestMailbox } from '../../../dev/client/testMailbox';

/** Small, so that parallel test files stay below `max_connections`. */
const TEST_POOL_SIZE = 4;

const NO_RATE_LIMITS: RateLimits = {
  requestsPerMinute: Number.MAX_SAFE_INTEGER,
  loginsPerMinute: Number.MAX_SAFE_INTEGER,
  transfersPerMinute: Number.MAX_SAFE_INTEGER,
};

export interface TestBackendOptions extends ServerOptions {
  poolSize?: number;
}

export interface TestBackend {
  url: string;
  databaseUrl: string;
  dataKey: Buffer;
  app: FastifyInstance;
  context: ServerContext;
  authority: Credentials;
  clock: TestClock;
  /** Issues a certificate of the trusted authority, for no mailbox yet. */
  issueCredentials(options?: Partial<CertificateOptions>): Credentials;
  /** Creates a mailbox with a certificate of its own, and signs in. */
  createMailbox(
    record?: Partial<MailboxRecord>,
    certificate?: Partial<CertificateOptions>,
  ): Promise<TestMailbox>;
  /** Closes the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real server in this process, on a new database and a free port. */
export async function startTestBackend({
  poolSize = TEST_POOL_SIZE,
  rateLimits = NO_RATE_LIMITS,
  ...serverOptions
}: TestBackendOptions = {}): Promise<TestBackend> {
  const database = await createTemporaryDatabase();
  const authority = createAuthority();
  const dataKey = randomBytes(32);
  const clock = new TestClock();
  const context = await openContext({
    databaseUrl: database.url,
    dataKey,
    trustedCaPem: authority.certificatePem,
    getCurrentTime: clock.getCurrentTime,
    poolSize,
  });
  const app = await buildServer(context, { ...serverOptions, rateLimits });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  // Key generation is slow, so all certificates share one key by default.
  const privateKeyPem = generatePrivateKeyPem();

  const issueCredentials: TestBackend['issueCredentials'] = options =>
    issueCertificate(authority, {
      commonName: 'Test',
      privateKeyPem,
      ...options,
    });

  return {
    url,
    databaseUrl: database.url,
    dataKey,
    app,
    context,
    authority,
    clock,
    issueCredentials,
    createMailbox: async (fields, certificate) => {
      const record: MailboxRecord = {
        safeId: `DE.BRAK.${randomUUID()}.test`,
        name: 'Erika Mustermann',
        kind: 'lawyer',
        ...fields,
      };
      const credentials = issueCredentials({
        commonName: record.name,
        ...certificate,
      });
      await importMailboxes(context, [record]);
      await addCertificate(context, record.safeId, credentials.certificatePem);
      const mailbox = new TestMailbox(url, record.safeId, credentials);
      await mailbox.signIn();
      return mailbox;
    },
    stop: async () => {
      app.server.closeAllConnections();
      await app.close();
      await closeContext(context);
      await database.drop();
    },
  };
}
