import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { authenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const NO_SCREEN_LOCK_LEVEL = 0;
const PASSCODE_LEVEL = 1;

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(PASSCODE_LEVEL);
});

it('is available with a passcode and no biometrics', async () => {
  expect(await authenticator.isAvailable()).toBe(true);
});

it('prompts with the passcode as a fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticator.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});

it('returns unavailable once the passcode is removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(NO_SCREEN_LOCK_LEVEL);

  expect(await authenticator.authenticate('Unlock')).toBe('unavailable');
});

it.each([
  ['user_cancel', 'canceled'],
  ['system_cancel', 'canceled'],
  ['app_cancel', 'canceled'],
  ['lockout', 'failed'],
  ['authentication_failed', 'failed'],
  ['not_available', 'failed'],
])('maps %s to %s while the phone has a passcode', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticate('Unlock')).toBe(expectedResult);
});

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setSnapshotHidden(%s) calls the function that exists on this system', async (isHidden, functionNames) => {
  await authenticator.setSnapshotHidden(isHidden);

  expect(ScreenCapture[Platform.select(functionNames)]).toHaveBeenCalledTimes(1);
});
