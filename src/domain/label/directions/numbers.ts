import { parseQuantity } from '../../medication/parseQuantity';

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...SMALL_NUMBERS.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
]);

const FRACTION_WORDS = new Map([
  ['half', 0.5],
  ['quarter', 0.25],
  ['fourth', 0.25],
]);

interface NumberMatch {
  value: number;
  isSpelled: boolean;
  endIndex: number;
}

type Tokens = readonly string[];

function readFraction(tokens: Tokens, index: number): NumberMatch | null {
  const token = tokens[index] ?? '';
  if (/^\d\/[2348]$/.test(token)) {
    const result = parseQuantity(token);
    return result.isValid ? { value: result.quantity, isSpelled: false, endIndex: index + 1 } : null;
  }
  let wordIndex = ['one', 'a', '1'].includes(token) ? index + 1 : index;
  if (wordIndex > index && tokens[wordIndex] === '-') wordIndex += 1;
  const value = FRACTION_WORDS.get(tokens[wordIndex] ?? '');
  return value === undefined ? null : { value, isSpelled: true, endIndex: wordIndex + 1 };
}

function readSimpleNumber(tokens: Tokens, index: number): NumberMatch | null {
  const token = tokens[index] ?? '';
  if (/^(?:\d{1,7}(?:\.\d{1,4})?|\.\d{1,4})$/.test(token)) {
    return { value: Number(token), isSpelled: false, endIndex: index + 1 };
  }
  const value = NUMBER_WORDS.get(token);
  if (value === undefined) return null;
  const onesIndex = tokens[index + 1] === '-' ? index + 2 : index + 1;
  const ones = NUMBER_WORDS.get(tokens[onesIndex] ?? '') ?? 10;
  const hasOnes = value >= 20 && ones < 10;
  return { value: hasOnes ? value + ones : value, isSpelled: true, endIndex: hasOnes ? onesIndex + 1 : index + 1 };
}

function readNumber(tokens: Tokens, index: number): NumberMatch | null {
  const leadingFraction = readFraction(tokens, index);
  if (leadingFraction) return leadingFraction;
  const whole = readSimpleNumber(tokens, index);
  if (!whole) return null;
  const separator = tokens[whole.endIndex];
  const fraction = readFraction(tokens, whole.endIndex + (separator === 'and' || separator === '-' ? 1 : 0));
  // "one 1/2 tablet" may mean one half-tablet, so only "and" joins mixed notations.
  const isMixedNumber =
    fraction && Number.isInteger(whole.value) && (separator === 'and' || (!whole.isSpelled && !fraction.isSpelled));
  return isMixedNumber ? { ...whole, value: whole.value + fraction.value, endIndex: fraction.endIndex } : whole;
}

/** Reads a number and its restatement in the other notation, as in "two (2)". */
function readGlossedNumber(tokens: Tokens, index: number): NumberMatch | null {
  const number = readNumber(tokens, index);
  const gloss = number && readNumber(tokens, number.endIndex);
  return gloss && gloss.value === number.value && gloss.isSpelled !== number.isSpelled ? gloss : number;
}

function readRange(tokens: Tokens, index: number): { text: string; endIndex: number } | null {
  const lower = readGlossedNumber(tokens, index);
  if (!lower) return null;
  const hasSeparator = ['-', 'to', 'or', 'through'].includes(tokens[lower.endIndex] ?? '');
  const upper = hasSeparator ? readGlossedNumber(tokens, lower.endIndex + 1) : null;
  return upper
    ? { text: `${lower.value}~${upper.value}`, endIndex: upper.endIndex }
    : { text: String(lower.value), endIndex: lower.endIndex };
}

/** Replaces each number with one decimal token ("1.5") and each range with one token ("4~6"). */
export function normalizeNumbers(tokens: Tokens): string[] {
  const output: string[] = [];
  let index = 0;
  while (index < tokens.length) {
    const range = readRange(tokens, index);
    const token = range?.text ?? tokens[index] ?? '';
    const isRangeGloss = token.includes('~') && token === output.at(-1);
    if (!isRangeGloss) output.push(token);
    index = range?.endIndex ?? index + 1;
  }
  return output;
}
