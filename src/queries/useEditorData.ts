import type { UseQueryResult } from '@tanstack/react-query';
import { listMedications } from '../database/medicationRepository';
import { listPeople } from '../database/personRepository';
import { listPhotos } from '../database/photoRepository';
import { readMedicationState } from '../database/readMedicationState';
import { getSupplyBalances } from '../database/supplyRepository';
import { NotFoundError } from '../domain/errors';
import type { Medication } from '../domain/medication/medication';
import type { Photo } from '../domain/medication/photo';
import type { MedicationState } from '../domain/medication/planSave';
import type { Person } from '../domain/person/person';
import { useServices } from '../services/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface EditorData {
  person: Person;
  /** Null while no medication has the id. */
  state: MedicationState | null;
  photos: Photo[];
  /** Null when the supply is not tracked. */
  supplyCount: number | null;
  otherMedications: Medication[];
}

/** `sessionId` keeps a form from starting with data that an earlier form left in the cache. */
export function useEditorData(personId: string, medicationId: string, sessionId: string): UseQueryResult<EditorData> {
  const { clock } = useServices();
  return useDatabaseQuery(['editorData', personId, medicationId, sessionId], async (sql) => {
    const person = (await listPeople(sql)).find(({ id }) => id === personId);
    if (person === undefined) throw new NotFoundError('person', personId);
    const balance = (await getSupplyBalances(sql, { medicationId })).get(medicationId);
    return {
      person,
      state: await readMedicationState(sql, medicationId, clock.getNow()),
      photos: await listPhotos(sql, { medicationId }),
      supplyCount: balance === undefined ? null : Math.max(0, balance),
      otherMedications: (await listMedications(sql, personId)).filter(({ id }) => id !== medicationId),
    };
  });
}
