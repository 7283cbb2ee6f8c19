import {
  countDaysBetween,
  getDayPosition,
} from '../../../src/core/mail/dayGroups';

test.each([
  ['winter', '2027-01-07T22:59:59Z', '2027-01-07T23:00:00Z', '2027-01-08'],
  ['summer', '2027-07-07T21:59:59Z', '2027-07-07T22:00:00Z', '2027-07-08'],
])('starts a day at midnight in Berlin in %s', (_season, before, at, day) => {
  expect(
    getDayPosition({ sentAt: at }, { sentAt: at }, { sentAt: before }),
  ).toEqual({ day, isFirstOfDay: false, isLastOfDay: true });
});

test('makes a single row the first and the last of its day', () => {
  const row = { sentAt: '2027-01-07T10:00:00Z' };
  expect(getDayPosition(row, undefined, undefined)).toMatchObject({
    isFirstOfDay: true,
    isLastOfDay: true,
  });
});

test('counts whole days across the change to summer time', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-30')).toBe(3);
});
