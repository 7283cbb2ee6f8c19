import type { Account } from '../models/account';
import { selectActiveAccount } from '../reducers/accounts';
import { useAppSelector } from './useStore';

/** For the routes that exist only while a mailbox is active. */
export function useActiveAccount(): Account {
  const account = useAppSelector(selectActiveAccount);
  if (!account) {
    throw new Error('useActiveAccount requires an active account');
  }
  return account;
}
