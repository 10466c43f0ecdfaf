import { AppState } from 'react-native';
import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

const removeSubscription = jest.fn();
const listener = jest.fn();
let setAppState;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-02-01T08:00:45') });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, handler) => {
    setAppState = handler;
    return { remove: removeSubscription };
  });
});

afterEach(() => jest.useRealTimers());

it('reads the time zone from the system', () => {
  expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});

it('ticks at the start of each minute', () => {
  const tickTimes = [];
  clock.subscribe(() => tickTimes.push(new Date(clock.getNow())));

  jest.advanceTimersByTime(100_000);

  expect(tickTimes).toEqual([new Date('2027-02-01T08:01:00'), new Date('2027-02-01T08:02:00')]);
});

it('ticks when the app becomes active', () => {
  clock.subscribe(listener);

  setAppState('background');
  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('aligns to the minute again after the system time changed in the background', () => {
  clock.subscribe(listener);
  jest.setSystemTime(new Date('2027-02-01T11:30:10'));
  setAppState('active');

  jest.advanceTimersToNextTimer();

  expect(new Date()).toEqual(new Date('2027-02-01T11:31:00'));
});

it('releases the timer and the subscription on unsubscribe', () => {
  clock.subscribe(listener)();

  expect(jest.getTimerCount()).toBe(0);
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
