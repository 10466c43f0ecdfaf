import { createWordSet } from '../spelling';
import { UNIT } from './doseRules';
import { createMarkerRule, NUMBER, RANGE, type PhraseRule } from './phrase';
import { EVENT_WORDS, SCHEDULE_WORD_FORM, SCHEDULE_WORDS } from './vocabulary';

const PHARMACY_OPENERS = [
  '(?:no (?:further |more |additional |future )|last |final |courtesy |further |future )(?:refills?|fills?)',
  '(?:needs?|needed|must (?:have|make|keep|schedule)|schedule|make|keep|(?:over)?due for)(?: (?:a|an|your|annual|yearly|fasting))? (?:appointment|appt|office|visit|labs?|blood work|follow|physical|to (?:be seen|schedule|make))',
  '(?:appointment|appt|visit|labs?) (?:is |are )?(?:needed|due)',
  'must be seen|follow (?:- )?up|do not fill|fill(?= \\d| on | after )|daw|(?:brand |name )+(?:medically needed|only)',
  '(?:may|can|ok to|okay to) (?:substitute|sub|dispense|fill|interchange)',
];

const CARE_OPENERS = [
  'discard|store|refrigerate|protect from|keep (?:in|out|refrigerated)|expires',
  'may (?:cause|make|impair|discolor|stain|turn)',
  'even (?:if|when)|(?:separate|apart|away) from|not (?:for|on) (?:the )?(?:face|eyes?|groin)',
  'let (?:it )?(?:sit|dry|stand|soak)|(?:increase|drink)(?: your| more| extra)? (?:water|fluids?|fiber)',
  'indications?|diagnosis|dx|related to',
];

const PROHIBITION_OPENERS = [
  'do not (?:drive|drink|operate|crush|chew|lie|lay|eat|swallow|freeze|share)',
  'do not (?:take|use) (?:with(?:in)?|other|any other|potassium|antacids|aspirin|nsaids)',
  'do not (?:take|use) (?:this (?:medication|medicine|drug) )?if (?:you are )?pregnant',
  'do not stop(?: [a-z]+){0,4}? (?:unless|except|without|abruptly|suddenly)',
  'avoid(?! (?:on|during|while|take|use|using|in|for) )',
];

/** A condition after one of these belongs to it, as in "call if the rash spreads". */
const CONDITIONAL_OPENERS = [
  'call|contact|notify|consult|seek|report|tell your|use (?:care|caution|sunscreen)',
  'do not take potassium(?: supplements)? unless',
];

/** The only schedule words and events that a note may hold. */
const HARMLESS_WORDS = createWordSet(`
  first next last while during until other more less than above below may can up split sun change single sign
  appointment appt visit exam activity exercise`);

/** A note ends before any of these, so that they are read as usual. */
const TERMINATOR = [
  ...[...SCHEDULE_WORDS, ...EVENT_WORDS].filter((word) => !HARMLESS_WORDS.has(word)),
  SCHEDULE_WORD_FORM,
  '[.]|then|(?<!while |after |before )take|give|use|apply|inject|as needed|do not|maximum|mdd|limit',
  'daily|morning|noon|afternoon|evening|bedtime|breakfast|lunch|dinner',
  `${RANGE} ${UNIT}|and ${RANGE}|for ${RANGE} (?:days?|weeks?|months?)(?! after)`,
].join('|');

/** A time span that is no frequency and no duration of the course. */
const SPAN = `(?:after|within|in|by|than|over) ${RANGE} (?:hours?|minutes|days?|weeks?|months?)(?! (?:a|per|each|every|on|off) )|${RANGE} (?:hours?|minutes|days?) (?:after|before)|${RANGE} minutes`;

function createNotePattern(openers: string[], extraWords: string[] = []): string {
  const allowedText = [SPAN, ...extraWords].join('|');
  return `(?:${openers.join('|')})(?: (?:(?:${allowedText})(?= )|(?!(?:${TERMINATOR}) )[^ ]+))*`;
}

/** Notes on other subjects. They may hold numbers and schedule words, as "discard 28 days after opening" does. */
export const NOTE_RULES: PhraseRule[] = [
  createMarkerRule('advice', createNotePattern(CONDITIONAL_OPENERS, ['if(?! needed)', 'when(?! needed)', 'no', 'not'])),
  createMarkerRule('advice', createNotePattern([...PHARMACY_OPENERS, ...CARE_OPENERS], ['additional refills?'])),
  createMarkerRule('negation', createNotePattern(PROHIBITION_OPENERS)),
  createMarkerRule('advice', `(?:must|to|should) last ${NUMBER} days|refills? (?:as|if) needed`),
  createMarkerRule(
    'advice',
    `drink ${RANGE} (?:full )?(?:glasses|cups) of (?:water|fluids?)(?: daily| (?:per|a|each) day)?`,
  ),
  createMarkerRule('advice', '(?:may )?(?:crush|split|cut|open)(?: the)?(?: tablets?| capsules?)? (?:as|if) needed'),
  createMarkerRule('advice', 'if (?:gi|stomach) upset(?: occurs)?(?: ,)?(?: may)? take with'),
  createMarkerRule('advice', '(?:stop|discontinue) (?:the |all |any )?(?:previous|before|old|other) [a-z]+'),
  createMarkerRule(
    'advice',
    `prime(?: the)?(?: pen| needle)? with ${NUMBER} units|replaces? [a-z]+ ${NUMBER} (?:mg|mcg)`,
  ),
  createMarkerRule('advice', `allow (?:at least )?${RANGE} hours (?:for|of|to) sleep`),
  createMarkerRule('advice', 'skip(?:ping)? (?:the )?(?:placebos?|inactive)(?: pills| tablets| week)?'),
  createMarkerRule(
    'neutral',
    '(?:this is an? |note )?(?:(?:dose|dosage) (?:increase|decrease|change|reduction)d?|(?:increased|decreased|reduced) dose)(?= [.] | $)',
  ),
];
