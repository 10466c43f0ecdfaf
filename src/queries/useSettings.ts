import type { UseQueryResult } from '@tanstack/react-query';
import { getSettings } from '../database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery(['settings'], getSettings);
}

/** For screens, which the app mounts only after the settings have loaded. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}
