import { readFile } from 'node:fs/promises';
import { reloadPreview } from '../../scripts/preview/previewPage';
import { serveDirectory } from '../../scripts/preview/staticServer';
import { expect, test } from './support/fixtures';

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

const countPeople = (page) =>
  page.evaluate(async () => {
    const [row] = await window.preview.services.database.read((sql) =>
      sql.execute('SELECT count(*) AS person_count FROM person'),
    );
    return row.person_count;
  });

/** Photographs a sample with the camera stand-in, and returns the recognized text. */
async function recognizeSample(page, sampleName) {
  const recognition = page.evaluate(async () => {
    const { photoPicker, textRecognizer, files } = window.preview.services;
    await photoPicker.pickPhoto('camera', 'photos/label.jpg');
    return textRecognizer.recognizeLines(files.getUri('photos/label.jpg'));
  });
  await page.getByRole('button', { name: sampleName }).click();
  return (await recognition).map((line) => line.text);
}

test.describe('persistence', () => {
  test('starts as a fresh install', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
    expect(await countPeople(page)).toBe(0);
  });

  test('keeps a write that an immediate reload follows', async ({ page, openPreview }) => {
    await openPreview({ sample: 'reference' });

    const reload = page.waitForEvent('load');
    await page.evaluate(async () => {
      await window.preview.services.database.write((sql) => sql.execute('DELETE FROM person'));
      location.reload();
    });
    await reload;
    await page.waitForFunction(() => window.preview);

    expect(await countPeople(page)).toBe(0);
  });

  test('keeps the sample over a reload', async ({ page, openPreview }) => {
    await openPreview({ sample: 'reference' });

    await reloadPreview(page);

    expect(await countPeople(page)).toBeGreaterThan(0);
  });

  test('keeps a file over a reload', async ({ page, openPreview }) => {
    await openPreview();
    await page.evaluate(() => window.preview.services.files.writeFile('drafts/note.txt', 'Zoë'));

    await reloadPreview(page);

    expect(await page.evaluate(() => window.preview.services.files.readText('drafts/note.txt'))).toBe('Zoë');
  });

  test('keeps the advanced clock over a reload', async ({ page, openPreview }) => {
    await openPreview({ now: '2027-01-14T08:04' });
    await page.evaluate(() => window.preview.clock.setNow('2027-01-14T21:30'));

    await reloadPreview(page);

    await expect(page.getByRole('button', { name: 'Preview controls' })).toHaveText('9:30');
  });

  test('stores nothing with persist=0', async ({ page, openPreview }) => {
    await openPreview({ sample: 'reference', persist: false });

    await openPreview({ reset: false });

    expect(await countPeople(page)).toBe(0);
  });
});

test.describe('stand-ins', () => {
  test('shows a delivered notification as a banner', async ({ page, openPreview }) => {
    await openPreview({ sample: 'reference' });
    await expect.poll(() => page.evaluate(() => window.preview.notificationSystem.listPending().length)).not.toBe(0);

    await page.evaluate(() => window.preview.advanceToNextReminder());

    await expect(page.getByRole('region', { name: 'Notification banners' })).toContainText('Mom');
  });

  test('recognizes the sample label', async ({ page, openPreview }) => {
    await openPreview({ camera: 'granted' });

    expect(await recognizeSample(page, 'Clear label')).toEqual(
      expect.arrayContaining(['ATORVASTATIN 20 MG TABLET', 'TAKE 1 TABLET BY MOUTH EVERY EVENING']),
    );
  });

  test('recognizes no text in the blank photo', async ({ page, openPreview }) => {
    await openPreview({ camera: 'granted' });

    expect(await recognizeSample(page, 'Blank photo')).toEqual([]);
  });

  test('scales an uploaded photo to 1600 pixels', async ({ page, openPreview }) => {
    await openPreview();
    const pngBytes = await page.evaluate(async () => {
      const blob = await new OffscreenCanvas(4000, 3000).getContext('2d').canvas.convertToBlob();
      return [...new Uint8Array(await blob.arrayBuffer())];
    });

    const size = page.evaluate(() => window.preview.services.photoPicker.pickPhoto('library', 'photos/large.jpg'));
    await page
      .getByLabel('Choose an image')
      .setInputFiles({ name: 'large.png', mimeType: 'image/png', buffer: Buffer.from(pngBytes) });

    expect(await size).toEqual({ width: 1600, height: 1200 });
  });

  test('downloads a shared file', async ({ page, openPreview }) => {
    await openPreview();
    await page.evaluate(async () => {
      const { files, fileExchange } = window.preview.services;
      await files.writeFile('exports/doses.csv', 'date,dose');
      void fileExchange.shareFile('exports/doses.csv', 'csv');
    });

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download' }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toBe('date,dose');
  });
});

test.describe('control panel', () => {
  test('loads the sample household into the framed phone', async ({ page, openPreview }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await openPreview();

    await page.getByRole('button', { name: 'Load sample household' }).click();

    await expect(page.frameLocator('iframe[title="Phone"]').getByText('Metformin').first()).toBeVisible();
  });

  test('restarts the framed phone with the rules of Android', async ({ page, openPreview }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await openPreview();

    await page.getByLabel('Reminder rules').selectOption('android');

    await expect(page.getByLabel('Exact alarms')).not.toBeChecked();
  });

  test('opens from the status bar of a narrow window', async ({ page, openPreview }) => {
    await openPreview({ now: '2027-01-14T08:04' });
    await page.getByRole('button', { name: 'Preview controls' }).click();

    await page.getByRole('button', { name: '+1 hour' }).click();

    await expect(page.getByLabel('Date and time')).toHaveValue('2027-01-14T09:04');
  });
});

test('names an invalid URL parameter', async ({ page }) => {
  await page.goto('/?theme=blue');

  await expect(page.getByRole('alert')).toContainText('theme');
});

test('records an uncaught error as a violation', async ({ page, openPreview, violations }) => {
  await openPreview();

  await page.evaluate(() => void Promise.reject(new Error('Deliberate')));

  await expect.poll(() => violations.splice(0)).toEqual([expect.stringContaining('Deliberate')]);
});

test('records a request to another origin as a violation', async ({ page, openPreview, violations }) => {
  const otherServer = await serveDirectory(__dirname);
  await openPreview();

  await page.evaluate((url) => fetch(url).catch(() => {}), otherServer.url);
  await otherServer.close();

  expect(violations.splice(0)).toEqual([`Outside request: ${otherServer.url}/`]);
});
