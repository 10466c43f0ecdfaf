import { createWeekdayMask, EVERY_DAY } from '../time/weekdays';
import { countTimesPerDay } from './parsedDirections';
import { parseDirections } from './parseDirections';

function parseDailySchedule(text) {
  const { kind, unit, dosages = [] } = parseDirections(text);
  const timesPerDay = dosages.reduce((sum, { timing }) => sum + countTimesPerDay(timing), 0);
  return { kind, quantity: dosages[0]?.quantity, unit, timesPerDay };
}

describe('the dose', () => {
  it.each([
    ['Swallow two capsules each evening', 2, 'capsule'],
    ['1/2 tab qd', 0.5, 'tablet'],
    ['take ½ tab nightly', 0.5, 'tablet'],
    ['take .5 tablet daily', 0.5, 'tablet'],
    ['take 0,5 tablet daily', 0.5, 'tablet'],
    ['take half a tablet daily', 0.5, 'tablet'],
    ['take 1 1/2 tabs daily', 1.5, 'tablet'],
    ['take 1-1/2 tablets daily', 1.5, 'tablet'],
    ['take 1 & 1/2 tablets daily', 1.5, 'tablet'],
    ['CHEW ONE AND ONE-HALF (1 1/2) TABLETS DAILY', 1.5, 'tablet'],
    ['inject twenty-five units nightly', 25, 'unit'],
    ['give three (3) drops daily', 3, 'drop'],
    ['take 3 capsules (90 mg total) daily', 3, 'capsule'],
    ['take 40 mg (2 tablets) daily', 2, 'tablet'],
    ['take 2 x 500 mg tablets daily', 2, 'tablet'],
    ['take 1 capsule (50,000 units) weekly', 1, 'capsule'],
    ['give 1 teaspoonful (5 mL) daily', 1, 'teaspoon'],
    ['inject 12 units (0.12 mL) daily', 12, 'unit'],
    ['mix 17 g in 8 oz of water and drink daily', 17, 'g'],
    ['take 1,000 mg daily', 1000, 'mg'],
    ['spray twice in each nostril daily', 2, 'spray'],
    ['two 5 mL spoonfuls daily', 10, 'mL'],
    ['1 cap daily max 1/day', 1, 'capsule'],
    ['apply a 1/2 inch ribbon nightly', null, null],
    ['2 po daily', 2, null],
    ['rub a thin layer on the elbows daily', null, null],
  ])('reads "%s" as %s %s', (text, quantity, unit) => {
    expect(parseDailySchedule(text)).toMatchObject({ kind: 'scheduled', quantity, unit });
  });
});

describe('the number of doses a day', () => {
  it.each([
    ['1 po bid', 2],
    ['1 tab t.i.d.', 3],
    ['1 pill 2x a day', 2],
    ['1 pill 3x/day', 3],
    ['1 cap q8h', 3],
    ['take 1 tabelt evry mornig', 1],
    ['take 1 capsule twcie daily', 2],
    ['take 1 capsule 5 five times a day', 5],
    ['take 1 capsule every 24 hours', 1],
    ['take 1 capsule daily with meals', 1],
    ['take 1 capsule twice daily with meals', 2],
    ['take 1 capsule with each meal', 3],
    ['take 1 capsule 3 times daily with meals and at bedtime', 4],
    ['take 1 capsule in the morning and 1 capsule at night', 2],
    ['take 1 capsule twice a day, 1 in the morning and 1 at night', 2],
    ['take 1 capsule twice a day, once in the morning and once at night', 2],
    ['take 1 capsule twice a day take 1 capsule twice a day', 2],
  ])('reads "%s" as %s', (text, timesPerDay) => {
    expect(parseDailySchedule(text)).toMatchObject({ kind: 'scheduled', quantity: 1, timesPerDay });
  });
});

describe('times of day', () => {
  it.each([
    ['1 tab every morning before breakfast', ['breakfast']],
    ['1 tab nightly at bedtime', ['bedtime']],
    ['1 tab at bedtime, 2 hours after dinner', ['bedtime']],
    ['1 tab in the evening and at bedtime', ['evening', 'bedtime']],
    ['1 tab in the morning, at noon, in the evening, at bedtime', ['morning', 'noon', 'evening', 'bedtime']],
    ['1 tab with morning and evening meals', ['breakfast', 'dinner']],
    ['1 tab ac and hs', ['breakfast', 'lunch', 'dinner', 'bedtime']],
    ['1 tab at 7:30 a.m. and 12 p.m.', ['07:30', '12:00']],
    ['1 tab at 0700 and 1900', ['07:00', '19:00']],
    ['1 tab daily at 20:30', ['20:30']],
    ['1 patch every morning, remove at bedtime', ['morning']],
    ['1 patch every morning and remove every evening', ['morning']],
    ['1 tab daily, best if taken at night', ['night']],
  ])('reads "%s" as %j', (text, times) => {
    expect(parseDirections(text).dosages).toEqual([
      { quantity: 1, timing: { kind: 'times', times }, weekdayMask: EVERY_DAY },
    ]);
  });

  it('keeps a different quantity for each time', () => {
    expect(parseDirections('2 tabs in the morning and 1/2 at night').dosages).toMatchObject([
      { quantity: 2, timing: { times: ['morning'] } },
      { quantity: 0.5, timing: { times: ['night'] } },
    ]);
  });
});

describe('the days with doses', () => {
  it.each([
    ['1 tab every other day', 2],
    ['1 tab qod', 2],
    ['1 tab every other night', 2],
    ['1 patch every 72 hours', 3],
    ['6 tabs once a week', 7],
    ['1 cap weekly with meals', 7],
    ['1 mL every other week', 14],
  ])('reads "%s" as every %s days', (text, dayCount) => {
    expect(parseDirections(text).recurrence).toEqual({ kind: 'interval', dayCount });
  });

  it.each([
    '1 tab daily for 21 days then 7 days off',
    '1 tab daily, 3 weeks on, 1 week off',
    '1 tab daily for 21 days, then stop for 7 days and repeat',
  ])('reads "%s" as a cycle', (text) => {
    expect(parseDirections(text).recurrence).toEqual({ kind: 'cycle', onDayCount: 21, offDayCount: 7 });
  });

  it('reads a monthly dose', () => {
    expect(parseDirections('inject 1 mL once a month').recurrence).toEqual({ kind: 'monthly' });
  });

  it.each([
    ['1 tab on Mon, Wed and Fri', [1, 3, 5]],
    ['1 tab 3 times a week MWF', [1, 3, 5]],
    ['1 tab Monday through Friday', [1, 2, 3, 4, 5]],
    ['1 tab on Sundays', [0]],
    ['1 tab once weekly on Tuesday', [2]],
    ['1 tab daily except Saturday and Sunday', [1, 2, 3, 4, 5]],
  ])('reads "%s" as weekdays %j', (text, weekdays) => {
    expect(parseDirections(text)).toMatchObject({
      recurrence: { kind: 'weekdays' },
      dosages: [{ weekdayMask: createWeekdayMask(weekdays) }],
    });
  });

  it('gives "all other days" the weekdays that are not named', () => {
    expect(parseDirections('1 tab on Mon, Wed, Fri and 1/2 tab on all other days').dosages).toMatchObject([
      { quantity: 1, weekdayMask: createWeekdayMask([1, 3, 5]) },
      { quantity: 0.5, weekdayMask: createWeekdayMask([0, 2, 4, 6]) },
    ]);
  });
});

describe('the course', () => {
  it.each([
    ['1 cap bid x10d', { kind: 'days', dayCount: 10 }],
    ['1 cap daily for two weeks', { kind: 'days', dayCount: 14 }],
    ['1 cap daily for 3 months', { kind: 'days', dayCount: 90 }],
    ['1 cap every 12 hours for 6 doses', { kind: 'doses', doseCount: 6 }],
    ['2 sprays bid. Do not use for more than 3 days', { kind: 'days', dayCount: 3 }],
    ['1 cap q6h prn pain for up to 5 days', { kind: 'days', dayCount: 5 }],
    ['1 cap prn if no stool for 3 days', { kind: 'none' }],
    ['1 cap prn for 2 days a week', { kind: 'none' }],
    ['1 cap daily until gone', { kind: 'none' }],
    ['1 cap daily, 90 day supply', { kind: 'none' }],
  ])('ends "%s" with %j', (text, end) => {
    expect(parseDirections(text).end).toEqual(end);
  });

  it.each([
    '2 tabs today, then 1 tab daily for 4 days',
    '2 tabs on day 1 then 1 on days 2-5',
    '2 tabs daily x 1 day, 1 tab x 4 days, then stop',
  ])('reads "%s" as a taper', (text) => {
    expect(parseDirections(text).recurrence.steps).toEqual([
      { quantity: 2, dayCount: 1 },
      { quantity: 1, dayCount: 4 },
    ]);
  });

  it('leaves the last step of a titration open', () => {
    const { steps } = parseDirections('1/2 tab daily for a week, then increase to 1 tab daily').recurrence;

    expect(steps.at(-1)).toEqual({ quantity: 1, dayCount: null });
  });
});

describe('as-needed directions', () => {
  it.each([
    ['1 tab prn', 1, null, null],
    ['1-2 tabs q4-6h prn pain', 1, null, 240],
    ['2 puffs up to 4 times a day if needed', 2, 4, null],
    ['1/2 tab daily when needed for swelling', 0.5, 1, null],
    ['2 tabs every 6 hours as needed. Do not exceed 6 tablets in 24 hours.', 2, 3, 360],
    ['1 to 2 tabs as needed, max 8 tabs/day', 1, 4, null],
    ['1 tab as needed, no more than 3000 mg per day', 1, null, null],
    ['1 tab at onset of migraine, may repeat in 2 hours if needed, max 2 doses per day', 1, 2, null],
    ['1 tab q4h prn, max 4 per day', 1, 4, 240],
    ['1 tab q4h prn avoid alcohol no more than 3 per day', 1, 3, 240],
    ['1 tab q4h prn, mdd 20', 1, null, 240],
    ['1 tab up to every 6 hours as needed', 1, null, 360],
    ['rub on the knee as needed', null, null, null],
  ])('reads "%s"', (text, quantity, maxDosesPer24Hours, minIntervalMinutes) => {
    expect(parseDirections(text)).toMatchObject({ kind: 'asNeeded', quantity, maxDosesPer24Hours, minIntervalMinutes });
  });
});

describe('text that cannot change the schedule', () => {
  it.each([
    'Take Zestril 1 tablet twice daily',
    '1 tab twice daily for peripheral neuropathy',
    '1 tab twice daily to help reduce stomach acid',
    '1 tab twice daily for type 2 diabetes, dx E11.9',
    '1 tab twice daily, 1 hour before or 2 hours after meals',
    '1 tab twice daily. Do not lie down for 30 minutes.',
    '1 tab twice daily. Call your doctor if a rash appears.',
    '1 tab twice daily. Max daily dose: 2 tablets. Refills: 3',
    '1 tab twice daily along with 10 mg tablet for a total of 30 mg',
    '1 tab twice daily for vitamin D deficiency. Avoid sun.',
    '1 tab twice daily, discard 30 days after opening',
    '1 tab twice daily no further refills until seen in 3 months',
    '1 tab twice daily, refill as needed',
    '1 tab twice daily with at least 8 ounces (large glass) of water',
    '1 tab twice daily, office visit required for additional refills',
    '1 tab twice daily, crush if needed',
    '1 tab twice daily, stop atenolol',
    '1 tab twice daily for 7 days, 14 tablets',
    '1 tab twice daily to equal 40 mg per day',
    '1 tab twice daily to prevent gout flares',
    '1 tab ER 12 hr twice daily or as directed',
  ])('is ignored in "%s"', (text) => {
    expect(parseDailySchedule(text)).toEqual({ kind: 'scheduled', quantity: 1, unit: 'tablet', timesPerDay: 2 });
  });
});

describe.each([
  ['no frequency', ['', 'use per package instructions', '1 tab with food']],
  ['a range', ['1-2 tabs daily', '1 tab q4-6h', '1 tab once or twice daily', '1 tab daily for 7-10 days']],
  ['a one-time dose', ['1 tab once', '1 tab tonight', '1 tab on Monday', '1 tab the night before surgery']],
  ['unstated days', ['1 tab twice a week', '1 tab biweekly', '1 tab daily on workdays', '1 tab daily in winter']],
  ['a condition', ['1 tab daily if ankles swell', '1 tab daily, hold if pulse is low', '1 tab q4h while awake']],
  ['doses at unstated times', ['1 puff daily and before exercise', '1 cap daily and with each snack']],
  [
    'a negation',
    [
      'do not take 1 tab daily',
      'avoid taking 2 tabs daily',
      'stop taking 1 tab daily',
      '1 tab daily. Do not take on Sunday',
    ],
  ],
  ['a contradiction', ['1 tab daily every week', '1 tab twice daily q6h', '1 teaspoon (10 mL) daily']],
  ['an ambiguous quantity', ['11/2 tabs daily', 'take 2 5 mg daily', '2 tabs daily, morning and evening']],
  ['a variable dose', ['5 units with meals plus sliding scale', '10 mg/kg daily', '2 tabs daily in divided doses']],
  ['a missing number', ['1 tab times daily', '1 tab every hours', '1 tab daily for days', 'take tablets daily']],
  ['an unfinished phrase', ['1 tab daily for 10', '1 tab daily as', '1 tab daily as nee', '1 tab daily at 8']],
  ['a garbled frequency', ['1 tab by mouth twoce daily', '1 tab by mouth dos veces daily']],
  ['a garbled number', ['inject 2S units daily', 'take 05 mL daily', 'take 12 tablet daily']],
  ['an ambiguous unit', ['take 1 tbs daily']],
  ['an upper bound only', ['at most 2 tabs daily', '1 tab up to every 6 hours', 'up to 4 tabs as needed']],
  ['an implied need', ['1 tab daily in case of swelling', '1 tab q6h on demand', '1 tab q6h for breakthrough pain']],
  ['an uncounted frequency', ['2 tabs daily 12 hours apart', '1 tab between meals', '1 tab before and after lunch']],
  ['a weekday as a bound', ['1 tab daily through Friday', '1 tab daily with the exception of Sunday']],
  ['an order that has ended', ['was taking 1 tab daily', '1 tab daily - stopped', '1 tab daily, do not take']],
  ['an unstated change', ['1 tab daily, weaning slowly', '10 units with meals and correction factor']],
  [
    'a condition after a note',
    ['1 tab bid may cause drowsiness use only when in pain', '1 tab daily dx edema if severe'],
  ],
  [
    'a schedule after a note',
    ['1 tab with breakfast dx RA once per week', '1 tab at noon do not crush and 1 with dinner'],
  ],
  ['a change after a note', ['1 tab daily avoid alcohol 3 weeks on 1 week off', '1 tab daily needs labs wean off']],
  ['a cycle of weekly doses', ['1 patch weekly for 3 weeks then 1 week off']],
  ['a frequency of something else', ['Take 1 tab. Check blood pressure twice daily.']],
  [
    'an incomplete taper',
    ['2 tabs daily then 1 tab daily', '1 tab bid for 7 days then 1 tab daily', '6 tabs on day 1, decrease by 1 daily'],
  ],
  [
    'scheduled and as-needed doses together',
    ['1 tab bid and as needed', '1 tab daily for 5 days then prn', '1 tab daily, twice daily if needed'],
  ],
])('directions with %s', (_, texts) => {
  it.each(texts)('are unsupported: "%s"', (text) => {
    expect(parseDirections(text)).toEqual({ kind: 'unsupported' });
  });
});

it('refuses text over 20,000 characters with a message', () => {
  expect(parseDirections('a'.repeat(20_001))).toEqual({ kind: 'tooLong', message: expect.stringContaining('20,000') });
});
