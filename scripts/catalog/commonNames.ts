import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface CommonName {
  /** An RxNorm name. A combination lists its ingredients in the order of pharmacy labels. */
  name: string;
  synonyms: string[];
  aliases: string[];
}

/**
 * Parses lines of the form `name = synonym; synonym ~ alias; alias`, where both lists are optional.
 * `#` starts a comment line.
 */
export function parseCommonNames(text: string): CommonName[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => {
      const [names = '', aliases] = line.split(' ~ ');
      const [name = '', synonyms] = names.split(' = ');
      return { name, synonyms: synonyms?.split('; ') ?? [], aliases: aliases?.split('; ') ?? [] };
    });
}

export function readCommonNames(): CommonName[] {
  return parseCommonNames(readFileSync(join(__dirname, 'commonNames.txt'), 'utf8'));
}
