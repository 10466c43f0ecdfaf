import { addDays, getLaterDate, type CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import { toCalendarDate, toInstant, type Instant } from '../time/instant';

const NOTICE_TIME: ClockTime = '10:00';

/** A forecast end of supply. */
export interface Shortage {
  medicationId: string;
  personId: string;
  name: string;
  /** The first date on which the supply counts as low. */
  lowFrom: CalendarDate;
  runOutDate: CalendarDate;
}

/** A low-supply notice that was handed to the system. It counts as delivered once `remindAt` has passed. */
export interface SupplyNotice {
  medicationId: string;
  remindAt: Instant;
}

/** Returns the first 10:00 later than `now` at which the supply is low. */
export function getNoticeInstant({ lowFrom }: Shortage, now: Instant): Instant {
  const date = getLaterDate(lowFrom, toCalendarDate(now));
  const instant = toInstant({ date, time: NOTICE_TIME });
  return instant > now ? instant : toInstant({ date: addDays(date, 1), time: NOTICE_TIME });
}

/**
 * Returns the delivered notices whose shortage goes on, which must not be sent again. A shortage ends when a count or
 * refill after the notice leaves the supply no longer low. Unlogged doses also postpone the run-out date, but end nothing.
 */
export function listSpentNotices(
  notices: readonly SupplyNotice[],
  shortages: readonly Shortage[],
  restockedAtByMedicationId: ReadonlyMap<string, Instant>,
  now: Instant,
): SupplyNotice[] {
  const today = toCalendarDate(now);
  const lowIds = new Set(shortages.filter(({ lowFrom }) => lowFrom <= today).map(({ medicationId }) => medicationId));
  return notices.filter(({ medicationId, remindAt }) => {
    const isRestocked = (restockedAtByMedicationId.get(medicationId) ?? Infinity) >= remindAt;
    return remindAt <= now && (lowIds.has(medicationId) || !isRestocked);
  });
}
