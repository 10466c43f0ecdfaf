import { addDays, getWeekday } from '../time/calendarDate';
import { toCalendarDate, toInstant, toLocalDateTime, type Instant } from '../time/instant';
import type { NotificationTrigger } from './notificationRequest';

/** Returns the first firing of `trigger` later than `after` in the phone's time zone, or null when there is none. */
export function getNextFiring(trigger: NotificationTrigger, after: Instant): Instant | null {
  if (trigger.kind === 'instant' || trigger.kind === 'once') {
    const instant = trigger.kind === 'instant' ? trigger.instant : toInstant(trigger);
    return instant > after ? instant : null;
  }
  const today = toCalendarDate(after);
  const date = trigger.kind === 'daily' ? today : addDays(today, (trigger.weekday - getWeekday(today) + 7) % 7);
  const instant = toInstant({ date, time: trigger.time });
  if (instant > after) return instant;
  return toInstant({ date: addDays(date, trigger.kind === 'daily' ? 1 : 7), time: trigger.time });
}

/** Returns a string that is equal for two triggers exactly when they fire at the same times. */
export function getTriggerKey(trigger: NotificationTrigger): string {
  switch (trigger.kind) {
    case 'daily':
      return `daily/${trigger.time}`;
    case 'weekly':
      return `weekly/${trigger.weekday}/${trigger.time}`;
    case 'once':
      return `once/${trigger.date}/${trigger.time}`;
    case 'instant':
      return `instant/${trigger.instant}`;
  }
}

/**
 * Returns a one-shot trigger that follows the wall clock, as doses do. The second pass of an hour that DST repeats has
 * no wall-clock reading of its own and gets an absolute trigger.
 */
export function createWallClockTrigger(instant: Instant): NotificationTrigger {
  const reading = toLocalDateTime(instant);
  return toInstant(reading) === instant ? { kind: 'once', ...reading } : { kind: 'instant', instant };
}
