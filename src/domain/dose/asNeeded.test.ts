import { parseLocalTime } from '../../../test/builders';
import { getAsNeededUsage, listExceededLimits } from './asNeeded';

const RULE = { quantity: 1, maxDosesPer24Hours: 4, minIntervalMinutes: 240 };
const listIntakeTimes = () => ['10:00', '14:00', '18:00', '22:00'].map((time) => parseLocalTime(`2027-02-01T${time}`));

describe('getAsNeededUsage (case 17)', () => {
  it.each([
    ['02:30', 4],
    ['09:59', 4],
    ['10:00', 3],
  ])('counts, at %s the next day, %d doses', (time, expected) => {
    expect(getAsNeededUsage(listIntakeTimes(), parseLocalTime(`2027-02-02T${time}`)).countInLast24Hours).toBe(expected);
  });
});

describe('listExceededLimits', () => {
  it('reports a fifth dose within 24 hours', () => {
    expect(listExceededLimits(RULE, listIntakeTimes(), parseLocalTime('2027-02-02T02:30'))).toEqual([
      { kind: 'maxDoses', doseCount: 5, maxDoseCount: 4 },
    ]);
  });

  it('reports a dose that is too soon after the last', () => {
    expect(listExceededLimits(RULE, listIntakeTimes().slice(0, 1), parseLocalTime('2027-02-01T11:30'))).toEqual([
      { kind: 'minInterval', intervalMinutes: 90, minIntervalMinutes: 240 },
    ]);
  });

  it('checks a backdated dose against the later ones', () => {
    const limits = listExceededLimits(RULE, listIntakeTimes(), parseLocalTime('2027-02-01T09:00'));

    expect(limits.map(({ kind }) => kind)).toEqual(['maxDoses', 'minInterval']);
  });

  it('reports nothing for a first dose', () => {
    expect(listExceededLimits(RULE, [], parseLocalTime('2027-02-01T09:00'))).toEqual([]);
  });
});
