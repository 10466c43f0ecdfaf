/** Edit costs, where replacing a letter with an unrelated one costs 1. */
const COSTS = {
  similarSound: 0.35,
  vowel: 0.45,
  relatedSound: 0.7,
  adjacentKey: 0.75,
  transposition: 0.6,
  /** A letter that was left out or added. */
  gap: 0.85,
  vowelGap: 0.65,
  /** A doubled letter, an "h" or a final "e", none of which is heard. */
  silentGap: 0.35,
  /** Added when the first letters differ, because people rarely get them wrong. */
  firstLetter: 0.3,
};

const VOWELS = 'aeiouy';
const SIMILAR_SOUNDS = ['ckq', 'cs', 'sz', 'xz', 'iy', 'ei', 'gj'];
const RELATED_SOUNDS = ['mn', 'dt', 'bp', 'fv', 'bv', 'lr', 'xs', 'xc', 'gc', 'ct', 'st', 'bd'];
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const CODE_COUNT = 128;

function listAdjacentKeys(): string[] {
  return KEYBOARD_ROWS.flatMap((row, rowIndex) =>
    Array.from(row).flatMap((key, column) => {
      const keysBelow = KEYBOARD_ROWS[rowIndex + 1]?.slice(Math.max(column - 1, 0), column + 1) ?? '';
      return Array.from(row.charAt(column + 1) + keysBelow, (neighbor) => key + neighbor);
    }),
  );
}

function createSubstitutionCosts(): Float32Array {
  const costs = new Float32Array(CODE_COUNT * CODE_COUNT).fill(1);
  function setCost(groups: readonly string[], cost: number): void {
    for (const group of groups) {
      for (const first of group) {
        for (const second of group) costs[first.charCodeAt(0) * CODE_COUNT + second.charCodeAt(0)] = cost;
      }
    }
  }
  setCost(listAdjacentKeys(), COSTS.adjacentKey);
  setCost(RELATED_SOUNDS, COSTS.relatedSound);
  setCost([VOWELS], COSTS.vowel);
  setCost(SIMILAR_SOUNDS, COSTS.similarSound);
  for (let code = 0; code < CODE_COUNT; code++) costs[code * CODE_COUNT + code] = 0;
  return costs;
}

const SUBSTITUTION_COSTS = createSubstitutionCosts();

export interface Spelling {
  codes: number[];
  /** The cost of leaving out or adding each letter. */
  gapCosts: number[];
}

function getGapCost(text: string, index: number): number {
  const letter = text.charAt(index);
  const isSilent = letter === text.charAt(index - 1) || letter === 'h' || (letter === 'e' && index === text.length - 1);
  if (isSilent) return COSTS.silentGap;
  return VOWELS.includes(letter) ? COSTS.vowelGap : COSTS.gap;
}

/** `key` must be a search key: lowercase ASCII letters and digits. */
export function toSpelling(key: string): Spelling {
  const text = key.replaceAll('ph', 'f');
  const spelling: Spelling = { codes: [], gapCosts: [] };
  for (let index = 0; index < text.length; index++) {
    spelling.codes.push(text.charCodeAt(index));
    spelling.gapCosts.push(getGapCost(text, index));
  }
  return spelling;
}

interface SpellingDistance {
  toWhole: number;
  /** The distance to the closest prefix of the name, for a name that is still being typed. */
  toPrefix: number;
}

/** Returns the weighted Damerau-Levenshtein distance, or infinite distances as soon as it exceeds `maxDistance`. */
export function measureSpellingDistance(typed: Spelling, name: Spelling, maxDistance: number): SpellingDistance {
  const { codes: nameCodes, gapCosts: nameGapCosts } = name;
  const firstLetterCost =
    (SUBSTITUTION_COSTS[(typed.codes[0] ?? 0) * CODE_COUNT + (nameCodes[0] ?? 0)] ?? 1) * COSTS.firstLetter;
  let olderRow: number[] = [];
  let previousRow = [firstLetterCost];
  for (const gapCost of nameGapCosts) previousRow.push((previousRow[previousRow.length - 1] ?? 0) + gapCost);

  let previousCode = -1;
  for (let typedIndex = 0; typedIndex < typed.codes.length; typedIndex++) {
    const code = typed.codes[typedIndex] ?? 0;
    const gapCost = typed.gapCosts[typedIndex] ?? 0;
    const costOffset = code * CODE_COUNT;
    let diagonal = previousRow[0] ?? 0;
    let distance = diagonal + gapCost;
    const row = [distance];
    for (let column = 0; column < nameCodes.length; column++) {
      const nameCode = nameCodes[column] ?? 0;
      const above = previousRow[column + 1] ?? 0;
      const substituted = diagonal + (SUBSTITUTION_COSTS[costOffset + nameCode] ?? 1);
      distance += nameGapCosts[column] ?? 0;
      // Comparisons rather than Math.min: a call in this loop doubles its time without a JIT.
      if (substituted < distance) distance = substituted;
      if (above + gapCost < distance) distance = above + gapCost;
      if (nameCode === previousCode && code === nameCodes[column - 1]) {
        distance = Math.min(distance, (olderRow[column - 1] ?? 0) + COSTS.transposition);
      }
      row[column + 1] = distance;
      diagonal = above;
    }
    if (Math.min(...row) > maxDistance + COSTS.transposition) return { toWhole: Infinity, toPrefix: Infinity };
    olderRow = previousRow;
    previousRow = row;
    previousCode = code;
  }
  return { toWhole: previousRow[nameCodes.length] ?? Infinity, toPrefix: Math.min(...previousRow) };
}
