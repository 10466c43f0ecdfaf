import { formatQuantity } from '../medication/quantity';
import { formatCount, formatDuration, joinWithAnd } from '../text/phrases';
import { getWeekday } from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import { EVERY_DAY, getShortWeekdayName, getWeekdayName, listWeekdays, type WeekdayMask } from '../time/weekdays';
import type { AsNeededRule, ScheduleInput, Slot, TaperStep } from './schedule';

const MONDAY = 1;

function describeWeekdays(mask: WeekdayMask): string {
  const weekdays = listWeekdays(mask, MONDAY);
  const otherWeekdays = listWeekdays(EVERY_DAY & ~mask, MONDAY);
  if (otherWeekdays.length === 0) return 'every day';
  if (otherWeekdays.length === 1) return `every day except ${joinWithAnd(otherWeekdays.map(getWeekdayName))}`;
  if (weekdays.length === 1) return `every ${joinWithAnd(weekdays.map(getWeekdayName))}`;
  return `on ${joinWithAnd(weekdays.map(getShortWeekdayName))}`;
}

function describeInterval(count: number, unit: 'day' | 'week'): string {
  if (count === 1) return `every ${unit}`;
  return count === 2 && unit === 'day' ? 'every other day' : `every ${formatCount(count, unit)}`;
}

function formatOrdinal(number: number): string {
  const suffix = number >= 11 && number <= 13 ? 'th' : (['th', 'st', 'nd', 'rd'][number % 10] ?? 'th');
  return `${number}${suffix}`;
}

/** Returns the quantity and days of one slot: "1 tablet every other day". */
function describeSlot(slot: Slot, { pattern, unit, anchorDate }: ScheduleInput): string {
  const quantity = formatQuantity(slot.quantity, unit);
  switch (pattern.kind) {
    case 'weekdays':
      return `${quantity} ${describeWeekdays(slot.weekdayMask)}`;
    case 'interval': {
      const weekday = pattern.intervalUnit === 'week' ? ` on ${getWeekdayName(getWeekday(anchorDate))}` : '';
      return `${quantity} ${describeInterval(pattern.intervalCount, pattern.intervalUnit)}${weekday}`;
    }
    case 'alternating':
      return `${quantity} and ${formatQuantity(slot.alternateQuantity ?? slot.quantity, unit)} on alternating days`;
    case 'monthly': {
      const shortMonthNote = pattern.dayOfMonth > 28 ? ' (or its last day)' : '';
      return `${quantity} on the ${formatOrdinal(pattern.dayOfMonth)} of each month${shortMonthNote}`;
    }
    case 'cycle':
      return quantity;
    default:
      return `${quantity} every day`;
  }
}

function describeTimes(slots: readonly Slot[], formatter: DateFormatter): string {
  return joinWithAnd(
    slots
      .map(({ time }) => time)
      .sort()
      .map(formatter.formatTime),
  );
}

function describeSlots(schedule: ScheduleInput, formatter: DateFormatter): string {
  const slots = [...schedule.slots].sort((first, second) => first.time.localeCompare(second.time));
  const descriptions = new Set(slots.map((slot) => describeSlot(slot, schedule)));
  return [...descriptions]
    .map((description) => {
      const matchingSlots = slots.filter((slot) => describeSlot(slot, schedule) === description);
      return `${description} at ${describeTimes(matchingSlots, formatter)}`;
    })
    .join('; ');
}

export function describeTaperStep({ quantity, dayCount }: TaperStep, { slots, unit }: ScheduleInput): string {
  const duration = dayCount === null ? 'from then on' : `for ${formatCount(dayCount, 'day')}`;
  return `${formatQuantity(quantity, unit)}${slots.length > 1 ? ' each time' : ''} ${duration}`;
}

export function describeTaperTimes({ slots }: ScheduleInput, formatter: DateFormatter): string {
  return `Every day at ${describeTimes(slots, formatter)}`;
}

function describeTaper(steps: readonly TaperStep[], schedule: ScheduleInput, formatter: DateFormatter): string {
  const stepDescriptions = steps.map((step) => describeTaperStep(step, schedule));
  return `${describeTaperTimes(schedule, formatter)}: ${stepDescriptions.join(', then ')}`;
}

function describeDoses(schedule: ScheduleInput, formatter: DateFormatter): string {
  const { pattern } = schedule;
  if (pattern.kind === 'taper') return describeTaper(pattern.steps, schedule, formatter);
  if (pattern.kind !== 'cycle') return describeSlots(schedule, formatter);
  const [onDays, offDays] = [formatCount(pattern.onDayCount, 'day'), formatCount(pattern.offDayCount, 'day')];
  return `${describeSlots(schedule, formatter)}, ${onDays} on and ${offDays} off`;
}

function describeEnd({ end }: ScheduleInput, formatter: DateFormatter): string {
  switch (end.kind) {
    case 'none':
      return '';
    case 'date':
      return `, until ${formatter.formatDate(end.date, 'withYear')}`;
    case 'days':
      return `, for ${formatCount(end.dayCount, 'day')}`;
    case 'doses':
      return `, for ${formatCount(end.doseCount, 'dose')}`;
  }
}

function describeAsNeeded(rule: AsNeededRule, { unit }: ScheduleInput): string {
  const parts = [`${formatQuantity(rule.quantity, unit)} as needed`];
  if (rule.maxDosesPer24Hours !== null)
    parts.push(`at most ${formatCount(rule.maxDosesPer24Hours, 'dose')} in 24 hours`);
  if (rule.minIntervalMinutes !== null) parts.push(`at least ${formatDuration(rule.minIntervalMinutes)} apart`);
  return parts.join(', ');
}

/** Returns the schedule as a sentence without a final period. The editor, cards and reports all use it. */
export function describeSchedule(
  { schedule, asNeeded }: { schedule: ScheduleInput; asNeeded: AsNeededRule | null },
  formatter: DateFormatter,
): string {
  const end = describeEnd(schedule, formatter);
  if (asNeeded === null) return describeDoses(schedule, formatter) + end;
  if (schedule.pattern.kind === 'asNeeded') return describeAsNeeded(asNeeded, schedule) + end;
  return `${describeDoses(schedule, formatter)}${end}. Also ${describeAsNeeded(asNeeded, schedule)}`;
}
