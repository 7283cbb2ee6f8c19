import type { Proof, Session } from '@siegelpost/contract';
import { isEqual, noop, without } from 'es-toolkit';

import { SecureStoreError } from '../../device/errors';
import type {
  Account,
  MailboxProfile,
  StartFailure,
} from '../../models/account';
import type { PlainCopies } from '../attachments/plainCopies';
import type { AppLock } from '../lock/appLock';
import type { Mailbox } from '../mailbox/mailbox';
import type { AppContext } from '../mailbox/mailboxContext';
import { PlainRecord } from '../settings/plainRecord';
import { SerialQueue } from '../state/serialQueue';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import { isKeyLostError } from './accountSecrets';
import { AccountStore, type StoredAccount } from './accountStore';
import { type Certificate, signChallenge } from './certificate';
import type { OpenMailboxes } from './openMailboxes';

export interface AccountsState {
  isLoaded: boolean;
  startFailure: StartFailure | null;
  /** In the order in which they were added. Each has an open mailbox. */
  accounts: readonly Account[];
  activeAccountId: string | null;
  /** Accounts whose data key is lost, so that not even their name is known. */
  lostAccountIds: readonly string[];
}

export const INITIAL_ACCOUNTS_STATE: AccountsState = {
  isLoaded: false,
  startFailure: null,
  accounts: [],
  activeAccountId: null,
  lostAccountIds: [],
};

function createProfile(
  certificateFingerprint: string,
  { safeId, ...details }: Session['mailbox'],
): MailboxProfile {
  return { ...details, mailboxSafeId: safeId, certificateFingerprint };
}

function chooseActiveAccountId(
  accounts: readonly Account[],
  preferredId: string | null,
): string | null {
  const account = accounts.find(({ id }) => id === preferredId) ?? accounts[0];
  return account?.id ?? null;
}

/** The mailboxes on this device. The app lock exists as long as one does. */
export class Accounts extends SnapshotPublisher<AccountsState> {
  private readonly changes = new SerialQueue();
  private readonly store: AccountStore;
  private readonly activeIdRecord: PlainRecord<string>;

  constructor(
    private readonly context: AppContext,
    private readonly mailboxes: OpenMailboxes,
    private readonly lock: AppLock,
    private readonly plainCopies: PlainCopies,
  ) {
    super(INITIAL_ACCOUNTS_STATE);
    this.store = new AccountStore(context.services);
    this.activeIdRecord = new PlainRecord(
      context.services.keyValueStore,
      'accounts/v1/activeId',
    );
  }

  /** Loads the lock first, so that no account is ever published unlocked. */
  async load(): Promise<void> {
    await this.store.load();
    const accountIds = this.store.getAccountIds();
    await (accountIds.length > 0 ? this.lock.load() : this.lock.clear());

    const accounts: Account[] = [];
    const lostAccountIds: string[] = [];
    for (const accountId of accountIds) {
      const stored = await this.store.readAccount(accountId);
      if (stored) {
        await this.openMailbox(stored);
        accounts.push(stored.account);
      } else {
        lostAccountIds.push(accountId);
      }
    }
    if (accounts.length === 0 && lostAccountIds.length > 0) {
      throw new SecureStoreError('key_lost');
    }
    const preferredId = await this.activeIdRecord.read();
    const activeAccountId = chooseActiveAccountId(accounts, preferredId);
    this.publish({ isLoaded: true, accounts, activeAccountId, lostAccountIds });
  }

  /** Ends every session and forgets the accounts; deletes nothing. */
  unload(): Promise<void> {
    return this.changes.run(() => {
      this.publish(INITIAL_ACCOUNTS_STATE);
      return this.mailboxes.closeAll();
    });
  }

  recordStartFailure(error: unknown): void {
    this.publish({
      startFailure: isKeyLostError(error) ? 'keys_lost' : 'unavailable',
    });
  }

  findBySafeId(safeId: string): Account | undefined {
    return this.getSnapshot().accounts.find(
      ({ mailboxSafeId }) =>
        mailboxSafeId.toLowerCase() === safeId.toLowerCase(),
    );
  }

  /** Stores the certificate that opened `session`, and activates its mailbox. */
  addAccount(certificate: Certificate, session: Session): Promise<string> {
    return this.changes.run(async () => {
      const stored = await this.store.addAccount(
        createProfile(certificate.fingerprint, session.mailbox),
        certificate,
        new Date(this.context.serverClock.getTime()).toISOString(),
      );
      const { account } = stored;
      try {
        await this.openMailbox(stored, session);
      } catch (error) {
        await this.store.removeAccount(account.id);
        throw error;
      }
      this.publish({
        accounts: [...this.getSnapshot().accounts, account],
        activeAccountId: account.id,
      });
      await this.saveActiveAccountId(account.id);
      // A lost account has no readable name, so any new one takes its place.
      const replacedIds = this.getSnapshot().lostAccountIds.slice(0, 1);
      await this.removeLostAccounts(replacedIds).catch(noop);
      return account.id;
    });
  }

  /** Keeps the data key, and with it the cache, the drafts and the queue. */
  replaceCertificate(
    accountId: string,
    certificate: Certificate,
    session: Session,
  ): Promise<void> {
    return this.changes.run(async () => {
      const mailbox = this.mailboxes.getMailbox(accountId);
      const profile = createProfile(certificate.fingerprint, session.mailbox);
      await this.store.replaceCertificate(
        mailbox.context,
        profile,
        certificate,
      );
      this.updateAccount(accountId, { ...profile, isCertificateLost: false });
      mailbox.session.adoptSession(session);
      void mailbox.sync.refresh();
      await this.store.deleteOrphans();
    });
  }

  async switchAccount(accountId: string): Promise<void> {
    const { accounts } = this.getSnapshot();
    this.publish({
      activeAccountId: chooseActiveAccountId(accounts, accountId),
    });
    await this.saveActiveAccountId(accountId);
  }

  removeAccount(accountId: string): Promise<void> {
    return this.changes.run(async () => {
      const isLastAccount = this.getSnapshot().accounts.every(
        ({ id }) => id === accountId,
      );
      if (isLastAccount) {
        await this.removeLostAccounts(this.getSnapshot().lostAccountIds);
      }
      await this.store.removeAccount(accountId);
      this.publishRemoval(accountId);
      await this.mailboxes.closeMailbox(accountId);
      await this.store.deleteOrphans();
      // The removal is committed; the next start repeats a clean-up that fails.
      await this.plainCopies.removeForAccount(accountId).catch(noop);
      if (isLastAccount) {
        await this.lock.clear().catch(noop);
      }
    });
  }

  /** Deletes the rows and files that the lost keys had sealed. */
  discardLostAccounts(): Promise<void> {
    return this.changes.run(() =>
      this.removeLostAccounts(this.getSnapshot().lostAccountIds),
    );
  }

  private async removeLostAccounts(
    accountIds: readonly string[],
  ): Promise<void> {
    for (const accountId of accountIds) {
      await this.store.removeAccount(accountId);
      const { lostAccountIds } = this.getSnapshot();
      this.publish({ lostAccountIds: without(lostAccountIds, accountId) });
    }
    await this.store.deleteOrphans();
  }

  private publishRemoval(accountId: string): void {
    const previous = this.getSnapshot();
    const accounts = previous.accounts.filter(({ id }) => id !== accountId);
    this.publish({
      accounts,
      activeAccountId: chooseActiveAccountId(
        accounts,
        previous.activeAccountId,
      ),
    });
  }

  /** Best effort: a full disk must not keep the user from another mailbox. */
  private saveActiveAccountId(accountId: string): Promise<void> {
    return this.activeIdRecord.write(accountId).catch(noop);
  }

  private updateAccount(accountId: string, changes: Partial<Account>): void {
    this.publish({
      accounts: this.getSnapshot().accounts.map(account =>
        account.id === accountId ? { ...account, ...changes } : account,
      ),
    });
  }

  private async openMailbox(
    { account, dataKey }: StoredAccount,
    session?: Session,
  ): Promise<void> {
    const mailbox = await this.mailboxes.openMailbox(
      {
        accountId: account.id,
        safeId: account.mailboxSafeId,
        dataKey,
        createProof: challenge => this.createProof(account, challenge),
      },
      session,
    );
    mailbox.session.subscribe(() => {
      // Best effort: the next login repeats a failed update.
      this.changes.run(() => this.updateProfile(mailbox)).catch(noop);
    });
  }

  /** Stores what the last login returned, as the mailbox may have been renamed. */
  private async updateProfile({ context, session }: Mailbox): Promise<void> {
    const account = this.findBySafeId(context.safeId);
    const { mailbox } = session.getSnapshot();
    if (!account || !mailbox) {
      return;
    }
    const profile = createProfile(account.certificateFingerprint, mailbox);
    if (!isEqual(account, { ...account, ...profile })) {
      await this.store.updateProfile(context, profile);
      this.updateAccount(context.accountId, profile);
    }
  }

  /** Reads the private key for each login, so that it does not stay in memory. */
  private async createProof(
    { id, mailboxSafeId }: Account,
    challenge: string,
  ): Promise<Proof> {
    const certificate = await this.store.readCertificate(id);
    if (!certificate) {
      this.updateAccount(id, { isCertificateLost: true });
      throw new SecureStoreError('key_lost');
    }
    const { services } = this.context;
    return signChallenge(services, certificate, mailboxSafeId, challenge);
  }
}
