import { createEmitter } from '../../dev/standIns/emitter';

const US_LOCALE = { regionCode: 'US', uses24HourClock: false, firstWeekday: 0 };

export function createFakeDevice({ locale, recorded, responses }) {
  const foregroundChanges = createEmitter();
  const fullLocale = { ...US_LOCALE, ...locale };
  let idCount = 0;

  return {
    setForeground: foregroundChanges.emit,
    device: {
      createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
      getLocale: () => fullLocale,
      moveScreenReaderFocus: () => undefined,
      playHaptic: (kind) => void recorded.haptics.push(kind),
      openAppSettings: async () => void recorded.links.push('app-settings:'),
      callPhoneNumber: async (phoneNumber) => void recorded.links.push(`tel:${phoneNumber}`),
      subscribeToForeground: foregroundChanges.subscribe,
      isTimeZoneStale: () => responses.isTimeZoneStale,
      reloadApp: async () => void (recorded.reloadCount += 1),
      loadFonts: async () => {},
      hideSplashScreen: () => void (recorded.isSplashScreenHidden = true),
    },
  };
}
