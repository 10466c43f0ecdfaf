import { getUtcOffsetMinutes, isEarlier, toInstant, toLocalDateTime } from './instant';

it.each([
  ['America/New_York', '2027-03-14', '02:30', '03:30'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
  ['America/Santiago', '2027-09-05', '00:30', '01:30'],
])('in %s on %s, moves the skipped %s to %s', (timeZone, date, time, expectedTime) => {
  setTimeZone(timeZone);

  expect(toLocalDateTime(toInstant({ date, time }))).toEqual({ date, time: expectedTime });
});

it('resolves a repeated time to its first occurrence', () => {
  expect(toInstant({ date: '2027-11-07', time: '01:30' })).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

it('reads an instant at a given offset', () => {
  expect(toLocalDateTime(Date.parse('2027-02-01T12:00Z'), 14 * 60)).toEqual({ date: '2027-02-02', time: '02:00' });
});

it.each([
  ['America/New_York', -300],
  ['Asia/Kathmandu', 345],
  ['UTC', 0],
])('gives %s the winter offset %d', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getUtcOffsetMinutes(Date.parse('2027-02-01T12:00Z'))).toBe(expected);
});

it('orders readings by date before time', () => {
  expect(isEarlier({ date: '2027-02-01', time: '23:00' }, { date: '2027-02-02', time: '01:00' })).toBe(true);
});
