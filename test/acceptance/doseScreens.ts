import { screen } from '@testing-library/react-native';
import { logDoses } from '../../src/actions/doseActions';
import { acceptDisclaimer, addMedication, addPerson, getDoses } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';

/** Adds Mom and `medications` at 05:00 on Monday, February 1, then opens the app at `now`. */
export async function openApp(now, medications = [{}], prepare = async () => undefined) {
  const services = createPhoneServices({ now: '2027-02-01T05:00' });
  await acceptDisclaimer(services);
  const personId = await addPerson(services);
  const medicationIds = [];
  for (const options of medications) medicationIds.push((await addMedication(services, personId, options)).id);
  services.clock.setNow(now);
  await prepare(services, medicationIds);
  const app = await renderApp(services);
  async function getRecords(date = '2027-02-01') {
    await app.waitUntilIdle();
    return (await getDoses(services, date)).map(({ record }) => record);
  }
  return { app, services, getRecords };
}

export const findCard = (name) => screen.findByRole('button', { name });
export const logFirstDose = async (services) =>
  logDoses(services, (await getDoses(services, '2027-02-01')).slice(0, 1), { status: 'taken' });
