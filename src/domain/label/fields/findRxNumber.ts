import type { LabelLine } from '../labelLine';
import type { LabelField } from '../parsedLabel';

const NUMBER = String.raw`(\d{4,5} \d{6,7}|[A-Z]?\d{2,12}(?: ?- ?\d{2,8}){0,2}(?:(?<=\d{7})[A-E]\b)?)(?![\d/])`;
const CAPTION = String.raw`(?:\bR ?x|℞|\bprescription|\bscript)[ .:#*]{0,4}(?:(?:no|num|number|nbr)\b)?[ .:#*]{0,4}`;
const OTHER_CAPTION = /\b(?:ndc|din|npi|dea|tel?t?|ph|phone|fax|store|lot|box|order|acct|id|mrn)\b[ .:#]{0,4}$/i;
const PHONE_OR_DATE = /^(?:(?:1-)?\d{3}-\d{3}-\d{4}|\d{3}-\d{4}|\d{5}-\d{4}|\d\d-\d\d-\d{2,4}|\d{4,5}-\d{3,4}-\d\d?)$/;

/** In order of reliability. The later ones allow for a caption that is garbled or out of view. */
const PATTERNS = [
  new RegExp(CAPTION + NUMBER, 'i'),
  /(?:^|\D)(\d{7} ?- ?\d{4,5})(?![\d-])/,
  /(?:^|\s)(?:[a-z]?x|[bp]?r|no\.?|#)[ .:#*]{0,3}(\d{6,8}(?:-\d{2,5})?)(?![\d/-])/i,
  /^\W{0,4}(?:[a-z]{1,2}\W{0,3})?(\d{6,8}(?:-\d{2,5})?)(?![\d/-])(?:\s|$)/i,
];

function matchRxNumber(pattern: RegExp, text: string, previousText: string): string | null {
  const match = pattern.exec(text);
  const number = match?.[1];
  if (!match || number === undefined) return null;
  const value = number.replace(/ ?- ?/g, '-');
  const precedingText = text.slice(0, text.indexOf(number, match.index)) || previousText;
  const isPlausible = value.replace(/\D/g, '').length >= 5 && !PHONE_OR_DATE.test(value);
  return isPlausible && !OTHER_CAPTION.test(precedingText) ? value : null;
}

export function findRxNumber(lines: readonly LabelLine[]): LabelField<string> | null {
  for (const pattern of PATTERNS) {
    for (const [index, { text, sourceLines }] of lines.entries()) {
      const value = matchRxNumber(pattern, text, lines[index - 1]?.text ?? '');
      if (value !== null) return { value, sourceLines };
    }
  }
  return null;
}
