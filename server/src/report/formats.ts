import { LEGAL_TIME_ZONE } from '@siegelpost/contract';

const DAY_OPTIONS = {
  timeZone: LEGAL_TIME_ZONE,
  day: 'numeric',
  month: 'long',
  year: 'numeric',
} as const;

const TIME_OPTIONS = {
  ...DAY_OPTIONS,
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  // Tells the two hours apart that repeat when daylight saving time ends.
  timeZoneName: 'short',
} as const;

export interface ReportFormats {
  formatDay: (day: string) => string;
  formatTime: (time: Date | string) => string;
  formatNumber: (value: number) => string;
}

export function createFormats(locale: string): ReportFormats {
  const dayFormat = new Intl.DateTimeFormat(locale, DAY_OPTIONS);
  const timeFormat = new Intl.DateTimeFormat(locale, TIME_OPTIONS);
  const numberFormat = new Intl.NumberFormat(locale);
  return {
    formatDay: day => dayFormat.format(new Date(day)),
    formatTime: time => timeFormat.format(new Date(time)),
    formatNumber: value => numberFormat.format(value),
  };
}
