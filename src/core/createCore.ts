import { noop, once } from 'es-toolkit';

import type { Services } from '../device/services';
import { Accounts } from './accounts/accounts';
import { Installation } from './accounts/installation';
import { OpenMailboxes } from './accounts/openMailboxes';
import { IncomingFiles } from './attachments/incomingFiles';
import { PlainCopies } from './attachments/plainCopies';
import { Enrolment } from './enrolment/enrolment';
import { AppLock } from './lock/appLock';
import type { Mailbox } from './mailbox/mailbox';
import { type AppContext, createAppContext } from './mailbox/mailboxContext';
import { Settings } from './settings/settings';
import { SerialQueue } from './state/serialQueue';

export interface Core {
  context: AppContext;
  accounts: Accounts;
  enrolment: Enrolment;
  incomingFiles: IncomingFiles;
  lock: AppLock;
  mailboxes: OpenMailboxes;
  plainCopies: PlainCopies;
  settings: Settings;
  getMailbox(accountId: string): Mailbox;
  /** Never rejects: a failure shows in `accounts`, and another call retries. */
  start(): Promise<void>;
  /** Deletes everything on the device, and starts as a fresh installation. */
  reset(): Promise<void>;
}

/** Mailboxes sync while the app is unlocked and not in the background. */
function connectSync({ context, lock, mailboxes }: Core): void {
  const { appLifecycle } = context.services;
  const updateSync = (): void =>
    mailboxes.setSyncEnabled(
      !lock.getSnapshot().isLocked && !lock.isInBackground(),
    );
  lock.subscribe(updateSync);
  appLifecycle.subscribe(updateSync);
  updateSync();
}

function connectPlainCopies({ context, lock, plainCopies }: Core): void {
  let wasLocked = false;
  lock.subscribe(({ isLocked }) => {
    if (isLocked && !wasLocked) {
      void plainCopies.removeAtLock();
    }
    wasLocked = isLocked;
  });
  context.services.appLifecycle.subscribe(state => {
    if (state === 'active') {
      void plainCopies.sweepExpired();
    }
  });
}

/** Composes the app's logic. Nothing is read or written before `start`. */
export function createCore(services: Services): Core {
  const context = createAppContext(services);
  const installation = new Installation(services);
  const settings = new Settings(services.keyValueStore);
  const lock = new AppLock(services);
  const plainCopies = new PlainCopies(services);
  const incomingFiles = new IncomingFiles(plainCopies);
  const mailboxes = new OpenMailboxes(context);
  const accounts = new Accounts(context, mailboxes, lock, plainCopies);
  const transitions = new SerialQueue();

  const startFileExchange = once(() => {
    incomingFiles.start();
    // Not awaited: it waits for the copy of a file that launched the app.
    void plainCopies.sweepAtStart();
  });

  async function loadState(): Promise<void> {
    if (accounts.getSnapshot().isLoaded) {
      return;
    }
    try {
      await accounts.unload();
      startFileExchange();
      await installation.wipeUnlessMarked();
      await settings.load();
      await context.serverClock.load();
      await accounts.load();
    } catch (error) {
      accounts.recordStartFailure(error);
    }
  }

  async function resetState(): Promise<void> {
    await installation.removeMarker();
    await accounts.unload();
    await incomingFiles.discardFiles();
    // The reset is committed; the next start sweeps copies that remain.
    await plainCopies.removeAll().catch(noop);
    await loadState();
  }

  const core: Core = {
    context,
    accounts,
    enrolment: new Enrolment(context, accounts),
    incomingFiles,
    lock,
    mailboxes,
    plainCopies,
    settings,
    getMailbox: accountId => mailboxes.getMailbox(accountId),
    start: () => transitions.run(loadState),
    reset: () => transitions.run(resetState),
  };
  connectSync(core);
  connectPlainCopies(core);
  return core;
}
