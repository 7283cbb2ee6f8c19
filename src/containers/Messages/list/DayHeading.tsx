import { addDays } from '@siegelpost/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '../../../components/SectionLabel';
import { useFormats } from '../../../hooks/useFormats';

interface DayHeadingProps {
  day: string;
  today: string;
}

function getYear(day: string): string {
  return day.slice(0, 4);
}

export function DayHeading({ day, today }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate, formatWeekday, zoneSuffix } = useFormats();

  const getLabel = (): string => {
    if (day === today) {
      return t('messages.today');
    }
    if (day === addDays(today, -1)) {
      return t('messages.yesterday');
    }
    return getYear(day) === getYear(today)
      ? formatWeekday(day)
      : formatFullDate(day);
  };

  return (
    <View className="pb-2">
      <SectionLabel label={getLabel() + zoneSuffix} />
    </View>
  );
}
