import { getFormats } from '../../src/i18n/formats';

const BEFORE_MIDNIGHT_IN_UTC = '2027-01-06T23:51:07.000Z';

test.each([
  ['en', '7 Jan 2027, 00:51'],
  ['de', '7. Jan. 2027, 00:51'],
])('a time is shown in Berlin time in %s', (language, expected) => {
  const { formatDateTime } = getFormats(language, 'Europe/Berlin');
  expect(formatDateTime(BEFORE_MIDNIGHT_IN_UTC)).toBe(expected);
});

test('a device in another time zone names Berlin', () => {
  const { formatDateTime } = getFormats('en', 'America/New_York');
  expect(formatDateTime(BEFORE_MIDNIGHT_IN_UTC)).toBe(
    '7 Jan 2027, 00:51 (Berlin)',
  );
});

test('a day keeps its date in every device time zone', () => {
  const { formatFullDate } = getFormats('de', 'America/Los_Angeles');
  expect(formatFullDate('2027-01-07')).toBe('Donnerstag, 7. Januar 2027');
});

test.each([
  ['en', 0, '0 B'],
  ['en', 412_300, '412 KB'],
  ['en', 999_600, '1 MB'],
  ['de', 3_240_000, '3,2 MB'],
  ['en', 1_500_000_000, '1.5 GB'],
])('in %s, %d bytes are %s', (language, sizeBytes, expected) => {
  expect(getFormats(language, 'Europe/Berlin').formatSize(sizeBytes)).toBe(
    expected,
  );
});
