import { NUMBER_WORDS } from './directions/numbers';
import { hasFrequency, hasPhrase, type Phrase } from './directions/phrase';
import { readPhrases } from './directions/readPhrases';
import { UNITS_BY_WORD } from './directions/units';
import type { DirectionsLine } from './fields/findDirections';
import { listWords, type LabelLine } from './labelLine';
import { CONNECTING_WORDS, COUNTED_WORDS, isWholeWord, isWordPrefix, isWordSuffix } from './labelWords';

/** Line lengths in characters are only a rough measure of width. */
const WIDTH_MARGIN = 3;

/** Each word, with the words that must precede it. `#` is any number. */
const REQUIRED_PREDECESSORS: Record<string, string[]> = {
  times: ['#', 'several', 'all'],
  hours: ['#', 'few', 'waking'],
  days: ['#', 'on', 'other', 'more', 'few', 'remaining', 'alternate'],
  weeks: ['#', 'more'],
  mouth: ['by', 'in', 'the', 'rinse', 'your', 'dry', 'per', 'into', 'to', 'of'],
  needed: ['as', 'if', 'when'],
  directed: ['as'],
  taken: ['all', 'is', 'are', 'be', 'until'],
  empty: ['an', 'on', 'until', 'is'],
  bedtime: ['at', 'before', 'and', 'every', 'to'],
  day: [
    '#',
    'a',
    'per',
    'every',
    'each',
    'other',
    'the',
    'on',
    'first',
    'same',
    'of',
    'next',
    'third',
    'second',
    'then',
  ],
  morning: ['every', 'each', 'the', 'in', 'with', 'before', 'after', 'daily', 'day', 'other'],
  evening: ['every', 'each', 'the', 'in', 'with', 'before', 'after', 'and', 'other', 'noon'],
  tablet: ['#', 'half', 'a', 'the', 'mg', 'whole'],
  tablets: ['#', 'half', 'the', 'mg'],
  capsule: ['#', 'a', 'the', 'mg'],
  capsules: ['#', 'the', 'mg'],
};

/** Each word, with the words that must follow it. */
const REQUIRED_SUCCESSORS: Record<string, RegExp> = {
  by: /^(?:mouth|oral|inhalation|nebuliz|subcut|intra|topical|rectal|vaginal|nasal|injection|ophth|sub|your|doctor|physician|prescriber|md|the)/,
  as: /^(?:needed|directed|instructed|prescribed|necessary|required|a|soon|long|tolerated)$/,
  every: /^(?:#|other|day|morning|evening|night|afternoon|week|month|hour|meal|[a-z]+day)$/,
  do: /^not$/,
  up: /^to$/,
  the: /^(?!every|the|twice|once|at$)/,
  exceed: /^(?:#|more|a)$/,
  at: /^(?!daily|for|as|every|with)/,
};

const SYMPTOM =
  /^(?:for )?(?:[a-z]+ )?(?:pain|nausea|cough|anxiety|spasm|fever|sleep|insomnia|itch|wheez|dizz|headache|congest|constip|diarrhea|vomit)/i;

const LIMIT_WORD = /\b(?:max|maximum|mdd|exceed|more than)\b/i;

const FREQUENCY_TEXT = /\b(?:needed|twice|times|daily|weekly|every|then|for \d{1,3} days)\b/i;

/** Line breaks at which no word can have been lost. */
const BOUND_PAIRS =
  /^(?:by mouth|as needed|as directed|at bedtime|times (?:daily|a|per)|(?:twice|once) (?:daily|a)|do not|a day)$/;

function toPattern(word = ''): string {
  return /^\d/.test(word) || NUMBER_WORDS.has(word) ? '#' : word;
}

function isBreakUngrammatical(lastWord: string, nextWord: string): boolean {
  const [last, next] = [toPattern(lastWord), toPattern(nextWord)];
  const isCountMismatched = lastWord === '1' && /^(?:times|hours|days|weeks|tablets|capsules)$/.test(next);
  const isCountDangling = last === '#' && next !== '#' && !COUNTED_WORDS.has(next) && !UNITS_BY_WORD.has(next);
  const isConnectorDangling =
    CONNECTING_WORDS.has(last) &&
    !['and', 'or', 'then', 'times'].includes(last) &&
    ['daily', 'as', 'for', 'by', 'and', 'then'].includes(next);
  return (
    isCountMismatched ||
    (isCountDangling && !['and', 'or', 'half'].includes(next)) ||
    isConnectorDangling ||
    (Object.hasOwn(REQUIRED_PREDECESSORS, next) && !REQUIRED_PREDECESSORS[next]?.includes(last)) ||
    (Object.hasOwn(REQUIRED_SUCCESSORS, last) && !REQUIRED_SUCCESSORS[last]?.test(next))
  );
}

/** Returns true for words that end as "every 6 hour" does. */
function lacksPluralEnding(words: readonly string[]): boolean {
  const [count, noun = ''] = words.slice(-2);
  return toPattern(count) === '#' && count !== '1' && count !== 'one' && /^(?:hour|day|time|week)$/.test(noun);
}

/** Returns true for as-needed directions with no limit and a break where "daily" usually stands. */
function canHideFrequency(lines: readonly DirectionsLine[], phrases: readonly Phrase[]): boolean {
  const hasBreak = /\bmouth\nas needed/i.test(lines.map(({ text }) => text).join('\n'));
  return hasBreak && !hasFrequency(phrases) && !hasPhrase(phrases, 'dailyLimit');
}

/** Returns true when `text` begins a limit on doses that cannot be read to its end. */
function hasUnfinishedLimit(text: string, phrases: readonly Phrase[]): boolean {
  return LIMIT_WORD.test(text) && !/week|month/i.test(text) && !hasPhrase(phrases, 'dailyLimit', 'duration');
}

function isLineCut(line: DirectionsLine, nextLine: DirectionsLine | undefined): boolean {
  const words = listWords(line.text);
  const [firstWord = '', lastWord = ''] = [words[0], words.at(-1)];
  if (/^[a-z]/.test(firstWord) && isWordSuffix(firstWord)) return true;
  if (/[a-z]$/i.test(line.text) && (isWordPrefix(lastWord) || lacksPluralEnding(words))) return true;
  if (/(?:\d[./-]|[(,-])$/.test(line.text) && (!nextLine || /\d[./]$/.test(line.text)) && words.at(-2) !== 'day')
    return true;
  if (!nextLine) return !line.text.endsWith('.') && (CONNECTING_WORDS.has(lastWord) || toPattern(lastWord) === '#');
  const nextWord = listWords(nextLine.text)[0] ?? '';
  const isUncertain = line.isEndUncertain || nextLine.isStartUncertain;
  return (
    (!/[.,]$/.test(line.text) && isBreakUngrammatical(lastWord, nextWord)) ||
    (isUncertain && canHideCount(lastWord, nextWord)) ||
    canHideAsNeeded(line.text, nextLine.text)
  );
}

/** Returns true for a break between a frequency and a symptom, which is where "as needed" usually stands. */
function canHideAsNeeded(text: string, nextText: string): boolean {
  return /\b(?:hours|daily|day|bedtime)$/i.test(text) && SYMPTOM.test(nextText);
}

/** Returns true for a line break that reads the same with or without a "twice" or an "other" in it. */
export function canHideCount(lastWord: string, nextWord: string): boolean {
  const isBeforeDaily =
    ['daily', 'a', 'weekly'].includes(nextWord) && !['times', 'time', 'twice', 'once'].includes(lastWord);
  return isBeforeDaily || (lastWord === 'every' && ['day', 'week', 'morning', 'night'].includes(nextWord));
}

/** Returns true when `text` ends inside a word that pharmacies print in full. */
export function endsInsideLabelWord(text: string): boolean {
  const [, formPrefix = ''] = /\d ?(?:mg|mcg|meq|%|ml)(?: [edsx][rl])? ([a-z]{1,9})$/i.exec(text) ?? [];
  const word = formPrefix.toLowerCase();
  const isFormCut =
    word !== '' &&
    !isWholeWord(word) &&
    !['sol', 'susp', 'oint'].includes(word) &&
    ['tablets', 'capsules', 'solution', 'suspension', 'ointment', 'cream'].some((form) => form.startsWith(word));
  const [, noticePrefix] = /\bauth(?:orization)? (r[a-z]{0,6})$/i.exec(text) ?? [];
  const isDateCut = /\b(?:before|by|until|after) \d\d?\/(?:\d?|\d\d\/?|\d\d\/\d)$/i.test(text);
  return (
    isFormCut ||
    isDateCut ||
    (noticePrefix !== undefined && noticePrefix.toLowerCase() !== 'req') ||
    /\d ?mc?$/i.test(text)
  );
}

/**
 * Returns true when the directions show a cut themselves, or when one of their lines is about as long as one of
 * `cutLines`, the label's other lines that are known to be cut.
 */
export function areDirectionsCutOff(lines: readonly DirectionsLine[], cutLines: readonly LabelLine[]): boolean {
  const text = lines.map((line) => line.text).join(' ');
  if (text.split('(').length !== text.split(')').length) return true;
  const phrases = readPhrases(text);
  if (hasUnfinishedLimit(text, phrases) || canHideFrequency(lines, phrases)) return true;
  const visibleWidth = Math.min(...cutLines.map((line) => line.text.length)) - WIDTH_MARGIN;
  return lines.some((line, index) => {
    const nextLine = lines[index + 1];
    const pair = `${listWords(line.text).at(-1) ?? ''} ${listWords(nextLine?.text ?? '')[0] ?? ''}`;
    return isLineCut(line, nextLine) || (line.text.length >= visibleWidth && !BOUND_PAIRS.test(pair));
  });
}

/** Returns true when a line outside the directions reads like a part of them that was not found. */
export function hasStrayDirections(lines: readonly DirectionsLine[], otherLines: readonly LabelLine[]): boolean {
  return otherLines.some(
    ({ text }) =>
      FREQUENCY_TEXT.test(text) && !/refill|supply|do not/i.test(text) && !lines.some((line) => line.text === text),
  );
}
