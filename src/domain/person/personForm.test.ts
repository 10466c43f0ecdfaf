import { PERSON_COLORS } from './person';
import { createPersonFormSchema, createPersonFormValues } from './personForm';

const [VIOLET, RUST, BLUE] = PERSON_COLORS.map(({ value }) => value);
const getDefaultColor = (colors) =>
  createPersonFormValues(
    undefined,
    colors.map((color) => ({ color })),
  ).color;
const parseBirthYear = (birthYear) =>
  createPersonFormSchema(2027).safeParse({ ...createPersonFormValues(undefined, []), name: 'Mom', birthYear });

it('suggests the first unused color', () => {
  expect(getDefaultColor([VIOLET, BLUE])).toBe(RUST);
});

it('suggests the least used color once all are in use', () => {
  expect(getDefaultColor([...PERSON_COLORS.map(({ value }) => value), VIOLET])).toBe(RUST);
});

it.each([
  ['', null],
  [' 1951 ', 1951],
  ['１９５１', 1951],
  ['2027', 2027],
])('reads the birth year "%s" as %s', (text, expected) => {
  expect(parseBirthYear(text).data.birthYear).toBe(expected);
});

it.each(['51', '2028', '2e3', '1951.0', 'soon'])('refuses the birth year "%s"', (text) => {
  expect(parseBirthYear(text).error.issues).toMatchObject([
    { path: ['birthYear'], message: 'Enter a year from 1900 to 2027.' },
  ]);
});
