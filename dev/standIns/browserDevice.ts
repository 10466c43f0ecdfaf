import type { Locale } from '../../src/domain/time/dateFormatter';
import type { Device } from '../../src/services/device';
import { showSystemSheet } from '../phone/showSystemSheet';
import type { SettingsStore } from '../settings';
import { createEmitter } from './emitter';
import type { NotificationSystem } from './notificationSystem';

const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX', 'BR', 'IN', 'JP'];

export interface BrowserDevice extends Device {
  setForeground: (isForeground: boolean) => void;
  /** Runs `change` between leaving the app and returning, as a visit to the phone's settings does. */
  runInBackground: (change: () => void) => void;
}

export function createBrowserDevice(
  settingsStore: SettingsStore,
  notificationSystem: NotificationSystem,
): BrowserDevice {
  const foregroundChanges = createEmitter<[boolean]>();
  document.addEventListener('visibilitychange', () => foregroundChanges.emit(!document.hidden));

  const { region, clock24 } = settingsStore.getSettings();
  const firstWeekday = SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1;
  const locale: Locale = { regionCode: region, uses24HourClock: clock24, firstWeekday };

  function runInBackground(change: () => void): void {
    foregroundChanges.emit(false);
    change();
    foregroundChanges.emit(true);
  }

  async function openAppSettings(): Promise<void> {
    const grantNotifications = (): void =>
      notificationSystem.setPermissions({ notifications: 'granted', isChannelBlocked: false });
    const change = await showSystemSheet({
      title: 'Phone settings',
      message: 'A phone opens its settings for this app here.',
      choices: [
        { label: 'Allow notifications', value: grantNotifications },
        { label: 'Allow camera', value: () => settingsStore.updateSettings({ camera: 'granted' }) },
      ],
    });
    if (change !== null) runInBackground(change);
  }

  return {
    setForeground: foregroundChanges.emit,
    runInBackground,
    openAppSettings,
    createId: () => crypto.randomUUID(),
    getLocale: () => locale,
    playHaptic: () => undefined,
    moveScreenReaderFocus: () => undefined,
    async callPhoneNumber(phoneNumber) {
      await showSystemSheet({ title: `Call ${phoneNumber}`, message: 'A phone starts the call here.' });
    },
    subscribeToForeground: foregroundChanges.subscribe,
    isTimeZoneStale: () => false,
    reloadApp: () => Promise.resolve().then(() => location.reload()),
    async loadFonts() {
      await Promise.all([...document.fonts].map((font) => font.load()));
    },
    hideSplashScreen: () => undefined,
  };
}
