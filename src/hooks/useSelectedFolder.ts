import type { Folder } from '@siegelpost/contract';

import { useActiveMail } from './useActiveMail';
import { useAppSelector } from './useStore';

/**
 * The inbox replaces a folder that no longer exists. Undefined for the list of
 * open receipts, and before the first sync.
 */
export function useSelectedFolder(): Folder | undefined {
  const list = useAppSelector(state => state.selection.list);
  return useActiveMail(({ folders }) =>
    list.type === 'folder'
      ? (folders.find(({ id }) => id === list.folderId) ??
        folders.find(({ type }) => type === 'inbox'))
      : undefined,
  );
}
