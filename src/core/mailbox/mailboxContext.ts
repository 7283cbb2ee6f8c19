import type { Services } from '../../device/services';
import { AuthenticatedClient } from '../api/authenticatedClient';
import { Connectivity } from '../api/connectivity';
import { HttpClient } from '../api/httpClient';
import { MailApi } from '../api/mailApi';
import { MailboxSession } from '../api/mailboxSession';
import type { CreateProof } from '../api/publicApi';
import { ServerClock } from '../api/serverClock';
import { TransferPriority } from '../api/transferPriority';
import { Vault } from '../vault/vault';

/** What all mailboxes share. */
export interface AppContext {
  services: Services;
  connectivity: Connectivity;
  serverClock: ServerClock;
  http: HttpClient;
  transferPriority: TransferPriority;
}

export interface MailboxCredentials {
  accountId: string;
  safeId: string;
  /** 32 random bytes from the secure store. */
  dataKey: Uint8Array;
  createProof: CreateProof;
}

/** What the modules of one mailbox share. */
export interface MailboxContext extends AppContext, MailboxCredentials {
  session: MailboxSession;
  client: AuthenticatedClient;
  mailApi: MailApi;
  vault: Vault;
}

export function createAppContext(services: Services): AppContext {
  const connectivity = new Connectivity(services.network);
  const serverClock = new ServerClock(services);
  return {
    services,
    connectivity,
    serverClock,
    http: new HttpClient(services, connectivity, serverClock),
    transferPriority: new TransferPriority(),
  };
}

export function createMailboxContext(
  appContext: AppContext,
  credentials: MailboxCredentials,
): MailboxContext {
  const { http, services } = appContext;
  const { accountId, safeId, dataKey, createProof } = credentials;
  const session = new MailboxSession(http, safeId, createProof);
  const client = new AuthenticatedClient(http, session);
  return {
    ...appContext,
    ...credentials,
    session,
    client,
    mailApi: new MailApi(client),
    vault: new Vault(services, accountId, dataKey),
  };
}
