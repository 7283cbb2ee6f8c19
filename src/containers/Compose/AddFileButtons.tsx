import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { FileSource } from '../../models/outbox';

interface AddFileButtonsProps {
  isDisabled: boolean;
  onPick: (source: FileSource) => void;
}

export function AddFileButtons({
  isDisabled,
  onPick,
}: AddFileButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="small"
        icon="paperclip"
        label={t('compose.files.addFiles')}
        isDisabled={isDisabled}
        onPress={() => onPick('files')}
        className="max-w-full grow"
      />
      <Button
        variant="secondary"
        size="small"
        icon="image-outline"
        label={t('compose.files.addPhotos')}
        isDisabled={isDisabled}
        onPress={() => onPick('photos')}
        className="max-w-full grow"
      />
    </View>
  );
}
