import { createMarkerRule, createRule, NUMBER, parseRange, RANGE, type Phrase, type PhraseRule } from './phrase';

const EVERY = '(?:(?:once|1 time|1 x) )?(?:every|each)';
const COUNT = `(?:once|(${RANGE}) (?:times?|x))(?: (?:by mouth|orally))?`;
const PER = '(?:a|per|each|every|in a|/|- a -)';
const DAYS_PER_UNIT: Record<string, number> = { d: 1, n: 1, w: 7, m: 30, y: 365 };

const DAILY: Phrase = { kind: 'dayInterval', dayCount: 1 };

export function countDays(unitWord = 'day'): number {
  return DAYS_PER_UNIT[unitWord.charAt(0)] ?? 1;
}

function createTimesPerDay([count]: (string | undefined)[]): Phrase[] {
  return [{ kind: 'timesPerDay', count: parseRange(count) }, DAILY];
}

export const FREQUENCY_RULES: PhraseRule[] = [
  createRule('(?:only |once |1 time )?(?:as|if|when|whenever|where) (?:is |you )?needed', () => [{ kind: 'asNeeded' }]),
  createRule(`(?:for )?up to (${NUMBER}) (?:times?|x) (?:${PER} day|daily)`, ([count = '']) =>
    createTimesPerDay([`0~${count}`]),
  ),
  createRule(`once or (2) times (?:${PER} day|daily)`, () => createTimesPerDay(['1~2'])),
  createRule(`${COUNT} (?:- )?(?:(?:${PER} )?(?:day|daily)|in 24 hours)`, createTimesPerDay),
  createRule(`${COUNT} (?:${PER} week|weekly|week)`, ([count = '1']) => [
    { kind: 'timesPerWeek', count: Number(count) },
  ]),
  createRule(`(?:once|1 time|1 x) (?:${PER} month|monthly)|${EVERY} (?:1 )?month|monthly`, () => [{ kind: 'monthly' }]),
  createRule(`up to every (${RANGE}) hours?`, ([count]) => [
    { kind: 'minuteInterval', minutes: { ...parseRange(count, 60), max: Infinity } },
  ]),
  createRule(`${EVERY} (${RANGE}) (?:- )?hours?|(${RANGE}) (?:- )?hourly`, ([count, hourlyCount]) => [
    { kind: 'minuteInterval', minutes: parseRange(count ?? hourlyCount, 60) },
  ]),
  createRule(`${EVERY} hour|hourly`, () => [{ kind: 'minuteInterval', minutes: parseRange('60') }]),
  createRule(`${EVERY} (${RANGE}) minutes`, ([count]) => [{ kind: 'minuteInterval', minutes: parseRange(count) }]),
  createRule(`${EVERY} (${NUMBER}) (days?|weeks?)`, ([count, unitWord]) => [
    { kind: 'dayInterval', dayCount: Number(count) * countDays(unitWord) },
  ]),
  createRule(`${EVERY} (other|second|third) (day|week)|(?:on )?alternate days`, ([ordinal, unitWord]) => [
    { kind: 'dayInterval', dayCount: (ordinal === 'third' ? 3 : 2) * countDays(unitWord) },
  ]),
  createMarkerRule(
    'neutral',
    '(?<=and )once(?= (?:in the|at|before) )|once(?= (?:in the|at|before) [a-z]+ (?:, )?and once )',
  ),
  createRule('every other(?= (?:morning|evening|night))', () => [{ kind: 'dayInterval', dayCount: 2 }]),
  createRule('(?:on )?the same day (?:each|every|of the|of each) week', () => [{ kind: 'dayInterval', dayCount: 7 }]),
  createMarkerRule('neutral', '(?<=week(?:ly)? (?:, )?)on the same day'),
  createRule(`${EVERY} week|weekly|(?:a|per) week`, () => [{ kind: 'dayInterval', dayCount: 7 }]),
  createRule(`(?:${EVERY}|a|per|/) day|daily`, () => [DAILY, { kind: 'perDay', text: 'daily' }]),
  createRule(`(?:${EVERY}|once (?:a|per))(?= (?:morning|afternoon|evening|night|bedtime|am|pm|noon) )`, () => [DAILY]),
];
