import type { DirectoryEntry } from '@siegelpost/contract';
import { differenceBy } from 'es-toolkit';

import { hasKind } from '../../core/directory/entryLists';
import type {
  DirectorySearchState,
  DirectoryState,
} from '../../models/directory';

export interface ListItem {
  entry: DirectoryEntry;
  section: 'results' | 'favourites' | 'recents';
  isFirst: boolean;
  isLast: boolean;
}

function createSection(
  section: ListItem['section'],
  entries: readonly DirectoryEntry[],
): ListItem[] {
  return entries.map((entry, index) => ({
    entry,
    section,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

/** The results, or before typing, the favourites and the other recents. */
export function getListItems(
  { favourites, recents }: DirectoryState,
  { status, kind, results }: DirectorySearchState,
): ListItem[] {
  if (status !== 'idle') {
    return createSection('results', results);
  }
  const isShown = (entry: DirectoryEntry): boolean => hasKind(entry, kind);
  const otherRecents = differenceBy(
    recents,
    favourites,
    ({ safeId }) => safeId,
  );
  return [
    ...createSection('favourites', favourites.filter(isShown)),
    ...createSection('recents', otherRecents.filter(isShown)),
  ];
}
