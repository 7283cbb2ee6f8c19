import {
  DEFAULT_DIRECTORY_PAGE_SIZE,
  type DirectoryEntry,
  type DirectoryKind,
} from '@siegelpost/contract';
import { parseQuery, type SearchQuery } from '@siegelpost/contract/search';
import { uniqBy } from 'es-toolkit';

import type { Unsubscribe } from '../../device/subscription';
import type {
  DirectorySearchState,
  DirectoryState,
} from '../../models/directory';
import type { ConnectivityState } from '../api/connectivity';
import { isOfflineError } from '../api/errors';
import {
  SnapshotPublisher,
  type SnapshotSource,
} from '../state/snapshotPublisher';
import type { DirectoryApi } from './directoryApi';
import { mergeEntries } from './entryLists';
import { LocalSearch } from './localSearch';

/** Leaves room on the first screen for the backend's best results. */
const MAX_INSTANT_RESULT_COUNT = 5;
/** Control characters and unpaired surrogates, which a URL cannot carry. */
const UNSENDABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

/** The search of one screen: saved entries at once, then the backend's pages. */
export class DirectorySearch extends SnapshotPublisher<DirectorySearchState> {
  private activeRequest: AbortController | null = null;
  private nextOffset = 0;

  constructor(
    private readonly api: Pick<DirectoryApi, 'searchEntries'>,
    private readonly directory: SnapshotSource<DirectoryState>,
    private readonly connectivity: SnapshotSource<ConnectivityState>,
  ) {
    super({
      text: '',
      kind: undefined,
      query: parseQuery(''),
      results: [],
      status: 'idle',
      error: null,
      hasNextPage: false,
    });
  }

  /** Follows the saved entries and the connection until the result is called. */
  start(): Unsubscribe {
    const subscriptions = [
      this.directory.subscribe(() => this.mergeLocalResults()),
      this.connectivity.subscribe(({ isOffline }) => {
        if (!isOffline && this.getSnapshot().status === 'offline') {
          void this.loadNextPage();
        }
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.cancelRequest();
    };
  }

  /** Publishes the local results. Call `loadFirstPage` for the backend's. */
  setQuery(text: string, kind: DirectoryKind | undefined): void {
    this.cancelRequest();
    this.nextOffset = 0;
    const query = parseQuery(text);
    const isSearchable = query.words.length > 0;
    const { isOffline } = this.connectivity.getSnapshot();
    const activeStatus = isOffline ? 'offline' : 'loading';
    this.publish({
      text,
      kind,
      query,
      results: this.findLocalResults(query, kind, isOffline),
      status: isSearchable ? activeStatus : 'idle',
      hasNextPage: isSearchable,
    });
  }

  async loadFirstPage(): Promise<void> {
    if (this.nextOffset === 0) {
      await this.loadNextPage();
    }
  }

  /** Also retries a page that failed. Failures show in the snapshot. */
  async loadNextPage(): Promise<void> {
    const { text, kind, status, hasNextPage } = this.getSnapshot();
    if (!hasNextPage || this.activeRequest) {
      return;
    }
    const request = new AbortController();
    this.activeRequest = request;
    // Offline, the request is only a probe; its notice must not flicker.
    this.publish({ status: status === 'offline' ? status : 'loading' });
    try {
      const page = await this.api.searchEntries(
        {
          q: text.replace(UNSENDABLE_CHARACTERS, ' '),
          kind,
          limit: DEFAULT_DIRECTORY_PAGE_SIZE,
          offset: this.nextOffset,
        },
        request.signal,
      );
      if (this.activeRequest === request) {
        this.publishPage(page);
      }
    } catch (error) {
      if (this.activeRequest === request) {
        this.publishFailure(error);
      }
    }
  }

  private cancelRequest(): void {
    this.activeRequest?.abort();
    this.activeRequest = null;
  }

  private publishPage(page: readonly DirectoryEntry[]): void {
    this.activeRequest = null;
    this.nextOffset += page.length;
    const { query, kind, results } = this.getSnapshot();
    const merged = mergeEntries(results, page);
    this.publish({
      results:
        merged.length > 0 ? merged : this.findLocalResults(query, kind, true),
      status: 'loaded',
      hasNextPage: page.length === DEFAULT_DIRECTORY_PAGE_SIZE,
    });
  }

  private publishFailure(error: unknown): void {
    this.activeRequest = null;
    const status = isOfflineError(error) ? 'offline' : 'failed';
    const { query, kind, results } = this.getSnapshot();
    const localResults = this.findLocalResults(query, kind, true);
    this.publish({
      // Rows from earlier pages are newer than the saved ones.
      results: uniqBy([...results, ...localResults], ({ safeId }) => safeId),
      status,
      error,
    });
  }

  /** Also indexes newly loaded courts, ahead of the first keystroke. */
  private mergeLocalResults(): void {
    const { query, kind, results, status } = this.getSnapshot();
    const isOnlySource = status === 'offline' || status === 'failed';
    const localResults = this.findLocalResults(query, kind, isOnlySource);
    this.publish({ results: mergeEntries(results, localResults) });
  }

  private findLocalResults(
    query: SearchQuery,
    kind: DirectoryKind | undefined,
    isOnlySource: boolean,
  ): DirectoryEntry[] {
    const { courts, favourites, recents } = this.directory.getSnapshot();
    const localSearch = new LocalSearch([courts, favourites, recents]);
    const identifiedEntries = localSearch.findBySafeId(query, kind);
    if (identifiedEntries.length > 0) {
      return identifiedEntries;
    }
    // A guess shown now would stay above the backend's literal matches.
    return isOnlySource
      ? localSearch.findAllMatches(query, kind)
      : localSearch
          .findCertainMatches(query, kind)
          .slice(0, MAX_INSTANT_RESULT_COUNT);
  }
}
