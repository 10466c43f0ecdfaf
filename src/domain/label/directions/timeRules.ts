import { createClockTime } from '../../time/clockTime';
import { createWeekdayMask, EVERY_DAY } from '../../time/weekdays';
import type { DoseTime, NamedTime } from '../parsedDirections';
import { createMarkerRule, createRule, RANGE, type Phrase, type PhraseRule } from './phrase';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
export const WEEKDAY = `(?:${WEEKDAYS.join('|')}|sun)`;
const WEEKDAY_LIST = `${WEEKDAY}(?: (?:, |/ )?(?:and )?(?:on |every )?${WEEKDAY}){0,6}`;

const SPAN = `(?:${RANGE} minutes to )?(?:${RANGE}|an) (?:an )?(?:minutes|hours?)`;
const OFFSET = `(?:at least |about |within )?${SPAN} (?:before (?:(?:a )?(?:meals?|food|eating) )?or ${SPAN} )?(?:before|after|following|of)(?: to)?`;
const LEAD_IN = `(?:(${OFFSET}) |(?:in|at|with|before|after|upon|on|during)(?: to)? )?(?:(?:the|your|a) )?(?:(?:early|late) )?`;

const WEEKLY: Phrase = { kind: 'dayInterval', dayCount: 7 };

const NAMED_TIMES: [NamedTime, string][] = [
  ['breakfast', 'breakfast|(?:morning|am) meals?|first (?:main )?meal(?: of (?:the )?day)?'],
  ['lunch', 'lunch|noon meals?'],
  ['dinner', 'dinner|(?:evening|pm|night) meals?|last meal(?: of the day)?'],
  ['bedtime', 'bed ?time|bed - time|hour of sleep'],
  ['morning', 'first thing in the morning|morning|am|waking(?: up)?|awakening|arising'],
  ['noon', '(?:12 )?noon|mid (?:- )?day'],
  ['afternoon', 'afternoon'],
  ['evening', 'evening|pm'],
  ['night', 'night'],
];

function createTime(time: DoseTime, offset?: string): Phrase[] {
  return [{ kind: 'time', time, isReference: offset !== undefined }];
}

function createTwelveHourTime([hour, minute = '0', meridiem]: (string | undefined)[]): Phrase[] {
  return createTime(createClockTime((Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0), Number(minute)));
}

function findWeekday(word = ''): number {
  return WEEKDAYS.findIndex((name) => name.startsWith(word));
}

function parseWeekdayList(list = ''): number {
  const words = list.split(' ').filter((word) => word.endsWith('day') || word === 'sun');
  return createWeekdayMask(words.map((word) => findWeekday(word)));
}

function parseWeekdayRange([first, last]: (string | undefined)[]): number {
  const length = ((findWeekday(last) - findWeekday(first) + 7) % 7) + 1;
  return createWeekdayMask(Array.from({ length }, (_, index) => (findWeekday(first) + index) % 7));
}

export const TIME_RULES: PhraseRule[] = [
  createMarkerRule('advice', '(?:in|from|to) (?:the |direct )?sun|sun exposure'),
  createMarkerRule('neutral', 'morning sickness|night (?:sweats|terrors|cramps)'),
  createMarkerRule(
    'blocker',
    '(?:this|tomorrow|next) (?:morning|afternoon|evening)|(?:morning|night|evening) of|(?:school|work) (?:every )?(?:morning|night)',
  ),
  createRule(String.raw`(?:at )?(1[0-2]|0?[1-9])(?::([0-5]\d))? (am|pm)`, createTwelveHourTime),
  // "8:00" may be morning or evening; a leading zero or an hour over 12 marks the 24-hour clock.
  createRule(String.raw`(?:at )?(0\d|1[3-9]|2[0-3]):([0-5]\d)`, ([hour, minute]) =>
    createTime(createClockTime(Number(hour), Number(minute))),
  ),
  createRule('(?:at )?(?:12 )?midnight', () => createTime(createClockTime(0, 0))),
  createRule(`(?:(${OFFSET})|before(?: to)?|at) (?:going to )?(?:bed(?! (?:- )?time)|sleep|retiring)`, ([offset]) =>
    createTime('bedtime', offset),
  ),
  createRule('(?:with|before|after) (?:the )?morning and evening meals?', () => [
    ...createTime('breakfast'),
    { kind: 'and', text: 'and' },
    ...createTime('dinner'),
  ]),
  ...NAMED_TIMES.map(([time, source]) =>
    createRule(`${LEAD_IN}(?:${source})(?: time)?`, ([offset]) => createTime(time, offset)),
  ),
  createRule(`${LEAD_IN}(?:each|every|all 3|3) meals?`, () => [
    { kind: 'meals' },
    { kind: 'timesPerDay', count: { min: 3, max: 3 } },
  ]),
  createMarkerRule('preposition', '(?:between|largest|main) meals'),
  createRule(`${LEAD_IN}meals`, () => [{ kind: 'meals' }]),
  createMarkerRule('preposition', OFFSET),

  createRule(`(?:on |every |from )?(${WEEKDAY}) (?:through|to|-) (?:every )?(${WEEKDAY})(?! -)`, (groups) => [
    { kind: 'weekdays', mask: parseWeekdayRange(groups) },
  ]),
  createMarkerRule('blocker', `(?:through|from|after|before|without|of|by|to) (?:every )?${WEEKDAY}`),
  createRule(`(?:except|but not) (?:on |for )?(?:every )?(${WEEKDAY_LIST})`, ([list]) => [
    { kind: 'weekdays', mask: EVERY_DAY & ~parseWeekdayList(list) },
  ]),
  createRule(
    `(?:only )?(?:on )?(every |each )?(${WEEKDAY}(?: - ${WEEKDAY}){2,6}|${WEEKDAY_LIST})(?: only)?`,
    ([every, list]) => [{ kind: 'weekdays', mask: parseWeekdayList(list) }, ...(every === undefined ? [] : [WEEKLY])],
  ),
  createRule('(?:on )?(?:all |the |all the )(?:other|remaining) days(?: of the week)?|the rest of the week', () => [
    { kind: 'otherWeekdays' },
  ]),
];
