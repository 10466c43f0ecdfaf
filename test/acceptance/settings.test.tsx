import { screen } from '@testing-library/react-native';
import { getSettings } from '../../src/database/settingsRepository';
import { NLM_ATTRIBUTION } from '../../src/domain/catalog/attribution';
import { createHousehold, openTab } from '../peopleScreens';
import { choosePickerValue, enterText, press } from '../screenActions';

const openSettings = async () => openTab((await createHousehold()).services, 'Settings');

async function readSettings(app) {
  await app.waitUntilIdle();
  return app.services.database.read(getSettings);
}

async function saveLateThreshold(text) {
  await press(/^Late after/);
  await enterText('Minutes after a dose’s time', text);
  await press('Save');
}

describe('default times', () => {
  it('saves an evening time after midnight', async () => {
    const app = await openSettings();

    await press(/^Evening, /);
    await choosePickerValue('01:30');

    expect((await readSettings(app)).defaultTimes).toEqual({ morning: '08:00', afternoon: '13:00', evening: '01:30' });
  });

  it('refuses a time outside its period, and names the range', async () => {
    const app = await openSettings();

    await press(/^Morning, /);
    await choosePickerValue('12:00');

    expect(await screen.findByText(/Choose a time from 4:00 AM to 11:59 AM/)).toBeOnTheScreen();
    expect((await readSettings(app)).defaultTimes.morning).toBe('08:00');
  });

  it('shows a failed write beside the unchanged time', async () => {
    const app = await openSettings();
    app.services.failures.setSqlWritesFailing(true);

    await press(/^Morning, /);
    await choosePickerValue('07:00');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Morning, 8:00 AM' })).toBeOnTheScreen();
  });
});

describe('late threshold', () => {
  it.each([0, 240])('saves %d', async (minuteCount) => {
    const app = await openSettings();

    await saveLateThreshold(String(minuteCount));

    expect((await readSettings(app)).lateThresholdMinutes).toBe(minuteCount);
  });

  it.each(['241', '1.5', ' '])('refuses "%s"', async (text) => {
    const app = await openSettings();

    await saveLateThreshold(text);

    expect(await screen.findByText('Enter a whole number from 0 to 240.')).toBeOnTheScreen();
    expect((await readSettings(app)).lateThresholdMinutes).toBe(60);
  });
});

describe('About', () => {
  it('loads the catalog only when it opens', async () => {
    const { services } = await createHousehold();
    const getReleaseDate = jest.fn(async () => '2026-12-07');
    await openTab({ ...services, catalog: { ...services.catalog, getReleaseDate } }, 'Settings');
    expect(getReleaseDate).not.toHaveBeenCalled();

    await press('Disclaimer, privacy and sources');

    expect(await screen.findByText('Dec 7, 2026')).toBeOnTheScreen();
  });

  it('keeps the disclaimer and the attribution when the catalog cannot be read', async () => {
    const app = await openSettings();
    app.services.catalog.setFailing(true);

    await press('Disclaimer, privacy and sources');

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Always check a scan')).toBeOnTheScreen();
    expect(screen.getByText(NLM_ATTRIBUTION)).toBeOnTheScreen();
  });
});
