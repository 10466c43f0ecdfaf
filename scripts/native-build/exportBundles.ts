import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PROJECT_ROOT, runExpo } from './expoCli';
import { PLATFORMS, type NativeBundle, type NativePlatform } from './nativeBuild';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, '.cache/native-bundles');

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readBundle(platform: NativePlatform): NativeBundle {
  const { fileMetadata } = metadataSchema.parse(readJson(join(OUTPUT_DIRECTORY, 'metadata.json')));
  const relativePath = fileMetadata[platform]?.bundle;
  if (!relativePath?.endsWith('.hbc')) {
    throw new Error(`The ${platform} bundle must be Hermes bytecode (.hbc), got ${String(relativePath)}`);
  }
  const bundlePath = join(OUTPUT_DIRECTORY, relativePath);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  return {
    platform,
    byteCount: statSync(bundlePath).size,
    sourcePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
  };
}

/** Compiles the release bundles, with source maps, into `.cache/native-bundles`. */
export function exportBundles(platforms: readonly NativePlatform[] = PLATFORMS): NativeBundle[] {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  return platforms.map(readBundle);
}
