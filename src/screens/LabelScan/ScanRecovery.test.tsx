import { screen } from '@testing-library/react-native';
import {
  CLEAR_LABEL,
  getCandidate,
  LEFT_HALF,
  openEntryMethod,
  RIGHT_HALF,
  scanLabel,
  takePhoto,
} from '../../../test/addMedicationScreens';
import { press } from '../../../test/screenActions';

const spyOnPicker = ({ photoPicker }) => jest.spyOn(photoPicker, 'pickPhoto');

/** Opens the camera with the button `buttonName`, and restarts the app as Android does, with the photo pending. */
async function restartDuringCapture(app, buttonName) {
  const { photoPicker, responses } = app.services;
  photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  await takePhoto(app, CLEAR_LABEL, buttonName);
  responses.pendingPhoto = responses.photo;
  return app.restart();
}

it('returns to the scan with the photo that was being taken', async () => {
  await restartDuringCapture(await openEntryMethod('Scan label', spyOnPicker), 'Take a photo');

  expect(await screen.findByRole('checkbox', { name: /^Name, Metformin ER/ })).toBeChecked();
});

it('merges the recovered photo with the earlier one, whose file the start-up cleanup keeps', async () => {
  const app = await scanLabel(LEFT_HALF, spyOnPicker);
  jest
    .spyOn(app.services.textRecognizer, 'recognizeLines')
    .mockResolvedValueOnce(LEFT_HALF.map((text) => ({ text, frame: null })))
    .mockResolvedValueOnce(RIGHT_HALF.map((text) => ({ text, frame: null })));

  const { services } = await restartDuringCapture(app, 'Add another photo');

  expect(getCandidate(/^Schedule/)).toBeChecked();
  expect(await services.files.listFiles('photos')).toHaveLength(2);
});

it('does not reopen a scan that the user has left', async () => {
  const app = await scanLabel(CLEAR_LABEL);
  await press('Back');

  await app.restart();

  expect(screen.queryByRole('heading', { name: 'Check the scan' })).toBeNull();
});
