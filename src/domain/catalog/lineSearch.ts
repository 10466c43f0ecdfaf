/** Returns the indexes of the first `limit` lines that contain `text` and that `isAccepted` accepts. */
type LineSearch = (text: string, limit: number, isAccepted?: (lineIndex: number) => boolean) => number[];

/**
 * Searches all `lines` as one string, because one native `indexOf` is far faster than a loop without a JIT.
 * Each line is preceded by `lineStart`, so a search text that begins with it matches the start of a line.
 */
export function createLineSearch(lines: readonly string[], lineStart: string): LineSearch {
  const joinedLines = lineStart + lines.join(lineStart);
  const lineOffsets = [0];
  let nextOffset = 0;
  for (const line of lines) lineOffsets.push((nextOffset += lineStart.length + line.length));

  function findLineIndex(offset: number): number {
    let low = 0;
    let high = lines.length;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((lineOffsets[middle] ?? 0) <= offset) low = middle;
      else high = middle;
    }
    return low;
  }

  return (text, limit, isAccepted = () => true) => {
    const lineIndexes: number[] = [];
    let offset = joinedLines.indexOf(text);
    while (offset !== -1 && lineIndexes.length < limit) {
      const lineIndex = findLineIndex(offset);
      if (isAccepted(lineIndex)) lineIndexes.push(lineIndex);
      offset = joinedLines.indexOf(text, lineOffsets[lineIndex + 1]);
    }
    return lineIndexes;
  };
}
