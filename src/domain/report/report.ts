import type { Dose } from '../dose/dose';
import { UserFacingError } from '../errors';
import { getMedicationStatus, type Medication } from '../medication/medication';
import type { Person } from '../person/person';
import type { SlotVersion } from '../schedule/slotVersion';
import type { DateRange } from '../time/calendarDate';
import { toCalendarDate, type Instant } from '../time/instant';
import { listReportedDoses, type ReportedDose } from './adherence';
import type { ReportRequest } from './reportRequest';

/** What the database holds about one person. */
export interface ReportSource {
  person: Person;
  range: DateRange;
  /** Current and past, by name. */
  medications: Medication[];
  /** Of all dates, so that a change in `range` can be compared with what preceded it. */
  versions: SlotVersion[];
  /** Of `range`. */
  doses: Dose[];
  lateThresholdMinutes: number;
}

/** A source as it stands at `createdAt`. */
export interface Report extends Omit<ReportSource, 'doses'> {
  createdAt: Instant;
  currentMedications: Medication[];
  pastMedications: Medication[];
  doses: ReportedDose[];
}

export class NothingToReportError extends UserFacingError {
  constructor(personId: string) {
    super(`The requested sections are empty for personId ${personId}`, 'Nothing to report.');
  }
}

export function createReport(source: ReportSource, now: Instant): Report {
  const today = toCalendarDate(now);
  return {
    ...source,
    createdAt: now,
    currentMedications: source.medications.filter((medication) => getMedicationStatus(medication, today) !== 'past'),
    pastMedications: source.medications.filter((medication) => getMedicationStatus(medication, today) === 'past'),
    doses: listReportedDoses(source.doses, now, source.lateThresholdMinutes),
  };
}

/** Returns true when at least one requested section has a row. */
export function hasContent(report: Report, request: ReportRequest): boolean {
  return (
    (request.includesCurrentMedications && report.currentMedications.length > 0) ||
    (request.includesPastMedications && report.pastMedications.length > 0) ||
    (request.includesDoseHistory && report.doses.length > 0)
  );
}
