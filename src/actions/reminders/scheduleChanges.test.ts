import { addMedication, editMedication } from '../../../test/builders';
import { collectDeliveries, createReminderServices, listDoseTimes, syncAndCollect } from '../../../test/reminders';
import { pauseMedication } from '../medicationActions';
import { syncReminders } from './syncReminders';

describe.each(['ios', 'android'])('on %s', (platform) => {
  async function setUp(options) {
    const { services, personId } = await createReminderServices({ platform });
    const { id } = await addMedication(services, personId, options);
    await syncReminders(services);
    return { services, id };
  }

  it('is silent during a pause and reminds again from its end without the app', async () => {
    const { services, id } = await setUp();
    await pauseMedication(services, id, { date: '2027-01-24', mode: 'continue' });

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-25T12:00'))).toEqual([
      '2027-01-24T08:00',
      '2027-01-25T08:00',
    ]);
  });

  it('reminds once, at the new time, of a 01:00 dose that is moved at 00:30', async () => {
    const { services, id } = await setUp({ times: ['01:00'] });
    collectDeliveries(services, '2027-01-16T00:30');
    await editMedication(services, id, { slots: [{ time: '02:00' }] });

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-17T12:00'))).toEqual([
      '2027-01-16T02:00',
      '2027-01-17T02:00',
    ]);
  });

  it('keeps the dose count of a course whose time is edited', async () => {
    const { services, id } = await setUp({ schedule: { end: { kind: 'doses', doseCount: 3 } } });
    collectDeliveries(services, '2027-01-15T07:00');
    await editMedication(services, id, { slots: [{ time: '09:00' }] });

    expect(listDoseTimes(await syncAndCollect(services, '2027-01-20T12:00'))).toEqual([
      '2027-01-15T09:00',
      '2027-01-16T09:00',
    ]);
  });
});
