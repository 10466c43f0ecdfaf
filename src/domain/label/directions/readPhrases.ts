import { isWithinEditDistance } from '../spelling';
import { AUXILIARY_RULES } from './auxiliaryRules';
import { COURSE_RULES, DURATION_LIMIT_RULE } from './courseRules';
import { DOSE_RULES, LIMIT_RULES } from './doseRules';
import { FREQUENCY_RULES } from './frequencyRules';
import { NOTE_RULES } from './noteRules';
import { hasPhrase, parseRange, RANGE, type Phrase } from './phrase';
import { TIME_RULES } from './timeRules';
import { isKnownWord, tokenize } from './tokenize';
import { ADVICE_OPENERS, EVENT_WORDS, PREPOSITIONS, SCHEDULE_WORD_FORM, SCHEDULE_WORDS, VERBS } from './vocabulary';

/** The first rule that matches wins. */
const RULES = [
  DURATION_LIMIT_RULE,
  ...LIMIT_RULES,
  ...NOTE_RULES,
  ...AUXILIARY_RULES,
  ...COURSE_RULES,
  ...FREQUENCY_RULES,
  ...TIME_RULES,
  ...DOSE_RULES,
];
const BARE_NUMBER = new RegExp(`^${RANGE}$`);
const WHOLE_SCHEDULE_WORD_FORM = new RegExp(`^(?:${SCHEDULE_WORD_FORM})$`);
const GUARDED_WORDS = [
  ...'twice three daily night dinner lunch prn'.split(' '),
  ...[...SCHEDULE_WORDS].filter((word) => word.length > 4),
];

/** A garbled, cut or unlisted schedule word must not pass as part of an indication. */
function resemblesScheduleWord(word: string): boolean {
  return (
    WHOLE_SCHEDULE_WORD_FORM.test(word) ||
    GUARDED_WORDS.some((guardedWord) => guardedWord.startsWith(word) || isWithinEditDistance(word, guardedWord, 1))
  );
}

function classifyToken(text: string): Phrase {
  if (text === '.') return { kind: 'sentenceEnd', text };
  if (text === ',' || text === '/') return { kind: 'comma', text };
  if (text === '-') return { kind: 'neutral', text };
  if (text === 'and' || text === 'or') return { kind: text, text };
  if (BARE_NUMBER.test(text)) return { kind: 'number', text };
  if (!/^[a-z]+$/.test(text) || SCHEDULE_WORDS.has(text)) return { kind: 'blocker', text };
  if (VERBS.has(text)) return { kind: 'verb', text };
  if (PREPOSITIONS.has(text)) return { kind: 'preposition', text };
  if (ADVICE_OPENERS.has(text)) return { kind: 'advice', text };
  if (EVENT_WORDS.has(text)) return { kind: 'event', text };
  if (isKnownWord(text)) return { kind: 'neutral', text };
  return { kind: resemblesScheduleWord(text) ? 'blocker' : 'unknown', text };
}

function readPhrasesAt(text: string, index: number): { phrases: Phrase[]; endIndex: number } {
  for (const { pattern, createPhrases } of RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { phrases: createPhrases(match.slice(1)), endIndex: pattern.lastIndex };
  }
  const spaceIndex = text.indexOf(' ', index);
  return { phrases: [classifyToken(text.slice(index, spaceIndex))], endIndex: spaceIndex + 1 };
}

/** Reads a number that opens an instruction, as in "take 1 daily", as a dose with no unit. */
function resolveBareCount(phrase: Phrase, index: number, phrases: Phrase[]): Phrase {
  if (phrase.kind !== 'number') return phrase;
  const previousKind = phrases[index - 1]?.kind ?? 'verb';
  const nextKind = phrases[index + 1]?.kind ?? 'sentenceEnd';
  const opensInstruction = ['verb', 'and', 'comma', 'then'].includes(previousKind);
  const opensTimeList = previousKind === 'dayInterval' && nextKind === 'time' && hasPhrase(phrases, 'dose');
  const isCount =
    (opensInstruction || opensTimeList) && !['unknown', 'number', 'blocker', 'sentenceEnd'].includes(nextKind);
  return isCount ? { kind: 'dose', amount: parseRange(phrase.text), unit: null } : phrase;
}

/** Assigns every token of `directions` to a phrase. */
export function readPhrases(directions: string): Phrase[] {
  const text = tokenize(directions)
    .map((token) => `${token} `)
    .join('');
  const phrases: Phrase[] = [];
  let index = 0;
  while (index < text.length) {
    const result = readPhrasesAt(text, index);
    phrases.push(...result.phrases);
    index = result.endIndex;
  }
  return phrases.map(resolveBareCount);
}
