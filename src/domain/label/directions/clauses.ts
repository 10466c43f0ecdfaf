import { hasPhrase, isSchedulePhrase, type Dose, type Phrase } from './phrase';
import { isStrengthUnit, MILLILITERS_PER_UNIT } from './units';

/** One dose and the phrases that follow it, up to the next dose or "then". */
export interface Clause {
  dose: Dose | null;
  phrases: Phrase[];
  followsThen: boolean;
}

/** Returns the dose that two adjacent amounts describe, as in "2 tablets (50 mg)", or null when they conflict. */
function mergeDoses(first: Dose, second: Dose): Dose | null {
  if (first.unit === second.unit) return first.amount.min === second.amount.min ? first : null;
  if (isStrengthUnit(second.unit) || second.unit === 'other') return first;
  // Insulin is measured in units even where its volume is also given.
  if (first.unit === 'unit' && second.unit === 'mL') return first;
  if (isStrengthUnit(first.unit) || first.unit === 'other') return second;

  const firstSize = first.unit === null ? undefined : MILLILITERS_PER_UNIT[first.unit];
  const secondSize = second.unit === null ? undefined : MILLILITERS_PER_UNIT[second.unit];
  if (firstSize === undefined || secondSize === undefined) return firstSize === secondSize ? null : first;
  return firstSize * first.amount.min === secondSize * second.amount.min ? first : null;
}

/** Returns true for a clause that only restates the strength, as in "1 tablet daily (20 mg total)". */
function isStrengthNote({ dose, phrases, followsThen }: Clause, firstDose: Dose | null): boolean {
  const isFirstDoseCounted = firstDose !== null && !isStrengthUnit(firstDose.unit);
  return isFirstDoseCounted && isStrengthUnit(dose?.unit ?? null) && !followsThen && !phrases.some(isSchedulePhrase);
}

/** Returns null when two adjacent amounts conflict. */
export function splitClauses(phrases: readonly Phrase[]): Clause[] | null {
  let clause: Clause = { dose: null, phrases: [], followsThen: false };
  const clauses = [clause];
  for (const phrase of phrases) {
    if (phrase.kind !== 'dose' && phrase.kind !== 'then') {
      clause.phrases.push(phrase);
    } else if (phrase.kind === 'dose' && clause.dose === null) {
      clause.dose = phrase;
    } else if (phrase.kind === 'dose' && clause.dose !== null && !clause.phrases.some(isSchedulePhrase)) {
      clause.dose = hasPhrase(clause.phrases, 'and', 'or') ? null : mergeDoses(clause.dose, phrase);
      if (clause.dose === null) return null;
    } else {
      clause = { dose: phrase.kind === 'dose' ? phrase : null, phrases: [], followsThen: phrase.kind === 'then' };
      clauses.push(clause);
    }
  }
  return clauses.filter((candidate) => !isStrengthNote(candidate, clauses[0]?.dose ?? null));
}
