import { reloadPreview } from '../../scripts/preview/previewPage';
import { click } from '../../scripts/screenshots/pageActions';
import { expect, test } from './support/fixtures';

function readRows(page) {
  return page.evaluate(() =>
    window.preview.services.database.read(async (sql) => ({
      people: await sql.execute('SELECT * FROM person'),
      medications: await sql.execute('SELECT * FROM medication'),
      slots: await sql.execute('SELECT * FROM schedule_slot'),
      doses: await sql.execute('SELECT * FROM dose_record ORDER BY id'),
      supply: await sql.execute('SELECT * FROM supply_event'),
    })),
  );
}

const listPendingTitles = (page) =>
  page.evaluate(async () =>
    (await window.preview.services.notifications.listPending()).map(({ title }) => title).sort(),
  );

test('a backup moves the sample household to a new phone', async ({ page, openPreview }) => {
  await openPreview({ sample: 'reference' });
  await click(page, 'tab', 'Settings');
  await click(page, 'button', 'Back up, No backup yet');
  await click(page, 'button', 'Make a backup');
  const [download] = await Promise.all([page.waitForEvent('download'), click(page, 'button', 'Download')]);
  expect(download.suggestedFilename()).toBe('Medication-backup-2027-01-14.zip');
  const [rows, reminderTitles] = [await readRows(page), await listPendingTitles(page)];

  await openPreview({ permission: 'granted' });
  await click(page, 'button', 'Restore from a backup');
  await click(page, 'button', 'Choose a backup');
  await page.getByLabel('Choose a file').setInputFiles(await download.path());
  await expect(page.getByRole('group', { name: '14 medications' })).toBeVisible();
  await click(page, 'button', 'Restore this backup');
  await click(page, 'button', 'OK');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect.poll(() => listPendingTitles(page)).toEqual(reminderTitles);
  await reloadPreview(page);
  expect(await readRows(page)).toEqual(rows);
});

test('erasing all data returns to first launch, also after a restart', async ({ page, openPreview }) => {
  await openPreview({ sample: 'reference' });
  await click(page, 'tab', 'Settings');

  await click(page, 'button', 'Erase all data');
  await click(page, 'button', 'Erase everything');
  await expect(page.getByText('All data was erased.')).toBeVisible();
  await reloadPreview(page);

  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
  expect([(await readRows(page)).people, await listPendingTitles(page)]).toEqual([[], []]);
});
