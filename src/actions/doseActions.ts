import { deleteRecord, doseRecordTable, findRecord } from '../database/doseRecordRepository';
import { findMedication } from '../database/medicationRepository';
import { readDisplayedToday, readDose } from '../database/readDoses';
import { getSettings } from '../database/settingsRepository';
import { describeReadOnlyDay, isEditableDay } from '../domain/dose/displayDay';
import { isOutstanding, type DoseFacts, type DoseRecord, type DoseReference } from '../domain/dose/dose';
import { createRecord, toRecordedDateTime, type DoseOutcome } from '../domain/dose/doseRecord';
import { getIntakeStatus } from '../domain/dose/doseState';
import { NotFoundError, UserFacingError } from '../domain/errors';
import type { Instant, LocalDateTime } from '../domain/time/instant';
import { getDisplayDate } from '../domain/time/period';
import { doseQuantitySchema } from '../domain/validation';
import type { CoreServices } from '../services/services';
import type { SqlExecutor } from '../services/sqlStorage';

/** One dose's record before and after a write. `undoDoseChanges` reverts it. */
export interface DoseChange {
  doseId: string;
  previousRecord: DoseRecord | null;
  record: DoseRecord | null;
}

export interface DoseLog {
  /** `taken` becomes late when `takenAt` is past the threshold. */
  status: 'taken' | 'late' | 'missed';
  /** Defaults to now. */
  takenAt?: Instant;
}

export interface AsNeededDoseInput {
  /** A new UUID to add a dose, or the id of the dose to change. */
  id: string;
  medicationId: string;
  quantity: number;
  takenAt: Instant;
  note: string;
}

async function checkEditable(sql: SqlExecutor, doseTime: LocalDateTime, now: Instant): Promise<void> {
  const displayDate = getDisplayDate(doseTime);
  const displayedToday = await readDisplayedToday(sql, now);
  if (isEditableDay(displayDate, displayedToday)) return;
  throw new UserFacingError(
    `displayDate ${displayDate} is not editable on ${displayedToday}`,
    describeReadOnlyDay(displayDate, displayedToday),
  );
}

async function writeRecord(sql: SqlExecutor, doseId: string, record: DoseRecord | null): Promise<void> {
  if (record === null) await deleteRecord(sql, doseId);
  else await doseRecordTable.upsert(sql, record);
}

async function writeOutcome(
  sql: SqlExecutor,
  facts: DoseFacts,
  previousRecord: DoseRecord | null,
  outcome: DoseOutcome,
  now: Instant,
): Promise<DoseChange> {
  const newRecord = createRecord(facts, outcome, previousRecord, now);
  await checkEditable(sql, facts, now);
  const record = newRecord.status === 'pending' && newRecord.note === '' ? null : newRecord;
  await writeRecord(sql, facts.id, record);
  return { doseId: facts.id, previousRecord, record };
}

/** Two slots of one medication share an instant when DST moves one onto the other. */
function isSimultaneous(record: DoseRecord | null, dose: DoseFacts): boolean {
  return record?.medicationId === dose.medicationId && record.scheduledAt === dose.scheduledAt;
}

/** Logs those of `references` that are still scheduled and unlogged, so a repeated call changes nothing. */
export function logDoses(
  { clock, database }: CoreServices,
  references: readonly DoseReference[],
  log: DoseLog,
): Promise<DoseChange[]> {
  const now = clock.getNow();
  const takenAt = log.takenAt ?? now;
  return database.write(async (sql) => {
    const { lateThresholdMinutes } = await getSettings(sql);
    const changes: DoseChange[] = [];
    for (const reference of references) {
      const dose = await readDose(sql, reference);
      if (dose === null || !isOutstanding(dose)) continue;
      if (changes.some(({ record }) => isSimultaneous(record, dose))) continue;
      const status =
        log.status === 'taken' ? getIntakeStatus(dose.scheduledAt, takenAt, lateThresholdMinutes) : log.status;
      changes.push(await writeOutcome(sql, dose, dose.record, { status, takenAt, note: dose.record?.note ?? '' }, now));
    }
    return changes;
  });
}

/** Sets a scheduled dose's status, time taken and note exactly as given. */
export function updateDose(
  { clock, database }: CoreServices,
  reference: DoseReference,
  outcome: DoseOutcome,
): Promise<DoseChange> {
  return database.write(async (sql) => {
    const dose = await readDose(sql, reference);
    if (dose === null) throw new NotFoundError('dose', reference.id);
    return writeOutcome(sql, dose, dose.record, outcome, clock.getNow());
  });
}

/** Records an as-needed dose. The user's limits never block it; the screen asks for confirmation first. */
export function saveAsNeededDose({ clock, database }: CoreServices, input: AsNeededDoseInput): Promise<DoseChange> {
  const { id, medicationId, takenAt, note } = input;
  return database.write(async (sql) => {
    const medication = await findMedication(sql, medicationId);
    if (medication === null) throw new NotFoundError('medication', medicationId);
    const previousRecord = await findRecord(sql, id);
    const { name, strength, unit } = previousRecord ?? { ...medication, unit: medication.schedule.unit };
    const facts: DoseFacts = {
      ...toRecordedDateTime(takenAt, previousRecord),
      id,
      slotId: null,
      medicationId,
      personId: medication.personId,
      scheduledAt: takenAt,
      name,
      strength,
      quantity: doseQuantitySchema.parse(input.quantity),
      unit,
    };
    return writeOutcome(sql, facts, previousRecord, { status: 'taken', takenAt, note }, clock.getNow());
  });
}

export function deleteAsNeededDose({ database }: CoreServices, doseId: string): Promise<DoseChange> {
  return database.write(async (sql) => {
    const previousRecord = await findRecord(sql, doseId);
    await deleteRecord(sql, doseId);
    return { doseId, previousRecord, record: null };
  });
}

function isSameRevision(first: DoseRecord | null, second: DoseRecord | null): boolean {
  return first?.updatedAt === second?.updatedAt && first?.status === second?.status && first?.note === second?.note;
}

/** Reverts each change whose dose has not been changed again since. */
export function undoDoseChanges({ database }: CoreServices, changes: readonly DoseChange[]): Promise<void> {
  return database.write(async (sql) => {
    for (const { doseId, previousRecord, record } of changes) {
      if (isSameRevision(await findRecord(sql, doseId), record)) await writeRecord(sql, doseId, previousRecord);
    }
  });
}
