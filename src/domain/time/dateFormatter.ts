import { NO_BREAK_SPACE } from '../text/phrases';
import { countDaysBetween, type CalendarDate } from './calendarDate';
import { getHour, type ClockTime } from './clockTime';

export interface Locale {
  /** ISO 3166-1 alpha-2, or null when the phone has no region. */
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  /** Jan 14 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Thu, Jan 14 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thursday, January 14 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 14, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatTime: (time: ClockTime) => string;
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when it is over half a year away. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
}

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const HALF_YEAR_DAY_COUNT = 182;

/** The app's text is English, so month names are English in the order of the phone's region. */
export function createDateFormatter({ regionCode, uses24HourClock }: Locale): DateFormatter {
  const languageTag = regionCode === null ? 'en' : `en-${regionCode}`;
  const intlFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: CalendarDate, style: DateStyle): string {
    intlFormats[style] ??= new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return intlFormats[style].format(Date.parse(date));
  }

  return {
    formatDate,
    formatTime(time) {
      if (uses24HourClock) return time;
      const hour = getHour(time);
      return `${hour % 12 || 12}${time.slice(2)}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
    },
    formatRelativeDate(date, today) {
      const dayOffset = countDaysBetween(today, date);
      const style = Math.abs(dayOffset) > HALF_YEAR_DAY_COUNT ? 'withYear' : 'weekdayMonthDay';
      return RELATIVE_DAY_NAMES[dayOffset] ?? formatDate(date, style);
    },
  };
}
