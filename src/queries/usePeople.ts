import type { UseQueryResult } from '@tanstack/react-query';
import { listPeople } from '../database/personRepository';
import type { Person } from '../domain/person/person';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePeople(): UseQueryResult<Person[]> {
  return useDatabaseQuery(['people'], listPeople);
}
