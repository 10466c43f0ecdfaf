import type { Medication } from '../medication/medication';
import { groupBy, type NonEmptyArray } from '../collections';
import { describeSchedule } from '../schedule/describeSchedule';
import type { Pattern, Slot } from '../schedule/schedule';
import type { Recurrence, SlotVersion } from '../schedule/slotVersion';
import { addDays, type CalendarDate, type DateRange } from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import { EVERY_DAY } from '../time/weekdays';

/** `scheduled` is the first schedule of a medication that the person already took. */
export type DoseChangeKind = 'started' | 'scheduled' | 'changed' | 'paused' | 'stopped' | 'resumed' | 'madeAsNeeded';

export interface DoseChange {
  /** The first date of `after`. */
  date: CalendarDate;
  kind: DoseChangeKind;
  medication: Medication;
  before: SlotVersion[];
  after: SlotVersion[];
}

/** The versions that are in force from `date` until the next regimen's date. */
interface Regimen {
  date: CalendarDate;
  versions: SlotVersion[];
  keys: string[];
}

/** Leaves out the anchor and the course, which move dates without changing what is taken. */
function getVersionKey({ name, strength, time, quantity, unit, recurrence }: SlotVersion): string {
  return JSON.stringify([name, strength, time, quantity, unit, { ...recurrence, anchorDate: null }]);
}

function isSubset(keys: readonly string[], otherKeys: readonly string[]): boolean {
  return keys.every((key) => otherKeys.includes(key));
}

function areEqualSets(keys: readonly string[], otherKeys: readonly string[]): boolean {
  return isSubset(keys, otherKeys) && isSubset(otherKeys, keys);
}

function listRegimens(versions: readonly SlotVersion[]): Regimen[] {
  const dates = versions.flatMap(({ validFrom, validUntil }) =>
    validUntil === null ? [validFrom] : [validFrom, addDays(validUntil, 1)],
  );
  return [...new Set(dates)].sort().map((date) => {
    const activeVersions = versions.filter(
      ({ validFrom, validUntil }) => validFrom <= date && date <= (validUntil ?? date),
    );
    return { date, versions: activeVersions, keys: activeVersions.map(getVersionKey) };
  });
}

/**
 * A change that takes effect during a day (a first dose at 14:00, an edit after a 01:00 dose) leaves one day with parts
 * of both neighboring regimens. That day becomes the first day of the next regimen, or the last day before a stop.
 */
function mergePartialDays(regimens: readonly Regimen[]): Regimen[] {
  return regimens.flatMap((regimen, index) => {
    const previousKeys = regimens[index - 1]?.keys ?? [];
    const next = regimens[index + 1];
    const isPartialDay =
      next?.date === addDays(regimen.date, 1) &&
      regimen.keys.length > 0 &&
      !areEqualSets(previousKeys, next.keys) &&
      !areEqualSets(previousKeys, regimen.keys) &&
      isSubset(regimen.keys, [...previousKeys, ...next.keys]);
    if (!isPartialDay) return [regimen];
    return next.keys.length === 0 ? [] : [{ ...next, date: regimen.date }];
  });
}

/** A gap that later doses follow is a pause, unless a course had run out. */
function getStopKind(
  { pause, schedule, markedPastOn }: Medication,
  { date, before }: Pick<DoseChange, 'date' | 'before'>,
  isLast: boolean,
): DoseChangeKind {
  if (pause !== null && pause.startDate <= date && date < (pause.resumption?.date ?? '9999-12-31')) return 'paused';
  if (isLast) return markedPastOn === null && schedule.pattern.kind === 'asNeeded' ? 'madeAsNeeded' : 'stopped';
  const isCourseOver = before.some(
    ({ course }) => course !== null && addDays(course.firstDate, course.dayCount) <= date,
  );
  return isCourseOver ? 'stopped' : 'paused';
}

function listMedicationChanges(medication: Medication, versions: readonly SlotVersion[]): DoseChange[] {
  const regimens = mergePartialDays(listRegimens(versions));
  return regimens.flatMap(({ date, versions: after, keys }, index): DoseChange[] => {
    const previous = regimens[index - 1];
    if (previous === undefined) {
      return [{ date, medication, before: [], after, kind: medication.startDate < date ? 'scheduled' : 'started' }];
    }
    if (areEqualSets(previous.keys, keys)) return [];
    const change = { date, medication, before: previous.versions, after };
    if (after.length === 0)
      return [{ ...change, kind: getStopKind(medication, change, index === regimens.length - 1) }];
    return [{ ...change, kind: previous.versions.length === 0 ? 'resumed' : 'changed' }];
  });
}

/** Returns each start, stop and change of strength, quantity, time or days in `range`, oldest first. */
export function listDoseChanges(
  medications: readonly Medication[],
  versions: readonly SlotVersion[],
  range: DateRange,
): DoseChange[] {
  const versionsByMedicationId = groupBy(versions, ({ medicationId }) => medicationId);
  return medications
    .flatMap((medication) => listMedicationChanges(medication, versionsByMedicationId.get(medication.id) ?? []))
    .filter(({ date }) => date >= range.from && date <= range.to)
    .sort((first, second) => first.date.localeCompare(second.date));
}

function toPattern(recurrence: Recurrence, isAlternating: boolean): Pattern {
  if (recurrence.kind !== 'interval') return recurrence;
  if (isAlternating) return { kind: 'alternating' };
  const { intervalDayCount } = recurrence;
  return intervalDayCount % 7 === 0
    ? { kind: 'interval', intervalCount: intervalDayCount / 7, intervalUnit: 'week' }
    : { kind: 'interval', intervalCount: intervalDayCount, intervalUnit: 'day' };
}

/** Only an alternating slot has two versions in force. */
function toSlot([{ slotId, time, quantity, recurrence }, alternateVersion]: NonEmptyArray<SlotVersion>): Slot {
  const weekdayMask = recurrence.kind === 'weekdays' ? recurrence.weekdayMask : EVERY_DAY;
  return { id: slotId, time, quantity, weekdayMask, alternateQuantity: alternateVersion?.quantity ?? null };
}

/** Returns the schedule sentence of versions that are in force together, or the empty string for none. */
export function describeVersions(versions: readonly SlotVersion[], formatter: DateFormatter): string {
  if (versions[0] === undefined) return '';
  const { recurrence, unit, validFrom } = versions[0];
  const slots = [...groupBy(versions, ({ slotId }) => slotId).values()].map(toSlot);
  const schedule = {
    pattern: toPattern(recurrence, slots.length < versions.length),
    slots,
    unit,
    anchorDate: 'anchorDate' in recurrence ? recurrence.anchorDate : validFrom,
    firstDoseTime: null,
    end: { kind: 'none' as const },
  };
  return describeSchedule({ schedule, asNeeded: null }, formatter);
}
