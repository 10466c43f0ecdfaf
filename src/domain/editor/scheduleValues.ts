import type { DoseUnit } from '../medication/quantity';
import type { AsNeededRule, Pattern, ScheduleInput, Slot } from '../schedule/schedule';
import type { CalendarDate } from '../time/calendarDate';
import type { PatternValues, ScheduleValues, SlotValues } from './editorValues';
import { getDefaultQuantityText, toQuantityText } from './numberText';

/** Returns a schedule with no kind and no times. */
export function createEmptyScheduleValues(unit: DoseUnit, today: CalendarDate): ScheduleValues {
  return {
    pattern: {
      kind: null,
      intervalCount: '2',
      intervalUnit: 'day',
      onDayCount: '21',
      offDayCount: '7',
      dayOfMonth: String(Number(today.slice(8))),
      steps: [{ quantity: '', dayCount: '' }],
      isLastStepOpenEnded: false,
    },
    slots: [],
    hourly: null,
    unit,
    anchorDate: null,
    firstSlotId: null,
    end: { kind: 'none', date: null, dayCount: '', doseCount: '' },
    asNeeded: {
      isBesideSchedule: false,
      quantity: getDefaultQuantityText(unit),
      maxDosesPer24Hours: '',
      minIntervalHours: '',
    },
  };
}

function toPatternValues(pattern: Pattern, unit: DoseUnit): Partial<PatternValues> {
  switch (pattern.kind) {
    case 'interval':
      return { ...pattern, intervalCount: String(pattern.intervalCount) };
    case 'cycle':
      return { ...pattern, onDayCount: String(pattern.onDayCount), offDayCount: String(pattern.offDayCount) };
    case 'monthly':
      return { ...pattern, dayOfMonth: String(pattern.dayOfMonth) };
    case 'taper':
      return {
        ...pattern,
        steps: pattern.steps.map(({ quantity, dayCount }) => ({
          quantity: toQuantityText(quantity, unit),
          dayCount: String(dayCount ?? ''),
        })),
        isLastStepOpenEnded: pattern.steps.at(-1)?.dayCount === null,
      };
    default:
      return pattern;
  }
}

function toSlotValues(slot: Slot, { pattern, unit }: ScheduleInput): SlotValues {
  return {
    id: slot.id,
    time: slot.time,
    // A taper's quantities are in its steps, so another kind must not start from the slot's placeholder.
    quantity: pattern.kind === 'taper' ? '' : toQuantityText(slot.quantity, unit),
    // With all days preselected, tapping Monday would leave a weekly medication on the six other days.
    weekdayMask: pattern.kind === 'weekdays' ? slot.weekdayMask : 0,
    alternateQuantity: slot.alternateQuantity === null ? '' : toQuantityText(slot.alternateQuantity, unit),
  };
}

function toAsNeededValues(rule: AsNeededRule, { pattern, unit }: ScheduleInput): ScheduleValues['asNeeded'] {
  return {
    isBesideSchedule: pattern.kind !== 'asNeeded',
    quantity: toQuantityText(rule.quantity, unit),
    maxDosesPer24Hours: String(rule.maxDosesPer24Hours ?? ''),
    minIntervalHours: rule.minIntervalMinutes === null ? '' : toQuantityText(rule.minIntervalMinutes / 60, 'unit'),
  };
}

/** Day 1 and the first dose stay unchosen, so that they follow the rules in `scheduleStart.ts`. */
export function toScheduleValues(
  { schedule, asNeeded }: { schedule: ScheduleInput; asNeeded: AsNeededRule | null },
  today: CalendarDate,
): ScheduleValues {
  const { pattern, slots, unit, end } = schedule;
  const emptyValues = createEmptyScheduleValues(unit, today);
  return {
    ...emptyValues,
    pattern: { ...emptyValues.pattern, ...toPatternValues(pattern, unit) },
    slots: slots.map((slot) => toSlotValues(slot, schedule)),
    end: {
      kind: end.kind,
      date: end.kind === 'date' ? end.date : null,
      dayCount: end.kind === 'days' ? String(end.dayCount) : '',
      doseCount: end.kind === 'doses' ? String(end.doseCount) : '',
    },
    asNeeded: asNeeded === null ? emptyValues.asNeeded : toAsNeededValues(asNeeded, schedule),
  };
}
