import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch } from '../../hooks/useStore';
import type { OutboxItem } from '../../models/outbox';
import { attachPickedFiles } from '../../reducers/outbox';
import { useAttachResultSheets } from './useAttachResultSheets';

export function AddFileButtons({
  item: { draftId, attachments },
}: {
  item: OutboxItem;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const showAttachResult = useAttachResultSheets();
  const accountId = useActiveAccount().id;

  const handlePick = (source: 'files' | 'photos'): void => {
    dispatch(attachPickedFiles(accountId, draftId, source))
      .then(result => showAttachResult(draftId, result))
      .catch(showError);
  };

  return (
    <View
      className={clsx(
        'flex-row flex-wrap gap-2',
        attachments.length > 0 && 'pt-3',
      )}
    >
      <Button
        variant="secondary"
        size="small"
        icon="paperclip"
        label={t('compose.files.addFiles')}
        onPress={() => handlePick('files')}
        className="max-w-full grow"
      />
      <Button
        variant="secondary"
        size="small"
        icon="image-outline"
        label={t('compose.files.addPhotos')}
        onPress={() => handlePick('photos')}
        className="max-w-full grow"
      />
    </View>
  );
}
