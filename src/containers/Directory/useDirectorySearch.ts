import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import type { DirectorySearch } from '../../core/directory/directorySearch';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { DirectorySearchState } from '../../models/directory';
import {
  createDirectorySearch,
  refreshDirectory,
} from '../../reducers/directory';
import { selectMail } from '../../reducers/mail';

const DEBOUNCE_MS = 120;

/** A search that lasts as long as the screen and asks the backend after a pause. */
export function useDirectorySearch(
  accountId: string,
): [DirectorySearchState, DirectorySearch] {
  const dispatch = useAppDispatch();
  const search = useMemo(
    () => dispatch(createDirectorySearch(accountId)),
    [dispatch, accountId],
  );
  const state = useSyncExternalStore(
    useCallback(listener => search.subscribe(listener), [search]),
    () => search.getSnapshot(),
  );
  const lastSyncAt = useAppSelector(
    root => selectMail(root, accountId).lastSyncAt,
  );

  useEffect(() => search.start(), [search]);

  // A completed sync means a connection, and perhaps new correspondents.
  useEffect(() => {
    void dispatch(refreshDirectory(accountId));
  }, [dispatch, accountId, lastSyncAt]);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => void search.loadFirstPage(),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [search, state.query]);

  return [state, search];
}
