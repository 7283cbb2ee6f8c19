import { createCipheriv, randomBytes } from 'node:crypto';

import type {
  Message,
  MessagePage,
  SendRequest,
  TransferCode,
} from '@siegelpost/contract';
import { once } from 'es-toolkit';

import { HOUR_MS } from '../../src/constants/time';
import type { Credentials } from '../certificates/certificates';
import { createPkcs12 } from '../certificates/pkcs12';
import { TestMailbox } from '../client/testMailbox';
import type { TestLogin } from '../controlProtocol';
import type { SampleFile } from '../samples/sampleFile';

export type MailFields = Partial<SendRequest> & { files?: SampleFile[] };

type MessageAction = 'move' | 'trash' | 'read' | 'ack/confirm' | 'ack/reject';

/** Seals `bytes` as the transfer page does: IV, AES-256-GCM output, tag. */
function sealBytes(bytes: Buffer, key: Buffer): Buffer {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  const output = Buffer.concat([cipher.update(bytes), cipher.final()]);
  return Buffer.concat([iv, output, cipher.getAuthTag()]);
}

/** An API client for a mailbox that can also be set up in the app. */
export class DevMailbox extends TestMailbox {
  readonly name: string;
  readonly certificatePin: string;

  readonly getCertificateFile = once(() =>
    createPkcs12(this.credentials, this.certificatePin),
  );

  constructor(
    backendUrl: string,
    login: Omit<TestLogin, 'description'>,
    credentials: Credentials,
  ) {
    super(backendUrl, login.safeId, credentials);
    this.name = login.name;
    this.certificatePin = login.certificatePin;
  }

  /** Resolves with the text of the QR code. */
  async createTransferCode({ isExpired = false } = {}): Promise<string> {
    const key = randomBytes(32);
    const sealedFile = sealBytes(this.getCertificateFile(), key);
    const transfer = await this.fetchJson<{ id: string; expiresAt: string }>(
      'POST',
      '/transfers',
      { safeId: this.safeId, ciphertext: sealedFile.toString('base64') },
    );
    const code: TransferCode = {
      type: 'siegelpost-transfer',
      version: 1,
      safeId: this.safeId,
      transferId: transfer.id,
      key: key.toString('base64'),
      expiresAt: isExpired
        ? new Date(Date.parse(transfer.expiresAt) - HOUR_MS).toISOString()
        : transfer.expiresAt,
    };
    return JSON.stringify(code);
  }

  async sendMail(
    recipients: { safeId: string }[],
    { files = [], ...fields }: MailFields = {},
  ): Promise<Message> {
    const attachments: SendRequest['attachments'] = [];
    for (const { name, mimeType, buffer } of files) {
      attachments.push(await this.uploadFile(buffer, name, mimeType));
    }
    return this.sendMessage(recipients, { attachments, ...fields });
  }

  /** Sends one after the other, so the last index is the newest message. */
  async sendManyMails(
    recipient: { safeId: string },
    messageCount: number,
    getFields: (index: number) => MailFields,
  ): Promise<void> {
    for (let index = 0; index < messageCount; index++) {
      await this.sendMail([recipient], getFields(index));
    }
  }

  /** Searches the newest 1,000 messages of every folder. */
  async findMessage(subject: string): Promise<Message> {
    for (const folder of await this.listFolders()) {
      const { messages } = await this.fetchJson<MessagePage>(
        'GET',
        `/messages?folder=${folder.id}&limit=1000`,
      );
      const summary = messages.find(message => message.subject === subject);
      if (summary) {
        return this.getMessage(summary.id);
      }
    }
    throw new Error(`${this.name} has no message with subject=${subject}`);
  }

  async applyAction(
    messageId: string,
    action: MessageAction,
    body: object = {},
  ): Promise<void> {
    await this.fetchJson('POST', `/messages/${messageId}/${action}`, body);
  }
}
