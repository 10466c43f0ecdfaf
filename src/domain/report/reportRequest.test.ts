import { getRangeError } from './reportRequest';

it.each([
  ['one day', '2027-01-14', null],
  ['eleven years', '2016-01-15', null],
  ['more than eleven years', '2016-01-14', 'A report covers up to 11 years. Choose a later first day.'],
  ['a reversed range', '2027-01-15', 'The first day must be on or before the last day.'],
])('validates %s', (_, from, expectedError) => {
  expect(getRangeError({ from, to: '2027-01-14' })).toBe(expectedError);
});
