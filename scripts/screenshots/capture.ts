import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import { launchChromium } from '../preview/chromium';
import { PHONE_CONTEXT_OPTIONS } from '../preview/previewPage';
import { startProductionPreview } from '../preview/productionPreview';
import { writeContactSheets } from './contactSheets';
import { applyTheme, DISPLAYS, openState, THEMES, type Display } from './displays';
import type { ScreenState } from './screenState';
import { SCREEN_STATES } from './screenStates';

const OUTPUT_DIRECTORY = 'screenshots';

interface Capture {
  browser: Browser;
  baseURL: string;
  outputDirectory: string;
}

/** A state that cannot be reached is reported, fails the command and is captured as far as it got. */
async function captureDisplay(
  { browser, baseURL, outputDirectory }: Capture,
  display: Display,
  states: ScreenState[],
): Promise<void> {
  const getVariantName = (theme: string): string => `${display.name}-${theme}`;
  const getImagePath = (theme: string, { name }: ScreenState): string =>
    path.join(outputDirectory, getVariantName(theme), `${name}.png`);

  for (const state of states) {
    const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, deviceScaleFactor: 2 });
    await openState(page, state, display).catch((error: unknown) => {
      console.error(`${state.name} (${display.name}) was not reached: ${String(error)}`);
      process.exitCode = 1;
    });
    for (const theme of THEMES) {
      await applyTheme(page, theme);
      await page.screenshot({ path: getImagePath(theme, state) });
    }
    await page.close();
  }
  for (const theme of THEMES) {
    const imagePaths = states.map((state) => getImagePath(theme, state));
    await writeContactSheets(browser, imagePaths, path.join(outputDirectory, 'sheets', getVariantName(theme)));
  }
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { only: { type: 'string', default: '' }, run: { type: 'string', default: 'all' } },
  });
  const states = SCREEN_STATES.filter(({ name }) => new RegExp(values.only).test(name));
  if (states.length === 0) throw new Error(`--only ${values.only} matches no state`);

  const outputDirectory = path.join(OUTPUT_DIRECTORY, path.basename(values.run));
  await rm(path.join(outputDirectory, 'sheets'), { recursive: true, force: true });
  const preview = await startProductionPreview();
  const browser = await launchChromium();
  try {
    const capture = { browser, baseURL: preview.url, outputDirectory };
    await Promise.all(DISPLAYS.map((display) => captureDisplay(capture, display, states)));
    console.log(`Captured ${states.length} states in ${outputDirectory}`);
  } finally {
    await browser.close();
    await preview.close();
  }
}

void captureScreenshots();
