import { readDeletionCounts, type DeletionTarget } from '../database/readDeletionCounts';
import type { DeletionCounts } from '../domain/overview/describeDeletion';
import { useServices } from '../services/ServicesContext';

/** Counting visits the target's whole history, so it runs on request instead of after every commit. */
export function useDeletionCounter(): (target: DeletionTarget) => Promise<DeletionCounts> {
  const { database } = useServices();
  return (target) => database.read((sql) => readDeletionCounts(sql, target));
}
