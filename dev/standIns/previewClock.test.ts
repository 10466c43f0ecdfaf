import { createPreviewClock, REAL_TIME } from './previewClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T08:04:45') }));
afterEach(() => jest.useRealTimers());

it('notifies at the start of the next minute', () => {
  const clock = createPreviewClock(REAL_TIME);
  const readings = [];
  clock.subscribe(() => readings.push(clock.getNow()));

  jest.advanceTimersByTime(30_000);

  expect(readings).toEqual([Date.parse('2027-01-14T08:05')]);
});

it('runs on from a time that was set', () => {
  const clock = createPreviewClock(REAL_TIME);
  clock.setNow('2027-02-01T20:00');

  jest.advanceTimersByTime(60_000);

  expect(clock.getNow()).toBe(Date.parse('2027-02-01T20:01'));
});

it('stands still when it is stopped', () => {
  const clock = createPreviewClock(REAL_TIME);
  clock.setRunning(false);

  jest.advanceTimersByTime(60_000);

  expect(clock.getNow()).toBe(Date.parse('2027-01-14T08:04:45'));
});
