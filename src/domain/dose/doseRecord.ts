import { UserFacingError } from '../errors';
import {
  getUtcOffsetMinutes,
  MINUTE_MS,
  toInstant,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from '../time/instant';
import { isIntakeStatus, MAX_NOTE_LENGTH, type DoseFacts, type DoseRecord, type DoseStatus } from './dose';

export interface DoseOutcome {
  status: DoseStatus;
  /** Required for taken and late, and ignored otherwise. */
  takenAt: Instant | null;
  note: string;
}

export const FUTURE_TIME_MESSAGE = 'The time taken cannot be in the future.';

/** Returns the record's offset when it was recorded in a time zone other than the phone's present one. */
function getForeignOffset(record: DoseRecord | null): number | null {
  if (record === null || record.status === 'pending') return null;
  const isLocal = getUtcOffsetMinutes(record.takenAt ?? record.scheduledAt) === record.utcOffsetMinutes;
  return isLocal ? null : record.utcOffsetMinutes;
}

/** Returns the wall-clock reading of `instant` in the time zone where `record` was recorded. */
export function toRecordedDateTime(instant: Instant, record: DoseRecord | null): LocalDateTime {
  return toLocalDateTime(instant, getForeignOffset(record) ?? getUtcOffsetMinutes(instant));
}

/** The inverse of `toRecordedDateTime`. */
export function fromRecordedDateTime(reading: LocalDateTime, record: DoseRecord | null): Instant {
  const foreignOffset = getForeignOffset(record);
  if (foreignOffset === null) return toInstant(reading);
  return Date.parse(`${reading.date}T${reading.time}Z`) - foreignOffset * MINUTE_MS;
}

/** Returns the local date and time at which the dose was taken, as recorded. */
export function getTakenDateTime({ takenAt, utcOffsetMinutes }: DoseRecord): LocalDateTime | null {
  return takenAt === null ? null : toLocalDateTime(takenAt, utcOffsetMinutes);
}

function checkOutcome({ status, takenAt, note }: DoseOutcome, now: Instant): void {
  if (isIntakeStatus(status) && takenAt === null) throw new Error(`takenAt is required for status ${status}`);
  if (isIntakeStatus(status) && takenAt !== null && takenAt > now) {
    throw new UserFacingError(`takenAt ${takenAt} is after now ${now}`, FUTURE_TIME_MESSAGE);
  }
  if (note.length > MAX_NOTE_LENGTH) {
    throw new UserFacingError(
      `note.length ${note.length} exceeds ${MAX_NOTE_LENGTH}`,
      `A note can have at most ${MAX_NOTE_LENGTH} characters.`,
    );
  }
}

/** Copies the dose's facts into a record, so that later edits of the medication leave it unchanged. */
export function createRecord(
  facts: DoseFacts,
  outcome: DoseOutcome,
  previousRecord: DoseRecord | null,
  now: Instant,
): DoseRecord {
  checkOutcome(outcome, now);
  const { id, slotId, medicationId, personId, date, time, scheduledAt, name, strength, quantity, unit } = facts;
  const takenAt = isIntakeStatus(outcome.status) ? outcome.takenAt : null;
  return {
    id,
    slotId,
    medicationId,
    personId,
    date,
    time,
    scheduledAt,
    name,
    strength,
    quantity,
    unit,
    status: outcome.status,
    takenAt,
    utcOffsetMinutes: getForeignOffset(previousRecord) ?? getUtcOffsetMinutes(takenAt ?? scheduledAt),
    note: outcome.note.trim(),
    updatedAt: now,
  };
}
