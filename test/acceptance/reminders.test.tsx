import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { logDoses } from '../../src/actions/doseActions';
import { updateSettings } from '../../src/actions/updateSettings';
import { getDoseStatus } from '../../src/domain/dose/dose';
import { addMedication, editMedication, getDoses } from '../builders';
import { collectDeliveries, createReminderServices, listDoseTimes, respondToOldest } from '../reminders';
import { renderApp } from '../renderApp';
import { press } from '../screenActions';

let services;
let personId;
let medication;
let app;

async function setUp({ now = '2027-01-14T07:00', permissions = {}, ...options } = {}) {
  ({ services, personId } = await createReminderServices({ platform: Platform.OS, now }));
  services.notificationSystem.setPermissions(permissions);
  medication = await addMedication(services, personId, options);
}

async function startApp(options) {
  await setUp(options);
  app = await renderApp(services);
}

const respond = (action) => app.runEvent(() => respondToOldest(services, action));
const listStatuses = async (from = '2027-01-14', to = from) => (await getDoses(services, from, to)).map(getDoseStatus);
const findCard = (state) => screen.findByRole('button', { name: new RegExp(`^Lisinopril.*, ${state}`) });
const listTitles = () => services.notificationSystem.listDelivered().map(({ title }) => title);

async function collectWhileOpen(until) {
  let deliveries;
  await app.runEvent(() => (deliveries = collectDeliveries(services, until)));
  return deliveries;
}

describe('acceptance check 6: reminder tap', () => {
  it('delivers the reminder of a slot 2 minutes ahead, and a tap opens that dose', async () => {
    await startApp({ now: '2027-01-14T07:58' });
    await press('People', 'tab');

    await app.setNow('2027-01-14T08:00');
    expect(listTitles()).toEqual(['Time for Lisinopril — Mom']);
    await respond('open');

    expect(await findCard('Due')).toBeOnTheScreen();
  });

  it('opens the day of the dose from a cold start', async () => {
    await startApp();

    await app.restart(() => {
      services.clock.setNow('2027-01-15T07:00');
      respondToOldest(services, 'open');
    });

    expect(await findCard('Overdue')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: permission denied', () => {
  beforeEach(() => startApp({ now: '2027-01-14T08:04', permissions: { notifications: 'denied' } }));

  it('shows a banner that links to settings', async () => {
    await press('Open settings');
    await app.waitUntilIdle();

    expect(services.recorded.links).toEqual(['app-settings:']);
  });

  it('still logs a dose', async () => {
    await press(/^Taken/);
    await app.waitUntilIdle();

    expect(await listStatuses()).toEqual(['taken']);
  });

  it('removes the banner when the user returns with notifications allowed', async () => {
    await screen.findByText('Notifications are off');
    services.notificationSystem.setPermissions({ notifications: 'granted' });

    await app.runEvent(() => services.setForeground(true));

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('Taken on the notification while the app is locked', () => {
  beforeEach(async () => {
    await setUp();
    await updateSettings(services, { isAppLockOn: true });
    services.responses.authenticationResult = 'canceled';
    app = await renderApp(services);
    await app.setNow('2027-01-14T08:05');
    await respond('taken');
  });

  it('logs the dose', async () => {
    expect(await listStatuses()).toEqual(['taken']);
  });

  it('shows no toast, which a screen reader would announce', () => {
    expect(screen.queryByText('Lisinopril logged as taken', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the toast after the unlock', async () => {
    services.responses.authenticationResult = 'success';

    await press('Unlock');

    expect(await screen.findByText('Lisinopril logged as taken')).toBeOnTheScreen();
  });
});

describe('Taken on the notification', () => {
  beforeEach(async () => {
    await startApp();
    await app.setNow('2027-01-14T08:05');
  });

  it('logs the dose and offers Undo', async () => {
    await respond('taken');
    expect(await listStatuses()).toEqual(['taken']);

    await press('Undo');
    await app.waitUntilIdle();

    expect(await listStatuses()).toEqual(['pending']);
  });

  it('says that a stale reminder changed nothing', async () => {
    await app.restart(async () => {
      respondToOldest(services, 'taken');
      await editMedication(services, medication.id, { strength: '20 mg' });
    });

    expect(await screen.findByText(/reminder is out of date/)).toBeOnTheScreen();
  });

  it('asks when the dose was taken after 12 hours', async () => {
    await app.setNow('2027-01-14T21:00');

    await respond('taken');

    expect(await screen.findByRole('button', { name: /^On time/ })).toBeOnTheScreen();
    expect(await listStatuses()).toEqual(['pending']);
  });

  it('is applied after the reload that a stale time zone needs', async () => {
    services.responses.isTimeZoneStale = true;
    await respond('taken');
    expect(services.recorded.reloadCount).toBeGreaterThan(0);
    expect(await listStatuses()).toEqual(['pending']);

    app = await app.restart(() => (services.responses.isTimeZoneStale = false));
    services = app.services;

    expect(await listStatuses()).toEqual(['taken']);
  });
});

it('clears the delivered notification and the follow-up when the dose is logged on Today', async () => {
  await startApp();
  await app.setNow('2027-01-14T08:05');

  await press(/^Taken/);
  await app.waitUntilIdle();
  await app.setNow('2027-01-14T09:00');

  expect(listTitles()).toEqual([]);
});

describe.each([
  ['America/Phoenix', 'America/Chicago', 'Now on Chicago time'],
  ['America/Chicago', 'America/Phoenix', 'Now on Phoenix time'],
])('case 3: a 21:00 dose and travel from %s to %s', (origin, destination, notice) => {
  let earlierDoses;

  beforeEach(async () => {
    setTimeZone(origin);
    await setUp({ now: '2027-01-14T12:00', times: ['21:00'], ageDayCount: 1 });
    await logDoses(services, await getDoses(services, '2027-01-13'), { status: 'missed' });
    earlierDoses = await getDoses(services, '2027-01-13');
    app = await renderApp(services);
    await app.runEvent(() => services.clock.setTimeZone(destination));
  });

  it('reminds once, at 21:00 local time', async () => {
    expect(listDoseTimes(await collectWhileOpen('2027-01-15T12:00'))).toEqual(['2027-01-14T21:00']);
  });

  it('logs that day’s dose with Taken and leaves history unchanged', async () => {
    await app.setNow('2027-01-14T21:05');
    await respond('taken');

    expect(await listStatuses('2027-01-14', '2027-01-15')).toEqual(['taken', 'pending']);
    expect(await getDoses(services, '2027-01-13')).toEqual(earlierDoses);
  });

  it('names the new zone on Today until the notice is dismissed', async () => {
    await screen.findByText(notice);

    await press('Dismiss');
    await app.waitUntilIdle();

    expect(screen.queryByText(notice)).toBeNull();
  });
});

it('case 6: shows a dose that fell due with the phone off as overdue, and keeps tomorrow’s reminder', async () => {
  await startApp({ now: '2027-01-14T07:30' });

  app = await app.restart(() => {
    services.notificationSystem.powerOff();
    services.clock.setNow('2027-01-14T09:01');
    services.notificationSystem.powerOn();
  });

  expect(await findCard('Overdue')).toBeOnTheScreen();
  expect(listDoseTimes(await collectWhileOpen('2027-01-15T12:00'))).toEqual(['2027-01-15T08:00']);
});

it('case 7: keeps one card and one snoozed notification across a restart', async () => {
  await startApp({ times: ['16:00'] });
  await app.setNow('2027-01-14T16:00');
  await respond('snooze');

  app = await app.restart();

  expect(await screen.findAllByRole('button', { name: /^Lisinopril.*, Mom/ })).toHaveLength(1);
  expect(listDoseTimes(await collectWhileOpen('2027-01-15T16:00'))).toEqual(['2027-01-14T16:10', '2027-01-15T16:00']);
});

it('reminds again after the clock is set back', async () => {
  await startApp();
  await app.setNow('2027-01-14T12:00');

  await app.setNow('2027-01-14T07:00');

  expect(listDoseTimes(await collectWhileOpen('2027-01-14T08:00'))).toEqual(['2027-01-14T08:00']);
});
