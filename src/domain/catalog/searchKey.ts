/** Returns lowercase ASCII letters and digits, with one space for each run of other characters. Keeps line breaks. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9\n]+/g, ' ');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns a key that ignores case, accents, spaces and punctuation. */
export function toSearchKey(text: string): string {
  return splitWords(text).join('');
}
