import type { PickedFile } from '../../src/services/fileExchange';

export function createPickedFile(bytes: Uint8Array): PickedFile {
  return {
    byteCount: bytes.length,
    readRange: (offset, byteCount) => Promise.resolve(bytes.slice(offset, offset + byteCount)),
    close: () => Promise.resolve(),
  };
}
