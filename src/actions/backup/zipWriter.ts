import { Zip, ZipDeflate } from 'fflate';
import { checkLimit } from '../../domain/backup/limits';
import { sumBy } from '../../domain/collections';
import type { Instant } from '../../domain/time/instant';
import type { FileWriter } from '../../services/fileStore';

export interface ZipWriter {
  /** Level 0 copies the bytes, and level 1 is the fastest that compresses. */
  addFile: (path: string, bytes: Uint8Array, level: 0 | 1) => Promise<void>;
  /** Writes the central directory. */
  finish: () => Promise<void>;
}

const INPUT_CHUNK_BYTE_COUNT = 32_768;

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Holds one file in memory at a time, and awaits `afterChunk` between the chunks that it compresses. */
export function createZipWriter(output: FileWriter, modifiedAt: Instant, afterChunk: () => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let inputByteCount = 0;
  let outputByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    outputByteCount += bytes.length;
    checkLimit('archiveByteCount', Math.max(inputByteCount, outputByteCount));
    await output.write(bytes);
  }

  return {
    async addFile(path, bytes, level) {
      checkLimit('fileByteCount', bytes.length);
      inputByteCount += bytes.length;
      // Some readers reject the stored method in a streamed archive, so level 0 also uses the deflate method.
      const file = new ZipDeflate(path, { level });
      file.mtime = modifiedAt;
      zip.add(file);
      for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
        file.push(bytes.subarray(offset, offset + INPUT_CHUNK_BYTE_COUNT));
        await afterChunk();
      }
      file.push(new Uint8Array(0), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
