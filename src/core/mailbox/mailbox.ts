import type { Unsubscribe } from '../../device/subscription';
import type { MailboxSession } from '../api/mailboxSession';
import { AttachmentCache } from '../attachments/attachmentCache';
import { OutgoingFiles } from '../attachments/outgoingFiles';
import { Directory } from '../directory/directory';
import { Outbox } from '../outbox/outbox';
import { MailSync } from '../sync/mailSync';
import {
  type AppContext,
  createMailboxContext,
  type MailboxContext,
  type MailboxCredentials,
} from './mailboxContext';
import { Prefetcher } from './prefetcher';

/** Composes the modules of one mailbox and owns their life cycle. */
export class Mailbox {
  readonly context: MailboxContext;
  readonly session: MailboxSession;
  readonly sync: MailSync;
  readonly attachments: AttachmentCache;
  readonly outgoingFiles: OutgoingFiles;
  readonly directory: Directory;
  readonly outbox: Outbox;
  private readonly prefetcher: Prefetcher;
  private subscriptions: Unsubscribe[] = [];

  constructor(appContext: AppContext, credentials: MailboxCredentials) {
    const context = createMailboxContext(appContext, credentials);
    this.context = context;
    this.session = context.session;
    this.sync = new MailSync(context);
    this.attachments = new AttachmentCache(context);
    this.outgoingFiles = new OutgoingFiles(context);
    this.directory = new Directory(context, this.sync);
    this.outbox = new Outbox(context, this.sync, this.outgoingFiles);
    this.prefetcher = new Prefetcher(
      context,
      this.sync,
      this.attachments,
      this.outbox,
    );
  }

  /** Reads from disk only. */
  async load(): Promise<void> {
    await this.sync.load();
    await this.attachments.load();
    await this.outbox.load();
    await this.directory.load();
  }

  /** Call while the app is unlocked and in the foreground. Idempotent. */
  start(): void {
    if (this.subscriptions.length > 0) {
      return;
    }
    this.subscriptions = [
      this.context.services.network.subscribe(isConnected => {
        if (isConnected) {
          void this.outbox.settleUnknownItems();
          void this.sync.refresh();
        }
      }),
      this.sync.subscribeToCompletedRuns(() => {
        void this.outbox.settleUnknownItems();
        void this.directory.refreshCourts();
        this.prefetcher.requestPass();
      }),
    ];
    void this.outbox.settleUnknownItems();
    this.sync.start();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.outbox.retryFailedWrites();
    this.sync.stop();
    void this.prefetcher.cancel();
  }

  async getCacheSizeBytes(): Promise<number> {
    const recordBytes = await this.context.vault.getSizeBytes('cache/');
    return recordBytes + (await this.attachments.getSizeBytes());
  }

  /** Keeps drafts, their files, pending actions, notices and favourites. */
  async clearCache(): Promise<void> {
    await this.prefetcher.cancel();
    // Files go first: on a full disk they free the space that a write needs.
    await this.attachments.clearCache();
    await this.sync.clearCache();
  }

  /** Ends the session. Once this resolves, the mailbox writes nothing more. */
  async close(): Promise<void> {
    this.stop();
    this.session.close();
    await this.prefetcher.cancel();
    await this.sync.close();
    await this.outbox.close();
    await this.attachments.close();
    await this.context.vault.close();
  }
}
