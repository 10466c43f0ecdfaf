import type { Page } from '@playwright/test';
import type { FailureKind } from '../../../dev/settings';
import { openChooser, scanSample } from '../../../test/e2e/support/labelScan';
import {
  addPhoto,
  chooseOption,
  choosePickerValue,
  chooseScheduleKind,
  fillMedication,
  getControl,
  openNewMedication,
  openProfile,
  openStoredMedication,
} from '../../../test/e2e/support/medicationEditor';
import { reloadPreview } from '../../preview/previewPage';
import { enableFailure, enterText, showText } from '../pageActions';
import type { ScreenState } from '../screenState';

type Prepare = ScreenState['prepare'];

const LONG_NAME = 'Hydrocodone bitartrate and acetaminophen extended-release oral solution for kids';

async function scrollToTop(page: Page, heading: string): Promise<void> {
  await getControl(page, heading, 'heading').evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Where the summary is not pinned, Save opens a dialog that has it and a second Save button. */
async function saveForm(page: Page): Promise<void> {
  const isSummaryPinned = await page.getByRole('status').filter({ hasText: 'Next:' }).isVisible();
  await getControl(page, 'Save').click();
  if (isSummaryPinned) return;
  await showText(page, 'Check the schedule');
  await getControl(page, 'Save').click();
}

/** `prepare` starts in an empty editor for Mom. */
function defineNewState(name: string, prepare: Prepare, parameters = {}): ScreenState {
  return {
    name,
    parameters: { sample: 'noMedications', ...parameters },
    async prepare(page) {
      await openProfile(page, 'Mom');
      await openNewMedication(page);
      await prepare(page);
    },
  };
}

/** `prepare` starts in the editor of a medication of the reference household, scrolled to its schedule. */
function defineStoredState(name: string, personName: string, medicationName: string, prepare?: Prepare): ScreenState {
  return {
    name,
    parameters: { sample: 'reference' },
    async prepare(page) {
      await openProfile(page, personName);
      await openStoredMedication(page, medicationName);
      await scrollToTop(page, 'Schedule');
      await prepare?.(page);
    },
  };
}

function defineScanState(name: string, sampleName: string, expectedText: string): ScreenState {
  return {
    name,
    parameters: { sample: 'noMedications' },
    async prepare(page) {
      await openChooser(page, 'Mom');
      await getControl(page, /^Scan label/).click();
      await scanSample(page, sampleName);
      await getControl(page, 'Continue').click();
      await showText(page, expectedText);
    },
  };
}

function defineUnloadedState(name: string, failure: FailureKind, waitForState: Prepare): ScreenState {
  return {
    name,
    parameters: { sample: 'noMedications' },
    async prepare(page) {
      await openChooser(page, 'Mom');
      await enableFailure(page, failure);
      await getControl(page, /^Enter manually/).click();
      await showText(page, 'New medication');
      await waitForState(page);
    },
  };
}

export const EDITOR_STATES: ScreenState[] = [
  defineUnloadedState('editor-loading', 'stalledReads', (page) => getControl(page, 'Loading', 'progressbar').waitFor()),
  defineUnloadedState('editor-load-error', 'databaseRead', (page) => getControl(page, 'Retry').waitFor()),
  defineScanState('editor-from-scan', 'Clear label', 'I checked against the label'),
  defineScanState('editor-scan-without-schedule', 'Left half of a label', 'The scan gave no schedule'),
  {
    ...defineStoredState('editor-start-question', 'Mom', 'Lisinopril', async (page) => {
      await getControl(page, 'Add a time').click();
      await saveForm(page);
      await getControl(page, 'Start tomorrow').waitFor();
    }),
    parameters: { sample: 'completeDay' },
  },
  defineNewState('editor-restored', async (page) => {
    await enterText(page, 'Strength', '5 mg');
    await page.evaluate(() => window.preview?.setForeground(false));
    await reloadPreview(page);
    await showText(page, 'Your unsaved changes were kept.');
  }),
  defineNewState('editor-new', (page) => getControl(page, 'Save').waitFor()),
  defineNewState('editor-suggestions', async (page) => {
    await enterText(page, 'Name', 'gabapintin');
    await getControl(page, /^Gabapentin,/).click();
  }),
  defineNewState('editor-duplicate', (page) => fillMedication(page, { name: 'Lisinopril', strength: '20 mg' }), {
    sample: 'completeDay',
  }),
  defineNewState('editor-long-name', (page) => fillMedication(page, { name: LONG_NAME, strength: '7.5-325 mg/15 mL' })),
  defineNewState('editor-errors', async (page) => {
    await chooseScheduleKind(page, 'Some days');
    await enterText(page, 'Quantity, time 1', '1,000');
    await enterText(page, 'Name', 'Q');
    await getControl(page, 'Save').click();
    await page.getByRole('alert').first().waitFor();
  }),
  defineNewState('editor-other-schedules', (page) => getControl(page, 'Other', 'radio').click()),
  defineNewState('editor-presets', (page) => getControl(page, /^How often,/).click()),
  defineNewState('editor-every-8-hours', async (page) => {
    await chooseOption(page, 'How often', 'Every 8 hours');
    await choosePickerValue(page, 'Starting at', '07:00');
    await scrollToTop(page, 'Schedule');
  }),
  defineNewState('editor-alternating', async (page) => {
    await chooseScheduleKind(page, 'Alternating');
    await enterText(page, 'Days 2, 4, 6…, time 1', '1½');
    await scrollToTop(page, 'Schedule');
  }),
  defineNewState('editor-taper-errors', async (page) => {
    await fillMedication(page, { name: 'Q', kind: 'Taper' });
    await getControl(page, 'Save').click();
    await page.getByRole('alert').first().waitFor();
  }),
  defineNewState('editor-earlier-start', async (page) => {
    await choosePickerValue(page, 'Start date', '2027-01-04');
    await showText(page, 'Fill in earlier days');
  }),
  defineNewState('editor-directions', async (page) => {
    await enterText(page, 'Directions', 'Take 2 tablets twice daily for 10 days');
    await showText(page, 'Use this schedule');
  }),
  defineNewState('editor-icon', (page) => getControl(page, /^Icon,/).click()),
  defineNewState('editor-photos', (page) => addPhoto(page, 'bottle')),
  defineNewState(
    'editor-camera-blocked',
    async (page) => {
      await getControl(page, 'Add pill photo').click();
      await getControl(page, 'Take a photo').click();
      await getControl(page, 'Open settings').waitFor();
    },
    { camera: 'blocked' },
  ),
  defineNewState('editor-discard', async (page) => {
    await enterText(page, 'Strength', '5 mg');
    await getControl(page, 'Cancel').click();
  }),
  defineNewState('photo-viewer', async (page) => {
    await addPhoto(page, 'bottle');
    await addPhoto(page, 'pill');
    await getControl(page, 'Bottle photo, 1 of 2').click();
    await getControl(page, 'Next photo').waitFor();
  }),
  defineStoredState('editor-changed-kind', 'Mom', 'Ibandronate', (page) => chooseScheduleKind(page, 'Daily')),
  defineNewState('editor-schedule-check', async (page) => {
    await enterText(page, 'Name', 'Warfarin');
    await page.evaluate(() => window.preview?.updateSettings({ fontScale: 2 }));
    await page.getByText('Next:').waitFor({ state: 'hidden' });
    await getControl(page, 'Save').click();
    await showText(page, 'Check the schedule');
  }),
  defineStoredState('editor-some-days', 'Mom', 'Warfarin'),
  defineStoredState('editor-interval', 'Mom', 'Furosemide'),
  defineStoredState('editor-monthly', 'Mom', 'Ibandronate'),
  defineStoredState('editor-taper', 'Mom', 'Prednisone'),
  defineStoredState('editor-cycle', 'Sam', 'Sprintec'),
  defineStoredState('editor-as-needed', 'Sam', 'Acetaminophen'),
  defineStoredState('editor-course', 'Leo', 'Amoxicillin', (page) => showText(page, /^Number of doses$/)),
  defineStoredState('editor-supply', 'Mom', 'Lisinopril', (page) => scrollToTop(page, 'Supply and pharmacy')),
  defineStoredState('editor-mark-past', 'Mom', 'Lisinopril', (page) => getControl(page, 'Mark as past').click()),
  defineStoredState('editor-save-failed', 'Mom', 'Lisinopril', async (page) => {
    await enableFailure(page, 'databaseWrite');
    await saveForm(page);
    await getControl(page, 'OK').waitFor();
  }),
];
