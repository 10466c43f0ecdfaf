import { isMostlyUpperCase, isUpperCase, listWords } from '../labelLine';
import { CONNECTING_WORDS, isWholeWord, isWordPrefix } from '../labelWords';
import type { LineStyle } from './cleanDirectionsLine';
import { findBrandReference, isFieldLine, isManufacturerLine } from './lineKinds';
import { findStrength } from './strength';

const PANEL_BOX = /^(?:MORNING|MIDDAY|EVENING|BEDTIME|\d|TABLETS?|CAPSULES?| )+$/;
const DISPENSED_COUNT = /^#? ?\d{1,4}(?: ?(?:tab|cap|ea)[a-z]*)?$/i;
const TRAILING_FIELD = / (?:qty|quantity|refills?|rx|ndc|mf[gr]|prescriber|dr\.)[ :#]/i;

export function isIncomplete(text: string): boolean {
  const lastWord = listWords(text).at(-1) ?? '';
  return !text.endsWith('.') && (CONNECTING_WORDS.has(lastWord) || /^\d/.test(lastWord));
}

/** Removes a field that shares the line and follows the directions. */
export function removeTrailingField(text: string): string {
  const index = text.search(TRAILING_FIELD);
  return index === -1 ? text : text.slice(0, index);
}

function isMedicationLine(text: string): boolean {
  const words = listWords(text.slice(0, findStrength(text)?.startIndex ?? 0));
  return (
    words.some((word) => word.length > 3 && !isWholeWord(word)) && !words.some((word) => CONNECTING_WORDS.has(word))
  );
}

/** Returns the lower-case words that end a line of another panel: "day" in "RPH: G. Chen day". */
function findPanelRemainder(text: string): string {
  const tokens = text.split(' ');
  let index = tokens.length;
  while (index > 0 && /^(?:[a-z]+|\d\d?(?:[-/.]\d\d?)?)[.,]?$/.test(tokens[index - 1] ?? '')) index -= 1;
  // The first token after a caption or an initial is that field's own value.
  const isValueIncluded = /[:.]$/.test(tokens[index - 1] ?? '');
  const remainder = tokens.slice(isValueIncluded ? index + 1 : index).join(' ');
  const words = listWords(remainder).filter((word) => !/^(?:tab|cap|refill|supply)/.test(word));
  return index > 0 && words.some((word) => word.length > 2 && isWholeWord(word)) ? remainder : '';
}

/** Returns the part of a line that can belong to the directions above it, or the empty string. */
export function extractDirectionsText(line: string, previousText: string, nextLine: string, style: LineStyle): string {
  const text = removeTrailingField(line);
  if (findBrandReference(text) !== -1 || isMedicationLine(text)) return '';
  if (isFieldLine(text) || isManufacturerLine(text)) return style.isUpperCase ? '' : findPanelRemainder(line);
  if (!style.isUpperCase && PANEL_BOX.test(text)) return '';
  if (isIncomplete(previousText)) return text;
  const isAboveStrength = findStrength(nextLine)?.startIndex === 0 && isMedicationLine(`${text} ${nextLine}`);
  return isAboveStrength || DISPENSED_COUNT.test(text) ? '' : text;
}

/** `isAdjacent` is false when other fields stand between `previousText` and `text`. */
export function continuesDirections(
  text: string,
  previousText: string,
  style: LineStyle,
  isAdjacent: boolean,
): boolean {
  const words = listWords(text);
  const hasWholeWord = words.some((word) => word.length > 2 && isWholeWord(word));
  const isOtherStyle = style.isUpperCase ? !isMostlyUpperCase(text) : isUpperCase(text) && words.length > 3;
  if (words.length === 0 || isOtherStyle) return false;
  if (!isAdjacent) {
    return (
      hasWholeWord &&
      (style.isUpperCase ? isIncomplete(previousText) : /^[a-z\d]/.test(text) && findStrength(text)?.startIndex !== 0)
    );
  }
  if (isIncomplete(previousText) || hasWholeWord) return true;
  if (previousText.endsWith('.') || !(style.isUpperCase || /^[a-z]/.test(text))) return false;
  // Unknown words may end a sentence, and a short word may be all that is left of a cut line.
  const isInIndication = /\b(?:for|needed|or|to)(?: [a-z]+)?$/i.test(previousText);
  return (
    (text.length > 4 && (isInIndication || words.length === 1)) ||
    (!style.isNoisy && words.every((word) => isWholeWord(word) || isWordPrefix(word) || /^\d/.test(word)))
  );
}
