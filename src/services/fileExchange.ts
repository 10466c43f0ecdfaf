import type { FilePath } from './fileStore';

export interface PickedFile {
  byteCount: number;
  /** Returns up to `byteCount` bytes from `offset`. */
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Releases the file and deletes any temporary copy. */
  close: () => Promise<void>;
}

export type SharedFileType = 'pdf' | 'csv' | 'zip';

/** Moves files into and out of the app through the system's sheets. */
export interface FileExchange {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. The system does not report whether the user shared or canceled. */
  shareFile: (path: FilePath, fileType: SharedFileType) => Promise<void>;
}
