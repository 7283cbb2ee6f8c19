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

type QueueRecord = PendingRecord | ActionNotice;

type QueueEntry = [id: string, record: QueueRecord | null];

/** New records by action id; null deletes the record. */
export type QueueUpdate = ReadonlyMap<
  string,
  PendingRecord | RefusalNotice | null
>;

function getSequenceNumber(record: QueueRecord | null): number {
  return record?.type === 'pending' ? record.action.sequenceNumber : 0;
}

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
  /** In sequence order: a `Map` appends new keys and keeps replaced ones in place. */
  private readonly records = new Map<string, QueueRecord>();

  constructor(private readonly vault: Vault) {}

  async load(): Promise<void> {
    const keys = await this.vault.listKeys(KEY_PREFIX);
    const records = await this.vault.readMany<PendingRecord | RefusalNotice>(
      keys,
    );
    const entries = zip(keys, records).map(([key, record]): QueueEntry => {
      const id = key.slice(KEY_PREFIX.length);
      const isCorrupt = record instanceof CorruptRecordError;
      return [id, isCorrupt ? { type: 'corrupt', id } : record];
    });
    this.setRecords(
      sortBy(entries, [([, record]) => getSequenceNumber(record)]),
    );
  }

  getBucketIds(): Set<number> {
    return new Set(
      this.getPendingRecords().flatMap(record => record.bucketId ?? []),
    );
  }

  /** Call after `getQueueRecords(update)` is written. */
  applyUpdate(update: QueueUpdate): void {
    if (update.size > 0) {
      this.setRecords(update);
    }
  }

  private setRecords(entries: Iterable<QueueEntry>): void {
    for (const [id, record] of entries) {
      if (record) {
        this.records.set(id, record);
      } else {
        this.records.delete(id);
      }
    }
    this.actions = this.getPendingRecords().map(record => record.action);
    this.notices = [...this.records.values()].filter(
      record => record.type !== 'pending',
    );
  }

  private getPendingRecords(): PendingRecord[] {
    return [...this.records.values()].filter(
      record => record.type === 'pending',
    );
  }
}
