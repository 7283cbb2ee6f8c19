import type { Attachment } from '@siegelpost/contract';
import { clsx } from 'clsx';
import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  getFileKind,
  getKnownMimeType,
} from '../../core/attachments/fileTypes';
import type { SignedFile } from '../../core/attachments/signatures';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  createMessageFile,
  type FileState,
  type MessageFile,
} from '../../models/attachments';
import {
  cancelDownload,
  downloadFile,
  selectFileState,
} from '../../reducers/attachments';
import { Text } from '../../styles/Text';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { SelectionMark } from '../SelectionMark';
import { FileIcon } from './FileIcon';
import { useRowStatus } from './useRowStatus';

interface RowButtonsProps {
  accountId: string;
  file: MessageFile;
  state: FileState | undefined;
  onShowMenu: () => void;
}

interface AttachmentRowProps {
  accountId: string;
  messageId: string;
  document: SignedFile<Attachment>;
  /** Undefined unless the user is selecting files. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
  onShowMenu: () => void;
}

function RowButtons({
  accountId,
  file: { messageId, attachment },
  state,
  onShowMenu,
}: RowButtonsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, fileName } = attachment;

  const handleRetry = (): void => {
    // The row itself shows another failure.
    dispatch(downloadFile(accountId, messageId, attachment)).catch(noop);
  };

  const handleCancel = (): void => {
    void dispatch(cancelDownload(accountId, messageId, id));
  };

  return (
    <View className="flex-row pr-1.5">
      {state?.status === 'failed' && (
        <IconButton
          icon="refresh"
          label={t('attachments.row.retry', { fileName })}
          onPress={handleRetry}
        />
      )}
      {state?.status === 'loading' && (
        <IconButton
          icon="close"
          label={t('attachments.row.cancel', { fileName })}
          onPress={handleCancel}
        />
      )}
      <IconButton
        icon="dots-vertical"
        color="muted"
        label={t('attachments.fileActions', { fileName })}
        onPress={onShowMenu}
      />
    </View>
  );
}

export function AttachmentRow({
  accountId,
  messageId,
  document,
  isSelected,
  onPress,
  onLongPress,
  onShowMenu,
}: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  const file = createMessageFile(messageId, document.file);
  // Each row selects its own state, so that progress renders no other row.
  const state = useAppSelector(root => selectFileState(root, accountId, file));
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
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </Pressable>
      {!isSelecting && (
        <RowButtons
          accountId={accountId}
          file={file}
          state={state}
          onShowMenu={onShowMenu}
        />
      )}
    </View>
  );
}
