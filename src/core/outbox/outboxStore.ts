import { noop } from 'es-toolkit';

import { getStorageFailure } from '../../device/errors';
import {
  isEditable,
  type OutboxItem,
  type OutboxState,
} from '../../models/outbox';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { SerialQueue } from '../state/serialQueue';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import {
  getChangedRecords,
  getDeletionRecords,
  readOutbox,
  type StoredItem,
} from './outboxRecords';

export const INITIAL_OUTBOX_STATE: OutboxState = {
  items: new Map(),
  corruptDraftIds: [],
};

/** The item is gone, is being sent, or may have been delivered. */
export class DraftLockedError extends Error {
  override readonly name = 'DraftLockedError';

  constructor(draftId: string) {
    super(`The outbox item is not editable: draftId=${draftId}`);
  }
}

function createItem(stored: StoredItem, isPristine: boolean): OutboxItem {
  return {
    ...stored,
    isPristine,
    activity: null,
    uploadProgress: null,
    pendingFileCount: 0,
    saveFailure: null,
  };
}

/**
 * The items in memory and on disk. A change is published at once and written
 * afterwards, so a failing disk loses neither typed text nor a send's outcome.
 */
export class OutboxStore extends SnapshotPublisher<OutboxState> {
  private readonly writes = new SerialQueue();
  private readonly storedItems = new Map<string, StoredItem>();
  private readonly deletingDraftIds = new Set<string>();

  constructor(
    private readonly context: Pick<MailboxContext, 'vault' | 'serverClock'>,
  ) {
    super(INITIAL_OUTBOX_STATE);
  }

  async load(): Promise<void> {
    const { items, corruptDraftIds } = await readOutbox(this.context.vault);
    items.forEach(item => this.storedItems.set(item.draftId, item));
    this.publish({
      items: new Map(
        items.map(item => [item.draftId, createItem(item, false)]),
      ),
      corruptDraftIds,
    });
  }

  findItem(draftId: string): OutboxItem | undefined {
    return this.getSnapshot().items.get(draftId);
  }

  /** Throws `DraftLockedError`. */
  getEditableItem(draftId: string): OutboxItem {
    const item = this.findItem(draftId);
    if (!item || !isEditable(item) || this.deletingDraftIds.has(draftId)) {
      throw new DraftLockedError(draftId);
    }
    return item;
  }

  addItem(item: Omit<StoredItem, 'updatedAt'>): void {
    this.publishItem(
      createItem({ ...item, updatedAt: this.getTimestamp() }, true),
    );
  }

  /** Changes the item in memory only. Ignores an item that was deleted. */
  updateItem(draftId: string, changes: Partial<OutboxItem>): void {
    const item = this.findItem(draftId);
    if (item) {
      this.publishItem({ ...item, ...changes });
    }
  }

  /**
   * Publishes synchronously, and resolves once the change is on disk. Changes
   * made during a write are coalesced into the next one.
   */
  saveItem(draftId: string, changes: Partial<OutboxItem>): Promise<void> {
    const updatedAt = this.getTimestamp();
    this.updateItem(draftId, { ...changes, updatedAt, isPristine: false });
    return this.writes.run(() => this.writeItem(draftId));
  }

  /** Another failure shows in the item's `saveFailure`. */
  retryFailedWrites(): void {
    for (const { draftId, saveFailure } of this.getSnapshot().items.values()) {
      if (saveFailure) {
        this.writes.run(() => this.writeItem(draftId)).catch(noop);
      }
    }
  }

  /** The item stays visible, and locked, until it is deleted from disk. */
  async deleteItem(draftId: string): Promise<void> {
    this.deletingDraftIds.add(draftId);
    try {
      await this.writes.run(async () => {
        await this.context.vault.write(getDeletionRecords(draftId));
        this.storedItems.delete(draftId);
        const items = new Map(this.getSnapshot().items);
        items.delete(draftId);
        this.publish({ items, corruptDraftIds: this.omitCorruptId(draftId) });
      });
    } finally {
      this.deletingDraftIds.delete(draftId);
    }
  }

  /** Overwrites or deletes the unreadable record, which ends its notice. */
  async clearCorruptRecord(draftId: string): Promise<void> {
    if (!this.findItem(draftId)) {
      return this.deleteItem(draftId);
    }
    await this.writes.run(() => {
      this.storedItems.delete(draftId);
      return this.writeItem(draftId);
    });
    this.publish({ corruptDraftIds: this.omitCorruptId(draftId) });
  }

  waitForWrites(): Promise<void> {
    return this.writes.run(() => Promise.resolve());
  }

  private async writeItem(draftId: string): Promise<void> {
    const item = this.findItem(draftId);
    if (!item) {
      return;
    }
    try {
      await this.context.vault.write(
        getChangedRecords(item, this.storedItems.get(draftId)),
      );
    } catch (error) {
      // The state of the disk is uncertain, so the next write is a full one.
      this.storedItems.delete(draftId);
      this.updateItem(draftId, { saveFailure: getStorageFailure(error) });
      throw error;
    }
    this.storedItems.set(draftId, item);
    if (item.saveFailure) {
      this.updateItem(draftId, { saveFailure: null });
    }
    if (item.state === 'sent') {
      this.publish({ corruptDraftIds: this.omitCorruptId(draftId) });
    }
  }

  private publishItem(item: OutboxItem): void {
    this.publish({
      items: new Map(this.getSnapshot().items).set(item.draftId, item),
    });
  }

  private omitCorruptId(draftId: string): string[] {
    return this.getSnapshot().corruptDraftIds.filter(id => id !== draftId);
  }

  private getTimestamp(): string {
    return new Date(this.context.serverClock.getTime()).toISOString();
  }
}
