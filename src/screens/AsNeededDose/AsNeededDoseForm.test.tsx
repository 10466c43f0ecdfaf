import { fireEvent, screen } from '@testing-library/react-native';
import { acceptDisclaimer, addMedication, addPerson, getDoses } from '../../../test/builders';
import { createPhoneServices, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/screenActions';
import { saveAsNeededDose } from '../../actions/doseActions';

/** Opens the app at 09:00 with an as-needed medication that has one dose, taken at 08:00. */
async function openApp() {
  const services = createPhoneServices({ now: '2027-02-01T08:00' });
  await acceptDisclaimer(services);
  const { id: medicationId } = await addMedication(services, await addPerson(services), {
    name: 'Acetaminophen',
    times: [],
    schedule: { pattern: { kind: 'asNeeded' } },
    asNeeded: { quantity: 1, maxDosesPer24Hours: null, minIntervalMinutes: null },
  });
  await saveAsNeededDose(services, {
    id: 'first',
    medicationId,
    quantity: 1,
    takenAt: services.clock.getNow(),
    note: '',
  });
  services.clock.setNow('2027-02-01T09:00');
  return { services, app: await renderApp(services) };
}

it.each([
  ['Log dose', /^Log a dose/],
  ['Delete dose', /Acetaminophen.*8:00\sAM/],
])('reverts a double tap on %s with Undo', async (buttonName, openerName) => {
  const { app, services } = await openApp();
  await press(openerName);
  const button = await screen.findByRole('button', { name: buttonName });

  fireEvent.press(button);
  fireEvent.press(button);
  await app.waitUntilIdle();
  await press('Undo');
  await app.waitUntilIdle();

  expect(await getDoses(services, '2027-02-01')).toMatchObject([{ id: 'first' }]);
});
