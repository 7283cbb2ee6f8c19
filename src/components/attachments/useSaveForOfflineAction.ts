import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { MessageAttachments } from '../../models/attachments';
import {
  saveForOffline,
  selectMissingFiles,
  selectOfflineStatus,
} from '../../reducers/attachments';
import type { MenuItem } from '../sheets/MenuSheet';
import { showToast } from '../Toast';
import { useFailureToast } from './useFailureToast';

/** "Save for offline"; disabled while it runs and when nothing is left to load. */
export function useSaveForOfflineAction(message: MessageAttachments): MenuItem {
  const { accountId, messageId, attachments } = message;
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const status = useAppSelector(state => selectOfflineStatus(state, message));
  const missingFiles = useAppSelector(
    state => selectMissingFiles(state, message),
    shallowEqual,
  );

  const savedText = t('attachments.offline.saved', {
    count: attachments.length,
  });
  const remainingText = t('attachments.offline.remaining', {
    count: missingFiles.length,
    size: formatSize(sumBy(missingFiles, file => file.sizeBytes)),
  });
  const subtitle = status === 'complete' ? savedText : remainingText;

  return {
    icon: 'cloud-download-outline',
    label: t('attachments.offline.save'),
    subtitle: status === 'unknown' ? undefined : subtitle,
    isDisabled: status === 'saving' || status === 'complete',
    onPress: () => {
      dispatch(saveForOffline(accountId, messageId, attachments)).then(
        () => showToast({ text: savedText }),
        showFailure,
      );
    },
  };
}
