import { LEGAL_TIME_ZONE } from '@siegelpost/contract';

/** A timestamp, milliseconds since the epoch, or a YYYY-MM-DD day. */
type FormatTime = (time: string | number) => string;

/** All dates and times are Berlin's, wherever the device is. */
export interface Formats {
  /** 08:12, without a zone: for rows whose heading carries `zoneSuffix`. */
  formatTime: FormatTime;
  /** 7 Jan 2027 */
  formatDate: FormatTime;
  /** 7 Jan 2027, 08:12, followed by `zoneSuffix` */
  formatDateTime: FormatTime;
  /** 7 Jan 2027, 23:51:07 (Berlin) */
  formatExactTime: FormatTime;
  /** 7 January */
  formatDayAndMonth: FormatTime;
  /** Thursday, 7 January */
  formatWeekday: FormatTime;
  /** Thursday, 7 January 2027 */
  formatFullDate: FormatTime;
  formatNumber: (value: number) => string;
  /** Decimal units, as in the 200 MB limit: 412 KB, 3.2 MB */
  formatSize: (sizeBytes: number) => string;
  /** " (Berlin)" if the device is in another time zone, else empty. */
  zoneSuffix: string;
}

const BERLIN_SUFFIX = ' (Berlin)';
const SIZE_UNITS = [
  { name: 'GB', bytes: 1e9, minBytes: 999_950_000 },
  { name: 'MB', bytes: 1e6, minBytes: 999_500 },
];

const formatsByKey = new Map<string, Formats>();

function createTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): FormatTime {
  let format: Intl.DateTimeFormat | undefined;
  return time => {
    format ??= new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: LEGAL_TIME_ZONE,
    });
    // A day parses as midnight UTC, which is the same day in Berlin.
    return format.format(new Date(time));
  };
}

function formatSize(sizeBytes: number, format: Intl.NumberFormat): string {
  const unit = SIZE_UNITS.find(({ minBytes }) => sizeBytes >= minBytes);
  if (unit) {
    return `${format.format(sizeBytes / unit.bytes)} ${unit.name}`;
  }
  return sizeBytes < 1_000
    ? `${sizeBytes} B`
    : `${Math.round(sizeBytes / 1_000)} KB`;
}

function createFormats(locale: string, zoneSuffix: string): Formats {
  const clock = { hour: '2-digit', minute: '2-digit' } as const;
  const day = { day: 'numeric', month: 'long' } as const;
  const formatTime = createTimeFormat(locale, clock);
  const formatSeconds = createTimeFormat(locale, {
    ...clock,
    second: '2-digit',
  });
  const formatDayName = createTimeFormat(locale, { weekday: 'long' });
  const formatDayAndMonth = createTimeFormat(locale, day);
  const formatLongDate = createTimeFormat(locale, { ...day, year: 'numeric' });
  const formatDate = createTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  return {
    formatTime,
    formatDate,
    formatDayAndMonth,
    formatDateTime: time =>
      `${formatDate(time)}, ${formatTime(time)}${zoneSuffix}`,
    formatExactTime: time =>
      `${formatDate(time)}, ${formatSeconds(time)}${BERLIN_SUFFIX}`,
    formatWeekday: time => `${formatDayName(time)}, ${formatDayAndMonth(time)}`,
    formatFullDate: time => `${formatDayName(time)}, ${formatLongDate(time)}`,
    formatNumber: value => numberFormat.format(value),
    formatSize: sizeBytes => formatSize(sizeBytes, numberFormat),
    zoneSuffix,
  };
}

/** Cached, because constructing an `Intl` formatter is slow on Hermes. */
export function getFormats(language: string, deviceTimeZone: string): Formats {
  const key = `${language} ${deviceTimeZone}`;
  const formats =
    formatsByKey.get(key) ??
    createFormats(
      language === 'de' ? 'de-DE' : 'en-GB',
      deviceTimeZone === LEGAL_TIME_ZONE ? '' : BERLIN_SUFFIX,
    );
  formatsByKey.set(key, formats);
  return formats;
}
