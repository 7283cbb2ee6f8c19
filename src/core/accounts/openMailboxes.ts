import type { Session } from '@siegelpost/contract';
import { sum, without } from 'es-toolkit';

import { Mailbox } from '../mailbox/mailbox';
import type { AppContext, MailboxCredentials } from '../mailbox/mailboxContext';
import { SnapshotPublisher } from '../state/snapshotPublisher';

interface OpenMailboxesState {
  openMailboxes: readonly Mailbox[];
}

/** The loaded mailbox of each account. They start and stop syncing together. */
export class OpenMailboxes extends SnapshotPublisher<OpenMailboxesState> {
  /** Still reachable for screens that are unmounting, but never restarted. */
  private readonly closingMailboxes = new WeakSet<Mailbox>();
  private isSyncEnabled = false;

  constructor(private readonly context: AppContext) {
    super({ openMailboxes: [] });
  }

  getMailbox(accountId: string): Mailbox {
    const mailbox = this.getSnapshot().openMailboxes.find(
      ({ context }) => context.accountId === accountId,
    );
    if (!mailbox) {
      throw new Error(`Mailbox is not open: accountId=${accountId}`);
    }
    return mailbox;
  }

  /** `session` is that of an enrolment; it spares the mailbox a second login. */
  async openMailbox(
    credentials: MailboxCredentials,
    session?: Session,
  ): Promise<Mailbox> {
    const mailbox = new Mailbox(this.context, credentials);
    await mailbox.load();
    if (session) {
      mailbox.session.adoptSession(session);
    }
    this.publish({
      openMailboxes: [...this.getSnapshot().openMailboxes, mailbox],
    });
    if (this.isSyncEnabled) {
      mailbox.start();
    }
    return mailbox;
  }

  async closeMailbox(accountId: string): Promise<void> {
    const mailbox = this.getMailbox(accountId);
    this.closingMailboxes.add(mailbox);
    try {
      await mailbox.close();
    } finally {
      const { openMailboxes } = this.getSnapshot();
      this.publish({ openMailboxes: without(openMailboxes, mailbox) });
    }
  }

  async closeAll(): Promise<void> {
    for (const { context } of this.getSnapshot().openMailboxes) {
      await this.closeMailbox(context.accountId);
    }
  }

  setSyncEnabled(isSyncEnabled: boolean): void {
    if (isSyncEnabled === this.isSyncEnabled) {
      return;
    }
    this.isSyncEnabled = isSyncEnabled;
    this.getSnapshot()
      .openMailboxes.filter(mailbox => !this.closingMailboxes.has(mailbox))
      .forEach(mailbox => (isSyncEnabled ? mailbox.start() : mailbox.stop()));
  }

  async getCacheSizeBytes(): Promise<number> {
    const { openMailboxes } = this.getSnapshot();
    return sum(
      await Promise.all(
        openMailboxes.map(mailbox => mailbox.getCacheSizeBytes()),
      ),
    );
  }

  async clearCaches(): Promise<void> {
    for (const mailbox of this.getSnapshot().openMailboxes) {
      await mailbox.clearCache();
    }
  }
}
