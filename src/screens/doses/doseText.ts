import { getAsNeededUsage } from '../../domain/dose/asNeeded';
import type { AsNeededRule } from '../../domain/schedule/schedule';
import { formatCount, formatDuration, NO_BREAK_SPACE } from '../../domain/text/phrases';
import { getWeekday } from '../../domain/time/calendarDate';
import type { DateFormatter } from '../../domain/time/dateFormatter';
import { MINUTE_MS, type Instant, type LocalDateTime } from '../../domain/time/instant';
import { isAfterMidnight } from '../../domain/time/period';
import { getShortWeekdayName } from '../../domain/time/weekdays';

export const SAVE_FAILED_MESSAGE = 'The dose couldn’t be saved. Nothing was changed. Try again.';

/** A time after midnight is listed under the previous evening, so it names its own weekday. */
export function formatDoseTime({ date, time }: LocalDateTime, formatter: DateFormatter): string {
  const weekday = isAfterMidnight(time) ? `${getShortWeekdayName(getWeekday(date))}${NO_BREAK_SPACE}` : '';
  return weekday + formatter.formatTime(time);
}

/** Returns "1 h 30 min after", "10 min before" or "On time". */
export function formatOffset(scheduledAt: Instant, takenAt: Instant): string {
  const minuteCount = Math.floor((takenAt - scheduledAt) / MINUTE_MS);
  if (minuteCount === 0) return 'On time';
  return `${formatDuration(Math.abs(minuteCount))} ${minuteCount > 0 ? 'after' : 'before'}`;
}

/** Returns the time since the last dose and the count in the last 24 hours. `minuteStart` comes from `useNow`. */
export function describeUsage(
  rule: AsNeededRule | null,
  intakeTimes: readonly Instant[],
  minuteStart: Instant,
): string[] {
  // A dose logged during this minute is later than the minute's start.
  const now = minuteStart + MINUTE_MS - 1;
  const { lastTakenAt, countInLast24Hours } = getAsNeededUsage(intakeTimes, now);
  if (lastTakenAt === null) return ['No dose logged yet'];
  const minuteCount = Math.floor((now - lastTakenAt) / MINUTE_MS);
  const maxCount = rule?.maxDosesPer24Hours ?? null;
  const count = maxCount === null ? formatCount(countInLast24Hours, 'dose') : `${countInLast24Hours} of ${maxCount}`;
  return [
    minuteCount < 1 ? 'Last dose just now' : `Last dose ${formatDuration(minuteCount)} ago`,
    `${count} in the last 24 hours`,
  ];
}
