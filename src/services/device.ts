import type { HostInstance } from 'react-native';
import type { Locale } from '../domain/time/dateFormatter';

export type HapticKind = 'success' | 'selection' | 'warning';

/** Small facilities of the operating system. */
export interface Device {
  createId: () => string;
  getLocale: () => Locale;
  playHaptic: (kind: HapticKind) => void;
  moveScreenReaderFocus: (view: HostInstance) => void;
  openAppSettings: () => Promise<void>;
  callPhoneNumber: (phoneNumber: string) => Promise<void>;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
  /** Returns true when `Date` still uses the zone in which the runtime started, because Hermes caches the offset. */
  isTimeZoneStale: () => boolean;
  /** Restarts the JavaScript runtime. */
  reloadApp: () => Promise<void>;
  /** Resolves when the fonts are usable. */
  loadFonts: () => Promise<void>;
  hideSplashScreen: () => void;
}
