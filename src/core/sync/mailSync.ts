import { isEqual, noop } from 'es-toolkit';

import type { Unsubscribe } from '../../device/subscription';
import type { MailState } from '../../models/mail';
import { isAnswer } from '../../models/pendingAction';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import { MailActions } from './mailActions';
import { getFirstPageCursors } from './mailCache';
import { MailStore, type StoredMail } from './mailStore';
import { MessageContents } from './messageContents';
import { EMPTY_MESSAGE_INDEX } from './messageIndex';
import { OnlineEdits } from './onlineEdits';
import { SyncLoop } from './syncLoop';

export const INITIAL_MAIL_STATE: MailState = {
  isLoaded: false,
  folders: [],
  messages: EMPTY_MESSAGE_INDEX,
  incompleteFolderIds: [],
  pendingActions: [],
  pendingAnswers: [],
  notices: [],
  actionFailure: null,
  syncFailure: null,
  lastSyncAt: null,
};

function getIncompleteFolderIds({
  checkpoint,
  isFullyLoaded,
}: StoredMail): string[] {
  const isEveryFolderIncomplete = !isFullyLoaded || checkpoint.cursor === null;
  return Object.keys(
    isEveryFolderIncomplete
      ? getFirstPageCursors(checkpoint.folders)
      : checkpoint.pageCursors,
  );
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

/** One mailbox's mail: publishes what screens show, and groups its commands. */
export class MailSync extends SnapshotPublisher<MailState> {
  readonly actions: MailActions;
  readonly contents: MessageContents;
  readonly onlineEdits: OnlineEdits;
  private readonly store: MailStore;
  private readonly loop: SyncLoop;

  constructor(context: MailboxContext) {
    super(INITIAL_MAIL_STATE);
    this.store = new MailStore(context.vault);
    this.loop = new SyncLoop(context, this.store);
    this.actions = new MailActions(context, this.store, this.loop);
    this.contents = new MessageContents(context);
    this.onlineEdits = new OnlineEdits(
      context.mailApi,
      this.store,
      this.loop,
      this.contents,
    );
    this.store.subscribe(stored => this.publishStoredMail(stored));
    this.loop.subscribe(() => this.publish(this.getSyncStatus()));
  }

  /** Resolves when the first screen can render; older rows load behind it. */
  async load(): Promise<void> {
    await this.store.loadInitial();
    void this.store.loadRemaining();
  }

  start(): void {
    this.loop.start();
  }

  stop(): void {
    this.loop.stop();
    // A sync without changes writes nothing, so its time is stored only here.
    const { lastSyncAt } = this.getSnapshot();
    this.store
      .commit(({ checkpoint }) =>
        checkpoint.lastSyncAt === lastSyncAt
          ? null
          : { checkpoint: { lastSyncAt } },
      )
      .catch(noop);
  }

  /** Retries the queue and fetches changes. Failures show in the snapshot. */
  refresh(): Promise<void> {
    return this.loop.refresh();
  }

  /** Calls `listener` whenever a run ends with nothing left to fetch. */
  subscribeToCompletedRuns(listener: () => void): Unsubscribe {
    let notifiedRunCount = this.loop.getSnapshot().completedRunCount;
    return this.loop.subscribe(({ completedRunCount }) => {
      if (completedRunCount !== notifiedRunCount) {
        notifiedRunCount = completedRunCount;
        listener();
      }
    });
  }

  clearCache(): Promise<void> {
    return this.loop.interrupt(async () => {
      await this.contents.clearCache();
      await this.store.resetCache({ lastSyncAt: null });
      this.loop.clearLastSyncTime();
    });
  }

  close(): Promise<void> {
    this.loop.stop();
    return this.loop.interrupt(() => Promise.resolve());
  }

  private publishStoredMail(stored: StoredMail): void {
    const { view, actions, notices } = stored;
    const previous = this.getSnapshot();
    this.publish({
      ...this.getSyncStatus(),
      isLoaded: true,
      folders: keepIfEqual(previous.folders, view.folders),
      messages: view.messages,
      incompleteFolderIds: keepIfEqual(
        previous.incompleteFolderIds,
        getIncompleteFolderIds(stored),
      ),
      pendingActions: actions,
      pendingAnswers: keepIfEqual(
        previous.pendingAnswers,
        actions.filter(isAnswer),
      ),
      notices,
    });
  }

  private getSyncStatus(): Partial<MailState> {
    const { syncFailure, lastSyncAt } = this.loop.getSnapshot();
    return {
      syncFailure,
      actionFailure: this.loop.getFailedReplay()?.failure ?? null,
      lastSyncAt: lastSyncAt ?? this.store.getSnapshot().checkpoint.lastSyncAt,
    };
  }
}
