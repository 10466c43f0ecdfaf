import { getInitial } from './getInitial';

it.each([
  ['a lowercase name', 'mom', 'M'],
  ['leading whitespace', '  Leo', 'L'],
  ['a combining accent', 'e\u0301mile', 'E\u0301'],
  ['a character outside the BMP', '𠮷田', '𠮷'],
  ['an emoji with a skin tone', '👵🏽 Nana', '👵🏽'],
  ['a ZWJ sequence', '👩‍👩‍👧 Us', '👩‍👩‍👧'],
  ['two flags', '🇺🇸🇲🇽', '🇺🇸'],
  ['an empty name', '', ''],
])('returns the first grapheme for %s', (_description, name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
