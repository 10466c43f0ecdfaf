import fc from 'fast-check';
import { countOutcomes, describeOutcomes, getAdherence, listReportedDoses } from './adherence';

const NOW = 100_000_000;
const LATE_THRESHOLD_MINUTES = 60;
const MINUTE_MS = 60_000;
const buildDose = (fields = {}) => ({
  slotId: 'slot',
  isScheduled: true,
  scheduledAt: NOW - 61 * MINUTE_MS,
  record: null,
  ...fields,
});
const buildCounts = (counts) => ({ ...countOutcomes([]), ...counts });
const listOutcomes = (fields) =>
  listReportedDoses([buildDose(fields)], NOW, LATE_THRESHOLD_MINUTES).map(({ outcome }) => outcome);

describe('listReportedDoses', () => {
  it.each([
    ['an unlogged dose past the late threshold', {}, ['notLogged']],
    ['an unlogged dose at exactly its time', { scheduledAt: NOW }, ['due']],
    ['an unlogged dose at exactly the late threshold', { scheduledAt: NOW - 60 * MINUTE_MS }, ['due']],
    ['a dose that has only a note', { record: { status: 'pending' } }, ['notLogged']],
    ['an unlogged dose that is still ahead', { scheduledAt: NOW + 1 }, []],
    ['a dose logged ahead of its time', { scheduledAt: NOW + 1, record: { status: 'taken' } }, ['taken']],
    ['an unlogged dose that an edit removed', { isScheduled: false, record: { status: 'pending' } }, []],
    ['a logged dose whose slot an edit removed', { isScheduled: false, record: { status: 'missed' } }, ['missed']],
    ['an as-needed dose', { slotId: null, isScheduled: false, record: { status: 'taken' } }, ['asNeeded']],
  ])('classifies %s', (_, fields, expectedOutcomes) => {
    expect(listOutcomes(fields)).toEqual(expectedOutcomes);
  });
});

describe('getAdherence', () => {
  it('counts taken and late doses out of all that came due', () => {
    const counts = buildCounts({ taken: 160, late: 9, missed: 7, notLogged: 3, due: 1 });

    expect(getAdherence(counts)).toEqual({ takenCount: 169, dueCount: 180, percent: 94 });
  });

  it('returns null when there are only skipped and as-needed doses', () => {
    expect(getAdherence(buildCounts({ skipped: 2, asNeeded: 3 }))).toBeNull();
  });

  it('returns 99 percent when 1 of 1000 doses is not logged', () => {
    expect(getAdherence(buildCounts({ taken: 999, notLogged: 1 })).percent).toBe(99);
  });

  const count = fc.oneof(fc.nat(2), fc.nat(5000));
  const dueCounts = fc
    .record({ taken: count, late: count, missed: count, notLogged: count })
    .map(buildCounts)
    .filter((counts) => getAdherence(counts) !== null);

  it('returns 100 percent only when every dose was taken, and 0 only when none was', () => {
    const property = fc.property(dueCounts, (counts) => {
      const { percent } = getAdherence(counts);
      expect(percent === 100).toBe(counts.missed + counts.notLogged === 0);
      expect(percent === 0).toBe(counts.taken + counts.late === 0);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('is independent of skipped and as-needed doses', () => {
    const property = fc.property(dueCounts, count, count, (counts, skipped, asNeeded) => {
      expect(getAdherence({ ...counts, skipped, asNeeded })).toEqual(getAdherence(counts));
    });
    fc.assert(property, { seed: 1 });
  });
});

it('describes unlogged, missed and skipped doses apart', () => {
  expect(describeOutcomes(buildCounts({ missed: 1, skipped: 2, notLogged: 3 }))).toBe(
    '1\u00A0missed, 2\u00A0skipped, 3\u00A0not logged',
  );
});
