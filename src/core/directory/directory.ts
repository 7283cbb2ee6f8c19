import type { DirectoryEntry } from '@siegelpost/contract';
import { foldText } from '@siegelpost/contract/search';
import { isEqual, noop, sortBy } from 'es-toolkit';

import { HOUR_MS } from '../../constants/time';
import type { DirectoryState } from '../../models/directory';
import type { MailState } from '../../models/mail';
import type { MailboxContext } from '../mailbox/mailboxContext';
import { SerialQueue } from '../state/serialQueue';
import {
  SnapshotPublisher,
  type SnapshotSource,
} from '../state/snapshotPublisher';
import { CorruptRecordError } from '../vault/vault';
import { DirectoryApi } from './directoryApi';
import { DirectorySearch } from './directorySearch';
import { indexBySafeId } from './entryLists';
import { listRecentCorrespondents } from './recentCorrespondents';

const COURTS_KEY = 'directory/courts';
/** Apart from the list, so that asking for changes need not decrypt it. */
const COURTS_ETAG_KEY = 'directory/courtsEtag';
const FAVOURITES_KEY = 'directory/favourites';
const RECENTS_KEY = 'cache/directory/recents';
const COURTS_REFRESH_INTERVAL_MS = HOUR_MS;

export const INITIAL_DIRECTORY_STATE: DirectoryState = {
  isLoaded: false,
  courts: [],
  favourites: [],
  recents: [],
};

/** One mailbox's courts, favourites and recent correspondents. */
export class Directory extends SnapshotPublisher<DirectoryState> {
  private readonly api: DirectoryApi;
  /** Never waits for the network, so that saved entries show at once. */
  private readonly storageQueue = new SerialQueue();
  private courtsRefreshTime: number | null = null;

  constructor(
    private readonly context: MailboxContext,
    private readonly mail: SnapshotSource<MailState>,
  ) {
    super(INITIAL_DIRECTORY_STATE);
    this.api = new DirectoryApi(context.client);
  }

  async load(): Promise<void> {
    const favourites = await this.readRecord<DirectoryEntry[]>(FAVOURITES_KEY);
    this.publish({ favourites: favourites ?? [] });
  }

  /**
   * Publishes the saved entries, then checks them against the backend.
   * Never rejects: what cannot be checked stays as it is.
   */
  async refreshEntries(): Promise<void> {
    await this.storageQueue.run(() => this.loadSavedEntries()).catch(noop);
    this.publish({ isLoaded: true });
    await Promise.all([
      this.updateCourts().catch(noop),
      this.updateContacts().catch(noop),
    ]);
  }

  /** Asks the backend at most hourly, unless that failed. Never rejects. */
  async refreshCourts(): Promise<void> {
    const currentTime = this.context.services.clock.getWallTime();
    const ageMs = currentTime - (this.courtsRefreshTime ?? -Infinity);
    if (Math.abs(ageMs) < COURTS_REFRESH_INTERVAL_MS) {
      return;
    }
    this.courtsRefreshTime = currentTime;
    await this.updateCourts().catch(() => {
      this.courtsRefreshTime = null;
    });
  }

  setFavourite(entry: DirectoryEntry, isFavourite: boolean): Promise<void> {
    return this.storageQueue.run(async () => {
      const others = this.getSnapshot().favourites.filter(
        ({ safeId }) => safeId !== entry.safeId,
      );
      const favourites = sortBy(
        isFavourite ? [...others, { ...entry, similar: false }] : others,
        [({ name }) => foldText(name)],
      );
      await this.context.vault.write({ [FAVOURITES_KEY]: favourites });
      this.publish({ favourites });
    });
  }

  createSearch(): DirectorySearch {
    return new DirectorySearch(this.api, this, this.context.connectivity);
  }

  /** A record that cannot be decrypted must not keep the mailbox closed. */
  private readRecord<Value extends object>(key: string): Promise<Value | null> {
    return this.context.vault.read<Value>(key).catch((error: unknown) => {
      if (error instanceof CorruptRecordError) {
        return null;
      }
      throw error;
    });
  }

  private async readCourts(): Promise<DirectoryEntry[]> {
    const courts = await this.readRecord<DirectoryEntry[]>(COURTS_KEY);
    if (!courts) {
      await this.context.vault.write({ [COURTS_ETAG_KEY]: null });
    }
    return courts ?? [];
  }

  private async loadSavedEntries(): Promise<void> {
    if (this.getSnapshot().courts.length === 0) {
      this.publish({ courts: await this.readCourts() });
    }
    const savedRecents = await this.readRecord<DirectoryEntry[]>(RECENTS_KEY);
    const { courts, favourites } = this.getSnapshot();
    const knownEntries = indexBySafeId([
      ...(savedRecents ?? []),
      ...favourites,
      ...courts,
    ]);
    const recents = listRecentCorrespondents(
      this.mail.getSnapshot().messages,
      this.context.safeId,
    ).map(entry => knownEntries.get(entry.safeId) ?? entry);
    this.publish({ recents });
  }

  private async updateCourts(): Promise<void> {
    const saved = await this.readRecord<{ etag?: string }>(COURTS_ETAG_KEY);
    const response = await this.api.listCourts(saved?.etag);
    if (!response) {
      return;
    }
    const { courts, etag } = response;
    await this.storageQueue.run(() => {
      this.publish({ courts });
      return this.context.vault.write({
        [COURTS_KEY]: courts,
        [COURTS_ETAG_KEY]: { etag },
      });
    });
  }

  /** A contact that has left the directory stays listed, as unreachable. */
  private async updateContacts(): Promise<void> {
    const { favourites, recents } = this.getSnapshot();
    const safeIds = [...indexBySafeId([...favourites, ...recents]).keys()];
    const currentEntries = indexBySafeId(await this.api.getEntries(safeIds));
    const updateEntry = (entry: DirectoryEntry): DirectoryEntry =>
      safeIds.includes(entry.safeId)
        ? (currentEntries.get(entry.safeId) ?? { ...entry, reachable: false })
        : entry;

    await this.storageQueue.run(async () => {
      const previous = this.getSnapshot();
      const next = {
        ...previous,
        favourites: previous.favourites.map(updateEntry),
        recents: previous.recents.map(updateEntry),
      };
      if (!isEqual(previous, next)) {
        // Published first: a full disk must not hide that a mailbox is closed.
        this.publish(next);
        await this.context.vault.write({
          [FAVOURITES_KEY]: next.favourites,
          [RECENTS_KEY]: next.recents,
        });
      }
    });
  }
}
