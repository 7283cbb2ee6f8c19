import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  checkCourtFiles,
  type CourtFindings,
} from '../../core/outbox/courtFileCheck';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import type { DraftAttachment } from '../../models/attachments';
import { hasCourtRecipient } from '../../models/outbox';
import { selectDraft } from '../../reducers/outbox';

/** The editor and the review sheet share one check of the same files. */
const getCourtFindings = weakMapMemoize(checkCourtFiles);

/** Returns null unless the draft goes to a court that would object to a file. */
export function useCourtFindings(
  draftId: string,
  attachments: readonly DraftAttachment[],
): CourtFindings | null {
  const accountId = useActiveAccount().id;
  const isForCourt = useAppSelector(state =>
    hasCourtRecipient(selectDraft(state, accountId, draftId)),
  );
  return isForCourt ? getCourtFindings(attachments) : null;
}
