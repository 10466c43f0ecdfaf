import { Directory, FileMode, Paths } from 'expo-file-system';
import type { FilePath, FileStore, FileWriter, StorageDirectory } from '../services/fileStore';
import { deleteIfExists, getStoredDirectory, getStoredFile, prepareStoredFile } from './storedFiles';
import { toAsync } from './toAsync';

/** The rest of the cache holds no user data, and on Android it holds the fonts that are in use. */
const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'Print'];

function listFiles(directoryName: StorageDirectory): FilePath[] {
  const directory = getStoredDirectory(directoryName);
  return directory.exists ? directory.list().map(({ name }): FilePath => `${directoryName}/${name}`) : [];
}

function openWriter(path: FilePath): FileWriter {
  const file = prepareStoredFile(path);
  // iOS cannot open a handle to a file that does not exist.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: (chunk) => handle.writeBytes(chunk), close: toAsync(() => handle.close()) };
}

function clearCache(): void {
  deleteIfExists(getStoredDirectory('exports'));
  for (const name of LIBRARY_CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
}

export const fileStore: FileStore = {
  getUri: (path) => getStoredFile(path).uri,
  listFiles: toAsync(listFiles),
  readBytes: async (path) => getStoredFile(path).bytes(),
  readText: async (path) => getStoredFile(path).text(),
  writeFile: async (path, content) => prepareStoredFile(path).write(content),
  openWriter: toAsync(openWriter),
  deleteFile: toAsync((path) => deleteIfExists(getStoredFile(path))),
  clearCache: toAsync(clearCache),
};
