import { sumBy } from '../../collections';
import { markup, type Markup } from './markup';

export interface Column {
  label: string | Markup;
  widthPercent: number;
  isNumeric?: boolean;
}

export interface Row {
  content: Markup;
  /** The estimated printed height, in lines of text. */
  lineCount: number;
}

/** Well under half a page, so that a table that moves to the next page leaves little blank space. */
export const MAX_TABLE_LINE_COUNT = 16;
/** Lower than the real average, so that estimates err on the tall side. */
const CHARACTERS_PER_PAGE_WIDTH = 110;

/** Estimates the lines that `text` takes in a column. */
export function estimateLineCount(text: string, widthPercent: number): number {
  const lineLength = (CHARACTERS_PER_PAGE_WIDTH * widthPercent) / 100;
  return text === '' ? 0 : sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / lineLength)));
}

/** Splits `items` into consecutive chunks of at most `maxLineCount` lines. A taller item is a chunk of its own. */
export function chunkByLineCount<Item extends { lineCount: number }>(
  items: readonly Item[],
  maxLineCount: number,
): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let lineCount = Infinity;
  for (const item of items) {
    if (lineCount + item.lineCount > maxLineCount) {
      chunk = [];
      chunks.push(chunk);
      lineCount = 0;
    }
    chunk.push(item);
    lineCount += item.lineCount;
  }
  return chunks;
}

export function renderHeaderRow(columns: readonly Column[]): Markup {
  const cells = columns.map(
    ({ label, widthPercent, isNumeric = false }) =>
      markup`<th scope="col" class="${isNumeric && 'number'}" style="width:${widthPercent}%">${label}</th>`,
  );
  return markup`<tr>${cells}</tr>`;
}

/**
 * WebKit does not repeat a table's header on later pages. Long tables are therefore split into short ones that each
 * have a header and stay on one page. `heading` stays with the first.
 */
export function renderTables(
  heading: Markup,
  className: string,
  headerRow: Markup,
  chunks: readonly (readonly Row[])[],
): Markup[] {
  return chunks.map(
    (rows, index) =>
      markup`<div class="block">${index === 0 && heading}<div class="frame"><table class="${className}"><thead>${headerRow}</thead><tbody>${rows.map(({ content }) => content)}</tbody></table></div></div>\n`,
  );
}

export function renderHeading(title: string, detail: Markup | string): Markup {
  return markup`<div class="heading"><h2>${title}</h2><p class="quiet">${detail}</p></div>`;
}

export function renderEmptySection(heading: Markup, text: string): Markup[] {
  return [markup`<div class="block">${heading}<p class="empty">${text}</p></div>`];
}
