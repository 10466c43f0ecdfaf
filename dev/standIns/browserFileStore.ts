import type { FilePath, FileStore } from '../../src/services/fileStore';
import { DATABASE_KEY, type BrowserStorage } from '../browser/browserStorage';
import { throwIfFailing, type SettingsStore } from '../settings';
import { createMemoryFileStore } from './memoryFileStore';

const MISSING_FILE_URI = 'data:,';

export function createObjectUrl(bytes: Uint8Array): string {
  return URL.createObjectURL(new Blob([bytes.slice()]));
}

/** Keeps the files in memory, and in `storage` unless that is null. */
export function createBrowserFileStore(storage: BrowserStorage | null, settingsStore: SettingsStore): FileStore {
  const storedFiles = [...(storage?.initialFiles ?? [])].filter(([key]) => key !== DATABASE_KEY);
  const objectUrls = new WeakMap<Uint8Array, string>();
  const files = createMemoryFileStore({
    contents: new Map(storedFiles as [FilePath, Uint8Array][]),
    beforeOperation(operation) {
      if (operation === 'write') throwIfFailing(settingsStore, 'fileWrite');
    },
    afterChange: storage?.saveFile,
  });

  return {
    ...files,
    getUri(path) {
      const bytes = files.contents.get(path);
      if (bytes === undefined) return MISSING_FILE_URI;
      const objectUrl = objectUrls.get(bytes) ?? createObjectUrl(bytes);
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}
