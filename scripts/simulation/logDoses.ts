import type { NotificationSystem } from '../../dev/standIns/notificationSystem';
import { logDoses, undoDoseChanges } from '../../src/actions/doseActions';
import { handleResponse } from '../../src/actions/reminders/handleResponse';
import { getScheduledDoseId } from '../../src/domain/dose/dose';
import { fromEpochDay } from '../../src/domain/time/calendarDate';
import type { Household } from './editHousehold';
import type { ReferenceDose } from './reference';
import { DAY_START_MINUTE, MINUTE_MS, toLocalReading } from './regimen';

export const SNOOZE_MINUTES = 10;
const RECENT_MS = 6 * 60 * MINUTE_MS;

const getDisplayDay = ({ day, minute }: { day: number; minute: number }): number =>
  minute < DAY_START_MINUTE ? day - 1 : day;

/** DST can move two doses of one medication to the same instant, and one action logs only the first. */
function dropSimultaneousDoses(doses: readonly ReferenceDose[]): ReferenceDose[] {
  return doses.filter(
    (dose) =>
      !doses.some(
        (other) => other.medication === dose.medication && other.instant === dose.instant && other.slotId < dose.slotId,
      ),
  );
}

/** Logs on Today most of the recent doses, and those due within `leadMs`. Sometimes the user then taps Undo. */
export async function logInApp({ services, reference, random, recordEvent }: Household, leadMs: number): Promise<void> {
  const now = services.clock.getNow();
  const displayedToday = getDisplayDay(toLocalReading(now));
  const doses = dropSimultaneousDoses(
    reference
      .listOutstandingBetween(now - RECENT_MS, now + leadMs)
      .filter((dose) => getDisplayDay(dose) <= displayedToday && random.hasChance(0.9)),
  );
  if (doses.length === 0) return;
  const doseReferences = doses.map(({ slotId, day, medication }) => {
    const date = fromEpochDay(day);
    return { id: getScheduledDoseId(slotId, date), medicationId: medication.id, date };
  });
  recordEvent(`log ${doseReferences.map(({ id }) => id).join(' ')}`);
  const changes = await logDoses(services, doseReferences, { status: random.hasChance(0.95) ? 'taken' : 'missed' });
  if (changes.length !== doses.length) throw new Error(`Logged ${changes.length} doses, expected ${doses.length}`);
  if (random.hasChance(0.03)) {
    recordEvent('undo');
    await undoDoseChanges(services, changes);
  } else {
    for (const { key } of doses) reference.loggedKeys.add(key);
  }
}

/** Presses Taken or Snooze on each recent notification. Returns whether there was one. */
export async function answerNotifications(
  { services, reference, random, recordEvent }: Household,
  system: NotificationSystem,
  namedDoses: ReadonlyMap<string, ReferenceDose[]>,
): Promise<boolean> {
  const now = services.clock.getNow();
  const notifications = system
    .listDelivered()
    .filter(({ identifier, deliveredAt }) => namedDoses.has(identifier) && now - deliveredAt <= RECENT_MS);
  for (const { identifier } of notifications) {
    const doses = namedDoses.get(identifier) ?? [];
    if (doses.some(({ instant }) => now - instant > RECENT_MS)) continue;
    const action = random.hasChance(0.25) ? 'snooze' : 'taken';
    recordEvent(`press ${action} on ${identifier}`);
    system.respond(identifier, action);
    const response = services.notifications.takeLaunchResponse();
    if (response !== null) await handleResponse(services, response);
    for (const { key } of action === 'taken' ? dropSimultaneousDoses(doses) : doses) {
      if (action === 'taken') reference.loggedKeys.add(key);
      else reference.snoozeEnds.set(key, now + SNOOZE_MINUTES * MINUTE_MS);
    }
  }
  return notifications.length > 0;
}
