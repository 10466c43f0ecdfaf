import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { SqlExecutor } from '../services/sqlStorage';

export async function getSettings(sql: SqlExecutor): Promise<Settings> {
  const rows = await sql.execute('SELECT key, value FROM setting');
  const storedSettings = Object.fromEntries(rows.map((row) => [String(row.key), JSON.parse(String(row.value))]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function writeSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await sql.execute('INSERT OR REPLACE INTO setting (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
  }
}
