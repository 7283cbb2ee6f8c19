import type { Attachment } from '@siegelpost/contract';
import { isEqual, noop } from 'es-toolkit';

import type { Unsubscribe } from '../../device/subscription';
import {
  type FileCheck,
  getOutboxStatus,
  type OutboxItem,
  type OutboxState,
} from '../../models/outbox';
import type { OutgoingFiles } from '../attachments/outgoingFiles';
import type { MailboxContext } from '../mailbox/mailboxContext';
import type { SnapshotSource } from '../state/snapshotPublisher';
import type { MailSync } from '../sync/mailSync';
import { DraftFiles } from './draftFiles';
import { Drafts } from './drafts';
import { getHashes, readSentHashes, retainSentHashes } from './outboxRecords';
import { OutboxStore } from './outboxStore';
import { Sender } from './sender';

/** One mailbox's drafts and sends: publishes them, and groups their commands. */
export class Outbox implements SnapshotSource<OutboxState> {
  readonly drafts: Drafts;
  readonly files: DraftFiles;
  readonly sender: Sender;
  private readonly store: OutboxStore;

  constructor(
    private readonly context: MailboxContext,
    sync: MailSync,
    private readonly outgoingFiles: OutgoingFiles,
  ) {
    const store = new OutboxStore(context);
    this.store = store;
    this.drafts = new Drafts(store, outgoingFiles);
    this.files = new DraftFiles(store, outgoingFiles, context.session);
    this.sender = new Sender({ context, sync, outgoingFiles, store });
  }

  getSnapshot(): OutboxState {
    return this.store.getSnapshot();
  }

  subscribe(listener: (snapshot: OutboxState) => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  async load(): Promise<void> {
    await this.store.load();
    // Best effort: a file that no draft lists only takes up space.
    await this.outgoingFiles
      .retainFiles(this.listItems().flatMap(item => item.attachments))
      .catch(noop);
  }

  /** Never posts a message, and never rejects. */
  async settleUnknownItems(): Promise<void> {
    await Promise.all(
      this.listItems()
        .filter(item => getOutboxStatus(item) === 'unknown')
        .map(item => this.sender.settleItem(item.draftId)),
    );
  }

  dismissCorruptDraft(draftId: string): Promise<void> {
    return this.store.clearCorruptRecord(draftId);
  }

  async checkSentFiles(
    messageId: string,
    deliveredFiles: readonly Attachment[],
  ): Promise<FileCheck> {
    // The item in memory has the hashes even if they are not written yet.
    const item = this.listItems().find(({ id }) => id === messageId);
    const attachedHashes = item
      ? getHashes(item.attachments)
      : await readSentHashes(this.context.vault, messageId);
    if (!attachedHashes?.length) {
      return 'unchecked';
    }
    return isEqual(attachedHashes, getHashes(deliveredFiles))
      ? 'match'
      : 'mismatch';
  }

  /** Deletes the file hashes of every message for which `hasMessage` is false. */
  retainMessages(hasMessage: (messageId: string) => boolean): Promise<void> {
    return retainSentHashes(this.context.vault, hasMessage);
  }

  retryFailedWrites(): void {
    this.store.retryFailedWrites();
  }

  async close(): Promise<void> {
    await this.sender.close();
    await this.files.waitForSealing();
    await this.store.waitForWrites();
  }

  private listItems(): OutboxItem[] {
    return [...this.getSnapshot().items.values()];
  }
}
