import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function AddMailboxRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('mailboxes.add')}
      leading={<Avatar icon="plus" />}
      onPress={onPress}
    />
  );
}
