import { addPerson } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { buildNewValues } from '../../test/editorBuilders';
import { listDraftPhotoPaths, recoverMedicationDraft, writeMedicationDraft } from './medicationDraft';

const PHOTO = { filePath: 'photos/bottle.jpg', kind: 'bottle' };
const PENDING_PHOTO = { filePath: 'photos/pending.jpg', kind: 'pill' };

async function createServicesWithDraft({ values, ...draftFields } = {}) {
  const services = createTestServices();
  const personId = await addPerson(services);
  await services.files.writeFile(PHOTO.filePath, 'JPEG');
  const draftValues = buildNewValues({ photos: [PHOTO], ...values });
  const draft = { personId, medicationId: 'medication', isNew: true, values: draftValues, ...draftFields };
  await writeMedicationDraft(services.files, draft);
  return { services, draft };
}

describe('recoverMedicationDraft', () => {
  it('returns the draft as it was typed', async () => {
    const { services, draft } = await createServicesWithDraft({ values: { slots: [{ quantity: '1/' }] } });

    expect(await recoverMedicationDraft(services)).toEqual(draft);
  });

  it('adds the photo that was taken while the activity was destroyed', async () => {
    const { services } = await createServicesWithDraft({ values: { pendingPhoto: PENDING_PHOTO } });
    services.responses.pendingPhoto = Uint8Array.of(0xff, 0xd8);

    const { values } = await recoverMedicationDraft(services);

    expect(values).toMatchObject({ photos: [PHOTO, PENDING_PHOTO], pendingPhoto: null });
  });

  it('adds no photo when the camera was canceled', async () => {
    const { services } = await createServicesWithDraft({ values: { pendingPhoto: PENDING_PHOTO } });

    expect((await recoverMedicationDraft(services)).values.photos).toEqual([PHOTO]);
  });

  it.each([
    ['person', { personId: 'deleted' }],
    ['medication', { isNew: false }],
  ])('deletes the draft and its photos when its %s is gone', async (_, draftFields) => {
    const { services } = await createServicesWithDraft(draftFields);

    expect(await recoverMedicationDraft(services)).toBeNull();
    expect(services.files.contents.size).toBe(0);
  });

  it.each(['{"personId":', '{"values":{}}'])('deletes the unreadable draft %s', async (content) => {
    const { services } = await createServicesWithDraft();
    const [draftPath] = await services.files.listFiles('drafts');
    await services.files.writeFile(draftPath, content);

    expect(await recoverMedicationDraft(services)).toBeNull();
    expect(await services.files.listFiles('drafts')).toEqual([]);
  });
});

describe('listDraftPhotoPaths', () => {
  it('includes the photo that is being taken', async () => {
    const { services } = await createServicesWithDraft({ values: { pendingPhoto: PENDING_PHOTO } });

    expect(await listDraftPhotoPaths(services.files)).toEqual([PHOTO.filePath, PENDING_PHOTO.filePath]);
  });

  it('is empty without a draft', async () => {
    expect(await listDraftPhotoPaths(createTestServices().files)).toEqual([]);
  });
});
