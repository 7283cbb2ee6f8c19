import type { ConnectivityState } from '../core/api/connectivity';
import {
  INITIAL_SESSION_STATE,
  type SessionState,
} from '../core/api/mailboxSession';
import type { RootState } from './rootReducer';
import { createMailboxSlice, createSnapshotSlice } from './snapshotSlice';
import { createCoreThunk } from './thunks';

export const connectivitySlice = createSnapshotSlice<ConnectivityState>(
  'connectivity',
  { isOffline: false },
);

export const sessionSlice = createMailboxSlice<SessionState>('session');

export function selectIsOffline(state: RootState): boolean {
  return state.connectivity.isOffline;
}

export function selectSession(
  state: RootState,
  accountId: string,
): SessionState {
  return state.session[accountId] ?? INITIAL_SESSION_STATE;
}

/** The current time in milliseconds, corrected by the backend's clock. */
export const getServerTime = createCoreThunk(core =>
  core.context.serverClock.getTime(),
);
