import { getCalendarRange, getDisplayedToday, groupByDisplayDay, type DisplayDay } from '../domain/dose/displayDay';
import type { Dose, DoseReference } from '../domain/dose/dose';
import { listDoses } from '../domain/dose/listDoses';
import { getTrailingRange, type CalendarDate, type DateRange } from '../domain/time/calendarDate';
import { toLocalDateTime, type Instant } from '../domain/time/instant';
import { isAfterMidnight } from '../domain/time/period';
import type { SqlExecutor } from '../services/sqlStorage';
import { listRecords } from './doseRecordRepository';
import type { Scope } from './scope';
import { listVersionsSince } from './slotRepository';

export async function readDoses(sql: SqlExecutor, range: DateRange, scope: Scope = {}): Promise<Dose[]> {
  return listDoses(await listVersionsSince(sql, range.from, scope), await listRecords(sql, range, scope), range);
}

export async function readDisplayDays(sql: SqlExecutor, range: DateRange): Promise<DisplayDay[]> {
  return groupByDisplayDay(await readDoses(sql, getCalendarRange(range)), range);
}

/** Returns null when the dose is neither scheduled nor recorded. */
export async function readDose(sql: SqlExecutor, { id, medicationId, date }: DoseReference): Promise<Dose | null> {
  const doses = await readDoses(sql, { from: date, to: date }, { medicationId });
  return doses.find((dose) => dose.id === id) ?? null;
}

export async function readDisplayedToday(sql: SqlExecutor, now: Instant): Promise<CalendarDate> {
  const { date, time } = toLocalDateTime(now);
  return isAfterMidnight(time) ? getDisplayedToday(now, await readDoses(sql, getTrailingRange(date, 2))) : date;
}
