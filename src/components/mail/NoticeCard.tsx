import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useActiveMail } from '../../hooks/useActiveMail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { MailMessage } from '../../models/mail';
import type { ActionNotice } from '../../models/pendingAction';
import { dismissNotices } from '../../reducers/mail';
import { listOpened, messageOpened } from '../../reducers/selection';
import { Callout } from '../Callout';
import { getNoticeTexts } from './noticeTexts';

/** Reports a dropped action until the user dismisses it. */
export function NoticeCard({ notice }: { notice: ActionNotice }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const account = useActiveAccount();
  const openMessageId = useAppSelector(state => state.selection.messageId);
  const folders = useActiveMail(mail => mail.folders);
  const message = useActiveMail(({ messages }) =>
    notice.type === 'refused'
      ? messages.byId.get(notice.action.messageId)
      : undefined,
  );
  const { title, text } = getNoticeTexts(notice, {
    t,
    formats,
    folders,
    currentMessage: message?.isAnswerPending ? undefined : message,
  });

  const handleOpen = ({ id, folderId }: MailMessage): void => {
    dispatch(listOpened({ type: 'folder', folderId }));
    dispatch(messageOpened(id));
    navigation.navigate('Mail', undefined, { pop: true });
  };

  const handleDismiss = (): void => {
    dispatch(dismissNotices(account.id, [notice.id])).catch(showError);
  };

  return (
    <Callout
      isAlert
      tone="danger"
      icon="alert-outline"
      title={title}
      text={text}
      actions={[
        message !== undefined &&
          message.id !== openMessageId && {
            label: t('queue.notices.openMessage'),
            onPress: () => handleOpen(message),
          },
        { label: t('common.dismiss'), onPress: handleDismiss },
      ]}
    />
  );
}
