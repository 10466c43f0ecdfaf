import { Mutex } from 'async-mutex';
import { File, FileMode } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange, PickedFile, SharedFileType } from '../services/fileExchange';
import { deleteIfExists, getStoredFile } from './storedFiles';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** iOS hands over a temporary copy. Android hands over the user's own document, which must never be deleted. */
function deleteTemporaryCopy(file: File): void {
  if (Platform.OS === 'ios') deleteIfExists(file);
}

function openPickedFile(file: File): PickedFile {
  const handle = file.open(FileMode.ReadOnly);
  // The handle has a single offset, so reads must not overlap.
  const mutex = new Mutex();
  return {
    byteCount: handle.size ?? 0,
    readRange: (offset, byteCount) =>
      mutex.runExclusive(() => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    close: () =>
      mutex.runExclusive(() => {
        handle.close();
        deleteTemporaryCopy(file);
      }),
  };
}

export const fileExchange: FileExchange = {
  async pickFile() {
    // Any type is accepted, so that a renamed backup can be picked.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (canceled) return null;
    try {
      return openPickedFile(file);
    } catch (error) {
      deleteTemporaryCopy(file);
      throw error;
    }
  },
  shareFile: async (path, fileType) => shareAsync(getStoredFile(path).uri, SHARING_OPTIONS[fileType]),
};
