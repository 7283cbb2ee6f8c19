import { maxBy } from 'es-toolkit';
import { useLayoutEffect } from 'react';

import { DAY_MS } from '../../constants/time';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { selectAccounts, switchAccount } from '../../reducers/accounts';
import { selectLastExport } from '../../reducers/attachments';
import { getServerTime } from '../../reducers/connection';
import type { AppThunk } from '../../reducers/thunks';

/** An older export says nothing about where an incoming file belongs. */
const MAX_EXPORT_AGE_MS = DAY_MS;

function switchToExportingAccount(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const getExportTime = ({ id }: { id: string }): number =>
      selectLastExport(state, id)?.exportedAt ?? 0;
    const account = maxBy(selectAccounts(state), getExportTime);
    const minExportTime = dispatch(getServerTime()) - MAX_EXPORT_AGE_MS;
    if (account && getExportTime(account) > minExportTime) {
      void dispatch(switchAccount(account.id));
    }
  };
}

/**
 * On mount, activates the mailbox that a file last left from. It does not while
 * Compose is open, because a switch closes that screen.
 */
export function useSwitchToExportingMailbox(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    const { routes } = navigation.getState();
    if (!routes.some(route => route.name === 'Compose')) {
      dispatch(switchToExportingAccount());
    }
  }, [dispatch, navigation]);
}
