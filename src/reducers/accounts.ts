import {
  type AccountsState,
  INITIAL_ACCOUNTS_STATE,
} from '../core/accounts/accounts';
import type { Account, AppPhase, StartFailure } from '../models/account';
import type { RootState } from './rootReducer';
import { createSnapshotSlice } from './snapshotSlice';
import { createCoreThunk } from './thunks';

export const accountsSlice = createSnapshotSlice<AccountsState>(
  'accounts',
  INITIAL_ACCOUNTS_STATE,
);

export function selectAccounts(state: RootState): readonly Account[] {
  return state.accounts.accounts;
}

export function selectAccount(
  state: RootState,
  accountId: string | null,
): Account | null {
  return selectAccounts(state).find(({ id }) => id === accountId) ?? null;
}

export function selectActiveAccount(state: RootState): Account | null {
  return selectAccount(state, state.accounts.activeAccountId);
}

export function selectLostAccountCount(state: RootState): number {
  return state.accounts.lostAccountIds.length;
}

export function selectStartFailure(state: RootState): StartFailure | null {
  return state.accounts.startFailure;
}

export function selectAppPhase(state: RootState): AppPhase {
  const { accounts, isLoaded, startFailure } = state.accounts;
  if (!isLoaded) {
    return startFailure ? 'startFailed' : 'starting';
  }
  if (accounts.length === 0) {
    return 'onboarding';
  }
  return state.lock.isPinSet ? 'mail' : 'pinSetup';
}

export const startApp = createCoreThunk(core => core.start());

export const resetApp = createCoreThunk(core => core.reset());

export const switchAccount = createCoreThunk(
  ({ accounts }, accountId: string) => accounts.switchAccount(accountId),
);

export const removeAccount = createCoreThunk(
  ({ accounts }, accountId: string) => accounts.removeAccount(accountId),
);

export const discardLostAccounts = createCoreThunk(({ accounts }) =>
  accounts.discardLostAccounts(),
);
