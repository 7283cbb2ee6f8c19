import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadProgress } from '../../components/attachments/DownloadProgress';
import { FileIcon } from '../../components/attachments/FileIcon';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import type { PreviewCopy } from '../../core/attachments/fileAccess';
import { getFileKind } from '../../core/attachments/fileTypes';
import { useFormats } from '../../hooks/useFormats';
import { useAppSelector } from '../../hooks/useStore';
import {
  type FileFailure,
  type FileSource,
  getMessageFile,
} from '../../models/attachments';
import { selectFileState } from '../../reducers/attachments';
import { selectIsOffline } from '../../reducers/connection';
import type { IconName } from '../../styles/Icon';

const NO_PREVIEW_ICONS = {
  notAvailable: 'eye-off-outline',
  damaged: 'file-alert-outline',
  empty: 'file-outline',
} satisfies Record<string, IconName>;

interface NoPreviewProps {
  copy: PreviewCopy;
  reason: keyof typeof NO_PREVIEW_ICONS;
}

export function NoPreview({ copy, reason }: NoPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const kindText = t(`attachments.kinds.${getFileKind(copy.mimeType)}`);
  return (
    <ScrollBody>
      <EmptyState
        icon={NO_PREVIEW_ICONS[reason]}
        tone={reason === 'damaged' ? 'danger' : 'attention'}
        title={t(`attachments.preview.${reason}`)}
        text={t(`attachments.preview.${reason}Text`)}
      >
        <Card className="self-stretch">
          <ListRow
            leading={<FileIcon mimeType={copy.mimeType} />}
            title={copy.fileName}
            subtitle={`${kindText} · ${formatSize(copy.sizeBytes)}`}
          />
        </Card>
      </EmptyState>
    </ScrollBody>
  );
}

interface PreviewFailureProps {
  failure: FileFailure;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function PreviewFailure({
  failure,
  isRetrying,
  onRetry,
}: PreviewFailureProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = failure === 'offline';
  return (
    <ScrollBody>
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'info' : 'danger'}
        title={t(`attachments.failures.${failure}.title`)}
        text={t(`attachments.failures.${failure}.text`)}
        isRetrying={isRetrying}
        onRetry={onRetry}
      />
    </ScrollBody>
  );
}

interface PreviewLoadingProps {
  accountId: string;
  source: FileSource;
  onRetry: () => void;
}

export function PreviewLoading({
  accountId,
  source,
  onRetry,
}: PreviewLoadingProps): ReactNode {
  const { t } = useTranslation();
  const file = getMessageFile(source);
  const isOffline = useAppSelector(selectIsOffline);
  const isDownloading = useAppSelector(state =>
    file
      ? selectFileState(state, accountId, file)?.status === 'loading'
      : source.type === 'report',
  );
  // The screen does not wait out the timeout of a request that is likely to fail.
  if (isOffline && isDownloading) {
    return <PreviewFailure failure="offline" isRetrying onRetry={onRetry} />;
  }
  return (
    <View className="w-full max-w-xs flex-1 justify-center self-center px-6">
      <DownloadProgress
        accountId={accountId}
        files={compact([isDownloading && file])}
        label={t('common.loading')}
      />
    </View>
  );
}
