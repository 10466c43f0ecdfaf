/** Calls `visit` with the index and text of each line that contains `text`, in order, until it returns false. */
export type LineSearch = (text: string, visit: (lineIndex: number) => boolean) => void;

/**
 * Searches all `lines` as one string, because one native `indexOf` is far faster than a loop without a JIT.
 * Each line is preceded by `\n`, so a search text that starts with `\n` matches the start of a line.
 */
export function createLineSearch(lines: readonly string[]): LineSearch {
  const joinedLines = `\n${lines.join('\n')}`;
  const lineOffsets = new Int32Array(lines.length + 1);
  let nextOffset = 0;
  lines.forEach((line, lineIndex) => {
    nextOffset += line.length + 1;
    lineOffsets[lineIndex + 1] = nextOffset;
  });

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

  return (text, visit) => {
    let offset = joinedLines.indexOf(text);
    while (offset !== -1) {
      const lineIndex = findLineIndex(offset);
      if (!visit(lineIndex)) return;
      offset = joinedLines.indexOf(text, lineOffsets[lineIndex + 1]);
    }
  };
}
