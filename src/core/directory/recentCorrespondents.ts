import type { DirectoryEntry } from '@siegelpost/contract';
import { orderBy, uniqBy } from 'es-toolkit';

import type { MessageIndex } from '../../models/mail';
import { listCorrespondents } from '../mail/correspondents';

const MAX_RECENT_COUNT = 20;
const SCANNED_MESSAGES_PER_FOLDER = 200;

/** Senders and recipients, newest first, with only what their messages say. */
export function listRecentCorrespondents(
  messages: MessageIndex,
  ownSafeId: string,
): DirectoryEntry[] {
  const latestMessages = [...messages.byFolderId.values()].flatMap(rows =>
    rows.slice(0, SCANNED_MESSAGES_PER_FOLDER),
  );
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
