import { screen } from '@testing-library/react-native';
import { saveAsNeededDose } from '../../src/actions/doseActions';
import { parseLocalTime } from '../builders';
import { enterText, press } from '../screenActions';
import { openApp } from './doseScreens';

describe('an as-needed medication', () => {
  const ACETAMINOPHEN = {
    name: 'Acetaminophen',
    times: [],
    schedule: { pattern: { kind: 'asNeeded' } },
    asNeeded: { quantity: 1, maxDosesPer24Hours: 4, minIntervalMinutes: 240 },
  };

  async function logFourDoses(services, [medicationId]) {
    for (const time of ['10:00', '14:00', '18:00', '22:00']) {
      const takenAt = parseLocalTime(`2027-02-01T${time}`);
      await saveAsNeededDose(services, { id: time, medicationId, quantity: 1, takenAt, note: '' });
    }
  }

  it('counts the last 24 hours, not the calendar day (case 17)', async () => {
    const { app } = await openApp('2027-02-02T02:30', [ACETAMINOPHEN], logFourDoses);
    expect(await screen.findByText(/4 h 30 min ago 4 of 4 in the last 24 hours/)).toBeOnTheScreen();

    await app.setNow('2027-02-02T10:00');

    expect(await screen.findByText(/3 of 4 in the last 24 hours/)).toBeOnTheScreen();
  });

  it('records a fifth dose after a confirmation (case 17)', async () => {
    await openApp('2027-02-02T02:30', [ACETAMINOPHEN], logFourDoses);
    await press(/^Log a dose/);

    await press('Log dose');
    await screen.findByText(/5 doses in 24 hours/);
    await press('Log it anyway');

    expect(await screen.findByText(/5 of 4 in the last 24 hours/)).toBeOnTheScreen();
  });

  it('records the typed quantity and note', async () => {
    const { getRecords } = await openApp('2027-02-01T09:00', [ACETAMINOPHEN]);
    await press(/^Log a dose/);

    await enterText('Quantity', '1,5');
    await enterText('Note', 'Headache');
    await press('Log dose');

    expect(await getRecords()).toMatchObject([{ slotId: null, quantity: 1.5, note: 'Headache' }]);
  });
});
