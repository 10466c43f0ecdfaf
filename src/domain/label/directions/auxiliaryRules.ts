import { UNIT } from './doseRules';
import { createMarkerRule, NUMBER, RANGE, type PhraseRule } from './phrase';

const UNDER_A_DAY = String.raw`(?:${RANGE} (?:minutes|seconds|secs?)|(?:\d+~)?(?:\d|1\d|0\.5|an) hours?)`;

/** Fixed expressions that contain a number or a schedule word and leave the schedule as it is. */
export const AUXILIARY_RULES: PhraseRule[] = [
  createMarkerRule('route', 'by mouth|by oral route'),
  createMarkerRule(
    'preposition',
    'to (?:help )?(?:(?:reduce|decrease|increase|stop)(?! (?:to|by|the|dose|dosage|after|if|when|taking) )|check|monitor)',
  ),
  createMarkerRule(
    'neutral',
    '(?:new|old|next) 1(?= [.] | $)|1 (?:nostril|eye|ear)|1 (?:inhaler|bottle|tube|box)(?= [.] | $)',
  ),
  createMarkerRule(
    'neutral',
    'daytime (?:sleepiness|fatigue|drowsiness)|single episode|pain exception|allow (?:it )?to dissolve|(?:works )?best (?:if |when )?taken',
  ),
  createMarkerRule(
    'preposition',
    '(?:prevent|suppress)[a-z]*(?: of)?(?: [a-z]+)? (?:flare|outbreak)s?|(?:flare|outbreak)s? (?:prevention|prophylaxis|suppression)',
  ),
  createMarkerRule(
    'advice',
    '(?:then )?(?:remove|wash|rinse)(?: (?:the )?patch| it)?(?: off)? (?:(?:in|the next|every|each) (?:the )?(?:morning|am|evening|night)|(?:at|before) (?:bedtime|bed|night))',
  ),
  createMarkerRule('negation', 'no (?:alcohol|etoh|driving|grapefruit|dairy|substitutions?)'),
  createMarkerRule('blocker', 'do not (?:take|use|give)(?: (?:it|this|medication|medicine))*(?= [.] | $| for )'),
  createMarkerRule('blocker', 'not as needed|before and after(?! (?:food|eating))|in case'),
  createMarkerRule('event', '(?:the|your) test'),
  createMarkerRule('neutral', '(?:throughout|of) the day|of day|(?:without )?regard(?:less)? (?:to|of) meals'),
  createMarkerRule('neutral', '(?:er|xr|xl|sr|cr|release) (?:, )?(?:12|24) (?:- )?hour'),
  createMarkerRule('neutral', String.raw`(?:earliest )?fill (?:date|on or after|after|on) \d+/[\d/]+`),
  createMarkerRule(
    'preposition',
    '(?:or )?(?:as|per) (?:directed|instructed|prescribed|advised|discussed)|per (?:package|md|dr|doctor|physician|provider|pcp|[a-z]+olog(?:y|ist)|mouth|os|rectum|vagina|tube|peg|nebulizer|nostril|eye|ear)',
  ),
  createMarkerRule(
    'neutral',
    'until (?:(?:all|it|is|are|the|they|medication|medicine|bottle|course|tablets|capsules) ){0,3}(?:gone|finished|taken|consumed|completed?|empty|done|used)',
  ),
  createMarkerRule('advice', 'until|while (?:on|taking)'),
  createMarkerRule(
    'blocker',
    '(?:each|every|loose) (?:loose )?stool|diaper changes?|with (?:each|every)(?! (?:meal|dose|use))',
  ),
  createMarkerRule('preposition', 'for (?:increased|decreased|reduced)'),
  createMarkerRule(
    'neutral',
    'do (?:all )?this|(?:around|round) the clock|long (?:- )?term|as long as possible|where it will dissolve(?: ,)? then swallow',
  ),
  createMarkerRule('preposition', '(?:same|any) time(?: of (?:the )?day)?(?: , but)?|(?:largest|main) meal of the day'),
  createMarkerRule(
    'neutral',
    'with or without|(?:before|with) or (?:after|with)(?= (?:food|a meal|meals|eating))|and after (?:food|eating)',
  ),
  createMarkerRule(
    'advice',
    '(?:may (?:be )?(?:take|taken|give) )?with (?:food|milk|food or milk|a meal|a snack) (?:if|when)',
  ),
  createMarkerRule('neutral', '(?:water|use|external|externally|mouth|eyes?) (?:, )?only'),
  createMarkerRule('advice', 'may (?:be )?(?:take|taken|give) with(?:out)?|may (?:crush|open)'),
  createMarkerRule('neutral', 'after (?:each|every) use|other (?:medications?|medicines?|meds|drugs)|first food'),
  createMarkerRule(
    'neutral',
    '(?:type|stage) [1-4]|911|(?:[gj]|peg) (?:- )?tube|(?:pain )?(?:scale|score|level) \\d+~\\d+',
  ),
  createMarkerRule(
    'neutral',
    `(?:no|${NUMBER}) refills?|refills?(?: x)? ${NUMBER}|(?:dispense|disp|qty|quantity|#) (?:# )?${NUMBER}(?: ${UNIT})?`,
  ),
  createMarkerRule('neutral', `(?:for )?(?:a )?${NUMBER} (?:- )?(?:days?|months?) supply|days? supply ${NUMBER}`),
  createMarkerRule('spacing', `${RANGE} hours apart(?! from)`),
  createMarkerRule('neutral', `${UNDER_A_DAY} apart|(?:on for )?12 hours on (?:, |and |then |/ )?12 hours off`),
  createMarkerRule('neutral', '(?:and |then )?(?:leave )?off for 12 hours'),
  createMarkerRule(
    'shortSpan',
    `(?:for|(?:remove (?:patch )?)?(?:after|within)|over|wait|leave on|(?:may )?wear(?: for)?) (?:the next |up to |at least |about )?${UNDER_A_DAY}(?: (?:in|within) a 24 (?:- )?hour period)?`,
  ),
  createMarkerRule('whileAwake', 'while awake|during the day|during waking hours'),
  createMarkerRule('negation', 'do not(?: (?:stop|discontinue|skip))?|avoid'),
];
