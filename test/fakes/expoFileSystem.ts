/** Replaces expo-file-system in adapter tests. It throws where the native classes throw. */

export const storedFiles = new Map<string, Buffer>();
export const openHandles = new Set<object>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  storedFiles.clear();
  openHandles.clear();
  directories.clear();
}

const getParentUri = (uri: string): string => uri.slice(0, uri.lastIndexOf('/'));
const listFileUris = (uri: string): string[] => [...storedFiles.keys()].filter((key) => key.startsWith(`${uri}/`));

function readContent(uri: string): Buffer {
  const content = storedFiles.get(uri);
  if (content === undefined) throw new Error(`File ${uri} does not exist`);
  return content;
}

function writeContent(uri: string, content: Uint8Array | string): void {
  if (!new Directory(getParentUri(uri)).exists) throw new Error(`The directory of ${uri} does not exist`);
  storedFiles.set(uri, Buffer.from(content));
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(getParentUri(this.uri));
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return directories.has(this.uri) || listFileUris(this.uri).length > 0;
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    directories.add(this.uri);
  }

  list(): File[] {
    if (!this.exists) throw new Error(`Directory ${this.uri} does not exist`);
    return listFileUris(this.uri).map((uri) => new File(uri));
  }

  delete(): void {
    for (const file of this.list()) file.delete();
    directories.delete(this.uri);
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly uri: string) {
    readContent(uri);
    openHandles.add(this);
  }

  get size(): number {
    return readContent(this.uri).length;
  }

  /** Reads `offset` only after yielding, as a call on the native queue does. */
  async readBytes(byteCount: number): Promise<Uint8Array> {
    await Promise.resolve();
    return new Uint8Array(readContent(this.uri).subarray(this.offset, (this.offset += byteCount)));
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    writeContent(this.uri, Buffer.concat([readContent(this.uri), bytes]));
  }

  close(): void {
    openHandles.delete(this);
  }
}

export class File extends Entry {
  get exists(): boolean {
    return storedFiles.has(this.uri);
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`File ${this.uri} already exists`);
    writeContent(this.uri, '');
  }

  open(): FileHandle {
    return new FileHandle(this.uri);
  }

  delete(): void {
    readContent(this.uri);
    storedFiles.delete(this.uri);
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(readContent(this.uri));
  }

  async text(): Promise<string> {
    return readContent(this.uri).toString();
  }

  async write(content: Uint8Array | string): Promise<void> {
    writeContent(this.uri, content);
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    destination.create(options);
    writeContent(destination.uri, readContent(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
