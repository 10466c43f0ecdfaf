const WORD_JOINER = '\u2060';

/** Keeps "25-100 mg" on one line, since its second half alone would read as another strength. */
export function preventNumberBreaks(text: string): string {
  return text.replace(/(\d[-–/])(?=\d)/g, `$1${WORD_JOINER}`);
}
