import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const APPLICATION_ID = 'app.medicationorganizer';
const BRAND_COLOR = '#0B6E66';
const LIGHT_BACKGROUND_COLOR = '#F6F4EF';
const DARK_BACKGROUND_COLOR = '#0E1413';
const SPLASH_IMAGE = './assets/images/splash-icon.png';

const INTERNET = 'android.permission.INTERNET';
const WRITE_EXTERNAL_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Gives INTERNET back to debug builds, which load their JavaScript from Metro. The permission follows the Gradle build
 * type, so no environment variable or stale `android` directory can put it in a release.
 */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const path = join(modConfig.modRequest.platformProjectRoot, 'app/src', buildType, 'AndroidManifest.xml');
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        replacePermission(document, INTERNET, { 'tools:node': 'replace' });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(path, document);
      }
      return modConfig;
    },
  ]);

/** expo-image-picker refuses to open the camera without this permission up to Android 9 (API level 28). */
const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    replacePermission(modConfig.modResults, WRITE_EXTERNAL_STORAGE, {
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
    return modConfig;
  });

/** expo-task-manager adds the `fetch` mode, but the app runs its task on Android only. */
const withoutBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });

function replacePermission(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  name: string,
  attributes: Record<string, string>,
): void {
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== name);
  manifest['uses-permission'] = [...otherPermissions, { $: { 'android:name': name, ...attributes } }];
}

const config: ExpoConfig = {
  name: 'Medication Organizer',
  slug: 'medication-organizer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // docs/building.md lists the library permissions that cannot be blocked.
    blockedPermissions: [
      INTERNET,
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: SPLASH_IMAGE, backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of medications and scan their labels. The app never uploads them.',
        photosPermission: 'Choose a photo of a medication or its label. The app never uploads it.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Use Face ID to unlock your family’s medications.' }],
  ],
};

export default withDebugInternet(withLegacyCameraStorage(withoutBackgroundModes(config)));
