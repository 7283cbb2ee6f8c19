import {
  type ActionCreatorWithPreparedPayload,
  createAction,
  type PayloadAction,
  type Reducer,
} from '@reduxjs/toolkit';

// Plain reducers: Immer would walk and freeze every row of each snapshot.

export interface SnapshotSlice<Snapshot> {
  reducer: Reducer<Snapshot>;
  snapshotPublished: ActionCreatorWithPreparedPayload<
    [Snapshot],
    { snapshot: Snapshot }
  >;
}

type SnapshotsByAccountId<Snapshot> = Readonly<Record<string, Snapshot>>;

export interface MailboxSlice<Snapshot> {
  reducer: Reducer<SnapshotsByAccountId<Snapshot>>;
  snapshotPublished: (
    accountId: string,
    snapshot: Snapshot,
  ) => PayloadAction<unknown>;
}

export const mailboxClosed = createAction<string>('mailbox/closed');

/** Holds the latest snapshot of an app-wide core module. */
export function createSnapshotSlice<Snapshot>(
  name: string,
  initialSnapshot: Snapshot,
): SnapshotSlice<Snapshot> {
  const snapshotPublished = createAction(
    `${name}/snapshotPublished`,
    (snapshot: Snapshot) => ({ payload: { snapshot } }),
  );
  return {
    snapshotPublished,
    reducer: (state = initialSnapshot, action) =>
      snapshotPublished.match(action) ? action.payload.snapshot : state,
  };
}

/** Holds the latest snapshot of one core module for each open mailbox. */
export function createMailboxSlice<Snapshot>(
  name: string,
): MailboxSlice<Snapshot> {
  const snapshotPublished = createAction(
    `${name}/snapshotPublished`,
    (accountId: string, snapshot: Snapshot) => ({
      payload: { accountId, snapshot },
    }),
  );
  return {
    snapshotPublished,
    reducer: (state = {}, action) => {
      if (snapshotPublished.match(action)) {
        const { accountId, snapshot } = action.payload;
        return { ...state, [accountId]: snapshot };
      }
      if (mailboxClosed.match(action)) {
        const { [action.payload]: _closed, ...remaining } = state;
        return remaining;
      }
      return state;
    },
  };
}
