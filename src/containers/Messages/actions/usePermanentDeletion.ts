import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheets } from '../../../components/sheets/useSheets';
import { runWithBusyToast, showToast } from '../../../components/Toast';
import { hasErrorCode } from '../../../core/api/errors';
import { isOpenReceipt } from '../../../core/sync/messageIndex';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { MailMessage } from '../../../models/mail';
import { selectIsOffline } from '../../../reducers/connection';
import { deleteMessages } from '../../../reducers/mail';
import { messagesDeselected } from '../../../reducers/selection';

/** Each deletion is a request; fewer are too quick to need an indicator. */
const MIN_BULK_DELETION_COUNT = 5;

type DeletePermanently = (messages: readonly MailMessage[]) => Promise<void>;

function isUnansweredOnServer(message: MailMessage): boolean {
  return isOpenReceipt(message) || message.isAnswerPending === true;
}

/** Deletes messages from the trash after a confirmation. */
export function usePermanentDeletion(): DeletePermanently {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation } = useSheets();
  const { id: accountId } = useActiveAccount();
  const isOffline = useAppSelector(selectIsOffline);

  return useCallback(
    async messages => {
      if (isOffline) {
        showToast({ text: t('messages.deletion.offline'), isError: true });
        return;
      }
      const count = messages.length;
      const unansweredCount = messages.filter(isUnansweredOnServer).length;
      const isConfirmed = await askConfirmation({
        title: t('messages.deletion.title', { count }),
        text: t('messages.deletion.text', {
          count,
          subject: messages[0]?.subject,
        }),
        warning:
          unansweredCount > 0
            ? t('messages.deletion.unanswered', { count: unansweredCount })
            : undefined,
        confirmLabel: t('messages.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      const ids = messages.map(({ id }) => id);
      const deleteAll = (): Promise<void> =>
        dispatch(deleteMessages(accountId, ids));
      try {
        await (count < MIN_BULK_DELETION_COUNT
          ? deleteAll()
          : runWithBusyToast(
              t('messages.deletion.busy', { count }),
              deleteAll,
            ));
        dispatch(messagesDeselected(ids));
        showToast({ text: t('messages.deletion.done', { count }) });
      } catch (error) {
        if (!hasErrorCode(error, 'not_in_trash')) {
          throw error;
        }
        showToast({ text: t('messages.deletion.notInTrash'), isError: true });
      }
    },
    [accountId, askConfirmation, dispatch, isOffline, t],
  );
}
