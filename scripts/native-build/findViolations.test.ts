import { EXPECTED_ACCESS_KEYS, EXPECTED_ANDROID_PERMISSIONS, EXPECTED_ENTITLEMENTS } from './expectations';
import { findBundleViolations, findConfigurationViolations } from './findViolations';

const INTERNET = 'android.permission.INTERNET';
const ML_KIT = '@react-native-ml-kit/text-recognition';

const declarePermission = (name) => ({ name, isRemoval: false });
const removePermission = (name) => ({ name, isRemoval: true });
const toPlist = (keys) => Object.fromEntries(keys.map((key) => [key, true]));

const VALID = {
  appPermissions: [...EXPECTED_ANDROID_PERMISSIONS.map(declarePermission), removePermission(INTERNET)],
  libraryPermissions: [declarePermission(INTERNET)],
  allowBackup: 'false',
  infoPlist: toPlist([...EXPECTED_ACCESS_KEYS, 'CFBundleName']),
  entitlements: toPlist(EXPECTED_ENTITLEMENTS),
  linkedPackages: { ios: ['expo', 'expo-text-extractor'], android: ['expo', ML_KIT] },
};

const findViolationsWith = (changes) => findConfigurationViolations({ ...VALID, ...changes });

describe('findConfigurationViolations', () => {
  it('accepts the expected configuration', () => {
    expect(findViolationsWith({})).toEqual([]);
  });

  it('reports a permission that a library merges in', () => {
    const libraryPermissions = [declarePermission('android.permission.READ_CONTACTS')];

    expect(findViolationsWith({ libraryPermissions })).toEqual([
      'Unexpected Android permission: android.permission.READ_CONTACTS',
    ]);
  });

  it('reports a required permission that is blocked', () => {
    const appPermissions = [...VALID.appPermissions, removePermission('android.permission.CAMERA')];

    expect(findViolationsWith({ appPermissions })).toEqual(['Missing Android permission: android.permission.CAMERA']);
  });

  it('requires INTERNET to be removed even when no readable manifest declares it', () => {
    const appPermissions = EXPECTED_ANDROID_PERMISSIONS.map(declarePermission);

    expect(findViolationsWith({ appPermissions, libraryPermissions: [] })).toEqual([
      'The Android manifest must remove android.permission.INTERNET',
    ]);
  });

  it.each(['true', undefined])('reports allowBackup %s', (allowBackup) => {
    expect(findViolationsWith({ allowBackup })).toEqual([`android:allowBackup must be false, got ${allowBackup}`]);
  });

  it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled'])('reports %s', (key) => {
    const infoPlist = { ...VALID.infoPlist, [key]: true };

    expect(findViolationsWith({ infoPlist })).toEqual([`Unexpected Info.plist key: ${key}`]);
  });

  it('reports a missing usage description', () => {
    const { NSFaceIDUsageDescription, ...infoPlist } = VALID.infoPlist;

    expect(findViolationsWith({ infoPlist })).toEqual(['Missing Info.plist key: NSFaceIDUsageDescription']);
  });

  it('reports the push entitlement', () => {
    const entitlements = { ...VALID.entitlements, 'aps-environment': 'production' };

    expect(findViolationsWith({ entitlements })).toEqual(['Unexpected entitlement: aps-environment']);
  });

  it('reports a missing time-sensitive entitlement', () => {
    expect(findViolationsWith({ entitlements: {} })).toEqual([
      'Missing entitlement: com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it('reports a text recognizer that is linked on the other system', () => {
    const packages = ['expo-text-extractor', ML_KIT];

    expect(findViolationsWith({ linkedPackages: { ios: packages, android: packages } })).toEqual([
      `Unexpected text recognizer on ios: ${ML_KIT}`,
      'Unexpected text recognizer on android: expo-text-extractor',
    ]);
  });

  it('reports a system with no text recognizer', () => {
    expect(findViolationsWith({ linkedPackages: { ios: [], android: [ML_KIT] } })).toEqual([
      'Missing text recognizer on ios: expo-text-extractor',
    ]);
  });
});

describe('findBundleViolations', () => {
  const buildBundle = (...sourcePaths) => ({ platform: 'ios', byteCount: 1, sourcePaths });

  it.each([
    'dev/standIns/manualClock.ts',
    'test/fakes/device.ts',
    'node_modules/sql.js/dist/sql-wasm.js',
    'node_modules/tesseract.js/src/index.js',
    'node_modules/tesseract.js-core/index.js',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', (path) => {
    expect(findBundleViolations(buildBundle('src/App.tsx', path))).toEqual([`The ios bundle contains ${path}`]);
  });

  it.each(['node_modules/react-native-webview/index.js', 'node_modules/expo/src/dev/index.ts'])(
    'accepts %s',
    (path) => {
      expect(findBundleViolations(buildBundle('src/App.tsx', path))).toEqual([]);
    },
  );

  it('reports a source map whose paths are not relative to the project root', () => {
    expect(findBundleViolations(buildBundle('home/project/src/App.tsx'))).toEqual([
      'The ios source map does not list src/App.tsx',
    ]);
  });
});
