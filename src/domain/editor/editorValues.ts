import { z } from 'zod';
import { ICON_COLORS, ICON_SHAPES, MEDICATION_FORMS, MEDICATION_ROUTES } from '../medication/forms';
import type { Medication } from '../medication/medication';
import { photoFileSchema } from '../medication/photoFile';
import { DOSE_UNITS } from '../medication/quantity';
import type { CalendarDate } from '../time/calendarDate';
import { calendarDateSchema, clockTimeSchema } from '../validation';

/*
 * These schemas describe what the editor holds while the user types, so that a stored draft can be checked. They have
 * no limits: numbers are text, and `medicationInputSchema` validates what they convert to.
 */

const SCHEDULE_KINDS = [
  'daily',
  'weekdays',
  'interval',
  'alternating',
  'cycle',
  'monthly',
  'taper',
  'asNeeded',
] as const;

const slotValuesSchema = z.object({
  id: z.string(),
  time: clockTimeSchema,
  quantity: z.string(),
  weekdayMask: z.number(),
  alternateQuantity: z.string(),
});

/** Holds the fields of every kind, so that switching the kind and back loses nothing. */
const patternValuesSchema = z.object({
  /** Null until the user chooses. */
  kind: z.enum(SCHEDULE_KINDS).nullable(),
  intervalCount: z.string(),
  intervalUnit: z.enum(['day', 'week']),
  onDayCount: z.string(),
  offDayCount: z.string(),
  dayOfMonth: z.string(),
  steps: z.array(z.object({ quantity: z.string(), dayCount: z.string() })),
  isLastStepOpenEnded: z.boolean(),
});

const scheduleValuesSchema = z.object({
  pattern: patternValuesSchema,
  slots: z.array(slotValuesSchema),
  /** The hourly preset that filled `slots`, until the user edits their times. */
  hourly: z.object({ hourCount: z.literal([4, 6, 8, 12]), firstTime: clockTimeSchema }).nullable(),
  unit: z.enum(DOSE_UNITS),
  /** Null until the user chooses; see `getAnchorDate`. */
  anchorDate: calendarDateSchema.nullable(),
  /** The slot of the first dose. Null until the user chooses; see `getFirstDoseTime`. */
  firstSlotId: z.string().nullable(),
  end: z.object({
    kind: z.enum(['none', 'date', 'days', 'doses']),
    date: calendarDateSchema.nullable(),
    dayCount: z.string(),
    doseCount: z.string(),
  }),
  asNeeded: z.object({
    isBesideSchedule: z.boolean(),
    quantity: z.string(),
    maxDosesPer24Hours: z.string(),
    minIntervalHours: z.string(),
  }),
});

export const SCANNED_FIELDS = [
  'name',
  'strength',
  'form',
  'route',
  'directions',
  'dispensedQuantity',
  'rxNumber',
  'schedule',
] as const;

export const editorValuesSchema = z.object({
  name: z.string(),
  catalogId: z.string().nullable(),
  strength: z.string(),
  form: z.enum(MEDICATION_FORMS),
  route: z.enum(MEDICATION_ROUTES),
  appearance: z.object({ shape: z.enum(ICON_SHAPES), color: z.enum(ICON_COLORS) }),
  schedule: scheduleValuesSchema,
  startDate: calendarDateSchema,
  shouldFillEarlierDays: z.boolean(),
  directions: z.string(),
  /** The directions that the form opened with. No schedule is offered from them, since a scan may have cut them off. */
  initialDirections: z.string(),
  purpose: z.string(),
  prescriber: z.string(),
  notes: z.string(),
  isSupplyTracked: z.boolean(),
  /** `unit` is the unit in which `text` was counted. */
  supplyCount: z.object({ text: z.string(), unit: z.enum(DOSE_UNITS), isEdited: z.boolean() }),
  supplyNoticeDayCount: z.string(),
  dispensedQuantity: z.string(),
  rxNumber: z.string(),
  pharmacyPhone: z.string(),
  areRemindersOn: z.boolean(),
  isFromScan: z.boolean(),
  isVerified: z.boolean(),
  scannedFields: z.array(z.enum(SCANNED_FIELDS)),
  photos: z.array(photoFileSchema),
  /** The photo that the camera or the library is open for. */
  pendingPhoto: photoFileSchema.nullable(),
});

export type EditorValues = z.infer<typeof editorValuesSchema>;
export type ScheduleValues = EditorValues['schedule'];
export type PatternValues = ScheduleValues['pattern'];
export type SlotValues = ScheduleValues['slots'][number];
export type ScannedField = (typeof SCANNED_FIELDS)[number];

/** What the values are read against. */
export interface EditorContext {
  medicationId: string;
  personId: string;
  /** Null for a new medication. */
  stored: Medication | null;
  today: CalendarDate;
}
