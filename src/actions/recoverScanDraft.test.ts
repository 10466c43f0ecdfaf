import { addPerson } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { buildStoredEditor } from '../../test/editorBuilders';
import { writeMedicationDraft } from './medicationDraft';
import { recoverScanDraft } from './recoverScanDraft';
import { readScanDraft, writeScanDraft } from './scanDraft';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const earlierPhoto = { filePath: 'photos/earlier.jpg', kind: 'bottle', width: 800, height: 600 };
const pendingPhoto = { filePath: 'photos/pending.jpg', kind: 'bottle' };

async function createInterruptedScan(draft = {}) {
  const services = createTestServices();
  const personId = await addPerson(services);
  await writeScanDraft(services.files, { personId, source: 'camera', photos: [], pendingPhoto, ...draft });
  services.responses.pendingPhoto = JPEG_BYTES;
  return { services, personId };
}

it('appends the photo that was being taken to the earlier ones', async () => {
  const { services } = await createInterruptedScan({ photos: [earlierPhoto] });

  await recoverScanDraft(services);

  expect(await readScanDraft(services.files)).toMatchObject({
    photos: [earlierPhoto, pendingPhoto],
    pendingPhoto: null,
  });
});

it('keeps the earlier photos when the picker reports an error', async () => {
  const { services } = await createInterruptedScan({ photos: [earlierPhoto] });
  jest.spyOn(services.photoPicker, 'recoverPendingPhoto').mockRejectedValue(new Error('getPendingResultAsync failed'));

  expect((await recoverScanDraft(services)).photos).toEqual([earlierPhoto]);
});

it('deletes a draft without any photo', async () => {
  const { services } = await createInterruptedScan();
  services.responses.pendingPhoto = null;

  expect(await recoverScanDraft(services)).toBeNull();
  expect(services.files.contents.size).toBe(0);
});

it('deletes the draft and photo of a person who no longer exists', async () => {
  const { services } = await createInterruptedScan({ personId: 'deleted' });

  expect(await recoverScanDraft(services)).toBeNull();
  expect(services.files.contents.size).toBe(0);
});

it('leaves the pending result to a medication draft', async () => {
  const { services, personId } = await createInterruptedScan();
  const { values } = buildStoredEditor({});
  await writeMedicationDraft(services.files, { personId, medicationId: 'new', isNew: true, values });

  expect(await recoverScanDraft(services)).toBeNull();
  expect(services.responses.pendingPhoto).toBe(JPEG_BYTES);
});
