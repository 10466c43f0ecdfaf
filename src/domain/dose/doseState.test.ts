import { parseLocalTime } from '../../../test/builders';
import { getDoseState, getIntakeStatus, isLoggedEarly } from './doseState';

const scheduledAt = parseLocalTime('2027-02-01T08:00');
const offsetBy = (minuteCount) => scheduledAt + minuteCount * 60_000;

describe('getIntakeStatus', () => {
  it('returns taken for the whole minute of the threshold', () => {
    expect(getIntakeStatus(scheduledAt, offsetBy(60.9), 60)).toBe('taken');
  });

  it('returns late one minute after the threshold', () => {
    expect(getIntakeStatus(scheduledAt, offsetBy(61), 60)).toBe('late');
  });
});

describe('getDoseState', () => {
  it.each([
    [-1, 'upcoming'],
    [0, 'due'],
    [60, 'due'],
    [61, 'overdue'],
    [24 * 60, 'overdue'],
    [24 * 60 + 1, 'notLogged'],
  ])('returns, %d minutes after an unlogged dose, %s', (minuteCount, expected) => {
    expect(getDoseState({ scheduledAt, record: null, isScheduled: true }, offsetBy(minuteCount), 60)).toBe(expected);
  });

  it('returns removed for a note whose dose is no longer scheduled', () => {
    const dose = { scheduledAt, record: { status: 'pending' }, isScheduled: false };

    expect(getDoseState(dose, scheduledAt, 60)).toBe('removed');
  });
});

describe('isLoggedEarly', () => {
  it.each([
    [-120, false],
    [-121, true],
  ])('returns, at %d minutes, %s', (minuteCount, expected) => {
    expect(isLoggedEarly(scheduledAt, offsetBy(minuteCount))).toBe(expected);
  });
});
