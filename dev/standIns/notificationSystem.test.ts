import { collectDeliveries } from '../../test/reminders';
import { createManualClock } from './manualClock';
import { createNotificationSystem } from './notificationSystem';

const GRANTED = { notifications: 'granted', canScheduleExactAlarms: true, isChannelBlocked: false };
const DAILY = { kind: 'daily', time: '21:00' };

function createPhone(platform, initialState = { permissions: GRANTED }) {
  const clock = createManualClock('2027-01-14T07:00');
  const notificationSystem = createNotificationSystem({ clock, platform, initialState });
  const schedule = (identifier, trigger = DAILY) =>
    notificationSystem.scheduler.schedule({
      identifier,
      trigger,
      title: '',
      body: '',
      hasDoseActions: false,
      payload: '',
    });
  const listTimes = (until) => collectDeliveries({ clock, notificationSystem }, until).map(({ at }) => at);
  return { ...notificationSystem, clock, schedule, listTimes };
}

it('keeps the 64 requests added last on iOS', async () => {
  const phone = createPhone('ios');
  for (let index = 0; index < 65; index += 1) await phone.schedule(String(index));

  expect(phone.listPending().map(({ identifier }) => Number(identifier))).toEqual(
    Array.from({ length: 64 }, (_, index) => index + 1),
  );
});

it('rejects the 501st alarm on Android', async () => {
  const phone = createPhone('android');
  for (let index = 0; index < 500; index += 1) await phone.schedule(String(index));

  await expect(phone.schedule('500')).rejects.toThrow('500 reached');
});

it.each([
  ['ios', ['2027-01-14T21:00', '2027-01-15T21:00']],
  ['android', ['2027-01-14T22:00', '2027-01-15T21:00']],
])('after eastward travel, %s fires a 21:00 repeat at %j', async (platform, expectedTimes) => {
  const phone = createPhone(platform);
  await phone.schedule('dose');
  setTimeZone('America/Halifax');
  phone.clock.setTimeZone('America/Halifax');

  expect(phone.listTimes('2027-01-15T23:00')).toEqual(expectedTimes);
});

it('loses a notification that falls due while the phone is off', async () => {
  const phone = createPhone('android');
  await phone.schedule('dose');
  phone.powerOff();
  phone.clock.setNow('2027-01-14T22:00');
  phone.powerOn();

  expect(phone.listDelivered()).toEqual([]);
});

it.each([
  ['a force stop', (phone) => phone.forceStop()],
  ['exact alarms are revoked', (phone) => phone.setPermissions({ canScheduleExactAlarms: false })],
])('lists an Android request that no longer fires after %s', async (_, removeAlarms) => {
  const phone = createPhone('android');
  await phone.schedule('dose');
  removeAlarms(phone);

  expect(phone.listTimes('2027-01-16T00:00')).toEqual([]);
  expect(await phone.scheduler.listPending()).toHaveLength(1);
});

it('continues from a serialized state', async () => {
  const phone = createPhone('ios');
  await phone.schedule('dose');

  const restoredPhone = createPhone('ios', JSON.parse(JSON.stringify(phone.getState())));

  expect(restoredPhone.listTimes('2027-01-14T23:00')).toEqual(['2027-01-14T21:00']);
});
