import { createDateFormatter } from './dateFormatter';

const createFormatter = (locale) =>
  createDateFormatter({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0, ...locale });

it.each([
  ['00:05', '12:05\u00A0AM'],
  ['08:00', '8:00\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:30', '11:30\u00A0PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(createFormatter().formatTime(time)).toBe(expected);
});

it('keeps the leading zero on a 24-hour clock', () => {
  expect(createFormatter({ uses24HourClock: true }).formatTime('08:00')).toBe('08:00');
});

it.each([
  ['US', 'Feb 1, 2027'],
  ['GB', '1 Feb 2027'],
])('orders a date for the region %s as %s', (regionCode, expected) => {
  expect(createFormatter({ regionCode }).formatDate('2027-02-01', 'withYear')).toBe(expected);
});

it.each([
  ['2027-01-31', 'Yesterday'],
  ['2027-02-01', 'Today'],
  ['2027-02-02', 'Tomorrow'],
  ['2027-02-03', 'Wed, Feb 3'],
  ['2028-02-03', 'Feb 3, 2028'],
])('formats %s relative to February 1 as %s', (date, expected) => {
  expect(createFormatter().formatRelativeDate(date, '2027-02-01')).toBe(expected);
});
