import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { Text } from '../../styles/Text';
import { Button } from '../Button';
import { ListBar } from './ListBar';

interface FileSelectionBarProps {
  selectedCount: number;
  onOpenIn: () => void;
  onClose: () => void;
}

export function FileSelectionBar({
  selectedCount,
  onOpenIn,
  onClose,
}: FileSelectionBarProps): ReactNode {
  const { t } = useTranslation();
  useBackHandler(onClose);
  return (
    <ListBar closeLabel={t('attachments.selection.end')} onClose={onClose}>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text weight="bold">
          {t('common.selectedCount', { count: selectedCount })}
        </Text>
        <Button
          size="small"
          icon="open-in-new"
          label={t('attachments.openIn')}
          isDisabled={selectedCount === 0}
          onPress={onOpenIn}
        />
      </View>
    </ListBar>
  );
}
