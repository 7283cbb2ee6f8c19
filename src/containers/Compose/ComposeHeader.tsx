import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isEditable, type OutboxItem } from '../../models/outbox';
import { Text } from '../../styles/Text';

export function ComposeHeader({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useActiveAccount();
  const { origin, isPristine, pendingFileCount, saveFailure } = item;
  const hasSaveStatus =
    isEditable(item) && !isPristine && pendingFileCount === 0;
  return (
    <Header
      title={t(`compose.titles.${origin?.type ?? 'new'}`)}
      subtitle={t('compose.from', { name: account.displayName })}
      onClose={() => navigation.goBack()}
      actions={
        hasSaveStatus && (
          <Text
            size="xs"
            color={saveFailure ? 'danger' : 'muted'}
            maxFontSizeMultiplier={1.2}
            className="pl-1 pr-2.5"
          >
            {t(saveFailure ? 'compose.notSaved' : 'compose.saved')}
          </Text>
        )
      }
    />
  );
}
