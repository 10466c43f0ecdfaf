import { screen } from '@testing-library/react-native';
import { listMedications } from '../src/database/medicationRepository';
import { createHousehold, openProfile } from './peopleScreens';
import { press } from './screenActions';

export const CLEAR_LABEL = [
  'MAPLE STREET PHARMACY',
  'Rx# 4821937',
  'METFORMIN ER 500 MG TABLET',
  'TAKE 1 TABLET BY MOUTH TWICE DAILY WITH MEALS',
  'QTY: 60',
];
export const LEFT_HALF = ['Rx# 4821937', 'METFORMIN ER 500 MG TABLET', 'TAKE 1 TABLET BY MOUTH TWI', 'QTY: 60'];
export const RIGHT_HALF = ['ER 500 MG TABLET', 'TABLET BY MOUTH TWICE DAILY WITH MEALS'];

/** Runs `prepare(services, personId)` and presses the chooser's button `method` for Mom. */
export async function openEntryMethod(method, prepare = () => {}) {
  const { services, personId } = await createHousehold();
  services.notificationSystem.setPermissions({ canScheduleExactAlarms: true });
  await prepare(services, personId);
  const app = await openProfile(services);
  await press('Add medication');
  await press(method);
  await app.waitUntilIdle();
  return app;
}

/** Presses the button that opens the camera or the library. The photo is recognized as `lines`. */
export async function takePhoto(app, lines, buttonName = 'Take a photo') {
  app.services.responses.recognizedLines = lines;
  await press(buttonName);
  await app.waitUntilIdle();
}

export async function scanLabel(lines, prepare) {
  const app = await openEntryMethod('Scan label', prepare);
  await takePhoto(app, lines);
  return app;
}

export const getCandidate = (name) => screen.getByRole('checkbox', { name });

export const listStoredPaths = ({ services }) => [...services.files.contents.keys()];

/** Saves the open editor and returns the household's only medication. */
export async function saveEditor(app) {
  await press('Save');
  // The Jest presets have 200% text, at which the schedule is confirmed in a dialog.
  await screen.findByText('Check the schedule');
  await press('Save');
  await app.waitUntilIdle();
  const [medication] = await app.services.database.read((sql) => listMedications(sql));
  return medication;
}
