import { groupBy } from '../../src/domain/collections';
import type { Reference, ReferenceDose } from './reference';
import { toInstant, toLocalReading } from './regimen';

const HORIZON_DAY_COUNT = 35;
/** Later than the next dose of the longest generated interval, pause or future start. */
const SEARCH_DAY_COUNT = 130;
/** A whole number of weeks, later than the end of the longest generated course. */
const FAR_DAY_COUNT = 700;

const getTimeKey = ({ medication, minute }: ReferenceDose): string => `${medication.person.name}/${minute}`;

/** A cycle of another length can fall on one weekday for many weeks by chance. */
function hasWeeklyPeriod({ medication }: ReferenceDose): boolean {
  const { rhythm } = medication.regimen;
  return rhythm.kind !== 'cycle' || (rhythm.onDayCount + rhythm.offDayCount) % 7 === 0;
}

/** Returns, for the doses of one slot that read alike, the weekdays on which every future week has one. */
function listRepeatingWeekdays(doses: ReferenceDose[], farDoses: ReferenceDose[], now: number): number[] {
  const today = toLocalReading(now).day;
  return farDoses.flatMap(({ day, minute }) => {
    const weekday = day % 7;
    const firingCount = HORIZON_DAY_COUNT / 7 + Number(today % 7 === weekday && toInstant(today, minute) > now);
    return doses.filter((dose) => dose.day % 7 === weekday).length === firingCount ? weekday : [];
  });
}

/** Returns the number of requests that name every dose of the next 35 days, and the next of each longer interval. */
export function countNamedPlanRequests(reference: Reference, now: number): number {
  const today = toLocalReading(now).day;
  const getSeriesKey = ({ slotId, minute, line }: ReferenceDose): string => `${slotId}/${minute}/${line}`;
  const doses = reference.listOutstanding(today, today + HORIZON_DAY_COUNT).filter(({ instant }) => instant > now);
  const farDoses = reference.listOutstanding(today + FAR_DAY_COUNT, today + FAR_DAY_COUNT + 6);
  const farSeries = groupBy(farDoses.filter(hasWeeklyPeriod), getSeriesKey);
  const oneShots = new Set<string>();
  const repeats = new Map<string, Set<number | 'daily'>>();

  for (const [seriesKey, series] of groupBy(doses, getSeriesKey)) {
    const weekdays = listRepeatingWeekdays(series, farSeries.get(seriesKey) ?? [], now);
    const timeKey = getTimeKey(series[0]);
    const triggers = weekdays.length === 7 ? ['daily' as const] : weekdays;
    repeats.set(timeKey, new Set([...(repeats.get(timeKey) ?? []), ...triggers]));
    for (const { day } of series) if (!weekdays.includes(day % 7)) oneShots.add(`${timeKey}/${day}`);
  }
  const coveredSlotIds = new Set(doses.map(({ slotId }) => slotId));
  for (const dose of reference.listOutstanding(today + HORIZON_DAY_COUNT + 1, today + SEARCH_DAY_COUNT)) {
    if (!coveredSlotIds.has(dose.slotId)) oneShots.add(`${getTimeKey(dose)}/${dose.day}`);
    coveredSlotIds.add(dose.slotId);
  }
  // Seven weekly repeats can always hold a person's daily doses too.
  return [...repeats.values()].reduce((count, triggers) => count + Math.min(7, triggers.size), oneShots.size);
}
