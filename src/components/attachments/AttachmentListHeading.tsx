import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageAttachments } from '../../models/attachments';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import type { MenuItem } from '../sheets/MenuSheet';
import { useSheets } from '../sheets/useSheets';
import { useSaveForOfflineAction } from './useSaveForOfflineAction';

interface AttachmentListHeadingProps {
  message: MessageAttachments;
  onOpenAll: () => void;
  onStartSelection: () => void;
}

export function AttachmentListHeading({
  message,
  onOpenAll,
  onStartSelection,
}: AttachmentListHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useSheets();
  const saveForOfflineAction = useSaveForOfflineAction(message);
  const fileCount = message.attachments.length;
  const title = t('attachments.count', { count: fileCount });

  const handleShowMenu = (): void => {
    const selectAction: MenuItem = {
      icon: 'checkbox-multiple-outline',
      label: t('attachments.selection.start'),
      onPress: onStartSelection,
    };
    showMenu({ title, items: [saveForOfflineAction, selectAction] });
  };

  return (
    <View className="min-h-12 justify-center">
      <SectionLabel
        label={title}
        trailing={
          fileCount > 1 && (
            <View className="flex-row items-center pr-0.5">
              <Button
                variant="link"
                size="small"
                label={t('attachments.openAllIn')}
                onPress={onOpenAll}
              />
              <IconButton
                icon="dots-vertical"
                color="muted"
                label={t('attachments.listActions')}
                onPress={handleShowMenu}
              />
            </View>
          )
        }
      />
    </View>
  );
}
