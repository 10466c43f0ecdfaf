import { screen } from '@testing-library/react-native';
import { acceptDisclaimer, addMedication, addPerson } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';
import { press } from '../screenActions';

it('explains a database that cannot be opened, and opens it on Retry', async () => {
  const services = createPhoneServices();
  services.failures.setDatabaseOpenFailing(true);
  await renderApp(services);
  await screen.findByText('Your data couldn’t be opened');
  expect(services.recorded.isSplashScreenHidden).toBe(true);
  services.failures.setDatabaseOpenFailing(false);

  await press('Retry');

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer app', async () => {
  const services = createPhoneServices();
  const connection = await services.sqlStorage.open();
  await connection.execute('PRAGMA user_version = 99');
  connection.close();

  await renderApp(services);

  expect(await screen.findByText(/newer version of this app/)).toBeOnTheScreen();
});

it('offers a way back to Today after a screen crashes', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createPhoneServices();
  await acceptDisclaimer(services);
  await addMedication(services, await addPerson(services));
  const getLocale = jest.spyOn(services.device, 'getLocale').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await renderApp(services);
  await screen.findByText('Something went wrong');
  getLocale.mockRestore();

  await press('Retry');

  expect(await screen.findByRole('button', { name: /^Lisinopril.*, Mom/ })).toBeOnTheScreen();
  consoleError.mockRestore();
});
