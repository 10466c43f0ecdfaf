import { writeSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings/settings';
import { settingsSchema } from '../domain/settings/settingsSchema';
import type { CoreServices } from '../services/services';

const settingsChangesSchema = settingsSchema.partial();

export function updateSettings({ database }: CoreServices, changes: Partial<Settings>): Promise<void> {
  return database.write((sql) => writeSettings(sql, settingsChangesSchema.parse(changes)));
}
