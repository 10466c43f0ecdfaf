import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addMedication } from '../builders';
import { createReminderServices, listQuarterHours } from '../reminders';
import { renderApp } from '../renderApp';
import { press } from '../screenActions';

let services;
let personId;
let app;

beforeEach(async () => {
  ({ services, personId } = await createReminderServices({ platform: Platform.OS }));
  await addMedication(services, personId);
});

async function startApp(permissions = {}) {
  services.notificationSystem.setPermissions(permissions);
  app = await renderApp(services);
}

const listTitles = () => services.notificationSystem.listDelivered().map(({ title }) => title);

it('shows a scheduling failure on Today until a retry succeeds', async () => {
  services.notificationSystem.setFailing(true);
  app = await renderApp(services);
  await screen.findByText('Some reminders couldn’t be set');
  services.notificationSystem.setFailing(false);

  await press('Try again');
  await app.waitUntilIdle();

  expect(screen.queryByText('Some reminders couldn’t be set')).toBeNull();
});

it('asks for notifications from the banner on Today', async () => {
  await startApp({ notifications: 'undetermined' });

  await press('Allow notifications');
  await app.waitUntilIdle();

  expect((await services.notifications.getPermissions()).notifications).toBe('granted');
});

if (Platform.OS === 'android') {
  it('warns that reminders can be late until exact alarms are allowed', async () => {
    await startApp({ canScheduleExactAlarms: false });
    await screen.findByText('Reminders can be late');

    await press('Allow exact alarms');
    await app.waitUntilIdle();

    expect(screen.queryByText('Reminders can be late')).toBeNull();
  });

  it('warns of a blocked channel', async () => {
    await startApp({ isChannelBlocked: true });

    expect(await screen.findByText('Reminders are blocked')).toBeOnTheScreen();
  });
} else {
  it('lists the doses that have no reminder when there are more times than the limit', async () => {
    await addMedication(services, personId, { times: ['23:45'], name: 'Melatonin' });
    const times = listQuarterHours(52);
    for (const index of [0, 20, 40]) await addMedication(services, personId, { times: times.slice(index, index + 20) });
    app = await renderApp(services);

    await press('See which doses');

    expect(await screen.findByText(/^Melatonin 10.mg · 1.tablet$/)).toBeOnTheScreen();
  });
}

describe('Settings', () => {
  beforeEach(async () => {
    await startApp();
    await press('Settings', 'tab');
  });

  it('cancels every reminder when the switch is turned off', async () => {
    await press('Reminders', 'switch');
    await app.waitUntilIdle();

    expect(services.notificationSystem.listPending()).toEqual([]);
  });

  it('applies a new follow-up time', async () => {
    await press(/^Follow-up/);
    await press('After 15 minutes', 'radio');
    await app.waitUntilIdle();

    await app.setNow('2027-01-14T08:15');

    expect(listTitles()).toEqual(['Time for Lisinopril — Mom', 'Not logged yet: Lisinopril — Mom']);
  });

  it('hides names in notifications', async () => {
    await press('Hide names in notifications', 'switch');
    await app.waitUntilIdle();
    await app.setNow('2027-01-14T08:00');

    expect(listTitles()).toEqual(['Time for 1 medication']);
  });

  it('lists the next reminder on Reminder check', async () => {
    await press('Reminder check');

    expect(await screen.findByText('Time for Lisinopril — Mom')).toBeOnTheScreen();
  });

  it('sends a test reminder from Reminder check', async () => {
    await press('Reminder check');
    await press('Send a test reminder');
    await app.waitUntilIdle();

    await app.setNow('2027-01-14T07:00:05');

    expect(listTitles()).toEqual(['This is a test reminder']);
  });
});
