import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { SectionLabel } from '../../components/SectionLabel';
import {
  getAttachmentsError,
  getTotalBytes,
} from '../../core/outbox/draftValidation';
import { useFormats } from '../../hooks/useFormats';
import type { DraftAttachment } from '../../models/attachments';
import { Text } from '../../styles/Text';
import { useSendLimits } from './useSendLimits';

/** Memoized, because each render validates up to 1,000 files. */
export const DraftFilesHeading = memo(function DraftFilesHeading({
  attachments,
}: {
  attachments: readonly DraftAttachment[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormats();
  const { limits, limitTexts } = useSendLimits();
  const count = attachments.length;
  if (count === 0) {
    return <SectionLabel label={t('compose.files.none')} />;
  }
  const error = getAttachmentsError(attachments, limits);
  return (
    <View className="gap-1">
      <SectionLabel
        label={t('attachments.count', { count })}
        trailing={
          <Text size="xs" color="muted">
            {t('compose.files.sizeOfTotal', {
              size: formatSize(getTotalBytes(attachments)),
              total: limitTexts.maxSize,
            })}
          </Text>
        }
      />
      <FieldError
        error={error && t(`compose.files.errors.${error}`, limitTexts)}
      />
    </View>
  );
});
