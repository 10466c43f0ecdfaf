import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, AppState, Linking } from 'react-native';
import type { Locale } from '../domain/time/dateFormatter';
import type { Clock } from '../services/clock';
import type { Device, HapticKind } from '../services/device';
import { toTelephoneUrl } from './toTelephoneUrl';

const FONTS = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

function playHaptic(kind: HapticKind): void {
  // A haptic only repeats what the screen shows, so its failure is ignored.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}

function getLocale(): Locale {
  const [calendar] = getCalendars();
  return {
    regionCode: getLocales()[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? false,
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}

/** Ignores the iOS `inactive` state, which a Face ID or permission prompt enters while the app is still visible. */
function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  let isForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== (isForeground ? 'background' : 'active')) return;
    isForeground = !isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

/** Must be called when the runtime starts, because it records the zone whose offset Hermes caches. */
export function createDevice(clock: Clock): Device {
  const initialTimeZone = clock.getTimeZone();
  return {
    createId: () => randomUUID(),
    getLocale,
    playHaptic,
    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    openAppSettings: () => Linking.openSettings(),
    async callPhoneNumber(phoneNumber) {
      await Linking.openURL(toTelephoneUrl(phoneNumber));
    },
    subscribeToForeground,
    isTimeZoneStale: () => clock.getTimeZone() !== initialTimeZone,
    reloadApp: () => reloadAppAsync(),
    loadFonts: () => loadAsync(FONTS),
    hideSplashScreen: () => hide(),
  };
}
