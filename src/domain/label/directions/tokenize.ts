import { isWithinEditDistance } from '../spelling';
import { normalizeNumbers, NUMBER_WORDS } from './numbers';
import { UNITS_BY_WORD } from './units';
import {
  ADVICE_OPENERS,
  CORRECTABLE_WORDS,
  EVENT_WORDS,
  EXPANSIONS,
  NEUTRAL_WORDS,
  PREPOSITIONS,
  SCHEDULE_WORDS,
  VERBS,
} from './vocabulary';

const PHRASE_WORDS = `and or then daily night noon lunch dinner meals bed today tonight tomorrow now avoid do maximum mdd
  exceed monday friday sunday through refill refills qty quantity supply awake waking finished instructed prescribed`;

export const KNOWN_WORDS: ReadonlySet<string> = new Set([
  ...[ADVICE_OPENERS, CORRECTABLE_WORDS, EVENT_WORDS, NEUTRAL_WORDS, PREPOSITIONS, SCHEDULE_WORDS, VERBS].flatMap(
    (words) => [...words],
  ),
  ...EXPANSIONS.keys(),
  ...NUMBER_WORDS.keys(),
  ...UNITS_BY_WORD.keys(),
  ...PHRASE_WORDS.split(/\s+/),
]);

const REWRITES: [RegExp, string][] = [
  [/⁄/g, '/'],
  [/[μµ]g/g, 'mcg'],
  [/[‐-―−]/g, '-'],
  [/×/g, 'x'],
  [/['’]|\(e?s\)/g, ''],
  [/\b([bqt])\.([io])\.d\b\.?/g, '$1$2d'],
  [/\bp\.r\.n\b\.?/g, 'prn'],
  [/\b(q\.)?([aph])\.([mos])\b\.?/g, '$1$2$3'],
  [/\bq\.(?=[a-z\d])/g, 'q'],
  [/\bw\/o\b/g, 'without'],
  [/\b(tabs?|caps?|tsp|oz|hrs?|mins?|max|approx)\.(?= [a-z\d])/g, '$1'],
  [
    /\b[a-pr-w]\d\d(?:\.\d{1,3})?\b|\b(?:[bdk]-?\d{1,2}|a1c|dm-?[12]|t[12]dm|covid-?19|omega-?3|h2o|q-?tips?|code [a-f]|vit(?:amin)? [a-ek](?:[ -]?(?:12|[236])(?! ?(?:time|x|tab|cap|drop)))?)\b/g,
    'name',
  ],
  [/\b([1-9]\d{0,2}),(\d{3})\b/g, '$1$2'],
  [/(\d),(\d{1,2}\b)/g, '$1.$2'],
  [/\b(at|and) ([01]\d|2[0-3])([03]0)\b(?= and | ?[.,]|$)/g, '$1 $2:$3'],
  // "2S" is a garbled 25, and "05 mL" may have lost its decimal point.
  [/\b\d+[sobliz]\d*\b|(?<![\d.,:/-])0\d+(?= ?(?![ap]m\b)[a-z])/g, '?'],
  // A period that follows a word ends a sentence and is not the point of ".5".
  [/([a-z]{2})\.(?=\d)/g, '$1 ? '],
  [/(\d) \/ ?(\d)|(\d)\/ (\d)/g, '$1$3/$2$4'],
  [/--|[;!*]/g, ' . '],
  [/[&+]/g, ' and '],
  [/@/g, ' at '],
];

const TOKEN = /\d+(?:[.:/]\d+)*|\.\d+|\p{L}+|[.,/%#<>?-]/gu;

export function isKnownWord(word: string): boolean {
  return KNOWN_WORDS.has(word);
}

function correctSpelling(word: string): string {
  if (word.length < 5 || isKnownWord(word)) return word;
  return [...CORRECTABLE_WORDS].find((candidate) => isWithinEditDistance(word, candidate, 1)) ?? word;
}

/** Returns lower-case words, decimal numbers and punctuation, with abbreviations expanded and typos corrected. */
export function tokenize(text: string): string[] {
  const plainText = text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ');
  const rewrittenText = REWRITES.reduce((result, [pattern, next]) => result.replace(pattern, next), plainText);
  return normalizeNumbers(rewrittenText.match(TOKEN) ?? [])
    .map(correctSpelling)
    .flatMap((word) => (EXPANSIONS.get(word) ?? word).split(' '));
}
