import { addMedication, editMedication, getDoses } from '../../../test/builders';
import { restartServices } from '../../../test/createTestServices';
import { collectDeliveries, createReminderServices, listDoseTimes, syncAndCollect } from '../../../test/reminders';
import { logDoses } from '../doseActions';
import { deleteMedication, setMedicationFlags } from '../medicationActions';
import { savePerson } from '../personActions';
import { refillSupply } from '../supplyActions';
import { updateSettings } from '../updateSettings';
import { syncReminders } from './syncReminders';

let services;
let personId;
let medication;

async function setUp(platform, options) {
  ({ services, personId } = await createReminderServices({ platform }));
  medication = await addMedication(services, personId, options);
}

async function countSchedulingCalls(syncedServices) {
  const previousCount = services.notificationSystem.getSchedulingCallCount();
  await syncReminders(syncedServices);
  return services.notificationSystem.getSchedulingCallCount() - previousCount;
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => setUp(platform));

  it('makes no scheduling call when nothing changed', async () => {
    await syncReminders(services);

    expect(await countSchedulingCalls(services)).toBe(0);
  });

  it('keeps a scheduling failure in the status', async () => {
    services.notificationSystem.setFailing(true);

    expect((await syncReminders(services)).error).toBeInstanceOf(Error);
  });

  it('recovers at the next sync after a failure', async () => {
    services.notificationSystem.setFailing(true);
    await syncReminders(services);
    services.notificationSystem.setFailing(false);

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-14T08:00'))).toEqual(['2027-01-14T08:00']);
  });

  it('cancels a request with an old quantity that it cannot replace', async () => {
    await syncReminders(services);
    await editMedication(services, medication.id, { slots: [{ quantity: 2 }] });
    services.notificationSystem.setFailing(true);
    await syncReminders(services);

    expect(services.notificationSystem.listPending()).toEqual([]);
  });

  it('leaves the reminders alone when the database cannot be read', async () => {
    await syncReminders(services);
    services.failures.setSqlReadsFailing(true);

    expect(await countSchedulingCalls(services)).toBe(0);
  });

  it('schedules nothing while the time zone is stale', async () => {
    services.responses.isTimeZoneStale = true;

    expect(await countSchedulingCalls(services)).toBe(0);
  });

  it('dismisses the delivered notification of a logged dose', async () => {
    await syncAndCollect(services, '2027-01-14T08:40');
    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });
    await syncReminders(services);

    expect(services.notificationSystem.listDelivered()).toEqual([]);
  });

  it('dismisses the delivered notification of a deleted medication', async () => {
    await syncAndCollect(services, '2027-01-14T08:10');
    await deleteMedication(services, medication.id);
    await syncReminders(services);

    expect(services.notificationSystem.listDelivered()).toEqual([]);
  });

  it('keeps the delivered notification of an unlogged dose', async () => {
    await syncAndCollect(services, '2027-01-14T08:10');
    await syncReminders(services);

    expect(services.notificationSystem.listDelivered()).toHaveLength(1);
  });
});

describe('a cold start', () => {
  it('makes no scheduling call on iOS', async () => {
    await setUp('ios');
    await syncReminders(services);

    expect(await countSchedulingCalls(restartServices(services))).toBe(0);
  });

  it('restores the Android alarms that a force stop removed', async () => {
    await setUp('android');
    await syncReminders(services);
    services.notificationSystem.forceStop();

    expect(listDoseTimes(await syncAndCollect(restartServices(services), '2027-01-14T08:00'))).toEqual([
      '2027-01-14T08:00',
    ]);
  });
});

it('makes Android alarms exact once the access is granted', async () => {
  await setUp('android');
  services.notificationSystem.setPermissions({ canScheduleExactAlarms: false });
  await syncReminders(services);
  services.notificationSystem.setPermissions({ canScheduleExactAlarms: true });

  expect(listDoseTimes(await syncAndCollect(services, '2027-01-14T08:00'))).toEqual(['2027-01-14T08:00']);
});

it('lets simultaneous calls share one sync', async () => {
  await setUp('ios');
  const listPending = jest.spyOn(services.notifications, 'listPending');

  await Promise.all([syncReminders(services), syncReminders(services), syncReminders(services)]);

  expect(listPending).toHaveBeenCalledTimes(1);
});

describe('follow-ups', () => {
  beforeEach(() => setUp('ios'));

  it('name only the unlogged doses', async () => {
    await addMedication(services, personId, { name: 'Aspirin', strength: '81 mg' });
    await syncAndCollect(services, '2027-01-14T08:05');
    const [aspirinDose] = await getDoses(services, '2027-01-14');
    await logDoses(services, [aspirinDose], { status: 'taken' });

    expect(await syncAndCollect(services, '2027-01-14T12:00')).toMatchObject([
      {
        at: '2027-01-14T08:30',
        title: 'Not logged yet: Lisinopril — Mom',
        body: 'Lisinopril 10 mg · 1 tablet\nDue at 8:00 AM',
      },
    ]);
  });

  it('can be turned off', async () => {
    await updateSettings(services, { followUpMinutes: 0 });

    expect(await syncAndCollect(services, '2027-01-14T12:00')).toHaveLength(1);
  });
});

describe('switches', () => {
  const person = { name: 'Mom', color: '#7C5CC4', birthYear: null, allergies: '' };

  it.each([
    ['everyone', () => updateSettings(services, { areRemindersOn: false })],
    ['the person', () => savePerson(services, personId, { ...person, areRemindersOn: false })],
    ['the medication', () => setMedicationFlags(services, medication.id, { areRemindersOn: false })],
  ])('leave nothing pending when reminders are off for %s', async (_, turnOff) => {
    await setUp('ios', { supplyCount: 3 });
    await syncReminders(services);
    await turnOff();
    await syncReminders(services);

    expect(services.notificationSystem.listPending()).toEqual([]);
  });
});

describe('hidden names', () => {
  beforeEach(async () => {
    const schedule = { end: { kind: 'days', dayCount: 90 } };
    await setUp('ios', { supplyCount: 3, times: ['08:00', '12:00', '20:00'], schedule });
    await syncAndCollect(services, '2027-01-14T08:05');
    await updateSettings(services, { areNamesHidden: true });
    await syncReminders(services);
  });

  it('appear in no pending or delivered notification', () => {
    expect(JSON.stringify(services.notificationSystem.getState())).not.toMatch(/Mom|Lisinopril|10.mg/);
  });

  it('leave every kind of notification scheduled', () => {
    const kinds = services.notificationSystem.listPending().map(({ identifier }) => identifier.split('/')[0]);

    expect(new Set(kinds)).toEqual(new Set(['dose', 'check', 'followUp', 'supply', 'coverage']));
  });

  it('remove Taken, since the user cannot read what it would log', () => {
    expect(services.notificationSystem.listPending().filter(({ hasDoseActions }) => hasDoseActions)).toEqual([]);
  });
});

describe('the low-supply notice', () => {
  const listNotices = (deliveries) => deliveries.filter(({ title }) => title.includes('running low'));

  it('comes 7 days before the run-out date', async () => {
    await setUp('ios', { supplyCount: 20 });

    expect(listNotices(await syncAndCollect(services, '2027-03-01T00:00'))).toMatchObject([
      {
        at: '2027-01-26T10:00',
        title: 'Lisinopril is running low — Mom',
        body: 'The supply runs out around Tue, Feb 2.',
      },
    ]);
  });

  it('comes once, however often the app is opened', async () => {
    await setUp('android', { supplyCount: 3 });
    const deliveries = [];
    for (const day of [14, 15, 16, 17])
      deliveries.push(...(await syncAndCollect(restartServices(services), `2027-01-${day}T11:00`)));

    expect(listNotices(deliveries)).toHaveLength(1);
  });

  it('comes again for the shortage after a refill', async () => {
    await setUp('ios', { supplyCount: 3 });
    await syncAndCollect(services, '2027-01-14T11:00');
    await refillSupply(services, medication.id, 30);

    expect(listNotices(await syncAndCollect(services, '2027-03-01T00:00'))).toHaveLength(1);
  });

  it('does not come again after a refill that leaves the supply low', async () => {
    await setUp('ios', { supplyCount: 3 });
    await syncAndCollect(services, '2027-01-14T11:00');
    await refillSupply(services, medication.id, 1);

    expect(listNotices(await syncAndCollect(services, '2027-03-01T00:00'))).toEqual([]);
  });

  it('still comes when notifications are allowed only later', async () => {
    await setUp('ios', { supplyCount: 3 });
    services.notificationSystem.setPermissions({ notifications: 'denied' });
    await syncReminders(services);
    collectDeliveries(services, '2027-01-14T11:00');
    services.notificationSystem.setPermissions({ notifications: 'granted' });

    expect(listNotices(await syncAndCollect(services, '2027-01-15T11:00'))).toHaveLength(1);
  });

  it('does not come when the supply outlasts the course', async () => {
    await setUp('ios', { supplyCount: 5, schedule: { end: { kind: 'days', dayCount: 5 } } });

    expect(listNotices(await syncAndCollect(services, '2027-03-01T00:00'))).toEqual([]);
  });
});
