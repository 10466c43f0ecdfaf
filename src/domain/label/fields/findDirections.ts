import { hasPhrase } from '../directions/phrase';
import { readPhrases } from '../directions/readPhrases';
import { isMostlyUpperCase, isUpperCase, listWords, type LabelLine } from '../labelLine';
import { CONNECTING_WORDS, isWholeWord } from '../labelWords';
import { cleanDirectionsLine, type CleanLine, type LineStyle } from './cleanDirectionsLine';
import { findBrandReference, isFieldLine, isManufacturerLine, isNoticeLine } from './lineKinds';
import { findStrength } from './strength';

const VERB =
  /(?:\b(?:take|give|apply|inject|inhale|instill|insert|place|put|chew|dissolve|use|spray|swish|mix|shake|follow|rinse|drink|unwrap|administer|swallow|rub|infuse|test)|(?<=[a-z]{2})TAKE)(?![a-z])(?! (?:before|by)\b(?! mouth)|:)/i;
const CAPTION = /\b(?:sig|directions?|instructions?) ?: ?/i;
const VERBLESS_START =
  /^(?:\S{1,4} )?(?:\d[\d./-]{0,4}|one|two) ?(?:tab|cap|drop|puff|spray|ml|teaspoon)[a-z()]* (?:by|po|orally|every|daily|once|twice|three|in|at|[1-4] times)\b/i;
const PANEL_BOX = /^(?:MORNING|MIDDAY|EVENING|BEDTIME|\d|TABLETS?|CAPSULES?| )+$/;
const MAX_START_COUNT = 6;
const MAX_LINE_COUNT = 10;
const MAX_SKIPPED_LINE_COUNT = 4;

export interface DirectionsLine extends CleanLine {
  line: LabelLine;
}

function findStartIndex(text: string): number {
  const caption = CAPTION.exec(text);
  if (caption) return caption.index + caption[0].length;
  if (VERBLESS_START.test(text) && !VERB.test(text.slice(0, 8))) return 0;
  const index = text.search(VERB);
  const precedingWords = listWords(text.slice(0, Math.max(0, index))).slice(-3);
  const isInsideSentence = precedingWords.some((word) =>
    ['not', 'you', 'may', 'external', 'nasal', 'before'].includes(word),
  );
  return index === -1 || isInsideSentence ? -1 : index;
}

function hasStrayEdge({ text }: LabelLine): boolean {
  return /^[^\w(#"+-]|[|‘’“”~_=\\{}[\]«»]|^[a-z]{1,2} [A-Z]{2}|[A-Z]{2} [a-z]{1,2}$/.test(text);
}

function isMedicationLine(text: string): boolean {
  const strength = findStrength(text);
  const words = listWords(text.slice(0, strength?.startIndex ?? 0));
  return (
    words.some((word) => word.length > 4 && !isWholeWord(word)) && !words.some((word) => CONNECTING_WORDS.has(word))
  );
}

function isOtherField(text: string): boolean {
  return isFieldLine(text) || isManufacturerLine(text) || findBrandReference(text) !== -1 || isMedicationLine(text);
}

/** Returns the lower-case words that end a line of another panel: "day" in "RPH: G. Chen day". */
function findPanelRemainder(text: string): string {
  const tokens = text.split(' ');
  let index = tokens.length;
  while (index > 0 && /^(?:[a-z]+|\d\d?)[.,]?$/.test(tokens[index - 1] ?? '')) index -= 1;
  const remainder = tokens.slice(index).join(' ');
  return listWords(remainder).some((word) => word.length > 2 && isWholeWord(word)) ? remainder : '';
}

/** Removes a field that shares the line and follows the directions. */
function removeTrailingField(text: string): string {
  const index = text.search(/ (?:qty|quantity|refills?|rx|ndc|mf[gr]|prescriber|dr\.)[ :#]/i);
  return index === -1 ? text : text.slice(0, index);
}

function isIncomplete(text: string): boolean {
  const lastWord = listWords(text).at(-1) ?? '';
  return !text.endsWith('.') && (CONNECTING_WORDS.has(lastWord) || /^\d/.test(lastWord));
}

function continuesDirections(text: string, previousText: string, style: LineStyle, isAdjacent: boolean): boolean {
  const words = listWords(text);
  const hasWholeWord = words.some((word) => word.length > 2 && isWholeWord(word));
  if (words.length === 0 || (style.isUpperCase && !isMostlyUpperCase(text))) return false;
  if (!isAdjacent) return hasWholeWord && (style.isUpperCase ? isIncomplete(previousText) : /^[a-z\d]/.test(text));
  if (isIncomplete(previousText) || hasWholeWord) return true;
  // A line of unknown words continues an indication, and a short one may be all that is left of a cut word.
  return (
    words.length === 1 && !style.isNoisy && !previousText.endsWith('.') && (style.isUpperCase || /^[a-z]/.test(text))
  );
}

function collectLines(firstLine: LabelLine, laterLines: readonly LabelLine[], isNoisy: boolean): DirectionsLine[] {
  const firstText = removeTrailingField(firstLine.text.slice(findStartIndex(firstLine.text)));
  const styleText = (firstText || (laterLines[0]?.text ?? '')).slice(0, 12);
  const style = { isUpperCase: isMostlyUpperCase(styleText), isNoisy };
  const lines = [{ ...cleanDirectionsLine(firstText, '', laterLines[0]?.text ?? '', style), line: firstLine }];
  let skippedCount = 0;
  for (const [index, line] of laterLines.entries()) {
    if (skippedCount > MAX_SKIPPED_LINE_COUNT || lines.length === MAX_LINE_COUNT) break;
    const previousText = lines.at(-1)?.text ?? '';
    if (isNoticeLine(line.text) && !(skippedCount === 0 && isIncomplete(previousText))) break;
    const ownText = removeTrailingField(line.text);
    const isForeign = isOtherField(ownText) || (!style.isUpperCase && isUpperCase(ownText) && PANEL_BOX.test(ownText));
    const text = isForeign ? (style.isUpperCase ? '' : findPanelRemainder(line.text)) : ownText;
    const cleanLine = cleanDirectionsLine(text, previousText, laterLines[index + 1]?.text ?? '', style);
    if (continuesDirections(cleanLine.text, previousText, style, skippedCount === 0)) {
      lines.push({ ...cleanLine, line });
      skippedCount = 0;
    } else if (isForeign || cleanLine.text !== '') {
      skippedCount += 1;
    }
  }
  return lines.filter(({ text }) => text !== '');
}

export function joinDirections(lines: readonly DirectionsLine[]): string {
  return lines.map(({ text }) => text).join(' ');
}

/** Scores how much `lines` read like directions, as opposed to a warning such as "Take with food". */
function getScore(lines: readonly DirectionsLine[]): number {
  const text = joinDirections(lines);
  const phrases = readPhrases(text);
  const hasFrequency = hasPhrase(
    phrases,
    'timesPerDay',
    'minuteInterval',
    'dayInterval',
    'timesPerWeek',
    'time',
    'asNeeded',
  );
  const hasMethod = /\b(?:by mouth|as directed|affected|package|topically)\b/i.test(text);
  return (hasPhrase(phrases, 'dose') ? 2 : 0) + (hasFrequency ? 2 : 0) + (hasMethod ? 1 : 0);
}

/** Returns the lines of the directions, or an empty array. */
export function findDirections(lines: readonly LabelLine[]): DirectionsLine[] {
  const isNoisy = lines.some(hasStrayEdge);
  const [best] = lines
    .filter(({ text }) => findStartIndex(text) !== -1 && !/\bthis (?:medic|drug)/i.test(text))
    .slice(0, MAX_START_COUNT)
    .map((line) => collectLines(line, lines.slice(lines.indexOf(line) + 1), isNoisy))
    .map((directionsLines) => ({ directionsLines, score: getScore(directionsLines) }))
    .sort((first, second) => second.score - first.score);
  return best && best.score > 0 ? best.directionsLines : [];
}

/** Returns upper-case directions in sentence case, and others as they are. */
export function formatDirections(text: string): string {
  if (!isMostlyUpperCase(text)) return text;
  return text
    .toLowerCase()
    .replace(/(?:^|[.!] |["“](?=[a-z]))[a-z]|\b[ap]m\b|\b(?:mon|tues|wednes|thurs|fri|satur|sun)day/g, (match) =>
      match.endsWith('day') ? match.charAt(0).toUpperCase() + match.slice(1) : match.toUpperCase(),
    )
    .replace(/(\b|\d)ml\b/g, '$1mL');
}
