import type { SyncFailure } from '../models/mail';
import { selectIsOffline } from '../reducers/connection';
import { useActiveMail } from './useActiveMail';
import { useAppSelector } from './useStore';

/** Why the active mailbox cannot exchange data with the backend, or null. */
export function useQueueFailure(): SyncFailure | null {
  const isOffline = useAppSelector(selectIsOffline);
  const failure = useActiveMail(mail => mail.syncFailure ?? mail.actionFailure);
  if (isOffline) {
    return 'offline';
  }
  // Other calls succeed, so a request without a response is not "offline".
  return failure === 'offline' ? 'server' : failure;
}
