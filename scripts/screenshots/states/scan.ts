import type { Page } from '@playwright/test';
import { addLabelPhoto, openChooser, scanSample } from '../../../test/e2e/support/labelScan';
import { getControl } from '../../../test/e2e/support/medicationEditor';
import { click, enterText, showText } from '../pageActions';
import type { ScreenState } from '../screenState';

type Prepare = ScreenState['prepare'];

/** `prepare` starts on the screen that the chooser's button `method` opens for Mom. */
function defineState(name: string, method: RegExp, prepare: Prepare, parameters: object): ScreenState {
  return {
    name,
    parameters: { sample: 'reference', ...parameters },
    async prepare(page) {
      await openChooser(page, 'Mom');
      await click(page, 'button', method);
      await prepare(page);
    },
  };
}

function defineSearchState(name: string, prepare: Prepare, parameters = {}): ScreenState {
  return defineState(`catalog-search-${name}`, /^Search catalog/, prepare, parameters);
}

function defineScanState(name: string, prepare: Prepare, parameters = {}): ScreenState {
  return defineState(`label-scan-${name}`, /^Scan label/, prepare, parameters);
}

function searchUntil(term: string, expectedText: string | RegExp): Prepare {
  return async (page) => {
    await enterText(page, 'Medication name', term);
    await showText(page, expectedText);
  };
}

function scanUntil(sampleName: string, expectedText: string): Prepare {
  return async (page) => {
    await scanSample(page, sampleName);
    await showText(page, expectedText);
  };
}

/** Replaces recognition with fixed lines without frames, as iOS reports them. With null, recognition never ends. */
async function scanLines(page: Page, texts: string[] | null): Promise<void> {
  await page.evaluate((lineTexts) => {
    const lines = lineTexts?.map((text) => ({ text, frame: null }));
    const result = lines ? Promise.resolve(lines) : Promise.race([]);
    Object.assign(window.preview?.services.textRecognizer ?? {}, {
      recognizeLines: Promise.resolve.bind(Promise, result),
    });
  }, texts);
  await scanSample(page, 'Clear label');
}

function scanLinesUntil(texts: string[] | null, expectedText: string): Prepare {
  return async (page) => {
    await scanLines(page, texts);
    await showText(page, expectedText);
  };
}

const DIRECTIONS = 'TAKE 1 TABLET BY MOUTH EVERY EVENING';

export const SCAN_STATES: ScreenState[] = [
  { name: 'add-medication', parameters: { sample: 'reference' }, prepare: (page) => openChooser(page, 'Mom') },
  defineSearchState('initial', (page) => showText(page, 'Find a medication')),
  defineSearchState(
    'loading',
    async (page) => {
      await enterText(page, 'Medication name', 'metformin');
      await page.getByRole('progressbar', { name: 'Searching' }).waitFor();
    },
    { failure: 'slowCatalog' },
  ),
  defineSearchState('brand', searchUntil('tylenol', /^Brand of/)),
  defineSearchState('correction', async (page) => {
    await enterText(page, 'Medication name', 'lisinipril');
    await click(page, 'button', /^Lisinopril.*Generic/);
  }),
  defineSearchState('no-result', searchUntil('qzxwv', 'No matches')),
  defineSearchState('unavailable', searchUntil('metformin', 'Catalog unavailable'), { failure: 'catalog' }),
  defineScanState('intro', (page) => showText(page, 'Take a photo of the label')),
  defineScanState('camera-refused', (page) => showText(page, 'The camera is off'), { camera: 'blocked' }),
  defineScanState('recognizing', scanLinesUntil(null, 'Reading the label')),
  defineScanState('candidates', scanUntil('Clear label', 'Check the scan')),
  defineScanState('directions-unselected', async (page) => {
    await scanSample(page, 'Clear label');
    await click(page, 'checkbox', /^Directions,/);
    await showText(page, 'Left out with the directions');
  }),
  defineScanState('cut-off', scanUntil('Left half of a label', 'Add another photo')),
  defineScanState('merged', async (page) => {
    await scanSample(page, 'Left half of a label');
    await addLabelPhoto(page, 'Right half of a label');
    await getControl(page, 'View label photo 2 of 2').waitFor();
  }),
  defineScanState('unusable-second-photo', async (page) => {
    await scanSample(page, 'Left half of a label');
    await addLabelPhoto(page, 'Blank photo');
    await showText(page, 'That photo didn’t add anything');
  }),
  defineScanState('warnings', scanLinesUntil(['ATORVASTAIIN 26 MG TABLET', DIRECTIONS], 'The catalog lists only')),
  defineScanState('duplicate', scanLinesUntil(['LISINOPRIL 10 MG TABLET', DIRECTIONS], 'Mom already has')),
  defineScanState('without-catalog', scanUntil('Clear label', 'Catalog unavailable'), { failure: 'catalog' }),
  defineScanState('no-text', scanUntil('Blank photo', 'No text found')),
  defineScanState('not-a-label', scanUntil('Not a label', 'look like a medication label')),
  defineScanState('too-much-text', scanLinesUntil(['word '.repeat(5000)], 'Too much text')),
  defineScanState('recognizer-error', scanUntil('Clear label', 'The photo couldn’t be read'), {
    failure: 'recognizer',
  }),
  defineScanState('photo-error', scanUntil('Clear label', 'The photo didn’t come through'), { failure: 'fileWrite' }),
];
