import type { Page } from '@playwright/test';
import { choosePickerValue, click, enableFailure, showText } from '../pageActions';
import type { ScreenState } from '../screenState';

const REFERENCE = { sample: 'reference' };

async function chooseFirstDay(page: Page, date: string): Promise<void> {
  await click(page, 'radio', 'Custom');
  await click(page, 'button', /^First day/);
  await choosePickerValue(page, date);
}

async function openPreviewScreen(page: Page): Promise<void> {
  await click(page, 'button', 'Generate PDF');
  await page.frameLocator('iframe[title="Medication report"]').getByText('Current medications').waitFor();
}

/** `prepare` starts on the loaded Reports tab. */
function defineState(name: string, prepare: ScreenState['prepare'], parameters = REFERENCE): ScreenState {
  return {
    name,
    parameters,
    async prepare(page) {
      await click(page, 'tab', 'Reports');
      await page.getByRole('switch', { name: 'Dose history' }).waitFor();
      await prepare(page);
    },
  };
}

export const REPORT_STATES: ScreenState[] = [
  defineState('reports-summary', (page) => showText(page, /doses taken/)),
  defineState('reports-7-days', async (page) => {
    await click(page, 'radio', '7 days');
    await showText(page, 'Jan 8 – Jan 14');
  }),
  defineState('reports-90-days', async (page) => {
    await click(page, 'radio', '90 days');
    await showText(page, 'Each bar is one day');
  }),
  defineState('reports-custom-year', async (page) => {
    await chooseFirstDay(page, '2026-01-15');
    await showText(page, 'Each bar is 7 days');
  }),
  defineState('reports-range-too-long', async (page) => {
    await chooseFirstDay(page, '2001-01-01');
    await showText(page, 'Choose a later first day');
  }),
  defineState('reports-as-needed', async (page) => {
    await click(page, 'radio', 'Sam');
    await showText(page, /\d\sas needed/);
  }),
  defineState('reports-long-names', (page) => showText(page, 'Reports'), { sample: 'edgeCases' }),
  defineState('reports-nothing-included', async (page) => {
    for (const name of ['Current medications', 'Past medications', 'Dose history']) await click(page, 'switch', name);
    await showText(page, 'Export CSV');
  }),
  defineState(
    'reports-no-medications',
    async (page) => {
      await click(page, 'radio', 'Noor');
      await showText(page, 'Nothing to report');
    },
    { sample: 'reports' },
  ),
  defineState('reports-error', async (page) => {
    await enableFailure(page, 'databaseRead');
    await click(page, 'radio', '7 days');
    await showText(page, 'Retry');
  }),
  defineState('reports-loading', async (page) => {
    await enableFailure(page, 'stalledReads');
    await click(page, 'radio', '7 days');
    await page.locator('[aria-busy="true"]').first().waitFor();
  }),
  defineState('reports-csv-error', async (page) => {
    await enableFailure(page, 'fileWrite');
    await click(page, 'button', 'Export CSV');
    await showText(page, 'free space');
  }),
  defineState('report-preview', openPreviewScreen),
  defineState('report-preview-loading', async (page) => {
    await enableFailure(page, 'stalledReads');
    await click(page, 'button', 'Generate PDF');
    await page.getByLabel('Preparing the report').waitFor();
  }),
  defineState('report-preview-error', async (page) => {
    await enableFailure(page, 'databaseRead');
    await click(page, 'button', 'Generate PDF');
    await showText(page, 'Retry');
  }),
  defineState('report-preview-share-error', async (page) => {
    await openPreviewScreen(page);
    await enableFailure(page, 'printer');
    await click(page, 'button', 'Share PDF');
    await showText(page, 'The PDF couldn’t be shared');
  }),
];
