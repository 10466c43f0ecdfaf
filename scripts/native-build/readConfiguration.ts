import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { z } from 'zod';
import { runAutolinking, runExpo } from './expoCli';
import type { NativeConfiguration, NativePlatform, PermissionElement } from './nativeBuild';

const RELEASE_SOURCE_SETS = ['main', 'release'];

const permissionListSchema = z
  .array(z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) }))
  .default([]);
const permissionsSchema = z.object({
  'uses-permission': permissionListSchema,
  'uses-permission-sdk-23': permissionListSchema,
});
const manifestSchema = permissionsSchema.extend({
  application: z.tuple([z.object({ $: z.object({ 'android:allowBackup': z.string().optional() }) })]),
});
const plistSchema = z.record(z.string(), z.unknown());
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({ manifest: z.object({ manifest: manifestSchema }) }),
      ios: z.object({ infoPlist: plistSchema, entitlements: plistSchema }),
    }),
  }),
});

const projectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ packageName: z.string(), projects: z.array(projectSchema).default([]) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema.nullish() }) })),
});

interface LinkedPackage {
  name: string;
  androidDirectories: string[];
}

function listLinkedPackages(platform: NativePlatform): LinkedPackage[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve', platform === 'ios' ? 'apple' : platform));
  const { dependencies } = reactNativeModulesSchema.parse(runAutolinking('react-native-config', platform));
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      androidDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}

function listPermissions(manifest: z.infer<typeof permissionsSchema>): PermissionElement[] {
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(({ $ }) => ({
    name: $['android:name'],
    isRemoval: $['tools:node'] === 'remove',
  }));
}

async function readLibraryPermissions(packages: LinkedPackage[]): Promise<PermissionElement[]> {
  const manifestPaths = packages
    .flatMap(({ androidDirectories }) => androidDirectories)
    .flatMap((directory) => RELEASE_SOURCE_SETS.map((name) => join(directory, 'src', name, 'AndroidManifest.xml')))
    .filter((path) => existsSync(path));
  const documents = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
  // An empty manifest element is parsed as a string.
  return documents.flatMap(({ manifest }) =>
    typeof manifest === 'string' ? [] : listPermissions(permissionsSchema.parse(manifest)),
  );
}

/** Evaluates app.config.ts and autolinking without generating the native projects. */
export async function readConfiguration(): Promise<NativeConfiguration> {
  const introspection: unknown = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = introspectionSchema.parse(introspection)._internal.modResults;
  const { manifest } = android.manifest;
  const androidPackages = listLinkedPackages('android');
  return {
    appPermissions: listPermissions(manifest),
    libraryPermissions: await readLibraryPermissions(androidPackages),
    allowBackup: manifest.application[0].$['android:allowBackup'],
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    linkedPackages: {
      ios: listLinkedPackages('ios').map(({ name }) => name),
      android: androidPackages.map(({ name }) => name),
    },
  };
}
