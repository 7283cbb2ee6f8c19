import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { NotLoadedState } from '../../components/mail/NotLoadedState';
import { SectionLabel } from '../../components/SectionLabel';
import type { FolderTree } from './useFolderTree';

export function FolderTreeHeading({
  rows,
  isEditing,
  toggleEditing,
}: FolderTree): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) {
    return <NotLoadedState />;
  }
  return (
    <View className="-mt-3">
      <SectionLabel
        label={t('folders.title')}
        trailing={
          <Button
            variant="link"
            size="small"
            label={isEditing ? t('folders.done') : t('folders.edit')}
            accessibilityLabel={
              isEditing ? undefined : t('folders.editFolders')
            }
            onPress={toggleEditing}
            className="min-w-11"
          />
        }
      />
    </View>
  );
}
