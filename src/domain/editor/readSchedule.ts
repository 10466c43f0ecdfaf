import type { AsNeededRule, CourseEnd, Pattern, ScheduleInput, Slot, TaperStep } from '../schedule/schedule';
import { EVERY_DAY } from '../time/weekdays';
import type { EditorContext, PatternValues, ScheduleValues, SlotValues } from './editorValues';
import { addFieldError, readOptionalQuantity, readQuantity, type FieldErrors } from './fieldErrors';
import { parseCount } from './numberText';
import { getAnchorDate, getEndKind, getFirstDoseTime, type StartValues } from './scheduleStart';

export function readTaperSteps({ steps, isLastStepOpenEnded }: PatternValues, errors: FieldErrors): TaperStep[] {
  return steps.map(({ quantity, dayCount }, index) => ({
    quantity: readQuantity(quantity, `schedule.pattern.steps.${index}.quantity`, errors),
    dayCount: isLastStepOpenEnded && index === steps.length - 1 ? null : parseCount(dayCount),
  }));
}

function readPattern(pattern: PatternValues, errors: FieldErrors): Pattern {
  const { kind } = pattern;
  switch (kind) {
    case null:
      addFieldError(errors, 'schedule.pattern.kind', 'Choose a schedule.');
      return { kind: 'daily' };
    case 'interval':
      return { kind, intervalCount: parseCount(pattern.intervalCount), intervalUnit: pattern.intervalUnit };
    case 'cycle':
      return { kind, onDayCount: parseCount(pattern.onDayCount), offDayCount: parseCount(pattern.offDayCount) };
    case 'monthly':
      return { kind, dayOfMonth: parseCount(pattern.dayOfMonth) };
    case 'taper':
      return { kind, steps: readTaperSteps(pattern, errors) };
    default:
      return { kind };
  }
}

/** Gives a time that was removed and added again its stored id, so that its logged dose stays logged. */
function restoreSlotIds(slots: readonly SlotValues[], storedSlots: readonly Slot[]): SlotValues[] {
  const removedSlots = storedSlots.filter((storedSlot) => !slots.some(({ id }) => id === storedSlot.id));
  return slots.map((slot) => {
    if (storedSlots.some(({ id }) => id === slot.id)) return slot;
    const index = removedSlots.findIndex(({ time }) => time === slot.time);
    const [removedSlot] = index === -1 ? [] : removedSlots.splice(index, 1);
    return { ...slot, id: removedSlot?.id ?? slot.id };
  });
}

function readSlots({ pattern, slots }: ScheduleValues, { stored }: EditorContext, errors: FieldErrors): Slot[] {
  if (pattern.kind === 'asNeeded') return [];
  return restoreSlotIds(slots, stored?.schedule.slots ?? []).map((slot, index) => {
    const readField = (field: 'quantity' | 'alternateQuantity'): number =>
      readQuantity(slot[field], `schedule.slots.${index}.${field}`, errors);
    return {
      id: slot.id,
      time: slot.time,
      quantity: pattern.kind === 'taper' ? 1 : readField('quantity'),
      weekdayMask: pattern.kind === 'weekdays' ? slot.weekdayMask : EVERY_DAY,
      alternateQuantity: pattern.kind === 'alternating' ? readField('alternateQuantity') : null,
    };
  });
}

function readEnd(schedule: ScheduleValues, errors: FieldErrors): CourseEnd {
  const kind = getEndKind(schedule);
  const { date, dayCount, doseCount } = schedule.end;
  if (kind === 'days') return { kind, dayCount: parseCount(dayCount) };
  if (kind === 'doses') return { kind, doseCount: parseCount(doseCount) };
  if (kind === 'date' && date !== null) return { kind, date };
  if (kind === 'date') addFieldError(errors, 'schedule.end.date', 'Choose the last day.');
  return { kind: 'none' };
}

export function readAsNeededRule({ pattern, asNeeded }: ScheduleValues, errors: FieldErrors): AsNeededRule | null {
  if (pattern.kind !== 'asNeeded' && !asNeeded.isBesideSchedule) return null;
  const hourCount = readOptionalQuantity(asNeeded.minIntervalHours, 'schedule.asNeeded.minIntervalHours', errors);
  return {
    quantity: readQuantity(asNeeded.quantity, 'schedule.asNeeded.quantity', errors),
    maxDosesPer24Hours: asNeeded.maxDosesPer24Hours.trim() === '' ? null : parseCount(asNeeded.maxDosesPer24Hours),
    minIntervalMinutes: hourCount === null ? null : Math.round(hourCount * 60),
  };
}

/** Converts the fields that the chosen kind uses, and adds to `errors` the text that it cannot read. */
export function readSchedule(values: StartValues, context: EditorContext, errors: FieldErrors): ScheduleInput {
  const { schedule } = values;
  return {
    pattern: readPattern(schedule.pattern, errors),
    slots: readSlots(schedule, context, errors),
    unit: schedule.unit,
    anchorDate: getAnchorDate(values, context),
    firstDoseTime: getFirstDoseTime(values, context),
    end: readEnd(schedule, errors),
  };
}
