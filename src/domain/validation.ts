import { z } from 'zod';
import { MAX_DOSE_QUANTITY } from './medication/quantity';
import { isCalendarDate, type CalendarDate } from './time/calendarDate';
import { isClockTime, type ClockTime } from './time/clockTime';

export const calendarDateSchema = z.custom<CalendarDate>(isCalendarDate, 'Choose a date.');
export const clockTimeSchema = z.custom<ClockTime>(isClockTime, 'Choose a time.');

export const doseQuantitySchema = z
  .number('Enter a quantity.')
  .gt(0, 'The quantity must be more than 0.')
  .max(MAX_DOSE_QUANTITY, `The quantity can be at most ${MAX_DOSE_QUANTITY}.`);

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.number(message).int(message).min(minimum, message).max(maximum, message);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}
