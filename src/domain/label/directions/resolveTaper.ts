import type { TaperStep } from '../../schedule/schedule';
import { countTimesPerDay, type DailyTiming, type ScheduledDirections } from '../parsedDirections';
import type { Clause } from './clauses';
import { filterPhrases, hasFrequency, hasPhrase, type Phrase } from './phrase';
import { resolveClause, type ResolvedClause } from './resolveClause';

/** Returns null for an open-ended step, and NaN for a length that is a range or contradicts `firstDay`. */
function getStepDayCount(phrases: readonly Phrase[], firstDay: number): number | null {
  const dayCounts = new Set([
    ...filterPhrases(phrases, 'duration').map(({ dayCount: { min, max } }) => (min === max ? min : NaN)),
    ...filterPhrases(phrases, 'courseDays').map(({ days }) => (days.min === firstDay ? days.max - days.min + 1 : NaN)),
  ]);
  return dayCounts.size > 1 ? NaN : ([...dayCounts][0] ?? null);
}

/** A step with no frequency is once daily when it lasts one day or follows a once-daily step. */
function resolveStep(clause: Clause, dayCount: number | null, previous?: ResolvedClause): ResolvedClause | null {
  const isImplicitlyDaily =
    !hasFrequency(clause.phrases) && (previous ? countTimesPerDay(previous.timing) === 1 : dayCount === 1);
  const phrases: Phrase[] = isImplicitlyDaily
    ? [...clause.phrases, { kind: 'dayInterval', dayCount: 1 }]
    : clause.phrases;
  const step = resolveClause({ ...clause, phrases }, null);
  return step?.recurrence.kind === 'interval' && step.recurrence.dayCount === 1 ? step : null;
}

/** Returns the timing that all steps share. A bare count agrees with named times of the same number. */
function findSharedTiming(timings: DailyTiming[]): DailyTiming | null {
  const specificTimings = timings.filter(({ kind }) => kind !== 'count');
  const isShared =
    new Set(timings.map(countTimesPerDay)).size === 1 &&
    new Set(specificTimings.map((timing) => JSON.stringify(timing))).size <= 1;
  return isShared ? (specificTimings[0] ?? timings[0] ?? null) : null;
}

/** Returns null unless each clause states its quantity, each but the last its length, and all share their times. */
export function resolveTaper(clauses: Clause[]): Pick<ScheduledDirections, 'dosages' | 'recurrence' | 'end'> | null {
  const steps: TaperStep[] = [];
  const resolvedSteps: ResolvedClause[] = [];
  let firstDay = 1;
  for (const [index, clause] of clauses.entries()) {
    const dayCount = getStepDayCount(clause.phrases, firstDay);
    const isLengthValid =
      dayCount === null
        ? index === clauses.length - 1 && hasFrequency(clause.phrases)
        : Number.isInteger(dayCount) && dayCount >= 1;
    const step = resolveStep(clause, dayCount, resolvedSteps.at(-1));
    if (!isLengthValid || !step || step.quantity === null || hasPhrase(clause.phrases, 'doseCount')) return null;
    steps.push({ quantity: step.quantity, dayCount });
    resolvedSteps.push(step);
    firstDay += dayCount ?? 0;
  }
  const [firstStep] = resolvedSteps;
  const timing = findSharedTiming(resolvedSteps.map((step) => step.timing));
  if (!firstStep || !timing) return null;
  const dosage = { quantity: firstStep.quantity, timing, weekdayMask: firstStep.weekdayMask };
  return { dosages: [dosage], recurrence: { kind: 'taper', steps }, end: { kind: 'none' } };
}
