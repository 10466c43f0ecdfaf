import { execFileSync } from 'node:child_process';

/** Prints a `PrintJob` with Chromium, and returns each page's text from `pdftotext` as lines with single spaces. */
export async function printToPages(context, { html, page: { width, height, margin } }) {
  const page = await context.newPage();
  await page.setContent(`${html}<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt }</style>`);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();

  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  const pageTexts = text.split('\f').slice(0, -1);
  return pageTexts.map((pageText) => pageText.replace(/[^\S\n]+/g, ' ').replace(/^ | $/gm, ''));
}
