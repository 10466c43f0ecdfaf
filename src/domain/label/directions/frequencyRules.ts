import { createMarkerRule, createRule, NUMBER, parseRange, RANGE, type Phrase, type PhraseRule } from './phrase';

const EVERY = '(?:(?:once|1 time|1 x) )?(?:every|each)';
const COUNT = `(?:once|(${RANGE}) (?:times?|x))(?: (?:by mouth|orally))?`;
const PER = '(?:a|per|each|every|in a|/|- a -)';
const DAYS_PER_UNIT: Record<string, number> = { d: 1, n: 1, w: 7, m: 30, y: 365 };
const DAY_UNIT = '(days?|nights?|weeks?|months?|years?)';

const DAILY: Phrase = { kind: 'dayInterval', dayCount: 1 };

function countDays(unitWord = 'day'): number {
  return DAYS_PER_UNIT[unitWord.charAt(0)] ?? 1;
}

function createTimesPerDay([count]: (string | undefined)[]): Phrase[] {
  return [{ kind: 'timesPerDay', count: parseRange(count) }, DAILY];
}

function createDuration([count, unitWord]: (string | undefined)[]): Phrase[] {
  return [{ kind: 'duration', dayCount: parseRange(count, countDays(unitWord)) }];
}

export const FREQUENCY_RULES: PhraseRule[] = [
  createRule('(?:only |once |1 time )?(?:as|if|when|whenever|where) (?:is )?needed', () => [{ kind: 'asNeeded' }]),
  createRule(`(?:for )?up to (${NUMBER}) (?:times?|x) (?:${PER} day|daily)`, ([count = '']) =>
    createTimesPerDay([`0~${count}`]),
  ),
  createRule(`once or (2) times (?:${PER} day|daily)`, () => createTimesPerDay(['1~2'])),
  createRule(`${COUNT} (?:- )?(?:(?:${PER} )?(?:day|daily)|in 24 hours)`, createTimesPerDay),
  createRule(`${COUNT} (?:${PER} week|weekly|week)`, ([count = '1']) => [
    { kind: 'timesPerWeek', count: Number(count) },
  ]),
  createRule(`(?:once|1 time|1 x) (?:${PER} month|monthly)|${EVERY} (?:1 )?month|monthly`, () => [{ kind: 'monthly' }]),
  createRule(`(?:${EVERY}|up to every) (${RANGE}) (?:- )?hours?|(${RANGE}) (?:- )?hourly`, ([count, hourlyCount]) => [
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
  createRule(`${EVERY} week|weekly|(?:a|per) week`, () => [{ kind: 'dayInterval', dayCount: 7 }]),
  createRule(`(?:${EVERY}|a|per|/) day|daily`, () => [DAILY, { kind: 'perDay', text: 'daily' }]),
  createRule(`(?:${EVERY}|once (?:a|per))(?= (?:morning|afternoon|evening|night|bedtime|am|pm|noon) )`, () => [DAILY]),
];

export const COURSE_RULES: PhraseRule[] = [
  createRule(
    `(?:for|x|times|duration)(?: (?:up to|a total of|total of|a full|the next|next|the first|another|x))? (?:(${RANGE})|a) (?:(?:more|additional|full|consecutive|-) )?${DAY_UNIT}(?! supply)(?: (?:only|total|in total|course))?`,
    createDuration,
  ),
  createRule(`(${NUMBER}) (?:- )?(day|week) course`, createDuration),
  createRule('(?:for|x) (24|48|72) hours?', ([count]) => createDuration([String(Number(count) / 24)])),
  createRule(`(?:for|x)(?: a total of)? (${NUMBER}) doses?(?: only)?`, ([count]) => [
    { kind: 'doseCount', count: Number(count) },
  ]),
  createRule(`(?:(?:on|for) )?days? (${RANGE})(?! (?:tab|cap|time|hour|minute))`, ([days]) => [
    { kind: 'courseDays', days: parseRange(days) },
  ]),
  createRule('(?:(?:on|for) )?(?:the )?(?:first|1 st) day|today|now', () => [
    { kind: 'courseDays', days: parseRange() },
  ]),
  createRule('(?:start|starting|begin|beginning) (today|now|tonight|tomorrow)', ([day]) => [
    { kind: 'start', dayOffset: day === 'tomorrow' ? 1 : 0 },
  ]),
  createRule(
    `(?:start|starting|begin|beginning) (?:taking |take |on )?(?:the )?(?:(?:${RANGE} )?(?:days?|weeks?|hours?) )?(?:before|after|of|following)|after (?:completing|finishing|completion|you finish)`,
    () => [
      { kind: 'start', dayOffset: null },
      { kind: 'preposition', text: 'after' },
    ],
  ),
  createMarkerRule('neutral', '(?:and then|and|then) (?:stop|discontinue)(?= [.,] | $)'),
  createMarkerRule('advice', '(?:and )?then (?:rinse|swallow|spit|expectorate|wash|remove|discard|drink(?! \\d))'),
  createRule('(?:and )?then(?: (?:decrease|reduce|increase) to)?|followed by', () => [{ kind: 'then' }]),
];
