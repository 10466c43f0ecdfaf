import { resolvePhoneState } from './phoneState';

const createStoredState = () =>
  resolvePhoneState(null, { theme: 'dark', now: '2027-01-14T08:04', permission: 'denied' });

it('starts in real time with no permission asked', () => {
  expect(resolvePhoneState(null, {})).toMatchObject({
    clock: { isRunning: true, offsetMs: 0 },
    notifications: { permissions: { notifications: 'undetermined' } },
  });
});

it('stops the clock at now, in local time', () => {
  const { clock } = resolvePhoneState(null, { now: '2027-01-14T08:04' });

  expect(clock).toEqual({ isRunning: false, now: Date.parse('2027-01-14T13:04Z') });
});

it('keeps the stored state when there are no parameters', () => {
  expect(resolvePhoneState(createStoredState(), {})).toEqual(createStoredState());
});

it('discards the stored state on reset', () => {
  expect(resolvePhoneState(createStoredState(), { reset: true })).toEqual(resolvePhoneState(null, {}));
});

it('grants reminder permissions with a sample', () => {
  const { notifications } = resolvePhoneState(null, { sample: 'reference', os: 'android' });

  expect(notifications.permissions).toMatchObject({ notifications: 'granted', canScheduleExactAlarms: true });
});

it('prefers an explicit permission to that of a sample', () => {
  const { notifications } = resolvePhoneState(null, { sample: 'reference', permission: 'denied' });

  expect(notifications.permissions.notifications).toBe('denied');
});

it('starts a new notification system when os changes', () => {
  const { notifications } = resolvePhoneState(createStoredState(), { os: 'android' });

  expect(notifications.permissions).toMatchObject({ notifications: 'undetermined', canScheduleExactAlarms: false });
});
