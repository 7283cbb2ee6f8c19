import type { Dispatch } from '@reduxjs/toolkit';

import type { Core } from '../core/createCore';
import type { Mailbox } from '../core/mailbox/mailbox';
import type { SnapshotSource } from '../core/state/snapshotPublisher';
import type { Unsubscribe } from '../device/subscription';
import { accountsSlice } from './accounts';
import { attachmentsSlice } from './attachments';
import { connectivitySlice, sessionSlice } from './connection';
import { directorySlice } from './directory';
import { incomingFilesSlice } from './incomingFiles';
import { lockSlice } from './lock';
import { mailSlice } from './mail';
import { outboxSlice } from './outbox';
import { settingsSlice } from './settings';
import {
  mailboxClosed,
  type MailboxSlice,
  type SnapshotSlice,
} from './snapshotSlice';

function observeSnapshots<Snapshot>(
  source: SnapshotSource<Snapshot>,
  listener: (snapshot: Snapshot) => void,
): Unsubscribe {
  listener(source.getSnapshot());
  return source.subscribe(listener);
}

function connectMailbox(mailbox: Mailbox, dispatch: Dispatch): Unsubscribe {
  const { accountId } = mailbox.context;
  const connectSlice = <Snapshot>(
    source: SnapshotSource<Snapshot>,
    slice: MailboxSlice<Snapshot>,
  ): Unsubscribe =>
    observeSnapshots(source, snapshot =>
      dispatch(slice.snapshotPublished(accountId, snapshot)),
    );
  const subscriptions = [
    connectSlice(mailbox.session, sessionSlice),
    connectSlice(mailbox.sync, mailSlice),
    connectSlice(mailbox.outbox, outboxSlice),
    connectSlice(mailbox.attachments, attachmentsSlice),
    connectSlice(mailbox.directory, directorySlice),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    dispatch(mailboxClosed(accountId));
  };
}

/** Copies every snapshot that the core publishes into its slice. */
export function connectCore(core: Core, dispatch: Dispatch): void {
  const connectSlice = <Snapshot>(
    source: SnapshotSource<Snapshot>,
    slice: SnapshotSlice<Snapshot>,
  ): Unsubscribe =>
    observeSnapshots(source, snapshot =>
      dispatch(slice.snapshotPublished(snapshot)),
    );
  connectSlice(core.context.connectivity, connectivitySlice);
  connectSlice(core.accounts, accountsSlice);
  connectSlice(core.incomingFiles, incomingFilesSlice);
  connectSlice(core.lock, lockSlice);
  connectSlice(core.settings, settingsSlice);

  const connections = new Map<Mailbox, Unsubscribe>();
  observeSnapshots(core.mailboxes, ({ openMailboxes }) => {
    for (const [mailbox, disconnect] of connections) {
      if (!openMailboxes.includes(mailbox)) {
        connections.delete(mailbox);
        disconnect();
      }
    }
    for (const mailbox of openMailboxes) {
      if (!connections.has(mailbox)) {
        connections.set(mailbox, connectMailbox(mailbox, dispatch));
      }
    }
  });
}
