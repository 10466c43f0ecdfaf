import { z } from 'zod';
import { DOSE_STATUSES, getScheduledDoseId, isIntakeStatus, MAX_NOTE_LENGTH, type DoseRecord } from '../dose/dose';
import type { Medication } from '../medication/medication';
import { medicationDetailsSchema, supplyQuantitySchema } from '../medication/medicationSchema';
import type { Photo } from '../medication/photo';
import { photoFileSchema } from '../medication/photoFile';
import { DOSE_UNITS } from '../medication/quantity';
import type { Person } from '../person/person';
import { createPersonDetailsSchema } from '../person/personSchema';
import { scheduleInputSchema } from '../schedule/scheduleSchema';
import type { SlotVersion } from '../schedule/slotVersion';
import type { SupplyEvent } from '../supply/supply';
import { EVERY_DAY } from '../time/weekdays';
import { calendarDateSchema, clockTimeSchema, doseQuantitySchema } from '../validation';

export interface Entries {
  people: Person;
  medications: Medication;
  slotVersions: SlotVersion;
  doses: DoseRecord;
  supplyEvents: SupplyEvent;
  photos: Photo;
}

export type CollectionName = keyof Entries;

/** The restoring phone's clock can be wrong, so no value is compared with the current time. */
const MAX_YEAR = 9999;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

export const instantSchema = z
  .int()
  .min(Date.parse('0000-01-01'))
  .max(Date.parse(`${MAX_YEAR}-12-31`));
const idSchema = z.string().min(1).max(200);
const dayCountSchema = z.int().min(1);
const localDateTimeSchema = z.object({ date: calendarDateSchema, time: clockTimeSchema });

const personSchema = createPersonDetailsSchema(MAX_YEAR).and(z.object({ id: idSchema, createdAt: instantSchema }));

const pauseSchema = z.object({
  startDate: calendarDateSchema,
  stoppedAt: localDateTimeSchema,
  usedDoseCount: z.int().min(0),
  resumption: z.object({ date: calendarDateSchema, mode: z.enum(['keepDates', 'continue']) }).nullable(),
});

const medicationSchema = medicationDetailsSchema
  .extend({
    id: idSchema,
    personId: idSchema,
    schedule: scheduleInputSchema.and(
      z.object({ startsAt: localDateTimeSchema, endsAt: localDateTimeSchema.nullable() }),
    ),
    pause: pauseSchema.nullable(),
    markedPastOn: calendarDateSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(({ schedule, asNeeded }) => schedule.pattern.kind !== 'asNeeded' || asNeeded !== null, {
    path: ['asNeeded'],
  });

const recurrenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weekdays'), weekdayMask: z.int().min(1).max(EVERY_DAY) }),
  z.object({ kind: z.literal('interval'), anchorDate: calendarDateSchema, intervalDayCount: dayCountSchema }),
  z.object({
    kind: z.literal('cycle'),
    anchorDate: calendarDateSchema,
    onDayCount: dayCountSchema,
    offDayCount: dayCountSchema,
  }),
  z.object({ kind: z.literal('monthly'), dayOfMonth: dayCountSchema.max(31) }),
]);

/** What slot versions and doses copy from their medication. */
const prescriptionSchema = z.object({
  medicationId: idSchema,
  personId: idSchema,
  name: medicationDetailsSchema.shape.name,
  strength: medicationDetailsSchema.shape.strength,
  quantity: doseQuantitySchema,
  unit: z.enum(DOSE_UNITS),
  time: clockTimeSchema,
});

const slotVersionSchema = prescriptionSchema
  .extend({
    slotId: idSchema,
    validFrom: calendarDateSchema,
    validUntil: calendarDateSchema.nullable(),
    recurrence: recurrenceSchema,
    course: z.object({ firstDate: calendarDateSchema, dayCount: z.int() }).nullable(),
  })
  .refine(({ validFrom, validUntil }) => validUntil === null || validUntil >= validFrom, { path: ['validUntil'] });

const doseSchema = prescriptionSchema
  .extend({
    id: idSchema,
    slotId: idSchema.nullable(),
    date: calendarDateSchema,
    scheduledAt: instantSchema,
    status: z.enum(DOSE_STATUSES),
    takenAt: instantSchema.nullable(),
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    note: z.string().max(MAX_NOTE_LENGTH),
    updatedAt: instantSchema,
  })
  .refine(({ id, slotId, date }) => slotId === null || id === getScheduledDoseId(slotId, date), { path: ['id'] })
  .refine(({ status, takenAt }) => isIntakeStatus(status) === (takenAt !== null), { path: ['takenAt'] });

const supplyEventSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  kind: z.enum(['count', 'refill']),
  quantity: supplyQuantitySchema,
  occurredAt: instantSchema,
});

/** `filePath` is relative to the manifest. */
const photoSchema = photoFileSchema.extend({ id: idSchema, medicationId: idSchema, createdAt: instantSchema });

/**
 * Entries pass through these schemas when they are written and when they are read. A new field of an entity fails the
 * type check here, and any change to a schema fails the comparison with test/fixtures/backup-v1.schema.json.
 */
export const ENTRY_SCHEMAS: { [Name in CollectionName]: z.ZodType<Entries[Name]> } = {
  people: personSchema,
  medications: medicationSchema,
  slotVersions: slotVersionSchema,
  doses: doseSchema,
  supplyEvents: supplyEventSchema,
  photos: photoSchema,
};
