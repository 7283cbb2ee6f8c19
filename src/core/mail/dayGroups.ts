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

/** `Intl` is slow, and each render of a list asks three times for every row. */
const daysByRow = new WeakMap<DatedRow, string>();

function getDay(row: DatedRow): string {
  const day = daysByRow.get(row) ?? getLegalDay(row.sentAt);
  daysByRow.set(row, day);
  return day;
}

/** Needs only adjacent rows, so a list is grouped as it scrolls into view. */
export function getDayPosition(
  row: DatedRow,
  previousRow: DatedRow | undefined,
  nextRow: DatedRow | undefined,
): DayPosition {
  const day = getDay(row);
  return {
    day,
    isFirstOfDay: !previousRow || getDay(previousRow) !== day,
    isLastOfDay: !nextRow || getDay(nextRow) !== day,
  };
}

export function countDaysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / DAY_MS;
}
