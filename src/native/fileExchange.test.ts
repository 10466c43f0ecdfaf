import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { File, openHandles, resetFileSystem, storedFiles } from '../../test/fakes/expoFileSystem';
import { fileExchange } from './fileExchange';

jest.mock('expo-file-system', () => require('../../test/fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = Platform.select({ ios: 'file:///tmp/Inbox/backup.zip', android: 'content://downloads/1' });

beforeEach(() => {
  resetFileSystem();
  storedFiles.set(PICKED_URI, Buffer.of(10, 11, 12, 13));
  File.pickFileAsync = jest.fn(async () => ({ canceled: false, result: new File(PICKED_URI) }));
});

it('offers files of every type', async () => {
  await fileExchange.pickFile();

  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
});

it('resolves with null when the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await fileExchange.pickFile()).toBeNull();
});

it('reports the size of the picked file', async () => {
  expect((await fileExchange.pickFile()).byteCount).toBe(4);
});

it('returns the requested range to each of two concurrent reads', async () => {
  const file = await fileExchange.pickFile();

  const ranges = await Promise.all([file.readRange(2, 8), file.readRange(0, 1)]);

  expect(ranges).toEqual([Uint8Array.of(12, 13), Uint8Array.of(10)]);
});

it('on close, deletes the iOS copy and keeps the Android original', async () => {
  await (await fileExchange.pickFile()).close();

  expect(openHandles.size).toBe(0);
  expect(storedFiles.has(PICKED_URI)).toBe(Platform.OS === 'android');
});

it.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['zip', 'application/zip', 'public.zip-archive'],
])('shares a %s file as %s', async (fileType, mimeType, UTI) => {
  await fileExchange.shareFile('exports/a', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/a', { mimeType, UTI });
});
