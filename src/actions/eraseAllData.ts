import { UserFacingError } from '../domain/errors';
import type { FileStore, StorageDirectory } from '../services/fileStore';
import type { CoreServices } from '../services/services';
import { syncReminders } from './reminders/syncReminders';

async function deleteDirectoryFiles(files: FileStore, directory: StorageDirectory): Promise<void> {
  await Promise.all((await files.listFiles(directory)).map((path) => files.deleteFile(path)));
}

async function removeNotifications(services: CoreServices): Promise<void> {
  const { notifications } = services;
  // This waits for a sync that planned from the old data, and replaces the plan that is held in memory.
  await syncReminders(services);
  for (const { identifier } of await notifications.listPending()) await notifications.cancel(identifier);
  for (const { identifier } of await notifications.listDelivered()) await notifications.dismiss(identifier);
}

/** Deletes the database first, so that no row outlives its photo. After a rejection, another call finishes the rest. */
export async function eraseAllData(services: CoreServices): Promise<void> {
  const { database, files } = services;
  await database.erase();
  const results = await Promise.allSettled([
    removeNotifications(services),
    deleteDirectoryFiles(files, 'drafts'),
    deleteDirectoryFiles(files, 'photos'),
    files.clearCache(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure === undefined) return;
  throw new UserFacingError(
    `The database was erased, but a cleanup step failed: ${String(failure.reason)}`,
    'People, medications and doses were erased, but some photos, files or reminders are still on this phone.',
  );
}
