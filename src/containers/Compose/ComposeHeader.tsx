import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isEditable } from '../../models/outbox';
import { Text } from '../../styles/Text';
import type { EditorItem } from './useEditorItem';

/** Larger, the status would push the mailbox's name out of the header. */
const MAX_STATUS_FONT_SCALE = 1.2;

function getStatusKey(
  item: EditorItem,
): 'notSaved' | 'status.unsent' | 'saved' | null {
  if (!isEditable(item) || item.isPristine || item.pendingFileCount > 0) {
    return null;
  }
  if (item.saveFailure) {
    return 'notSaved';
  }
  return item.error ? 'status.unsent' : 'saved';
}

export function ComposeHeader({ item }: { item: EditorItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useActiveAccount();
  const statusKey = getStatusKey(item);
  return (
    <Header
      title={t(`compose.titles.${item.origin?.type ?? 'new'}`)}
      subtitle={t('compose.from', { name: account.displayName })}
      onClose={() => navigation.goBack()}
      actions={
        statusKey && (
          <Text
            size="xs"
            color={statusKey === 'saved' ? 'muted' : 'danger'}
            maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
            className="pl-1 pr-2.5"
          >
            {t(`compose.${statusKey}`)}
          </Text>
        )
      }
    />
  );
}
