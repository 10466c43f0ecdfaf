import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AuthenticationResult, Authenticator } from '../services/authenticator';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticate(prompt: string): Promise<AuthenticationResult> {
  // The enrolled level decides, not an error code: `not_available` is also returned for a busy sensor.
  if (!(await isAvailable())) return 'unavailable';
  const result = await authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false });
  if (result.success) return 'success';
  return CANCELLATION_ERRORS.includes(result.error) ? 'canceled' : 'failed';
}

function setSnapshotHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
  }
  // Android hides the snapshot through FLAG_SECURE, which also blocks screenshots.
  return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const authenticator: Authenticator = { isAvailable, authenticate, setSnapshotHidden };
