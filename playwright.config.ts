import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/preview/chromium';
import { environment } from './scripts/preview/environment';
import { PHONE_CONTEXT_OPTIONS } from './scripts/preview/previewPage';

const { reducedMotion, ...contextOptions } = PHONE_CONTEXT_OPTIONS;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.test.ts',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(environment.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...contextOptions,
    contextOptions: { reducedMotion },
    // The global setup sets it before a worker loads this file.
    baseURL: environment.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
