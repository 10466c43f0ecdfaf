import type { UseQueryResult } from '@tanstack/react-query';
import { listMedications } from '../database/medicationRepository';
import type { Medication } from '../domain/medication/medication';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the household's current and past medications. */
export function useMedications(): UseQueryResult<Medication[]> {
  return useDatabaseQuery(['medications'], (sql) => listMedications(sql));
}
