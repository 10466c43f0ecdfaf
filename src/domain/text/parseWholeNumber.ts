/** Returns NaN, which every number schema rejects, unless `text` holds only digits. */
export function parseWholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
