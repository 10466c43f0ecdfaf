import { DEFAULT_SETTINGS } from './settings';
import { settingsSchema } from './settingsSchema';

const parseSettings = (changes) => settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...changes });
const parseDefaultTime = (period, time) =>
  parseSettings({ defaultTimes: { ...DEFAULT_SETTINGS.defaultTimes, [period]: time } });

it('keeps every default setting', () => {
  expect(parseSettings({}).data).toEqual(DEFAULT_SETTINGS);
});

it('accepts an evening default after midnight', () => {
  expect(parseDefaultTime('evening', '03:59').success).toBe(true);
});

it.each([
  ['morning', '03:59'],
  ['afternoon', '17:00'],
  ['evening', '04:00'],
])('rejects the %s default %s', (period, time) => {
  expect(parseDefaultTime(period, time).error.issues).toMatchObject([{ message: `Choose a time in the ${period}.` }]);
});

it.each([
  [-1, false],
  [0, true],
  [1.5, false],
  [240, true],
  [241, false],
])('reports the late threshold %d as valid: %p', (lateThresholdMinutes, expected) => {
  expect(parseSettings({ lateThresholdMinutes }).success).toBe(expected);
});

it.each(['snoozeMinutes', 'followUpMinutes'])('rejects a value of %s that is not an option', (field) => {
  expect(parseSettings({ [field]: 7 }).error.issues).toMatchObject([{ path: [field] }]);
});
