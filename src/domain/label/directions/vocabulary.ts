import { createWordSet } from '../spelling';

const SPELLINGS: Record<string, string> = {
  daily: 'qd qday qdaily everyday dialy daly dailly dailey daliy daiy dayly dly',
  '2 times daily': 'bid bd',
  '3 times daily': 'tid tds',
  '4 times daily': 'qid qds',
  '2 times': 'twice twise twcie',
  '3 times': 'thrice',
  'a day': 'aday perday',
  'every other day': 'qod eod',
  'every morning': 'qam mane mornings',
  'every evening': 'qpm evenings',
  'every night': 'nightly nocte',
  'every bedtime': 'qhs',
  'at bedtime': 'hs',
  weekly: 'qw qwk qweek qweekly wkly weakly',
  monthly: 'qmonth qmonthly',
  'every 2 weeks': 'fortnightly qow',
  every: 'q evry evey ever eery evrey',
  'as needed': 'prn asneeded',
  'by mouth': 'po',
  'before meals': 'ac qac',
  'after meals': 'pc',
  'as directed': 'ud utd asdir',
  hours: 'hrs hors houres housr',
  hour: 'h hr',
  minutes: 'min mins minute',
  day: 'd',
  days: 'dys dyas',
  week: 'wk',
  weeks: 'wks',
  month: 'mo',
  times: 'tiems timse tims',
  night: 'nite nighttime',
  dinner: 'supper dinnertime suppertime',
  lunch: 'lunchtime',
  noon: 'midday noontime',
  meals: 'mealtimes',
  needed: 'neded need necessary required',
  take: 'tk takes taking tke',
  with: 'w',
  before: 'prior',
  'do not': 'dont never',
  maximum: 'max',
  through: 'thru',
  until: 'till til untill',
  monday: 'mon',
  tuesday: 'tue tues',
  wednesday: 'wed weds',
  thursday: 'thu thur thurs',
  friday: 'fri',
  saturday: 'sat',
  'every monday': 'mondays',
  'every tuesday': 'tuesdays',
  'every wednesday': 'wednesdays',
  'every thursday': 'thursdays',
  'every friday': 'fridays',
  'every saturday': 'saturdays',
  'every sunday': 'sundays',
  'monday wednesday friday': 'mwf',
};

/** Abbreviations and common typos, with the words that replace them. */
export const EXPANSIONS: ReadonlyMap<string, string> = new Map(
  Object.entries(SPELLINGS).flatMap(([expansion, words]) => words.split(' ').map((word) => [word, expansion] as const)),
);

/** A word one edit away from one of these is a typo of it. Shorter words have too many real neighbors. */
export const CORRECTABLE_WORDS = createWordSet(`
  tablet tablets capsule capsules morning evening bedtime needed breakfast afternoon directed teaspoon teaspoonful
  tablespoon suppository application inhalation necessary minutes weekly monthly topically subcutaneously dissolve
  affected everyday nightly tuesday wednesday thursday saturday`);

export const VERBS = createWordSet(`
  take give use apply inject inhale instill insert place put chew dissolve swallow swish spray administer mix drink
  infuse rub massage nebulize sprinkle suck gargle consume dispense unwrap spread smear inh inj test add irrigate lather instil dilute stir`);

/** Words that begin an indication, a body site or a method, in which unknown words are tolerated. */
export const PREPOSITIONS = createWordSet(`
  for to in into on onto with without by via using under over at from around inside between behind along before after`);

/** Words that begin an auxiliary instruction. A time or an amount in it is not part of the schedule. */
export const ADVICE_OPENERS = createWordSet(`
  shake rinse wash finish complete keep store refrigerate protect discard remove rotate call contact notify report see
  check monitor measure follow stay remain sit wait leave allow cover prime spit expectorate clean wear replace replaces
  caution warning note indication indications diagnosis dx icd separate eat brush schedule generic limit
  needs must let`);

/** Words that can change a schedule. Outside a recognized phrase, each one makes the directions unsupported. */
export const SCHEDULE_WORDS = createWordSet(`
  every other another additional extra alternate alternating alternately alternatively except excluding skip hold
  stop off pause omit increase increasing increased decrease decreasing reduce reducing taper tapering tapered titrate
  titrating wean adjust double repeat repeated repeating again sliding scale carb carbs ratio protocol calendar cycle
  cycles if unless when whenever while during only no not instead depending based according first second third last next
  final initial initially loading followed following subsequent until once single stat time times hour
  hours hourly minutes day days daytime week weeks weekend weekends weekday weekdays month months year years yearly
  annually quarterly biweekly bimonthly semiweekly biw tiw nights half quarter divided split few several couple
  needed desired tolerated occasionally sometimes onset sign snacks even odd per up more less above below greater than
  menses menstruation period start starting begin beginning resume restart midnight may can
  am pm x hundred thousand plus but sun dialysis ii iii feeding feedings movement
  tomorrow tonight spring summer autumn winter season january february march april june july august september october
  november december discontinue discontinued cancel cancelled change switch was held yet demand
  unable appropriate breakthrough flare flares outbreak outbreaks raise upward correction ssi lasting`);

/** The pattern of an inflected, compound or garbled schedule word, such as "weaning" or "workdays". */
export const SCHEDULE_WORD_FORM =
  '[a-z]*(?:day|night|week|month|hour|t(?:w|vv)[il]ce)[a-z]*|(?:except|exclu|stopp|skipp|paus|withh|suspend|wean|adjust|doubl|gradual|previously|formerly)[a-z]*';

/** One-time events. With one of them, a time of day does not imply "every day". */
export const EVENT_WORDS = createWordSet(`
  surgery procedure appointment appt operation colonoscopy mri scan flight flying travel exam visit chemo chemotherapy
  infusion biopsy intercourse sex activity exercise op study dentist`);

/** Words that cannot change a schedule, wherever they stand. */
export const NEUTRAL_WORDS = createWordSet(`
  a an the of it its is are be this that these your his her my their you them each both all any same as also please sig
  directions patient pt should make sure try well whole slowly gently thoroughly completely immediately preferably
  approximately about regularly routinely consistently scheduled continue ongoing indefinitely thereafter total dosage
  mouth moth oral orally route topical topically externally external transdermal transdermally subcutaneous
  subcutaneously subcut subq sq sc iv sub cutaneous intramuscular intramuscularly im intravenous
  intravenously sublingual sublingually sl buccal buccally rectal rectally pr vaginal vaginally pv intravaginally nasal
  nasally intranasal intranasally ophthalmic otic inhaled nebulization nebulized nebulizer neb inhaler spacer given
  taken applied injected swallowed chewed tube peg ou os od au ad skin tongue cheek eye eyes eyelid eyelids lid ear ears
  nostril nostrils nare nares nose lungs rectum vagina muscle thigh abdomen arm scalp face body feet foot hands nails
  area areas affected site sites left right lower upper small thin light liberal pea sized size amount layer coat
  sparingly liberally lightly thinly generously cream ointment gel lotion solution suspension syrup liquid powder foam
  shampoo contents pill pills chewable extended delayed release er xr xl sr dr ec odt coated disintegrating medication
  medications medicine meds drug food meal snack milk water juice fluids glass full plenty empty stomach dairy grapefruit
  alcohol crush cut break open blood pressure bp sugar cholesterol diabetes heart thyroid pain anxiety depression mood
  sleep insomnia nausea vomiting cough allergy allergies infection swelling edema fever itching rash acne reflux gerd
  constipation diarrhea hypertension htn seizures asthma wheezing breath spasm spasms headache migraine supplement
  vitamin prevention adhd shower eating swallowing acid liver lung scales scaly bad nightmares rest continuously
  aerosol soln susp concentrate spoonful
  weight tight sight height might fight there they them yours heals sever severe moderate mild
  weak tones dry new home school gone course bottle brand ok thank thanks s es instr name gas gum lip leg hip old hot eat aim
  ra pe ed ms ha bm early late otc uti ibs chf dvt gi flu oil jaw toe fat tea iron hair chest back neck gout wound pump remainder shortness drowsiness dizziness congestion`);
