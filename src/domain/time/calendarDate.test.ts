import { addDays, countDaysBetween, getTrailingRange, getWeekday, isCalendarDate, listDates } from './calendarDate';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-2-1', false],
  ['2027-02-01T08:00', false],
  [20270201, false],
])('isCalendarDate(%p) is %p', (value, expected) => {
  expect(isCalendarDate(value)).toBe(expected);
});

it.each([
  ['2027-03-14', 1, '2027-03-15'],
  ['2027-11-07', 1, '2027-11-08'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %d days to get %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('counts whole days across a DST change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it.each([
  ['2027-01-31', 0],
  ['2027-02-06', 6],
  ['1969-12-22', 1],
])('gives %s the weekday %d', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

it('includes both ends of a trailing range', () => {
  expect(listDates(getTrailingRange('2027-03-01', 3))).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});
