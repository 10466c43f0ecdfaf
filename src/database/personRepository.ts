import type { Person } from '../domain/person/person';
import type { SqlExecutor } from '../services/sqlStorage';
import { defineTable } from './table';

export const personTable = defineTable<Person>('person', {
  id: 'id',
  name: 'name',
  color: 'color',
  birthYear: 'birth_year',
  allergies: 'allergies',
  areRemindersOn: { name: 'are_reminders_on', encoding: 'boolean' },
  createdAt: 'created_at',
});

/** Returns people in the order in which they were added. */
export function listPeople(sql: SqlExecutor): Promise<Person[]> {
  return personTable.select(sql, 'ORDER BY rowid');
}

export async function findPerson(sql: SqlExecutor, personId: string): Promise<Person | null> {
  const [person] = await personTable.select(sql, 'WHERE id = ?', [personId]);
  return person ?? null;
}

export async function deletePersonRow(sql: SqlExecutor, personId: string): Promise<void> {
  await sql.execute('DELETE FROM person WHERE id = ?', [personId]);
}
