import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '../../hooks/useFormats';
import { useAppSelector } from '../../hooks/useStore';
import type { MessageFile } from '../../models/attachments';
import { selectReceivedBytes } from '../../reducers/attachments';
import { Text } from '../../styles/Text';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';

interface DownloadProgressProps {
  accountId: string;
  files: readonly MessageFile[];
  label: string;
}

/** Turns into a spinner when nothing is left to download. */
export function DownloadProgress({
  accountId,
  files,
  label,
}: DownloadProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const receivedBytes = useAppSelector(state =>
    sumBy(files, file => selectReceivedBytes(state, accountId, file)),
  );
  const totalBytes = sumBy(files, file => file.attachment.sizeBytes);
  if (receivedBytes === totalBytes) {
    return <Spinner />;
  }
  return (
    <View className="gap-1.5 self-stretch">
      <ProgressBar label={label} value={receivedBytes} total={totalBytes} />
      <Text size="xs" color="muted">
        {t('attachments.row.progress', {
          received: formatSize(receivedBytes),
          total: formatSize(totalBytes),
        })}
      </Text>
    </View>
  );
}
