import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;
const STYLE = `
  body { margin: 0; padding: 12px; display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 12px;
    background: #8d9492; color: white; font: 600 16px sans-serif; text-align: center; }
  figure { margin: 0; }
  img { width: 100%; border-radius: 20px; }`;

async function renderFigure(imagePath: string): Promise<string> {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<figure><img src="${source}"><figcaption>${path.basename(imagePath, '.png')}</figcaption></figure>`;
}

/** Writes `<pathPrefix>-01.png` and so on, with ten labelled images on each. */
export async function writeContactSheets(browser: Browser, imagePaths: string[], pathPrefix: string): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 1700, height: 100 } });
  for (let sheetIndex = 0; sheetIndex * IMAGES_PER_SHEET < imagePaths.length; sheetIndex++) {
    const sheetPaths = imagePaths.slice(sheetIndex * IMAGES_PER_SHEET, (sheetIndex + 1) * IMAGES_PER_SHEET);
    const figures = await Promise.all(sheetPaths.map(renderFigure));
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    await page.screenshot({ path: `${pathPrefix}-${String(sheetIndex + 1).padStart(2, '0')}.png`, fullPage: true });
  }
  await page.close();
}
