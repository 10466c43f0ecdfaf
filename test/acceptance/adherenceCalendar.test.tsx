import { screen } from '@testing-library/react-native';
import { logDoses, saveAsNeededDose } from '../../src/actions/doseActions';
import { acceptDisclaimer, addMedication, addPerson, getDoses } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';
import { press } from '../screenActions';

async function openMedication(options, addRecords = async () => {}) {
  const services = createPhoneServices({ now: '2027-01-14T08:04' });
  await acceptDisclaimer(services);
  const medication = await addMedication(services, await addPerson(services), options);
  await addRecords(services, medication);
  const app = await renderApp(services);
  await press('People', 'tab');
  await press(/^Mom/);
  await press(/^Lisinopril/);
  await app.waitUntilIdle();
}

async function logFirstDoseOn(services, date) {
  const [dose] = await getDoses(services, date);
  await logDoses(services, [dose], { status: 'taken', takenAt: dose.scheduledAt });
}

it('counts the doses of the last 30 days only', async () => {
  await openMedication({ ageDayCount: 40 }, (services) => logFirstDoseOn(services, '2027-01-13'));

  expect(screen.getByRole('heading', { name: '1 of 30 doses taken in the last 30 days' })).toBeOnTheScreen();
});

it('describes a day with only some doses taken', async () => {
  await openMedication({ ageDayCount: 1, times: ['09:00', '14:00', '20:00'] }, (services) =>
    logFirstDoseOn(services, '2027-01-13'),
  );

  expect(screen.getByRole('img', { name: /Jan 13: 1 on time, 2 not logged/ })).toBeOnTheScreen();
});

it('counts as-needed doses without an adherence figure', async () => {
  const asNeeded = { quantity: 1, maxDosesPer24Hours: null, minIntervalMinutes: null };
  await openMedication({ slots: [], schedule: { pattern: { kind: 'asNeeded' } }, asNeeded }, (services, { id }) =>
    saveAsNeededDose(services, {
      id: 'dose',
      medicationId: id,
      quantity: 1,
      takenAt: services.clock.getNow(),
      note: '',
    }),
  );

  expect(screen.getByRole('heading', { name: '1 dose taken in the last 30 days' })).toBeOnTheScreen();
  expect(screen.queryByText(/come due/)).toBeNull();
});
