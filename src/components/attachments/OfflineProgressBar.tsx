import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '../../hooks/useStore';
import {
  createMessageFile,
  type MessageAttachments,
} from '../../models/attachments';
import { cancelSaveForOffline } from '../../reducers/attachments';
import { Text } from '../../styles/Text';
import { DownloadProgress } from './DownloadProgress';
import { ListBar } from './ListBar';

export function OfflineProgressBar({
  accountId,
  messageId,
  attachments,
}: MessageAttachments): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ListBar
      closeLabel={t('attachments.offline.cancel')}
      onClose={() => void dispatch(cancelSaveForOffline(accountId, messageId))}
    >
      <View className="flex-1 gap-1.5">
        <Text weight="bold">{t('attachments.offline.saving')}</Text>
        <DownloadProgress
          accountId={accountId}
          files={attachments.map(file => createMessageFile(messageId, file))}
          label={t('attachments.offline.saving')}
        />
      </View>
    </ListBar>
  );
}
