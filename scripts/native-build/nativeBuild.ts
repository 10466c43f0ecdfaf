export const PLATFORMS = ['ios', 'android'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

/** A `uses-permission` element of an Android manifest. */
export interface PermissionElement {
  name: string;
  /** True for `tools:node="remove"`, which takes the permission out of the merged manifest. */
  isRemoval: boolean;
}

/** What a release build declares and links. */
export interface NativeConfiguration {
  appPermissions: PermissionElement[];
  libraryPermissions: PermissionElement[];
  allowBackup: string | undefined;
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  linkedPackages: Record<NativePlatform, string[]>;
}

export interface NativeBundle {
  platform: NativePlatform;
  /** The size of the Hermes bytecode. */
  byteCount: number;
  /** The bundled modules, relative to the project root, such as `src/App.tsx`. */
  sourcePaths: string[];
}
