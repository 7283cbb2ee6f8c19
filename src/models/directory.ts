import type { DirectoryEntry, DirectoryKind } from '@siegelpost/contract';
import type { SearchQuery } from '@siegelpost/contract/search';

/** The entries that one mailbox can find without a connection. */
export interface DirectoryState {
  /** `courts` and `recents` are read only once the directory is opened. */
  isLoaded: boolean;
  courts: readonly DirectoryEntry[];
  /** Sorted by name. */
  favourites: readonly DirectoryEntry[];
  /** Newest first. */
  recents: readonly DirectoryEntry[];
}

/** `idle`: too little is typed. `failed`: the backend refused the last request. */
type SearchStatus = 'idle' | 'loading' | 'loaded' | 'offline' | 'failed';

export interface DirectorySearchState {
  text: string;
  kind: DirectoryKind | undefined;
  query: SearchQuery;
  /** Until `text` or `kind` changes, an entry keeps its index. */
  results: readonly DirectoryEntry[];
  status: SearchStatus;
  /** The cause of `failed`. */
  error: unknown;
  hasNextPage: boolean;
}
