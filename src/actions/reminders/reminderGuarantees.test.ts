import { addHousehold } from '../../../dev/samples/addHousehold';
import { REFERENCE_HOUSEHOLD } from '../../../dev/samples/referenceHousehold';
import { addMedication, addPerson, editMedication, getDoses, parseLocalTime } from '../../../test/builders';
import {
  collectDeliveries,
  createReminderServices,
  listDoseTimes,
  listQuarterHours,
  syncAndCollect,
} from '../../../test/reminders';
import { createWeekdayMask } from '../../domain/time/weekdays';
import { logDoses, undoDoseChanges } from '../doseActions';
import { markMedicationPast } from '../medicationActions';
import { syncReminders } from './syncReminders';

const everyDays = (intervalCount) => ({ pattern: { kind: 'interval', intervalCount, intervalUnit: 'day' } });

describe.each(['ios', 'android'])('on %s', (platform) => {
  const setUp = (now) => createReminderServices({ platform, ...(now && { now }) });

  it('case 1: reminds once, at 03:30, on the date when DST skips 02:30', async () => {
    setTimeZone('Europe/Berlin');
    const { services, personId } = await setUp('2027-03-27T12:00');
    await addMedication(services, personId, { times: ['02:30'] });

    expect(listDoseTimes(await syncAndCollect(services, '2027-03-29T12:00'))).toEqual([
      '2027-03-28T03:30',
      '2027-03-29T02:30',
    ]);
  });

  it('gives a one-shot the time to which DST moves its dose', async () => {
    setTimeZone('Europe/Berlin');
    const { services, personId } = await setUp('2027-03-27T12:00');
    await addMedication(services, personId, { times: ['02:30'], schedule: { end: { kind: 'doses', doseCount: 1 } } });

    expect((await syncAndCollect(services, '2027-03-28T03:45'))[0].trigger).toEqual({
      kind: 'once',
      date: '2027-03-28',
      time: '03:30',
    });
  });

  it('sends the follow-up 30 minutes later when DST repeats the hour', async () => {
    const { services, personId } = await setUp('2027-11-06T12:00');
    await addMedication(services, personId, { times: ['01:45'] });

    const deliveries = await syncAndCollect(services, '2027-11-07T12:00');

    expect(deliveries.map(({ at }) => at)).toEqual(['2027-11-07T01:45', '2027-11-07T01:15']);
  });

  it('case 5: reminds of a Tuesday 01:00 dose on Tuesday only', async () => {
    const { services, personId } = await setUp();
    const slots = [{ time: '01:00', weekdayMask: createWeekdayMask([2]) }];
    await addMedication(services, personId, { slots, schedule: { pattern: { kind: 'weekdays' } } });

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-21T12:00'))).toEqual(['2027-01-19T01:00']);
  });

  it('case 8: skips the reminder of a dose logged early and keeps the next', async () => {
    const { services, personId } = await setUp('2027-01-14T19:55');
    await addMedication(services, personId, { times: ['20:00'] });
    await syncReminders(services);
    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });

    expect((await syncAndCollect(services, '2027-01-15T20:00')).map(({ at }) => at)).toEqual(['2027-01-15T20:00']);
  });

  it('case 11: names the person, medication, strength and quantity', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId, {
      name: 'Warfarin',
      strength: '5 mg',
      slots: [{ time: '18:00', quantity: 0.5 }],
    });

    expect(await syncAndCollect(services, '2027-01-14T18:00')).toMatchObject([
      { title: 'Time for Warfarin — Mom', body: 'Warfarin 5 mg · ½ tablet', hasDoseActions: true },
    ]);
  });

  it('case 13: restores the reminder after Undo', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId);
    const changes = await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });
    await syncReminders(services);
    await undoDoseChanges(services, changes);

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-14T08:00'))).toEqual(['2027-01-14T08:00']);
  });

  it('gives each of a person’s doses at one time a line in one notification', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId);
    await addMedication(services, personId, { name: 'Aspirin', strength: '81 mg' });

    expect(await syncAndCollect(services, '2027-01-14T08:00')).toMatchObject([
      { title: 'Time for 2 medications — Mom', body: 'Aspirin 81 mg · 1 tablet\nLisinopril 10 mg · 1 tablet' },
    ]);
  });

  it('keeps reminding of a daily dose for a year beside an interval dose at the same time', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId);
    await addMedication(services, personId, { name: 'Furosemide', schedule: everyDays(2) });

    const deliveries = await syncAndCollect(services, '2028-01-14T07:00');

    expect(deliveries.filter(({ title }) => title === 'Time for Lisinopril — Mom')).toHaveLength(365);
  });

  it('says in each of two notifications for one person and time that more may be due', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId);
    await addMedication(services, personId, { name: 'Furosemide', schedule: everyDays(2) });

    const deliveries = await syncAndCollect(services, '2027-01-14T08:00');

    expect(deliveries.map(({ body }) => body).sort()).toEqual([
      'More may be due. The app has the full list.\nFurosemide 10 mg · 1 tablet',
      'More may be due. The app has the full list.\nLisinopril 10 mg · 1 tablet',
    ]);
  });

  it('asks the user to open the app at the first dose that has no reminder', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId, { schedule: everyDays(2) });

    const deliveries = await syncAndCollect(services, '2027-04-01T00:00');

    expect(deliveries.slice(-2)).toMatchObject([
      { at: '2027-02-17T08:00', title: 'Time for Lisinopril — Mom' },
      { at: '2027-02-19T08:00', title: 'Open the app to keep reminders coming' },
    ]);
  });

  it('reminds of a course only between its start and its end', async () => {
    const { services, personId } = await setUp();
    await addMedication(services, personId, {
      startDate: '2027-01-24',
      schedule: { end: { kind: 'days', dayCount: 2 } },
    });

    const deliveries = await syncAndCollect(services, '2027-04-01T00:00');

    expect(deliveries.map(({ at }) => at)).toEqual(['2027-01-24T08:00', '2027-01-25T08:00']);
  });

  it('states the old quantity today and the new one tomorrow after an edit that starts tomorrow', async () => {
    const { services, personId } = await setUp();
    const { id } = await addMedication(services, personId);
    await editMedication(services, id, { slots: [{ quantity: 2 }], editStart: 'tomorrow' });

    const deliveries = await syncAndCollect(services, '2027-01-15T08:00');

    expect(deliveries.filter(({ title }) => title.startsWith('Time')).map(({ body }) => body)).toEqual([
      'Lisinopril 10 mg · 1 tablet',
      'Lisinopril 10 mg · 2 tablets',
    ]);
  });

  it('has nothing pending for a past medication', async () => {
    const { services, personId } = await setUp();
    const { id } = await addMedication(services, personId);
    await syncReminders(services);
    await markMedicationPast(services, id);
    await syncReminders(services);

    expect(services.notificationSystem.listPending()).toEqual([]);
  });
});

describe('over the iOS request limit', () => {
  async function addLongCourses(services, personId, times) {
    await addMedication(services, personId, {
      name: 'Prednisone',
      times,
      schedule: { end: { kind: 'days', dayCount: 90 } },
    });
  }

  it.each([0, 3])(
    'keeps the names of warfarin and amoxicillin on day %i of the reference course',
    async (ageDayCount) => {
      const { services } = await createReminderServices();
      const household = REFERENCE_HOUSEHOLD.map((person) => ({
        ...person,
        medications: person.medications.map((medication) =>
          medication.details.name === 'Amoxicillin' ? { ...medication, ageDayCount } : medication,
        ),
      }));
      await addHousehold(services, household);
      const doses = await getDoses(services, '2027-01-14', '2027-02-18');

      const deliveries = await syncAndCollect(services, '2027-02-18T23:00');

      for (const name of ['Warfarin', 'Amoxicillin']) {
        expect(listDoseTimes(deliveries.filter(({ body }) => body.includes(name)))).toEqual(
          doses.filter((dose) => dose.name === name).map(({ date, time }) => `${date}T${time}`),
        );
      }
    },
  );

  it('asks the user to check, without Taken, where it cannot name a dose', async () => {
    const { services, personId } = await createReminderServices();
    await addLongCourses(services, personId, ['08:00', '12:00', '20:00']);

    const deliveries = await syncAndCollect(services, '2027-01-20T08:00');

    expect(deliveries.at(-1)).toMatchObject({
      at: '2027-01-20T08:00',
      title: "Check Mom's 8:00 AM doses",
      hasDoseActions: false,
    });
  });

  it('never presents part of a person’s doses at one time as all of them', async () => {
    const { services } = await createReminderServices();
    await addHousehold(services, REFERENCE_HOUSEHOLD);
    const doses = await getDoses(services, '2027-01-14', '2027-02-18');

    const deliveries = await syncAndCollect(services, '2027-02-18T23:00');

    const completeLists = deliveries.filter(
      ({ title, body }) => title.startsWith('Time for') && !body.startsWith('More may be due'),
    );
    const countDoses = ({ at, payload }) =>
      doses.filter(
        ({ date, time, personId }) => at === `${date}T${time}` && payload.includes(`"personId":"${personId}"`),
      ).length;
    expect(completeLists.length).toBeGreaterThan(100);
    expect(completeLists.map(({ body }) => body.split('\n').length)).toEqual(completeLists.map(countDoses));
  });

  it('names the soonest doses', async () => {
    const { services, personId } = await createReminderServices();
    await addLongCourses(services, personId, ['08:00', '12:00', '20:00']);

    const deliveries = await syncAndCollect(services, '2027-01-14T23:00');

    expect(listDoseTimes(deliveries)).toEqual(['2027-01-14T08:00', '2027-01-14T12:00', '2027-01-14T20:00']);
  });

  it('case 8: names no dose that was logged early', async () => {
    const { services, personId } = await createReminderServices({ now: '2027-01-14T19:55' });
    await addLongCourses(services, personId, ['08:00', '12:00', '20:00']);
    await logDoses(services, await getDoses(services, '2027-01-14'), { status: 'taken' });

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-14T23:00'))).toEqual([]);
  });

  it('shares one check among the people of a time', async () => {
    const { services, personId } = await createReminderServices();
    await addLongCourses(services, personId, listQuarterHours(24));
    await addLongCourses(services, await addPerson(services, { name: 'Leo' }), listQuarterHours(24));

    const deliveries = await syncAndCollect(services, '2027-01-20T08:00');

    expect(deliveries.at(-1).title).toBe('Check the 8:00 AM doses for Mom and Leo');
  });

  it('case 16: reminds of the next dose of a 12-week interval', async () => {
    const { services, personId } = await createReminderServices({ now: '2027-01-04T10:00' });
    await addLongCourses(services, personId, ['08:00', '12:00', '20:00']);
    await addMedication(services, personId, { name: 'Depo', times: ['09:00'], schedule: everyDays(84) });

    const deliveries = await syncAndCollect(services, '2027-03-29T09:00');

    expect(deliveries.at(-1)).toMatchObject({ at: '2027-03-29T09:00', title: 'Time for Depo — Mom' });
  });

  describe('with 60 distinct times', () => {
    const times = listQuarterHours(60);
    let services;
    let plan;

    beforeEach(async () => {
      const context = await createReminderServices();
      services = context.services;
      for (const index of [0, 20, 40])
        await addMedication(services, context.personId, { times: times.slice(index, index + 20) });
      ({ plan } = await syncReminders(services));
    });

    it('stays within 60 requests', () => {
      expect(services.notificationSystem.listPending()).toHaveLength(60);
    });

    it('reminds of the earliest 52', () => {
      const expectedTimes = times.slice(0, 52).map((time) => `2027-01-14T${time}`);

      expect(listDoseTimes(collectDeliveries(services, '2027-01-14T23:59'))).toEqual(expectedTimes);
    });

    it('lists the doses that have no reminder', () => {
      expect(plan.uncoveredDoses.map(({ time }) => time)).toEqual(times.slice(52));
    });

    it('ends coverage at the first of them', () => {
      expect(plan.coverageEndsAt).toBe(parseLocalTime('2027-01-14T21:00'));
    });
  });
});
