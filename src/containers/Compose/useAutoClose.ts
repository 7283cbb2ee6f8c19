import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { selectMessage } from '../../reducers/mail';
import { listOpened, messageOpened } from '../../reducers/selection';
import type { AppThunk } from '../../reducers/thunks';
import type { EditorItem } from './useEditorItem';

function openCachedMessage(accountId: string, messageId: string): AppThunk {
  return (dispatch, getState) => {
    const message = selectMessage(getState(), accountId, messageId);
    if (message) {
      dispatch(listOpened({ type: 'folder', folderId: message.folderId }));
      dispatch(messageOpened(messageId));
    }
  };
}

/** Closes Compose once its item is discarded or sent, and opens a sent message. */
export function useAutoClose(item: EditorItem | undefined): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  const isFinished = !item || item.state === 'sent';
  const sentMessageId = item?.state === 'sent' ? item.id : null;

  useFocusEffect(
    useCallback(() => {
      if (isFinished) {
        navigation.goBack();
      }
      if (sentMessageId !== null) {
        dispatch(openCachedMessage(accountId, sentMessageId));
      }
    }, [accountId, dispatch, isFinished, navigation, sentMessageId]),
  );
}
