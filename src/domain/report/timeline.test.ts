import fc from 'fast-check';
import { addDays, getTrailingRange } from '../time/calendarDate';
import { createDateFormatter } from '../time/dateFormatter';
import { countOutcomes } from './adherence';
import { createTimeline, describeTimeline, listDayOutcomes } from './timeline';

const TODAY = '2027-01-14';
const formatter = createDateFormatter({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });
const buildDose = (daysAgo, outcome) => ({ dose: { date: addDays(TODAY, -daysAgo) }, outcome });
const describeDoses = (doses, dayCount = 7) =>
  describeTimeline(createTimeline(doses, getTrailingRange(TODAY, dayCount)), formatter).replaceAll('\u00A0', ' ');

describe('createTimeline', () => {
  it.each([
    [90, 1],
    [365, 7],
    [1825, 30],
    [3653, 90],
  ])('groups %i days into buckets of %i', (dayCount, expectedBucketDayCount) => {
    expect(createTimeline([], getTrailingRange(TODAY, dayCount)).bucketDayCount).toBe(expectedBucketDayCount);
  });

  it('counts each dose of the range once', () => {
    const property = fc.property(fc.integer({ min: 1, max: 4018 }), fc.array(fc.nat()), (dayCount, offsets) => {
      const doses = [0, dayCount - 1, ...offsets].map((offset) => buildDose(offset % dayCount, 'taken'));

      const { buckets } = createTimeline(doses, getTrailingRange(TODAY, dayCount));

      expect(buckets.reduce((sum, { counts }) => sum + counts.taken, 0)).toBe(doses.length);
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

it.each([
  [['taken', 'late'], ['late']],
  [
    ['taken', 'notLogged'],
    ['taken', 'notLogged'],
  ],
  [
    ['asNeeded', 'skipped', 'missed', 'taken'],
    ['taken', 'missed'],
  ],
])('represents a day of %j by %j', (outcomes, expectedOutcomes) => {
  expect(listDayOutcomes(countOutcomes(outcomes.map((outcome) => buildDose(0, outcome))))).toEqual(expectedOutcomes);
});

describe('describeTimeline', () => {
  it('names each day that has more than on-time doses', () => {
    const doses = [buildDose(2, 'taken'), buildDose(2, 'missed'), buildDose(1, 'taken'), buildDose(0, 'notLogged')];

    expect(describeDoses(doses)).toBe(
      'Jan 12: 1 on time, 1 missed. Jan 14: 1 not logged. All other doses were taken on time.',
    );
  });

  it('does not call the other doses on time when it omits days', () => {
    const doses = Array.from({ length: 40 }, (_, index) => buildDose(index, index === 0 ? 'taken' : 'missed'));

    expect(describeDoses(doses, 90)).toMatch(/Jan 13: 1 missed\. The report lists earlier days\.$/);
  });

  it('says that an empty range has no doses', () => {
    expect(describeDoses([])).toBe('No doses.');
  });
});
