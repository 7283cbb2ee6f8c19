import type { Attachment } from '@siegelpost/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getFileKind } from '../../core/attachments/fileTypes';
import type { SignedFile } from '../../core/attachments/signatures';
import type { FileState } from '../../models/attachments';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { FileIcon } from './FileIcon';
import { getKnownMimeType } from './useMessageFiles';
import { useRowStatus } from './useRowStatus';

interface RowButtonsProps {
  fileName: string;
  state: FileState | undefined;
  onShowMenu: () => void;
  onCancel: () => void;
  onRetry: () => void;
}

interface AttachmentRowProps extends Omit<RowButtonsProps, 'fileName'> {
  document: SignedFile<Attachment>;
  /** Undefined unless the user is selecting files. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

function RowButtons({
  fileName,
  state,
  onShowMenu,
  onCancel,
  onRetry,
}: RowButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row pr-1.5">
      {state?.status === 'failed' && (
        <IconButton
          icon="refresh"
          label={t('attachments.row.retry', { fileName })}
          onPress={onRetry}
        />
      )}
      {state?.status === 'loading' ? (
        <IconButton
          icon="close"
          color="muted"
          label={t('attachments.row.cancel', { fileName })}
          onPress={onCancel}
        />
      ) : (
        <IconButton
          icon="dots-vertical"
          color="muted"
          label={t('attachments.fileActions', { fileName })}
          onPress={onShowMenu}
        />
      )}
    </View>
  );
}

export function AttachmentRow({
  document,
  isSelected,
  onPress,
  onLongPress,
  ...buttonProps
}: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { state } = buttonProps;
  const { fileName, sizeBytes } = document.file;
  const statusParts = useRowStatus(document, state);
  const mimeType = getKnownMimeType(document.file, state);
  const kindText = t(`attachments.kinds.${getFileKind(mimeType)}`);
  const isSelecting = isSelected !== undefined;

  return (
    <View
      className={clsx('flex-row items-center', isSelected && 'bg-info-tint')}
    >
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[fileName, kindText, ...statusParts].join(', ')}
        onPress={onPress}
        onLongPress={onLongPress}
        className={clsx(
          'min-h-16 flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60',
          isSelecting && 'pr-4',
        )}
      >
        <FileIcon mimeType={mimeType} />
        <View className="flex-1">
          <Text weight="bold" numberOfLines={2}>
            {fileName}
          </Text>
          <Text
            size="xs"
            color={state?.status === 'failed' ? 'danger' : 'muted'}
          >
            {statusParts.join(' · ')}
          </Text>
          {state?.status === 'loading' && (
            <View className="absolute inset-x-0 -bottom-2">
              <ProgressBar
                label={t('attachments.row.loading', { fileName })}
                value={state.receivedBytes}
                total={sizeBytes}
              />
            </View>
          )}
        </View>
        {isSelecting && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'info' : 'muted'}
          />
        )}
      </Pressable>
      {!isSelecting && <RowButtons fileName={fileName} {...buttonProps} />}
    </View>
  );
}
