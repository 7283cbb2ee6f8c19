import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch } from '../../hooks/useStore';
import type { MessageFiles } from '../../models/attachments';
import { saveForOffline } from '../../reducers/attachments';
import type { MenuItem } from '../sheets/MenuSheet';
import { showToast } from '../Toast';
import { useFailureToast } from './useFailureToast';
import type { MessageAttachments } from './useMessageFiles';

/** "Save for offline"; disabled while it runs and when nothing is left to load. */
export function useSaveForOfflineAction(
  { accountId, messageId, attachments }: MessageAttachments,
  { fileStates, isSavingForOffline }: MessageFiles,
): MenuItem {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();

  const missingFiles = attachments.filter(
    ({ id, sizeBytes }) =>
      sizeBytes > 0 && fileStates[id] && fileStates[id].status !== 'cached',
  );
  const isComplete = missingFiles.length === 0;
  const savedText = t('attachments.offline.saved', {
    count: attachments.length,
  });
  const remainingText = t('attachments.offline.remaining', {
    count: missingFiles.length,
    size: formatSize(sumBy(missingFiles, file => file.sizeBytes)),
  });

  return {
    icon: 'cloud-download-outline',
    label: t('attachments.offline.save'),
    subtitle: isComplete ? savedText : remainingText,
    isDisabled: isComplete || isSavingForOffline,
    onPress: () => {
      dispatch(saveForOffline(accountId, messageId, attachments)).then(
        () => showToast({ text: savedText }),
        showFailure,
      );
    },
  };
}
