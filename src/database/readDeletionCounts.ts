import type { DeletionCounts } from '../domain/overview/describeDeletion';
import type { SqlExecutor } from '../services/sqlStorage';
import { countRecords } from './doseRecordRepository';
import { listMedications } from './medicationRepository';
import { listPhotos } from './photoRepository';

export type DeletionTarget = { personId: string } | { medicationId: string };

export async function readDeletionCounts(sql: SqlExecutor, target: DeletionTarget): Promise<DeletionCounts> {
  return {
    medicationCount: 'personId' in target ? (await listMedications(sql, target.personId)).length : 0,
    doseCount: await countRecords(sql, target),
    photoCount: (await listPhotos(sql, target)).length,
  };
}
