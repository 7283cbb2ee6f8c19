import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
      <Text weight="bold" className="flex-1">
        {t('attachments.selection.count', { count: selectedCount })}
      </Text>
      <Button
        size="small"
        icon="open-in-new"
        label={t('attachments.openIn')}
        isDisabled={selectedCount === 0}
        onPress={onOpenIn}
        className="max-w-[50%]"
      />
    </ListBar>
  );
}
