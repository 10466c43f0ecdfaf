import { listPresetTimes } from './presets';

const DEFAULT_TIMES = { morning: '07:30', afternoon: '13:00', evening: '21:00' };

it.each([
  [1, ['07:30']],
  [2, ['07:30', '21:00']],
  [3, ['07:30', '13:00', '21:00']],
  [4, ['08:00', '12:00', '16:00', '20:00']],
])('fills in the times of %d doses a day', (doseCount, expected) => {
  expect(listPresetTimes({ kind: 'timesPerDay', doseCount }, DEFAULT_TIMES)).toEqual(expected);
});

it.each([
  [4, '08:00', ['04:00', '08:00', '12:00', '16:00', '20:00', '00:00']],
  [6, '08:00', ['08:00', '14:00', '20:00', '02:00']],
  [8, '07:00', ['07:00', '15:00', '23:00']],
  [12, '21:15', ['09:15', '21:15']],
])('fills in every %d hours from %s in display order (case 2)', (hourCount, firstTime, expected) => {
  expect(listPresetTimes({ kind: 'everyHours', hourCount }, DEFAULT_TIMES, firstTime)).toEqual(expected);
});

it('starts an hourly preset at the default morning time', () => {
  expect(listPresetTimes({ kind: 'everyHours', hourCount: 12 }, DEFAULT_TIMES)).toEqual(['07:30', '19:30']);
});
