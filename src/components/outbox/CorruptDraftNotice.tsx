import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { dismissCorruptDraft, selectOutboxItem } from '../../reducers/outbox';
import { Callout } from '../Callout';

export function CorruptDraftNotice({
  draftId,
}: {
  draftId: string;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const accountId = useActiveAccount().id;
  const subject = useAppSelector(
    state => selectOutboxItem(state, accountId, draftId)?.draft.subject,
  );
  const lostPart = subject === undefined ? 'draft' : 'files';

  const handleDismiss = (): void => {
    dispatch(dismissCorruptDraft(accountId, draftId)).catch(showError);
  };

  return (
    <Callout
      tone="danger"
      icon="file-alert-outline"
      title={t(`compose.corrupt.${lostPart}Title`)}
      text={t(`compose.corrupt.${lostPart}Text`, {
        subject: subject?.trim() ? subject : t('common.noSubject'),
      })}
      actions={[{ label: t('common.dismiss'), onPress: handleDismiss }]}
    />
  );
}
