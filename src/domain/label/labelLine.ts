import type { LineReference } from './parsedLabel';
import type { RecognizedLine } from './recognizedLine';

/** A printed line, which may be assembled from several recognized fragments. */
export interface LabelLine {
  text: string;
  sourceLines: LineReference[];
}

/** No label has longer lines or more of them. The limits bound the work done on a photo of something else. */
const MAX_LINE_LENGTH = 400;
const MAX_LINE_COUNT = 120;

export function createLabelLines(lines: readonly RecognizedLine[], photoIndex: number): LabelLine[] {
  return lines
    .map(({ text }, lineIndex) => ({
      text: text.replace(/\s+/g, ' ').trim(),
      sourceLines: [{ photoIndex, lineIndex }],
    }))
    .filter(({ text }) => text !== '' && text.length <= MAX_LINE_LENGTH)
    .slice(0, MAX_LINE_COUNT);
}

export function listSourceLines(lines: readonly LabelLine[]): LineReference[] {
  return lines.flatMap(({ sourceLines }) => sourceLines);
}

export function isUpperCase(text: string): boolean {
  return /[A-Z]/.test(text) && !/[a-z]/.test(text);
}

export function isMostlyUpperCase(text: string): boolean {
  return text.replace(/[^A-Z]/g, '').length > text.replace(/[^a-z]/g, '').length;
}

/** Returns the lower-case words and numbers of `text`. */
export function listWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+|\d+(?:[./]\d+)?/g) ?? [];
}
