import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Core } from '../core/createCore';
import type { Mailbox } from '../core/mailbox/mailbox';
import type { RootState } from './rootReducer';

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Core,
  UnknownAction
>;

/** Dispatching the thunk returns the command's result, typed errors included. */
export function createCoreThunk<Args extends unknown[], Result>(
  command: (core: Core, ...args: Args) => Result,
): (...args: Args) => AppThunk<Result> {
  return (...args) =>
    (_dispatch, _getState, core) =>
      command(core, ...args);
}

/**
 * The thunk takes the account id as its first argument, so that a command
 * reaches the mailbox it was meant for even after the user has switched.
 */
export function createMailboxThunk<Args extends unknown[], Result>(
  command: (mailbox: Mailbox, ...args: Args) => Result,
): (accountId: string, ...args: Args) => AppThunk<Result> {
  return createCoreThunk((core, accountId: string, ...args: Args) =>
    command(core.getMailbox(accountId), ...args),
  );
}
