import type { Folder, MessageSummary } from '@siegelpost/contract';
import { chunk, isEqual, orderBy, partition } from 'es-toolkit';

import type { MessageIndex } from '../../models/mail';
import type { Vault, VaultRecords } from '../vault/vault';
import {
  type BucketInfo,
  MessageBuckets,
  updateManifest,
} from './messageBuckets';
import {
  createMessageChanges,
  EMPTY_MESSAGE_INDEX,
  type MessageChanges,
  updateMessageIndex,
} from './messageIndex';

const KEY_PREFIX = 'cache/mail/';
const CHECKPOINT_KEY = `${KEY_PREFIX}checkpoint`;
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const INITIAL_BUCKET_COUNT = 4;
const MIN_BUCKETS_PER_BATCH = 10;

/** How far the cache has followed the backend. */
export interface Checkpoint {
  cursor: string | null;
  folders: readonly Folder[];
  /** The next page of each folder that is not fully loaded; null is the first. */
  pageCursors: Record<string, string | null>;
  lastSyncAt: string | null;
}

export interface CacheUpdate {
  checkpoint?: Partial<Checkpoint>;
  messages?: MessageChanges;
}

const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: null,
  folders: [],
  pageCursors: {},
  lastSyncAt: null,
};

function getBucketKey(bucketId: number): string {
  return `${KEY_PREFIX}bucket/${bucketId}`;
}

export function getFirstPageCursors(
  folders: readonly Folder[],
): Checkpoint['pageCursors'] {
  return Object.fromEntries(
    folders
      .filter(folder => folder.type !== 'drafts')
      .map(folder => [folder.id, null]),
  );
}

/**
 * The backend's last known state, in memory and in the vault. Memory changes
 * only after a successful write. `MailStore` serializes all calls.
 */
export class MailCache {
  checkpoint: Checkpoint = EMPTY_CHECKPOINT;
  messages: MessageIndex = EMPTY_MESSAGE_INDEX;
  private buckets = new MessageBuckets();
  private manifest: readonly BucketInfo[] = [];
  private unloadedBatches: BucketInfo[][] = [];
  private corruptBucketIds: number[] = [];

  constructor(private readonly vault: Vault) {}

  isFullyLoaded(): boolean {
    return this.unloadedBatches.length === 0;
  }

  getBucketId(messageId: string): number | undefined {
    return this.buckets.getBucketId(messageId);
  }

  /** Reads what the first screen needs; `loadNextBatch` reads the rest. */
  async loadInitial(requiredBucketIds: ReadonlySet<number>): Promise<void> {
    const checkpoint = await this.readRecord<Checkpoint>(CHECKPOINT_KEY);
    const manifest = await this.readRecord<BucketInfo[]>(MANIFEST_KEY);
    if (!checkpoint || !manifest) {
      // Without a cursor, the next sync replaces whatever rows remain.
      this.checkpoint = { ...EMPTY_CHECKPOINT, ...checkpoint, cursor: null };
      return;
    }
    this.checkpoint = checkpoint;
    this.manifest = manifest;
    const [initialBuckets, laterBuckets] = partition(
      orderBy(manifest, ['newestSentAt'], ['desc']),
      (bucket, index) =>
        index < INITIAL_BUCKET_COUNT ||
        bucket.hasOpenReceipt ||
        requiredBucketIds.has(bucket.id),
    );
    // Each batch applies the whole queue again, so batches grow with the queue.
    const batchSize = Math.max(MIN_BUCKETS_PER_BATCH, requiredBucketIds.size);
    this.unloadedBatches = chunk(laterBuckets, batchSize);
    await this.loadBuckets(initialBuckets);
  }

  async loadNextBatch(): Promise<void> {
    await this.loadBuckets(this.unloadedBatches[0] ?? []);
    this.unloadedBatches.shift();
  }

  /** Writes `update` and `otherRecords` in one transaction. */
  async applyUpdate(
    update: CacheUpdate,
    otherRecords: VaultRecords = {},
  ): Promise<void> {
    const changes = this.omitUnchangedRows(update.messages);
    const contents = new Map([
      ...this.corruptBucketIds.map(id => [id, []] as const),
      ...this.buckets.planChanges(changes),
    ]);
    const checkpoint = { ...this.checkpoint, ...update.checkpoint };
    const manifest = updateManifest(this.manifest, contents);

    const records: VaultRecords = {
      ...otherRecords,
      [CHECKPOINT_KEY]: checkpoint,
    };
    contents.forEach((rows, bucketId) => {
      records[getBucketKey(bucketId)] = rows.length > 0 ? rows : null;
    });
    if (manifest !== this.manifest) {
      records[MANIFEST_KEY] = manifest;
    }
    await this.vault.write(records);

    this.checkpoint = checkpoint;
    this.manifest = manifest;
    this.corruptBucketIds = [];
    this.buckets.setContents(contents);
    this.messages = updateMessageIndex(this.messages, changes);
  }

  /** Drops every row and stores the new checkpoint in one transaction. */
  async reset(checkpoint: Checkpoint): Promise<void> {
    await this.vault.write({
      ...(await this.vault.listDeletions(KEY_PREFIX)),
      [CHECKPOINT_KEY]: checkpoint,
      [MANIFEST_KEY]: [],
    });
    this.checkpoint = checkpoint;
    this.messages = EMPTY_MESSAGE_INDEX;
    this.buckets = new MessageBuckets();
    this.manifest = [];
    this.unloadedBatches = [];
    this.corruptBucketIds = [];
  }

  /** The change feed repeats the rows that action responses already stored. */
  private omitUnchangedRows(
    changes: MessageChanges = new Map(),
  ): MessageChanges {
    return new Map(
      [...changes].filter(
        ([id, row]) => !isEqual(row, this.messages.byId.get(id) ?? null),
      ),
    );
  }

  private async loadBuckets(infos: readonly BucketInfo[]): Promise<void> {
    const contents = new Map<number, MessageSummary[]>();
    for (const { id } of infos) {
      const rows = await this.readRecord<MessageSummary[]>(getBucketKey(id));
      if (rows) {
        contents.set(id, rows);
      } else {
        // The lost rows can belong to any folder, so all are listed again.
        this.corruptBucketIds.push(id);
        const pageCursors = getFirstPageCursors(this.checkpoint.folders);
        this.checkpoint = { ...this.checkpoint, pageCursors };
      }
    }
    this.buckets.setContents(contents);
    this.messages = updateMessageIndex(
      this.messages,
      createMessageChanges([...contents.values()].flat()),
    );
  }

  /** An unreadable cache record counts as absent and is fetched again. */
  private readRecord<Value extends object>(key: string): Promise<Value | null> {
    return this.vault.read<Value>(key).catch(() => null);
  }
}
