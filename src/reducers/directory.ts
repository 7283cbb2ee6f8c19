import type { DirectoryEntry } from '@siegelpost/contract';

import { INITIAL_DIRECTORY_STATE } from '../core/directory/directory';
import type { DirectoryState } from '../models/directory';
import type { RootState } from './rootReducer';
import { createMailboxSlice } from './snapshotSlice';
import { createMailboxThunk } from './thunks';

export const directorySlice = createMailboxSlice<DirectoryState>('directory');

export function selectDirectory(
  state: RootState,
  accountId: string,
): DirectoryState {
  return state.directory[accountId] ?? INITIAL_DIRECTORY_STATE;
}

export function selectIsFavourite(
  state: RootState,
  accountId: string,
  safeId: string,
): boolean {
  const { favourites } = selectDirectory(state, accountId);
  return favourites.some(entry => entry.safeId === safeId);
}

export const refreshDirectory = createMailboxThunk(({ directory }) =>
  directory.refreshEntries(),
);

export const createDirectorySearch = createMailboxThunk(({ directory }) =>
  directory.createSearch(),
);

export const setFavourite = createMailboxThunk(
  ({ directory }, entry: DirectoryEntry, isFavourite: boolean) =>
    directory.setFavourite(entry, isFavourite),
);
