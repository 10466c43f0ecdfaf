import { z } from 'zod';
import type { ClockTime } from '../time/clockTime';
import { getPeriod, type Period } from '../time/period';
import { clockTimeSchema, createIntegerSchema } from '../validation';
import { FOLLOW_UP_MINUTE_OPTIONS, MAX_LATE_THRESHOLD_MINUTES, SNOOZE_MINUTE_OPTIONS } from './settings';

function createDefaultTimeSchema(period: Period): z.ZodType<ClockTime> {
  return clockTimeSchema.refine((time) => getPeriod(time) === period, `Choose a time in the ${period}.`);
}

export const settingsSchema = z.object({
  defaultTimes: z.object({
    morning: createDefaultTimeSchema('morning'),
    afternoon: createDefaultTimeSchema('afternoon'),
    evening: createDefaultTimeSchema('evening'),
  }),
  lateThresholdMinutes: createIntegerSchema(0, MAX_LATE_THRESHOLD_MINUTES),
  areRemindersOn: z.boolean(),
  snoozeMinutes: z.literal(SNOOZE_MINUTE_OPTIONS),
  followUpMinutes: z.literal(FOLLOW_UP_MINUTE_OPTIONS),
  areNamesHidden: z.boolean(),
  isAppLockOn: z.boolean(),
  disclaimerAcceptedAt: z.int().nullable(),
  lastBackupAt: z.int().nullable(),
  acknowledgedTimeZone: z.string().nullable(),
});
