/** Returns true when at most one insertion, deletion, substitution or transposition turns `first` into `second`. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposition && first.slice(index + 2) === second.slice(index + 2))
  );
}

/** Splits a whitespace-separated word list. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
