import {
  type DirectoryEntry,
  directoryQuerySchema,
} from '@siegelpost/contract';

import { computeSha256 } from '../../device/nodeCryptography';
import {
  createEmptyResponse,
  createJsonResponse,
  parseInput,
} from '../httpMessages';
import type { MailboxCall, Routes } from './route';

function listEntries({ server }: MailboxCall): DirectoryEntry[] {
  return [...server.mailboxes.values()]
    .filter(mailbox => !mailbox.isClosed)
    .map(mailbox => mailbox.getDirectoryEntry());
}

/** Matches by substring; ranking is tested against the real backend. */
function matchesQuery(entry: DirectoryEntry, query: string): boolean {
  const { safeId, name, firm, postcode, city } = entry;
  const text = [name, firm, postcode, city].join(' ').toLowerCase();
  return query
    .toLowerCase()
    .split(' ')
    .every(term => text.includes(term) || term === safeId.toLowerCase());
}

export const directoryRoutes: Routes = {
  'GET /directory': call => {
    const { q, kind, limit, offset } = parseInput(
      directoryQuerySchema,
      call.request.query,
    );
    const entries = listEntries(call).filter(
      entry => matchesQuery(entry, q) && (!kind || entry.kind === kind),
    );
    return createJsonResponse(entries.slice(offset, offset + limit));
  },

  'GET /directory/entries': call => {
    const safeIds = call.request.query.safeIds?.split(',') ?? [];
    return createJsonResponse(
      listEntries(call).filter(entry => safeIds.includes(entry.safeId)),
    );
  },

  'GET /directory/courts': call => {
    const courts = listEntries(call).filter(entry => entry.kind === 'court');
    const etag = `"${computeSha256(JSON.stringify(courts))}"`;
    return call.request.headers['if-none-match'] === etag
      ? createEmptyResponse(304)
      : createJsonResponse(courts, 200, { etag });
  },
};
