import { randomUUID } from 'node:crypto';

import {
  MAX_ATTACHMENTS,
  MAX_TOTAL_BYTES,
  type SendLimits,
  type TransferCode,
} from '@siegelpost/contract';

import { MINUTE_MS } from '../../../src/constants/time';
import { sealBytes } from '../../../src/core/vault/sealedBytes';
import { FakeClock } from '../device/fakeClock';
import { nodeCryptography, nodeEncoding } from '../device/nodeCryptography';
import { FakeMailbox } from './fakeMailbox';
import { FakeSessions } from './fakeSessions';
import {
  COLLEAGUE,
  COURT,
  FIRM,
  LAWYER,
  type MailboxFixture,
} from './fixtures';
import {
  createErrorResponse,
  RouteError,
  type ServerRequest,
  type ServerResponse,
} from './httpMessages';
import { actionRoutes } from './routes/actionRoutes';
import { attachmentRoutes } from './routes/attachmentRoutes';
import { directoryRoutes } from './routes/directoryRoutes';
import { folderRoutes } from './routes/folderRoutes';
import { messageRoutes } from './routes/messageRoutes';
import { publicRoutes } from './routes/publicRoutes';
import { sendRoutes } from './routes/sendRoutes';
import { TestServer } from './testServer';

const TRANSFER_LIFETIME_MS = 10 * MINUTE_MS;

const mailboxRoutes = {
  ...actionRoutes,
  ...attachmentRoutes,
  ...directoryRoutes,
  ...folderRoutes,
  ...messageRoutes,
  ...sendRoutes,
};

interface MessageOrigin {
  sender: FakeMailbox;
  messageId: string;
}

/** The backend in memory. test/contract holds it to the real one's behaviour. */
export class FakeServer extends TestServer {
  readonly mailboxes = new Map<string, FakeMailbox>();
  readonly lawyer = this.addMailbox(LAWYER);
  readonly firm = this.addMailbox(FIRM);
  readonly colleague = this.addMailbox(COLLEAGUE);
  readonly court = this.addMailbox(COURT);
  readonly sessions = new FakeSessions(this.clock);
  /** Ciphertexts by transfer id. */
  readonly transfers = new Map<string, string>();
  /** The sender's copy of each recipient's copy. */
  readonly originsByMessageId = new Map<string, MessageOrigin>();
  limits: SendLimits = {
    maxAttachments: MAX_ATTACHMENTS,
    maxTotalBytes: MAX_TOTAL_BYTES,
  };

  constructor(clock = new FakeClock()) {
    super('https://backend.test', clock);
  }

  addMailbox(fixture: MailboxFixture): FakeMailbox {
    const mailbox = new FakeMailbox(fixture, this.clock);
    this.mailboxes.set(mailbox.safeId, mailbox);
    return mailbox;
  }

  /** Every token gets 401 from now on; a new login succeeds. */
  expireSessions(): void {
    this.sessions.byToken.clear();
  }

  /** Does the transfer page's work, and resolves with the QR code's text. */
  async createTransferCode(
    safeId: string,
    pkcs12: Uint8Array,
  ): Promise<string> {
    const key = nodeCryptography.getRandomBytes(32);
    const ciphertext = await sealBytes(
      { cryptography: nodeCryptography, encoding: nodeEncoding },
      { key, context: '', data: pkcs12 },
    );
    const expiresAt = this.clock.getTrueTime() + TRANSFER_LIFETIME_MS;
    const code: TransferCode = {
      type: 'siegelpost-transfer',
      version: 1,
      safeId,
      transferId: randomUUID(),
      key: nodeEncoding.encodeBase64(key),
      expiresAt: new Date(expiresAt).toISOString(),
    };
    this.transfers.set(code.transferId, nodeEncoding.encodeBase64(ciphertext));
    return JSON.stringify(code);
  }

  protected async processRequest(
    request: ServerRequest,
  ): Promise<ServerResponse> {
    const response = this.createResponse(request);
    const date = new Date(this.clock.getTrueTime()).toUTCString();
    return { ...response, headers: { ...response.headers, date } };
  }

  private createResponse(request: ServerRequest): ServerResponse {
    try {
      return this.routeRequest(request);
    } catch (error) {
      if (error instanceof RouteError) {
        return createErrorResponse(error.code, error.details);
      }
      // The app would take a rejection for a lost connection and hide it.
      console.error(error);
      return createErrorResponse('internal_error');
    }
  }

  private routeRequest(request: ServerRequest): ServerResponse {
    const handlePublicCall = publicRoutes[request.route];
    if (handlePublicCall) {
      return handlePublicCall({ server: this, request });
    }
    const handleMailboxCall = mailboxRoutes[request.route];
    if (!handleMailboxCall) {
      throw new RouteError('not_found');
    }
    const mailbox = this.sessions.authenticateRequest(request);
    return handleMailboxCall({ server: this, request, mailbox });
  }
}
