import type { DirectoryEntry } from '@siegelpost/contract';
import { noop, uniqBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { Draft, DraftRecipient, DraftTemplate } from '../../models/outbox';
import type { OutgoingFiles } from '../attachments/outgoingFiles';
import type { OutboxStore } from './outboxStore';

export const EMPTY_DRAFT: Draft = {
  recipients: [],
  subject: '',
  body: '',
  ownReference: '',
  otherReference: '',
  requestAck: false,
};

export function createRecipient(entry: DirectoryEntry): DraftRecipient {
  const { safeId, name, kind, city } = entry;
  return { safeId, displayName: name, kind, city };
}

/**
 * Edits the fields of drafts. An edit applies synchronously or throws
 * `DraftLockedError`; a failed write shows in the item's `saveFailure`.
 */
export class Drafts {
  constructor(
    private readonly store: OutboxStore,
    private readonly outgoingFiles: OutgoingFiles,
  ) {}

  /** Returns the draft id. The item is written with its first change. */
  createDraft({ draft, attachments = [], origin }: DraftTemplate): string {
    const draftId = createUuid();
    this.store.addItem({
      draftId,
      id: createUuid(),
      state: 'queued',
      error: null,
      draft: { ...EMPTY_DRAFT, ...draft },
      attachments,
      origin: origin ?? null,
    });
    return draftId;
  }

  updateDraft(draftId: string, changes: Partial<Draft>): void {
    const { draft } = this.store.getEditableItem(draftId);
    this.store
      .saveItem(draftId, { draft: { ...draft, ...changes } })
      .catch(noop);
  }

  addRecipients(draftId: string, entries: readonly DirectoryEntry[]): void {
    const { recipients } = this.store.getEditableItem(draftId).draft;
    this.updateDraft(draftId, {
      recipients: uniqBy(
        [...recipients, ...entries.map(createRecipient)],
        recipient => recipient.safeId,
      ),
    });
  }

  removeRecipient(draftId: string, safeId: string): void {
    const { recipients } = this.store.getEditableItem(draftId).draft;
    this.updateDraft(draftId, {
      recipients: recipients.filter(recipient => recipient.safeId !== safeId),
    });
  }

  /** Resolves once the whole draft is on disk; rejects with `StorageError`. */
  saveDraft(draftId: string): Promise<void> {
    return this.store.saveItem(draftId, {});
  }

  /** Rejects with `StorageError` and keeps the draft if the write fails. */
  async discardDraft(draftId: string): Promise<void> {
    const { attachments } = this.store.getEditableItem(draftId);
    await this.store.deleteItem(draftId);
    // Best effort: the next start sweeps files that no draft lists.
    await this.outgoingFiles.removeFiles(attachments).catch(noop);
  }
}
