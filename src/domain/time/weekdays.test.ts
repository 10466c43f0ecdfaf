import { createWeekdayMask, getWeekdayName, listWeekdays } from './weekdays';

it('uses bit 0 for Sunday and bit 6 for Saturday', () => {
  expect(createWeekdayMask([0, 6])).toBe(0b100_0001);
});

it('lists a mask in the order of the locale’s week', () => {
  expect(listWeekdays(createWeekdayMask([0, 1, 5]), 1)).toEqual([1, 5, 0]);
});

it('rejects a weekday outside 0 to 6', () => {
  expect(() => getWeekdayName(7)).toThrow(RangeError);
});
