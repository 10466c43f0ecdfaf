import {
  BackupError,
  createDamagedFileError,
  createForeignFileError,
  createUnsafePathError,
  quoteText,
} from './backupErrors';
import { MANIFEST_PATH } from './backupFormat';

/** Returns `path` with forward slashes and no empty or `.` segment. Throws for an absolute path or a `..` segment. */
export function normalizePath(path: string): string {
  const segments = path.split(/[\\/]/);
  if (segments.includes('..') || /^([\\/]|[a-z]:[\\/])/i.test(path)) throw createUnsafePathError(path);
  return segments.filter((segment) => segment !== '' && segment !== '.').join('/');
}

function findRootPrefix(paths: readonly string[]): string {
  const manifestPaths = [...new Set(paths)].filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined) throw createForeignFileError(`The archive has no ${MANIFEST_PATH}`);
  if (manifestPaths.length > 1) {
    throw new BackupError(
      `The archive has ${manifestPaths.length} manifests`,
      'This file holds several backups',
      'Zip the folder of one backup by itself, then choose that file.',
    );
  }
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/**
 * Returns the archive's files by their path relative to the manifest, which can be in an enclosing directory.
 * Files that an operating system added stay in the result, where nothing looks them up.
 */
export function locateFiles<File extends { path: string }>(archiveFiles: readonly File[]): Map<string, File> {
  const normalizedFiles = archiveFiles.map((file) => ({ file, path: normalizePath(file.path) }));
  const rootPrefix = findRootPrefix(normalizedFiles.map(({ path }) => path));
  const filesByPath = new Map<string, File>();
  for (const { file, path } of normalizedFiles) {
    if (!path.startsWith(rootPrefix) || /[\\/]$/.test(file.path)) continue;
    const relativePath = path.slice(rootPrefix.length);
    if (filesByPath.has(relativePath)) {
      throw createDamagedFileError(`Path ${path} occurs twice`, `It holds ${quoteText(relativePath)} twice.`);
    }
    filesByPath.set(relativePath, file);
  }
  return filesByPath;
}
