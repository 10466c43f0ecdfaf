import type { CalendarDate } from '../time/calendarDate';

const FILE_NAME_SUFFIXES = { pdf: 'medication-report', csv: 'dose-history' };

/** The regions whose usual paper is US Letter, according to Unicode CLDR. */
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
const LETTER_PAGE = { width: 612, height: 792, margin: 40 };
const A4_PAGE = { width: 595, height: 842, margin: 40 };

/** Returns the page in points. */
export function getPage(regionCode: string | null): typeof LETTER_PAGE {
  return LETTER_REGION_CODES.includes(regionCode ?? 'US') ? LETTER_PAGE : A4_PAGE;
}

/** Returns "Mom-medication-report-2027-01-14.pdf". Of `personName`, only letters and digits remain, in any script. */
export function getReportFileName(personName: string, date: CalendarDate, extension: 'pdf' | 'csv'): string {
  const words = personName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${[...words, FILE_NAME_SUFFIXES[extension], date].join('-')}.${extension}`;
}
