import type { AsNeededDirections } from '../parsedDirections';
import { areAllPhrasesAccountedFor } from './accountForPhrases';
import { splitClauses } from './clauses';
import { filterPhrases, hasPhrase, isSchedulePhrase, type Dose, type Phrase } from './phrase';

/** Words that say when a dose is needed. In as-needed directions they add no scheduled dose. */
const CONDITION_WORDS = [
  'if',
  'when',
  'onset',
  'sign',
  'first',
  'may',
  'can',
  'only',
  'up',
  'once',
  'no',
  'not',
  'during',
];
const SYMPTOM_WORDS = ['stool', 'movement', 'diaper', 'repeat'];
const REGIMEN_CHANGE_WORDS = ['increase', 'decrease', 'taper', 'sliding', 'except', 'alternate', 'plus', 'instead'];
const FREQUENCY_KINDS = ['timesPerDay', 'minuteInterval', 'dayInterval', 'time', 'meals', 'weekdays'] as const;

function isWordIn(phrase: Phrase, words: readonly string[]): boolean {
  return 'text' in phrase && words.includes(phrase.text);
}

/** Returns true when "as needed" may add to scheduled doses: "twice daily and as needed", "daily. May repeat if needed". */
function isAddedToSchedule(leadingPhrases: readonly Phrase[]): boolean {
  const frequencyIndex = leadingPhrases.findIndex((phrase) => hasPhrase([phrase], ...FREQUENCY_KINDS));
  if (frequencyIndex === -1) return false;
  const laterPhrases = leadingPhrases.slice(frequencyIndex);
  return (
    hasPhrase(leadingPhrases.slice(-1), 'and', 'or') ||
    laterPhrases.some(
      (phrase) => phrase.kind === 'verb' || phrase.kind === 'advice' || isWordIn(phrase, ['may', 'can', 'repeat']),
    )
  );
}

function isLeadUnderstood(leadingPhrases: readonly Phrase[]): boolean {
  const repeatIndex = leadingPhrases.findIndex((phrase) => isWordIn(phrase, ['repeat']));
  const instruction = (repeatIndex === -1 ? leadingPhrases : leadingPhrases.slice(0, repeatIndex)).map(
    (phrase): Phrase =>
      isWordIn(phrase, [...CONDITION_WORDS, ...SYMPTOM_WORDS]) || phrase.kind === 'or'
        ? { kind: 'preposition', text: '' }
        : phrase,
  );
  return (
    !hasPhrase(leadingPhrases, 'then') &&
    !isAddedToSchedule(leadingPhrases) &&
    areAllPhrasesAccountedFor([...instruction, { kind: 'asNeeded' }])
  );
}

/** Returns true when the text after "as needed" starts another regimen, as in "and every night". */
function hasSecondRegimen(trailingPhrases: readonly Phrase[]): boolean {
  const phrases = trailingPhrases.filter((phrase) => isSchedulePhrase(phrase) || phrase.kind === 'and');
  return (
    trailingPhrases.some((phrase) => isWordIn(phrase, REGIMEN_CHANGE_WORDS)) ||
    phrases.some(({ kind }, index) => kind === 'then' && index < phrases.length - 1) ||
    trailingPhrases.some(
      ({ kind }, index) => kind === 'and' && hasPhrase(trailingPhrases.slice(index + 1, index + 2), ...FREQUENCY_KINDS),
    )
  );
}

function getMaxDoseCount(phrases: readonly Phrase[], dose: Dose | null): number | null {
  const counts = filterPhrases(phrases, 'timesPerDay').map(({ count }) => count.max);
  const isOnceDaily =
    counts.length === 0 &&
    filterPhrases(phrases, 'dayInterval').some(({ dayCount }) => dayCount === 1) &&
    filterPhrases(phrases, 'time').length <= 1 &&
    !hasPhrase(phrases, 'minuteInterval', 'meals');
  const limits = filterPhrases(phrases, 'dailyLimit').flatMap(({ amount, unit }) => {
    if (unit === 'dose') return [amount];
    // With a range, the larger dose gives the count that stays within the limit.
    return dose && unit !== null && unit === dose.unit ? [amount / dose.amount.max] : [];
  });
  const maxDoseCount = Math.floor(Math.min(...counts, ...limits, isOnceDaily ? 1 : Infinity));
  return Number.isFinite(maxDoseCount) && maxDoseCount >= 1 ? maxDoseCount : null;
}

function getMinIntervalMinutes(phrases: readonly Phrase[]): number | null {
  const minutes = phrases.flatMap((phrase) => {
    if (phrase.kind === 'minuteInterval') return [phrase.minutes.min];
    if (phrase.kind === 'timesPerWeek' && phrase.count === 1) return [7 * 24 * 60];
    return phrase.kind === 'dayInterval' && phrase.dayCount > 1 ? [phrase.dayCount * 24 * 60] : [];
  });
  return Math.round(Math.max(0, ...minutes)) || null;
}

export function resolveAsNeeded(phrases: readonly Phrase[]): AsNeededDirections | null {
  const asNeededIndex = phrases.findIndex(({ kind }) => kind === 'asNeeded');
  if (!isLeadUnderstood(phrases.slice(0, asNeededIndex)) || hasSecondRegimen(phrases.slice(asNeededIndex))) return null;

  const [clause, ...otherClauses] = splitClauses(phrases) ?? [];
  if (!clause) return null;
  const { dose } = clause;
  const hasOtherDose = otherClauses.some(
    (other) =>
      other.dose !== null &&
      (other.dose.amount.min !== dose?.amount.min ||
        hasPhrase(clause.phrases, 'asNeeded') !== hasPhrase(other.phrases, 'asNeeded')),
  );
  if (hasOtherDose || (dose !== null && (dose.amount.min <= 0 || dose.amount.min > dose.amount.max))) return null;
  return {
    kind: 'asNeeded',
    quantity: dose?.amount.min ?? null,
    unit: dose?.unit ?? null,
    maxDosesPer24Hours: getMaxDoseCount(phrases, dose),
    minIntervalMinutes: getMinIntervalMinutes(phrases),
  };
}
