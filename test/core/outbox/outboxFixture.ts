import type { Message } from '@siegelpost/contract';

import type { Mailbox } from '../../../src/core/mailbox/mailbox';
import type { Outbox } from '../../../src/core/outbox/outbox';
import {
  type AttachResult,
  type Draft,
  getOutboxStatus,
  type OutboxItem,
  type OutboxStatus,
  type SendOutcome,
} from '../../../src/models/outbox';
import { type FileFixture, getFixtureBytes } from '../../fakes/fileFixture';
import { createFakes } from '../../support/testContext';
import { openMailbox } from '../../support/testMailbox';
import { flushPromises } from '../../support/waiting';

export const SEND_ROUTE = 'POST /messages';
export const SETTLE_ROUTE = 'POST /messages/:id/settle';
export const UPLOAD_ROUTE = 'POST /attachments';

/** The lawyer's started mailbox, with one stored draft to the court. */
export class OutboxFixture {
  private readonly fakes = createFakes();
  readonly server = this.fakes.server;
  readonly device = this.fakes.device;
  mailbox!: Mailbox;
  draftId!: string;

  static async create(): Promise<OutboxFixture> {
    const fixture = new OutboxFixture();
    await fixture.restartApp();
    fixture.draftId = await fixture.storeDraft({});
    return fixture;
  }

  get outbox(): Outbox {
    return this.mailbox.outbox;
  }

  async restartApp(): Promise<void> {
    this.device.restartApp();
    this.mailbox = await openMailbox(this.device, this.server.lawyer);
    this.mailbox.start();
    await flushPromises();
  }

  async storeDraft(draft: Partial<Draft>): Promise<string> {
    const recipients = [this.server.court.getRecipient()];
    const draftId = this.outbox.drafts.createDraft({
      draft: { recipients, subject: 'Berufung', ...draft },
    });
    await this.outbox.drafts.saveDraft(draftId);
    return draftId;
  }

  attachFiles(fixtures: FileFixture[]): Promise<AttachResult> {
    const files = fixtures.map(fixture => ({
      ...this.device.files.addSystemCopy(fixture),
      sizeBytes: getFixtureBytes(fixture).length,
    }));
    return this.outbox.files.attachFiles(this.draftId, files);
  }

  sendDraft(): Promise<SendOutcome> {
    return this.outbox.sender.sendDraft(this.draftId);
  }

  findItem(draftId = this.draftId): OutboxItem | undefined {
    return this.outbox.getSnapshot().items.get(draftId);
  }

  getItem(): OutboxItem {
    const item = this.findItem();
    if (!item) {
      throw new Error(`No outbox item: draftId=${this.draftId}`);
    }
    return item;
  }

  getStatus(): OutboxStatus {
    return getOutboxStatus(this.getItem());
  }

  listFileNames(): string[] {
    return this.getItem().attachments.map(file => file.fileName);
  }

  listCourtMessages(): Message[] {
    return [...this.server.court.messages.values()];
  }

  listSealedPaths(): string[] {
    return [...this.device.files.getContents('/persistent').keys()];
  }
}
