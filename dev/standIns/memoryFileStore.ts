import { strFromU8, strToU8 } from 'fflate';
import type { FilePath, FileStore } from '../../src/services/fileStore';

type FileOperation = 'list' | 'read' | 'write' | 'delete';

export interface MemoryFileStoreOptions {
  /** The backing map. The store changes it in place. */
  contents?: Map<FilePath, Uint8Array>;
  /** Runs before each operation, which rejects and changes nothing if this throws. */
  beforeOperation?: (operation: FileOperation) => void;
  /** Runs after each change, with null for a deletion. The operation waits for it. */
  afterChange?: (path: FilePath, bytes: Uint8Array | null) => Promise<void>;
}

export interface MemoryFileStore extends FileStore {
  contents: ReadonlyMap<FilePath, Uint8Array>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryFileStore(options: MemoryFileStoreOptions = {}): MemoryFileStore {
  const { contents = new Map<FilePath, Uint8Array>(), beforeOperation, afterChange } = options;

  function runOperation<Result>(operation: FileOperation, body: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve) => {
      beforeOperation?.(operation);
      resolve(body());
    });
  }

  async function setContent(path: FilePath, bytes: Uint8Array | null): Promise<void> {
    if (bytes === null) contents.delete(path);
    else contents.set(path, bytes);
    await afterChange?.(path, bytes);
  }

  function getContent(path: FilePath): Uint8Array {
    const bytes = contents.get(path);
    if (bytes === undefined) throw new Error(`No file exists at path ${path}`);
    return bytes.slice();
  }

  const listPaths = (directory: string): FilePath[] =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  const writeFile: FileStore['writeFile'] = (path, content) =>
    runOperation('write', () => setContent(path, typeof content === 'string' ? strToU8(content) : content.slice()));

  return {
    contents,
    writeFile,
    getUri: (path) => `file:///app/${path}`,
    listFiles: (directory) => runOperation('list', () => listPaths(directory)),
    readBytes: (path) => runOperation('read', () => getContent(path)),
    readText: (path) => runOperation('read', () => strFromU8(getContent(path))),
    deleteFile: (path) => runOperation('delete', () => setContent(path, null)),
    clearCache: () =>
      runOperation('delete', async () => {
        for (const path of listPaths('exports')) await setContent(path, null);
      }),
    async openWriter(path) {
      const chunks: Uint8Array[] = [];
      await writeFile(path, '');
      return {
        write: (chunk) => runOperation('write', () => void chunks.push(chunk.slice())),
        close: () => runOperation('write', () => setContent(path, concatenateChunks(chunks))),
      };
    },
  };
}
