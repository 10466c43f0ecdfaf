import { createDateFormatter } from '../time/dateFormatter';
import { createWeekdayMask } from '../time/weekdays';
import { describeSchedule } from './describeSchedule';

const formatter = createDateFormatter({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });

function getSentence({ slots = [{}], asNeeded = null, ...fields }) {
  const schedule = {
    pattern: { kind: 'daily' },
    slots: slots.map((slot) => ({ time: '08:00', quantity: 1, weekdayMask: 127, alternateQuantity: null, ...slot })),
    unit: 'tablet',
    anchorDate: '2027-01-04',
    end: { kind: 'none' },
    ...fields,
  };
  return describeSchedule({ schedule, asNeeded }, formatter).replaceAll('\u00A0', ' ');
}

const onWeekdays = (...slots) => ({ pattern: { kind: 'weekdays' }, slots });
const AS_NEEDED = { quantity: 2, maxDosesPer24Hours: 4, minIntervalMinutes: 240 };

describe('describeSchedule', () => {
  it.each([
    ['1 tablet every day at 8:00 AM and 8:00 PM', { slots: [{ time: '20:00' }, {}] }],
    ['4 tablets every Monday at 8:00 AM', onWeekdays({ quantity: 4, weekdayMask: createWeekdayMask([1]) })],
    ['1 tablet every day except Monday at 8:00 AM', onWeekdays({ weekdayMask: createWeekdayMask([0, 2, 3, 4, 5, 6]) })],
    [
      '1 tablet on Mon, Wed and Fri at 8:00 AM; ½ tablet on Tue, Thu, Sat and Sun at 8:00 AM',
      onWeekdays(
        { weekdayMask: createWeekdayMask([1, 3, 5]) },
        { quantity: 0.5, weekdayMask: createWeekdayMask([0, 2, 4, 6]) },
      ),
    ],
    ['1 tablet every other day at 8:00 AM', { pattern: { kind: 'interval', intervalCount: 2, intervalUnit: 'day' } }],
    [
      '1 tablet every 12 weeks on Monday at 8:00 AM',
      { pattern: { kind: 'interval', intervalCount: 12, intervalUnit: 'week' } },
    ],
    [
      '1 tablet and ½ tablet on alternating days at 8:00 AM',
      { pattern: { kind: 'alternating' }, slots: [{ alternateQuantity: 0.5 }] },
    ],
    ['1 tablet at 8:00 AM, 21 days on and 7 days off', { pattern: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } }],
    ['1 tablet on the 12th of each month at 8:00 AM', { pattern: { kind: 'monthly', dayOfMonth: 12 } }],
    [
      '1 tablet on the 31st of each month (or its last day) at 8:00 AM',
      { pattern: { kind: 'monthly', dayOfMonth: 31 } },
    ],
    [
      'Every day at 8:00 AM: 2 tablets for 3 days, then ½ tablet from then on',
      {
        pattern: {
          kind: 'taper',
          steps: [
            { quantity: 2, dayCount: 3 },
            { quantity: 0.5, dayCount: null },
          ],
        },
      },
    ],
    ['1 tablet every day at 8:00 AM, for 30 doses', { end: { kind: 'doses', doseCount: 30 } }],
    ['1 tablet every day at 8:00 AM, until Feb 1, 2027', { end: { kind: 'date', date: '2027-02-01' } }],
    [
      '2 tablets as needed, at most 4 doses in 24 hours, at least 4 h apart',
      { pattern: { kind: 'asNeeded' }, slots: [], asNeeded: AS_NEEDED },
    ],
    [
      '1 tablet every day at 8:00 AM. Also 2 tablets as needed',
      { asNeeded: { quantity: 2, maxDosesPer24Hours: null, minIntervalMinutes: null } },
    ],
  ])('writes %j', (expected, schedule) => {
    expect(getSentence(schedule)).toBe(expected);
  });
});
