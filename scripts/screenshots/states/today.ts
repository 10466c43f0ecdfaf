import type { Page } from '@playwright/test';
import { click, clickInList, enableFailure, scrollToButton, showText } from '../pageActions';
import type { ScreenState } from '../screenState';

const REFERENCE = { sample: 'reference', banners: '0' };

function defineState(name: string, parameters: ScreenState['parameters'], text: string | RegExp): ScreenState {
  return { name, parameters, prepare: (page) => showText(page, text) };
}

/** `prepare` starts on the loaded Today screen of the reference household. */
function defineFlow(name: string, prepare: ScreenState['prepare'], text: string | RegExp): ScreenState {
  return {
    name,
    parameters: REFERENCE,
    async prepare(page) {
      await showText(page, 'Morning');
      await prepare(page);
      await showText(page, text);
    },
  };
}

const showYesterday = (page: Page): Promise<void> => click(page, 'radio', /^Wednesday/);

export const TODAY_STATES: ScreenState[] = [
  defineState('today', REFERENCE, 'Morning'),
  defineState('today-evening', { ...REFERENCE, now: '2027-01-14T18:10' }, 'Evening'),
  defineState('today-overdue', { ...REFERENCE, now: '2027-01-14T09:40' }, 'Overdue'),
  defineState('today-empty', { sample: 'noMedications' }, 'Nothing scheduled today'),
  defineState('today-all-done', { sample: 'completeDay' }, 'All done for today'),
  defineState('today-long-names', { sample: 'longNames' }, /^Hydrochlorothiazide/),
  defineState('today-40-doses', { sample: 'busyDay' }, 'Morning'),
  defineState('startup-database-error', { failure: 'databaseOpen' }, 'Your data couldn’t be opened'),
  defineState('startup-newer-database', { failure: 'databaseNewer' }, /newer version/),
  defineFlow('today-undo', (page) => clickInList(page, /^Taken: Carbidopa/), 'Undo'),
  defineFlow('today-earlier-day', showYesterday, 'Yesterday'),
  defineFlow('today-calendar', (page) => click(page, 'button', 'Choose a day'), 'Done'),
  defineFlow('today-look-ahead', (page) => clickInList(page, /^Next 7 days/), /^A look ahead/),
  defineFlow('today-early-confirmation', (page) => clickInList(page, /^Taken: Warfarin/), 'Log this dose early?'),
  defineFlow(
    'today-as-needed',
    async (page) => {
      await scrollToButton(page, /^Log a dose/);
    },
    'Log a dose',
  ),
  defineFlow(
    'today-ask-when',
    async (page) => {
      await page.evaluate(() => window.preview?.clock.setNow('2027-01-15T10:00'));
      await click(page, 'radio', /^Thursday/);
      await clickInList(page, /^Late: Carbidopa/);
    },
    'When was it taken?',
  ),
  defineFlow(
    'today-write-error',
    async (page) => {
      await enableFailure(page, 'databaseWrite');
      await clickInList(page, /^Taken: Carbidopa/);
    },
    'Not saved',
  ),
  defineFlow(
    'today-read-error',
    async (page) => {
      await enableFailure(page, 'databaseRead');
      await clickInList(page, /^Next 7 days/);
    },
    'Your doses couldn’t be loaded',
  ),
  defineFlow(
    'today-loading',
    async (page) => {
      await enableFailure(page, 'stalledReads');
      await clickInList(page, /^Next 7 days/);
    },
    'Tomorrow',
  ),
  defineFlow('dose-detail-pending', (page) => clickInList(page, /^Lisinopril.*, Mom/), 'Pending'),
  defineFlow(
    'dose-detail-late',
    async (page) => {
      await page.evaluate(() => window.preview?.clock.setNow('2027-01-14T09:30'));
      await clickInList(page, /^Lisinopril.*, Mom/);
      await click(page, 'radio', 'Late');
      await page.getByLabel('Note', { exact: true }).fill('Took it after the blood test');
    },
    'Time taken',
  ),
  defineFlow(
    'dose-detail-future',
    async (page) => {
      await clickInList(page, /^Next 7 days/);
      await clickInList(page, /^Lisinopril.*, Mom/);
    },
    'This dose can be logged on its day.',
  ),
  defineFlow('as-needed-dose', (page) => clickInList(page, /^Log a dose/), 'Quantity'),
  defineFlow(
    'as-needed-dose-limit',
    async (page) => {
      await clickInList(page, /^Log a dose/);
      await click(page, 'button', 'Log dose');
      await clickInList(page, /^Log a dose/);
      await click(page, 'button', 'Log dose');
    },
    'This is past your limit',
  ),
];
