import type { Folder } from '@siegelpost/contract';

import type { MessageIndex } from '../../models/mail';
import type { ActionNotice, PendingAction } from '../../models/pendingAction';
import { SerialQueue } from '../state/serialQueue';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import type { Vault } from '../vault/vault';
import { ActionQueue, getQueueRecords, type QueueUpdate } from './actionQueue';
import { applyPendingActions, type MailView } from './applyPendingActions';
import { type CacheUpdate, type Checkpoint, MailCache } from './mailCache';

export interface StoredMail {
  checkpoint: Checkpoint;
  messages: MessageIndex;
  isFullyLoaded: boolean;
  actions: readonly PendingAction[];
  notices: readonly ActionNotice[];
  /** `checkpoint.folders` and `messages`, with `actions` applied. */
  view: MailView;
}

interface MailTransaction extends CacheUpdate {
  queue?: QueueUpdate;
}

function getStoredMail(
  cache: MailCache,
  { actions, notices }: ActionQueue,
  previousView?: MailView,
): StoredMail {
  const { checkpoint, messages } = cache;
  const source = { folders: checkpoint.folders, messages, actions };
  return {
    checkpoint,
    messages,
    isFullyLoaded: cache.isFullyLoaded(),
    actions,
    notices,
    view: applyPendingActions(source, previousView),
  };
}

/**
 * Transactions over the cache and the action queue. They run one at a time,
 * see the latest state, and are on disk before they are published.
 */
export class MailStore extends SnapshotPublisher<StoredMail> {
  private readonly cache: MailCache;
  private readonly queue: ActionQueue;
  private readonly transactions = new SerialQueue();

  constructor(private readonly vault: Vault) {
    const cache = new MailCache(vault);
    const queue = new ActionQueue(vault);
    super(getStoredMail(cache, queue));
    this.cache = cache;
    this.queue = queue;
  }

  loadInitial(): Promise<void> {
    return this.runTransaction(async () => {
      await this.queue.load();
      await this.cache.loadInitial(this.queue.getBucketIds());
    });
  }

  /** Loads in batches, so that an action can be stored between two of them. */
  async loadRemaining(): Promise<void> {
    while (!this.cache.isFullyLoaded()) {
      await this.runTransaction(() => this.cache.loadNextBatch());
    }
  }

  /** Adds or replaces the actions that `getActions` derives from the state. */
  saveActions(
    getActions: (state: StoredMail) => readonly PendingAction[],
  ): Promise<void> {
    return this.runTransaction(() =>
      this.writeQueue(
        new Map(
          getActions(this.getSnapshot()).map(action => {
            const bucketId = this.cache.getBucketId(action.messageId);
            return [action.id, { type: 'pending', action, bucketId }];
          }),
        ),
      ),
    );
  }

  /** Deletes pending actions or notices. */
  deleteQueueRecords(ids: readonly string[]): Promise<void> {
    const update = new Map(ids.map(id => [id, null]));
    return this.runTransaction(() => this.writeQueue(update));
  }

  /** `getTransaction` returns null to write nothing. */
  async commit(
    getTransaction: (state: StoredMail) => MailTransaction | null,
  ): Promise<void> {
    // An update must find the bucket of every message that it replaces.
    await this.loadRemaining();
    await this.runTransaction(async () => {
      const transaction = getTransaction(this.getSnapshot());
      if (transaction) {
        const queueUpdate: QueueUpdate = transaction.queue ?? new Map();
        await this.cache.applyUpdate(transaction, getQueueRecords(queueUpdate));
        this.queue.applyUpdate(queueUpdate);
      }
    });
  }

  /** Unlike `commit`, it does not wait until every row is loaded. */
  saveFolders(update: (folders: readonly Folder[]) => Folder[]): Promise<void> {
    return this.runTransaction(() => {
      const folders = update(this.cache.checkpoint.folders);
      return this.cache.applyUpdate({ checkpoint: { folders } });
    });
  }

  /** Drops rows, cursor and page cursors; keeps folders unless replaced. */
  resetCache(checkpoint: Partial<Checkpoint> = {}): Promise<void> {
    return this.runTransaction(() =>
      this.cache.reset({
        ...this.cache.checkpoint,
        cursor: null,
        pageCursors: {},
        ...checkpoint,
      }),
    );
  }

  private async writeQueue(update: QueueUpdate): Promise<void> {
    await this.vault.write(getQueueRecords(update));
    this.queue.applyUpdate(update);
  }

  private runTransaction(task: () => Promise<void>): Promise<void> {
    return this.transactions.run(async () => {
      await task();
      const { view } = this.getSnapshot();
      this.publish(getStoredMail(this.cache, this.queue, view));
    });
  }
}
