import type { DateRange } from '../time/calendarDate';

export interface ReportRequest {
  personId: string;
  range: DateRange;
  includesCurrentMedications: boolean;
  includesPastMedications: boolean;
  includesDoseHistory: boolean;
}
