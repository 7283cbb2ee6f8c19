import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';

import { useSheets } from '../../components/sheets/useSheets';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch } from '../../hooks/useStore';
import { isEditable } from '../../models/outbox';
import { discardDraft, saveDraft } from '../../reducers/outbox';
import { type LeaveChoice, LeaveSheet } from './LeaveSheet';
import type { EditorItem } from './useEditorItem';

/** Asks to keep or discard an edited draft, however the user leaves Compose. */
export function useLeaveGuard(item: EditorItem | undefined): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { showSheet } = useSheets();
  const accountId = useActiveAccount().id;
  const guardedItem =
    item && isEditable(item) && !item.isPristine ? item : null;

  const askBeforeLeaving = async (
    { draftId, error }: EditorItem,
    leaveAction: NavigationAction,
  ): Promise<void> => {
    const choice = await showSheet<LeaveChoice>(close => (
      <LeaveSheet isUnsent={error !== null} onClose={close} />
    ));
    if (choice === 'keep') {
      // A failed write must not trap the user, who has to free up space.
      await dispatch(saveDraft(accountId, draftId)).catch(showError);
      navigation.dispatch(leaveAction);
    } else if (choice === 'discard') {
      // `useAutoClose` leaves once the item is gone.
      await dispatch(discardDraft(accountId, draftId));
    }
  };

  usePreventRemove(guardedItem !== null, ({ data }) => {
    if (guardedItem) {
      askBeforeLeaving(guardedItem, data.action).catch(showError);
    }
  });
}
