import { deleteMedicationRow, findMedication, medicationTable } from '../database/medicationRepository';
import { listPhotos } from '../database/photoRepository';
import { readMedicationState } from '../database/readMedicationState';
import { replaceVersions } from '../database/slotRepository';
import { NotFoundError, UserFacingError } from '../domain/errors';
import { applyMarkCurrent, applyMarkPast } from '../domain/medication/lifecycle';
import type { Medication } from '../domain/medication/medication';
import type { MedicationState } from '../domain/medication/planSave';
import { getTodayBoundary } from '../domain/schedule/boundary';
import { applyPause, applyResume } from '../domain/schedule/pause';
import { reviseVersions } from '../domain/schedule/reviseVersions';
import type { Pause, ResumeMode } from '../domain/schedule/schedule';
import type { Instant, LocalDateTime } from '../domain/time/instant';
import type { CoreServices } from '../services/services';
import type { SqlExecutor } from '../services/sqlStorage';
import { deletePhotoFiles } from './photoFiles';

type MedicationChange = (state: MedicationState, boundary: LocalDateTime) => Medication;

/** Stores the changed medication and replaces its doses from today on. */
export async function writeChangeFromToday(
  sql: SqlExecutor,
  medicationId: string,
  now: Instant,
  applyChange: MedicationChange,
): Promise<void> {
  const boundary = getTodayBoundary(now);
  const state = await readMedicationState(sql, medicationId, now);
  if (state === null) throw new NotFoundError('medication', medicationId);
  const medication = { ...applyChange(state, boundary), updatedAt: now };
  await medicationTable.upsert(sql, medication);
  await replaceVersions(sql, medicationId, reviseVersions(state.versions, medication, boundary));
}

function changeFromToday(
  { clock, database }: CoreServices,
  medicationId: string,
  applyChange: MedicationChange,
): Promise<void> {
  const now = clock.getNow();
  return database.write((sql) => writeChangeFromToday(sql, medicationId, now, applyChange));
}

export function markMedicationPast(services: CoreServices, medicationId: string): Promise<void> {
  return changeFromToday(services, medicationId, applyMarkPast);
}

export function markMedicationCurrent(services: CoreServices, medicationId: string): Promise<void> {
  return changeFromToday(services, medicationId, ({ medication }, boundary) => applyMarkCurrent(medication, boundary));
}

/** Pauses from today, or changes the resumption of a paused medication. */
export function pauseMedication(
  services: CoreServices,
  medicationId: string,
  resumption: Pause['resumption'],
): Promise<void> {
  return changeFromToday(services, medicationId, (state, boundary) => {
    if (resumption !== null && resumption.date <= boundary.date) {
      throw new UserFacingError(
        `resumption.date ${resumption.date} is not after ${boundary.date}`,
        'Choose a resume date after today.',
      );
    }
    return applyPause(state, resumption, boundary);
  });
}

export function resumeMedication(services: CoreServices, medicationId: string, mode: ResumeMode): Promise<void> {
  return changeFromToday(services, medicationId, (state, boundary) => applyResume(state, mode, boundary));
}

/** Changes fields that have no effect on doses. */
export async function setMedicationFlags(
  { clock, database }: CoreServices,
  medicationId: string,
  flags: Partial<Pick<Medication, 'isVerified' | 'areRemindersOn'>>,
): Promise<void> {
  await database.write(async (sql) => {
    const medication = await findMedication(sql, medicationId);
    if (medication === null) throw new NotFoundError('medication', medicationId);
    await medicationTable.upsert(sql, { ...medication, ...flags, updatedAt: clock.getNow() });
  });
}

/** Deletes the medication with its records and photos. */
export async function deleteMedication({ database, files }: CoreServices, medicationId: string): Promise<void> {
  const photos = await database.write(async (sql) => {
    const medicationPhotos = await listPhotos(sql, { medicationId });
    await deleteMedicationRow(sql, medicationId);
    return medicationPhotos;
  });
  await deletePhotoFiles(files, photos);
}
