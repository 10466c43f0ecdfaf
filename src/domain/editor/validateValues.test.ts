import fc from 'fast-check';
import {
  buildNewValues,
  buildStoredEditor,
  changeValues,
  getErrors,
  getSubmission,
} from '../../../test/editorBuilders';
import { DOSE_UNITS } from '../medication/quantity';
import { addDays } from '../time/calendarDate';
import { createClockTime } from '../time/clockTime';
import { EVERY_DAY } from '../time/weekdays';

const integer = (min, max) => fc.integer({ min, max });
const quantity = fc.oneof(
  integer(1, 100_000).map((count) => count / 1000),
  integer(1, 16).map((count) => count / 4),
);
const time = fc.tuple(integer(0, 23), integer(0, 59)).map(([hour, minute]) => createClockTime(hour, minute));
const withKind = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });

const taperSteps = fc
  .tuple(fc.array(fc.record({ quantity, dayCount: integer(1, 366) }), { minLength: 1, maxLength: 6 }), fc.boolean())
  .map(([steps, isOpenEnded]) => (isOpenEnded ? [...steps, { quantity: 1, dayCount: null }] : steps));

const pattern = fc.oneof(
  ...['daily', 'weekdays', 'alternating', 'asNeeded'].map((kind) => withKind(kind)),
  withKind('interval', { intervalCount: integer(1, 52), intervalUnit: fc.constantFrom('day', 'week') }),
  withKind('cycle', { onDayCount: integer(1, 366), offDayCount: integer(1, 366) }),
  withKind('monthly', { dayOfMonth: integer(1, 31) }),
  withKind('taper', { steps: taperSteps }),
);

const asNeededRule = fc.record({
  quantity,
  maxDosesPer24Hours: fc.option(integer(1, 99)),
  minIntervalMinutes: fc.option(integer(1, 10_080)),
});

function createScheduleArbitrary(chosenPattern) {
  const { kind } = chosenPattern;
  const slot = fc.record({
    id: fc.uuid(),
    time,
    quantity: kind === 'taper' ? fc.constant(1) : quantity,
    weekdayMask: kind === 'weekdays' ? integer(1, EVERY_DAY) : fc.constant(EVERY_DAY),
    alternateQuantity: kind === 'alternating' ? quantity : fc.constant(null),
  });
  const ends = [
    withKind('none'),
    withKind('date', { date: fc.constant('2027-06-01') }),
    withKind('days', { dayCount: integer(1, 999) }),
    withKind('doses', { doseCount: integer(1, 60) }),
  ];
  const isAsNeeded = kind === 'asNeeded';
  return fc.record({
    pattern: fc.constant(chosenPattern),
    slots: isAsNeeded
      ? fc.constant([])
      : fc.uniqueArray(slot, { minLength: 1, maxLength: 4, comparator: (a, b) => a.time === b.time || a.id === b.id }),
    unit: fc.constantFrom(...DOSE_UNITS),
    firstDoseTime: isAsNeeded ? fc.constant(null) : fc.option(time),
    end: fc.oneof(...ends.slice(0, { taper: 1, asNeeded: 3 }[kind])),
    asNeeded: isAsNeeded ? asNeededRule : fc.option(asNeededRule),
    startDate: integer(0, 120).map((dayCount) => addDays('2026-11-01', dayCount)),
  });
}

describe('validateValues', () => {
  it('converts any stored schedule back to itself', () => {
    fc.assert(
      fc.property(pattern.chain(createScheduleArbitrary), (schedule) => {
        const { input, values, context } = buildStoredEditor(schedule);

        expect(getSubmission(values, context).input).toEqual(input);
      }),
      { seed: 3, numRuns: 400 },
    );
  });

  it('returns errors instead of throwing for any typed text', () => {
    fc.assert(
      fc.property(pattern, fc.oneof(fc.string(), fc.stringMatching(/^[0-9.,/ -]{0,22}$/)), ({ kind }, text) => {
        const values = buildNewValues({
          name: '',
          dispensedQuantity: text,
          pattern: { kind, intervalCount: text, onDayCount: text, steps: [{ quantity: text, dayCount: text }] },
          slots: [{ quantity: text, alternateQuantity: text }],
          end: { kind: 'days', dayCount: text },
          asNeeded: { quantity: text, maxDosesPer24Hours: text, minIntervalHours: text },
        });

        expect(getErrors(values).name).toBe('Enter the medication’s name.');
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  it('reports the errors of all fields at once', () => {
    const values = buildNewValues({
      name: ' ',
      pharmacyPhone: 'ask',
      pattern: { kind: 'interval', intervalCount: '0' },
      slots: [{ quantity: 'one' }, { quantity: '101' }],
      end: { kind: 'date', date: '2027-01-13' },
      asNeeded: { isBesideSchedule: true, maxDosesPer24Hours: '1.5', minIntervalHours: '200' },
    });

    expect(getErrors(values)).toEqual({
      name: 'Enter the medication’s name.',
      pharmacyPhone: 'Enter the phone number in digits.',
      'schedule.pattern.intervalCount': 'Enter a whole number from 1 to 366.',
      'schedule.slots.0.quantity': 'Enter a number, such as 1, 0.5 or 1/2.',
      'schedule.slots.1.quantity': 'The quantity can be at most 100.',
      'schedule.slots.1.time': 'There is already a dose at this time on the same day.',
      'schedule.end.date': 'The end cannot be before the start.',
      'schedule.asNeeded.maxDosesPer24Hours': 'Enter a whole number from 1 to 99.',
      'schedule.asNeeded.minIntervalHours': 'The time between doses can be at most 168 hours.',
    });
  });

  it('ignores invalid text in fields that the chosen kind hides', () => {
    const values = buildNewValues({
      supplyNoticeDayCount: '',
      pattern: { intervalCount: '0' },
      end: { dayCount: 'x' },
      asNeeded: { quantity: '' },
    });

    expect(getErrors(values)).toEqual({});
  });

  it('requires a day to be chosen for some days', () => {
    expect(getErrors(buildNewValues({ pattern: { kind: 'weekdays' } }))).toEqual({
      'schedule.slots.0.weekdayMask': 'Choose at least one day.',
    });
  });

  it('requires the date of an end on a date', () => {
    expect(getErrors(buildNewValues({ end: { kind: 'date' } }))).toEqual({
      'schedule.end.date': 'Choose the last day.',
    });
  });

  it('restores the id of a time that was removed and added again', () => {
    const { values, context } = buildStoredEditor({ times: ['08:00', '20:00'] });

    const { schedule } = getSubmission(changeValues(values, { slots: [{}, { id: 'added' }] }), context).input;

    expect(schedule.slots.map(({ id }) => id)).toEqual(['stored-08:00', 'stored-20:00']);
  });
});

describe('the supply count', () => {
  const { values, context } = buildStoredEditor({ supplyCount: 6 });

  it('is left alone when the user did not edit it', () => {
    expect(getSubmission(values, context).supplyCount).toBeUndefined();
  });

  it('is stored when the user edited it', () => {
    const supplyCount = { text: '0', unit: 'tablet', isEdited: true };

    expect(getSubmission({ ...values, supplyCount }, context).supplyCount).toBe(0);
  });

  it('is removed when tracking is turned off', () => {
    expect(getSubmission({ ...values, isSupplyTracked: false }, context).supplyCount).toBeNull();
  });

  it('must be entered again after the unit changes', () => {
    expect(getErrors(changeValues(values, { schedule: { unit: 'mL' } }), context)).toEqual({
      supplyCount: 'The unit changed. Enter the supply again, in mL.',
    });
  });
});
