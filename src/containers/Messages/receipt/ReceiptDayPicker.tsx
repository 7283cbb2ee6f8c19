import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SelectionMark } from '../../../components/SelectionMark';
import { CancelButton } from '../../../components/sheets/CancelButton';
import { SheetLayout } from '../../../components/sheets/SheetLayout';
import { useFormats } from '../../../hooks/useFormats';

const PAGE_SIZE = 31;

interface ReceiptDayPickerProps {
  /** From today back to the day of arrival. */
  days: readonly string[];
  selectedDay: string;
  onClose: (day?: string) => void;
}

export function ReceiptDayPicker({
  days,
  selectedDay,
  onClose,
}: ReceiptDayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const describeDay = (index: number): string =>
    compact([
      index === 0 && t('messages.today'),
      index === days.length - 1 && t('receipts.day.arrival'),
    ]).join(' · ');

  return (
    <SheetLayout title={t('receipts.day.title')} text={t('receipts.day.text')}>
      <Card>
        {days.slice(0, visibleCount).map((day, index) => (
          <ListRow
            key={day}
            role="radio"
            aria-checked={day === selectedDay}
            title={formatFullDate(day)}
            subtitle={describeDay(index) || undefined}
            trailing={<SelectionMark isSelected={day === selectedDay} />}
            onPress={() => onClose(day)}
          />
        ))}
        {days.length > visibleCount && (
          <ListRow
            color="attention"
            title={t('receipts.day.showEarlier')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
      <CancelButton onPress={onClose} />
    </SheetLayout>
  );
}
