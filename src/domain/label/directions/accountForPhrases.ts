import { isSchedulePhrase, type Phrase } from './phrase';

/**
 * `instruction` tolerates no unknown word. `description` (a drug name, an indication, a body site) tolerates them.
 * `advice` and `negation` tolerate them too, but no part of the schedule.
 */
type Context = 'instruction' | 'description' | 'advice' | 'negation';

const MIN_DISPENSED_QUANTITY = 10;

function getNextContext(context: Context, phrase: Phrase, previous: Phrase | undefined): Context {
  if (phrase.kind === 'sentenceEnd') return 'description';
  if (phrase.kind === 'negation' || context === 'negation') return 'negation';
  if (phrase.kind === 'advice') return 'advice';
  if (phrase.kind === 'verb') return previous?.kind === 'preposition' ? context : 'description';
  if (context === 'advice') return context;
  if (phrase.kind === 'preposition' || phrase.kind === 'dailyLimit') return 'description';
  return isSchedulePhrase(phrase) ? 'instruction' : context;
}

function isTrailingQuantity(phrases: readonly Phrase[], index: number, text: string): boolean {
  const previousKind = phrases[index - 1]?.kind;
  return index === phrases.length - 1 && Number(text) >= MIN_DISPENSED_QUANTITY && previousKind !== 'preposition';
}

function isAccountedFor(phrases: readonly Phrase[], index: number, context: Context): boolean {
  const phrase = phrases[index];
  const next = phrases[index + 1];
  switch (phrase?.kind) {
    case undefined:
    case 'blocker':
      return false;
    case 'number':
      return isTrailingQuantity(phrases, index, phrase.text);
    case 'unknown':
      // An unknown word directly before "daily" could be a garbled count.
      return context !== 'instruction' && !(next?.kind === 'dayInterval' && phrase.text.startsWith('tw'));
    case 'or':
      return next !== undefined && !isSchedulePhrase(next) && (context !== 'instruction' || next.kind !== 'verb');
    default:
      return !isSchedulePhrase(phrase) || context === 'instruction' || context === 'description';
  }
}

/** Returns true when every phrase is either understood or stands where it cannot change the schedule. */
export function areAllPhrasesAccountedFor(phrases: readonly Phrase[]): boolean {
  let context: Context = 'description';
  return phrases.every((phrase, index) => {
    const isAccounted = isAccountedFor(phrases, index, context);
    context = getNextContext(context, phrase, phrases[index - 1]);
    return isAccounted;
  });
}
