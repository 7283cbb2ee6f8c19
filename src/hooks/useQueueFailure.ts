import type { SyncFailure } from '../models/mail';
import { selectQueueFailure } from '../reducers/mail';
import { useActiveAccount } from './useActiveAccount';
import { useAppSelector } from './useStore';

/** Why the active mailbox cannot exchange data with the backend, or null. */
export function useQueueFailure(): SyncFailure | null {
  const account = useActiveAccount();
  return useAppSelector(state => selectQueueFailure(state, account.id));
}
