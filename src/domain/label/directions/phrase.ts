import type { WeekdayMask } from '../../time/weekdays';
import type { DirectionsUnit, DoseTime } from '../parsedDirections';

/** `min` equals `max` for a single number. */
export interface Range {
  min: number;
  max: number;
}

export interface Dose {
  kind: 'dose';
  amount: Range;
  unit: DirectionsUnit | null;
}

/** A phrase that contributes to the schedule. */
type SchedulePhrase =
  | Dose
  | { kind: 'timesPerDay'; count: Range }
  | { kind: 'timesPerWeek'; count: number }
  | { kind: 'minuteInterval'; minutes: Range }
  | { kind: 'dayInterval'; dayCount: number }
  | { kind: 'monthly' }
  /** `isReference` marks a time that a dose is offset from, as in "2 hours after dinner". */
  | { kind: 'time'; time: DoseTime; isReference: boolean }
  | { kind: 'meals' }
  | { kind: 'weekdays'; mask: WeekdayMask }
  | { kind: 'otherWeekdays' }
  | { kind: 'duration'; dayCount: Range }
  | { kind: 'doseCount'; count: number }
  /** Numbered days of a course, as in "days 2 to 5". */
  | { kind: 'courseDays'; days: Range }
  | { kind: 'cycle'; onDayCount: number; offDayCount: number }
  | { kind: 'start'; dayOffset: number | null }
  | { kind: 'asNeeded' }
  | { kind: 'then' };

/** `unit` is null for a bare number, and `dose` for a count of doses or times. */
interface DailyLimit {
  kind: 'dailyLimit';
  amount: number;
  unit: DirectionsUnit | null;
}

type MarkerKind =
  | 'verb'
  | 'preposition'
  | 'advice'
  | 'negation'
  | 'neutral'
  | 'route'
  | 'and'
  | 'or'
  | 'comma'
  | 'sentenceEnd'
  | 'event'
  /** A span shorter than a day, as in "for 12 hours". */
  | 'shortSpan'
  | 'whileAwake'
  /** Hours between doses, which imply more than one a day, as in "12 hours apart". */
  | 'spacing'
  /** Accompanies a "daily" that has no count, after which an amount may be the day's total. */
  | 'perDay'
  | 'number'
  /** Text that can change the schedule and is not understood. */
  | 'blocker'
  | 'unknown';

export type Phrase = SchedulePhrase | DailyLimit | { kind: MarkerKind; text: string };

type PhraseOf<Kind extends Phrase['kind']> = Extract<Phrase, { kind: Kind }>;

/** `pattern` matches whole tokens, each followed by one space. */
export interface PhraseRule {
  pattern: RegExp;
  createPhrases: (groups: (string | undefined)[]) => Phrase[];
}

export const NUMBER = String.raw`\d+(?:\.\d+)?`;
export const RANGE = `${NUMBER}(?:~${NUMBER})?`;

export function createRule(source: string, createPhrases: PhraseRule['createPhrases']): PhraseRule {
  return { pattern: new RegExp(`(?:${source}) `, 'y'), createPhrases };
}

export function createMarkerRule(kind: MarkerKind, source: string): PhraseRule {
  return createRule(`(${source})`, ([text = '']) => [{ kind, text }]);
}

export function parseRange(text = '1', multiplier = 1): Range {
  const [min = 1, max = min] = text.split('~').map(Number);
  return { min: min * multiplier, max: max * multiplier };
}

export function isSchedulePhrase(phrase: Phrase): phrase is SchedulePhrase {
  return !('text' in phrase) && phrase.kind !== 'dailyLimit';
}

export function filterPhrases<Kind extends SchedulePhrase['kind'] | 'dailyLimit'>(
  phrases: readonly Phrase[],
  kind: Kind,
): PhraseOf<Kind>[] {
  return phrases.filter((phrase): phrase is PhraseOf<Kind> => phrase.kind === kind);
}

export function hasPhrase(phrases: readonly Phrase[], ...kinds: Phrase['kind'][]): boolean {
  return phrases.some(({ kind }) => kinds.includes(kind));
}

export function hasFrequency(phrases: readonly Phrase[]): boolean {
  return hasPhrase(
    phrases,
    'timesPerDay',
    'timesPerWeek',
    'minuteInterval',
    'dayInterval',
    'monthly',
    'time',
    'meals',
    'weekdays',
  );
}
