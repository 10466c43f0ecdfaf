// fflate reads an archive only whole or from its start, and checks no CRC. Reading the central directory here gives
// random access, and the declared sizes before anything is inflated. Offsets follow PKWARE's APPNOTE, section 4.3.
import { strFromU8 } from 'fflate';
import {
  createDamagedFileError,
  createForeignFileError,
  createTruncatedFileError,
} from '../../domain/backup/backupErrors';
import { checkLimit } from '../../domain/backup/limits';
import type { PickedFile } from '../../services/fileExchange';

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  byteCount: number;
  offset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD_BYTE_COUNT = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTE_COUNT = 0xffff;

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

function createDirectoryError(message: string): Error {
  return createDamagedFileError(message, 'Its list of files can’t be read.');
}

async function readExactRange(file: PickedFile, offset: number, byteCount: number): Promise<Uint8Array> {
  const bytes = offset + byteCount <= file.byteCount ? await file.readRange(offset, byteCount) : null;
  if (bytes?.length === byteCount) return bytes;
  throw createTruncatedFileError(`Cannot read ${byteCount} bytes at offset ${offset} of ${file.byteCount}`);
}

function findEndRecord(tail: Uint8Array): number | null {
  for (let offset = tail.length - END_RECORD.byteCount; offset >= 0; offset--) {
    if (tail[offset] === 0x50 && readInteger(tail, offset, 4) === END_RECORD.signature) return offset;
  }
  return null;
}

async function locateDirectory(file: PickedFile): Promise<DirectoryLocation> {
  const maxTailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tailByteCount = Math.min(file.byteCount, maxTailByteCount);
  const tail = await readExactRange(file, file.byteCount - tailByteCount, tailByteCount);
  const endOffset = findEndRecord(tail);
  if (endOffset === null) {
    const signature = readInteger(await readExactRange(file, 0, LOCAL_HEADER.byteCount), 0, 4);
    const createError = signature === LOCAL_HEADER.signature ? createTruncatedFileError : createForeignFileError;
    throw createError('The file has no end of central directory record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset >= 0 && readInteger(tail, locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const record = await readExactRange(file, readInteger(tail, locatorOffset + 8, 8), ZIP64_END_RECORD_BYTE_COUNT);
    return {
      entryCount: readInteger(record, 32, 8),
      byteCount: readInteger(record, 40, 8),
      offset: readInteger(record, 48, 8),
    };
  }
  return {
    entryCount: readInteger(tail, endOffset + 10, 2),
    byteCount: readInteger(tail, endOffset + 12, 4),
    offset: readInteger(tail, endOffset + 16, 4),
  };
}

/** Replaces each placeholder with its value from the Zip64 extra field. */
function applyZip64Values(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  let offset = 0;
  while (offset < extraFields.length && readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  const resolvedEntry = { ...entry };
  let valueOffset = offset + 4;
  for (const key of ['byteCount', 'compressedByteCount', 'headerOffset'] as const) {
    if (entry[key] !== ZIP64_PLACEHOLDER || valueOffset >= extraFields.length) continue;
    resolvedEntry[key] = readInteger(extraFields, valueOffset, 8);
    valueOffset += 8;
  }
  return resolvedEntry;
}

function parseDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (readInteger(directory, offset, 4) !== DIRECTORY_HEADER.signature) {
      throw createDirectoryError(`Central directory header ${entries.length} has no signature`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraOffset = pathOffset + readInteger(directory, offset + 28, 2);
    const commentOffset = extraOffset + readInteger(directory, offset + 30, 2);
    const entry = {
      path: strFromU8(directory.subarray(pathOffset, extraOffset)),
      isEncrypted: (readInteger(directory, offset + 8, 2) & 1) === 1,
      compressionMethod: readInteger(directory, offset + 10, 2),
      crc: readInteger(directory, offset + 16, 4),
      compressedByteCount: readInteger(directory, offset + 20, 4),
      byteCount: readInteger(directory, offset + 24, 4),
      headerOffset: readInteger(directory, offset + 42, 4),
    };
    entries.push(applyZip64Values(entry, directory.subarray(extraOffset, commentOffset)));
    offset = commentOffset + readInteger(directory, offset + 32, 2);
  }
  return entries;
}

export async function readZipDirectory(file: PickedFile): Promise<ZipEntry[]> {
  checkLimit('archiveByteCount', file.byteCount);
  if (file.byteCount === 0) throw createTruncatedFileError('The file is empty');
  if (file.byteCount < LOCAL_HEADER.byteCount) throw createForeignFileError(`The file has ${file.byteCount} bytes`);
  const { entryCount, byteCount, offset } = await locateDirectory(file);
  checkLimit('fileCount', entryCount);
  checkLimit('fileByteCount', byteCount);
  return parseDirectory(await readExactRange(file, offset, byteCount), entryCount);
}

export async function readCompressedBytes(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readExactRange(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  if (readInteger(header, 0, 4) !== LOCAL_HEADER.signature) {
    throw createDirectoryError(`The local header of ${entry.path} has no signature`);
  }
  const headerByteCount = LOCAL_HEADER.byteCount + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  return readExactRange(file, entry.headerOffset + headerByteCount, entry.compressedByteCount);
}
