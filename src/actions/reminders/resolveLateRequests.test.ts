import { addMedication, addPerson, getDoses } from '../../../test/builders';
import { restartServices } from '../../../test/createTestServices';
import { createReminderServices, takeResponse } from '../../../test/reminders';
import { logDoses } from '../doseActions';
import { updateSettings } from '../updateSettings';
import { handleBackgroundResponse } from './handleBackgroundResponse';
import { syncReminders } from './syncReminders';

const TITLE = 'Time for Lisinopril — Mom';

let services;
let personId;
let titles;

/** The stand-in delivers an inexact alarm an hour late, so the 08:00 reminder is still pending at 08:10. */
async function setUp(options) {
  ({ services, personId } = await createReminderServices({ platform: 'android' }));
  services.notificationSystem.setPermissions({ canScheduleExactAlarms: false });
  await updateSettings(services, { followUpMinutes: 0 });
  await addMedication(services, personId, options);
  await syncReminders(services);
  services.clock.setNow('2027-01-14T08:10');
  titles = [];
  services.notificationSystem.subscribeToDeliveries(({ title }) => titles.push(title));
}

async function startApp() {
  services = restartServices(services);
  await syncReminders(services);
}

describe.each([
  ['repeat', {}],
  ['one-shot', { schedule: { end: { kind: 'doses', doseCount: 3 } } }],
])('without exact alarms, a %s that is running late', (_, options) => {
  beforeEach(() => setUp(options));

  it('arrives once in spite of cold starts', async () => {
    await startApp();
    await startApp();
    services.clock.setNow('2027-01-14T12:00');

    expect(titles).toEqual([TITLE]);
  });

  it('arrives once in spite of another person’s edit', async () => {
    await addMedication(services, await addPerson(services, { name: 'Leo' }), { times: ['20:00'] });
    await syncReminders(services);
    services.clock.setNow('2027-01-14T12:00');

    expect(titles).toEqual([TITLE]);
  });

  it('does not arrive after its dose is logged', async () => {
    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });
    await syncReminders(services);
    services.clock.setNow('2027-01-14T12:00');

    expect(titles).toEqual([]);
  });

  it.each([
    ['names are hidden', { areNamesHidden: true }],
    ['reminders are turned off', { areRemindersOn: false }],
  ])('does not arrive after %s', async (__, settings) => {
    await updateSettings(services, settings);
    await syncReminders(services);
    services.clock.setNow('2027-01-14T12:00');

    expect(titles).not.toContain(TITLE);
  });

  it('does not arrive again right after Snooze', async () => {
    await startApp();
    const response = takeResponse(services, 'snooze');
    services = restartServices(services);

    await handleBackgroundResponse(services, response);

    expect(titles).toEqual([TITLE]);
  });
});
