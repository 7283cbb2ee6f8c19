import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { UploadProgress } from '../../models/attachments';
import { getOutboxStatus, isCancellable } from '../../models/outbox';
import { cancelSend, selectOutboxItem } from '../../reducers/outbox';
import { Text } from '../../styles/Text';
import type { EditorItem } from './useEditorItem';

interface ActivityLineProps {
  text: string;
  progress?: UploadProgress | null;
}

function ActivityLine({ text, progress }: ActivityLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  useAnnouncement(text);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Spinner color="info" />
        <Text weight="bold" className="grow basis-32">
          {text}
        </Text>
        {progress && (
          <Text size="xs" color="muted">
            {t('compose.files.sizeOfTotal', {
              size: formatSize(progress.sentBytes),
              total: formatSize(progress.totalBytes),
            })}
          </Text>
        )}
      </View>
      {progress && (
        <ProgressBar
          label={text}
          value={progress.sentBytes}
          total={progress.totalBytes}
        />
      )}
    </View>
  );
}

interface SendBarProps {
  item: EditorItem;
  isPicking: boolean;
  onSend: () => void;
  onCheck: () => void;
}

export function SendBar({
  item,
  isPicking,
  onSend,
  onCheck,
}: SendBarProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  const { draftId, activity, pendingFileCount } = item;
  const uploadProgress = useAppSelector(
    state => selectOutboxItem(state, accountId, draftId)?.uploadProgress,
  );
  const status = getOutboxStatus(item);
  const isAddingFiles = isPicking || pendingFileCount > 0;

  if (activity && activity !== 'settling') {
    return (
      <BottomBar>
        <ActivityLine
          text={t(`compose.send.${activity}`)}
          progress={activity === 'uploading' ? uploadProgress : null}
        />
        <Button
          variant="secondary"
          label={t('compose.send.cancel')}
          isDisabled={!isCancellable(item)}
          onPress={() => dispatch(cancelSend(accountId, draftId))}
        />
      </BottomBar>
    );
  }
  if (status === 'unknown') {
    return (
      <BottomBar>
        <Button
          icon="refresh"
          label={t('compose.send.checkAgain')}
          isBusy={activity !== null}
          onPress={onCheck}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {isAddingFiles && <ActivityLine text={t('compose.files.adding')} />}
      <Button
        icon="send-outline"
        label={t('compose.send.action')}
        isDisabled={isAddingFiles || status === 'sent'}
        onPress={onSend}
      />
    </BottomBar>
  );
}
