import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useSheets } from '../../components/sheets/useSheets';
import { Spinner } from '../../components/Spinner';
import { showToast } from '../../components/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../reducers/accounts';
import { selectCanReloadAllMail } from '../../reducers/mailboxOverview';
import { clearCache, getCacheSizeBytes } from '../../reducers/settings';
import { Text } from '../../styles/Text';

/** Measures on mount, and again when a mailbox is added or removed. */
function CacheSize(): ReactNode {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { formatSize } = useFormats();
  const accountCount = useAppSelector(state => selectAccounts(state).length);
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);

  useEffect(() => {
    dispatch(getCacheSizeBytes()).then(setSizeBytes, showError);
  }, [accountCount, dispatch, showError]);

  return sizeBytes === null ? null : (
    <Text color="muted">{formatSize(sizeBytes)}</Text>
  );
}

export function StorageSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation } = useSheets();
  const showError = useErrorToast();
  const canReloadAllMail = useAppSelector(selectCanReloadAllMail);
  const [isClearing, setIsClearing] = useState(false);

  const handleClear = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('settings.storage.clearTitle'),
      text: t('settings.storage.clearText'),
      warning: canReloadAllMail
        ? undefined
        : t('settings.storage.clearOfflineWarning'),
      confirmLabel: t('settings.storage.clear'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsClearing(true);
    await dispatch(clearCache()).then(
      () => showToast({ text: t('settings.storage.cleared') }),
      showError,
    );
    setIsClearing(false);
  };

  return (
    <>
      <SectionLabel label={t('settings.storage.title')} />
      <Card>
        <ListRow
          icon="database-outline"
          title={t('settings.storage.used')}
          trailing={isClearing ? <Spinner /> : <CacheSize />}
        />
        <ListRow
          icon="broom"
          color="danger"
          title={t('settings.storage.clear')}
          isDisabled={isClearing}
          onPress={() => void handleClear()}
        />
      </Card>
    </>
  );
}
