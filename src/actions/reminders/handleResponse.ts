import { deleteResponse, isResponseHandled, markResponseHandled } from '../../database/notificationResponseRepository';
import { readDisplayedToday, readDoses } from '../../database/readDoses';
import { getSettings } from '../../database/settingsRepository';
import { writeSnoozes } from '../../database/snoozeRepository';
import type { Dose } from '../../domain/dose/dose';
import { isLoggedEarly } from '../../domain/dose/doseState';
import {
  getPayloadDate,
  listCheckedDoses,
  matchPayloadDoses,
  parsePayload,
  type PayloadDoses,
} from '../../domain/reminder/payload';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/instant';
import { getDisplayDate } from '../../domain/time/period';
import type { NotificationResponse } from '../../services/notificationScheduler';
import type { CoreServices } from '../../services/services';
import { logDoses, type DoseChange } from '../doseActions';
import { getReminderState } from './reminderState';

const ASK_WHEN_AFTER_MS = 12 * HOUR_MS;

/** The doses that Today should show. `date` is the displayed day. */
export interface DoseFocus {
  date: CalendarDate;
  doseIds: string[];
  shouldAskWhen: boolean;
}

type DoseOutcome =
  | { kind: 'logged'; doses: Dose[]; changes: DoseChange[]; changedCount: number }
  | { kind: 'snoozed'; snoozeMinutes: number }
  /** Nothing was written. `tooEarly` and `askWhen` need an answer that a notification cannot collect. */
  | { kind: 'opened' | 'alreadyLogged' | 'changed' | 'tooEarly' | 'askWhen' };

export type ResponseOutcome =
  (DoseOutcome & { focus: DoseFocus }) | { kind: 'supply'; medicationIds: string[] } | { kind: 'ignored' };

async function snoozeDoses({ clock, database }: CoreServices, doses: readonly Dose[]): Promise<DoseOutcome> {
  const now = clock.getNow();
  return database.write(async (sql) => {
    const { snoozeMinutes } = await getSettings(sql);
    const snoozes = doses.map((dose) => ({ dose, remindAt: now + snoozeMinutes * MINUTE_MS }));
    await writeSnoozes(sql, snoozes, now);
    return { kind: 'snoozed', snoozeMinutes };
  });
}

async function applyAction(
  services: CoreServices,
  action: NotificationResponse['action'],
  { current, changedCount }: PayloadDoses,
): Promise<DoseOutcome> {
  const [first] = current;
  if (first === undefined && changedCount > 0) return { kind: 'changed' };
  if (action === 'open') return { kind: 'opened' };
  if (first === undefined) return { kind: 'alreadyLogged' };

  const now = services.clock.getNow();
  const displayedToday = await services.database.read((sql) => readDisplayedToday(sql, now));
  // After westward travel, Android can deliver a reminder before its dose's time.
  if (isLoggedEarly(first.scheduledAt, now) || getDisplayDate(first) > displayedToday) return { kind: 'tooEarly' };
  if (action === 'snooze') return snoozeDoses(services, current);
  if (now - first.scheduledAt > ASK_WHEN_AFTER_MS) return { kind: 'askWhen' };

  const changes = await logDoses(services, current, { status: 'taken' });
  return changes.length === 0 ? { kind: 'alreadyLogged' } : { kind: 'logged', doses: current, changes, changedCount };
}

async function applyResponse(services: CoreServices, response: NotificationResponse): Promise<ResponseOutcome> {
  const payload = parsePayload(response.payload);
  if (payload.kind === 'message') return { kind: 'ignored' };
  if (payload.kind === 'supply') return { kind: 'supply', medicationIds: payload.medicationIds };

  const date = getPayloadDate(payload, response.deliveredAt);
  const scope = payload.kind === 'doses' ? { personId: payload.personId } : {};
  const dayDoses = await services.database.read((sql) => readDoses(sql, { from: date, to: date }, scope));
  const displayedToday = await services.database.read((sql) => readDisplayedToday(sql, services.clock.getNow()));
  const createFocus = (doses: readonly Dose[], shouldAskWhen: boolean): DoseFocus => ({
    date: doses.length === 0 ? displayedToday : getDisplayDate({ date, time: payload.time }),
    doseIds: doses.map(({ id }) => id),
    shouldAskWhen,
  });
  if (payload.kind === 'check') {
    return { kind: 'opened', focus: createFocus(listCheckedDoses(payload, date, dayDoses), false) };
  }

  const match = matchPayloadDoses(payload, date, dayDoses);
  const outcome = await applyAction(services, response.action, match);
  if (match.current.length === 0) return { ...outcome, focus: createFocus(match.logged, false) };
  return { ...outcome, focus: createFocus(match.current, outcome.kind === 'askWhen' || payload.shouldAskWhen) };
}

async function applyNewResponse(services: CoreServices, response: NotificationResponse): Promise<ResponseOutcome> {
  const { clock, database, notifications } = services;
  if (await database.read((sql) => isResponseHandled(sql, response))) return { kind: 'ignored' };
  const outcome = await applyResponse(services, response).catch(async (error: unknown) => {
    // The user is told of the failure, so a deferred response must not be applied at a later start.
    await database.write((sql) => deleteResponse(sql, response));
    throw error;
  });
  // The mark comes last, so that a button still works when the process dies before its write. Android leaves a
  // notification on screen after a button press. A failure of either call must not hide the committed outcome.
  await Promise.allSettled([
    database.write((sql) => markResponseHandled(sql, response, clock.getNow())),
    notifications.dismiss(response.identifier),
  ]);
  return outcome;
}

/**
 * Applies a tap or button press once, after checking the notification against the database. A response that was already
 * handled is `ignored`. The caller syncs afterward, and must not call it while the time zone is stale.
 */
export function handleResponse(services: CoreServices, response: NotificationResponse): Promise<ResponseOutcome> {
  return getReminderState(services.database).responseMutex.runExclusive(() => applyNewResponse(services, response));
}
