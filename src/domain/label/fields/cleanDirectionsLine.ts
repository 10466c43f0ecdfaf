import { NUMBER_WORDS } from '../directions/numbers';
import { UNITS_BY_WORD } from '../directions/units';
import { isUpperCase, listWords } from '../labelLine';
import { CONNECTING_WORDS, COUNTED_WORDS, isWholeWord, isWordPrefix, isWordSuffix } from '../labelWords';
import { createWordSet, isWithinEditDistance } from '../spelling';
import { isFieldLine } from './lineKinds';

/** Words that a garbled token is corrected to. No number is among them, since a number is never guessed. */
const CORRECTIONS =
  'take tablet tablets capsule capsules mouth daily every times hours needed days morning evening bedtime with food'.split(
    ' ',
  );
/** Short words are corrected only after one of the listed words. */
const SHORT_CORRECTIONS: Record<string, string[]> = {
  by: ['tablet', 'tablets', 'capsule', 'capsules', 'ml'],
  day: ['every', 'a', 'per', 'other'],
};

const WORDS_BEFORE_NUMBERS = createWordSet('take give and then or to for every at of than exceed max day type');

export interface LineStyle {
  isUpperCase: boolean;
  /** True when the photo's lines have stray characters at their edges. */
  isNoisy: boolean;
}

export interface CleanLine {
  text: string;
  /** True when a word or a digit was dropped from that edge, so that it may have been real text. */
  isStartUncertain: boolean;
  isEndUncertain: boolean;
}

function isSymbol(token: string): boolean {
  return !/[a-z0-9½¼¾]/i.test(token);
}

function isGarbled(token: string, style: LineStyle): boolean {
  return /[a-z][!|\d][a-z]|[a-z]{3}[!|]$/i.test(token) || (style.isUpperCase && /[a-z]/.test(token));
}

function correctToken(token: string, previousWord: string, style: LineStyle): string {
  const word = token.toLowerCase();
  if (!isGarbled(token, style) || isWholeWord(word)) return token;
  const isLookalike = (candidate: string): boolean =>
    candidate.length === word.length && isWithinEditDistance(word, candidate, 1);
  const shortCorrections = Object.keys(SHORT_CORRECTIONS).filter((key) =>
    SHORT_CORRECTIONS[key]?.includes(previousWord),
  );
  const correction = [...CORRECTIONS, ...shortCorrections].find(isLookalike);
  return (style.isUpperCase ? correction?.toUpperCase() : correction) ?? token;
}

function isStrayWord(token: string, style: LineStyle, isWordFragment: (word: string) => boolean): boolean {
  if (isSymbol(token)) return true;
  const word = listWords(token).join('');
  if (!style.isNoisy || /\d/.test(word)) return false;
  // Upper-case words beside mixed-case directions belong to another panel.
  if (!style.isUpperCase) return isUpperCase(token) && !['am', 'pm', 'ml', 'mg', 'po'].includes(word);
  if (isUpperCase(token)) return word.length <= 2 && !isWholeWord(word) && !isWordFragment(word);
  if (word.length > 2) return !isWholeWord(word) && !isWordFragment(word);
  return word !== 'as' && !(/[A-Z]/.test(token) && (CONNECTING_WORDS.has(word) || UNITS_BY_WORD.has(word)));
}

/** Restores the spaces and the look-alike characters that the recognizer most often gets wrong. */
function repairText(text: string): string {
  return text
    .replace(/^\W{0,2}[FI1L7]AKE(?= ?\d| ONE| TWO)/, 'TAKE')
    .replace(/\b(take|give)[.,:](?=\d)/i, '$1 ')
    .replace(/\b(take|give|for|every)(?=\d)/gi, '$1 ')
    .replace(/\b(take|give) ?[|Il!\]] (?=(?:tablet|capsule)\b)/i, '$1 1 ')
    .replace(/\b(by|as|at|twice|times)(?=(?:mouth|needed|bedtime|daily)\b)/gi, '$1 ');
}

function isCounted(word = ''): boolean {
  return COUNTED_WORDS.has(word) || UNITS_BY_WORD.has(word) || NUMBER_WORDS.has(word) || /^\d/.test(word);
}

function isStrayDigit(token: string, wordBefore: string | undefined, wordAfter: string | undefined): boolean {
  return /^\d$/.test(token) && !WORDS_BEFORE_NUMBERS.has(wordBefore ?? '') && !isCounted(wordAfter);
}

/** Removes stray characters from the edges of one line of directions, and corrects words with one garbled letter. */
export function cleanDirectionsLine(text: string, previousText: string, nextText: string, style: LineStyle): CleanLine {
  const tokens = repairText(text)
    .split(' ')
    .map((token, index, all) => correctToken(token, all[index - 1]?.toLowerCase() ?? '', style));
  const getWord = (index: number): string | undefined => listWords(tokens[index] ?? '')[0];
  const previousWord = listWords(previousText).at(-1);
  const nextWord = isFieldLine(nextText) ? undefined : listWords(nextText).find((word) => word.length > 2);
  const isStrayStart = (token: string, index: number): boolean =>
    isStrayWord(token, style, (word) => word.length > 1 && isWordSuffix(word)) ||
    (style.isNoisy && isStrayDigit(token, previousWord, getWord(index + 1)));
  const isStrayEnd = (token: string, index: number): boolean =>
    isStrayWord(token, style, isWordPrefix) || (style.isNoisy && isStrayDigit(token, getWord(index - 1), nextWord));

  let [start, end] = [0, tokens.length];
  while (start < end && isStrayStart(tokens[start] ?? '', start)) start += 1;
  while (end > start && isStrayEnd(tokens[end - 1] ?? '', end - 1)) end -= 1;

  const keptText = tokens
    .slice(start, end)
    .filter((token) => token !== '|')
    .join(' ');
  return {
    text: keptText.replace(/^[‘’“”|_~*.,:;]{1,3}(?=[a-z])|[‘’|_~:]{1,3}$/gi, ''),
    isStartUncertain: !tokens.slice(0, start).every(isSymbol),
    isEndUncertain: !tokens.slice(end).every(isSymbol),
  };
}
