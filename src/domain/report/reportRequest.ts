import { countDaysBetween, type DateRange } from '../time/calendarDate';
import type { DateFormatter, DateStyle } from '../time/dateFormatter';

export interface ReportSections {
  includesCurrentMedications: boolean;
  includesPastMedications: boolean;
  includesDoseHistory: boolean;
}

export interface ReportRequest extends ReportSections {
  personId: string;
  range: DateRange;
}

/** Eleven years, so that any ten calendar years fit. */
const MAX_RANGE_YEAR_COUNT = 11;
const MAX_RANGE_DAY_COUNT = Math.ceil(MAX_RANGE_YEAR_COUNT * 365.25);
export const RANGE_LIMIT_MESSAGE = `A report covers up to ${MAX_RANGE_YEAR_COUNT} years.`;

/** Returns why `range` cannot be reported, in the user's words, or null. */
export function getRangeError({ from, to }: DateRange): string | null {
  if (from > to) return 'The first day must be on or before the last day.';
  return countDaysBetween(from, to) < MAX_RANGE_DAY_COUNT ? null : `${RANGE_LIMIT_MESSAGE} Choose a later first day.`;
}

/** Returns "Dec 16, 2026 – Jan 14, 2027", or one date for a range of one day. */
export function formatRange({ from, to }: DateRange, { formatDate }: DateFormatter, style: DateStyle): string {
  return from === to ? formatDate(to, style) : `${formatDate(from, style)} – ${formatDate(to, style)}`;
}
