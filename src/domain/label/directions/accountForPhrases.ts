import { createWordSet } from '../spelling';
import { hasFrequency, isSchedulePhrase, type Phrase } from './phrase';

/**
 * Where a phrase stands. A `description` (a drug name, an indication, a body site) may hold unknown words and be
 * followed by more of the schedule. The last three may hold unknown words and no part of the schedule: `advice`
 * lasts until the next verb, and a `negation` or a `remark` until the end of the sentence.
 */
type Context = 'instruction' | 'description' | 'advice' | 'negation' | 'remark';

const MIN_DISPENSED_QUANTITY = 10;
const MIN_REMARK_WORD_LENGTH = 4;
/** Before the frequency these are the action itself, as in "rinse with 15 mL twice daily". */
const PREPARATION_WORDS = createWordSet('shake rinse wash spit expectorate prime brush clean');
/** Schedule words that are harmless in an auxiliary instruction, as in "prime before first use". */
const ADVICE_WORDS = createWordSet('first next while during off reduce decrease other more can may up split');
const GENERIC_NAME = /^[a-z]{3,}(?:pril|sartan|statin|olol|azole|ine|ide|one|pam|pram|in)$/;

function getText(phrase: Phrase | undefined): string {
  return phrase && 'text' in phrase ? phrase.text : '';
}

/** A word before one of these cannot be a garbled part of the frequency, as a word before "daily" can. */
function isSelfContained(phrase: Phrase | undefined): boolean {
  return ['preposition', 'route', 'timesPerDay', 'minuteInterval'].includes(phrase?.kind ?? '');
}

function getNextContext(context: Context, phrase: Phrase, earlierPhrases: readonly Phrase[], next?: Phrase): Context {
  if (phrase.kind === 'sentenceEnd') return 'description';
  if (phrase.kind === 'negation') return 'negation';
  if (context === 'negation' || context === 'remark') return context;
  if (phrase.kind === 'advice') {
    return PREPARATION_WORDS.has(phrase.text) && !hasFrequency(earlierPhrases) ? 'description' : 'advice';
  }
  if (phrase.kind === 'verb') return earlierPhrases.at(-1)?.kind === 'preposition' ? context : 'description';
  if (context === 'advice') return context;
  if (phrase.kind === 'preposition' || phrase.kind === 'dailyLimit') return 'description';
  if (phrase.kind === 'unknown' && context === 'instruction') {
    return !hasFrequency(earlierPhrases) && isSelfContained(next) ? 'description' : 'remark';
  }
  return isSchedulePhrase(phrase) || phrase.kind === 'route' ? 'instruction' : context;
}

function isBlockerHarmless(text: string, context: Context): boolean {
  return (context === 'advice' || context === 'negation') && ADVICE_WORDS.has(text);
}

function stopsAnotherMedication(text: string, next: Phrase | undefined): boolean {
  return (text === 'stop' || text === 'discontinue') && next?.kind === 'unknown' && GENERIC_NAME.test(next.text);
}

function isAccountedFor(phrase: Phrase, context: Context, earlierPhrases: readonly Phrase[], next?: Phrase): boolean {
  const previous = earlierPhrases.at(-1);
  const isInSchedule = context === 'instruction' || context === 'description';
  switch (phrase.kind) {
    case 'blocker':
      return (
        isBlockerHarmless(phrase.text, context) ||
        (hasFrequency(earlierPhrases) && stopsAnotherMedication(phrase.text, next))
      );
    case 'number':
      return !next && Number(phrase.text) >= MIN_DISPENSED_QUANTITY && previous?.kind !== 'preposition';
    case 'unknown':
      return getText(previous) !== 'as' && (context !== 'instruction' || phrase.text.length >= MIN_REMARK_WORD_LENGTH);
    case 'and':
      // "Daily and before exercise" adds doses at times that no schedule can state.
      return !isInSchedule || (next !== undefined && !/^(?:before|after)$/.test(getText(next)));
    case 'or':
      return next !== undefined && !isSchedulePhrase(next) && (context !== 'instruction' || next.kind !== 'verb');
    default: {
      const isDangling = !next && isInSchedule && /^(?:as|for|at|with|in|to|on)$/.test(getText(phrase));
      return !isDangling && (isInSchedule || !isSchedulePhrase(phrase));
    }
  }
}

/** Returns true when every phrase is either understood or stands where it cannot change the schedule. */
export function areAllPhrasesAccountedFor(phrases: readonly Phrase[]): boolean {
  let context: Context = 'description';
  return phrases.every((phrase, index) => {
    const earlierPhrases = phrases.slice(0, index);
    const isAccounted = isAccountedFor(phrase, context, earlierPhrases, phrases[index + 1]);
    context = getNextContext(context, phrase, earlierPhrases, phrases[index + 1]);
    return isAccounted;
  });
}
