import type { CoreServices } from '../services/services';

/** Removes the reports and backups that an earlier run shared. */
export async function removeStaleFiles({ files }: CoreServices): Promise<void> {
  for (const path of await files.listFiles('exports')) await files.deleteFile(path);
}
