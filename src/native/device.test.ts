import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, AppState, Linking } from 'react-native';
import { createDevice } from './device';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1 },
  getLocales: () => [{ regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

let timeZone;
let device;

beforeEach(() => {
  jest.clearAllMocks();
  timeZone = 'America/New_York';
  device = createDevice({ getTimeZone: () => timeZone });
});

function listForegroundEvents(initialState, ...states) {
  AppState.currentState = initialState;
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const events = [];
  device.subscribeToForeground((isForeground) => events.push(isForeground));
  states.forEach((state) => addEventListener.mock.lastCall[1](state));
  return events;
}

it('creates IDs with the system generator', () => {
  expect(device.createId()).toBe('random-uuid');
});

it('returns the locale with weekdays counted from 0', () => {
  expect(device.getLocale()).toEqual({ regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 });
});

it.each(['success', 'warning'])('plays the %s notification haptic', (kind) => {
  device.playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});

it('plays the selection haptic', () => {
  device.playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('opens the dialer with a sanitized URL', async () => {
  await device.callPhoneNumber('(212) 555-0142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:2125550142');
});

it('opens the app’s system settings', async () => {
  await device.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('reports leaving and entering the foreground once each', () => {
  expect(listForegroundEvents('active', 'inactive', 'background', 'inactive', 'active')).toEqual([false, true]);
});

it('reports nothing for a system prompt over the app', () => {
  expect(listForegroundEvents('active', 'inactive', 'active')).toEqual([]);
});

it('reports the first foreground of a runtime that started in the background', () => {
  expect(listForegroundEvents('background', 'active')).toEqual([true]);
});

it.each([
  ['America/New_York', false],
  ['Europe/Paris', true],
])('in %s after starting in New York, isTimeZoneStale returns %s', (currentTimeZone, isStale) => {
  timeZone = currentTimeZone;

  expect(device.isTimeZoneStale()).toBe(isStale);
});

it('reloads the runtime', async () => {
  await device.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('loads the five Figtree weights', async () => {
  await device.loadFonts();

  expect(Object.keys(loadAsync.mock.lastCall[0])).toEqual([
    'Figtree_400Regular',
    'Figtree_500Medium',
    'Figtree_600SemiBold',
    'Figtree_700Bold',
    'Figtree_800ExtraBold',
  ]);
});

it('hides the splash screen', () => {
  device.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});

it('sends a focus event to the view that the screen reader should move to', () => {
  const view = {};

  device.moveScreenReaderFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
