import { MIGRATIONS } from '../../src/database/migrations';
import { NewerDatabaseError } from '../../src/domain/errors';
import type { SqlStorage } from '../../src/services/sqlStorage';
import { throwIfFailing, type SettingsStore } from '../settings';
import { interceptSqlStorage, isReadStatement, isWriteStatement } from './interceptSqlStorage';

const SLOW_READ_DELAY_MS = 700;

function waitForSettingsChange(settingsStore: SettingsStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = settingsStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Returns `storage` with the database failures that are switched on in `settingsStore`. */
export function withDatabaseFailures(storage: SqlStorage, settingsStore: SettingsStore): SqlStorage {
  const { hasFailure } = settingsStore;
  return interceptSqlStorage(storage, {
    beforeOpen() {
      throwIfFailing(settingsStore, 'databaseOpen');
      if (hasFailure('databaseNewer')) throw new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
    },
    async beforeExecute(sql) {
      if (isWriteStatement(sql)) throwIfFailing(settingsStore, 'databaseWrite');
      if (!isReadStatement(sql)) return;
      throwIfFailing(settingsStore, 'databaseRead');
      if (hasFailure('slowReads')) await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
      while (hasFailure('stalledReads')) await waitForSettingsChange(settingsStore);
    },
  });
}
