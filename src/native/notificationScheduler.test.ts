import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNotificationScheduler } from './notificationScheduler';
import { registerNotificationTask } from './notificationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const ANDROID_OPTIONS = isAndroid ? { channelId: 'reminders', delivery: 'alarmClock' } : {};
const REQUEST = {
  identifier: 'dose',
  title: 'Time for <b>Warfarin</b> — Mom',
  body: '½ tablet',
  hasDoseActions: true,
  payload: 'payload',
  trigger: { kind: 'daily', time: '08:05' },
};
const DATA = { payload: REQUEST.payload, trigger: REQUEST.trigger };

const createNativeResponse = (actionIdentifier, content = { data: DATA }) => ({
  actionIdentifier,
  notification: { date: 1000, request: { identifier: 'dose', content } },
});

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  scheduler = createNotificationScheduler();
});

async function schedule(changes) {
  await scheduler.schedule({ ...REQUEST, ...changes });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it.each([
  [
    { kind: 'daily', time: '08:05' },
    { type: 'daily', hour: 8, minute: 5 },
  ],
  [
    { kind: 'weekly', weekday: 0, time: '20:00' },
    { type: 'weekly', weekday: 1, hour: 20, minute: 0 },
  ],
  [
    { kind: 'instant', instant: 1234 },
    { type: 'date', date: 1234 },
  ],
])('converts the trigger %j', async (trigger, expected) => {
  expect((await schedule({ trigger })).trigger).toEqual({ ...expected, ...ANDROID_OPTIONS });
});

it('uses a calendar trigger for a one-shot on iOS and its instant on Android', async () => {
  const { trigger } = await schedule({ trigger: { kind: 'once', date: '2027-01-14', time: '08:05' } });

  expect(trigger).toEqual(
    isAndroid
      ? { type: 'date', date: Date.parse('2027-01-14T13:05Z'), ...ANDROID_OPTIONS }
      : { type: 'calendar', repeats: false, year: 2027, month: 1, day: 14, hour: 8, minute: 5 },
  );
});

it('asks for time-sensitive delivery with a sound', async () => {
  expect((await schedule()).content).toMatchObject({ interruptionLevel: 'timeSensitive', sound: 'default' });
});

it.each([true, false])('lists a request as it was scheduled, with hasDoseActions %s', async (hasDoseActions) => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await schedule({ hasDoseActions })]);

  expect(await scheduler.listPending()).toEqual([{ ...REQUEST, hasDoseActions }]);
});

it('lists a request whose data it did not write', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'other', content: { data: { id: 1 } } },
  ]);

  expect(await scheduler.listPending()).toMatchObject([{ identifier: 'other', payload: '' }]);
});

it('presents a notification with no time trigger', async () => {
  await scheduler.present('reply', REQUEST);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
    isAndroid ? { channelId: 'reminders' } : null,
  );
});

it('lets the buttons open the app on iOS only', async () => {
  await schedule();

  const options = { opensAppToForeground: !isAndroid };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
    { identifier: 'taken', buttonTitle: 'Taken', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
});

it('has the Android channel by the time it asks for permission', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await scheduler.requestPermission();

  expect(channelCount).toBe(isAndroid ? 1 : 0);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect((await scheduler.getPermissions()).notifications).toBe(expected);
});

it('detects a blocked channel on Android', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

  expect((await scheduler.getPermissions()).isChannelBlocked).toBe(isAndroid);
});

it('returns the launch response and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    createNativeResponse('expo.modules.notifications.actions.DEFAULT'),
  );

  expect(scheduler.takeLaunchResponse()).toEqual({
    identifier: 'dose',
    payload: 'payload',
    deliveredAt: 1000,
    action: 'open',
  });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('passes a button press to the listener', () => {
  const listener = jest.fn();
  scheduler.subscribeToResponses(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createNativeResponse('snooze'));

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'snooze' }));
});

it('registers the task on Android only', () => {
  registerNotificationTask(jest.fn());

  expect(Notifications.registerTaskAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  it('reads the payload from the unparsed data that the task receives', async () => {
    const onResponse = jest.fn();
    registerNotificationTask(onResponse);

    await defineTask.mock.lastCall[1]({ data: createNativeResponse('taken', { dataString: JSON.stringify(DATA) }) });

    expect(onResponse).toHaveBeenCalledWith({
      identifier: 'dose',
      payload: 'payload',
      deliveredAt: 1000,
      action: 'taken',
    });
  });
}
