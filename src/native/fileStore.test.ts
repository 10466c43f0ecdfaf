import { openHandles, resetFileSystem, storedFiles } from '../../test/fakes/expoFileSystem';
import { fileStore } from './fileStore';

jest.mock('expo-file-system', () => require('../../test/fakes/expoFileSystem'));

beforeEach(resetFileSystem);

it.each([
  ['photos/a.jpg', 'file:///documents/photos/a.jpg'],
  ['drafts/a.json', 'file:///documents/drafts/a.json'],
  ['exports/a.pdf', 'file:///cache/exports/a.pdf'],
])('stores %s at %s', (path, expectedUri) => {
  expect(fileStore.getUri(path)).toBe(expectedUri);
});

it('rejects a path that leaves its directory', async () => {
  await expect(fileStore.writeFile('photos/../a.jpg', '')).rejects.toThrow('".." segment');
});

it('replaces an existing file', async () => {
  await fileStore.writeFile('drafts/a.json', 'first');
  await fileStore.writeFile('drafts/a.json', 'second');

  expect(await fileStore.readText('drafts/a.json')).toBe('second');
});

it('writes chunks over an existing file and releases the handle', async () => {
  await fileStore.writeFile('exports/a.zip', 'earlier content');

  const writer = await fileStore.openWriter('exports/a.zip');
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  expect(await fileStore.readBytes('exports/a.zip')).toEqual(Uint8Array.of(1, 2, 3));
  expect(openHandles.size).toBe(0);
});

it('lists files by relative path', async () => {
  await fileStore.writeFile('photos/a.jpg', '');

  expect(await fileStore.listFiles('photos')).toEqual(['photos/a.jpg']);
});

it('lists nothing for a directory that does not exist', async () => {
  expect(await fileStore.listFiles('photos')).toEqual([]);
});

it('deletes a file, and ignores a second deletion', async () => {
  await fileStore.writeFile('photos/a.jpg', '');

  await fileStore.deleteFile('photos/a.jpg');
  await fileStore.deleteFile('photos/a.jpg');

  expect(storedFiles.size).toBe(0);
});

it('clears exports and library output, and keeps photos and fonts', async () => {
  const keptUris = ['file:///documents/photos/a.jpg', 'file:///cache/ExponentAsset-1.ttf'];
  const clearedUris = ['exports', 'Print', 'ImagePicker', 'ImageManipulator'].map((name) => `file:///cache/${name}/a`);
  for (const uri of [...keptUris, ...clearedUris]) storedFiles.set(uri, Buffer.from(''));

  await fileStore.clearCache();

  expect([...storedFiles.keys()]).toEqual(keptUris);
});
