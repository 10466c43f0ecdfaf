import type { SlotVersion } from '../schedule/slotVersion';
import { addDays, listDates, type CalendarDate, type DateRange } from '../time/calendarDate';
import { toLocalDateTime, type Instant } from '../time/instant';
import { getDisplayDate, getPeriod, isAfterMidnight } from '../time/period';
import type { Dose, DoseRecord } from './dose';
import { listDoses } from './listDoses';

/** How far back a dose can be logged or changed, in days. */
export const EDITABLE_DAY_COUNT = 90;
/** How far ahead Today can preview, in days. */
export const PREVIEW_DAY_COUNT = 7;

/** The doses from 04:00 on `date` through 03:59 of the next date. */
export interface DisplayDay {
  date: CalendarDate;
  doses: Dose[];
}

/** Returns the calendar dates that hold the doses of the displayed days in `range`. */
export function getCalendarRange({ from, to }: DateRange): DateRange {
  return { from, to: addDays(to, 1) };
}

export function groupByDisplayDay(doses: readonly Dose[], range: DateRange): DisplayDay[] {
  const dosesByDate = new Map(listDates(range).map((date): [CalendarDate, Dose[]] => [date, []]));
  for (const dose of doses) dosesByDate.get(getDisplayDate(dose))?.push(dose);
  return [...dosesByDate].map(([date, dayDoses]) => ({ date, doses: dayDoses }));
}

export function listDisplayDayDoses(
  versions: readonly SlotVersion[],
  records: readonly DoseRecord[],
  displayDate: CalendarDate,
): Dose[] {
  const doses = listDoses(versions, records, getCalendarRange({ from: displayDate, to: displayDate }));
  return doses.filter((dose) => getDisplayDate(dose) === displayDate);
}

/**
 * Returns the day that Today shows. It moves on at 04:00, or at midnight when the evening has no doses.
 * `doses` must cover the household's doses of yesterday and today.
 */
export function getDisplayedToday(now: Instant, doses: readonly Dose[]): CalendarDate {
  const reading = toLocalDateTime(now);
  if (!isAfterMidnight(reading.time)) return reading.date;
  const yesterday = getDisplayDate(reading);
  const hasEveningDose = doses.some(
    (dose) => dose.slotId !== null && getPeriod(dose.time) === 'evening' && getDisplayDate(dose) === yesterday,
  );
  return hasEveningDose ? yesterday : reading.date;
}

/** Returns true when a dose on `displayDate` can be logged or changed. */
export function isEditableDay(displayDate: CalendarDate, displayedToday: CalendarDate): boolean {
  return displayDate <= displayedToday && displayDate >= addDays(displayedToday, -EDITABLE_DAY_COUNT);
}

/** Returns, in the user's words, why a day that is not editable cannot be changed. */
export function describeReadOnlyDay(displayDate: CalendarDate, displayedToday: CalendarDate): string {
  return displayDate > displayedToday
    ? 'This dose can be logged on its day.'
    : `Doses can be changed for ${EDITABLE_DAY_COUNT} days.`;
}
