import { isMostlyUpperCase } from '../labelLine';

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
