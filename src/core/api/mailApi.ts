import {
  type Changes,
  changesSchema,
  type Folder,
  folderSchema,
  type Message,
  type MessagePage,
  messagePageSchema,
  messageSchema,
  type MessageSummary,
  messageSummarySchema,
  type SendRequest,
  settlementSchema,
} from '@siegelpost/contract';

import type { AuthenticatedClient } from './authenticatedClient';

export interface ActionRequest {
  idempotencyKey: string;
  messageId: string;
  route: 'move' | 'trash' | 'read' | 'ack/confirm' | 'ack/reject';
  body: object;
}

const folderListSchema = folderSchema.array();

/** The folder and message routes of one mailbox. */
export class MailApi {
  constructor(private readonly client: AuthenticatedClient) {}

  listFolders(signal?: AbortSignal): Promise<Folder[]> {
    return this.client.fetchJson(
      { method: 'GET', path: '/folders', signal },
      folderListSchema,
    );
  }

  createFolder(name: string, parentId: string | null): Promise<Folder> {
    return this.client.fetchJson(
      { method: 'POST', path: '/folders', body: { name, parentId } },
      folderSchema,
    );
  }

  renameFolder(folderId: string, name: string): Promise<Folder> {
    return this.client.fetchJson(
      { method: 'PATCH', path: `/folders/${folderId}`, body: { name } },
      folderSchema,
    );
  }

  async deleteFolder(folderId: string): Promise<void> {
    const path = `/folders/${folderId}`;
    await this.client.sendRequest({ method: 'DELETE', path });
  }

  listMessages(
    query: { folder: string; limit: number; cursor?: string },
    signal?: AbortSignal,
  ): Promise<MessagePage> {
    return this.client.fetchJson(
      { method: 'GET', path: '/messages', query, signal },
      messagePageSchema,
    );
  }

  getMessage(messageId: string, signal?: AbortSignal): Promise<Message> {
    return this.client.fetchJson(
      { method: 'GET', path: `/messages/${messageId}`, signal },
      messageSchema,
    );
  }

  /** Without `since`, resolves with the current cursor and no changes. */
  getChanges(since?: string, signal?: AbortSignal): Promise<Changes> {
    return this.client.fetchJson(
      {
        method: 'GET',
        path: '/changes',
        query: { since, folders: 'edited' },
        signal,
      },
      changesSchema,
    );
  }

  /** Resolves with null if the action was applied and the message is gone. */
  async postAction(
    { idempotencyKey, messageId, route, body }: ActionRequest,
    signal?: AbortSignal,
  ): Promise<MessageSummary | null> {
    const response = await this.client.sendRequest({
      method: 'POST',
      path: `/messages/${messageId}/${route}`,
      headers: { 'Idempotency-Key': idempotencyKey },
      body,
      signal,
    });
    return response.status === 204
      ? null
      : this.client.parseJson(response.body, messageSummarySchema);
  }

  async deleteMessage(messageId: string): Promise<void> {
    const path = `/messages/${messageId}`;
    await this.client.sendRequest({ method: 'DELETE', path });
  }

  sendMessage(request: SendRequest): Promise<Message> {
    return this.client.fetchJson(
      { method: 'POST', path: '/messages', body: request },
      messageSchema,
    );
  }

  /** Resolves with whether it was sent. If not, `messageId` is void for ever. */
  async settleMessage(messageId: string): Promise<boolean> {
    const { sent } = await this.client.fetchJson(
      { method: 'POST', path: `/messages/${messageId}/settle`, body: {} },
      settlementSchema,
    );
    return sent;
  }
}
