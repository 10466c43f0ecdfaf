import path from 'node:path';
import { launchChromium } from '../preview/chromium';
import { ICONS } from './artwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { fileName, size, content } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">${content}</svg>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
