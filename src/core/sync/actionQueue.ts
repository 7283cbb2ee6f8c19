import { sortBy, zip } from 'es-toolkit';

import type {
  ActionNotice,
  PendingAction,
  RefusalNotice,
} from '../../models/pendingAction';
import {
  CorruptRecordError,
  type Vault,
  type VaultRecords,
} from '../vault/vault';

const KEY_PREFIX = 'action/';

interface PendingRecord {
  type: 'pending';
  action: PendingAction;
  /** Lets a restart load the message's bucket before the first screen. */
  bucketId?: number;
}

/** New records by action id; null deletes the record. */
export type QueueUpdate = ReadonlyMap<
  string,
  PendingRecord | RefusalNotice | null
>;

export function getQueueRecords(update: QueueUpdate): VaultRecords {
  return Object.fromEntries(
    [...update].map(([id, record]) => [KEY_PREFIX + id, record]),
  );
}

/**
 * Pending actions and the notices that replace refused ones. Each is a vault
 * record of its own, so that a corrupt row affects a single action.
 */
export class ActionQueue {
  actions: readonly PendingAction[] = [];
  notices: readonly ActionNotice[] = [];
  private readonly records = new Map<string, PendingRecord | ActionNotice>();

  constructor(private readonly vault: Vault) {}

  async load(): Promise<void> {
    const keys = await this.vault.listKeys(KEY_PREFIX);
    const records = await this.vault.readMany<PendingRecord | RefusalNotice>(
      keys,
    );
    for (const [key, record] of zip(keys, records)) {
      const id = key.slice(KEY_PREFIX.length);
      if (record instanceof CorruptRecordError) {
        this.records.set(id, { type: 'corrupt', id });
      } else if (record) {
        this.records.set(id, record);
      }
    }
    this.rebuildLists();
  }

  getBucketIds(): Set<number> {
    return new Set(
      this.getPendingRecords().flatMap(record => record.bucketId ?? []),
    );
  }

  /** Call after `getQueueRecords(update)` is written. */
  applyUpdate(update: QueueUpdate): void {
    if (update.size === 0) {
      return;
    }
    for (const [id, record] of update) {
      if (record) {
        this.records.set(id, record);
      } else {
        this.records.delete(id);
      }
    }
    this.rebuildLists();
  }

  private getPendingRecords(): PendingRecord[] {
    return [...this.records.values()].filter(
      record => record.type === 'pending',
    );
  }

  private rebuildLists(): void {
    this.actions = sortBy(
      this.getPendingRecords().map(record => record.action),
      ['sequenceNumber'],
    );
    this.notices = [...this.records.values()].filter(
      record => record.type !== 'pending',
    );
  }
}
