import { createPersonDetailsSchema } from './personSchema';

const DETAILS = { name: 'Mom', color: '#7C5CC4', birthYear: null, allergies: '', areRemindersOn: true };
const parseDetails = (changes) => createPersonDetailsSchema(2027).safeParse({ ...DETAILS, ...changes });

it('trims the name before checking its length', () => {
  expect(parseDetails({ name: ` ${'a'.repeat(40)} ` }).data.name).toBe('a'.repeat(40));
});

it.each([1900, 2027])('accepts the birth year %d', (birthYear) => {
  expect(parseDetails({ birthYear }).success).toBe(true);
});

it.each([
  ['a blank name', 'name', '  '],
  ['a name of 41 characters', 'name', 'a'.repeat(41)],
  ['a birth year before 1900', 'birthYear', 1899],
  ['a future birth year', 'birthYear', 2028],
  ['a fractional birth year', 'birthYear', 1950.5],
  ['a color that is not hexadecimal', 'color', 'red'],
  ['allergies of 501 characters', 'allergies', 'a'.repeat(501)],
])('rejects %s', (_, field, value) => {
  expect(parseDetails({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});
