import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

const INDEXED_DB_NAME = 'preview';
const STORE_NAME = 'files';
const STATE_KEY = 'preview.state';
const UNSAVED_DATABASE_KEY = 'preview.unsavedDatabase';

export const DATABASE_KEY = 'database';

/** What survives a reload: files in IndexedDB, and a small JSON state in localStorage. */
export interface BrowserStorage {
  /** The files at the start of this page, by key. */
  initialFiles: Map<string, Uint8Array>;
  initialState: unknown;
  /** Null deletes the file. */
  saveFile: (key: string, bytes: Uint8Array | null) => Promise<void>;
  saveState: (state: unknown) => void;
  /** Saves synchronously, because a page that is unloading may not finish an IndexedDB transaction. */
  saveDatabaseOnUnload: (bytes: Uint8Array) => void;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('IndexedDB request failed'));
  });
}

function changeStore(indexedDatabase: IDBDatabase, change: (store: IDBObjectStore) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const transaction = indexedDatabase.transaction(STORE_NAME, 'readwrite');
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error ?? new Error('IndexedDB transaction aborted'));
    change(transaction.objectStore(STORE_NAME));
    transaction.commit();
  });
}

async function readFiles(indexedDatabase: IDBDatabase): Promise<Map<string, Uint8Array>> {
  const request = indexedDatabase.transaction(STORE_NAME).objectStore(STORE_NAME).getAll();
  const entries = (await waitForRequest(request)) as { key: string; bytes: Uint8Array }[];
  return new Map(entries.map(({ key, bytes }) => [key, bytes]));
}

export async function openBrowserStorage({ shouldClear }: { shouldClear: boolean }): Promise<BrowserStorage> {
  const openRequest = indexedDB.open(INDEXED_DB_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
  const indexedDatabase = await waitForRequest(openRequest);

  const saveFile: BrowserStorage['saveFile'] = (key, bytes) =>
    changeStore(indexedDatabase, (store) => (bytes === null ? store.delete(key) : store.put({ key, bytes })));

  const unsavedDatabase = localStorage.getItem(UNSAVED_DATABASE_KEY);
  if (shouldClear) {
    await changeStore(indexedDatabase, (store) => store.clear());
  } else if (unsavedDatabase !== null) {
    await saveFile(DATABASE_KEY, inflateSync(strToU8(unsavedDatabase, true)));
  }
  localStorage.removeItem(UNSAVED_DATABASE_KEY);

  return {
    initialFiles: await readFiles(indexedDatabase),
    initialState: JSON.parse(localStorage.getItem(STATE_KEY) ?? 'null'),
    saveFile,
    saveState: (state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)),
    saveDatabaseOnUnload: (bytes) =>
      localStorage.setItem(UNSAVED_DATABASE_KEY, strFromU8(deflateSync(bytes, { level: 1 }), true)),
  };
}
