import { hasPhrase } from '../directions/phrase';
import { readPhrases } from '../directions/readPhrases';
import { isMostlyUpperCase, listWords, type LabelLine } from '../labelLine';

import { cleanDirectionsLine, type CleanLine } from './cleanDirectionsLine';
import {
  continuesDirections,
  extractDirectionsText,
  isIncomplete,
  removeTrailingField,
} from './directionsContinuation';
import { isNoticeLine } from './lineKinds';

const VERB =
  /(?:\b(?:take|give|apply|inject|inhale|instill|insert|place|put|chew|dissolve|use|spray|swish|mix|shake|follow|rinse|drink|unwrap|administer|swallow|rub|infuse|test)|(?<=[a-z]{2})TAKE)(?![a-z])(?! (?:before|by)\b(?! mouth)|:)/i;
const CAPTION = /\b(?:sig|directions?|instructions?) ?: ?/i;
const VERBLESS_START =
  /^(?:\S{1,4} )?(?:\d[\d./-]{0,4}|one|two) ?(?:tab|cap|drop|puff|spray|ml|teaspoon)[a-z()]* (?:by|po|orally|every|daily|once|twice|three|in|at|[1-4] times)\b/i;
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

function collectLines(firstLine: LabelLine, laterLines: readonly LabelLine[], isNoisy: boolean): DirectionsLine[] {
  const firstText = removeTrailingField(firstLine.text.slice(findStartIndex(firstLine.text)));
  const styleText = firstText || (laterLines[0]?.text ?? '');
  const style = { isUpperCase: isMostlyUpperCase(styleText), isNoisy };
  const lines = [{ ...cleanDirectionsLine(firstText, '', laterLines[0]?.text ?? '', style), line: firstLine }];
  let skippedCount = 0;
  for (const [index, line] of laterLines.entries()) {
    if (skippedCount > MAX_SKIPPED_LINE_COUNT || lines.length === MAX_LINE_COUNT) break;
    const previousText = lines.at(-1)?.text ?? '';
    if (isNoticeLine(line.text) && !(skippedCount === 0 && isIncomplete(previousText))) break;
    const nextText = laterLines[index + 1]?.text ?? '';
    const text = extractDirectionsText(line.text, previousText, nextText, style);
    const cleanLine = cleanDirectionsLine(text, previousText, nextText, style);
    if (continuesDirections(cleanLine.text, previousText, style, skippedCount === 0)) {
      lines.push({ ...cleanLine, line });
      skippedCount = 0;
    } else if (text === '' || cleanLine.text !== '') {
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
