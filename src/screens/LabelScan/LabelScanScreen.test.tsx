import { screen } from '@testing-library/react-native';
import {
  CLEAR_LABEL,
  LEFT_HALF,
  listStoredPaths,
  openEntryMethod,
  saveEditor,
  scanLabel,
  takePhoto,
} from '../../../test/addMedicationScreens';
import { press } from '../../../test/screenActions';
import { listPhotos } from '../../database/photoRepository';

const CAMERA_REFUSED = 'The camera is off for this app';
const PHOTO_PATH = expect.stringMatching(/^photos\//);

const openScan = (prepare) => openEntryMethod('Scan label', prepare);
const setResponses = (responses) => (services) => Object.assign(services.responses, responses);
const listPhotoPaths = ({ services }) => services.files.listFiles('photos');

/** Opens Label Scan with a service method that waits until `proceed` is called. */
async function openDeferredScan(serviceName, methodName) {
  let proceed;
  const permit = new Promise((resolve) => (proceed = resolve));
  const app = await openScan((services) => {
    const method = services[serviceName][methodName];
    services[serviceName][methodName] = (...parameters) => permit.then(() => method(...parameters));
  });
  return { app, proceed };
}

describe('camera permission', () => {
  it('is not requested before the user takes a photo', async () => {
    const { services } = await openScan();

    expect(services.responses.cameraPermission).toBe('undetermined');
  });

  it('is explained after a refusal', async () => {
    await scanLabel(CLEAR_LABEL, setResponses({ cameraPermissionAnswer: 'denied' }));

    expect(screen.getByText(CAMERA_REFUSED)).toBeOnTheScreen();
  });

  describe('when blocked', () => {
    const openBlockedScan = () => openScan(setResponses({ cameraPermission: 'blocked' }));

    it('links to the settings', async () => {
      const { services } = await openBlockedScan();

      await press('Open settings');

      expect(services.recorded.links).toHaveLength(1);
    });

    it('is read again on return to the foreground', async () => {
      const { services, runEvent } = await openBlockedScan();
      await runEvent(() => services.setForeground(false));
      services.responses.cameraPermission = 'granted';

      await runEvent(() => services.setForeground(true));

      expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
    });

    it('still allows a photo from the library', async () => {
      await takePhoto(await openBlockedScan(), CLEAR_LABEL, 'Choose from library');

      expect(screen.getByRole('heading', { name: 'Check the scan' })).toBeOnTheScreen();
    });

    it('still allows manual entry', async () => {
      await openBlockedScan();

      await press('Enter manually');

      expect(await screen.findByRole('heading', { name: 'New medication' })).toBeOnTheScreen();
    });
  });
});

it('shows progress during recognition', async () => {
  const { app } = await openDeferredScan('textRecognizer', 'recognizeLines');

  await takePhoto(app, CLEAR_LABEL);

  expect(screen.getByText('Reading the label…')).toBeOnTheScreen();
});

it('opens one picker for two taps', async () => {
  const { app, proceed } = await openDeferredScan('photoPicker', 'pickPhoto');

  await press('Take a photo');
  await press('Choose from library');
  await app.runEvent(proceed);

  expect(app.services.recorded.photoSources).toEqual(['camera']);
});

describe.each([
  { title: 'No text found', lines: [] },
  { title: 'This doesn’t look like a medication label', lines: ['CORNER GROCERY', 'Bananas 1.89'] },
  { title: 'Too much text', lines: ['word '.repeat(5000)] },
  { title: 'The photo couldn’t be read', lines: [], prepare: ({ failures }) => failures.setRecognizerFailing(true) },
  { title: 'The photo didn’t come through', lines: [], prepare: ({ failures }) => failures.setFileWritesFailing(true) },
])('"$title"', ({ title, lines, prepare }) => {
  it('offers Retake and manual entry', async () => {
    await scanLabel(lines, prepare);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
  });

  it('leaves no file', async () => {
    expect(listStoredPaths(await scanLabel(lines, prepare))).toEqual([]);
  });
});

it('reads the new photo after Retake', async () => {
  await takePhoto(await scanLabel([]), CLEAR_LABEL, 'Retake');

  expect(screen.getByRole('heading', { name: 'Check the scan' })).toBeOnTheScreen();
});

describe('photo files', () => {
  it('do not remain after the camera is canceled', async () => {
    expect(listStoredPaths(await scanLabel(CLEAR_LABEL, setResponses({ photo: null })))).toEqual([]);
  });

  it('are replaced on Retake', async () => {
    const app = await scanLabel(CLEAR_LABEL);
    const [firstPath] = await listPhotoPaths(app);

    await takePhoto(app, CLEAR_LABEL, 'Retake');

    expect(await listPhotoPaths(app)).toEqual([expect.not.stringContaining(firstPath)]);
  });

  it('do not remain after Back', async () => {
    const app = await scanLabel(CLEAR_LABEL);

    await press('Back');
    await app.waitUntilIdle();

    expect(listStoredPaths(app)).toEqual([]);
  });

  it.each([
    ['photoPicker', 'pickPhoto'],
    ['textRecognizer', 'recognizeLines'],
  ])('do not remain after Back during %s.%s', async (serviceName, methodName) => {
    const { app, proceed } = await openDeferredScan(serviceName, methodName);
    await takePhoto(app, CLEAR_LABEL);

    await press('Back');
    await app.runEvent(proceed);

    expect(listStoredPaths(app)).toEqual([]);
  });

  it('do not include a further photo that added nothing', async () => {
    const app = await scanLabel(LEFT_HALF);
    const firstPaths = await listPhotoPaths(app);

    await takePhoto(app, [], 'Add another photo');

    expect(await listPhotoPaths(app)).toEqual(firstPaths);
  });

  it('are not kept by default', async () => {
    const app = await scanLabel(CLEAR_LABEL);

    await press('Continue');
    await app.waitUntilIdle();

    expect(await listPhotoPaths(app)).toEqual([]);
  });

  it('are saved with the medication when kept as the bottle photo', async () => {
    const app = await scanLabel(CLEAR_LABEL);
    await press('Keep as bottle photo', 'switch');
    await press('Continue');

    await saveEditor(app);

    expect(await app.services.database.read(listPhotos)).toMatchObject([{ kind: 'bottle', filePath: PHOTO_PATH }]);
    expect(listStoredPaths(app)).toEqual([PHOTO_PATH]);
  });

  it('do not remain when a kept photo is discarded in the editor', async () => {
    const app = await scanLabel(CLEAR_LABEL);
    await press('Keep as bottle photo', 'switch');
    await press('Continue');

    await press('Cancel');
    await press('Discard');
    await app.waitUntilIdle();

    expect(listStoredPaths(app)).toEqual([]);
  });
});
