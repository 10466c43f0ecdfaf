import { createMarkerRule, createRule, NUMBER, parseRange, RANGE, type Phrase, type PhraseRule } from './phrase';
import { UNITS_BY_WORD } from './units';

export const UNIT = `(?:${[...UNITS_BY_WORD.keys()].join('|')})`;
const SOLID = '(?:tablets?|tabs?|capsules?|caps?|patch|suppository|drop|puff|spray|packet|lozenge|teaspoon(?:ful)?)';
const STRENGTH = String.raw`[\d.~/]+ (?:mg|mcg|g|meq|units?|milligrams?)`;
const ADJECTIVES =
  '(?:(?:of|a|an|the|whole|active|full|level|heaping|oral|chewable|sublingual|rectal|vaginal|nasal|eye|ear|transdermal|new|soft|gel|extended|delayed|release|er|xr|dr|international|metered|prefilled|fl|-) ){0,3}';
const FREQUENCY_WORD = '(?:daily|day|morning|evening|night|bedtime|hours|needed)';
const PER_DAY = '(?:(?:per|a|in|in a|in any|each|every|within|/) )?(?:(?:1 )?day|daily|24 (?:- )?hours?(?: period)?)';
export const LIMIT_OPENER = [
  '(?:(?:do )?not (?:to )?exceed|nte)(?: more than)?(?: a maximum of)?',
  '(?:(?:take|use|give) )?(?:no|not) more than',
  'do not (?:take|use|give) more than',
  '(?:(?:up )?to a |with a )?maximum(?: (?:dose|dosage|amount))?(?: (?:of|is))?',
  'limit(?: (?:of|to))?',
].join('|');
/** In "1 tablet daily, maximum 2" without its comma, "daily" is the frequency. */
const DAILY_LIMIT_OPENER = `(?:maximum daily (?:dose|dosage|amount)|maximum per day|daily maximum(?<=${FREQUENCY_WORD} .*daily maximum)|mdd)(?: (?:of|is))?`;
const LIMIT_AMOUNT = `(${RANGE})(?: (${UNIT}|times|pills))?`;

function createDose(amount: string | undefined, unitWord = ''): Phrase[] {
  return [{ kind: 'dose', amount: parseRange(amount), unit: UNITS_BY_WORD.get(unitWord) ?? null }];
}

function createDailyLimit([amount, unitWord = '', ...restatement]: (string | undefined)[]): Phrase[] {
  if (amount === undefined) return [];
  const unit = unitWord === 'times' ? 'dose' : (UNITS_BY_WORD.get(unitWord) ?? null);
  return [{ kind: 'dailyLimit', amount: parseRange(amount).min, unit }, ...createDailyLimit(restatement)];
}

export const LIMIT_RULES: PhraseRule[] = [
  createRule(`${DAILY_LIMIT_OPENER} (?:- )?${LIMIT_AMOUNT}(?: ${PER_DAY})?`, createDailyLimit),
  createRule(
    `(?:${LIMIT_OPENER}) ${LIMIT_AMOUNT}(?: ${STRENGTH})?(?: of)?(?: (?:per )?[a-z]{4,20})?? ${PER_DAY}(?: (${NUMBER}) (${UNIT})(?= [.] | $))?`,
    createDailyLimit,
  ),
  createRule(`up to (${RANGE}) (${UNIT}) (?:daily|per day|a day|/ day|in 24 hours)`, createDailyLimit),
  // A limit over another span, or over none, cannot be restated per 24 hours.
  createMarkerRule('neutral', `(?:${LIMIT_OPENER}) ${RANGE}(?: ${UNIT})?(?: (?:per|a|/) (?:week|month|episode))?`),
];

export const DOSE_RULES: PhraseRule[] = [
  createMarkerRule(
    'preposition',
    `(?:with|in|into) (?:at least |a |about )?${RANGE} (?:- )?(?:fl )?(?:oz|ounces?|ml|cups?|glass|glasses|full glass)(?: (?:a |large |full )*(?:of|bag|glass|water|liquid|fluid|juice|milk|beverage))`,
  ),
  createMarkerRule('neutral', `${STRENGTH} / (?:${NUMBER} )?(?:${UNIT}|hour|act)|${NUMBER} %`),
  createMarkerRule('neutral', String.raw`[\d.]+/[\d./]+ (?:mg|mcg)`),
  createMarkerRule('neutral', '(?:1 a|a|1) (?:thin|small|light|pea) (?:film|strip|layer|amount|application)'),
  // Another product that is taken with this one, and the sum of the two.
  createMarkerRule(
    'neutral',
    `(?:along with|together with|in addition to) (?:a |1 |the )?${STRENGTH}(?: ${SOLID})?|with (?:a |1 |the )?${STRENGTH} ${SOLID}`,
  ),
  createMarkerRule(
    'neutral',
    `(?:total(?: daily)?(?: dose)?(?: of| is)?|to equal|to make) [\\d.]+ (?:mg|mcg)(?= [.] | $)`,
  ),
  createMarkerRule('neutral', `with (?:a |the )?${STRENGTH}(?= (?:to equal|to make|for a total|total) )`),
  createMarkerRule(
    'neutral',
    `(?:to equal|to make|total(?: dose)?(?: of)?)(?<=${FREQUENCY_WORD} .*) [\\d.]+ (?:mg|mcg) (?:daily|per day|a day)(?= [.] | $)`,
  ),
  // One capsule of powder is emptied in two breaths.
  createMarkerRule('neutral', '(?:using|via|in) 2 inhalations(?<=capsule .*)'),
  // A length of ointment is no count.
  createMarkerRule('neutral', `(?:a )?${RANGE} (?:- )?(?:inch|inches|cm)(?: (?:ribbon|strip))?`),
  createMarkerRule('blocker', 'at (?:most|least)'),
  createRule(`up to (${NUMBER}) (${UNIT})`, ([amount = '', unit]) => createDose(`0~${amount}`, unit)),
  createRule(`spray (?:once|(${NUMBER}) times?)(?= in(?:to)? (?:each|both) nostril)`, ([amount]) =>
    createDose(amount, 'spray'),
  ),
  createRule(`(${RANGE}) caps? (?:full?|of powder)`, ([amount]) => createDose(amount, 'capful')),
  createRule(`(${RANGE}) unit (?:- )?dose(?: (vial))?`, ([amount, unit = 'dose']) => createDose(amount, unit)),
  createRule(`([1-4]) (?:x )?(${NUMBER}) ml spoon(?:ful)?s?`, ([count, size]) =>
    createDose(String(Number(count) * Number(size)), 'ml'),
  ),
  createRule(`(${RANGE}) (?:x |of (?:a |the )?)?${STRENGTH} (${SOLID})`, ([amount, unit]) => createDose(amount, unit)),
  createRule(`(${RANGE}) ${ADJECTIVES}(${UNIT})`, ([amount, unit]) => createDose(amount, unit)),
  createRule(`(${RANGE}) (?:pills?|each|ea)(?! (?:day|morning|evening|night|week))`, ([amount]) => createDose(amount)),
  createRule(`(?:take|give|use|chew|insert|apply) (?:a|an|on) (${SOLID})`, ([unit]) => createDose('1', unit)),
];
