import type { Dose } from '../dose/dose';
import { formatMedicationTitle, formatQuantity } from '../medication/quantity';
import { formatCount, joinWithAnd } from '../text/phrases';
import type { ClockTime } from '../time/clockTime';
import type { DateFormatter } from '../time/dateFormatter';
import type { NonEmptyArray } from '../collections';
import type { NotificationContent } from './notificationRequest';
import { getDoseFingerprint, serializePayload, type Payload } from './payload';
import type { Shortage } from './supplyNotices';

export interface TextContext {
  formatter: DateFormatter;
  /** Person names by id, or null when notifications must not contain any person or medication name. */
  personNames: ReadonlyMap<string, string> | null;
}

const PARTIAL_WARNING = 'More may be due. The app has the full list.';

type DoseNotificationKind = 'repeat' | 'oneShot' | 'snooze' | 'followUp';

export function createContent(
  title: string,
  body: string,
  payload: Payload = { kind: 'message' },
): NotificationContent {
  // Taken must never log doses that the user could not read.
  const hasDoseActions = payload.kind === 'doses' && payload.hasNames;
  return { title, body, hasDoseActions, payload: serializePayload(payload) };
}

export function formatDoseLine(dose: Dose): string {
  return `${formatMedicationTitle(dose)} · ${formatQuantity(dose.quantity, dose.unit)}`;
}

/** `doses` share one person and one time. With `isPartial`, the text says that they may not be all. */
export function createDoseContent(
  doses: NonEmptyArray<Dose>,
  kind: DoseNotificationKind,
  { formatter, personNames }: TextContext,
  isPartial = false,
): NotificationContent {
  const [{ personId, date, time, name }] = doses;
  const personName = personNames?.get(personId);
  const payload: Payload = {
    kind: 'doses',
    personId,
    date: kind === 'repeat' ? null : date,
    time,
    slots: doses.map((dose) => ({ slotId: dose.slotId ?? '', fingerprint: getDoseFingerprint(dose) })),
    hasNames: personName !== undefined,
    shouldAskWhen: false,
  };
  const prefix = kind === 'followUp' ? 'Not logged yet:' : 'Time for';
  const countText = doses.length === 1 ? '1 medication' : `${doses.length} medications`;
  if (personName === undefined) {
    const body = `Due at ${formatter.formatTime(time)}. Open the app for details.`;
    return createContent(`${prefix} ${countText}`, body, payload);
  }
  // The warning comes first, because a collapsed notification cuts off its last lines.
  const lines = [...(isPartial ? [PARTIAL_WARNING] : []), ...doses.map(formatDoseLine)];
  if (kind === 'snooze' || kind === 'followUp') lines.push(`Due at ${formatter.formatTime(time)}`);
  return createContent(`${prefix} ${doses.length === 1 ? name : countText} — ${personName}`, lines.join('\n'), payload);
}

function formatCheckTitle(timeText: string, names: readonly string[]): string {
  if (names.length === 0) return `Check the ${timeText} doses`;
  const nameText = joinWithAnd(names);
  return names.length === 1 ? `Check ${nameText}'s ${timeText} doses` : `Check the ${timeText} doses for ${nameText}`;
}

/** This repeat also fires when nothing is due, so it asks the user to check and never to take. */
export function createCheckContent(time: ClockTime, personIds: string[], context: TextContext): NotificationContent {
  const names = personIds.flatMap((personId) => context.personNames?.get(personId) ?? []);
  const payload: Payload = { kind: 'check', time, personIds, hasNames: names.length > 0 };
  const title = formatCheckTitle(context.formatter.formatTime(time), names);
  return createContent(title, 'Other reminders may not list everything. Open the app to see what is due.', payload);
}

export function createSupplyContent(shortages: NonEmptyArray<Shortage>, context: TextContext): NotificationContent {
  const { formatter, personNames } = context;
  const medicationIds = shortages.map((shortage) => shortage.medicationId);
  const payload: Payload = { kind: 'supply', medicationIds, hasNames: personNames !== null };
  const countTitle = `${formatCount(shortages.length, 'medication is', 'medications are')} running low`;
  if (personNames === null) return createContent(countTitle, 'Open the app to see the supply.', payload);

  const getPersonName = ({ personId }: Shortage): string => personNames.get(personId) ?? '';
  const formatRunOut = ({ runOutDate }: Shortage): string =>
    `runs out around ${formatter.formatDate(runOutDate, 'weekdayMonthDay')}`;
  const [first] = shortages;
  if (shortages.length === 1) {
    const title = `${first.name} is running low — ${getPersonName(first)}`;
    return createContent(title, `The supply ${formatRunOut(first)}.`, payload);
  }
  const lines = shortages.map((shortage) => `${getPersonName(shortage)}'s ${shortage.name} ${formatRunOut(shortage)}.`);
  return createContent(countTitle, lines.join('\n'), payload);
}
