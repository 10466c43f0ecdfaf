import { z } from 'zod';
import { createTextSchema } from '../validation';
import type { Person } from './person';

export type PersonDetails = Omit<Person, 'id' | 'createdAt'>;

const MIN_BIRTH_YEAR = 1900;

export function createPersonDetailsSchema(currentYear: number): z.ZodType<PersonDetails> {
  const yearMessage = `Enter a year from ${MIN_BIRTH_YEAR} to ${currentYear}.`;
  return z.object({
    name: createTextSchema(40).min(1, 'Enter a name.'),
    color: z.string().regex(/^#[\dA-F]{6}$/i),
    birthYear: z.int(yearMessage).min(MIN_BIRTH_YEAR, yearMessage).max(currentYear, yearMessage).nullable(),
    allergies: createTextSchema(500),
    areRemindersOn: z.boolean(),
  });
}
