import { groupBy } from '../collections';
import {
  countDaysBetween,
  getTrailingRange,
  addDays,
  getLaterDate,
  listDates,
  type DateRange,
} from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import {
  countOutcomes,
  describeOutcomes,
  listCountedOutcomes,
  type Outcome,
  type OutcomeCounts,
  type ReportedDose,
} from './adherence';

/** The outcomes of one day, or of several consecutive days. */
export interface Bucket {
  range: DateRange;
  counts: OutcomeCounts;
}

export interface Timeline {
  bucketDayCount: number;
  /** Oldest first. The first bucket can be shorter than `bucketDayCount`. */
  buckets: Bucket[];
}

const MAX_BUCKET_COUNT = 92;
const BUCKET_DAY_COUNTS = [1, 7, 30];
const LONGEST_BUCKET_DAY_COUNT = 90;
const MAX_DESCRIBED_BUCKET_COUNT = 31;
const OUTCOME_GROUPS: Outcome[][] = [['late', 'taken'], ['missed', 'notLogged', 'due', 'skipped'], ['asNeeded']];

/** Counts outcomes by day, or by week, month or quarter when `range` has more days than a phone can chart. */
export function createTimeline(doses: readonly ReportedDose[], range: DateRange): Timeline {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const bucketDayCount =
    BUCKET_DAY_COUNTS.find((count) => dayCount <= count * MAX_BUCKET_COUNT) ?? LONGEST_BUCKET_DAY_COUNT;
  const dosesByDate = groupBy(doses, ({ dose }) => dose.date);

  const buckets: Bucket[] = [];
  for (let to = range.to; to >= range.from; to = addDays(to, -bucketDayCount)) {
    const bucketRange = { from: getLaterDate(getTrailingRange(to, bucketDayCount).from, range.from), to };
    const counts = countOutcomes(listDates(bucketRange).flatMap((date) => dosesByDate.get(date) ?? []));
    buckets.unshift({ range: bucketRange, counts });
  }
  return { bucketDayCount, buckets };
}

/** Returns at most two outcomes that stand for a day: the first that occurred in each of `OUTCOME_GROUPS`. */
export function listDayOutcomes(counts: OutcomeCounts): Outcome[] {
  return OUTCOME_GROUPS.flatMap((group) => group.find((outcome) => counts[outcome] > 0) ?? []).slice(0, 2);
}

/** The text equivalent of a chart or calendar: the latest buckets that have more than on-time doses. */
export function describeTimeline({ bucketDayCount, buckets }: Timeline, { formatDate }: DateFormatter): string {
  if (buckets.every(({ counts }) => listCountedOutcomes(counts).length === 0)) return 'No doses.';
  const notableBuckets = buckets.filter(({ counts }) => listCountedOutcomes(counts).some((name) => name !== 'taken'));
  if (notableBuckets.length === 0) return 'Every dose was taken on time.';

  const sentences = notableBuckets.slice(-MAX_DESCRIBED_BUCKET_COUNT).map(({ range, counts }) => {
    const dates =
      bucketDayCount === 1
        ? formatDate(range.to, 'monthDay')
        : `${formatDate(range.from, 'withYear')} to ${formatDate(range.to, 'withYear')}`;
    return `${dates}: ${describeOutcomes(counts)}.`;
  });
  if (notableBuckets.length > sentences.length) sentences.push('The report lists earlier days.');
  else if (buckets.some(({ counts }) => counts.taken > 0)) sentences.push('All other doses were taken on time.');
  return sentences.join(' ');
}
