import { listWords, type LabelLine } from '../labelLine';
import { findBrandReference, isFieldLine, isManufacturerLine, isNoticeLine } from './lineKinds';
import { FORM_WORDS, isQualifier, listNameRuns } from './nameWords';
import { findDamagedStrength, findStrength, type PrintedStrength } from './strength';

/** "IC" (interchange) marks either the dispensed drug or the brand that it replaces. */
const INTERCHANGE_PREFIX = /^\W{0,4}I\.?C\b/;

export interface NameCandidate {
  words: string[];
  line: LabelLine;
  strength: (PrintedStrength & { line: LabelLine }) | null;
  /** The number of a strength whose unit is garbled or cut. */
  damagedAmount: string | null;
  /** How much the position and the neighbors of `words` suggest a medication's name. */
  layoutScore: number;
  /** True when `words` count only if the catalog lists both them and the strength. */
  isSpeculative: boolean;
}

export function hasFormWord(text: string): boolean {
  return listWords(text).some((word) => FORM_WORDS.has(word));
}

/** Removes the brand that a generic replaces, which is a second name and strength. */
export function removeBrandReferences(lines: readonly LabelLine[]): LabelLine[] {
  return lines.map((line, index) => {
    const previousText = lines[index - 1]?.text ?? '';
    const isWrappedBrand = findBrandReference(previousText) !== -1 && /(?:for|of|to|:)$/i.test(previousText);
    const endIndex = isWrappedBrand ? 0 : findBrandReference(line.text);
    return endIndex === -1 ? line : { ...line, text: line.text.slice(0, endIndex).trim() };
  });
}

function findStrengthBelow(line: LabelLine | undefined): NameCandidate['strength'] {
  const strength = line && findStrength(line.text);
  if (!strength) return null;
  const hasOwnName =
    listNameRuns(line.text.slice(0, strength.startIndex).replace(/strength|morning|midday|evening|bedtime/i, ''))
      .length > 0;
  return hasOwnName ? null : { ...strength, line };
}

/** Returns each word with the salts and release markers that follow it. */
function listSingleNames(words: string[]): string[][] {
  return words.flatMap((word, index) => {
    const endIndex = words.findIndex((other, otherIndex) => otherIndex > index && !isQualifier(other));
    return isQualifier(word) ? [] : [words.slice(index, endIndex === -1 ? undefined : endIndex)];
  });
}

function listLineCandidates(line: LabelLine, previousText: string, nextLine: LabelLine | undefined): NameCandidate[] {
  const { text } = line;
  const ownStrength = findStrength(text);
  if (isManufacturerLine(text) || (!ownStrength && isNoticeLine(text))) return [];
  const damagedStrength = ownStrength ? null : findDamagedStrength(text);
  const strength = ownStrength ? { ...ownStrength, line } : findStrengthBelow(nextLine);
  const isAboveManufacturer = isManufacturerLine(nextLine?.text ?? '') && !isFieldLine(text);
  const layoutScore =
    (ownStrength ? 3 : strength ? 2 : 0) +
    (hasFormWord(`${text} ${strength?.line.text ?? ''}`) ? 1 : 0) +
    (isAboveManufacturer ? 2 : 0) +
    (isAboveManufacturer && !strength ? 1 : 0) -
    (INTERCHANGE_PREFIX.test(text) ? 2 : 0);
  const createCandidate = (words: string[], scoreOffset: number): NameCandidate => ({
    words,
    line,
    strength,
    damagedAmount: damagedStrength?.value ?? null,
    layoutScore: layoutScore + scoreOffset,
    isSpeculative: scoreOffset !== 0,
  });

  const allRuns = listNameRuns(text.slice(0, (ownStrength ?? damagedStrength)?.startIndex).trim());
  // Of equal candidates the first wins, and the one nearest to the strength is the likeliest.
  const runs = ownStrength ? allRuns.reverse() : allRuns;
  const wrappedNames = (runs.length === 1 ? runs : []).map((words) => [
    ...(listNameRuns(previousText).at(-1) ?? []),
    ...words,
  ]);
  return [
    ...runs.map((words) => createCandidate(words, 0)),
    // A combination's name may begin on the line above, and any name may share its line with another panel.
    ...(strength ? wrappedNames.filter(({ length }) => length > (runs[0]?.length ?? 0)) : []).map((words) =>
      createCandidate(words, 0.5),
    ),
    ...(strength ? runs.flatMap((words) => listSingleNames(words).slice(ownStrength ? -1 : 0)) : []).map((words) =>
      createCandidate(words, -1),
    ),
  ];
}

export function listNameCandidates(lines: readonly LabelLine[]): NameCandidate[] {
  return lines.flatMap((line, index) => listLineCandidates(line, lines[index - 1]?.text ?? '', lines[index + 1]));
}
