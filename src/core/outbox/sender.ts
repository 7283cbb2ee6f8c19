import {
  isCancellable,
  type OutboxItem,
  type SendOutcome,
} from '../../models/outbox';
import { isReadyToSend } from './draftValidation';
import { SendAttempt, type SendDependencies } from './sendAttempt';

interface ActiveAttempt {
  controller: AbortController;
  outcome: Promise<SendOutcome>;
}

/** Runs at most one attempt for each item at a time. */
export class Sender {
  private readonly attempts = new Map<string, ActiveAttempt>();

  constructor(private readonly dependencies: SendDependencies) {}

  /** Returns whether the draft meets every rule that blocks a send. */
  validateDraft(draftId: string): boolean {
    const { context, store } = this.dependencies;
    const item = store.findItem(draftId);
    const { limits } = context.session.getSnapshot();
    return item !== undefined && isReadyToSend(item, limits);
  }

  /**
   * The only call that posts a message. A repeated call joins the running
   * attempt, and for an item whose delivery is unknown it only settles.
   */
  async sendDraft(draftId: string): Promise<SendOutcome> {
    const { store } = this.dependencies;
    const state = store.findItem(draftId)?.state;
    if (this.attempts.has(draftId) || state === 'sending' || state === 'sent') {
      return this.settleItem(draftId);
    }
    const item = store.getEditableItem(draftId);
    if (!this.validateDraft(draftId)) {
      return 'invalid';
    }
    return this.startAttempt(item, attempt => attempt.sendItem());
  }

  /** Finds out whether the item was sent. Never posts it, and never rejects. */
  async settleItem(draftId: string): Promise<SendOutcome> {
    const activeAttempt = this.attempts.get(draftId);
    if (activeAttempt) {
      return activeAttempt.outcome;
    }
    const item = this.dependencies.store.findItem(draftId);
    if (item?.state === 'sending') {
      return this.startAttempt(item, attempt => attempt.settleItem());
    }
    return item?.state === 'sent' ? 'sent' : 'not_sent';
  }

  /** Has no effect once the message is being posted. */
  cancelSend(draftId: string): void {
    const item = this.dependencies.store.findItem(draftId);
    if (item && isCancellable(item)) {
      this.attempts.get(draftId)?.controller.abort();
    }
  }

  /** An item that is being posted stays `sending`. */
  async close(): Promise<void> {
    const attempts = [...this.attempts.values()];
    attempts.forEach(({ controller }) => controller.abort());
    await Promise.all(attempts.map(({ outcome }) => outcome));
  }

  private startAttempt(
    item: OutboxItem,
    runAttempt: (attempt: SendAttempt) => Promise<SendOutcome>,
  ): Promise<SendOutcome> {
    const controller = new AbortController();
    const attempt = new SendAttempt(this.dependencies, item, controller.signal);
    const outcome = runAttempt(attempt).finally(() => {
      this.attempts.delete(item.draftId);
      this.dependencies.store.updateItem(item.draftId, { activity: null });
    });
    this.attempts.set(item.draftId, { controller, outcome });
    return outcome;
  }
}
