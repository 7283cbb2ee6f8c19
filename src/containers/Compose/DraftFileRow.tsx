import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FileIcon } from '../../components/attachments/FileIcon';
import { CardSegment } from '../../components/CardSegment';
import { IconButton } from '../../components/IconButton';
import { useSheets } from '../../components/sheets/useSheets';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch } from '../../hooks/useStore';
import type { DraftAttachment } from '../../models/attachments';
import { removeDraftFile, renameDraftFile } from '../../reducers/outbox';
import { Text } from '../../styles/Text';
import { useSendLimits } from './useSendLimits';

interface DraftFileRowProps {
  draftId: string;
  attachment: DraftAttachment;
  index: number;
  isLast: boolean;
  canEdit: boolean;
}

export function DraftFileRow({
  draftId,
  attachment: { id, fileName, mimeType, sizeBytes, forwardedFrom },
  index,
  isLast,
  canEdit,
}: DraftFileRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const { limitTexts } = useSendLimits();
  const { showMenu, showTextPrompt } = useSheets();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  const size =
    sizeBytes > 0 ? formatSize(sizeBytes) : t('attachments.row.empty');
  const details = forwardedFrom ? t('compose.files.forwarded', { size }) : size;

  const handlePreview = (): void =>
    navigation.navigate('AttachmentPreview', {
      source: { type: 'draft', draftId, attachmentIndex: index },
    });

  const submitName = (newName: string): Promise<string | null> => {
    const error = dispatch(renameDraftFile(accountId, draftId, id, newName));
    return Promise.resolve(
      error && t(`compose.files.errors.${error}`, limitTexts),
    );
  };

  const handleRename = (): void =>
    showTextPrompt({
      title: t('compose.files.renameTitle'),
      label: t('compose.files.name'),
      initialValue: fileName,
      submitLabel: t('compose.files.rename'),
      onSubmit: submitName,
    });

  const handleRemove = (): void =>
    void dispatch(removeDraftFile(accountId, draftId, id));

  const handleMenu = (): void =>
    showMenu({
      title: fileName,
      text: details,
      items: [
        {
          icon: 'eye-outline',
          label: t('compose.files.preview'),
          onPress: handlePreview,
        },
        {
          icon: 'pencil-outline',
          label: t('compose.files.rename'),
          onPress: handleRename,
        },
        {
          icon: 'close',
          label: t('compose.files.remove'),
          isDestructive: true,
          onPress: handleRemove,
        },
      ],
    });

  return (
    <CardSegment isFirst={index === 0} isLast={isLast}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={`${fileName}, ${details}`}
          onPress={canEdit ? handleMenu : handlePreview}
          className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-2 active:opacity-50"
        >
          <FileIcon mimeType={mimeType} />
          <View className="flex-1">
            <Text weight="bold">{fileName}</Text>
            <Text size="xs" color="muted">
              {details}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="close"
          iconSize={22}
          color="muted"
          label={t('compose.files.removeNamed', { name: fileName })}
          isDisabled={!canEdit}
          onPress={handleRemove}
          className="mr-1"
        />
      </View>
    </CardSegment>
  );
}
