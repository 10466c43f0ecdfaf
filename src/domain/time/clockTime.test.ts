import { addClockMinutes, isClockTime } from './clockTime';

it.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['8:00', false],
  ['08:60', false],
])('isClockTime(%p) is %p', (value, expected) => {
  expect(isClockTime(value)).toBe(expected);
});

it('wraps at midnight when adding minutes', () => {
  expect(addClockMinutes('23:30', 95)).toBe('01:05');
});
