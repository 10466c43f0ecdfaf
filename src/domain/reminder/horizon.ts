import type { Dose } from '../dose/dose';
import { listDoses } from '../dose/listDoses';
import { createNextDayFinder } from '../schedule/recurrence';
import type { SlotVersion } from '../schedule/slotVersion';
import { fromEpochDay, getEpochDayWeekday, toEpochDay, type CalendarDate } from '../time/calendarDate';
import type { Instant } from '../time/instant';
import { EVERY_DAY, hasWeekday, type WeekdayMask } from '../time/weekdays';
import { groupBy } from '../collections';
import type { Repeats } from './repeats';

/** A weekday that is not skipped has a dose in one of two consecutive weeks, or never. */
const SEARCH_DAY_COUNT = 14;

/** Returns the version's first dose later than `after` that is not on a weekday in `skippedWeekdays`. */
function findDoseAfter(version: SlotVersion, after: CalendarDate, skippedWeekdays: WeekdayMask = 0): Dose[] {
  const findNextDay = createNextDayFinder(version.recurrence);
  const firstDay = findNextDay(Math.max(toEpochDay(after) + 1, toEpochDay(version.validFrom)));
  for (let epochDay = firstDay; epochDay < firstDay + SEARCH_DAY_COUNT; epochDay = findNextDay(epochDay + 1)) {
    if (hasWeekday(skippedWeekdays, getEpochDayWeekday(epochDay))) continue;
    const date = fromEpochDay(epochDay);
    return listDoses([version], [], { from: date, to: date });
  }
  return [];
}

function getEarliest(doses: readonly Dose[]): Dose | undefined {
  return [...doses].sort((first, second) => first.scheduledAt - second.scheduledAt)[0];
}

interface BeyondHorizon {
  /** The next dose of each slot that has none up to the horizon, in chronological order. */
  distantDoses: Dose[];
  /** The time of the first dose that neither a repeat nor one of `distantDoses` covers. */
  firstUncoveredAt: Instant | null;
}

export function lookBeyondHorizon(
  slotVersions: readonly SlotVersion[],
  { upcomingDoses, masks }: Repeats,
  horizonEnd: CalendarDate,
): BeyondHorizon {
  const nearSlotIds = new Set(upcomingDoses.map(({ dose }) => dose.slotId));
  const lastingVersions = slotVersions.filter(
    (version) => (version.validUntil === null || version.validUntil > horizonEnd) && masks.get(version) !== EVERY_DAY,
  );
  const distantDoses: Dose[] = [];
  const uncoveredDoses: Dose[] = [];
  for (const [slotId, versions] of groupBy(lastingVersions, (version) => version.slotId)) {
    const distantDose = nearSlotIds.has(slotId)
      ? undefined
      : getEarliest(versions.flatMap((version) => findDoseAfter(version, horizonEnd)));
    if (distantDose !== undefined) distantDoses.push(distantDose);
    const coveredThrough = distantDose?.date ?? horizonEnd;
    uncoveredDoses.push(...versions.flatMap((version) => findDoseAfter(version, coveredThrough, masks.get(version))));
  }
  return {
    distantDoses: distantDoses.sort((first, second) => first.scheduledAt - second.scheduledAt),
    firstUncoveredAt: getEarliest(uncoveredDoses)?.scheduledAt ?? null,
  };
}
