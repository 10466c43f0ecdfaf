import type { SqlValue } from '../services/sqlStorage';

/** Restricts a read to one medication or one person. The empty scope is the whole household. */
export interface Scope {
  medicationId?: string;
  personId?: string;
}

/** Returns a condition for a table that has a `medication_id` column. */
export function getScopeCondition({ medicationId, personId }: Scope): { condition: string; parameters: SqlValue[] } {
  if (medicationId !== undefined) return { condition: 'medication_id = ?', parameters: [medicationId] };
  if (personId === undefined) return { condition: 'TRUE', parameters: [] };
  return { condition: 'medication_id IN (SELECT id FROM medication WHERE person_id = ?)', parameters: [personId] };
}
