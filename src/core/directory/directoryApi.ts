import {
  type DirectoryEntry,
  directoryEntrySchema,
  type DirectoryQuery,
  MAX_DIRECTORY_LOOKUP_COUNT,
} from '@siegelpost/contract';
import { chunk } from 'es-toolkit';

import type { AuthenticatedClient } from '../api/authenticatedClient';

const NOT_MODIFIED_STATUS = 304;

const entryListSchema = directoryEntrySchema.array();

/** The directory routes of one mailbox. */
export class DirectoryApi {
  constructor(private readonly client: AuthenticatedClient) {}

  searchEntries(
    query: DirectoryQuery,
    signal: AbortSignal,
  ): Promise<DirectoryEntry[]> {
    return this.client.fetchJson(
      { method: 'GET', path: '/directory', query, signal },
      entryListSchema,
    );
  }

  /** Closed mailboxes are missing from the result. */
  async getEntries(safeIds: readonly string[]): Promise<DirectoryEntry[]> {
    const batches = await Promise.all(
      chunk(safeIds, MAX_DIRECTORY_LOOKUP_COUNT).map(batch =>
        this.client.fetchJson(
          {
            method: 'GET',
            path: '/directory/entries',
            query: { safeIds: batch.join(',') },
          },
          entryListSchema,
        ),
      ),
    );
    return batches.flat();
  }

  /** Resolves with null if `etag` is still current. */
  async listCourts(
    etag: string | undefined,
  ): Promise<{ courts: DirectoryEntry[]; etag: string | undefined } | null> {
    const { status, headers, body } = await this.client.sendRequest({
      method: 'GET',
      path: '/directory/courts',
      headers: etag ? { 'If-None-Match': etag } : {},
    });
    if (status === NOT_MODIFIED_STATUS) {
      return null;
    }
    const courts = this.client.parseJson(body, entryListSchema);
    return { courts, etag: headers.etag };
  }
}
