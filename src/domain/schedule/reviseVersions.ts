import type { Medication } from '../medication/medication';
import { addDays, countDaysBetween } from '../time/calendarDate';
import { getLaterDateTime, type LocalDateTime } from '../time/instant';
import { getStartOfDate } from './boundary';
import { expandSchedule } from './expandSchedule';
import type { Schedule } from './schedule';
import { clipBefore, clipFrom } from './slotRule';
import type { Course, SlotVersion } from './slotVersion';

function getCourse({ anchorDate, endsAt }: Schedule): Course | null {
  return endsAt === null ? null : { firstDate: anchorDate, dayCount: countDaysBetween(anchorDate, endsAt.date) + 1 };
}

function listVersionsFrom(medication: Medication, boundary: LocalDateTime): SlotVersion[] {
  const { id, personId, name, strength, schedule, pause, markedPastOn } = medication;
  if (markedPastOn !== null || pause?.resumption === null) return [];
  const firstDoseAt = pause === null ? boundary : getLaterDateTime(boundary, getStartOfDate(pause.resumption.date));
  const sharedFields = { medicationId: id, personId, name, strength, unit: schedule.unit, course: getCourse(schedule) };
  return clipFrom(expandSchedule(schedule), firstDoseAt).map((rule) => ({ ...rule, ...sharedFields }));
}

function getContentKey({ slotId, time, recurrence, course, name, strength, quantity, unit }: SlotVersion): string {
  return JSON.stringify([slotId, time, recurrence, course, name, strength, quantity, unit]);
}

function isContinuedBy(closedVersion: SlotVersion, version: SlotVersion): boolean {
  return (
    closedVersion.validUntil === addDays(version.validFrom, -1) &&
    getContentKey(closedVersion) === getContentKey(version)
  );
}

/**
 * Returns the medication's versions with everything from `boundary` on replaced by its present schedule. Doses before
 * `boundary` never change. A slot that the change did not touch keeps its version.
 */
export function reviseVersions(
  versions: readonly SlotVersion[],
  medication: Medication,
  boundary: LocalDateTime,
): SlotVersion[] {
  const revisedVersions = clipBefore(versions, boundary);
  for (const version of listVersionsFrom(medication, boundary)) {
    const continuedVersion = revisedVersions.find((closedVersion) => isContinuedBy(closedVersion, version));
    if (continuedVersion) continuedVersion.validUntil = version.validUntil;
    else revisedVersions.push(version);
  }
  return revisedVersions;
}
