import { hasPhrase, isSchedulePhrase, type Dose, type Phrase } from './phrase';
import { isStrengthUnit, isTooManyPills, MILLILITERS_PER_UNIT } from './units';

/** One dose and the phrases that follow it, up to the next dose or "then". */
export interface Clause {
  dose: Dose | null;
  phrases: Phrase[];
  followsThen: boolean;
}

/** Returns the dose that two adjacent amounts describe, as in "2 tablets (50 mg)", or null when they conflict. */
function mergeDoses(first: Dose, second: Dose): Dose | null {
  if (first.unit === second.unit || first.unit === null) return first.amount.min === second.amount.min ? second : null;
  if (isStrengthUnit(second.unit) || second.unit === 'other') return first;
  // Insulin is measured in units even where its volume is also given.
  if (first.unit === 'unit' && second.unit === 'mL') return first;
  if (isStrengthUnit(first.unit) || first.unit === 'other') return second;

  const firstSize = MILLILITERS_PER_UNIT[first.unit];
  const secondSize = second.unit === null ? undefined : MILLILITERS_PER_UNIT[second.unit];
  if (firstSize === undefined || secondSize === undefined) return firstSize === secondSize ? null : first;
  return firstSize * first.amount.min === secondSize * second.amount.min ? first : null;
}

/** Returns true for a clause that only gives the dose again, its strength or the dispensed quantity. */
function isRestatement({ dose, phrases, followsThen }: Clause, previous: Clause | undefined): boolean {
  if (!dose || !previous?.dose || followsThen || phrases.some(isSchedulePhrase)) return false;
  const isAddition = previous.phrases.slice(-2).some(({ kind }) => kind === 'and');
  const isSameDose = dose.unit === previous.dose.unit && dose.amount.min === previous.dose.amount.min;
  const isStrength = isStrengthUnit(dose.unit) && !isStrengthUnit(previous.dose.unit);
  return !isAddition && (isSameDose || isStrength || isTooManyPills(dose));
}

/** Returns null when two adjacent amounts conflict. */
export function splitClauses(phrases: readonly Phrase[]): Clause[] | null {
  let clause: Clause = { dose: null, phrases: [], followsThen: false };
  const clauses = [clause];
  let phrasesSinceDose: Phrase[] = [];
  for (const phrase of phrases) {
    if (phrase.kind !== 'dose' && phrase.kind !== 'then') {
      clause.phrases.push(phrase);
      phrasesSinceDose.push(phrase);
      continue;
    }
    if (phrase.kind === 'then') {
      clause = { dose: null, phrases: [], followsThen: true };
      clauses.push(clause);
    } else if (clause.dose === null) {
      clause.dose = phrase;
    } else if (phrasesSinceDose.some(isSchedulePhrase)) {
      clause = { dose: phrase, phrases: [], followsThen: false };
      clauses.push(clause);
    } else {
      clause.dose = hasPhrase(phrasesSinceDose, 'and', 'or') ? null : mergeDoses(clause.dose, phrase);
      if (clause.dose === null) return null;
    }
    phrasesSinceDose = [];
  }
  return clauses.filter((candidate, index) => !isRestatement(candidate, clauses[index - 1]));
}
