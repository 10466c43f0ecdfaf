import { listSourceLines, type LabelLine } from './labelLine';
import { isWholeWord } from './labelWords';

function completesLine(line: string, fragment: string): boolean {
  const head = /[a-z]{1,20}$/i.exec(line)?.[0].toLowerCase();
  const tail = /^[a-z]+(?= [a-z])/i.exec(fragment)?.[0].toLowerCase();
  return (
    head !== undefined &&
    tail !== undefined &&
    !isWholeWord(head) &&
    tail !== 'a' &&
    isWholeWord(head + tail) &&
    head.length > 1
  );
}

/** Rejoins lines that the recognizer split inside a word, as it does where a label curves or is creased. */
export function joinSplitLines(lines: readonly LabelLine[]): LabelLine[] {
  const joinedLines: LabelLine[] = [];
  for (const line of lines) {
    const index = joinedLines.findIndex(({ text }) => completesLine(text, line.text));
    const start = joinedLines[index];
    if (start) joinedLines[index] = { text: start.text + line.text, sourceLines: listSourceLines([start, line]) };
    else joinedLines.push(line);
  }
  return joinedLines;
}
