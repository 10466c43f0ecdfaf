import type { SqlExecutor, SqlRow, SqlValue } from '../services/sqlStorage';

/** A column's name, with an encoding when SQLite has no type for the property. */
type Column = string | { name: string; encoding: 'boolean' | 'json' };

/** Maps a table's rows to entities. SQL fragments come from code; every value is a bound parameter. */
export interface Table<Entity> {
  /** `clause` follows the table name, for example `WHERE id = ? ORDER BY name`. */
  select: (sql: SqlExecutor, clause?: string, parameters?: SqlValue[]) => Promise<Entity[]>;
  insert: (sql: SqlExecutor, entities: readonly Entity[]) => Promise<void>;
  /** Updates in place on a key conflict. `INSERT OR REPLACE` would delete the row and cascade. */
  upsert: (sql: SqlExecutor, entity: Entity) => Promise<void>;
}

const INSERT_BATCH_SIZE = 200;

function encodeValue(value: unknown, encoding: 'boolean' | 'json' | null): SqlValue {
  if (value === null || encoding === null) return value as SqlValue;
  return encoding === 'json' ? JSON.stringify(value) : Number(value);
}

export function defineTable<Entity>(tableName: string, columns: Record<keyof Entity & string, Column>): Table<Entity> {
  const fields = Object.entries<Column>(columns).map(([property, column]) =>
    typeof column === 'string' ? { property, name: column, encoding: null } : { property, ...column },
  );
  const encodedFields = fields.filter(({ encoding }) => encoding !== null);
  const selectList = fields.map(({ property, name }) => `${name} AS "${property}"`).join(', ');
  const insertPrefix = `INSERT INTO ${tableName} (${fields.map(({ name }) => name).join(', ')}) VALUES`;
  const placeholders = `(${fields.map(() => '?').join(', ')})`;
  const assignments = fields.map(({ name }) => `${name} = excluded.${name}`).join(', ');

  function decodeRow(row: SqlRow): Entity {
    const entity: Record<string, unknown> = row;
    for (const { property, encoding } of encodedFields) {
      const value = row[property];
      if (encoding === 'boolean') entity[property] = value === 1;
      else if (typeof value === 'string') entity[property] = JSON.parse(value);
    }
    return entity as Entity;
  }

  function encodeEntity(entity: Entity): SqlValue[] {
    return fields.map(({ property, encoding }) => encodeValue(entity[property as keyof Entity], encoding));
  }

  return {
    async select(sql, clause = '', parameters = []) {
      return (await sql.execute(`SELECT ${selectList} FROM ${tableName} ${clause}`, parameters)).map(decodeRow);
    },
    async insert(sql, entities) {
      for (let index = 0; index < entities.length; index += INSERT_BATCH_SIZE) {
        const batch = entities.slice(index, index + INSERT_BATCH_SIZE);
        await sql.execute(`${insertPrefix} ${batch.map(() => placeholders).join(', ')}`, batch.flatMap(encodeEntity));
      }
    },
    async upsert(sql, entity) {
      await sql.execute(
        `${insertPrefix} ${placeholders} ON CONFLICT DO UPDATE SET ${assignments}`,
        encodeEntity(entity),
      );
    },
  };
}
