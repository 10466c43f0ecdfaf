import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { findRecord } from '../database/doseRecordRepository';
import { findMedication } from '../database/medicationRepository';
import { findPerson } from '../database/personRepository';
import { listPhotos } from '../database/photoRepository';
import { readDose } from '../database/readDoses';
import type { Dose, DoseRecord, DoseReference } from '../domain/dose/dose';
import { NotFoundError } from '../domain/errors';
import type { Medication } from '../domain/medication/medication';
import type { Photo } from '../domain/medication/photo';
import type { Person } from '../domain/person/person';
import type { SqlExecutor } from '../services/sqlStorage';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface DoseSubject {
  medication: Medication;
  person: Person;
  photos: Photo[];
}

async function readDoseSubject(sql: SqlExecutor, medicationId: string): Promise<DoseSubject> {
  const medication = await findMedication(sql, medicationId);
  const person = medication && (await findPerson(sql, medication.personId));
  if (medication === null || person === null) throw new NotFoundError('medication', medicationId);
  return { medication, person, photos: await listPhotos(sql, { medicationId }) };
}

// Each form has a key of its own, so that it never starts from data that an earlier form left in the cache.

export function useDoseDetail(reference: DoseReference): UseQueryResult<DoseSubject & { dose: Dose }> {
  return useDatabaseQuery(['doseDetail', reference.id, useId()], async (sql) => {
    const dose = await readDose(sql, reference);
    if (dose === null) throw new NotFoundError('dose', reference.id);
    return { ...(await readDoseSubject(sql, reference.medicationId)), dose };
  });
}

/** `record` is null for a dose that is not logged yet. */
export function useAsNeededDose(
  medicationId: string,
  doseId: string,
): UseQueryResult<DoseSubject & { record: DoseRecord | null }> {
  return useDatabaseQuery(['asNeededDose', doseId, useId()], async (sql) => ({
    ...(await readDoseSubject(sql, medicationId)),
    record: await findRecord(sql, doseId),
  }));
}
