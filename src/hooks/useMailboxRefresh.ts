import { useCallback, useState } from 'react';

import { refreshMailbox } from '../reducers/mail';
import { useActiveAccount } from './useActiveAccount';
import { useAppDispatch } from './useStore';

interface MailboxRefresh {
  isRefreshing: boolean;
  startRefresh: () => void;
}

/** Retries waiting actions and fetches changes; a failure shows in the banner. */
export function useMailboxRefresh(): MailboxRefresh {
  const dispatch = useAppDispatch();
  const { id: accountId } = useActiveAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const startRefresh = useCallback(() => {
    setIsRefreshing(true);
    void dispatch(refreshMailbox(accountId)).then(() => setIsRefreshing(false));
  }, [accountId, dispatch]);

  return { isRefreshing, startRefresh };
}
