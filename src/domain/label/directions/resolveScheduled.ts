import { EVERY_DAY, listWeekdays } from '../../time/weekdays';
import { countTimesPerDay, type Dosage, type ScheduledDirections, type StatedEnd } from '../parsedDirections';
import { areAllPhrasesAccountedFor } from './accountForPhrases';
import { splitClauses, type Clause } from './clauses';
import { filterPhrases, hasPhrase, isSchedulePhrase, type Phrase } from './phrase';
import { getNamedWeekdays, resolveClause, type ResolvedClause } from './resolveClause';
import { resolveTaper } from './resolveTaper';

function resolveEnd(phrases: readonly Phrase[]): StatedEnd | null {
  const dayCounts = filterPhrases(phrases, 'duration').flatMap(({ dayCount }) => [dayCount.min, dayCount.max]);
  const doseCounts = filterPhrases(phrases, 'doseCount').map(({ count }) => count);
  const [count, ...otherCounts] = new Set([...dayCounts, ...doseCounts]);
  if (count === undefined) return { kind: 'none' };
  if (otherCounts.length > 0 || !Number.isInteger(count) || count < 1) return null;
  if (dayCounts.length > 0) return { kind: 'days', dayCount: count };
  return count === 1 ? null : { kind: 'doses', doseCount: count };
}

function canCoincide(first: Dosage, second: Dosage): boolean {
  if ((first.weekdayMask & second.weekdayMask) === 0) return false;
  if (first.timing.kind !== 'times' || second.timing.kind !== 'times') return true;
  const { times } = second.timing;
  return first.timing.times.some((time) => times.includes(time));
}

/** Removes a summary that the other clauses spell out: "1 tablet twice daily, 1 in the morning and 1 at night". */
function removeSummary(clauses: ResolvedClause[]): ResolvedClause[] {
  const [summary, ...details] = clauses;
  const isSummary =
    summary?.timing.kind === 'count' &&
    summary.timing.timesPerDay > 1 &&
    summary.timing.timesPerDay === details.reduce((sum, { timing }) => sum + countTimesPerDay(timing), 0) &&
    details.every(({ quantity, weekdayMask }) => quantity === summary.quantity && weekdayMask === summary.weekdayMask);
  return isSummary ? details : clauses;
}

function resolveFixedSchedule(
  clauses: Clause[],
  phrases: readonly Phrase[],
): Pick<ScheduledDirections, 'dosages' | 'recurrence' | 'end'> | null {
  const namedWeekdays = getNamedWeekdays(phrases);
  const otherWeekdayMask = namedWeekdays === null ? null : EVERY_DAY & ~namedWeekdays;
  const resolvedClauses = clauses.flatMap((clause) => resolveClause(clause, otherWeekdayMask) ?? []);
  if (resolvedClauses.length < clauses.length) return null;

  const distinctClauses = removeSummary(resolvedClauses);
  const recurrence = distinctClauses[0]?.recurrence;
  const end = resolveEnd(phrases);
  const isConsistent = distinctClauses.every(
    (clause, index) =>
      JSON.stringify(clause.recurrence) === JSON.stringify(recurrence) &&
      !distinctClauses.slice(0, index).some((other) => canCoincide(clause, other)),
  );
  if (!recurrence || !end || !isConsistent) return null;
  const dosages = distinctClauses.map(({ quantity, timing, weekdayMask }) => ({ quantity, timing, weekdayMask }));
  return { dosages, recurrence, end };
}

/** Pharmacy systems often print the same directions twice. */
function removeRepetition(clauses: Clause[]): Clause[] {
  const keys = clauses.map(({ dose, phrases }) => JSON.stringify([dose, phrases.filter(isSchedulePhrase)]));
  const isRepetition =
    new Set(keys).size === 1 &&
    clauses.slice(0, -1).every(({ phrases }) => !hasPhrase(phrases, 'and')) &&
    !clauses.some(({ followsThen }) => followsThen);
  return isRepetition ? clauses.slice(0, 1) : clauses;
}

function isCountMissing(phrases: readonly Phrase[]): boolean {
  const hasPluralUnit = phrases.some(
    (phrase) => 'text' in phrase && /^(?:tablets|capsules|units|ml)$/.test(phrase.text),
  );
  return hasPluralUnit && !hasPhrase(phrases, 'dose');
}

/** "On Monday" may mean one Monday, unless something says that it repeats. */
function isSingleDate(phrases: readonly Phrase[]): boolean {
  const weekdayCount = listWeekdays(getNamedWeekdays(phrases) ?? 0, 0).length;
  return weekdayCount === 1 && !hasPhrase(phrases, 'dayInterval', 'timesPerWeek', 'duration', 'otherWeekdays');
}

export function resolveScheduled(phrases: readonly Phrase[]): ScheduledDirections | null {
  const allClauses = areAllPhrasesAccountedFor(phrases) ? splitClauses(phrases) : null;
  if (!allClauses || isCountMissing(phrases) || isSingleDate(phrases)) return null;
  const clauses = removeRepetition(allClauses);
  const [unit = null, ...otherUnits] = new Set(clauses.flatMap(({ dose }) => dose?.unit ?? []));
  if (otherUnits.length > 0) return null;
  // With several doses, a time before the first one leaves open which dose each time belongs to.
  if (clauses.length > 1 && phrases.find(isSchedulePhrase)?.kind !== 'dose') return null;

  const isPhased =
    hasPhrase(phrases, 'then', 'courseDays') ||
    clauses.slice(0, -1).some((clause) => hasPhrase(clause.phrases, 'duration', 'doseCount'));
  if (isPhased && clauses.length === 1) return null;
  const schedule = isPhased ? resolveTaper(clauses) : resolveFixedSchedule(clauses, phrases);
  const [start] = filterPhrases(phrases, 'start');
  return schedule && { kind: 'scheduled', unit, ...schedule, startDayOffset: start ? start.dayOffset : 0 };
}
