import type { Folder } from '@siegelpost/contract';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getFolderName } from '../../../components/mail/folderLabels';
import { useSheets } from '../../../components/sheets/useSheets';
import { runWithBusyToast, showToast } from '../../../components/Toast';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import {
  markMessagesRead,
  moveMessages,
  trashMessages,
} from '../../../reducers/mail';
import {
  messagesDeselected,
  multiSelectEnded,
} from '../../../reducers/selection';
import type { AppThunk } from '../../../reducers/thunks';
import type { MessageAction } from './ActionButton';
import { getActionLabels } from './actionLabels';
import { MoveSheet } from './MoveSheet';
import { usePermanentDeletion } from './usePermanentDeletion';

/** Fewer actions are stored too quickly to need an indicator. */
const MIN_BULK_MESSAGE_COUNT = 200;

type Messages = readonly MailMessage[];

export type GetMessageActions = (
  messages: Messages,
) => Record<'toggleRead' | 'move' | 'trash', MessageAction>;

function getIds(messages: Messages): string[] {
  return messages.map(({ id }) => id);
}

/** The actions that a swipe, a selection and the open message all offer. */
export function useMessageActions(): GetMessageActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheets();
  const showError = useErrorToast();
  const deletePermanently = usePermanentDeletion();
  const { id: accountId } = useActiveAccount();
  const trashFolderId = useActiveMail(
    mail => mail.folders.find(({ type }) => type === 'trash')?.id,
  );

  return useMemo(() => {
    const labels = getActionLabels(t);

    function saveActions(
      count: number,
      thunk: AppThunk<Promise<void>>,
    ): Promise<void> {
      const save = (): Promise<void> => dispatch(thunk);
      return count < MIN_BULK_MESSAGE_COUNT
        ? save()
        : runWithBusyToast(t('messages.updating', { count }), save);
    }

    async function undoMove(messages: Messages): Promise<void> {
      const moves = messages.map(({ id, folderId }) => ({
        messageId: id,
        folderId,
      }));
      await saveActions(moves.length, moveMessages(accountId, moves));
    }

    function finishMove(messages: Messages, folderName: string): void {
      dispatch(messagesDeselected(getIds(messages)));
      showToast({
        text: t('messages.moved', { count: messages.length, folderName }),
        action: {
          label: t('messages.undo'),
          onPress: () => void undoMove(messages).catch(showError),
        },
      });
    }

    async function moveToChosenFolder(messages: Messages): Promise<void> {
      const folderIds = uniq(messages.map(({ folderId }) => folderId));
      const target = await showSheet<Folder>(close => (
        <MoveSheet
          messageCount={messages.length}
          currentFolderId={folderIds.length === 1 ? folderIds[0] : undefined}
          onClose={close}
        />
      ));
      if (!target) {
        return;
      }
      const movable = messages.filter(({ folderId }) => folderId !== target.id);
      const moves = movable.map(({ id }) => ({
        messageId: id,
        folderId: target.id,
      }));
      await saveActions(moves.length, moveMessages(accountId, moves));
      finishMove(movable, getFolderName(target, t));
    }

    async function moveToTrash(messages: Messages): Promise<void> {
      const ids = getIds(messages);
      await saveActions(ids.length, trashMessages(accountId, ids));
      finishMove(messages, t('folders.names.trash'));
    }

    async function markRead(messages: Messages, read: boolean): Promise<void> {
      const ids = getIds(messages);
      await saveActions(ids.length, markMessagesRead(accountId, ids, read));
      // An open message counts as read, so marking it unread closes it.
      dispatch(read ? multiSelectEnded() : messagesDeselected(ids));
    }

    function getReadAction(messages: Messages): MessageAction {
      const read = messages.some(message => !message.read);
      return {
        ...(read ? labels.read : labels.unread),
        onPress: () => void markRead(messages, read).catch(showError),
      };
    }

    /** Deletes only if every message is in the trash already. */
    function getTrashAction(messages: Messages): MessageAction {
      const movable = messages.filter(each => each.folderId !== trashFolderId);
      if (messages.length > 0 && movable.length === 0) {
        return {
          ...labels.delete,
          onPress: () => void deletePermanently(messages).catch(showError),
        };
      }
      return {
        ...labels.trash,
        onPress: () => void moveToTrash(movable).catch(showError),
      };
    }

    return messages => ({
      toggleRead: getReadAction(messages),
      move: {
        ...labels.move,
        onPress: () => void moveToChosenFolder(messages).catch(showError),
      },
      trash: getTrashAction(messages),
    });
  }, [
    accountId,
    deletePermanently,
    dispatch,
    showError,
    showSheet,
    t,
    trashFolderId,
  ]);
}
