import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import { leavesStaleSignature } from '../../core/outbox/attachmentList';
import type { NameConflict } from '../../models/outbox';
import { FileSummaryCard } from './FileSummaryCard';
import { useOutboxItem } from './useOutboxItem';

interface NameConflictSheetProps {
  draftId: string;
  conflicts: readonly NameConflict[];
  onClose: (shouldReplace: boolean) => void;
}

export function NameConflictSheet({
  draftId,
  conflicts,
  onClose,
}: NameConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const item = useOutboxItem(draftId);
  return (
    <SheetLayout
      title={t('compose.conflicts.title', { count: conflicts.length })}
      text={t('compose.conflicts.text')}
    >
      <FileSummaryCard files={conflicts} />
      {item && leavesStaleSignature(item.attachments, conflicts) && (
        <Callout
          tone="attention"
          icon="signature-freehand"
          text={t('compose.conflicts.staleSignature')}
        />
      )}
      <Button
        label={t('compose.conflicts.replace')}
        onPress={() => onClose(true)}
      />
      <Button
        variant="secondary"
        label={t('compose.conflicts.keepBoth')}
        onPress={() => onClose(false)}
      />
    </SheetLayout>
  );
}
