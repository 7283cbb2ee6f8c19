import type { CancelTimer } from '../../device/clock';
import type { SyncFailure } from '../../models/mail';
import { AuthenticationError } from '../api/errors';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { CancelledError } from '../state/cancellation';
import { SerialQueue } from '../state/serialQueue';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import type { MailStore } from './mailStore';
import { replayActions } from './replayActions';
import {
  getRetryDelayMs,
  getSyncFailure,
  SYNC_INTERVAL_MS,
} from './syncFailure';
import {
  fetchChanges,
  initializeCache,
  loadNextPages,
  type StepContext,
} from './syncSteps';

interface FailedReplay {
  actionId: string | undefined;
  failure: SyncFailure;
  failureCount: number;
}

export interface SyncStatus {
  failedReplay: FailedReplay | null;
  syncFailure: SyncFailure | null;
  lastSyncAt: string | null;
  /** Increases whenever a run ends with nothing left to fetch. */
  completedRunCount: number;
}

/**
 * The only writer of the backend's state into the store. It takes one step at
 * a time, so that an older response never overwrites a newer one.
 */
export class SyncLoop extends SnapshotPublisher<SyncStatus> {
  private readonly steps = new SerialQueue();
  private stepController = new AbortController();
  private isStarted = false;
  private isRunning = false;
  /** A request that arrives during a failing step still gets its own attempt. */
  private isRunRequested = false;
  private needsChanges = false;
  private failedRunCount = 0;
  /** Monotonic time before which the failed action is not replayed. */
  private nextReplayTime = 0;
  private cancelTimer: CancelTimer | null = null;
  private refreshResolvers: (() => void)[] = [];

  constructor(
    private readonly context: MailboxContext,
    private readonly store: MailStore,
  ) {
    super({
      failedReplay: null,
      syncFailure: null,
      lastSyncAt: null,
      completedRunCount: 0,
    });
  }

  start(): void {
    this.isStarted = true;
    void this.refresh();
  }

  /** Lets the current run finish, so that a last answer still leaves. */
  stop(): void {
    this.isStarted = false;
    this.cancelTimer?.();
  }

  /** Skips the back-off. Resolves once changes are fetched or the run fails. */
  refresh(): Promise<void> {
    this.nextReplayTime = 0;
    return new Promise(resolve => {
      this.refreshResolvers.push(resolve);
      this.requestRun();
    });
  }

  requestRun(): void {
    this.needsChanges = true;
    this.isRunRequested = true;
    if (!this.isRunning) {
      void this.runWhileRequested();
    }
  }

  clearLastSyncTime(): void {
    this.publish({ lastSyncAt: null });
  }

  /** The last failure of the action at the head of the queue. */
  getFailedReplay(): FailedReplay | null {
    const { failedReplay } = this.getSnapshot();
    const [nextAction] = this.store.getSnapshot().actions;
    return nextAction && nextAction.id === failedReplay?.actionId
      ? failedReplay
      : null;
  }

  /** Runs `task` between two steps. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.steps.run(task);
  }

  /** Cancels the running or queued step, then runs `task`. */
  async interrupt(task: () => Promise<void>): Promise<void> {
    this.stepController.abort();
    this.stepController = new AbortController();
    try {
      await this.runExclusive(task);
    } finally {
      if (this.isStarted) {
        this.requestRun();
      }
    }
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    this.cancelTimer?.();
    let delayMs: number;
    do {
      delayMs = await this.runSteps();
    } while (this.isRunRequested);
    this.isRunning = false;
    this.resolveRefreshes();
    if (this.isStarted) {
      const { clock } = this.context.services;
      this.cancelTimer = clock.startTimer(() => this.requestRun(), delayMs);
    }
  }

  /** Never rejects. Resolves with the delay before the next run. */
  private async runSteps(): Promise<number> {
    try {
      while (await this.enqueueStep()) {
        // Each step decides anew what is most urgent.
      }
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        this.failedRunCount++;
        this.publish({ syncFailure: getSyncFailure(error) });
      }
      return getRetryDelayMs(error, this.failedRunCount);
    }
    this.failedRunCount = 0;
    const completedRunCount = this.getSnapshot().completedRunCount + 1;
    this.publish({ syncFailure: null, completedRunCount });
    return this.getIdleDelayMs();
  }

  private enqueueStep(): Promise<boolean> {
    const step: StepContext = {
      api: this.context.mailApi,
      store: this.store,
      signal: this.stepController.signal,
    };
    return this.steps.run(() => this.runStep(step));
  }

  /** Resolves with false if there was nothing to do. */
  private async runStep(step: StepContext): Promise<boolean> {
    this.isRunRequested = false;
    const { cursor, pageCursors } = this.store.getSnapshot().checkpoint;
    if (cursor !== null && this.isReplayDue()) {
      await this.replay(step);
    } else if (cursor === null || this.needsChanges) {
      await this.catchUp(step, cursor);
    } else if (Object.keys(pageCursors).length > 0) {
      await loadNextPages(step);
    } else {
      return false;
    }
    return true;
  }

  private async catchUp(
    step: StepContext,
    cursor: string | null,
  ): Promise<void> {
    const { serverClock } = this.context;
    const lastSyncAt = new Date(serverClock.getTime()).toISOString();
    // Cleared first: a request during the fetch needs another fetch.
    this.needsChanges = false;
    if (cursor === null) {
      await initializeCache(step, lastSyncAt);
    } else if (await fetchChanges(step, cursor, lastSyncAt)) {
      this.needsChanges = true;
      return;
    }
    this.publish({ lastSyncAt, syncFailure: null });
    if (!this.needsChanges && !this.isReplayDue()) {
      this.resolveRefreshes();
    }
  }

  private async replay(step: StepContext): Promise<void> {
    const { clock } = this.context.services;
    this.needsChanges = true;
    try {
      await replayActions(step, clock);
    } catch (error) {
      if (
        error instanceof CancelledError ||
        error instanceof AuthenticationError
      ) {
        throw error;
      }
      // The run goes on, so that new mail arrives while the action waits.
      const failureCount = (this.getFailedReplay()?.failureCount ?? 0) + 1;
      this.nextReplayTime =
        clock.getMonotonicTime() + getRetryDelayMs(error, failureCount);
      const failure = getSyncFailure(error);
      const actionId = this.store.getSnapshot().actions[0]?.id;
      this.publish({ failedReplay: { actionId, failure, failureCount } });
    }
  }

  private isReplayDue(): boolean {
    // Without a connection no attempt is made, so an answer stays untried.
    const { connectivity, services } = this.context;
    const isDisconnected =
      !services.network.isConnected() && connectivity.getSnapshot().isOffline;
    const hasActions = this.store.getSnapshot().actions.length > 0;
    return hasActions && !isDisconnected && this.getReplayDelayMs() <= 0;
  }

  private getReplayDelayMs(): number {
    return this.getFailedReplay()
      ? this.nextReplayTime - this.context.services.clock.getMonotonicTime()
      : 0;
  }

  private getIdleDelayMs(): number {
    const replayDelayMs = this.getReplayDelayMs();
    return replayDelayMs > 0
      ? Math.min(replayDelayMs, SYNC_INTERVAL_MS)
      : SYNC_INTERVAL_MS;
  }

  private resolveRefreshes(): void {
    this.refreshResolvers.splice(0).forEach(resolve => resolve());
  }
}
