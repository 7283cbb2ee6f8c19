import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { CorruptDraftNotice } from '../../components/outbox/CorruptDraftNotice';
import { STATUS_STYLES } from '../../components/outbox/statusStyles';
import { useSendErrorText } from '../../components/outbox/useSendErrorText';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getOutboxStatus, isEditable } from '../../models/outbox';
import { saveDraft, selectOutbox } from '../../reducers/outbox';
import type { EditorItem } from './useEditorItem';

/** What went wrong with sending or storing the item. */
export function DraftNotices({ item }: { item: EditorItem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const getSendErrorText = useSendErrorText();
  const accountId = useActiveAccount().id;
  const { draftId, error, saveFailure } = item;
  const isCorrupt = useAppSelector(state =>
    selectOutbox(state, accountId).corruptDraftIds.includes(draftId),
  );
  const status = getOutboxStatus(item);

  const handleSave = (): void => {
    dispatch(saveDraft(accountId, draftId)).catch(showError);
  };

  return (
    <>
      {status === 'unsent' && error && (
        <Callout
          {...STATUS_STYLES.unsent}
          isAlert
          title={getSendErrorText(error)}
          text={t('compose.unsentNote')}
        />
      )}
      {status === 'unknown' && (
        <Callout
          {...STATUS_STYLES.unknown}
          isAlert
          title={t('compose.status.unknown')}
          text={t('compose.unknownText')}
        />
      )}
      {saveFailure && isEditable(item) && (
        <Callout
          tone="danger"
          icon="content-save-alert-outline"
          isAlert
          title={t('compose.saveFailure.title')}
          text={t(`compose.saveFailure.${saveFailure}`)}
          actions={[
            { label: t('compose.saveFailure.retry'), onPress: handleSave },
          ]}
        />
      )}
      {isCorrupt && <CorruptDraftNotice draftId={draftId} />}
    </>
  );
}
