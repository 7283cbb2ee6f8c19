import type { DirectoryEntry } from '@siegelpost/contract';
import { orderBy, uniq, uniqBy } from 'es-toolkit';

import type { MailMessage, MessageIndex } from '../../models/mail';
import { listCorrespondents } from '../mail/correspondents';

const MAX_RECENT_COUNT = 20;
const SCANNED_MESSAGES_PER_FOLDER = 200;

/** The newest message of each correspondent, so that few have to be sorted. */
function listLatestMessages({ byFolderId }: MessageIndex): MailMessage[] {
  const latestBySafeId = new Map<string, MailMessage>();
  for (const rows of byFolderId.values()) {
    for (const row of rows.slice(0, SCANNED_MESSAGES_PER_FOLDER)) {
      for (const { safeId } of listCorrespondents(row)) {
        if (row.sentAt > (latestBySafeId.get(safeId)?.sentAt ?? '')) {
          latestBySafeId.set(safeId, row);
        }
      }
    }
  }
  return uniq([...latestBySafeId.values()]);
}

/** Senders and recipients, newest first, with only what their messages say. */
export function listRecentCorrespondents(
  messages: MessageIndex,
  ownSafeId: string,
): DirectoryEntry[] {
  const latestMessages = listLatestMessages(messages);
  const correspondents = orderBy(latestMessages, ['sentAt'], ['desc'])
    .flatMap(listCorrespondents)
    .filter(({ safeId }) => safeId !== ownSafeId);
  return uniqBy(correspondents, ({ safeId }) => safeId)
    .slice(0, MAX_RECENT_COUNT)
    .map(({ safeId, displayName, kind, city }) => ({
      safeId,
      name: displayName,
      kind,
      firm: null,
      street: null,
      postcode: null,
      city,
      reachable: true,
      similar: false,
    }));
}
