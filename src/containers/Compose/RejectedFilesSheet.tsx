import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../components/sheets/CancelButton';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import type { RejectedFile } from '../../models/outbox';
import { FileSummaryCard } from './FileSummaryCard';
import { useSendLimits } from './useSendLimits';

interface RejectedFilesSheetProps {
  files: readonly RejectedFile[];
  onClose: () => void;
}

export function RejectedFilesSheet({
  files,
  onClose,
}: RejectedFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { limitTexts } = useSendLimits();
  return (
    <SheetLayout
      title={t('compose.rejectedFiles.title', { count: files.length })}
    >
      <FileSummaryCard
        files={files}
        getSubtitle={({ reason }) =>
          t(`compose.rejectedFiles.${reason}`, limitTexts)
        }
      />
      <CancelButton label={t('common.close')} onPress={onClose} />
    </SheetLayout>
  );
}
