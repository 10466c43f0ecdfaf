import { z } from 'zod';
import { countsFromAnchor } from '../schedule/expandSchedule';
import { asNeededRuleSchema, scheduleInputSchema } from '../schedule/scheduleSchema';
import { calendarDateSchema, createIntegerSchema, createTextSchema } from '../validation';
import { ICON_COLORS, ICON_SHAPES, MEDICATION_FORMS, MEDICATION_ROUTES } from './forms';
import type { MedicationInput } from './planSave';

const MAX_SUPPLY_QUANTITY = 99_999;

export const supplyQuantitySchema = z
  .number('Enter a quantity.')
  .min(0, 'The quantity cannot be negative.')
  .max(MAX_SUPPLY_QUANTITY, `The quantity can be at most ${MAX_SUPPLY_QUANTITY}.`);

export const refillQuantitySchema = supplyQuantitySchema.gt(0, 'The quantity must be more than 0.');

export const medicationDetailsSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter the medication’s name.'),
  catalogId: z.string().nullable(),
  strength: createTextSchema(80),
  form: z.enum(MEDICATION_FORMS),
  route: z.enum(MEDICATION_ROUTES),
  appearance: z.object({ shape: z.enum(ICON_SHAPES), color: z.enum(ICON_COLORS) }),
  directions: createTextSchema(500),
  purpose: createTextSchema(80),
  prescriber: createTextSchema(80),
  notes: createTextSchema(2000),
  startDate: calendarDateSchema,
  asNeeded: asNeededRuleSchema.nullable(),
  dispensedQuantity: refillQuantitySchema.nullable(),
  rxNumber: createTextSchema(40),
  pharmacyPhone: createTextSchema(40).refine(
    (text) => text === '' || text.replace(/\D/g, '').length >= 3,
    'Enter the phone number in digits.',
  ),
  supplyNoticeDayCount: createIntegerSchema(1, 60),
  areRemindersOn: z.boolean(),
  isFromScan: z.boolean(),
  isVerified: z.boolean(),
});

function checkMedication({ details, schedule }: MedicationInput, context: z.RefinementCtx): void {
  const { pattern, end, anchorDate } = schedule;
  if (pattern.kind === 'asNeeded' && details.asNeeded === null) {
    context.addIssue({ code: 'custom', path: ['details', 'asNeeded'], message: 'Enter the as-needed quantity.' });
  }
  if (end.kind === 'date' && (end.date < details.startDate || (countsFromAnchor(schedule) && end.date < anchorDate))) {
    context.addIssue({
      code: 'custom',
      path: ['schedule', 'end', 'date'],
      message: 'The end cannot be before the start.',
    });
  }
}

/** Each issue's message is written for the user, and its path names the field. */
export const medicationInputSchema: z.ZodType<MedicationInput> = z
  .object({
    id: z.string().min(1),
    personId: z.string().min(1),
    details: medicationDetailsSchema,
    schedule: scheduleInputSchema,
    shouldFillEarlierDays: z.boolean(),
  })
  .superRefine(checkMedication);
