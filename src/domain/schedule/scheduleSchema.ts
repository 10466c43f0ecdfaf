import { z } from 'zod';
import { DOSE_UNITS } from '../medication/quantity';
import { EVERY_DAY } from '../time/weekdays';
import { calendarDateSchema, clockTimeSchema, createIntegerSchema, doseQuantitySchema } from '../validation';
import type { AsNeededRule, ScheduleInput, Slot } from './schedule';

export const MAX_SLOT_COUNT = 24;
export const MAX_TAPER_STEP_COUNT = 30;
const MAX_INTERVAL_DAY_COUNT = 366;
const MAX_INTERVAL_WEEK_COUNT = 52;
const MAX_COURSE_LENGTH = 999;

const dayCountSchema = createIntegerSchema(1, MAX_INTERVAL_DAY_COUNT);

const patternSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal(['daily', 'weekdays', 'alternating', 'asNeeded']) }),
  z
    .object({ kind: z.literal('interval'), intervalCount: dayCountSchema, intervalUnit: z.enum(['day', 'week']) })
    .refine(({ intervalCount, intervalUnit }) => intervalUnit === 'day' || intervalCount <= MAX_INTERVAL_WEEK_COUNT, {
      path: ['intervalCount'],
      error: `Enter a whole number from 1 to ${MAX_INTERVAL_WEEK_COUNT}.`,
    }),
  z.object({ kind: z.literal('cycle'), onDayCount: dayCountSchema, offDayCount: dayCountSchema }),
  z.object({ kind: z.literal('monthly'), dayOfMonth: createIntegerSchema(1, 31) }),
  z.object({
    kind: z.literal('taper'),
    steps: z
      .array(z.object({ quantity: doseQuantitySchema, dayCount: dayCountSchema.nullable() }))
      .min(1, 'Add at least one step.')
      .max(MAX_TAPER_STEP_COUNT, `A taper can have at most ${MAX_TAPER_STEP_COUNT} steps.`)
      .refine(
        (steps) => steps.slice(0, -1).every(({ dayCount }) => dayCount !== null),
        'Only the last step can go on with no end.',
      ),
  }),
]);

const slotSchema = z.object({
  id: z.string().min(1),
  time: clockTimeSchema,
  quantity: doseQuantitySchema,
  weekdayMask: z.number().int().min(1, 'Choose at least one day.').max(EVERY_DAY),
  alternateQuantity: doseQuantitySchema.nullable(),
});

const courseEndSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('date'), date: calendarDateSchema }),
  z.object({ kind: z.literal('days'), dayCount: createIntegerSchema(1, MAX_COURSE_LENGTH) }),
  z.object({ kind: z.literal('doses'), doseCount: createIntegerSchema(1, MAX_COURSE_LENGTH) }),
]);

function canCoincide(first: Slot, second: Slot, { pattern }: ScheduleInput): boolean {
  return first.time === second.time && (pattern.kind !== 'weekdays' || (first.weekdayMask & second.weekdayMask) !== 0);
}

function checkSchedule(schedule: ScheduleInput, context: z.RefinementCtx): void {
  const { pattern, slots, end } = schedule;
  const addIssue = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });

  if (pattern.kind !== 'asNeeded' && slots.length === 0) addIssue(['slots'], 'Add at least one time.');
  if (pattern.kind === 'asNeeded' && slots.length > 0) addIssue(['slots'], 'An as-needed schedule has no times.');
  if (pattern.kind === 'asNeeded' && end.kind === 'doses') addIssue(['end'], 'Choose an end date or a number of days.');
  if (pattern.kind === 'taper' && end.kind !== 'none') addIssue(['end'], 'A taper ends with its last step.');
  if (new Set(slots.map(({ id }) => id)).size < slots.length) addIssue(['slots'], 'A time is listed twice.');

  slots.forEach((slot, index) => {
    if (slots.slice(0, index).some((earlierSlot) => canCoincide(earlierSlot, slot, schedule))) {
      addIssue(['slots', index, 'time'], 'There is already a dose at this time on the same day.');
    }
    if (pattern.kind === 'alternating' && slot.alternateQuantity === null) {
      addIssue(['slots', index, 'alternateQuantity'], 'Enter a quantity.');
    }
  });
}

export const scheduleInputSchema: z.ZodType<ScheduleInput> = z
  .object({
    pattern: patternSchema,
    slots: z.array(slotSchema).max(MAX_SLOT_COUNT, `A medication can have at most ${MAX_SLOT_COUNT} times.`),
    unit: z.enum(DOSE_UNITS),
    anchorDate: calendarDateSchema,
    firstDoseTime: clockTimeSchema.nullable(),
    end: courseEndSchema,
  })
  .superRefine(checkSchedule);

export const asNeededRuleSchema: z.ZodType<AsNeededRule> = z.object({
  quantity: doseQuantitySchema,
  maxDosesPer24Hours: createIntegerSchema(1, 99).nullable(),
  minIntervalMinutes: z
    .number('Enter a number of hours.')
    .int()
    .min(1, 'The time between doses must be more than 0.')
    .max(7 * 24 * 60, 'The time between doses can be at most 168 hours.')
    .nullable(),
});
