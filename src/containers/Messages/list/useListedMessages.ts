import { useMemo } from 'react';

import { isMailboxComplete } from '../../../core/mail/completeness';
import { filterMessages } from '../../../core/mail/messageFilters';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useSelectedFolder } from '../../../hooks/useSelectedFolder';
import { useAppSelector } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import type { MessageFilter } from '../../../models/selection';
import { useMessageSearch } from './useMessageSearch';

const NO_MESSAGES: readonly MailMessage[] = [];

/** A filter stands for the selected folder under that filter. */
export type ListKind =
  MessageFilter | 'openReceipts' | 'searching' | 'searchResults';

export interface ListedMessages {
  kind: ListKind;
  messages: readonly MailMessage[];
  /** The query that `messages` match; it lags behind the search field. */
  searchQuery?: string;
  spansFolders: boolean;
  /** False while rows can be missing because they are not loaded yet. */
  isComplete: boolean;
}

function useFolderMessages(): ListedMessages {
  const folder = useSelectedFolder();
  const filter = useAppSelector(state => state.selection.filter);
  const openMessageId = useAppSelector(state => state.selection.messageId);
  const allMessages = useActiveMail(
    mail => folder && mail.messages.byFolderId.get(folder.id),
  );
  const incompleteFolderIds = useActiveMail(mail => mail.incompleteFolderIds);
  const messages = useMemo(
    () => filterMessages(allMessages ?? NO_MESSAGES, filter, openMessageId),
    [allMessages, filter, openMessageId],
  );
  return {
    kind: filter,
    messages,
    spansFolders: false,
    isComplete: !!folder && !incompleteFolderIds.includes(folder.id),
  };
}

/** The rows of the list pane: search results, open receipts or a folder. */
export function useListedMessages(): ListedMessages {
  const listType = useAppSelector(state => state.selection.list.type);
  const query = useAppSelector(state => state.selection.searchQuery?.trim());
  const folderMessages = useFolderMessages();
  const result = useMessageSearch(query);
  const openReceipts = useActiveMail(mail => mail.messages.openReceipts);
  const isComplete = useActiveMail(isMailboxComplete);

  if (result) {
    return {
      kind: result.messages ? 'searchResults' : 'searching',
      messages: result.messages ?? NO_MESSAGES,
      searchQuery: result.query,
      spansFolders: true,
      isComplete,
    };
  }
  const list =
    listType === 'openReceipts'
      ? {
          kind: listType,
          messages: openReceipts,
          spansFolders: true,
          isComplete,
        }
      : folderMessages;
  // Rows stay until the first result arrives, but an empty list would mislead.
  return query !== undefined && list.messages.length === 0
    ? { ...list, kind: 'searching' }
    : list;
}
