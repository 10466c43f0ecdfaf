import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { removeStaleFiles } from '../../actions/removeStaleFiles';
import type { Settings } from '../../domain/settings/settings';
import { useSettingsQuery } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';

/** Loads the fonts and opens the database behind the splash screen. Returns null until both have settled. */
export function useStartup(): UseQueryResult<Settings> | null {
  const services = useServices();
  const settingsQuery = useSettingsQuery();
  // When the fonts fail to load, the system font takes their place.
  const fontsQuery = useQuery({ queryKey: ['fonts'], queryFn: () => services.device.loadFonts().then(() => true) });
  const isSettled = !fontsQuery.isPending && settingsQuery.isFetched;
  const isDatabaseOpen = settingsQuery.data !== undefined;

  useEffect(() => {
    if (isSettled) services.device.hideSplashScreen();
  }, [isSettled, services]);

  useEffect(() => {
    // A failed cleanup loses nothing, and the next start repeats it.
    if (isDatabaseOpen) removeStaleFiles(services).catch(() => undefined);
  }, [isDatabaseOpen, services]);

  return isSettled ? settingsQuery : null;
}
