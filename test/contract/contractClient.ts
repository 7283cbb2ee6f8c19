import { randomBytes, randomUUID } from 'node:crypto';

import type {
  FolderType,
  Message,
  MessageSummary,
  SendRequest,
} from '@siegelpost/contract';

import type { ActionRequest, MailApi } from '../../src/core/api/mailApi';
import {
  createAppContext,
  createMailboxContext,
  type MailboxContext,
} from '../../src/core/mailbox/mailboxContext';
import { FakeDevice } from '../fakes/device/fakeDevice';
import type { MailboxFixture } from '../fakes/server/fixtures';
import type { ContractBackend, ManagedMailbox } from './contractBackends';

/** A new mailbox, reached through the app's own API client. */
export class ContractClient {
  readonly safeId: string;
  readonly api: MailApi;

  private constructor(
    readonly mailbox: ManagedMailbox,
    readonly context: MailboxContext,
  ) {
    this.safeId = mailbox.safeId;
    this.api = context.mailApi;
  }

  static async create(
    backend: ContractBackend,
    fixture: MailboxFixture,
  ): Promise<ContractClient> {
    const safeId = `${fixture.safeId}.${randomUUID()}`;
    const mailbox = await backend.createMailbox({ ...fixture, safeId });
    const { services } = new FakeDevice(backend.server);
    const context = createMailboxContext(createAppContext(services), {
      accountId: randomUUID(),
      safeId,
      dataKey: randomBytes(32),
      createProof: mailbox.createProof,
    });
    return new ContractClient(mailbox, context);
  }

  async getFolderId(type: FolderType): Promise<string> {
    const folders = await this.api.listFolders();
    return folders.find(folder => folder.type === type)!.id;
  }

  async listMessages(type: FolderType): Promise<MessageSummary[]> {
    const folder = await this.getFolderId(type);
    return (await this.api.listMessages({ folder, limit: 100 })).messages;
  }

  sendMessage(
    recipients: { safeId: string }[],
    fields: Partial<SendRequest> = {},
  ): Promise<Message> {
    return this.api.sendMessage({
      id: randomUUID(),
      recipients: recipients.map(({ safeId }) => ({ safeId })),
      subject: 'Urteil',
      body: 'Anbei das Urteil.',
      attachments: [],
      ...fields,
    });
  }

  /** Resolves with this mailbox's copy. */
  async receiveMessage(
    sender: ContractClient,
    fields?: Partial<SendRequest>,
  ): Promise<Message> {
    const { cursor } = await this.api.getChanges();
    await sender.sendMessage([this], fields);
    const { messages } = await this.api.getChanges(cursor);
    return this.api.getMessage(messages[0]!.id);
  }

  postAction(
    messageId: string,
    route: ActionRequest['route'],
    body: object = {},
    idempotencyKey: string = randomUUID(),
  ): Promise<MessageSummary | null> {
    return this.api.postAction({ messageId, route, body, idempotencyKey });
  }

  async deleteMessage(messageId: string): Promise<void> {
    await this.postAction(messageId, 'trash');
    await this.api.deleteMessage(messageId);
  }
}
