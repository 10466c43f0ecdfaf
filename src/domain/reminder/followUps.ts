import type { Dose, DoseReference } from '../dose/dose';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/instant';
import { groupBy, type NonEmptyArray } from '../collections';

const FOLLOW_UP_HORIZON_MS = 7 * 24 * HOUR_MS;

export interface Snooze {
  dose: DoseReference;
  remindAt: Instant;
}

/** A further notification for unlogged doses of one person and one time. */
export interface LaterReminder {
  remindAt: Instant;
  isSnoozed: boolean;
  doses: NonEmptyArray<Dose>;
}

/** Returns the snoozes that are still to come and the follow-ups of the next 7 days, each soonest first. */
export function listLaterReminders(
  outstandingDoses: readonly Dose[],
  snoozes: readonly Snooze[],
  followUpMinutes: number,
  now: Instant,
): { snoozed: LaterReminder[]; followUps: LaterReminder[] } {
  const snoozeEnds = new Map(snoozes.map(({ dose, remindAt }) => [dose.id, remindAt]));
  // A snooze lapses when an edit moves its dose to a later time.
  const getRemindAt = (dose: Dose): Instant => Math.max(dose.scheduledAt, snoozeEnds.get(dose.id) ?? 0);

  const nearDoses = outstandingDoses.filter((dose) => dose.scheduledAt <= now + FOLLOW_UP_HORIZON_MS);
  const reminders = [
    ...groupBy(nearDoses, (dose) => `${dose.personId}${dose.date}${dose.time}${getRemindAt(dose)}`).values(),
  ]
    .map((doses) => {
      const remindAt = getRemindAt(doses[0]);
      return { remindAt, isSnoozed: remindAt > doses[0].scheduledAt, doses };
    })
    .sort((first, second) => first.remindAt - second.remindAt);

  // A follow-up counts from the end of a snooze, so that it never interrupts one.
  const followUps = (followUpMinutes === 0 ? [] : reminders)
    .map((reminder) => ({ ...reminder, remindAt: reminder.remindAt + followUpMinutes * MINUTE_MS }))
    .filter(({ remindAt }) => remindAt > now);
  return { snoozed: reminders.filter(({ isSnoozed, remindAt }) => isSnoozed && remindAt > now), followUps };
}
