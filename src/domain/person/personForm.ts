import { z } from 'zod';
import { parseWholeNumber } from '../text/parseWholeNumber';
import { PERSON_COLORS, type Person } from './person';
import { createPersonDetailsSchema, type PersonDetails } from './personSchema';

export type PersonFormValues = Omit<PersonDetails, 'birthYear'> & { birthYear: string };

/** Returns the first of the colors that the fewest `people` have. */
function suggestPersonColor(people: readonly Pick<Person, 'color'>[]): string {
  const countUses = (color: string): number => people.filter((person) => person.color === color).length;
  return PERSON_COLORS.map(({ value }): string => value).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}

export function createPersonFormValues(person: Person | undefined, people: readonly Person[]): PersonFormValues {
  return {
    name: person?.name ?? '',
    color: person?.color ?? suggestPersonColor(people),
    birthYear: String(person?.birthYear ?? ''),
    allergies: person?.allergies ?? '',
    areRemindersOn: person?.areRemindersOn ?? true,
  };
}

export function createPersonFormSchema(currentYear: number): z.ZodType<PersonDetails, PersonFormValues> {
  return z
    .custom<PersonFormValues>()
    .transform((values): unknown => ({
      ...values,
      birthYear: values.birthYear.trim() === '' ? null : parseWholeNumber(values.birthYear),
    }))
    .pipe(createPersonDetailsSchema(currentYear));
}
