import { addDraft, addPhotoFile, addSmallHousehold } from '../../test/backupBuilders';
import { createTestServices } from '../../test/createTestServices';
import { removeStaleFiles } from './removeStaleFiles';
import { writeScanDraft } from './scanDraft';

let services;

beforeEach(() => {
  services = createTestServices();
});

const getPaths = (photos) => photos.map(({ filePath }) => filePath);

it('removes old exports and orphaned photos, and keeps saved photos', async () => {
  const { photos } = await addSmallHousehold(services);
  await addPhotoFile(services);
  await services.files.writeFile('exports/report.pdf', 'x');

  await removeStaleFiles(services);

  expect([...services.files.contents.keys()]).toEqual(getPaths(photos));
});

it("keeps the draft's photos", async () => {
  const [photo, pendingPhoto] = [await addPhotoFile(services), await addPhotoFile(services)];
  await addDraft(services, { photos: [photo], pendingPhoto });

  await removeStaleFiles(services);

  expect(await services.files.listFiles('photos')).toEqual(getPaths([photo, pendingPhoto]));
});

it("keeps an open scan's photos", async () => {
  const pendingPhoto = await addPhotoFile(services);
  await writeScanDraft(services.files, { personId: 'person', source: 'camera', photos: [], pendingPhoto });

  await removeStaleFiles(services);

  expect(await services.files.listFiles('photos')).toEqual([pendingPhoto.filePath]);
});

it('keeps a photo that is added while it runs', async () => {
  await addPhotoFile(services, 'orphan');

  const [, photo] = await Promise.all([removeStaleFiles(services), addPhotoFile(services)]);

  expect(await services.files.listFiles('photos')).toEqual([photo.filePath]);
});

it("leaves the libraries' caches, which hold the camera's pending result", async () => {
  const clearCache = jest.spyOn(services.files, 'clearCache');
  await services.files.writeFile('exports/report.pdf', 'x');

  await removeStaleFiles(services);

  expect(clearCache).not.toHaveBeenCalled();
});

it('removes no photo when the database cannot be opened', async () => {
  const photo = await addPhotoFile(services);
  services.failures.setDatabaseOpenFailing(true);

  await expect(removeStaleFiles(services)).rejects.toThrow('Injected failure');

  expect(await services.files.listFiles('photos')).toEqual([photo.filePath]);
});
