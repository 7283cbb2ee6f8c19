import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function ActiveBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="success" icon="check" label={t('mailboxes.active')} />;
}
