/** `photos` and `drafts` are persistent. `exports` is in the cache, which the system can purge. */
export type StorageDirectory = 'photos' | 'drafts' | 'exports';
export type FilePath = `${StorageDirectory}/${string}`;

export interface FileWriter {
  write: (chunk: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** The app's private files. A write creates its directory and replaces an existing file. */
export interface FileStore {
  /** Returns a URI that an image view can load. */
  getUri: (path: FilePath) => string;
  listFiles: (directory: StorageDirectory) => Promise<FilePath[]>;
  readBytes: (path: FilePath) => Promise<Uint8Array>;
  readText: (path: FilePath) => Promise<string>;
  writeFile: (path: FilePath, content: Uint8Array | string) => Promise<void>;
  openWriter: (path: FilePath) => Promise<FileWriter>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: FilePath) => Promise<void>;
  /** Deletes `exports` and whatever libraries left in the cache. */
  clearCache: () => Promise<void>;
}
