import { addDays, getLegalDay } from '@siegelpost/contract';

/**
 * The selectable dates of receipt, from today back to the day of arrival.
 * A device clock that lags behind the arrival yields the day of arrival alone.
 */
export function listReceiptDays(receivedAt: string, now: number): string[] {
  const arrivalDay = getLegalDay(receivedAt);
  const days: string[] = [];
  for (let day = getLegalDay(now); day > arrivalDay; day = addDays(day, -1)) {
    days.push(day);
  }
  return [...days, arrivalDay];
}
