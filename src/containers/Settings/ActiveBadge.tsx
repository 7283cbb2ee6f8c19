import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../styles/Icon';

const MIN_WIDTH_FOR_LABEL = 360;

/** Shrinks to its icon where the label would squeeze the mailbox's name. */
export function ActiveBadge(): ReactNode {
  const { t } = useTranslation();
  const { fontScale, width } = useWindowDimensions();
  if (width / fontScale < MIN_WIDTH_FOR_LABEL) {
    return (
      <View collapsable={false} role="img" aria-label={t('mailboxes.active')}>
        <Icon name="check-circle" color="success" />
      </View>
    );
  }
  return <Badge tone="success" icon="check" label={t('mailboxes.active')} />;
}
