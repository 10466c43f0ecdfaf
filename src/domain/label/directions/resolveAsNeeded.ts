import type { AsNeededDirections } from '../parsedDirections';
import { createWordSet } from '../spelling';
import { areAllPhrasesAccountedFor } from './accountForPhrases';
import { getAsNeededEnd, getMaxDoseCount, getMinIntervalMinutes } from './asNeededLimits';
import { splitClauses, type Clause } from './clauses';
import { hasFrequency, hasPhrase, isSchedulePhrase, type Phrase } from './phrase';
import { isTooManyPills } from './units';

/** Words that say when a dose is needed. In as-needed directions they add no scheduled dose. */
const CONDITION_WORDS = createWordSet(
  'if when onset sign first may can only up once no not during movement every or period above greater than',
);
const EXTRA_DOSE_WORDS = createWordSet('may can repeat');
const REGIMEN_CHANGE_WORDS = createWordSet('increase decrease taper sliding except plus instead');

function hasWord(phrases: readonly Phrase[], words: ReadonlySet<string>): boolean {
  return phrases.some((phrase) => 'text' in phrase && words.has(phrase.text));
}

function isCondition(phrase: Phrase): boolean {
  return hasWord([phrase], CONDITION_WORDS) || (phrase.kind === 'blocker' && phrase.text.endsWith('stool'));
}

/** Returns true when "as needed" adds to other doses: "twice daily and as needed", "now. Repeat if needed". */
function isAddedToSchedule(leadingPhrases: readonly Phrase[]): boolean {
  const index = leadingPhrases.findIndex((phrase) => hasFrequency([phrase]) || phrase.kind === 'courseDays');
  if (index === -1) return false;
  const laterPhrases = leadingPhrases.slice(index);
  return (
    hasPhrase(laterPhrases.filter(({ kind }) => kind !== 'neutral').slice(-1), 'and', 'or') ||
    hasPhrase(laterPhrases, 'verb', 'advice') ||
    (hasPhrase(laterPhrases, 'sentenceEnd') && hasPhrase(laterPhrases, 'unknown')) ||
    (hasPhrase(laterPhrases.slice(0, 2), 'perDay') && hasPhrase(laterPhrases, 'timesPerDay', 'minuteInterval')) ||
    hasWord(laterPhrases, EXTRA_DOSE_WORDS)
  );
}

function isLeadUnderstood(leadingPhrases: readonly Phrase[]): boolean {
  const repeatIndex = leadingPhrases.findIndex((phrase) => phrase.kind === 'blocker' && phrase.text === 'repeat');
  const instruction = leadingPhrases
    .slice(0, repeatIndex === -1 ? undefined : repeatIndex)
    .map((phrase): Phrase => (isCondition(phrase) ? { kind: 'preposition', text: '' } : phrase));
  return (
    !hasPhrase(leadingPhrases, 'then') &&
    !isAddedToSchedule(leadingPhrases) &&
    areAllPhrasesAccountedFor([...instruction, { kind: 'asNeeded' }])
  );
}

/** Returns true when the text after "as needed" starts another regimen, as in "and every night". */
function hasSecondRegimen(trailingPhrases: readonly Phrase[]): boolean {
  // In "if needed in the morning and at bedtime", both times are as needed.
  const isTimeList = trailingPhrases[1]?.kind === 'time' && !hasPhrase(trailingPhrases, 'dayInterval');
  return (
    hasWord(trailingPhrases, REGIMEN_CHANGE_WORDS) ||
    hasPhrase(trailingPhrases.filter(isSchedulePhrase).slice(0, -1), 'then') ||
    trailingPhrases.some(
      ({ kind }, index) => kind === 'and' && !isTimeList && hasFrequency(trailingPhrases.slice(index + 1, index + 2)),
    )
  );
}

/** A later amount is harmless when it repeats the directions, or has no timing of its own, as a limit has none. */
function isSeparateDosage(clause: Clause, firstClause: Clause): boolean {
  if (!hasPhrase(firstClause.phrases, 'asNeeded')) return true;
  return hasPhrase(clause.phrases, 'asNeeded')
    ? clause.dose?.amount.min !== firstClause.dose?.amount.min
    : hasFrequency(clause.phrases);
}

export function resolveAsNeeded(phrases: readonly Phrase[]): AsNeededDirections | null {
  const asNeededIndex = phrases.findIndex(({ kind }) => kind === 'asNeeded');
  if (!isLeadUnderstood(phrases.slice(0, asNeededIndex)) || hasSecondRegimen(phrases.slice(asNeededIndex))) return null;

  const [clause, ...otherClauses] = splitClauses(phrases) ?? [];
  if (!clause || otherClauses.some((other) => isSeparateDosage(other, clause))) return null;
  const { dose } = clause;
  const isDoseTrailing = phrases.findIndex(({ kind }) => kind === 'dose') > asNeededIndex;
  // An amount after "as needed" is the dose only if nothing before it could make it a limit.
  if (isDoseTrailing && hasPhrase(phrases, 'blocker', 'negation')) return null;
  if (dose !== null && (dose.amount.min <= 0 || dose.amount.min > dose.amount.max || isTooManyPills(dose))) return null;
  return {
    kind: 'asNeeded',
    quantity: dose?.amount.min ?? null,
    unit: dose?.unit ?? null,
    maxDosesPer24Hours: getMaxDoseCount(phrases, dose),
    minIntervalMinutes: getMinIntervalMinutes(phrases),
    end: getAsNeededEnd(phrases),
  };
}
