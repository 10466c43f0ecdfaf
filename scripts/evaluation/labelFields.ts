import { z } from 'zod';
import { splitWords } from '../../src/domain/catalog/searchKey';
import { MANUFACTURER_PREFIXES, RELEASE_MARKERS, SALTS } from '../../src/domain/label/fields/nameWords';

export const labelFieldsSchema = z.object({
  name: z.string().nullable(),
  strength: z.string().nullable(),
  directions: z.string().nullable(),
  quantity: z.number().nullable(),
  rxNumber: z.string().nullable(),
});

export type LabelFields = z.infer<typeof labelFieldsSchema>;

/** Ignores case, whitespace and punctuation other than a decimal point and the percent sign. */
function normalizeValue(value: string | number | null): string | null {
  return value === null
    ? null
    : String(value)
        .toLowerCase()
        .replace(/\.(?!\d)|[^a-z0-9.%]/g, '');
}

function splitName(name: string): { base: string; markers: string[] } {
  const words = splitWords(name).filter((word, index) => index > 0 || !MANUFACTURER_PREFIXES.has(word));
  return {
    base: words.filter((word, index) => index === 0 || !(SALTS.has(word) || RELEASE_MARKERS.has(word))).join(''),
    markers: words.filter((word) => RELEASE_MARKERS.has(word)),
  };
}

/** Accepts the printed name with or without salt and manufacturer, or its completion when it is cut off. */
function matchesName(actual: string, expected: string, { lines, truncatedFields }: LabelContext): boolean {
  const [actualName, expectedName] = [splitName(actual), splitName(expected)];
  const printedWords = splitWords(lines.join(' '));
  return (
    (truncatedFields.includes('name')
      ? actualName.base.startsWith(expectedName.base)
      : actualName.base === expectedName.base) &&
    expectedName.markers.every((marker) => actualName.markers.includes(marker)) &&
    actualName.markers.every((marker) => expectedName.markers.includes(marker) || printedWords.includes(marker))
  );
}

interface LabelContext {
  lines: string[];
  truncatedFields: string[];
}

export function listWrongFields(
  actual: LabelFields,
  expected: LabelFields,
  context: LabelContext,
): (keyof LabelFields)[] {
  return labelFieldsSchema
    .keyof()
    .options.filter((field) =>
      field === 'name' && actual.name !== null && expected.name !== null
        ? !matchesName(actual.name, expected.name, context)
        : normalizeValue(actual[field]) !== normalizeValue(expected[field]),
    );
}
