/** A flag, or a character with its marks, skin tone and joined emoji. Hermes lacks `Intl.Segmenter`. */
const FIRST_GRAPHEME = /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*)/u;

export function getInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name.trim())?.[0].toUpperCase() ?? '';
}
