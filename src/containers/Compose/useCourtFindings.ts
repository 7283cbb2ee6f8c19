import { useMemo } from 'react';

import {
  checkCourtFiles,
  type CourtFindings,
} from '../../core/outbox/courtFileCheck';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import { hasCourtRecipient } from '../../models/outbox';
import { selectDraft } from '../../reducers/outbox';
import type { EditorItem } from './useEditorItem';

/** Returns null unless the item goes to a court that would object to a file. */
export function useCourtFindings({
  draftId,
  attachments,
}: EditorItem): CourtFindings | null {
  const accountId = useActiveAccount().id;
  const isForCourt = useAppSelector(state =>
    hasCourtRecipient(selectDraft(state, accountId, draftId)),
  );
  return useMemo(
    () => (isForCourt ? checkCourtFiles(attachments) : null),
    [attachments, isForCourt],
  );
}
