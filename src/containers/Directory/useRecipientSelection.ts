import { type DirectoryEntry, MAX_RECIPIENTS } from '@siegelpost/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutboxItem } from '../../reducers/outbox';

/** `added`: the draft already has this recipient. */
export type SelectionStatus =
  'selectable' | 'selected' | 'added' | 'unreachable';

export interface RecipientSelection {
  entries: readonly DirectoryEntry[];
  getStatus: (entry: DirectoryEntry) => SelectionStatus;
  toggleEntry: (entry: DirectoryEntry) => void;
}

/** The entries picked so far, over any number of searches. */
export function useRecipientSelection(
  accountId: string,
  draftId: string | undefined,
): RecipientSelection {
  const { t } = useTranslation();
  const [entries, setEntries] = useState<readonly DirectoryEntry[]>([]);
  const item = useAppSelector(state =>
    draftId ? selectOutboxItem(state, accountId, draftId) : undefined,
  );
  const draftRecipients = item?.draft.recipients ?? [];

  const getStatus = (entry: DirectoryEntry): SelectionStatus => {
    if (entries.some(({ safeId }) => safeId === entry.safeId)) {
      return 'selected';
    }
    if (!entry.reachable) {
      return 'unreachable';
    }
    return draftRecipients.some(({ safeId }) => safeId === entry.safeId)
      ? 'added'
      : 'selectable';
  };

  const toggleEntry = (entry: DirectoryEntry): void => {
    if (getStatus(entry) === 'selected') {
      setEntries(entries.filter(({ safeId }) => safeId !== entry.safeId));
    } else if (draftRecipients.length + entries.length < MAX_RECIPIENTS) {
      setEntries([...entries, entry]);
    } else {
      const text = t('directory.recipientLimit', { limit: MAX_RECIPIENTS });
      showToast({ text, isError: true });
    }
  };

  return { entries, getStatus, toggleEntry };
}
