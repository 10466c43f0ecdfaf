import type { BrowserContextOptions, Page } from '@playwright/test';
import { formatUrlParameters, type UrlParameters } from '../../dev/urlParameters';

/** A Thursday, in local time. */
const DEFAULT_NOW = '2027-01-14T08:04';
const STARTUP_TIMEOUT_MS = 120_000;
const STARTUP_ERROR_SELECTOR = '.startup-error';

/** A window narrow enough for the preview to show the app alone. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

async function waitForPreview(page: Page): Promise<void> {
  await page.waitForFunction(
    (selector) => 'preview' in window || document.querySelector(selector),
    STARTUP_ERROR_SELECTOR,
    {
      timeout: STARTUP_TIMEOUT_MS,
    },
  );
  const [errorText] = await page.locator(STARTUP_ERROR_SELECTOR).allInnerTexts();
  if (errorText !== undefined) throw new Error(errorText);
}

/**
 * Opens a fresh install with a stopped clock, unless `parameters` say otherwise, and waits for `window.preview`.
 * The page's context must have the preview as its `baseURL`.
 */
export async function openPreview(page: Page, parameters: UrlParameters = {}): Promise<void> {
  const search = formatUrlParameters({ reset: true, now: DEFAULT_NOW, ...parameters });
  await page.goto(`/${search}`, { timeout: STARTUP_TIMEOUT_MS });
  await waitForPreview(page);
}

export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitForPreview(page);
}
