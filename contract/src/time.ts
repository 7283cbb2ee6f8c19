import { z } from 'zod';

export const LEGAL_TIME_ZONE = 'Europe/Berlin';

/** ISO 8601 in UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso.datetime();

/** YYYY-MM-DD in `LEGAL_TIME_ZONE`. */
export const daySchema = z.iso.date();

const legalDayFormat = new Intl.DateTimeFormat('de-DE', {
  timeZone: LEGAL_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The calendar day, as YYYY-MM-DD, on which `time` falls in Berlin. */
export function getLegalDay(time: Date | number | string): string {
  return legalDayFormat.format(new Date(time)).split('.').reverse().join('-');
}

export function addDays(day: string, dayCount: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}
