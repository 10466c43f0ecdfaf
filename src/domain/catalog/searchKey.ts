const IGNORED_CHARACTERS = /[\u0300-\u036f'’]/g;

/** Returns lowercase ASCII letters and digits, with one space for each run of other characters. Keeps line breaks. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^a-z0-9\n]+/g, ' ');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}
