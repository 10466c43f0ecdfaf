import { Inflate, ZipPassThrough } from 'fflate';
import { BackupError, createDamagedFileError, quoteText } from '../../domain/backup/backupErrors';
import { checkLimit } from '../../domain/backup/limits';
import type { PickedFile } from '../../services/fileExchange';
import { readCompressedBytes, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1032 times, so a chunk of an entry that understates its size yields at most 8.5 MB. */
const INPUT_CHUNK_BYTE_COUNT = 8192;

function checkEntry({ path, isEncrypted, compressionMethod, byteCount, compressedByteCount }: ZipEntry): void {
  checkLimit('fileByteCount', Math.max(byteCount, compressedByteCount));
  if (isEncrypted) {
    throw new BackupError(
      `${path} is encrypted`,
      'This file has a password',
      'Unzip it, zip it again without a password, then choose the new file.',
    );
  }
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError(
      `${path} has compression method ${compressionMethod}`,
      'This kind of zip file can’t be opened',
      'Unzip it, zip it again with your computer’s built-in tool, then choose the new file.',
    );
  }
}

function createContentError({ path }: ZipEntry, reason: string): BackupError {
  return createDamagedFileError(`${path} is corrupt: ${reason}`, `The file ${quoteText(path)} in it can’t be read.`);
}

/** Returns the entry's content after checking its size and CRC-32. Awaits `afterChunk` between chunks. */
export async function extractZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  afterChunk?: () => Promise<void>,
): Promise<Uint8Array> {
  checkEntry(entry);
  const input = await readCompressedBytes(file, entry);
  const output = new Uint8Array(entry.byteCount);
  // This stream is the only CRC-32 that fflate exports. It also counts the bytes.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;

  function appendOutput(chunk: Uint8Array): void {
    // Throws a RangeError once the content exceeds its declared size.
    output.set(chunk, checksum.size);
    checksum.push(chunk);
  }

  const decoder = entry.compressionMethod === DEFLATE_METHOD ? new Inflate(appendOutput) : { push: appendOutput };
  for (let offset = 0; offset < input.length; offset += INPUT_CHUNK_BYTE_COUNT) {
    const endOffset = offset + INPUT_CHUNK_BYTE_COUNT;
    try {
      decoder.push(input.subarray(offset, endOffset), endOffset >= input.length);
    } catch (error) {
      throw createContentError(entry, String(error));
    }
    await afterChunk?.();
  }
  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.byteCount || checksum.crc >>> 0 !== entry.crc) {
    throw createContentError(entry, 'its size or CRC-32 differs from the central directory');
  }
  return output;
}
