import type { Database } from '../../src/database/database';
import type { SqlJsStorage } from '../standIns/sqlJsStorage';
import { DATABASE_KEY, type BrowserStorage } from './browserStorage';

const SAVE_DELAY_MS = 500;

/** Saves the database shortly after each commit, off the path of the tap, and at once if the page unloads first. */
export function saveDatabaseChanges(database: Database, sqlStorage: SqlJsStorage, storage: BrowserStorage): void {
  let commitCount = 0;
  let savedCommitCount = 0;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveDatabase(): Promise<void> {
    const exportedCommitCount = commitCount;
    // `read` waits for an open transaction, which an export would roll back.
    const bytes = await database.read(() => Promise.resolve(sqlStorage.exportBytes()));
    await storage.saveFile(DATABASE_KEY, bytes);
    savedCommitCount = exportedCommitCount;
  }

  database.subscribe(() => {
    commitCount += 1;
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void saveDatabase().catch(console.error), SAVE_DELAY_MS);
  });

  window.addEventListener('pagehide', () => {
    // SQLite opens a file of zero bytes as an empty database.
    if (savedCommitCount < commitCount) storage.saveDatabaseOnUnload(sqlStorage.exportBytes() ?? new Uint8Array());
  });
}
