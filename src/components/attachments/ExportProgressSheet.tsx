import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type FileSource, getMessageFile } from '../../models/attachments';
import { CancelButton } from '../sheets/CancelButton';
import { SheetLayout } from '../sheets/SheetLayout';
import { DownloadProgress } from './DownloadProgress';

interface ExportProgressSheetProps {
  accountId: string;
  sources: readonly FileSource[];
  onCancel: () => void;
}

export function ExportProgressSheet({
  accountId,
  sources,
  onCancel,
}: ExportProgressSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = t('attachments.preparing.title', { count: sources.length });
  return (
    <SheetLayout title={title}>
      <View className="min-h-16 justify-center rounded-2xl bg-surface p-4">
        <DownloadProgress
          accountId={accountId}
          files={compact(sources.map(getMessageFile))}
          label={title}
        />
      </View>
      <CancelButton onPress={onCancel} />
    </SheetLayout>
  );
}
