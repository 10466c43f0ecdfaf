import { listDoses } from '../domain/dose/listDoses';
import { NotFoundError, UserFacingError } from '../domain/errors';
import type { ReportSource } from '../domain/report/report';
import { getRangeError } from '../domain/report/reportRequest';
import type { DateRange } from '../domain/time/calendarDate';
import type { SqlExecutor } from '../services/sqlStorage';
import { listRecords } from './doseRecordRepository';
import { listMedications } from './medicationRepository';
import { findPerson } from './personRepository';
import { getSettings } from './settingsRepository';
import { listVersionsSince } from './slotRepository';

const EARLIEST_DATE = '0000-01-01';

export async function readReportSource(sql: SqlExecutor, personId: string, range: DateRange): Promise<ReportSource> {
  const rangeError = getRangeError(range);
  if (rangeError !== null)
    throw new UserFacingError(`range ${range.from} to ${range.to} is reversed or too long`, rangeError);
  const person = await findPerson(sql, personId);
  if (person === null) throw new NotFoundError('person', personId);

  const medications = await listMedications(sql, personId);
  const versions = await listVersionsSince(sql, EARLIEST_DATE, { personId });
  const doses = listDoses(versions, await listRecords(sql, range, { personId }), range);
  const { lateThresholdMinutes } = await getSettings(sql);
  return { person, range, medications, versions, doses, lateThresholdMinutes };
}
