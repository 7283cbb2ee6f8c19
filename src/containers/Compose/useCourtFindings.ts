import { useMemo } from 'react';

import {
  checkCourtFiles,
  type CourtFindings,
} from '../../core/outbox/courtFileCheck';
import { hasCourtRecipient, type OutboxItem } from '../../models/outbox';

/** Returns null unless the item goes to a court that would object to a file. */
export function useCourtFindings({
  draft,
  attachments,
}: OutboxItem): CourtFindings | null {
  const isForCourt = hasCourtRecipient(draft);
  return useMemo(
    () => (isForCourt ? checkCourtFiles(attachments) : null),
    [attachments, isForCourt],
  );
}
