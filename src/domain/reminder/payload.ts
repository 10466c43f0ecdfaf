import { z } from 'zod';
import { getScheduledDoseId, isLogged, isOutstanding, type Dose, type DoseFacts } from '../dose/dose';
import { addDays, isCalendarDate, type CalendarDate } from '../time/calendarDate';
import { isClockTime, type ClockTime } from '../time/clockTime';
import { toCalendarDate, toInstant, type Instant } from '../time/instant';

const PAYLOAD_VERSION = 1;

export const timeSchema = z.custom<ClockTime>(isClockTime);
export const dateSchema = z.custom<CalendarDate>(isCalendarDate);

const payloadSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('doses'),
    personId: z.string(),
    /** Null for a repeat, whose date follows from its delivery. */
    date: dateSchema.nullable(),
    time: timeSchema,
    slots: z.array(z.object({ slotId: z.string(), fingerprint: z.number() })),
    hasNames: z.boolean(),
    shouldAskWhen: z.boolean(),
  }),
  z.object({ kind: z.literal('check'), time: timeSchema, personIds: z.array(z.string()), hasNames: z.boolean() }),
  z.object({ kind: z.literal('supply'), medicationIds: z.array(z.string()), hasNames: z.boolean() }),
  z.object({ kind: z.literal('message') }),
]);

const envelopeSchema = z.object({ version: z.literal(PAYLOAD_VERSION), content: payloadSchema });

/** What a notification refers to. It holds no name, so hiding names leaves none in the system's store. */
export type Payload = z.infer<typeof payloadSchema>;
type DosesPayload = Extract<Payload, { kind: 'doses' }>;
type CheckPayload = Extract<Payload, { kind: 'check' }>;

export function serializePayload(content: Payload): string {
  return JSON.stringify({ version: PAYLOAD_VERSION, content });
}

/** Text that this version did not write is read as a message, which refers to nothing. */
export function parsePayload(text: string): Payload {
  try {
    return envelopeSchema.parse(JSON.parse(text)).content;
  } catch {
    return { kind: 'message' };
  }
}

/** Returns a 32-bit hash of what a notification says about a dose, so that a response can detect a later edit. */
export function getDoseFingerprint({ name, strength, quantity, unit }: DoseFacts): number {
  const text = `${name}|${strength}|${quantity}|${unit}`;
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) hash = (hash * 31 + text.charCodeAt(index)) | 0;
  return hash;
}

/** For a repeat, returns the date of the occurrence nearest to `deliveredAt`, which can be early or late after travel. */
export function getPayloadDate(payload: DosesPayload | CheckPayload, deliveredAt: Instant): CalendarDate {
  if (payload.kind === 'doses' && payload.date !== null) return payload.date;
  const deliveryDate = toCalendarDate(deliveredAt);
  const getDistance = (date: CalendarDate): number => Math.abs(toInstant({ date, time: payload.time }) - deliveredAt);
  return [deliveryDate, addDays(deliveryDate, -1), addDays(deliveryDate, 1)].reduce((nearest, date) =>
    getDistance(date) < getDistance(nearest) ? date : nearest,
  );
}

export interface PayloadDoses {
  /** Unlogged, and exactly as the notification described them. */
  current: Dose[];
  logged: Dose[];
  /** The number of doses that were edited or removed since. */
  changedCount: number;
}

/** Compares the doses that a notification was about with `doses`, which must cover `date`. */
export function matchPayloadDoses(payload: DosesPayload, date: CalendarDate, doses: readonly Dose[]): PayloadDoses {
  const scheduledAt = toInstant({ date, time: payload.time });
  const match: PayloadDoses = { current: [], logged: [], changedCount: 0 };
  for (const { slotId, fingerprint } of payload.slots) {
    const doseId = getScheduledDoseId(slotId, date);
    const dose = doses.find(({ id }) => id === doseId);
    const isUnchanged = dose?.scheduledAt === scheduledAt && getDoseFingerprint(dose) === fingerprint;
    if (dose !== undefined && isLogged(dose)) match.logged.push(dose);
    else if (isUnchanged && isOutstanding(dose)) match.current.push(dose);
    else match.changedCount += 1;
  }
  return match;
}

/** Returns the unlogged doses among `doses` that a check repeat asks about on `date`. */
export function listCheckedDoses(payload: CheckPayload, date: CalendarDate, doses: readonly Dose[]): Dose[] {
  const scheduledAt = toInstant({ date, time: payload.time });
  return doses.filter(
    (dose) => dose.scheduledAt === scheduledAt && isOutstanding(dose) && payload.personIds.includes(dose.personId),
  );
}
