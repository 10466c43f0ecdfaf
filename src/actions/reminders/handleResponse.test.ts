import { addMedication, editMedication, getDoses } from '../../../test/builders';
import { restartServices } from '../../../test/createTestServices';
import {
  collectDeliveries,
  createReminderServices,
  listDoseTimes,
  syncAndCollect,
  takeResponse,
} from '../../../test/reminders';
import { getDoseStatus } from '../../domain/dose/dose';
import { logDoses, undoDoseChanges } from '../doseActions';
import { deleteMedication } from '../medicationActions';
import { handleBackgroundResponse } from './handleBackgroundResponse';
import { handleResponse } from './handleResponse';
import { syncReminders } from './syncReminders';

let services;
let personId;
let medication;

const listStatuses = async (from = '2027-01-14', to = from) => (await getDoses(services, from, to)).map(getDoseStatus);
const listTitles = () => services.notificationSystem.listDelivered().map(({ title }) => title);

async function setUp(options) {
  ({ services, personId } = await createReminderServices({ platform: 'android' }));
  medication = await addMedication(services, personId, options);
}

/** Lets the reminder arrive, and presses `action` at `now`. */
async function pressAt(now, action) {
  await syncAndCollect(services, now);
  return takeResponse(services, action);
}

describe('Taken', () => {
  beforeEach(() => setUp());

  it('logs the doses that the notification names', async () => {
    await addMedication(services, personId, { name: 'Aspirin' });

    await handleResponse(services, await pressAt('2027-01-14T08:05', 'taken'));

    expect(await listStatuses()).toEqual(['taken', 'taken']);
  });

  it('leaves the other notification of a person whose doses are split over two', async () => {
    await addMedication(services, personId, { name: 'Aspirin', schedule: { end: { kind: 'doses', doseCount: 3 } } });

    await handleBackgroundResponse(services, await pressAt('2027-01-14T08:05', 'taken'));

    const pendingDoses = (await getDoses(services, '2027-01-14')).filter((dose) => getDoseStatus(dose) === 'pending');
    expect(pendingDoses).toHaveLength(1);
    expect(listTitles()).toEqual([`Time for ${pendingDoses[0].name} — Mom`]);
  });

  it('does not log a dose that was added after the notification', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await addMedication(services, personId, { name: 'Aspirin' });

    await handleResponse(services, response);

    expect(await listStatuses()).toEqual(['pending', 'taken']);
  });

  it('is applied once when the task and the listener both receive it', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');

    const outcomes = await Promise.all([handleResponse(services, response), handleResponse(services, response)]);

    expect(outcomes.map(({ kind }) => kind)).toEqual(['logged', 'ignored']);
  });

  it('does not log again when it is replayed after Undo and a restart', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await undoDoseChanges(services, (await handleResponse(services, response)).changes);
    services = restartServices(services);

    await handleResponse(services, response);

    expect(await listStatuses()).toEqual(['pending']);
  });

  it('leaves a dose that was logged as missed', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'missed' });

    expect((await handleResponse(services, response)).kind).toBe('alreadyLogged');
    expect(await listStatuses()).toEqual(['missed']);
  });

  it.each([
    ['quantity', { slots: [{ quantity: 2 }] }],
    ['strength', { strength: '20 mg' }],
    ['name', { name: 'Losartan' }],
    ['time', { slots: [{ time: '10:00' }] }],
  ])('logs nothing after the %s was edited', async (_, edit) => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await editMedication(services, medication.id, edit);

    expect((await handleResponse(services, response)).kind).toBe('changed');
    expect(await listStatuses()).toEqual(['pending']);
  });

  it('reports a deleted medication as changed', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await deleteMedication(services, medication.id);

    expect((await handleResponse(services, response)).kind).toBe('changed');
  });

  it.each([
    ['2027-01-14T20:00', 'logged'],
    ['2027-01-14T20:01', 'askWhen'],
  ])('at %s, for the 08:00 dose, results in %s', async (now, kind) => {
    expect((await handleResponse(services, await pressAt(now, 'taken'))).kind).toBe(kind);
  });

  it('logs nothing when westward travel delivers the reminder hours early', async () => {
    await syncReminders(services);
    services.clock.setTimeZone('America/Los_Angeles');
    collectDeliveries(services, '2027-01-14T05:05');

    expect((await handleResponse(services, takeResponse(services, 'taken'))).kind).toBe('tooEarly');
  });

  it('can be pressed again after a failed write', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    services.failures.setSqlReadsFailing(true);
    await expect(handleResponse(services, response)).rejects.toThrow();
    services.failures.setSqlReadsFailing(false);

    expect((await handleResponse(services, response)).kind).toBe('logged');
  });

  it('can be pressed again after the process died before the log', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    const { database } = services;
    await new Promise((resolve) => {
      const stallForever = () => new Promise(() => resolve());
      const read = (operation) =>
        database.read((sql) =>
          operation({
            execute: (text, values) => (/schedule_slot/.test(text) ? stallForever() : sql.execute(text, values)),
          }),
        );
      void handleResponse({ ...services, database: { ...database, read } }, response);
    });
    services = restartServices(services);

    expect((await handleResponse(services, response)).kind).toBe('logged');
  });

  it.each(['', 'null', '{"version":2,"content":{"kind":"doses"}}'])('ignores the payload %p', async (payload) => {
    const response = { ...(await pressAt('2027-01-14T08:05', 'taken')), payload };

    expect((await handleResponse(services, response)).kind).toBe('ignored');
  });
});

describe('case 4: a 23:30 reminder answered at 00:20', () => {
  beforeEach(async () => {
    await setUp({ times: ['23:30'] });
    await handleBackgroundResponse(services, await pressAt('2027-01-15T00:20', 'taken'));
  });

  it('logs the earlier date’s dose only', async () => {
    expect(await listStatuses('2027-01-14', '2027-01-15')).toEqual(['taken', 'pending']);
  });

  it('keeps the next reminder', () => {
    expect(listDoseTimes(collectDeliveries(services, '2027-01-15T23:30'))).toEqual(['2027-01-15T23:30']);
  });
});

it('opens a dose after midnight on the previous displayed day', async () => {
  await setUp({ times: ['01:00'] });

  const { focus } = await handleResponse(services, await pressAt('2027-01-15T01:05', 'open'));

  expect(focus.date).toBe('2027-01-14');
});

describe('Snooze', () => {
  beforeEach(async () => {
    await setUp();
    await handleResponse(services, await pressAt('2027-01-14T08:05', 'snooze'));
  });

  it('reminds again after 10 minutes and counts the follow-up from then', async () => {
    expect(await syncAndCollect(services, '2027-01-14T12:00')).toMatchObject([
      { at: '2027-01-14T08:15', title: 'Time for Lisinopril — Mom' },
      { at: '2027-01-14T08:45', title: 'Not logged yet: Lisinopril — Mom' },
    ]);
  });

  it('is cleared, with its follow-up, by a log', async () => {
    await syncReminders(services);
    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });

    expect(await syncAndCollect(services, '2027-01-14T12:00')).toEqual([]);
  });

  it('lapses when the dose moves to a later time', async () => {
    await editMedication(services, medication.id, { slots: [{ time: '10:00' }] });

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-14T12:00'))).toEqual(['2027-01-14T10:00']);
  });
});

describe('with the Android app killed', () => {
  beforeEach(() => setUp());

  it('logs, removes the notification and cancels the follow-up', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    services = restartServices(services);

    await handleBackgroundResponse(services, response);
    services.clock.setNow('2027-01-14T12:00');

    expect(await listStatuses()).toEqual(['taken']);
    expect(listTitles()).toEqual([]);
  });

  it('says through a notification that a stale reminder changed nothing', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await editMedication(services, medication.id, { strength: '20 mg' });

    await handleBackgroundResponse(services, response);

    expect(listTitles()).toEqual(['Nothing was changed']);
  });

  it('says that only some doses were logged', async () => {
    await addMedication(services, personId, { name: 'Aspirin' });
    const response = await pressAt('2027-01-14T08:05', 'taken');
    await editMedication(services, medication.id, { strength: '20 mg' });

    await handleBackgroundResponse(services, response);

    expect(listTitles()).toEqual(['Some doses were not logged']);
  });

  it('asks when, after 12 hours, through a notification that opens the same dose', async () => {
    const response = await pressAt('2027-01-14T23:00', 'taken');
    await services.notifications.dismiss(services.notificationSystem.listDelivered()[1].identifier);
    await handleBackgroundResponse(services, response);

    const { focus } = await handleResponse(services, takeResponse(services, 'open'));

    const [dose] = await getDoses(services, '2027-01-14');
    expect(focus).toEqual({ date: '2027-01-14', doseIds: [dose.id], shouldAskWhen: true });
  });

  it('keeps the question about a reminder from three days ago', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    services.clock.setNow('2027-01-17T07:00');

    await handleBackgroundResponse(services, response);

    expect(listTitles()).toContain('When was it taken?');
  });

  it('keeps the question when one of its doses has changed', async () => {
    await addMedication(services, personId, { name: 'Aspirin' });
    const response = await pressAt('2027-01-14T23:00', 'taken');
    await deleteMedication(services, medication.id);

    await handleBackgroundResponse(services, response);

    expect(listTitles()).toContain('When was it taken?');
  });

  it('removes the question when its dose is logged', async () => {
    await handleBackgroundResponse(services, await pressAt('2027-01-14T23:00', 'taken'));

    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });
    await syncReminders(services);

    expect(listTitles()).toEqual([]);
  });

  it('logs when Taken is pressed again after the time zone is no longer stale', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    services.responses.isTimeZoneStale = true;
    await handleBackgroundResponse(services, response);
    services.responses.isTimeZoneStale = false;

    await handleBackgroundResponse(services, response);

    expect(await listStatuses()).toEqual(['taken']);
  });

  it('says that a failed write saved nothing', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    services.failures.setSqlWritesFailing(true);

    await handleBackgroundResponse(services, response);

    expect(listTitles()).toContain('Not saved');
  });

  it('says that a snooze could not be scheduled', async () => {
    const response = await pressAt('2027-01-14T08:05', 'snooze');
    services.notificationSystem.setFailing(true);

    await handleBackgroundResponse(services, response);

    expect(listTitles()).toEqual(['Some reminders could not be set']);
  });

  it('logs nothing with a stale time zone, and says so', async () => {
    const response = await pressAt('2027-01-14T08:05', 'taken');
    services.responses.isTimeZoneStale = true;

    await handleBackgroundResponse(services, response);

    expect(await listStatuses()).toEqual(['pending']);
    expect(listTitles()).toContain('Your time zone changed');
  });
});
