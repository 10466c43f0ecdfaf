import { DEFAULT_SETTINGS } from '../settings/settings';
import { createScheduleProposal } from './createScheduleProposal';
import { parseDirections } from './parseDirections';

function propose(text, options = {}) {
  let idCount = 0;
  return createScheduleProposal(parseDirections(text), {
    defaultTimes: DEFAULT_SETTINGS.defaultTimes,
    today: '2027-02-10',
    createId: () => `slot-${(idCount += 1)}`,
    fallbackUnit: 'tablet',
    ...options,
  });
}

it('proposes a course that starts today', () => {
  expect(propose('2 caps bid for 10 days')).toEqual({
    schedule: {
      pattern: { kind: 'daily' },
      slots: [
        { id: 'slot-1', time: '08:00', quantity: 2, weekdayMask: 0b111_1111, alternateQuantity: null },
        { id: 'slot-2', time: '20:00', quantity: 2, weekdayMask: 0b111_1111, alternateQuantity: null },
      ],
      unit: 'capsule',
      anchorDate: '2027-02-10',
      firstDoseTime: null,
      end: { kind: 'days', dayCount: 10 },
    },
    asNeeded: null,
    isDoseStated: true,
  });
});

it.each([
  ['1 tab q8h', ['08:00', '16:00', '00:00']],
  ['1 tab before meals and at bedtime', ['08:00', '12:00', '18:00', '22:00']],
  ['1 tab at 9 pm and 6:15 am', ['06:15', '21:00']],
  ['1 tab 5 times a day', ['07:00', '11:00', '15:00', '19:00', '23:00']],
])('gives "%s" the times %j', (text, times) => {
  expect(propose(text).schedule.slots.map(({ time }) => time)).toEqual(times);
});

it('uses the default times from Settings', () => {
  const defaultTimes = { morning: '06:30', afternoon: '13:00', evening: '19:00' };

  expect(propose('1 tab every morning', { defaultTimes }).schedule.slots[0].time).toBe('06:30');
});

it.each([
  ['1 tab every other day', { kind: 'interval', intervalCount: 2, intervalUnit: 'day' }],
  ['1 tab weekly', { kind: 'interval', intervalCount: 1, intervalUnit: 'week' }],
  ['1 tab monthly', { kind: 'monthly', dayOfMonth: 10 }],
  ['1 tab daily for 21 days then 7 days off', { kind: 'cycle', onDayCount: 21, offDayCount: 7 }],
  ['1 tab on Mondays', { kind: 'weekdays' }],
])('gives "%s" the pattern %j', (text, pattern) => {
  expect(propose(text).schedule.pattern).toEqual(pattern);
});

it('starts tomorrow when the directions say so', () => {
  expect(propose('1 tab daily starting tomorrow').schedule.anchorDate).toBe('2027-02-11');
});

it('proposes an as-needed rule with no slots', () => {
  expect(propose('2 inhalations q4h prn')).toMatchObject({
    schedule: { pattern: { kind: 'asNeeded' }, slots: [], unit: 'puff' },
    asNeeded: { quantity: 2, maxDosesPer24Hours: null, minIntervalMinutes: 240 },
  });
});

it('ends an as-needed proposal after the stated duration', () => {
  expect(propose('1 tab q6h prn for 5 days').schedule.end).toEqual({ kind: 'days', dayCount: 5 });
});

it('keeps a dose in milligrams in milligrams', () => {
  expect(propose('40 mg daily').schedule).toMatchObject({ unit: 'mg', slots: [{ quantity: 40 }] });
});

it('counts a bare number in the unit of the form', () => {
  expect(propose('2 po daily', { fallbackUnit: 'capsule' }).schedule.unit).toBe('capsule');
});

it('counts an unstated dose as 1 dose, not 1 tablet', () => {
  expect(propose('take each morning')).toMatchObject({ isDoseStated: false, schedule: { unit: 'dose' } });
});

it('proposes nothing for a bare number of a liquid', () => {
  expect(propose('2 po daily', { fallbackUnit: 'mL' })).toBeNull();
});

it.each([
  ['unsupported directions', 'per package'],
  ['a quantity over the maximum', '500 mg twice daily'],
  ['a taper step over the maximum', '50 mg daily for 3 days then 150 mg daily'],
  ['an as-needed quantity over the maximum', '400 mg prn'],
  ['a count in a unit that the app lacks', '2 scoops daily'],
  ['a start that depends on an event', '1 drop daily starting 2 days before surgery'],
  ['a course that follows an event', '1 tab daily for 3 days after surgery'],
  ['a start on a named day', '1 tab daily starting Monday'],
  ['two doses at the same default time', '1 tab in the morning and at 8 am'],
  ['a frequency with no customary times', '1 drop 7 times a day'],
])('proposes nothing for %s', (_, text) => {
  expect(propose(text)).toBeNull();
});
