import { getLegalDay } from '@siegelpost/contract';

import { DAY_MS } from '../../constants/time';
import type { MailMessage } from '../../models/mail';

type DatedRow = Pick<MailMessage, 'sentAt'>;

export interface DayPosition {
  /** YYYY-MM-DD in Berlin. */
  day: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Needs only adjacent rows, so a list is grouped as it scrolls into view. */
export function getDayPosition(
  row: DatedRow,
  previousRow: DatedRow | undefined,
  nextRow: DatedRow | undefined,
): DayPosition {
  const day = getLegalDay(row.sentAt);
  return {
    day,
    isFirstOfDay: !previousRow || getLegalDay(previousRow.sentAt) !== day,
    isLastOfDay: !nextRow || getLegalDay(nextRow.sentAt) !== day,
  };
}

export function countDaysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / DAY_MS;
}
