import { LIMIT_OPENER } from './doseRules';
import { countDays } from './frequencyRules';
import { createMarkerRule, createRule, NUMBER, parseRange, RANGE, type Phrase, type PhraseRule } from './phrase';
import { WEEKDAY } from './timeRules';

const DAY_UNIT = '(days?|nights?|weeks?|months?|years?)';
const CYCLE_SPAN = String.raw`(\d+) (days?|weeks?)`;
const CYCLE_ON = `(?:for |x )?${CYCLE_SPAN}(?: on)? (?:, |/ )?(?:and |then |and then |followed by )?`;
const CYCLE_REPEAT = '(?: (?:, |[.] )?(?:and |then |and then )?repeat(?: (?:the )?cycle)?(?= [.] | $))?';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE = String.raw`(?:\d+/[\d/]+|${MONTH} \d+(?: st| nd| rd| th)?(?:(?: ,)? \d{4})?|${WEEKDAY})`;
const ROUTINE = '(?:meal|food|eat|breakfast|lunch|dinner|bed|morning|evening|brush|shower|bath)';

const UNKNOWN_START: Phrase[] = [
  { kind: 'start', dayOffset: null },
  { kind: 'preposition', text: 'after' },
];

function createDuration([count, unitWord]: (string | undefined)[]): Phrase[] {
  return [{ kind: 'duration', dayCount: parseRange(count, countDays(unitWord)) }];
}

function createCycle([onCount, onUnit, offCount, offUnit]: (string | undefined)[]): Phrase[] {
  const onDayCount = Number(onCount) * countDays(onUnit);
  return [{ kind: 'cycle', onDayCount, offDayCount: Number(offCount) * countDays(offUnit) }];
}

/** "For no more than 3 days" begins as a daily limit does, so this rule precedes those. */
export const DURATION_LIMIT_RULE = createRule(
  `(?:(?:for )?(?:${LIMIT_OPENER})|do not (?:take|use) (?:for )?(?:more|longer) than) (${NUMBER}) (days|weeks?)(?! (?:per|a|each|every|in|/|supply) )`,
  createDuration,
);

export const COURSE_RULES: PhraseRule[] = [
  createRule(`${CYCLE_ON}(?:take )?${CYCLE_SPAN} off${CYCLE_REPEAT}`, createCycle),
  createRule(`${CYCLE_ON}(?:off(?: for)?|(?:stop|none) for) ${CYCLE_SPAN}${CYCLE_REPEAT}`, createCycle),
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
    () => UNKNOWN_START,
  ),
  createRule(`(?:start|starting|begin|beginning) (?:on |date )?${DATE}`, () => [{ kind: 'start', dayOffset: null }]),
  // A course of "3 days after surgery" does not start today.
  createRule(
    String.raw`(?:before|after)(?<=(?:for|x) \d+ (?:days?|weeks?) [a-z]+)(?! (?:to )?(?:a |the |each |your )?${ROUTINE})`,
    () => UNKNOWN_START,
  ),
  createMarkerRule('neutral', '(?:and then|and|then) (?:stop|discontinue)(?= [.,] | $)'),
  createMarkerRule('advice', '(?:and )?then (?:rinse|swallow|spit|expectorate|wash|remove|discard|drink(?! \\d))'),
  createRule('(?:and )?then(?: (?:decrease|reduce|increase) to)?|followed by', () => [{ kind: 'then' }]),
];
