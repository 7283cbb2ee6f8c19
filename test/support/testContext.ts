import { createHash } from 'node:crypto';

import { v5 as createNameBasedUuid } from 'uuid';

import {
  createAppContext,
  createMailboxContext,
  type MailboxContext,
  type MailboxCredentials,
} from '../../src/core/mailbox/mailboxContext';
import { FakeDevice } from '../fakes/device/fakeDevice';
import type { FakeMailbox } from '../fakes/server/fakeMailbox';
import { FakeServer } from '../fakes/server/fakeServer';

export interface Fakes {
  server: FakeServer;
  device: FakeDevice;
}

/** A server with four empty mailboxes and a new device, on one clock. */
export function createFakes(): Fakes {
  const server = new FakeServer();
  return { server, device: new FakeDevice(server) };
}

/** Derived from the SAFE-ID, so they open the same storage after a restart. */
export function getCredentials({
  safeId,
  certificates,
}: FakeMailbox): MailboxCredentials {
  return {
    accountId: createNameBasedUuid(safeId, createNameBasedUuid.URL),
    safeId,
    dataKey: createHash('sha256').update(safeId).digest(),
    createProof: certificates.createProof,
  };
}

export function createTestContext(
  device: FakeDevice,
  serverMailbox: FakeMailbox,
): MailboxContext {
  return createMailboxContext(
    createAppContext(device.services),
    getCredentials(serverMailbox),
  );
}
