import { compareDisplayTimes, getDisplayDate, getPeriod } from './period';

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['16:59', 'afternoon'],
  ['17:00', 'evening'],
])('puts %s in the %s', (time, expected) => {
  expect(getPeriod(time)).toBe(expected);
});

it.each([
  ['00:00', '2027-01-31'],
  ['03:59', '2027-01-31'],
  ['04:00', '2027-02-01'],
])('displays February 1 at %s under %s', (time, expected) => {
  expect(getDisplayDate({ date: '2027-02-01', time })).toBe(expected);
});

it('orders times from 04:00 to 03:59', () => {
  expect(['03:59', '23:00', '00:00', '04:00'].sort(compareDisplayTimes)).toEqual(['04:00', '23:00', '00:00', '03:59']);
});
