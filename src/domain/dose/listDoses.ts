import { createNextDayFinder } from '../schedule/recurrence';
import type { SlotVersion } from '../schedule/slotVersion';
import { listDates, toEpochDay, type CalendarDate, type DateRange } from '../time/calendarDate';
import { getHour, getMinute, type ClockTime } from '../time/clockTime';
import { HOUR_MS, MINUTE_MS, toInstant, toLocalDateTime, type Instant } from '../time/instant';
import { getScheduledDoseId, type DayPosition, type Dose, type DoseRecord } from './dose';

interface DayBucket {
  date: CalendarDate;
  startsAt: Instant;
  /** True when DST begins or ends on this date, so that a clock time is not a fixed distance from midnight. */
  hasOffsetChange: boolean;
  doses: Dose[];
  records: DoseRecord[];
}

function createDayBucket(date: CalendarDate): DayBucket {
  const startsAt = toInstant({ date, time: '00:00' });
  const hasOffsetChange = toInstant({ date, time: '23:59' }) - startsAt !== 24 * HOUR_MS - MINUTE_MS;
  return { date, startsAt, hasOffsetChange, doses: [], records: [] };
}

function resolveTime(date: CalendarDate, time: ClockTime): Pick<Dose, 'time' | 'scheduledAt'> {
  const scheduledAt = toInstant({ date, time });
  // The reading differs from `time` only when DST skips that time.
  const reading = toLocalDateTime(scheduledAt);
  return { time: reading.date === date ? reading.time : time, scheduledAt };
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

function addOccurrences(version: SlotVersion, days: DayBucket[], fromEpochDay: number): void {
  const { slotId, medicationId, personId, name, strength, quantity, unit, time, validFrom, validUntil } = version;
  const timeOfDayMs = getHour(time) * HOUR_MS + getMinute(time) * MINUTE_MS;
  const findNextDay = createNextDayFinder(version.recurrence);
  const findPosition = createPositionFinder(version);
  const lastEpochDay = validUntil === null ? Infinity : toEpochDay(validUntil);

  let epochDay = findNextDay(Math.max(fromEpochDay, toEpochDay(validFrom)));
  for (; epochDay <= lastEpochDay; epochDay = findNextDay(epochDay + 1)) {
    const day = days[epochDay - fromEpochDay];
    if (day === undefined) return;
    const resolvedTime = day.hasOffsetChange ? resolveTime(day.date, time) : null;
    day.doses.push({
      id: getScheduledDoseId(slotId, day.date),
      slotId,
      medicationId,
      personId,
      date: day.date,
      time: resolvedTime?.time ?? time,
      scheduledAt: resolvedTime?.scheduledAt ?? day.startsAt + timeOfDayMs,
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
export function joinRecord(record: DoseRecord, occurrence: Dose | undefined): Dose {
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

type SortKey = Pick<Dose, 'time' | 'name' | 'slotId'> & { id?: string };

function compareWithinDay(first: SortKey, second: SortKey): number {
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  if (first.name !== second.name) return first.name < second.name ? -1 : 1;
  return (first.slotId ?? first.id ?? '') < (second.slotId ?? second.id ?? '') ? -1 : 1;
}

function listDayDoses({ doses, records, hasOffsetChange }: DayBucket): Dose[] {
  if (records.length === 0 && !hasOffsetChange) return doses;
  const dosesById = new Map(doses.map((dose) => [dose.id, dose]));
  for (const record of records) dosesById.set(record.id, joinRecord(record, dosesById.get(record.id)));
  return [...dosesById.values()].sort(compareWithinDay);
}

/**
 * Returns the doses whose calendar date lies in `range`, ordered by date, time and name. It derives them from the
 * versions in force on each date, and always lists a stored record, whatever the schedule now says.
 */
export function listDoses(versions: readonly SlotVersion[], records: readonly DoseRecord[], range: DateRange): Dose[] {
  const days = listDates(range).map(createDayBucket);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const fromEpochDay = toEpochDay(range.from);

  // Sorting the versions leaves each day in order, unless a record or DST gives one of its doses another time.
  for (const version of [...versions].sort(compareWithinDay)) addOccurrences(version, days, fromEpochDay);
  for (const record of records) daysByDate.get(record.date)?.records.push(record);
  return days.flatMap(listDayDoses);
}
