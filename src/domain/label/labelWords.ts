import { isKnownWord, KNOWN_WORDS } from './directions/tokenize';
import { EXPANSIONS } from './directions/vocabulary';
import { createWordSet } from './spelling';

/** Abbreviations and typos that are also the beginning of a word. At the end of a line they are taken as cut. */
const AMBIGUOUS_WORDS = createWordSet(
  'd h q u w x mo mon min tue wed thu fri sat sun sub ad od inh inj app appl eve ever hal need',
);
const COMPLETE_WORDS = [...KNOWN_WORDS].filter((word) => word.length > 2 && !AMBIGUOUS_WORDS.has(word));

export function isWholeWord(word: string): boolean {
  return isKnownWord(word) && !AMBIGUOUS_WORDS.has(word);
}

/** Returns true for the beginning of a word of directions, such as "dail". `word` is lower case. */
export function isWordPrefix(word: string): boolean {
  return !isWholeWord(word) && COMPLETE_WORDS.some((candidate) => candidate.startsWith(word));
}

/** Returns true for the end of a word of directions, such as "outh". `word` is lower case. */
export function isWordSuffix(word: string): boolean {
  return (
    !isKnownWord(word) && COMPLETE_WORDS.some((candidate) => !EXPANSIONS.has(candidate) && candidate.endsWith(word))
  );
}

/** Words after which directions cannot end. */
export const CONNECTING_WORDS = createWordSet(`
  a an the and or then by for to in into on with without at as of if up every each per do not may until before after
  under take give apply both other than times affected`);

/** Words that follow a number. */
export const COUNTED_WORDS = createWordSet('time times hour hours minutes day days week weeks month months am pm x to');
