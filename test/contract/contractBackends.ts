import { createProof } from '../../dev/certificates/proof';
import { revokeCertificate } from '../../server/src/certificates/certificates';
import { closeMailbox } from '../../server/src/mailboxes/closeMailbox';
import { startTestBackend } from '../../server/test/support/testBackend';
import type { CreateProof } from '../../src/core/api/publicApi';
import { BackendProxy } from '../fakes/server/backendProxy';
import { FakeServer } from '../fakes/server/fakeServer';
import type { MailboxFixture } from '../fakes/server/fixtures';
import type { TestServer } from '../fakes/server/testServer';

/** What an operator can do to a mailbox, outside the API. */
export interface ManagedMailbox {
  safeId: string;
  createProof: CreateProof;
  close(): Promise<unknown>;
  revokeCertificate(): Promise<unknown>;
}

export interface ContractBackend {
  server: TestServer;
  createMailbox(fixture: MailboxFixture): Promise<ManagedMailbox>;
  advanceClock(durationMs: number): void;
  stop(): Promise<void>;
}

async function startFakeServer(): Promise<ContractBackend> {
  const server = new FakeServer();
  return {
    server,
    async createMailbox(fixture) {
      const mailbox = server.addMailbox(fixture);
      return {
        safeId: mailbox.safeId,
        createProof: mailbox.certificates.createProof,
        close: async () => (mailbox.isClosed = true),
        revokeCertificate: async () => mailbox.certificates.revokeAll(),
      };
    },
    advanceClock: durationMs => server.clock.suspend(durationMs),
    stop: async () => {},
  };
}

async function startRealBackend(): Promise<ContractBackend> {
  const backend = await startTestBackend();
  return {
    server: new BackendProxy(backend.url),
    async createMailbox(fixture) {
      const { safeId, credentials } = await backend.createMailbox(fixture);
      return {
        safeId,
        createProof: async challenge =>
          createProof(credentials, safeId, challenge),
        close: () => closeMailbox(backend.context, safeId),
        revokeCertificate: () =>
          revokeCertificate(backend.context, credentials.fingerprint),
      };
    },
    advanceClock: durationMs => backend.clock.advance(durationMs),
    stop: () => backend.stop(),
  };
}

export const CONTRACT_BACKENDS = [
  { name: 'the fake server', startBackend: startFakeServer },
  { name: 'the real backend', startBackend: startRealBackend },
];
