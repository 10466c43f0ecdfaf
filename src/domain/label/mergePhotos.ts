import { listSourceLines, type LabelLine } from './labelLine';

const MIN_OVERLAP_LENGTH = 4;

interface Overlap {
  text: string;
  length: number;
}

interface Alignment {
  lines: LabelLine[];
  overlapLength: number;
}

function findExactOverlap(left: string, right: string): Overlap | null {
  if (right.length < MIN_OVERLAP_LENGTH || left.length < MIN_OVERLAP_LENGTH) return null;
  const [leftKey, rightKey] = [left.toLowerCase(), right.toLowerCase()];
  if (rightKey.includes(leftKey)) return { text: right, length: left.length };
  const prefix = rightKey.slice(0, MIN_OVERLAP_LENGTH);
  for (let index = leftKey.indexOf(prefix); index !== -1; index = leftKey.indexOf(prefix, index + 1)) {
    if (rightKey.startsWith(leftKey.slice(index)))
      return { text: left.slice(0, index) + right, length: left.length - index };
  }
  return leftKey.includes(rightKey) ? { text: left, length: right.length } : null;
}

/** The character at the edge of a bottle is distorted, so one is dropped from either side when that gives a match. */
function findOverlap(left: string, right: string): Overlap | null {
  const [trimmedLeft, trimmedRight] = [left.slice(0, -1), right.slice(1)];
  const exactOverlap = findExactOverlap(left, right);
  if (exactOverlap) return exactOverlap;
  const overlap = findExactOverlap(trimmedLeft, trimmedRight);
  // The dropped characters must lie inside the other fragment, or they would be lost.
  const isInside = overlap !== null && overlap.text.length > Math.max(trimmedLeft.length, trimmedRight.length);
  return isInside ? overlap : null;
}

/** Pairs lines in order so that the total overlap is greatest, and keeps unpaired lines in their positions. */
function alignLines(leftLines: readonly LabelLine[], rightLines: readonly LabelLine[]): Alignment {
  const overlaps = leftLines.map((left) => rightLines.map((right) => findOverlap(left.text, right.text)));
  const totals = leftLines.map(() => rightLines.map(() => 0));
  const getTotal = (leftIndex: number, rightIndex: number): number => totals[leftIndex]?.[rightIndex] ?? 0;
  const getPairedTotal = (leftIndex: number, rightIndex: number): number =>
    (overlaps[leftIndex]?.[rightIndex]?.length ?? -Infinity) + getTotal(leftIndex + 1, rightIndex + 1);
  for (const [leftIndex, row] of [...totals.entries()].reverse()) {
    for (let rightIndex = row.length - 1; rightIndex >= 0; rightIndex -= 1) {
      row[rightIndex] = Math.max(
        getPairedTotal(leftIndex, rightIndex),
        getTotal(leftIndex + 1, rightIndex),
        getTotal(leftIndex, rightIndex + 1),
      );
    }
  }

  const lines: LabelLine[] = [];
  let [leftIndex, rightIndex] = [0, 0];
  while (leftIndex < leftLines.length || rightIndex < rightLines.length) {
    const [left, right] = [leftLines[leftIndex], rightLines[rightIndex]];
    const overlap = overlaps[leftIndex]?.[rightIndex];
    const total = getTotal(leftIndex, rightIndex);
    if (left && right && overlap && getPairedTotal(leftIndex, rightIndex) === total) {
      lines.push({ text: overlap.text, sourceLines: listSourceLines([left, right]) });
      leftIndex += 1;
      rightIndex += 1;
    } else if (left && getTotal(leftIndex + 1, rightIndex) === total) {
      lines.push(left);
      leftIndex += 1;
    } else {
      const isLineEnding = right !== undefined && leftLines.some(({ text }) => text.endsWith(right.text));
      if (right && !isLineEnding) lines.push(right);
      rightIndex += 1;
    }
  }
  return { lines, overlapLength: getTotal(0, 0) };
}

/** Joins the lines of two photos of one label. Either photo may show the left side. */
export function mergePhotos(first: readonly LabelLine[], second: readonly LabelLine[]): LabelLine[] {
  const [forward, backward] = [alignLines(first, second), alignLines(second, first)];
  return backward.overlapLength > forward.overlapLength ? backward.lines : forward.lines;
}
