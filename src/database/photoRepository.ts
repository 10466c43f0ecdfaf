import type { Photo } from '../domain/medication/photo';
import type { SqlExecutor } from '../services/sqlStorage';
import { getScopeCondition, type Scope } from './scope';
import { defineTable } from './table';

export const photoTable = defineTable<Photo>('photo', {
  id: 'id',
  medicationId: 'medication_id',
  filePath: 'file_path',
  kind: 'kind',
  createdAt: 'created_at',
});

export function listPhotos(sql: SqlExecutor, scope: Scope = {}): Promise<Photo[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return photoTable.select(sql, `WHERE ${condition} ORDER BY rowid`, parameters);
}

export async function replacePhotos(sql: SqlExecutor, medicationId: string, photos: readonly Photo[]): Promise<void> {
  await sql.execute('DELETE FROM photo WHERE medication_id = ?', [medicationId]);
  await photoTable.insert(sql, photos);
}
