// An independent, day-by-day statement of the schedule rules. It shares no code with src/domain.

const DAY_MS = 86_400_000;

export const shiftDate = (date, dayCount) => new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

function getTaperQuantity(steps, dayIndex) {
  return steps.flatMap(({ quantity, dayCount }) => Array(dayCount).fill(quantity))[dayIndex] ?? null;
}

/** Returns the slot's quantity on `date`, or null when it has no dose then. */
function getQuantity({ pattern, anchorDate, end }, slot, date) {
  const dayIndex = (Date.parse(date) - Date.parse(anchorDate)) / DAY_MS;
  if (dayIndex < 0 || (end.kind === 'days' && dayIndex >= end.dayCount) || (end.kind === 'date' && date > end.date)) {
    return null;
  }
  const quantityIf = (condition) => (condition ? slot.quantity : null);
  switch (pattern.kind) {
    case 'daily':
      return slot.quantity;
    case 'weekdays':
      return quantityIf(Math.floor(slot.weekdayMask / 2 ** new Date(date).getUTCDay()) % 2 === 1);
    case 'interval':
      return quantityIf(dayIndex % (pattern.intervalCount * { day: 1, week: 7 }[pattern.intervalUnit]) === 0);
    case 'alternating':
      return dayIndex % 2 === 0 ? slot.quantity : slot.alternateQuantity;
    case 'cycle':
      return quantityIf(dayIndex % (pattern.onDayCount + pattern.offDayCount) < pattern.onDayCount);
    case 'monthly': {
      const dayOfMonth = Number(date.slice(8));
      const isLastDay = shiftDate(date, 1).endsWith('-01');
      return quantityIf(dayOfMonth === pattern.dayOfMonth || (isLastDay && dayOfMonth < pattern.dayOfMonth));
    }
    default:
      return getTaperQuantity(pattern.steps, dayIndex);
  }
}

/**
 * Returns the doses of one displayed day, which runs from 04:00 to 03:59, as sorted `date time quantity strength`
 * lines, given the regimen in force on that day.
 */
export function listReferenceDoses({ schedule, strength, isRunning }, displayDate) {
  if (!isRunning) return [];
  return schedule.slots.flatMap((slot) => {
    const date = slot.time < '04:00' ? shiftDate(displayDate, 1) : displayDate;
    const quantity = getQuantity(schedule, slot, date);
    return quantity === null ? [] : [{ date, time: slot.time, quantity, strength }];
  });
}

function getRepeatLength(pattern) {
  if (pattern.kind === 'cycle') return pattern.onDayCount + pattern.offDayCount;
  return pattern.kind === 'interval' ? pattern.intervalCount * { day: 1, week: 7 }[pattern.intervalUnit] : null;
}

/** Returns day 1 after an edit on `date`: a new interval or cycle length counts from the running repetition. */
export function findReferenceAnchor({ pattern: previousPattern, anchorDate }, { pattern, end }, date) {
  const previousLength = getRepeatLength(previousPattern);
  const changesLength = pattern.kind === previousPattern.kind && previousLength !== getRepeatLength(pattern);
  if (!changesLength || end.kind === 'days') return anchorDate;
  let firstDate = anchorDate;
  while (shiftDate(firstDate, previousLength) <= date) firstDate = shiftDate(firstDate, previousLength);
  const changesWeekday = new Date(firstDate).getUTCDay() !== new Date(anchorDate).getUTCDay();
  return pattern.intervalUnit === 'week' && changesWeekday ? anchorDate : firstDate;
}

/** Returns the first instant at which the local clock reads `time` on `date`, or moves a skipped time by the gap. */
export function findReferenceInstant(date, time) {
  const reading = Date.parse(`${date}T${time}Z`);
  const [offsetBefore, offsetAfter] = [-DAY_MS, DAY_MS].map((shift) => new Date(reading + shift).getTimezoneOffset());
  const isConsistent = (offset) => new Date(reading + offset * 60_000).getTimezoneOffset() === offset;
  return reading + ([offsetBefore, offsetAfter].find(isConsistent) ?? offsetBefore) * 60_000;
}
