import type { NativePlatform } from './nativeBuild';

/** docs/building.md gives the reason for each entry. */
export const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The Info.plist keys that ask for access to something. */
export const ACCESS_KEY_PATTERN =
  /UsageDescription$|^(UIBackgroundModes|NSBonjourServices|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace)$/;

export const EXPECTED_ACCESS_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
  // expo-dev-launcher adds these two, and its Xcode build phase removes them from a release.
  'NSBonjourServices',
  'NSLocalNetworkUsageDescription',
];

export const EXPECTED_ENTITLEMENTS = ['com.apple.developer.usernotifications.time-sensitive'];

/** ML Kit uploads usage metrics, which only Android can block. On Android, expo-text-extractor downloads its model. */
export const TEXT_RECOGNIZER_PACKAGES: Record<NativePlatform, string> = {
  ios: 'expo-text-extractor',
  android: '@react-native-ml-kit/text-recognition',
};

/** Tooling directories, and the packages that stand in for the phone in the preview and in tests. */
export const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|scripts)\/|node_modules\/(sql\.js|tesseract\.js[^/]*|@tesseract\.js-data|react-native-web)\//;
