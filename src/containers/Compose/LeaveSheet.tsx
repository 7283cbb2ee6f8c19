import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CancelButton } from '../../components/sheets/CancelButton';
import { SheetLayout } from '../../components/sheets/SheetLayout';

export type LeaveChoice = 'keep' | 'discard';

interface LeaveSheetProps {
  isUnsent: boolean;
  onClose: (choice?: LeaveChoice) => void;
}

export function LeaveSheet({ isUnsent, onClose }: LeaveSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout
      title={t('compose.leave.title')}
      text={t(isUnsent ? 'compose.leave.unsentText' : 'compose.leave.text')}
    >
      <Button
        label={t('compose.leave.keep')}
        onPress={() => onClose('keep')}
        className="mt-1"
      />
      <Button
        variant="danger"
        label={t('compose.leave.discard')}
        onPress={() => onClose('discard')}
      />
      <CancelButton label={t('compose.leave.continue')} onPress={onClose} />
    </SheetLayout>
  );
}
