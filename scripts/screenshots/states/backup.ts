import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { click, enableFailure, showText } from '../pageActions';
import type { ScreenState } from '../screenState';

type Parameters = ScreenState['parameters'];

const BACKUP_PATH = 'test/fixtures/backup-v1.zip';

async function openBackup(page: Page): Promise<void> {
  await click(page, 'button', /^Back up,/);
  await page.getByRole('button', { name: 'Make a backup' }).waitFor();
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  await click(page, 'button', 'Choose a backup');
  await page.getByLabel('Choose a file').setInputFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function reviewBackup(page: Page): Promise<void> {
  await click(page, 'button', /^Restore(,| from a backup)/);
  await chooseFile(page, readFileSync(BACKUP_PATH));
  await showText(page, 'Backup from Jan 7, 2027');
}

async function confirmRestore(page: Page): Promise<void> {
  await click(page, 'button', 'Restore this backup');
  await click(page, 'button', 'Replace');
}

async function lockApp(page: Page): Promise<void> {
  await click(page, 'switch', 'App lock');
  await click(page, 'button', 'Recognized');
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.evaluate(() => window.preview?.setForeground(false));
  await showText(page, 'The app is locked');
}

/** `prepare` starts on the Settings tab, and the state is on screen once `text` is. */
function defineState(
  name: string,
  text: string | RegExp,
  prepare: ScreenState['prepare'],
  parameters: Parameters = { sample: 'completeDay' },
): ScreenState {
  return {
    name,
    parameters,
    async prepare(page) {
      if ('sample' in parameters) await click(page, 'tab', 'Settings');
      await prepare(page);
      await showText(page, text);
    },
  };
}

function defineRefusal(name: string, text: string, editBytes: (bytes: Buffer) => Buffer): ScreenState {
  return defineState(name, text, async (page) => {
    await click(page, 'button', /^Restore,/);
    await chooseFile(page, editBytes(readFileSync(BACKUP_PATH)));
  });
}

export const BACKUP_STATES: ScreenState[] = [
  defineState('settings-data', 'Erase all data', (page) => showText(page, 'Your data')),
  defineState('backup-ready', 'Keep a spare copy', openBackup),
  defineState(
    'backup-empty',
    'Nothing to back up yet',
    async (page) => {
      await click(page, 'button', 'I understand');
      await click(page, 'tab', 'Settings');
      await click(page, 'button', /^Back up,/);
    },
    {},
  ),
  defineState('backup-progress', 'Making your backup', async (page) => {
    await openBackup(page);
    await enableFailure(page, 'stalledReads');
    await click(page, 'button', 'Make a backup');
  }),
  defineState('backup-made', 'Backup made', async (page) => {
    await openBackup(page);
    await click(page, 'button', 'Make a backup');
    await click(page, 'button', 'Close');
  }),
  defineState('backup-failed', 'The backup didn’t finish', async (page) => {
    await openBackup(page);
    await enableFailure(page, 'fileWrite');
    await click(page, 'button', 'Make a backup');
  }),
  defineState('restore-start', 'Bring everything back', (page) => click(page, 'button', /^Restore,/)),
  defineState('restore-review', 'Backup from Jan 7, 2027', reviewBackup),
  defineState('restore-review-first-launch', /nothing will be lost/, reviewBackup, {}),
  defineState('restore-confirmation', 'Replace your current data?', async (page) => {
    await reviewBackup(page);
    await click(page, 'button', 'Restore this backup');
  }),
  defineState('restore-progress', 'Restoring your data', async (page) => {
    await reviewBackup(page);
    await enableFailure(page, 'stalledReads');
    await confirmRestore(page);
  }),
  defineState('restore-done', 'Backup restored', async (page) => {
    await reviewBackup(page);
    await confirmRestore(page);
  }),
  defineState('restore-failed', 'Nothing was changed', async (page) => {
    await reviewBackup(page);
    await enableFailure(page, 'fileWrite');
    await confirmRestore(page);
  }),
  defineRefusal('restore-truncated', 'This backup is incomplete', (bytes) => bytes.subarray(0, 1000)),
  defineRefusal('restore-foreign', 'This file isn’t a backup', (bytes) => bytes.fill('text')),
  defineRefusal('restore-damaged', 'This backup is damaged', (bytes) => bytes.fill(0, 100, 110)),
  defineState('erase-confirmation', 'Erase all data?', (page) => click(page, 'button', 'Erase all data')),
  defineState('app-lock-no-passcode', 'Set a passcode first', (page) => click(page, 'switch', 'App lock'), {
    sample: 'completeDay',
    authentication: 'unavailable',
  }),
  defineState('app-lock-locked', 'The app is locked', lockApp),
  defineState('app-lock-failed', /That didn’t unlock it/, async (page) => {
    await lockApp(page);
    await click(page, 'button', 'Unlock');
    await click(page, 'button', 'Not recognized');
  }),
];
