import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { isCriticalNotice } from '../../core/mail/noticeOrder';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useActiveMail } from '../../hooks/useActiveMail';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissNotices } from '../../reducers/mail';

/** Hidden while there is a critical notice: those are dismissed one by one. */
export function DismissNoticesButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const account = useActiveAccount();
  const notices = useActiveMail(mail => mail.notices);

  const handlePress = (): void => {
    const noticeIds = notices.map(({ id }) => id);
    dispatch(dismissNotices(account.id, noticeIds)).catch(showError);
  };

  if (notices.length < 2 || notices.some(isCriticalNotice)) {
    return null;
  }
  return (
    <Button
      variant="link"
      size="small"
      label={t('queue.notices.dismissAll')}
      onPress={handlePress}
    />
  );
}
