import { Directory, File, Paths } from 'expo-file-system';
import type { FilePath, StorageDirectory } from '../services/fileStore';

function getRootDirectory(path: FilePath | StorageDirectory): Directory {
  return path.startsWith('exports') ? Paths.cache : Paths.document;
}

export function getStoredDirectory(directory: StorageDirectory): Directory {
  return new Directory(getRootDirectory(directory), directory);
}

export function getStoredFile(path: FilePath): File {
  if (path.split('/').includes('..')) throw new Error(`path must not contain a ".." segment, got "${path}"`);
  return new File(getRootDirectory(path), path);
}

/** Returns the file at `path` after creating its directory. */
export function prepareStoredFile(path: FilePath): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves a library's output to `path`. The temporary file is deleted when the move fails. */
export async function moveIntoStorage(temporaryUri: string, path: FilePath): Promise<void> {
  try {
    await new File(temporaryUri).move(prepareStoredFile(path), { overwrite: true });
  } catch (error) {
    deleteIfExists(new File(temporaryUri));
    throw error;
  }
}
