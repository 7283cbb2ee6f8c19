import { randomUUID } from 'node:crypto';

import { findKey, mapValues } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/src/buildServer';
import { addCertificate } from '../../server/src/certificates/certificates';
import {
  closeContext,
  openContext,
  type ServerContext,
} from '../../server/src/context';
import { DEFAULT_RATE_LIMITS } from '../../server/src/http/rateLimits';
import {
  importMailboxes,
  type MailboxRecord,
} from '../../server/src/mailboxes/importMailboxes';
import {
  type CertificateOptions,
  issueCertificate,
} from '../certificates/certificates';
import { TestClock } from '../client/testClock';
import { LOCAL_HOST } from '../controlProtocol';
import { seedSampleMail } from '../samples/seedSampleMail';
import { DevMailbox } from './devMailbox';
import type { TestKeys } from './testKeys';
import { type LoginRole, TEST_LOGINS } from './testLogins';

/** For mailboxes other than the test logins. Deliberately not ASCII. */
const DEFAULT_CERTIFICATE_PIN = 'Prüfung§ß€1';

/** Seeding sends months of mail from one address within seconds. */
const NO_RATE_LIMITS = mapValues(
  DEFAULT_RATE_LIMITS,
  () => Number.MAX_SAFE_INTEGER,
);

/** The real backend in this process, with test keys and an adjustable clock. */
export class DevBackend {
  readonly url: string;
  /** Call `signIn` on one before any request that needs a session. */
  readonly mailboxes: Record<LoginRole, DevMailbox>;

  private constructor(
    private readonly server: FastifyInstance,
    readonly context: ServerContext,
    readonly clock: TestClock,
    readonly keys: TestKeys,
  ) {
    this.url = server.listeningOrigin;
    this.mailboxes = mapValues(
      TEST_LOGINS,
      (login, role) =>
        new DevMailbox(this.url, login, keys.credentialsByRole[role]),
    );
  }

  /** Port 0 picks a free one. */
  static async start(
    databaseUrl: string,
    keys: TestKeys,
    port = 0,
  ): Promise<DevBackend> {
    const clock = new TestClock();
    const context = await openContext({
      databaseUrl,
      dataKey: Buffer.from(keys.dataKeyBase64, 'base64'),
      trustedCaPem: keys.authority.certificatePem,
      getCurrentTime: clock.getCurrentTime,
    });
    const server = await buildServer(context, { rateLimits: NO_RATE_LIMITS });
    await server.listen({ host: LOCAL_HOST, port });
    return new DevBackend(server, context, clock, keys);
  }

  async stop(): Promise<void> {
    this.server.server.closeAllConnections();
    await this.server.close();
    await closeContext(this.context);
  }

  seedSampleMail(): Promise<void> {
    return seedSampleMail(this);
  }

  /** Opens a new session of a test login or of any sample mailbox. */
  async signIn(name: string): Promise<DevMailbox> {
    const { safe_id: safeId } = await this.context.db
      .selectFrom('mailboxes')
      .select('safe_id')
      .where('name', '=', name)
      .executeTakeFirstOrThrow(() => new Error(`No mailbox has name=${name}`));
    const role = findKey(TEST_LOGINS, login => login.name === name);
    const mailbox = new DevMailbox(
      this.url,
      { safeId, name, certificatePin: DEFAULT_CERTIFICATE_PIN },
      role ? this.keys.credentialsByRole[role] : this.keys.sharedCredentials,
    );
    await mailbox.signIn();
    return mailbox;
  }

  /** Creates a mailbox with a certificate of its own, and signs in. */
  async createMailbox(
    fields: Partial<MailboxRecord> & { name: string },
    certificateOptions: Partial<CertificateOptions> = {},
  ): Promise<DevMailbox> {
    const record: MailboxRecord = {
      safeId: `DE.BRAK.${randomUUID()}.0000`,
      kind: 'lawyer',
      ...fields,
    };
    const credentials = issueCertificate(this.keys.authority, {
      commonName: record.name,
      privateKeyPem: this.keys.sharedCredentials.privateKeyPem,
      ...certificateOptions,
    });
    await importMailboxes(this.context, [record]);
    await addCertificate(
      this.context,
      record.safeId,
      credentials.certificatePem,
    );
    const login = { ...record, certificatePin: DEFAULT_CERTIFICATE_PIN };
    const mailbox = new DevMailbox(this.url, login, credentials);
    await mailbox.signIn();
    return mailbox;
  }
}
