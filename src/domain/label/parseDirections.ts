import { hasPhrase } from './directions/phrase';
import { readPhrases } from './directions/readPhrases';
import { resolveAsNeeded } from './directions/resolveAsNeeded';
import { resolveScheduled } from './directions/resolveScheduled';
import type { ParsedDirections } from './parsedDirections';
import { MAX_TEXT_LENGTH, TEXT_TOO_LONG } from './textLimit';

/** Far above any real directions. It bounds the work done on other text. */
const MAX_DIRECTIONS_LENGTH = 1000;

/** Reads printed or typed directions. Returns `unsupported` for anything that it does not fully understand. */
export function parseDirections(text: string): ParsedDirections {
  if (text.length > MAX_TEXT_LENGTH) return TEXT_TOO_LONG;
  const directions = text.trim().replace(/\s+/g, ' ');
  if (directions.length > MAX_DIRECTIONS_LENGTH) return { kind: 'unsupported' };
  const phrases = readPhrases(directions);
  const result = hasPhrase(phrases, 'asNeeded') ? resolveAsNeeded(phrases) : resolveScheduled(phrases);
  return result ?? { kind: 'unsupported' };
}
