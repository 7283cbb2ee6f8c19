import { randomUUID } from 'node:crypto';

import {
  type Changes,
  type Folder,
  type FolderType,
  MAX_MESSAGE_PAGE_SIZE,
  type Message,
  type MessagePage,
  type MessageSummary,
  type SendRequest,
  type Session,
  UPLOAD_PART_UNIT_BYTES,
  type UploadStatus,
} from '@siegelpost/contract';

import type { Credentials } from '../certificates/certificates';
import { createProof } from '../certificates/proof';
import {
  getSuccessBody,
  type RequestOptions,
  sendRequest,
  type TestResponse,
} from './sendRequest';

const PART_BYTES = 32 * UPLOAD_PART_UNIT_BYTES;

type Addressee = SendRequest['recipients'][number];

export function createSendRequest(
  recipients: readonly Addressee[],
  fields: Partial<SendRequest> = {},
): SendRequest {
  return {
    id: randomUUID(),
    recipients: recipients.map(({ safeId }) => ({ safeId })),
    subject: 'Klageerwiderung',
    body: 'Anbei der Schriftsatz.',
    attachments: [],
    ...fields,
  };
}

export async function fetchChallenge(
  serverUrl: string,
  safeId: string,
): Promise<string> {
  const response = await sendRequest<{ challenge: string }>(
    'POST',
    `${serverUrl}/session/challenge`,
    { body: { safeId } },
  );
  return getSuccessBody(response).challenge;
}

/** A client of one mailbox. Its helpers reject if the server refuses. */
export class TestMailbox {
  token = '';

  constructor(
    private readonly serverUrl: string,
    readonly safeId: string,
    readonly credentials: Credentials,
  ) {}

  /** A client with the same session, for another server on the same database. */
  connectTo(serverUrl: string): TestMailbox {
    const mailbox = new TestMailbox(serverUrl, this.safeId, this.credentials);
    mailbox.token = this.token;
    return mailbox;
  }

  /** Resolves with the response, whatever its status. */
  request<Body = unknown>(
    method: string,
    path: string,
    { body, headers }: RequestOptions = {},
  ): Promise<TestResponse<Body>> {
    return sendRequest(method, this.serverUrl + path, {
      body,
      headers: { authorization: `Bearer ${this.token}`, ...headers },
    });
  }

  async fetchJson<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    return getSuccessBody(await this.request<Body>(method, path, { body }));
  }

  /** Resolves with the response, whatever its status. */
  async requestSession(): Promise<TestResponse<Session>> {
    const { serverUrl, safeId, credentials } = this;
    const challenge = await fetchChallenge(serverUrl, safeId);
    return sendRequest('POST', `${serverUrl}/session`, {
      body: { safeId, proof: createProof(credentials, safeId, challenge) },
    });
  }

  async signIn(): Promise<Session> {
    const session = getSuccessBody(await this.requestSession());
    this.token = session.token;
    return session;
  }

  listFolders(): Promise<Folder[]> {
    return this.fetchJson('GET', '/folders');
  }

  async getFolderId(type: FolderType): Promise<string> {
    const folders = await this.listFolders();
    const folder = folders.find(candidate => candidate.type === type);
    if (!folder) {
      throw new Error(`No such folder: type=${type}`);
    }
    return folder.id;
  }

  createFolder(name: string, parentId: string | null = null): Promise<Folder> {
    return this.fetchJson('POST', '/folders', { name, parentId });
  }

  async uploadFile(
    bytes: Uint8Array,
    fileName: string = 'Anlage.pdf',
    mimeType: string = 'application/pdf',
  ): Promise<SendRequest['attachments'][number]> {
    let status = await this.fetchJson<UploadStatus>(
      'POST',
      `/attachments?size=${bytes.length}`,
      bytes.subarray(0, PART_BYTES),
    );
    while (status.sha256 === null) {
      const { id, receivedBytes: offset } = status;
      status = await this.fetchJson<UploadStatus>(
        'POST',
        `/attachments?id=${id}&offset=${offset}`,
        bytes.subarray(offset, offset + PART_BYTES),
      );
    }
    const { id, sha256 } = status;
    return { id, sha256, fileName, mimeType };
  }

  sendMessage(
    recipients: readonly Addressee[],
    fields?: Partial<SendRequest>,
  ): Promise<Message> {
    const request = createSendRequest(recipients, fields);
    return this.fetchJson('POST', '/messages', request);
  }

  /** Has `sender` write to this mailbox, and resolves with the received copy. */
  async receiveMessage(
    sender: TestMailbox,
    fields?: Partial<SendRequest>,
  ): Promise<MessageSummary> {
    const { cursor } = await this.getChanges();
    const sent = await sender.sendMessage([this], fields);
    const { messages } = await this.getChanges(cursor);
    const received = messages.find(copy => copy.receivedAt === sent.sentAt);
    if (!received) {
      throw new Error(`Message did not arrive: id=${sent.id}`);
    }
    return received;
  }

  getMessage(id: string): Promise<Message> {
    return this.fetchJson('GET', `/messages/${id}`);
  }

  /** Moves the message to Trash and deletes it permanently. */
  async deleteMessage(id: string): Promise<void> {
    await this.fetchJson('POST', `/messages/${id}/trash`, {});
    await this.fetchJson('DELETE', `/messages/${id}`);
  }

  async listMessages(folderType: FolderType): Promise<MessageSummary[]> {
    const folderId = await this.getFolderId(folderType);
    const messages: MessageSummary[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: MessagePage = await this.fetchJson(
        'GET',
        `/messages?folder=${folderId}&limit=${MAX_MESSAGE_PAGE_SIZE}&cursor=${cursor}`,
      );
      messages.push(...page.messages);
      cursor = page.nextCursor;
    }
    return messages;
  }

  getChanges(since?: string): Promise<Changes> {
    return this.fetchJson(
      'GET',
      since ? `/changes?since=${since}` : '/changes',
    );
  }
}
