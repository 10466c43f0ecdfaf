import { createNextDayFinder } from '../schedule/recurrence';
import type { SlotVersion } from '../schedule/slotVersion';
import { listDates, toEpochDay, type CalendarDate, type DateRange } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import { toInstant, toLocalDateTime, type Instant } from '../time/instant';
import { getScheduledDoseId, type DayPosition, type Dose, type DoseRecord } from './dose';

interface ResolvedTime {
  time: ClockTime;
  scheduledAt: Instant;
}

interface DayBucket {
  date: CalendarDate;
  /** Doses share a few times a day, and resolving one is the costliest step. */
  resolvedTimes: Map<ClockTime, ResolvedTime>;
}

function resolveTime({ date, resolvedTimes }: DayBucket, time: ClockTime): ResolvedTime {
  const cachedTime = resolvedTimes.get(time);
  if (cachedTime) return cachedTime;
  const scheduledAt = toInstant({ date, time });
  // The reading differs from `time` only when DST skips that time.
  const reading = toLocalDateTime(scheduledAt);
  const resolvedTime = { time: reading.date === date ? reading.time : time, scheduledAt };
  resolvedTimes.set(time, resolvedTime);
  return resolvedTime;
}

function createPositionFinder({ recurrence, course }: SlotVersion): (epochDay: number) => DayPosition | null {
  if (recurrence.kind === 'cycle') {
    const { anchorDate, onDayCount, offDayCount } = recurrence;
    const anchorEpochDay = toEpochDay(anchorDate);
    return (epochDay) => ({
      dayNumber: ((epochDay - anchorEpochDay) % (onDayCount + offDayCount)) + 1,
      dayCount: onDayCount,
    });
  }
  if (course === null) return () => null;
  const firstEpochDay = toEpochDay(course.firstDate);
  return (epochDay) => ({ dayNumber: epochDay - firstEpochDay + 1, dayCount: course.dayCount });
}

function addOccurrences(
  dosesById: Map<string, Dose>,
  version: SlotVersion,
  days: DayBucket[],
  fromEpochDay: number,
): void {
  const { slotId, medicationId, personId, name, strength, quantity, unit, validFrom, validUntil } = version;
  const findNextDay = createNextDayFinder(version.recurrence);
  const findPosition = createPositionFinder(version);
  const lastEpochDay = validUntil === null ? Infinity : toEpochDay(validUntil);

  let epochDay = findNextDay(Math.max(fromEpochDay, toEpochDay(validFrom)));
  for (; epochDay <= lastEpochDay; epochDay = findNextDay(epochDay + 1)) {
    const day = days[epochDay - fromEpochDay];
    if (day === undefined) return;
    const id = getScheduledDoseId(slotId, day.date);
    const { time, scheduledAt } = resolveTime(day, version.time);
    dosesById.set(id, {
      id,
      slotId,
      medicationId,
      personId,
      date: day.date,
      time,
      scheduledAt,
      name,
      strength,
      quantity,
      unit,
      record: null,
      isScheduled: true,
      position: findPosition(epochDay),
    });
  }
}

/** A logged dose keeps the facts that it was logged with. A pending record only adds its note to the schedule's. */
function joinRecord(record: DoseRecord, occurrence: Dose | undefined): Dose {
  const facts = record.status === 'pending' && occurrence ? occurrence : record;
  return {
    id: facts.id,
    slotId: facts.slotId,
    medicationId: facts.medicationId,
    personId: facts.personId,
    date: facts.date,
    time: facts.time,
    scheduledAt: facts.scheduledAt,
    name: facts.name,
    strength: facts.strength,
    quantity: facts.quantity,
    unit: facts.unit,
    record,
    isScheduled: occurrence !== undefined,
    position: occurrence?.position ?? null,
  };
}

function compareDoses(first: Dose, second: Dose): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  if (first.name !== second.name) return first.name < second.name ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/**
 * Returns the doses whose calendar date lies in `range`, ordered by date, time and name. It derives them from the
 * versions in force on each date, and always lists a stored record, whatever the schedule now says.
 */
export function listDoses(versions: readonly SlotVersion[], records: readonly DoseRecord[], range: DateRange): Dose[] {
  const days = listDates(range).map((date): DayBucket => ({ date, resolvedTimes: new Map() }));
  const fromEpochDay = toEpochDay(range.from);
  const dosesById = new Map<string, Dose>();

  for (const version of versions) addOccurrences(dosesById, version, days, fromEpochDay);
  for (const record of records) {
    if (record.date >= range.from && record.date <= range.to) {
      dosesById.set(record.id, joinRecord(record, dosesById.get(record.id)));
    }
  }
  return [...dosesById.values()].sort(compareDoses);
}
