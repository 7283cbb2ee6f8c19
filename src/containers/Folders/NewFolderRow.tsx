import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/CardSegment';
import { ListRow } from '../../components/ListRow';

export function NewFolderRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardSegment isFirst={false} isLast>
      <ListRow
        icon="folder-plus-outline"
        color="attention"
        title={t('folders.newFolder')}
        onPress={onPress}
      />
    </CardSegment>
  );
}
