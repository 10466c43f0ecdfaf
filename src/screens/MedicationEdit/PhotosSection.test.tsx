import { screen } from '@testing-library/react-native';
import { renderEditor } from '../../../test/renderEditor';
import { press } from '../../../test/screenActions';
import { listDraftPhotoPaths } from '../../actions/medicationDraft';
import { listPhotos } from '../../database/photoRepository';

const BOTTLE_PHOTO = { filePath: 'photos/bottle.jpg', kind: 'bottle' };
const PILL_PHOTO = { filePath: 'photos/pill.jpg', kind: 'pill' };

const listFiles = ({ services }) => [...services.files.contents.keys()];
const renderNamedEditor = (options) => renderEditor({ prefill: { details: { name: 'Lisinopril' } }, ...options });
const writePhotos = (photos) => (services) =>
  Promise.all(photos.map(({ filePath }) => services.files.writeFile(filePath, 'JPEG')));
const renderWithStoredPhotos = (photos) => renderEditor({ prepare: writePhotos(photos), stored: { photos } });

async function addPhoto(editor, source = 'Take a photo') {
  await press('Add pill photo');
  await editor.pressAndWait(source);
}

async function discard(editor) {
  await press('Cancel');
  await editor.pressAndWait('Discard');
}

describe('adding a photo', () => {
  it.each([
    ['Take a photo', 'camera'],
    ['Choose from library', 'library'],
  ])('stores it with the medication after "%s"', async (option, source) => {
    const editor = await renderNamedEditor();

    await addPhoto(editor, option);
    await editor.save();

    expect(editor.services.recorded.photoSources).toEqual([source]);
    expect(await editor.services.database.read(listPhotos)).toMatchObject([
      { kind: 'pill', filePath: listFiles(editor)[0] },
    ]);
    expect(listFiles(editor)).toHaveLength(1);
  });

  it('is not offered beyond 4 photos', async () => {
    const editor = await renderWithStoredPhotos([
      BOTTLE_PHOTO,
      PILL_PHOTO,
      { filePath: 'photos/third.jpg', kind: 'pill' },
    ]);

    await addPhoto(editor);

    expect(screen.queryByRole('button', { name: /^Add .* photo$/ })).toBeNull();
  });

  it('writes the draft before the camera opens', async () => {
    const editor = await renderNamedEditor();
    let draftPaths, photoPath;
    editor.services.photoPicker.pickPhoto = async (_, outputPath) => {
      [draftPaths, photoPath] = [await listDraftPhotoPaths(editor.services.files), outputPath];
      return null;
    };

    await addPhoto(editor);

    expect(draftPaths).toEqual([photoPath]);
  });

  it('offers the settings when the camera is blocked', async () => {
    const editor = await renderNamedEditor({ responses: { cameraPermission: 'blocked' } });

    await addPhoto(editor);
    await editor.pressAndWait('Open settings');

    expect(editor.services.recorded).toMatchObject({ links: ['app-settings:'], photoSources: [] });
  });

  it('says so when the photo cannot be stored', async () => {
    const editor = await renderNamedEditor();
    editor.services.failures.setFileWritesFailing(true);

    await addPhoto(editor);

    expect(screen.getByText('The photo wasn’t added')).toBeOnTheScreen();
  });
});

describe('no file remains', () => {
  it('after the picker is canceled', async () => {
    const editor = await renderNamedEditor({ responses: { photo: null } });

    await addPhoto(editor);

    expect(listFiles(editor)).toEqual([]);
  });

  it('after a new photo is removed', async () => {
    const editor = await renderNamedEditor();
    await addPhoto(editor);

    await editor.pressAndWait(/^Remove pill photo/);
    await editor.pressAndWait('Cancel');

    expect(listFiles(editor)).toEqual([]);
  });

  it('after a failed save is abandoned', async () => {
    const editor = await renderNamedEditor();
    await addPhoto(editor);
    editor.services.failures.setSqlWritesFailing(true);
    await editor.save();
    await press('OK');

    await discard(editor);

    expect(listFiles(editor)).toEqual([]);
  });

  it('after a scan with its label photo is discarded', async () => {
    const prefill = { details: { isFromScan: true }, photos: [BOTTLE_PHOTO] };
    const editor = await renderEditor({ prepare: writePhotos([BOTTLE_PHOTO]), prefill });

    await discard(editor);

    expect(listFiles(editor)).toEqual([]);
  });

  it('after the removal of a stored photo is saved', async () => {
    const editor = await renderWithStoredPhotos([BOTTLE_PHOTO]);

    await press(/^Remove bottle photo/);
    await editor.save();

    expect(listFiles(editor)).toEqual([]);
  });
});

it('keeps a stored photo when its removal is discarded', async () => {
  const editor = await renderWithStoredPhotos([BOTTLE_PHOTO]);

  await editor.pressAndWait(/^Remove bottle photo/);
  await discard(editor);

  expect(listFiles(editor)).toEqual([BOTTLE_PHOTO.filePath]);
});

it('opens the viewer at the tapped photo and pages from there', async () => {
  await renderWithStoredPhotos([BOTTLE_PHOTO, PILL_PHOTO]);

  await press('Pill photo, 2 of 2');
  expect(await screen.findByRole('img', { name: 'Pill photo, 2 of 2' })).toBeOnTheScreen();

  await press('Previous photo');
  expect(screen.getByRole('img', { name: 'Bottle photo, 1 of 2' })).toBeOnTheScreen();
});
