import { choosePickerValue, click, enableFailure, enterText, showText } from '../pageActions';
import type { ScreenState } from '../screenState';

type Step = ScreenState['prepare'];

const FRESH_INSTALL = {};
const REFERENCE = { sample: 'reference' };
const EDGE_CASES = { sample: 'edgeCases' };

const pressButton =
  (name: string | RegExp): Step =>
  (page) =>
    click(page, 'button', name);
const pressRadio =
  (name: string | RegExp): Step =>
  (page) =>
    click(page, 'radio', name);
const revealText =
  (text: string | RegExp): Step =>
  (page) =>
    showText(page, text);
const fillField =
  (label: string, text: string): Step =>
  (page) =>
    enterText(page, label, text);
const openPeople: Step = (page) => click(page, 'tab', 'People');
const openSettings: Step = (page) => click(page, 'tab', 'Settings');
const failWrites: Step = (page) => enableFailure(page, 'databaseWrite');
const failReads: Step = (page) => enableFailure(page, 'databaseRead');
const stallReads: Step = (page) => enableFailure(page, 'stalledReads');
const waitForToday: Step = (page) => page.getByRole('radio', { name: 'Mom' }).first().waitFor();
const waitForLoading: Step = (page) => page.getByLabel(/^Loading (people|the medication)/).waitFor();
const turnOnResumeDate: Step = (page) => click(page, 'switch', 'Resume on a date');
const advanceFourDays: Step = (page) => page.evaluate(() => window.preview?.clock.setNow('2027-01-18T08:04'));
const chooseAfternoonTime: Step = (page) => choosePickerValue(page, '14:30');

function defineState(name: string, parameters: ScreenState['parameters'], ...steps: Step[]): ScreenState {
  return {
    name,
    parameters,
    async prepare(page) {
      for (const step of steps) await step(page);
    },
  };
}

const MOM = [openPeople, pressButton(/^Mom \d+\scurrent/)];
const GRANDMA = [openPeople, pressButton(/^Grandma.*current/)];
const NEW_PERSON = [openPeople, pressButton('Add a person')];
const LISINOPRIL = [...MOM, pressButton(/^Lisinopril/)];
const PREDNISONE = [...MOM, pressButton(/^Prednisone/)];
const ATORVASTATIN = [...MOM, pressRadio('Past'), pressButton(/^Atorvastatin/)];
const PAUSED_TAPER = [...GRANDMA, pressButton(/^Methylprednisolone/)];

const WELCOME_STATES = [
  defineState('welcome', FRESH_INSTALL, revealText(/in one calm place/)),
  defineState(
    'welcome-save-failed',
    FRESH_INSTALL,
    revealText('I understand'),
    failWrites,
    pressButton('I understand'),
    revealText(/couldn’t be saved/),
  ),
];

const PERSON_STATES = [
  defineState('people', REFERENCE, openPeople, revealText(/current medications/)),
  defineState(
    'people-empty',
    FRESH_INSTALL,
    pressButton('I understand'),
    openPeople,
    revealText('Who takes medications?'),
  ),
  defineState('people-loading', REFERENCE, waitForToday, stallReads, openPeople, waitForLoading),
  defineState('people-error', REFERENCE, waitForToday, failReads, openPeople, revealText('This didn’t load')),
  defineState('people-long-names', EDGE_CASES, openPeople, revealText(/current medications/)),
  defineState('person-edit-new', REFERENCE, ...NEW_PERSON, revealText('New person')),
  defineState(
    'person-edit-invalid',
    REFERENCE,
    ...NEW_PERSON,
    fillField('Birth year', '51'),
    pressButton('Save'),
    revealText('Enter a name.'),
  ),
  defineState(
    'person-edit-save-failed',
    REFERENCE,
    ...NEW_PERSON,
    fillField('Name', 'Dad'),
    failWrites,
    pressButton('Save'),
    revealText(/couldn’t be saved/),
  ),
  defineState('person-edit', REFERENCE, ...MOM, pressButton('Edit Mom'), revealText('Delete person')),
  defineState(
    'person-edit-delete',
    REFERENCE,
    ...MOM,
    pressButton('Edit Mom'),
    pressButton('Delete person'),
    revealText('Delete Mom?'),
  ),
  defineState('person-profile', REFERENCE, ...MOM, revealText(/^Born 1951/)),
  defineState('person-profile-badges', REFERENCE, ...MOM, revealText(/days left/)),
  defineState('person-profile-past', REFERENCE, ...MOM, pressRadio('Past'), revealText(/^Ended/)),
  defineState(
    'person-profile-empty',
    EDGE_CASES,
    openPeople,
    pressButton(/^Noor No current/),
    revealText('Nothing to take yet'),
  ),
  defineState('person-profile-long-names', EDGE_CASES, ...GRANDMA, revealText('None left')),
];

const MEDICATION_STATES = [
  defineState('medication-detail', REFERENCE, ...LISINOPRIL, revealText('Schedule')),
  defineState('medication-detail-supply', REFERENCE, ...LISINOPRIL, revealText('Pharmacy')),
  defineState('medication-detail-history', REFERENCE, ...LISINOPRIL, revealText(/^Show the last/)),
  defineState('medication-detail-manage', REFERENCE, ...LISINOPRIL, revealText('Delete medication')),
  defineState('medication-detail-refill', REFERENCE, ...LISINOPRIL, pressButton('Refill'), revealText('Add to supply')),
  defineState(
    'medication-detail-count-invalid',
    REFERENCE,
    ...LISINOPRIL,
    pressButton('Correct the count'),
    fillField('Quantity on hand', '1,000'),
    pressButton('Save'),
    revealText(/could mean/),
  ),
  defineState(
    'medication-detail-pause',
    REFERENCE,
    ...LISINOPRIL,
    pressButton('Pause'),
    revealText('Pause from today'),
  ),
  defineState(
    'medication-detail-mark-past',
    REFERENCE,
    ...LISINOPRIL,
    pressButton('Mark as past'),
    revealText(/as past\?/),
  ),
  defineState(
    'medication-detail-delete',
    REFERENCE,
    ...LISINOPRIL,
    pressButton('Delete medication'),
    revealText(/^Delete Lisinopril/),
  ),
  defineState('medication-detail-taper', REFERENCE, ...PREDNISONE, revealText('Now')),
  defineState(
    'medication-detail-pause-taper',
    REFERENCE,
    ...PREDNISONE,
    pressButton('Pause'),
    turnOnResumeDate,
    pressRadio(/^Continue/),
  ),
  defineState('medication-detail-paused', EDGE_CASES, ...PAUSED_TAPER, revealText(/while it is paused/)),
  defineState(
    'medication-detail-resume',
    EDGE_CASES,
    ...PAUSED_TAPER,
    advanceFourDays,
    pressButton('Resume'),
    revealText('Resume today'),
  ),
  defineState(
    'medication-detail-as-needed',
    REFERENCE,
    openPeople,
    pressButton(/^Sam \d+\scurrent/),
    pressButton(/^Acetaminophen/),
    revealText('Log a dose'),
  ),
  defineState('medication-detail-past', REFERENCE, ...ATORVASTATIN, revealText('Move to current')),
  defineState(
    'medication-detail-start-again',
    REFERENCE,
    ...ATORVASTATIN,
    pressButton('Move to current'),
    revealText(/again\?/),
  ),
  defineState(
    'medication-detail-unverified',
    EDGE_CASES,
    ...GRANDMA,
    pressButton(/^Olmesartan/),
    revealText(/^Scans can be wrong/),
  ),
  defineState('medication-detail-loading', REFERENCE, ...MOM, stallReads, pressButton(/^Lisinopril/), waitForLoading),
  defineState(
    'medication-detail-error',
    REFERENCE,
    ...MOM,
    failReads,
    pressButton(/^Lisinopril/),
    revealText('This didn’t load'),
  ),
];

const SETTINGS_STATES = [
  defineState('settings', REFERENCE, openSettings, revealText('Snooze')),
  defineState('settings-end', REFERENCE, openSettings, revealText('Disclaimer, privacy and sources')),
  defineState(
    'settings-time-invalid',
    REFERENCE,
    openSettings,
    pressButton(/^Morning, /),
    chooseAfternoonTime,
    revealText(/isn’t in the morning/),
  ),
  defineState(
    'settings-late-threshold',
    REFERENCE,
    openSettings,
    pressButton(/^Late after/),
    revealText(/^From 0 to 240/),
  ),
  defineState('about', REFERENCE, openSettings, pressButton(/^Disclaimer/), revealText('Disclaimer')),
  defineState('about-catalog', REFERENCE, openSettings, pressButton(/^Disclaimer/), revealText(/^This product uses/)),
];

export const PEOPLE_STATES: ScreenState[] = [
  ...WELCOME_STATES,
  ...PERSON_STATES,
  ...MEDICATION_STATES,
  ...SETTINGS_STATES,
];
