import {
  ACCESS_KEY_PATTERN,
  EXPECTED_ACCESS_KEYS,
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_ENTITLEMENTS,
  FORBIDDEN_SOURCE_PATTERN,
  TEXT_RECOGNIZER_PACKAGES,
} from './expectations';
import { PLATFORMS, type NativeBundle, type NativeConfiguration } from './nativeBuild';

const INTERNET = 'android.permission.INTERNET';
const APP_SOURCE_PATH = 'src/App.tsx';

function compareSets(subject: string, actual: string[], expected: string[]): string[] {
  const unexpectedNames = new Set(actual.filter((name) => !expected.includes(name)));
  const missingNames = expected.filter((name) => !actual.includes(name));
  return [
    ...[...unexpectedNames].map((name) => `Unexpected ${subject}: ${name}`),
    ...missingNames.map((name) => `Missing ${subject}: ${name}`),
  ];
}

function isBlocked(permissionName: string, { appPermissions }: NativeConfiguration): boolean {
  return appPermissions.some(({ name, isRemoval }) => isRemoval && name === permissionName);
}

/** Merges as Gradle does: the app's and the libraries' permissions, less those that the app removes. */
function listMergedPermissions(configuration: NativeConfiguration): string[] {
  return [...configuration.appPermissions, ...configuration.libraryPermissions]
    .filter(({ name, isRemoval }) => !isRemoval && !isBlocked(name, configuration))
    .map(({ name }) => name);
}

function findPrivacyViolations(configuration: NativeConfiguration): string[] {
  const violations: string[] = [];
  // Absence is not enough, because Maven dependencies, whose manifests are not available here, also declare it.
  if (!isBlocked(INTERNET, configuration)) violations.push(`The Android manifest must remove ${INTERNET}`);
  if (configuration.allowBackup !== 'false') {
    violations.push(`android:allowBackup must be false, got ${String(configuration.allowBackup)}`);
  }
  return violations;
}

function findLinkingViolations({ linkedPackages }: NativeConfiguration): string[] {
  const recognizerPackages = Object.values(TEXT_RECOGNIZER_PACKAGES);
  return PLATFORMS.flatMap((platform) =>
    compareSets(
      `text recognizer on ${platform}`,
      linkedPackages[platform].filter((name) => recognizerPackages.includes(name)),
      [TEXT_RECOGNIZER_PACKAGES[platform]],
    ),
  );
}

/** Returns a message for each difference between `configuration` and what a release must declare and link. */
export function findConfigurationViolations(configuration: NativeConfiguration): string[] {
  const accessKeys = Object.keys(configuration.infoPlist).filter((key) => ACCESS_KEY_PATTERN.test(key));
  return [
    ...compareSets('Android permission', listMergedPermissions(configuration), EXPECTED_ANDROID_PERMISSIONS),
    ...compareSets('Info.plist key', accessKeys, EXPECTED_ACCESS_KEYS),
    ...compareSets('entitlement', Object.keys(configuration.entitlements), EXPECTED_ENTITLEMENTS),
    ...findPrivacyViolations(configuration),
    ...findLinkingViolations(configuration),
  ];
}

/** Returns a message for each module that must not ship. */
export function findBundleViolations({ platform, sourcePaths }: NativeBundle): string[] {
  // A change in the source map's path format would otherwise make every bundle pass.
  if (!sourcePaths.includes(APP_SOURCE_PATH)) return [`The ${platform} source map does not list ${APP_SOURCE_PATH}`];
  return sourcePaths
    .filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path))
    .map((path) => `The ${platform} bundle contains ${path}`);
}
